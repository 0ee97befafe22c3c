import { and, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Me, ProfileChanges } from '../../src/types/api/users';
import { accountColumns, toMe } from '../auth/callers';
import { suspended } from '../auth/roles';
import { only, placeholder, statement, type Db } from '../db/database';
import { newId } from '../db/ids';
import { users } from '../db/schema';
import { toUser } from '../live/hints';
import { found, signInAgain } from '../refusal';
import type { Write } from '../writes/write';
import { mailboxHashOf, mailboxLock } from './mailboxes';
import { playerColumns } from './names';
import { inheritedSuspension } from './suspensions';

/** The account of this address, which starts with `columns` if it is new. Lock its mailbox first. */
export async function findOrAddAccount(
  tx: Db,
  email: string,
  now: Date,
  columns?: Partial<typeof users.$inferInsert>,
) {
  const suspension = await inheritedSuspension(tx, email);
  await tx
    .insert(users)
    .values({ id: newId(now), authId: newId(now), email, createdAt: now, ...suspension, ...columns })
    .onConflictDoNothing();
  const [account] = await tx.select(accountColumns).from(users).where(eq(users.email, email));
  if (!account) throw signInAgain();
  return account;
}

const isLiveAccount = and(eq(users.id, placeholder('userId')), isNull(users.deletedAt));

const selectAccount = statement<{ userId: string }>('select_account')((db) =>
  db.select(accountColumns).from(users).where(isLiveAccount),
);
const lockAccountRow = statement<{ userId: string }>('lock_account')((db) =>
  db.select(accountColumns).from(users).where(isLiveAccount).for('no key update'),
);

export const readAccount = async (db: Db, userId: string) =>
  found((await selectAccount(db, { userId }))[0], 'player');

/** For deleting it, or for an admin's change. Undefined if it is gone. */
export const lockEvenSuspended = async (tx: Db, userId: string) => (await lockAccountRow(tx, { userId }))[0];

/** Refuses a write that was waiting behind the account's deletion or suspension. */
function requireActive<Account extends { suspendedFor: string | null }>(account: Account | undefined) {
  if (!account) throw signInAgain();
  if (account.suspendedFor) throw suspended(account.suspendedFor);
  return account;
}

/** Makes one user's writes take turns. */
export const lockAccount = async (tx: Db, user: Pick<Me, 'id'>) =>
  requireActive(await lockEvenSuspended(tx, user.id));

// A row is locked only once it has met the conditions, so the mailbox's lock comes first.
const lockMailboxThenAccount = statement<{ userId: string; mailboxHash: string }>('lock_mailbox_and_account')(
  (db) =>
    db
      .select({ suspendedFor: users.suspendedFor })
      .from(users)
      .where(and(isLiveAccount, isNotNull(mailboxLock)))
      .for('no key update'),
);

/** For a write that counts toward a limit of the user's mailbox. */
export async function lockMailboxAndAccount(tx: Db, { id, email }: Me) {
  requireActive((await lockMailboxThenAccount(tx, { userId: id, mailboxHash: mailboxHashOf(email) }))[0]);
}

/** Locks the user's account and another's, and returns the other as players see them. */
export async function lockWithOther(tx: Db, user: Pick<Me, 'id'>, otherId: string) {
  const both = await tx
    .select({ player: playerColumns, suspendedFor: users.suspendedFor })
    .from(users)
    .where(and(inArray(users.id, [user.id, otherId]), isNull(users.deletedAt)))
    .orderBy(users.id)
    .for('no key update');
  requireActive(both.find(({ player }) => player.id === user.id));
  return found(
    both.find(({ player }) => player.id === otherId),
    'player',
  ).player;
}

export async function changeAccount(
  { tx, settings, hint }: Write,
  user: Pick<Me, 'id'>,
  { notify, ...changes }: ProfileChanges & { photoId?: string | null },
) {
  const rows = await tx
    .update(users)
    .set({
      ...changes,
      notify: notify && sql`coalesce(${users.notify}, '{}') || ${JSON.stringify(notify)}::jsonb`,
    })
    .where(eq(users.id, user.id))
    .returning(accountColumns);
  hint([toUser(user.id)], { topic: 'me' });
  return toMe(only(rows), settings);
}

export const setStaffCentre = (tx: Db, whose: SQL | undefined, staffCentreId: string | null) =>
  tx.update(users).set({ staffCentreId }).where(whose);
