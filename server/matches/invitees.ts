// An open invite lets its receiver read a match, so it follows the roster. Sending and answering are in invites/.
import { inArray, sql } from 'drizzle-orm';
import type { Invite } from '../../src/types/api/invites';
import { invites } from '../db/schema';
import { toUser } from '../live/hints';
import { retractAll } from '../notifications/notify';
import type { Write } from '../writes/write';
import type { OpenInvite, RosterEntry } from './people';
import type { MatchRow } from './view';

const idsOf = (some: OpenInvite[]) => some.map(({ id }) => id);

type ChangedInvite = Pick<Invite, 'matchId' | 'fromUserId' | 'toUserId'> & { organiserId: string };

/** The organiser sees every invite. */
export function hintInvites({ hint }: Write, changed: ChangedInvite[]) {
  for (const { matchId, fromUserId, toUserId, organiserId } of changed) {
    hint([fromUserId, toUserId, organiserId].map(toUser), { topic: 'invites' });
    hint([toUser(toUserId)], { topic: 'match', id: matchId });
  }
}

/** An invite's unread notification goes with it, as it would open nothing. */
export async function endInvites(w: Write, ids: string[]) {
  if (ids.length === 0) return;
  const ended = await w.tx
    .delete(invites)
    .where(inArray(invites.id, ids))
    .returning({
      matchId: invites.matchId,
      fromUserId: invites.fromUserId,
      toUserId: invites.toUserId,
      organiserId: sql<string>`(select organiser_id from matches where matches.id = invites.match_id)`,
    });
  await retractAll(
    w,
    ended.map(({ matchId, fromUserId, toUserId }) => ({
      userId: toUserId,
      type: 'invite',
      matchId,
      playerId: fromUserId,
    })),
  );
  hintInvites(w, ended);
}

/** Joining answers a player's invites. Leaving ends those that they sent to friends, and a removal all of theirs. */
export async function settleInvites(w: Write, match: MatchRow, { userId, status }: RosterEntry) {
  const accepted = match.invites.filter(
    (invite) => status === 'joined' && invite.toUserId === userId && invite.status !== 'accepted',
  );
  const ended = match.invites.filter(({ fromUserId, toUserId, isSquad }) =>
    status === 'removed'
      ? fromUserId === userId || toUserId === userId
      : status === 'left' && fromUserId === userId && !isSquad,
  );

  if (accepted.length > 0)
    await w.tx
      .update(invites)
      .set({ status: 'accepted' })
      .where(inArray(invites.id, idsOf(accepted)));
  await endInvites(w, idsOf(ended));
  return match.invites.filter((invite) => !accepted.includes(invite) && !ended.includes(invite));
}
