// A block names one account, and holds between all the accounts of both mailboxes.
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { ONE_ROW, only, placeholder, statement, type Db } from '../db/database';
import { blockedPlayers, keptApart, users } from '../db/schema';
import { toUser } from '../live/hints';
import type { Write } from '../writes/write';
import { mailboxHashOf } from './mailboxes';
import { playerColumns } from './names';

/** The ids of those whom a block keeps apart from the user, as SQL. A block always works both ways. */
export const apartFrom = (userId: SQLWrapper) => sql`(
  select apart.id from kept_apart join users apart on apart.mailbox_hash = kept_apart.other_hash
  where kept_apart.mailbox_hash = (select mailbox_hash from users account where account.id = ${userId})
    and apart.id <> ${userId})`;

const selectAreApart = statement<{ userId: string; otherId: string }>('select_are_apart')((db) =>
  db
    .select({ areApart: sql<boolean>`${placeholder('otherId')} in ${apartFrom(placeholder('userId'))}` })
    .from(ONE_ROW),
);

export const areApart = async (db: Db, userId: string, otherId: string) =>
  only(await selectAreApart(db, { userId, otherId })).areApart;

/** Only the accounts that the user named, so that it never shows which others share their mailboxes. */
export const listBlocked = (db: Db, userId: string) =>
  db
    .select(playerColumns)
    .from(blockedPlayers)
    .innerJoin(users, eq(users.id, blockedPlayers.blockedId))
    .where(eq(blockedPlayers.userId, userId))
    .orderBy(users.displayName, users.id);

const TOPICS = ['friends', 'player', 'invites', 'listings', 'match', 'chat', 'notifications'] as const;

async function hintKeptApart({ tx, hint }: Write, ofBlocks: SQL | undefined) {
  const accounts = await tx
    .selectDistinct({ id: users.id })
    .from(keptApart)
    .innerJoin(users, eq(users.mailboxHash, keptApart.mailboxHash))
    .where(ofBlocks);
  hint(
    accounts.map(({ id }) => toUser(id)),
    ...TOPICS.map((topic) => ({ topic })),
  );
}

const ofBlock = (userId: string, blockedId: string) =>
  and(eq(keptApart.userId, userId), eq(keptApart.blockedId, blockedId));

type Account = Pick<Me, 'id' | 'email'>;

export async function addBlock(w: Write, user: Account, blocked: Account) {
  const block = { userId: user.id, blockedId: blocked.id };
  const added = await w.tx.insert(blockedPlayers).values(block).onConflictDoNothing().returning();
  if (added.length === 0) return;
  const [own, other] = [mailboxHashOf(user.email), mailboxHashOf(blocked.email)];
  await w.tx.insert(keptApart).values([
    { ...block, mailboxHash: own, otherHash: other },
    { ...block, mailboxHash: other, otherHash: own },
  ]);
  await hintKeptApart(w, ofBlock(user.id, blocked.id));
}

export async function removeBlock(w: Write, userId: string, blockedId: string) {
  await hintKeptApart(w, ofBlock(userId, blockedId));
  await w.tx
    .delete(blockedPlayers)
    .where(and(eq(blockedPlayers.userId, userId), eq(blockedPlayers.blockedId, blockedId)));
}

/** The user's own blocks go. Those of others against the user stay, or deleting the account would lift them. */
export async function eraseBlocks(w: Write, { id }: { id: string }) {
  await hintKeptApart(w, eq(keptApart.userId, id));
  await w.tx.delete(blockedPlayers).where(eq(blockedPlayers.userId, id));
  const standing = await w.tx.select().from(blockedPlayers).where(eq(blockedPlayers.blockedId, id));
  w.hint(
    standing.map(({ userId }) => toUser(userId)),
    { topic: 'friends' },
  );
}
