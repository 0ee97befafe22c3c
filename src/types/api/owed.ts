import { z } from 'zod';
import { count, text, Times } from './common';

/** Money that the user is to get back or to give back. */
export const OwedBack = z.object({
  id: text,
  kind: z.enum(['from_centre', 'from_organiser', 'from_players', 'to_organiser', 'to_players']),
  amountCents: count,
  currency: text,
  centreId: text,
  centreName: text,
  organiserName: text.nullable().describe('With `from_organiser` and `to_organiser`'),
  ...Times.shape,
  bookingId: text.nullable().describe('Set if it is about the user’s own booking'),
  matchId: text.nullable().describe('Set if it is about a match that the user is in'),
});
export type OwedBack = z.infer<typeof OwedBack>;
