import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { placeholder, statement } from '../db/database';
import { largePhotoUrl, smallPhotoUrl, users } from '../db/schema';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { canonicalAddress } from './address';
import type { Caller } from './roles';

// Only a deleted account lacks an email, an auth id and a push id, and none is read through these.
export const accountColumns = {
  id: users.id,
  authId: sql<string>`${users.authId}`,
  email: sql<string>`${users.email}`,
  displayName: users.displayName,
  level: users.level,
  favouriteCentreId: users.favouriteCentreId,
  staffCentreId: users.staffCentreId,
  photoUrl: largePhotoUrl,
  thumbnailUrl: smallPhotoUrl,
  pushId: sql<string>`${users.pushId}`,
  notify: users.notify,
  termsUrl: users.termsUrl,
  termsAcceptedAt: users.termsAcceptedAt,
  suspendedFor: users.suspendedFor,
};

type AccountRow = Omit<Me, 'role' | 'profileUrl' | 'notify' | 'terms'> & {
  notify: Partial<Me['notify']> | null;
  termsUrl: string | null;
  termsAcceptedAt: Date | null;
};

const ALL_ON = { matches: true, friends: true, chat: true, email: true };

const isAdminAddress = (email: string, { adminEmails }: Settings) =>
  adminEmails.includes(canonicalAddress(email));

/** Terms at another address are other terms. */
const termsOf = ({ termsUrl, termsAcceptedAt }: AccountRow, url: string) => ({
  url,
  acceptedAt: termsAcceptedAt && termsUrl === url ? termsAcceptedAt.toISOString() : null,
});

export function toMe(account: AccountRow, settings: Settings): Me {
  return {
    ...account,
    role: isAdminAddress(account.email, settings) ? 'admin' : account.staffCentreId ? 'staff' : 'player',
    profileUrl: `${settings.publicUrl}/u/${account.id}`,
    notify: account.notify ? { ...ALL_ON, ...account.notify } : ALL_ON,
    terms: settings.termsUrl ? termsOf(account, settings.termsUrl) : undefined,
  };
}

const selectAccounts = statement<{ authIds: readonly string[] }>('select_accounts')((db) =>
  db
    .select({ ...accountColumns, catalogueRevision: sql<string>`(select revision from catalogue)` })
    .from(users)
    .where(sql`${users.authId} = any(${placeholder('authIds')})`),
);

/** Reads the account afresh for every request. Requests that arrive together share one query. */
export function callerReader({ database, settings }: Services) {
  const loader = new DataLoader<string, (Caller & { suspendedFor: string | null }) | undefined>(
    async (authIds) => {
      const rows = await selectAccounts(database.db, { authIds });
      const byAuthId = new Map(
        rows.map((row) => [
          row.authId,
          {
            user: toMe(row, settings),
            suspendedFor: row.suspendedFor,
            catalogueRevision: row.catalogueRevision,
          },
        ]),
      );
      return authIds.map((authId) => byAuthId.get(authId));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
  return (authId: string) => loader.load(authId);
}

export type CallerReader = ReturnType<typeof callerReader>;
