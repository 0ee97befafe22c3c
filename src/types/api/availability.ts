import { z } from 'zod';
import { MAX_AVAILABILITY_CENTRES } from '../rules/alerts';
import { readClockTime } from '../rules/readers';
import { listOf, text } from './common';
import { date, id, typed } from './inputs';

export const Availability = z.object({
  id: text,
  localDate: text,
  localStart: text,
  localEnd: text.describe('On the next day if it is not after localStart'),
  centreIds: z.array(text),
  expiresAt: text,
});
export type Availability = z.infer<typeof Availability>;

export const Availabilities = listOf(Availability).extend({
  dates: z.array(text).describe('The days that can be named, on the favourite centre’s clock'),
});
export type Availabilities = z.infer<typeof Availabilities>;

export const AvailabilityBody = z.object({
  localDate: date,
  localStart: typed(readClockTime),
  localEnd: typed(readClockTime),
  centreIds: z
    .array(id, `Choose 1 to ${MAX_AVAILABILITY_CENTRES} centres.`)
    .min(1)
    .max(MAX_AVAILABILITY_CENTRES),
});
export type NewAvailability = z.output<typeof AvailabilityBody>;
