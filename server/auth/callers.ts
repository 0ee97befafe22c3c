import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { statement } from '../db/database';
import { users } from '../db/schema';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { canonicalAddress } from './address';
import type { Caller } from './roles';

// Only a deleted account lacks an email and an auth id, and none is read through these.
export const accountColumns = {
  id: users.id,
  authId: sql<string>`${users.authId}`,
  email: sql<string>`${users.email}`,
  displayName: users.displayName,
  level: users.level,
  favouriteCentreId: users.favouriteCentreId,
  staffCentreId: users.staffCentreId,
};

export function withRole(account: Omit<Me, 'role'>, { adminEmails }: Settings): Me {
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

export type CallerReader = ReturnType<typeof callerReader>;
