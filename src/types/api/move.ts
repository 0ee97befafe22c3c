import { z } from 'zod';
import { count, text } from './common';
import { ChangedReservation, KeptBooking, Quote, QuoteQuery, Reservation } from './desk';
import { id, priceCents } from './inputs';

export const MovedReservation = ChangedReservation.extend({
  movedCount: count.describe('How many bookings took another place'),
});
export type MovedReservation = z.infer<typeof MovedReservation>;

/** The fields of a move that decide its result. */
export const MovePreviewQuery = QuoteQuery.pick({ localDate: true, localStart: true, minutes: true }).extend({
  pitchId: id,
  priceCents: z.string('Enter a price.').transform(Number).pipe(priceCents).optional(),
  scalesPrices: z.stringbool('Use true or false.').optional(),
});
export type MovePreviewRequest = z.output<typeof MovePreviewQuery>;

/** What a move with `following` and `skipClashes` would do, if it were saved now. */
export const MovePreview = MovedReservation.pick({ movedCount: true }).extend({
  pitchIds: z.array(text).describe('The pitches of the series afterwards'),
  clashes: Quote.shape.clashes,
  prices: z
    .array(Reservation.pick({ priceCents: true, currency: true, paidCents: true, isWaived: true }))
    .describe('Of the bookings that are given a price, as they are afterwards'),
  keptPrices: z
    .array(KeptBooking.extend({ priceCents: count, currency: text }))
    .describe('Those that go along but keep a price of their own'),
});
export type MovePreview = z.infer<typeof MovePreview>;
