import { and, eq, or, sql, type SQLWrapper } from 'drizzle-orm';
import { ONE_ROW, only, statement, type Db } from '../db/database';
import { blockedPlayers, users } from '../db/schema';
import { toUser } from '../live/hints';
import type { Write } from '../writes/write';
import { playerColumns } from './names';

const { placeholder } = sql;

/** The ids of those whom the user has blocked or is blocked by, as SQL. A block always works both ways. */
export const apartFrom = (userId: SQLWrapper) => sql`(
  select blocked_id from blocked_players where blocked_players.user_id = ${userId}
  union all select blocked_players.user_id from blocked_players where blocked_id = ${userId})`;

const selectAreApart = statement('select_are_apart', (db) =>
  db
    .select({ areApart: sql<boolean>`${placeholder('otherId')} in ${apartFrom(placeholder('userId'))}` })
    .from(ONE_ROW),
);

export const areApart = async (db: Db, userId: string, otherId: string) =>
  only(await selectAreApart(db, { userId, otherId })).areApart;

export const listBlocked = (db: Db, userId: string) =>
  db
    .select(playerColumns)
    .from(blockedPlayers)
    .innerJoin(users, eq(users.id, blockedPlayers.blockedId))
    .where(eq(blockedPlayers.userId, userId))
    .orderBy(users.displayName, users.id);

function hintBoth({ hint }: Write, userId: string, blockedId: string) {
  const topics = ['friends', 'player', 'invites', 'listings', 'match', 'chat', 'notifications'] as const;
  hint([toUser(userId), toUser(blockedId)], ...topics.map((topic) => ({ topic })));
}

export async function addBlock(w: Write, userId: string, blockedId: string) {
  const added = await w.tx
    .insert(blockedPlayers)
    .values({ userId, blockedId })
    .onConflictDoNothing()
    .returning();
  if (added.length > 0) hintBoth(w, userId, blockedId);
}

export async function removeBlock(w: Write, userId: string, blockedId: string) {
  const removed = await w.tx
    .delete(blockedPlayers)
    .where(and(eq(blockedPlayers.userId, userId), eq(blockedPlayers.blockedId, blockedId)))
    .returning();
  if (removed.length > 0) hintBoth(w, userId, blockedId);
}

export async function eraseBlocks({ tx, hint }: Write, { id }: { id: string }) {
  const erased = await tx
    .delete(blockedPlayers)
    .where(or(eq(blockedPlayers.userId, id), eq(blockedPlayers.blockedId, id)))
    .returning();
  hint(
    erased.map(({ userId }) => toUser(userId)),
    { topic: 'friends' },
  );
}
