import { z } from 'zod';
import { BOOKING_STATUSES } from '../rules/limits';
import { readCurrency, readReason } from '../rules/readers';
import { count, Deadline, place, price, text, Times } from './common';
import { id, instant, priceCents, typed } from './inputs';
import { NewMatchBody } from './matches';
import { ShownBooking, ShownPaid } from './shown';

export const Booking = z.object({
  id: text,
  ...place,
  ...Times.shape,
  ...price,
  paidCents: count.describe('Its payments less its refunds'),
  dueCents: count.describe('What is left to pay. Below zero, the centre is to refund it'),
  toPlayersCents: count
    .optional()
    .describe('The part of what is to refund that goes to other players, who paid by name'),
  ...Deadline.shape,
  status: z.enum(BOOKING_STATUSES),
  hasStarted: z.boolean(),
  cancelReason: text.nullable(),
  matchId: text.nullable(),
  countsTowardLimit: z.boolean().describe('False for one that the desk made'),
});
export type Booking = z.infer<typeof Booking>;

export const BookingBody = z.object({
  pitchId: id,
  startAt: instant,
  // What the player was shown. Any that differs now is refused as `price_changed`.
  endAt: instant.optional(),
  priceCents: priceCents.optional(),
  currency: typed(readCurrency).optional(),
  isHeld: z
    .boolean('Use true or false.')
    .optional()
    .describe('Whether it was shown as theirs already. If the centre has changed that: `booking_changed`'),
  match: NewMatchBody.optional(),
});
export type NewBooking = z.output<typeof BookingBody>;
export type NewBookingJson = z.input<typeof BookingBody>;

export const CancelBody = z
  .object({
    reason: typed(readReason).optional(),
    following: z
      .boolean('Use true or false.')
      .optional()
      .describe('For staff: also cancel the rest of its series, on all of its pitches'),
    shown: ShownBooking.optional(),
    shownPaid: ShownPaid.optional(),
  })
  .nullish();
export type Cancellation = NonNullable<z.output<typeof CancelBody>>;
export type CancellationJson = NonNullable<z.input<typeof CancelBody>>;
