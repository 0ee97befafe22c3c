import { z } from 'zod';
import { Booking } from './bookings';
import { Pitch } from './centres';
import { listOf, text } from './common';
import { Block } from './schedule';
import { Contact } from './users';

export const Reservation = Booking.extend({
  bookedBy: Contact,
  hasEnded: z.boolean(),
  clash: z.enum(['outside_hours', 'pitch_inactive']).nullable(),
});
export type Reservation = z.infer<typeof Reservation>;

export const ReservationDay = listOf(Reservation).extend({
  date: text,
  dates: z.array(text),
  pitches: z.array(Pitch),
  blocks: z.array(Block),
});
export type ReservationDay = z.infer<typeof ReservationDay>;
