import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Me, ProfileChanges } from '../../src/types/api/users';
import { accountColumns, withRole } from '../auth/callers';
import { only, statement, type Db } from '../db/database';
import { newId } from '../db/ids';
import { mailboxOf, users } from '../db/schema';
import { toUser } from '../live/hints';
import { signInAgain } from '../refusal';
import type { Write } from '../writes/write';

/** Returns the account's Firebase uid. Firebase is given that and never the email. */
export async function findOrCreateAccount(tx: Db, email: string, now: Date) {
  await tx
    .insert(users)
    .values({ id: newId(now), authId: newId(now), email, createdAt: now })
    .onConflictDoNothing();
  const [account] = await tx.select(accountColumns).from(users).where(eq(users.email, email));
  if (!account) throw signInAgain();
  return account.authId;
}

const isLiveAccount = and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt));

const lockAccountRow = statement('lock_account', (db) =>
  db.select({ authId: accountColumns.authId }).from(users).where(isLiveAccount).for('no key update'),
);

const lockMailboxAndAccountRow = statement('lock_mailbox', (db) =>
  db
    .select({
      authId: accountColumns.authId,
      lock: sql`pg_advisory_xact_lock(hashtextextended(${mailboxOf(users.email)}, 1))::text`,
    })
    .from(users)
    .where(isLiveAccount)
    .for('no key update'),
);

const lockWith = (lockRow: typeof lockAccountRow) => async (tx: Db, user: Pick<Me, 'id'>) => {
  const [account] = await lockRow(tx, { userId: user.id });
  if (!account) throw signInAgain();
  return account;
};

/** Makes one user's writes take turns, and refuses those that were waiting behind the account's deletion. */
export const lockAccount = lockWith(lockAccountRow);

/** As `lockAccount`, and also takes turns with the accounts whose address differs only by a `+tag`. */
export const lockMailbox = lockWith(lockMailboxAndAccountRow);

export async function changeAccount({ tx, settings, hint }: Write, user: Me, changes: ProfileChanges) {
  const rows = await tx.update(users).set(changes).where(eq(users.id, user.id)).returning(accountColumns);
  hint([toUser(user.id)], { topic: 'me' });
  return withRole(only(rows), settings);
}
