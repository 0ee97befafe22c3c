import { z } from 'zod';
import { text } from './common';
import { JoinBody, Match } from './matches';
import { Player } from './users';

export const Invite = z.object({
  id: text,
  matchId: text,
  fromUserId: text,
  toUserId: text,
  status: z.enum(['sent', 'accepted', 'declined']),
});
export type Invite = z.infer<typeof Invite>;

export const ReceivedInvite = Invite.extend({ from: Player, match: Match });
export type ReceivedInvite = z.infer<typeof ReceivedInvite>;

export const SentInvite = Invite.extend({
  to: Player,
  answer: z
    .enum(['in', 'out', 'waiting', 'none'])
    .describe('Where the player stands now: `out` once they declined or left'),
});
export type SentInvite = z.infer<typeof SentInvite>;

export const Uninvitable = z.object({ matchId: text, userId: text });
export type Uninvitable = z.infer<typeof Uninvitable>;

export const AcceptInviteBody = JoinBody.omit({ shareCode: true }).nullish();
