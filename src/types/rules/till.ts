import { smallestUnitOf } from './money';
import { withoutInvisibles, type Reader } from './readers';
import type { DateRange } from './reports';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export const METHOD_NAMES: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
};

/** What staff can mark a booking as, besides paid. */
export const BOOKING_MARKS = ['no_show', 'waived'] as const;
export type BookingMark = (typeof BOOKING_MARKS)[number];

export const ADJUSTMENT_KINDS = [
  ...BOOKING_MARKS,
  'no_show_undone',
  'waived_undone',
  'price',
  'fee',
] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

/** The last game pays after it has ended, so a day takes money for this long past its closing time. */
export const CLOSING_UP_MINUTES = 30;

export const MAX_PAST_LINES = 50;
export const MAX_UNPAID_LISTED = 200;
/** For how long after a match a player's list of money to get back or give back holds it. */
export const OWED_BACK_DAYS = 60;

export const VAT_PROBLEM = 'Enter a rate from 0 to 100, like 20 or 5.5.';
export const isVatPercent = (percent: number) =>
  percent >= 0 && percent <= 100 && Number(percent.toFixed(2)) === percent;

/** Reads `20`, `5,5` and `5.5 %`. Left empty, the centre shows no VAT. */
export const readVatPercent: Reader<number | null> = (typed) => {
  const text = withoutInvisibles(typed).replace(/%\s*$/, '').trim().replace(',', '.');
  if (text === '') return { value: null };
  const value = Number(text);
  return /^\d+(\.\d+)?$/.test(text) && isVatPercent(value) ? { value } : { problem: VAT_PROBLEM };
};

/** The VAT that an amount includes. A half rounds away from zero, so a refund mirrors its payment. */
export function vatIn(cents: number, currency: string, percent: number | null) {
  const unit = smallestUnitOf(currency);
  const basisPoints = Math.round((percent ?? 0) * 100);
  const vat = Math.round((Math.abs(cents) * basisPoints) / ((10_000 + basisPoints) * unit)) * unit;
  return cents < 0 ? 0 - vat : vat;
}

interface Line {
  amountCents: number;
  undoesId: number | string | null;
  isUndone: boolean;
}

/** An entry that was no mistake, and mends none. */
export const stands = ({ undoesId, isUndone }: Line) => undoesId === null && !isUndone;

export const lastPaymentOf = <Entry extends Line>(entries: Entry[]) =>
  entries.findLast((entry) => stands(entry) && entry.amountCents > 0);

/** The booker's part of what the centre is to refund. The rest is the other players'. */
export const bookersRefundOf = (dueCents: number, toPlayersCents?: number | null) =>
  -dueCents - (toPlayersCents ?? 0);

/** Deals an amount out over bookings in their order, each up to what is due on it. */
export function spreadOver<Due extends { dueCents: number }>(bookings: Due[], cents: number) {
  let left = cents;
  return bookings.flatMap((booking) => {
    const amountCents = Math.min(left, booking.dueCents);
    if (amountCents <= 0) return [];
    left -= amountCents;
    return [{ booking, amountCents }];
  });
}

export const paymentsCsvNameOf = ({ from, to }: DateRange) => `payments-${from}-to-${to}.csv`;
