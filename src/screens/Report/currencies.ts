import type { Totals } from '../../types/api/desk';

const hasAmounts = ({ cashCents, cardCents, transferCents, bookedCents }: Totals) =>
  [cashCents, cardCents, transferCents, bookedCents].some((cents) => cents !== 0);

/** A centre's present currency always has totals, also on days from before it was used. */
export const withoutEmptyCurrencies = (totals: Totals[]) =>
  totals.some(hasAmounts) ? totals.filter(hasAmounts) : totals;
