import { z } from 'zod';
import { text } from './common';
import { id } from './inputs';

export const CalendarFeed = z.object({
  url: text.describe('An iCalendar feed that needs no sign-in, so whoever has the address can read it'),
});
export type CalendarFeed = z.infer<typeof CalendarFeed>;

export const FeedParams = z.object({
  name: z.string('This is not a calendar’s address.').regex(/^\w{1,64}\.ics$/),
});
export const FeedQuery = z.object({ bookingId: id.optional().describe('Only this booking or its match') });
