// A restored backup brings back the accounts that were deleted since. Firebase remembers: it lacks their ids.
import { hash } from 'node:crypto';
import { and, eq, exists, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { deleteAccount } from '../accounts/delete-account';
import { accountColumns, toMe } from '../auth/callers';
import { eraseCustomers } from '../customers/erase';
import { lockReached } from '../customers/rows';
import { bookings, matchPlayers, users } from '../db/schema';
import { idsOf } from '../lists';
import type { Services } from '../services';
import { StartupError } from '../startup-error';
import { runWrite } from '../writes/write';
import { findErasedCallers } from './erased-callers';

interface EraseOptions {
  /** The digest that was printed under the list. */
  confirm?: string;
  includeUnused?: boolean;
  /** The server's output since the backup was made. */
  logFiles?: string[];
}

async function findMissingAccounts({ database: { db }, firebase, settings }: Services) {
  // Only a request with an ID token leaves one of these behind.
  const isUsed = or(
    isNotNull(users.displayName),
    isNotNull(users.level),
    isNotNull(users.favouriteCentreId),
    exists(
      db
        .select()
        .from(bookings)
        .where(and(eq(bookings.userId, users.id), isNull(bookings.customerId))),
    ),
    exists(db.select().from(matchPlayers).where(eq(matchPlayers.userId, users.id))),
  );
  const accounts = await db
    .select({ ...accountColumns, isUsed: sql<boolean>`${isUsed}` })
    .from(users)
    .where(and(isNull(users.deletedAt), isNotNull(users.authId)))
    .orderBy(users.email);

  const missing = new Set(
    await firebase.findMissing(accounts.map(({ authId }) => authId)).catch((error: Error) => {
      throw new StartupError(`Firebase could not be asked, so nothing was erased: ${error.message}`);
    }),
  );
  if (missing.size > 0 && missing.size === accounts.length) {
    throw new StartupError(
      'Firebase has none of the accounts, so nothing was erased. Check FIREBASE_PROJECT_ID and DATABASE_URL.',
    );
  }
  return {
    total: accounts.length,
    missing: accounts
      .filter(({ authId }) => missing.has(authId))
      .map((account) => ({ ...toMe(account, settings), isUsed: account.isUsed })),
  };
}

/** Lists the accounts, and erases them only when given the digest of that very list. */
export async function eraseDeleted(
  services: Services,
  { confirm, includeUnused = false, logFiles = [] }: EraseOptions,
  print: (line: string) => void,
) {
  const { total, missing } = await findMissingAccounts(services);
  const doomed = missing.filter(({ isUsed }) => isUsed || includeUnused);
  const { loggedCount, callers } = await findErasedCallers(services.database.db, logFiles);
  const digest = hash('sha256', idsOf([...doomed, ...callers]).join()).slice(0, 6);

  if (confirm !== undefined) {
    if (confirm.trim().toLowerCase() !== digest)
      throw new StartupError(
        'That is not the value for the present list, so nothing was erased. List it again.',
      );
    await runWrite(services, async (w) => eraseCustomers(w, await lockReached(w.tx, idsOf(callers))));
    for (const { name, centreName } of callers) print(`Erased ${name} at ${centreName}`);
    for (const account of doomed) {
      await runWrite(services, (w) => deleteAccount(w, account));
      print(`Erased ${account.email}`);
    }
    return;
  }

  const list = (heading: string, accounts: typeof missing) => {
    if (accounts.length > 0)
      print([heading, ...accounts.map(({ email, role }) => `  ${email} (${role})`)].join('\n'));
  };
  print(`Firebase lacks ${missing.length} of ${total} accounts.`);
  list('To erase:', doomed);
  list(
    'Never used, so either deleted or never fully signed in. Kept, unless you add --include-unused:',
    missing.filter((account) => !doomed.includes(account)),
  );
  if (logFiles.length > 0)
    print(`The logs name ${loggedCount} erased callers, of whom ${callers.length} are back.`);
  if (callers.length > 0)
    print(
      [
        'Callers to erase again:',
        ...callers.map(({ name, centreName }) => `  ${name} at ${centreName}`),
      ].join('\n'),
    );
  if (doomed.length + callers.length > 0)
    print(`Nothing has been erased yet. To erase, run this again with --confirm ${digest}`);
}
