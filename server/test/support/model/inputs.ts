// What actions are made from. A step is drawn before the run, so it picks its booking or player by a number.
import fc from 'fast-check';
import { unitOf } from './money';

export const which = fc.nat(9999);
export const pick = (items, number) => items[number % items.length];

/** From those that suit, but now and then from all, so that refusals are tried too. */
export const pickMostly = (items, suits, number) =>
  pick(number % 7 === 0 ? items : items.filter(suits), Math.floor(number / 7));

export const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 2, nil: undefined });
export const rarely = fc.constantFrom(false, false, false, true);

export const method = fc.constantFrom('cash', 'card', 'transfer');
export const guestCount = fc.constantFrom(0, 0, 1, 2, 4, 4);

/** In a currency's smallest unit: nothing, too little to share out, and ordinary prices. */
export const priceUnits = fc.oneof(
  fc.constantFrom(0, 3, 7990, 8000, 24_000),
  fc.integer({ min: 1000, max: 20_000 }),
);
export const priceIn = (currency, units) => (units === undefined ? undefined : units * unitOf(currency));

/** Of the most that is allowed. Above 100, it is one unit too much. */
export const percent = fc.oneof(fc.constantFrom(100, 100, 101), fc.integer({ min: 1, max: 99 }));
export function partOf(limitCents, percent, currency) {
  const units = Math.max(0, limitCents) / unitOf(currency);
  return unitOf(currency) * (percent > 100 ? units + 1 : Math.max(1, Math.floor((units * percent) / 100)));
}

export const when = {
  pitch: which,
  daysAhead: fc.constantFrom(0, 0, 1, 1, 2, 3, 5, 9),
  localStart: fc.constantFrom(
    '00:30',
    '01:00',
    '10:00',
    '12:15',
    '14:00',
    '16:00',
    '18:00',
    '19:00',
    '21:00',
    '23:30',
  ),
  minutes: fc.constantFrom(45, 60, 60, 90, 120),
};
