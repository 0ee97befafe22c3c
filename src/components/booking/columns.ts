import type { Schedule } from '../../types/api/schedule';
import { formatShortMoney } from '../../types/rules/money';

/** The pitches as the grid shows them: without the hours that have passed, and with their lowest price said once. */
export function columnsOf({ pitches, centre }: Schedule) {
  const passed = Math.max(
    0,
    ...pitches.map(({ slots }) => slots.map(({ state }) => state).lastIndexOf('past') + 1),
  );
  const prices = new Map<number, string>();
  function priceOf(cents: number) {
    const price = prices.get(cents) ?? formatShortMoney(cents, centre.currency);
    prices.set(cents, price);
    return price;
  }
  return pitches.map(({ id, name, format, slots: all }) => {
    const slots = all.slice(passed);
    const offered = slots.filter(({ state }) => state === 'free').map(({ priceCents }) => priceCents);
    const lowest = Math.min(...offered);
    const from = offered.some((cents) => cents > lowest) ? 'from ' : '';
    return {
      id,
      name,
      format,
      price: offered.length > 0 ? from + priceOf(lowest) : undefined,
      cells: slots.map((slot) => ({
        slot,
        price: priceOf(slot.priceCents),
        isDearer: slot.priceCents > lowest,
      })),
    };
  });
}
