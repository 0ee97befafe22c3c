// An open invite lets its receiver read a match, so it follows the roster. Sending and answering are in invites/.
import { inArray } from 'drizzle-orm';
import { invites } from '../db/schema';
import type { Write } from '../writes/write';
import type { MatchRow, OpenInvite, RosterEntry } from './view';

const idsOf = (some: OpenInvite[]) => some.map(({ id }) => id);

/** Joining answers a player's invites. Losing a place ends those that they sent, and a removal those that they hold. */
export async function settleInvites({ tx }: Write, match: MatchRow, { userId, status }: RosterEntry) {
  const open = match.invites;
  const received = open.filter(({ toUserId }) => toUserId === userId);
  const sent = open.filter(({ fromUserId }) => fromUserId === userId);
  const accepted = status === 'joined' ? received : [];
  const ended = status === 'joined' ? [] : [...sent, ...(status === 'removed' ? received : [])];

  if (accepted.length > 0)
    await tx
      .update(invites)
      .set({ status: 'accepted' })
      .where(inArray(invites.id, idsOf(accepted)));
  if (ended.length > 0) await tx.delete(invites).where(inArray(invites.id, idsOf(ended)));
  return open.filter((invite) => !accepted.includes(invite) && !ended.includes(invite));
}
