import { z } from 'zod';
import {
  CUSTOMER_DETAILS,
  DESK_STEP_MINUTES,
  MAX_EVERY_WEEKS,
  readCustomerEmail,
  readCustomerName,
  readNote,
  readSearch,
  SETTLEMENT_STATES,
} from '../rules/desk';
import { MAX_BOOKING_MINUTES, MAX_PITCHES } from '../rules/limits';
import { readPhone } from '../rules/readers';
import { Booking } from './bookings';
import { Pitch } from './centres';
import { Clash, clockText, count, listOf, pageOf, text, Times } from './common';
import { clockTime, cursor, date, id, idsInQuery, priceCents, typed, wholeNumber } from './inputs';
import { Blackout, Closure } from './schedule';
import { ShownBooking } from './shown';

const settlementState = z.enum(SETTLEMENT_STATES, `Choose ${SETTLEMENT_STATES.join(', ')}.`);

/** A person whom the desk has booked for, or else a player who has booked in the app. */
export const Customer = z.object({
  id: text,
  userId: text.nullable().describe('The account in whose app the bookings show'),
  name: text,
  phone: text.nullable(),
  email: text.nullable(),
  noShows: count.describe('At this centre; on a booking, those before it'),
  isErasable: z.boolean().describe('The desk typed these details, and they have not been erased'),
});
export type Customer = z.infer<typeof Customer>;

const Series = z.object({
  id: text,
  everyWeeks: count,
  until: clockText,
  pitchIds: z.array(text).describe('Where an extension books its new weeks'),
  pitchCount: count.describe('A series is one, on however many pitches'),
});

export const Reservation = Booking.omit({ toPlayersCents: true }).extend({
  date: clockText.describe('The opening day that it belongs to, whatever the hours have become'),
  hasEnded: z.boolean(),
  clash: z.enum(['outside_hours', 'pitch_inactive', 'closure']).nullable(),
  isDesk: z.boolean(),
  minutes: count,
  customer: Customer,
  note: text.nullable().describe('For staff alone'),
  series: Series.extend({
    isCustomerErased: z.boolean().optional().describe('The series’ own customer, so it cannot be extended'),
  }).nullable(),
  settlement: z.object({
    state: z
      .enum([...SETTLEMENT_STATES, 'transfer'])
      .describe('The first that holds of: a no-show, waived, not paid in full, the last payment’s method'),
    byName: text.nullable().describe('Who last marked it, or took or refunded money'),
    at: clockText.nullable(),
  }),
  isNoShow: z.boolean(),
  isWaived: z.boolean(),
  isToldByApp: z
    .boolean()
    .describe(
      'It is in an account, also after its customer was erased. Staff must tell anyone else themselves',
    ),
  isChangeable: z.boolean().describe('Whether staff can still move or cancel it'),
});
export type Reservation = z.infer<typeof Reservation>;

export const KeptBooking = Times.extend({ id: text, pitchId: text });
export type KeptBooking = z.infer<typeof KeptBooking>;

export const ChangedReservation = Reservation.extend({
  kept: z.array(KeptBooking).describe('With `following`, the later bookings that stay as they were'),
});
export type ChangedReservation = z.infer<typeof ChangedReservation>;

/** Of some opening days. The last four amounts add up to `bookedCents`. */
export const Totals = z.object({
  currency: text,
  collectedCents: count.describe('Payments less refunds made on these days, for bookings of any day'),
  cashCents: count,
  cardCents: count,
  transferCents: count,
  vatCents: count.describe('Included in `collectedCents`'),
  bookedCents: count.describe('The price of the confirmed bookings of these days'),
  paidCents: count.describe('The part of that which has been paid, on whichever day'),
  waivedCents: count,
  noShowCents: count.describe('Due on no-shows'),
  unpaidCents: count.describe('Due on the others'),
});
export type Totals = z.infer<typeof Totals>;

const Mark = Times.pick({ startAt: true, localDate: true, localStart: true });
export type Mark = z.infer<typeof Mark>;

export const ReservationDay = listOf(Reservation).extend({
  date: text,
  dates: z.array(text).describe('The dates that players can book, today first'),
  pitches: z.array(Pitch),
  blocks: z.array(Blackout),
  closures: z.array(Closure),
  carriedOver: z.array(Reservation).describe('Those of another day that run into this one'),
  hours: Times.nullable().describe('Null on a closed day'),
  marks: z
    .array(Mark)
    .describe('Each hour of the clock, from before the opening and every booking to after them'),
  totals: z.array(Totals).describe('For each currency; the centre’s own comes first'),
});
export type ReservationDay = z.infer<typeof ReservationDay>;

const when = {
  localDate: date.describe('The calendar date, also after midnight'),
  localStart: clockTime,
  minutes: wholeNumber(DESK_STEP_MINUTES, MAX_BOOKING_MINUTES),
};
const pitchIds = z.array(id, 'Choose a pitch.').min(1).max(MAX_PITCHES, 'Choose fewer pitches.');
const everyWeeks = wholeNumber(1, MAX_EVERY_WEEKS);
const yesOrNo = z.boolean('Use true or false.');
const skipClashes = yesOrNo.default(false).describe('Book whatever is free, if anything is');
const note = typed(readNote).nullish();

const otherThanId = id
  .optional()
  .describe('A customer whom staff have ruled out. Their phone number under another name is someone else');

export const CustomerBody = z.object(
  {
    name: typed(readCustomerName),
    phone: typed(readPhone).nullable().default(null),
    email: typed(readCustomerEmail).nullable().default(null),
  },
  'Enter a name.',
);
export type CustomerDetails = z.output<typeof CustomerBody>;

export const ReservationBody = z.object({
  pitchIds,
  ...when,
  customer: CustomerBody,
  customerId: id
    .nullish()
    .describe(
      'A known customer. Without it, their email or whole phone number finds them, and a name never does',
    ),
  otherThanId,
  priceCents: priceCents.optional().describe('For each booking. Without it, each gets its own proposal'),
  note,
  repeat: z.object({ everyWeeks, until: date }, 'Say how often, and until when.').nullish(),
  skipClashes,
});
export type NewReservation = z.output<typeof ReservationBody>;
export type NewReservationJson = z.input<typeof ReservationBody>;

export const QuoteQuery = z.object({
  pitchIds: idsInQuery(MAX_PITCHES),
  ...when,
  minutes: z.string('Enter the minutes.').transform(Number).pipe(when.minutes),
  everyWeeks: z.string().transform(Number).pipe(everyWeeks).optional(),
  until: date.optional().describe('With it, a series'),
  movingId: id.optional().describe('A booking that is being moved, and so is not in the way'),
});
export type QuoteRequest = z.output<typeof QuoteQuery>;

/** What a booking or a series would come to, if it were saved now. */
export const Quote = z.object({
  currency: text,
  items: z.array(Times.extend({ pitchId: text, priceCents: count })).describe('What is free, by date'),
  clashes: z.array(Clash.extend({ cause: z.enum(['booking', 'block', 'closure', 'clock_change']) })),
  isOutsideHours: z.boolean().describe('Some of it lies outside the opening hours, which is allowed'),
  movingListCents: count.optional().describe('With `movingId`, the list price of where that booking is now'),
});
export type Quote = z.infer<typeof Quote>;

export const MoveBody = z.object({
  pitchId: id,
  ...when,
  priceCents: priceCents.optional().describe('Without it, the booking keeps its price'),
  scalesPrices: yesOrNo
    .optional()
    .describe('Without `priceCents`, a new length scales each price as it does the list price'),
  following: yesOrNo.optional().describe('Also move the rest of its series, and what extends it'),
  skipClashes: yesOrNo.optional().describe('Leave the following that are not free where they are'),
  shown: ShownBooking.optional(),
});
export type Move = z.output<typeof MoveBody>;
export type MoveJson = z.input<typeof MoveBody>;

export const SettlementBody = z.object({ state: settlementState });

export const ReservationChangesBody = z.object({
  customer: CustomerBody.optional().describe('Of a desk booking'),
  customerId: id
    .nullish()
    .describe(
      'With `customer`: the booking’s own customer, to correct them; another, to give it to them; or null for someone else',
    ),
  corrected: z
    .array(z.enum(CUSTOMER_DETAILS, `Choose ${CUSTOMER_DETAILS.join(', ')}.`), 'Send a list of fields.')
    .optional()
    .describe('For a correction: the only fields of `customer` that change. Without it, all of them do'),
  otherThanId,
  priceCents: priceCents.optional().describe('What was paid stays, so the rest is due or to refund'),
  note,
  following: yesOrNo.optional().describe('The rest of its series follows it, but for weeks changed alone'),
  shown: ShownBooking.optional(),
});
export type ReservationChanges = z.output<typeof ReservationChangesBody>;
export type ReservationChangesJson = z.input<typeof ReservationChangesBody>;

export const EndingSeries = Series.extend({
  customer: Customer,
  localStart: clockText,
  minutes: count,
  lastDate: clockText,
  nextDate: clockText.describe('The first date that extending would book'),
});
export type EndingSeries = z.infer<typeof EndingSeries>;

export const ExtendBody = z.object({
  until: date,
  skipClashes,
  shownUntil: date
    .optional()
    .describe('The end that its user saw. If it is another now, `booking_changed` gives it as `until`'),
  shownPitchIds: pitchIds.optional().describe('Likewise the pitches, which a refusal gives as `pitchIds`'),
});
export type Extension = z.output<typeof ExtendBody>;

export const CustomerQuery = z.object({ q: typed(readSearch) });
export const SearchQuery = CustomerQuery.extend({
  cursor: cursor.regex(/^(ahead|past)\.\d{1,13}\.[\w-]{1,64}$/).optional(),
});
export const FoundReservations = pageOf(Reservation).extend({
  isPartial: z.boolean().describe('Too many customers match, so some are left out'),
});
export type FoundReservations = z.infer<typeof FoundReservations>;

export const FeedQuery = z.object({
  cursor: cursor.regex(/^\d{1,13}\.(booked|cancelled|left_account)\.[\w-]{1,64}$/).optional(),
});
export const FeedItem = z.object({
  id: text,
  kind: z
    .enum(['booked', 'cancelled', 'left_account'])
    .describe('`left_account`: desk bookings that stand, though their account was deleted or suspended'),
  at: clockText,
  localDate: clockText.describe('When it happened'),
  localTime: clockText,
  byName: text.describe('The player, or the member of staff'),
  count: count.describe('How many bookings this one step was about'),
  reservation: Reservation.describe('The first of them, as it is now. It has the reason'),
});
export type FeedItem = z.infer<typeof FeedItem>;
