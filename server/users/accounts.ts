import DataLoader from 'dataloader';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Me, ProfileChanges } from '../../src/types/api/users';
import type { Caller } from '../auth/roles';
import { hasCentre } from '../centres/centres';
import { only, statement, type Db } from '../db/database';
import { newId } from '../db/ids';
import { users } from '../db/schema';
import { renewMatchesOf } from '../matches/locks';
import { invalidField, signInAgain } from '../refusal';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { canonicalAddress } from './addresses';

// Only a deleted account lacks an email and an auth id, and none is read through these.
const accountColumns = {
  id: users.id,
  authId: sql<string>`${users.authId}`,
  email: sql<string>`${users.email}`,
  displayName: users.displayName,
  level: users.level,
  favouriteCentreId: users.favouriteCentreId,
  staffCentreId: users.staffCentreId,
};

function withRole(account: Omit<Me, 'role'>, { adminEmails }: Settings): Me {
  const role = adminEmails.includes(canonicalAddress(account.email))
    ? 'admin'
    : account.staffCentreId
      ? 'staff'
      : 'player';
  return { ...account, role };
}

const selectAccounts = statement('select_accounts', (db) =>
  db
    .select({ ...accountColumns, catalogueRevision: sql<string>`(select revision from catalogue)` })
    .from(users)
    .where(sql`${users.authId} = any(${sql.placeholder('authIds')})`),
);

/** Reads the account afresh for every request. Requests that arrive together share one query. */
export function callerReader({ database, settings }: Services) {
  const loader = new DataLoader<string, Caller | undefined>(
    async (authIds) => {
      const rows = await selectAccounts(database.db, { authIds });
      const byAuthId = new Map(
        rows.map((row) => [
          row.authId,
          { user: withRole(row, settings), catalogueRevision: row.catalogueRevision },
        ]),
      );
      return authIds.map((authId) => byAuthId.get(authId));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
  return (authId: string) => loader.load(authId);
}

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

/** Makes one user's writes take turns, and refuses those that were waiting behind the account's deletion. */
export async function lockAccount(tx: Db, user: Me) {
  const [account] = await lockAccountRow(tx, { userId: user.id });
  if (!account) throw signInAgain();
  return account;
}

export async function updateProfile(
  { database, settings, now }: Services,
  user: Me,
  changes: ProfileChanges,
) {
  if (Object.keys(changes).length === 0) return user;
  return database.transaction(async (tx) => {
    await lockAccount(tx, user);
    if (changes.favouriteCentreId && !(await hasCentre(tx, changes.favouriteCentreId))) {
      throw invalidField('favouriteCentreId', 'This centre does not exist. Choose another.');
    }
    const rows = await tx.update(users).set(changes).where(eq(users.id, user.id)).returning(accountColumns);
    if (changes.displayName || changes.level) await renewMatchesOf(tx, user.id, now());
    return withRole(only(rows), settings);
  });
}
