import { z } from 'zod';
import { MAX_PRICE_CENTS } from '../rules/limits';
import { readCurrency } from '../rules/readers';
import {
  ADJUSTMENT_KINDS,
  BOOKING_MARKS,
  MAX_PAST_LINES,
  MAX_UNPAID_LISTED,
  PAYMENT_METHODS,
} from '../rules/till';
import { clockText, count, listOf, pageOf, text, Times } from './common';
import { Customer, KeptBooking, Reservation } from './desk';
import { cursor, date, id, priceCents, serial, typed, wholeNumber } from './inputs';

const method = z.enum(PAYMENT_METHODS, `Choose ${PAYMENT_METHODS.join(', ')}.`);
const amountCents = wholeNumber(1, MAX_PRICE_CENTS);

/** When something was done, in UTC and on the centre's clock. */
const moment = { at: clockText, localDate: clockText, localTime: clockText };

const Amount = z.object({ currency: text, cents: count });
export type Amount = z.infer<typeof Amount>;

export const Entry = z.object({
  id: text,
  bookingId: text,
  kind: z.enum(['payment', 'refund', 'undo']),
  amountCents: count.describe('Below zero, money left the till'),
  currency: text,
  method,
  vatPercent: z.number().nullable(),
  vatCents: count.describe('Included in `amountCents`'),
  date: clockText.describe('The opening day in whose takings it is'),
  ...moment,
  byName: text.nullable().describe('Who took it'),
  payerId: text.nullable(),
  payerName: text.nullable(),
  undoesId: text.nullable().describe('The mistaken entry of which this is the opposite'),
  isUndone: z.boolean(),
  customerName: text,
  booking: Times.extend({ pitchName: text }),
});
export type Entry = z.infer<typeof Entry>;

export const Adjustment = z.object({
  id: text.describe('Entries and adjustments are numbered together, in the order in which they were made'),
  kind: z.enum(ADJUSTMENT_KINDS),
  fromCents: count.nullable().describe('The price before a change of price'),
  cents: count.nullable().describe('The new price, the amount waived, or the fee'),
  ...moment,
  byName: text.nullable(),
});
export type Adjustment = z.infer<typeof Adjustment>;

const Payer = z.object({
  userId: text,
  name: text,
  shareCents: count.describe('With their guests. 0 for someone who is no longer in the match'),
  dueCents: count.describe('What is left of their share, after the organiser’s tick too'),
  paidAtCentreCents: count.describe('The most that can be refunded under their name'),
  overpaidCents: count.describe('The part of that which is over their share. All of it, if they have none'),
  isBooker: z.boolean(),
});
export type Payer = z.infer<typeof Payer>;

export const BookingLedger = z.object({
  entries: z.array(Entry).describe('Oldest first'),
  adjustments: z.array(Adjustment).describe('Oldest first'),
  payers: z.array(Payer).describe('The members of its match, and anyone else who has paid by name'),
});
export type BookingLedger = z.infer<typeof BookingLedger>;

export const EntryBody = z.object({
  amountCents,
  method,
  payerId: id.nullish().describe('The booker or a member of the match, if the money is theirs'),
});
export type NewEntry = z.output<typeof EntryBody>;

export const RefundBody = EntryBody.extend({
  paidCents: priceCents
    .optional()
    .describe(
      'The booking’s, as it was shown. If that has changed, the refund is refused as `money_changed`',
    ),
});
export type NewRefund = z.output<typeof RefundBody>;

export const MethodBody = z.object({ method });

export const EntryParams = z.object({ id, entryId: serial });
export const MarkParams = z.object({
  id,
  mark: z.enum(BOOKING_MARKS, `Choose ${BOOKING_MARKS.join(' or ')}.`),
});

const Repriced = z.array(Reservation.pick({ paidCents: true, isWaived: true }));

/** One customer's share of some bookings of a series. */
export const SeriesHolder = Customer.pick({ id: true, name: true }).extend({
  isToldByApp: z.boolean().describe('They have an account. Staff must tell anyone else themselves'),
  paid: z.array(Amount),
  bookings: z.array(KeptBooking),
});
export type SeriesHolder = z.infer<typeof SeriesHolder>;

export const FollowingBookings = z.object({
  count: count.describe('How many bookings “this and following” would cancel'),
  paid: z.array(Amount).describe('What has been paid on them, for each currency'),
  repriced: Repriced.describe(
    'Those that a new price would reach: played weeks too, and only in this booking’s currency',
  ),
  passesPriceInEdit: z
    .boolean()
    .describe('Its price was set alone, so a change with `following` passes it on'),
  keptInEdit: z.array(KeptBooking).describe('Given a customer, price or note alone, so a change leaves them'),
  keptInMove: z.array(KeptBooking).describe('Given a time or a customer alone, so a move leaves them'),
  holders: z.array(SeriesHolder).describe('Whose the bookings are that it would cancel'),
  holdersInEdit: z.array(SeriesHolder).describe('The same for those that a change would reach'),
  holdersInMove: z.array(SeriesHolder).describe('The same for those that a move would reach'),
});
export type FollowingBookings = z.infer<typeof FollowingBookings>;

export const TakingsTotals = z.object({
  currency: text,
  cashCents: count,
  cardCents: count,
  transferCents: count,
  netCents: count.describe('The three together: payments less refunds, VAT included'),
  vatCents: count,
});
export type TakingsTotals = z.infer<typeof TakingsTotals>;

export const DayClose = z.object({
  date: clockText,
  currency: text,
  floatCents: count,
  expectedCashCents: count.describe('The float and the day’s cash'),
  countedCashCents: count,
  differenceCents: count.describe('Counted less expected. Below zero, the till is short'),
  ...moment,
  byName: text,
});
export type DayClose = z.infer<typeof DayClose>;

export const Takings = listOf(Entry).extend({
  date: clockText,
  today: clockText.describe('The latest day that can be closed'),
  tillDate: clockText.describe(
    'The day to which money taken now goes: yesterday just after a late closing, and tomorrow once today is closed',
  ),
  hasOpened: z.boolean().describe('Whether this day’s opening time has come. Never, on a day without hours'),
  unclosedDayBefore: clockText
    .nullable()
    .describe('Until today opens: the day before it, if that opened or took money and is not closed'),
  totals: z.array(TakingsTotals).describe('For each currency; the centre’s own comes first'),
  close: DayClose.nullable(),
  lastFloatCents: count.nullable().describe('The float of the latest close, to start the form with'),
});
export type Takings = z.infer<typeof Takings>;

export const CloseBody = z.object({
  date,
  floatCents: priceCents,
  countedCashCents: priceCents.describe('All the cash in the till, the float included'),
  cashCents: z
    .int('Enter a whole number.')
    .optional()
    .describe('The day’s cash as it was shown. If that has changed, the close is refused as `money_changed`'),
});
export type NewClose = z.output<typeof CloseBody>;

export const ToRefundQuery = z.object({ cursor: cursor.regex(/^\d{1,13}\.[\w-]{1,64}$/).optional() });
export const ToRefund = pageOf(Reservation).extend({
  count: count.describe('On all pages'),
  totals: z.array(Amount),
});
export type ToRefund = z.infer<typeof ToRefund>;

export const CustomerParams = z.object({ id, customerId: id });

/** One booking, or those of one series that stand, or those of it that were cancelled. */
const CustomerLine = z.object({
  reservation: Reservation.describe('Of a series, the next if it is coming and the latest if it is past'),
  count,
  firstDate: clockText,
  lastDate: clockText,
  noShows: count,
  paidCents: count,
  dueCents: count.describe('What is still to pay on them'),
  toRefundCents: count,
});
export type CustomerLine = z.infer<typeof CustomerLine>;

const Balance = z.object({
  currency: text,
  owedCents: count.describe('Due on bookings that have started'),
  comingCents: count.describe('Due on those that have not'),
  toRefundCents: count,
});
export type Balance = z.infer<typeof Balance>;

export const CustomerPage = z.object({
  customer: Customer,
  balances: z.array(Balance).describe('For each currency; the centre’s own comes first'),
  coming: z.array(CustomerLine).describe('Soonest first'),
  past: z.array(CustomerLine).describe(`Ended or cancelled: the latest ${MAX_PAST_LINES}, and any to refund`),
  hasEarlier: z.boolean().describe('There are more past ones, which the search finds'),
  unpaid: z
    .array(Times.extend({ id: text, pitchName: text, currency: text, dueCents: count }))
    .describe(`What a payment would settle, oldest first: the first ${MAX_UNPAID_LISTED}`),
});
export type CustomerPage = z.infer<typeof CustomerPage>;

export const CustomerPaymentBody = z.object({
  amountCents,
  method,
  currency: typed(readCurrency).optional().describe('By default the centre’s own'),
});
export type CustomerPayment = z.output<typeof CustomerPaymentBody>;
