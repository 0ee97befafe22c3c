import { z } from 'zod';
import { MAX_CANCELLED_BY_BLOCK } from '../limits';
import { readReason } from '../readers';
import { Centre, Pitch } from './centres';
import { count, Deadline, text, Times } from './common';
import { id, instant, typed } from './inputs';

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

export const Block = z.object({
  id: text,
  pitchId: text,
  ...Times.shape,
  reason: text,
  bookingId: text.nullable().describe('The booking that was cancelled for it, whose reason it shows'),
});
export type Block = z.infer<typeof Block>;

export const BlockBody = z.object({
  startAt: instant,
  endAt: instant,
  reason: typed(readReason).describe('A note for staff; with `cancelBookingIds`, the message to the players'),
  cancelBookingIds: z
    .array(id)
    .max(MAX_CANCELLED_BY_BLOCK)
    .default([])
    .describe('Bookings in the way to cancel in the same step. Any other refuses the block'),
});
export type NewBlock = z.output<typeof BlockBody>;
export type NewBlockJson = z.input<typeof BlockBody>;
