// Every amount is in hundredths of its currency, also where the currency has no such coin.

// Making a formatter is slow, and a grid shows a hundred prices.
const currencies = new Map<string, { decimals: number; format: Intl.NumberFormat }>();

function describe(currency: string) {
  let known = currencies.get(currency);
  if (!known) {
    const format = new Intl.NumberFormat('en-GB', { style: 'currency', currency });
    const { maximumFractionDigits: decimals = 2 } = format.resolvedOptions();
    currencies.set(currency, (known = { decimals, format }));
  }
  return known;
}

/** The smallest amount that can be paid: 1 for EUR, and 100 for JPY. */
export const smallestUnitOf = (currency: string) => 10 ** Math.max(0, 2 - describe(currency).decimals);

export function roundUpToUnit(cents: number, currency: string) {
  const unit = smallestUnitOf(currency);
  return Math.ceil(cents / unit) * unit;
}

/** An amount times `to / from`, to the nearest that can be paid. */
export function scaleMoney(cents: number, currency: string, from: number, to: number) {
  const unit = smallestUnitOf(currency);
  return Math.round((cents * to) / (from * unit)) * unit;
}

export const formatMoney = (cents: number, currency: string) => describe(currency).format.format(cents / 100);

export const formatShortMoney = (cents: number, currency: string) =>
  formatMoney(cents, currency).replace(/\.0+$/, '');

export const sumOf = <Item>(items: Item[], amountOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + amountOf(item), 0);

/** Each currency once: a centre's own, used or not, and then the others by their codes. */
export function currenciesAmong(amounts: { currency: string }[], ownCurrency?: string) {
  const used = amounts.map(({ currency }) => currency).sort();
  return [...new Set(ownCurrency ? [ownCurrency, ...used] : used)];
}

/** The sum for each currency that has one. */
export const sumsByCurrency = <Item extends { currency: string }>(
  items: Item[],
  amountOf: (item: Item) => number,
) =>
  currenciesAmong(items)
    .map((currency) => ({
      currency,
      cents: sumOf(items, (item) => (item.currency === currency ? amountOf(item) : 0)),
    }))
    .filter(({ cents }) => cents !== 0);
