import { scaleMoney } from './money';

export interface Priced {
  priceCents: number;
  currency: string;
}

/** A place that a booking leaves or takes. It has no list price if the centre's currency has become another. */
interface Size {
  minutes: number;
  listCents: number | undefined;
}

/** A new length scales a price as it does the list price, so an agreed rate is kept. */
export function resizedPrice({ priceCents, currency }: Priced, from: Size, to: Size) {
  if (from.minutes === to.minutes) return priceCents;
  return from.listCents && to.listCents !== undefined
    ? scaleMoney(priceCents, currency, from.listCents, to.listCents)
    : scaleMoney(priceCents, currency, from.minutes, to.minutes);
}
