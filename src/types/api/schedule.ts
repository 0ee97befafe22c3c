import { z } from 'zod';
import { MAX_CANCELLED_BY_CLOSURE } from '../rules/hours';
import { MAX_CANCELLED_BY_BLACKOUT, MAX_PITCHES } from '../rules/limits';
import { readReason } from '../rules/readers';
import { Centre, Pitch } from './centres';
import { count, Deadline, listOf, text, Times } from './common';
import { date, id, idsInQuery, instant, pitchIds, typed } from './inputs';
import { ShownBooking } from './shown';

export const Slot = Times.extend({
  state: z.enum(['free', 'taken', 'blocked', 'past']),
  priceCents: count,
  mine: z.boolean(),
  bookingId: text.optional().describe('The caller’s own booking, where `mine` is true'),
});
export type Slot = z.infer<typeof Slot>;

export const Schedule = z.object({
  date: text,
  dates: z.array(text),
  centre: Centre,
  pitches: z.array(Pitch.extend({ slots: z.array(Slot) })),
  deadlines: z.array(Deadline).describe('One for each slot of a pitch, in the same order'),
});
export type Schedule = z.infer<typeof Schedule>;

export const Blackout = z.object({
  id: text,
  pitchId: text,
  ...Times.shape,
  reason: text,
  bookingId: text.nullable().describe('The booking that was cancelled for it, whose reason it shows'),
});
export type Blackout = z.infer<typeof Blackout>;

export const BlackoutBody = z.object({
  startAt: instant,
  endAt: instant,
  reason: typed(readReason).describe('A note for staff; with `cancelBookingIds`, the message to the players'),
  cancelBookingIds: z
    .array(id)
    .max(MAX_CANCELLED_BY_BLACKOUT)
    .default([])
    .describe('Bookings in the way to cancel in the same step. Any other refuses the block'),
  shown: z
    .record(id, ShownBooking, 'Give each booking under its id.')
    .optional()
    .describe('Those bookings as staff saw them, by id'),
});
export type NewBlackout = z.output<typeof BlackoutBody>;
export type NewBlackoutJson = z.input<typeof BlackoutBody>;

export const Closure = z.object({
  id: text,
  fromDate: text.describe('The first opening day that is closed'),
  toDate: text.describe('The last opening day that is closed'),
  startAt: text,
  endAt: text,
  pitchIds: z.array(text).nullable().describe('Null means every pitch'),
  reason: text,
});
export type Closure = z.infer<typeof Closure>;

export const Closures = listOf(Closure).extend({
  today: text.describe('The centre’s opening day in progress'),
});
export type Closures = z.infer<typeof Closures>;

export const ClosureBody = z.object({
  fromDate: date,
  toDate: date,
  reason: typed(readReason).describe('Staff see it, and so do the players whose bookings it cancels'),
  pitchIds,
  cancelBookings: z.boolean().default(false),
  shownBookingIds: z
    .array(id)
    .max(MAX_CANCELLED_BY_CLOSURE)
    .optional()
    .describe('With `cancelBookings`, the only ones to cancel. Any other refuses the closure'),
});
export type NewClosure = z.output<typeof ClosureBody>;
export type NewClosureJson = z.input<typeof ClosureBody>;

export const ClosureQuery = z.object({
  fromDate: date,
  toDate: date,
  pitchIds: idsInQuery(MAX_PITCHES).optional(),
});
export type ClosureRange = z.output<typeof ClosureQuery>;

export const AffectedBooking = z.object({
  id: text,
  pitchName: text,
  ...Times.shape,
  name: text.describe('Whose booking it is'),
  customerId: text.nullable().describe('Of a desk booking'),
  phone: text.nullable(),
  email: text.nullable(),
  paidCents: count.describe('To refund, if it is cancelled'),
  currency: text,
  isToldByApp: z.boolean().describe('Its holder has an account. Staff must tell anyone else themselves'),
});
export type AffectedBooking = z.infer<typeof AffectedBooking>;
