// An open invite lets its receiver read a match, so it follows the roster. Sending and answering are in invites/.
import { inArray, sql } from 'drizzle-orm';
import type { Invite } from '../../src/types/api/invites';
import { invites } from '../db/schema';
import { toUser } from '../live/hints';
import { retractAll } from '../notifications/notify';
import type { Write } from '../writes/write';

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
