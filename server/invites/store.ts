// An open invite lets its receiver read a match, so it follows the roster. Who may send and answer one is in inviting/.
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Invite } from '../../src/types/api/invites';
import { placeholder, statement, together, type Db } from '../db/database';
import { anyOf } from '../db/rows';
import { invites, pastInvites } from '../db/schema';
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

/** One that was accepted before is open again. */
export const saveInvites = (tx: Db, sent: (typeof invites.$inferInsert)[]) =>
  together(
    tx
      .insert(invites)
      .values(sent)
      .onConflictDoUpdate({ target: invites.id, set: { status: 'sent' } })
      .execute(),
    tx.insert(pastInvites).values(sent).onConflictDoNothing().execute(),
  );

export const markAccepted = statement<{ ids: string[] }>('accept_invites')((db) =>
  db
    .update(invites)
    .set({ status: 'accepted' })
    .where(eq(invites.id, anyOf(placeholder('ids')))),
);

export const markDeclined = statement<{ matchId: string; userId: string }>('decline_invites')((db) =>
  db
    .update(invites)
    .set({ status: 'declined' })
    .where(
      and(
        eq(invites.matchId, placeholder('matchId')),
        eq(invites.toUserId, placeholder('userId')),
        eq(invites.status, 'sent'),
      ),
    )
    .returning(),
);

export const moveInvites = (tx: Db, matchIds: string[]) =>
  tx.execute(sql`update invites set match_start_at = matches.start_at from matches
    where matches.id = ${anyOf(matchIds)} and match_id = matches.id`);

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

export async function eraseInvites({ tx }: Write, { id }: { id: string }) {
  await tx.delete(invites).where(or(eq(invites.fromUserId, id), eq(invites.toUserId, id)));
  await tx.delete(pastInvites).where(eq(pastInvites.toUserId, id));
}
