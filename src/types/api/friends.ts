import { z } from 'zod';
import { count, text } from './common';
import { id } from './inputs';
import { Player } from './users';

export const Profile = Player.extend({
  matchesPlayed: count,
  friendship: z.enum(['none', 'sent', 'received', 'friends', 'self']),
  friendshipId: text.nullable(),
});
export type Profile = z.infer<typeof Profile>;

export const Friendship = z.object({
  id: text,
  requesterId: text,
  addresseeId: text,
  status: z.enum(['pending', 'accepted']).describe('A declined request stays pending for its sender'),
  player: Player.describe('The other of the two'),
});
export type Friendship = z.infer<typeof Friendship>;

export const PlayerBody = z.object({ userId: id });
export const PlayerParams = PlayerBody;
