// An open invite lets its receiver read a match, so it follows the roster. Sending and answering are in invites/.
import { inArray } from 'drizzle-orm';
import type { Invite } from '../../src/types/api/invites';
import { invites } from '../db/schema';
import { toUser } from '../live/hints';
import { retract } from '../notifications/notify';
import type { Write } from '../writes/write';
import type { MatchRow, OpenInvite, RosterEntry } from './view';

const idsOf = (some: OpenInvite[]) => some.map(({ id }) => id);

export function hintInvites({ hint }: Write, changed: Pick<Invite, 'matchId' | 'fromUserId' | 'toUserId'>[]) {
  for (const { matchId, fromUserId, toUserId } of changed) {
    hint([toUser(fromUserId), toUser(toUserId)], { topic: 'invites' });
    hint([toUser(toUserId)], { topic: 'match', id: matchId });
  }
}

/** An invite's unread notification goes with it, as it would open nothing. */
export async function endInvites(w: Write, ids: string[]) {
  if (ids.length === 0) return;
  const ended = await w.tx.delete(invites).where(inArray(invites.id, ids)).returning();
  for (const { matchId, fromUserId, toUserId } of ended)
    await retract(w, toUserId, { type: 'invite', matchId, playerId: fromUserId });
  hintInvites(w, ended);
}

/** Joining answers a player's invites. Losing a place ends those that they sent, and a removal those that they hold. */
export async function settleInvites(w: Write, match: MatchRow, { userId, status }: RosterEntry) {
  const { tx } = w;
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
  await endInvites(w, idsOf(ended));
  return open.filter((invite) => !accepted.includes(invite) && !ended.includes(invite));
}
