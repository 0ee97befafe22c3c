// Addresses that differ only by a `+tag` or by the spelling of their domain reach one person.
import { hash } from 'node:crypto';
import { inArray, sql } from 'drizzle-orm';
import { mailboxOf } from '../auth/address';
import { ONE_ROW, placeholder, statement, type Db } from '../db/database';
import { users } from '../db/schema';
import { idsOf } from '../lists';

/** What `users.mailbox_hash` holds for an account of this address. */
export const mailboxHashOf = (email: string) => hash('sha256', mailboxOf(email));

/** Locks every account of these addresses' mailboxes, and returns the ids of each mailbox. */
export async function lockAccountsOf(tx: Db, ...emails: string[]) {
  const hashes = emails.map(mailboxHashOf);
  const accounts = await tx
    .select({ id: users.id, mailboxHash: users.mailboxHash })
    .from(users)
    .where(inArray(users.mailboxHash, hashes))
    .orderBy(users.id)
    .for('no key update');
  return hashes.map((own) => idsOf(accounts.filter(({ mailboxHash }) => mailboxHash === own)));
}

/** Takes the lock of the placeholder `mailboxHash`, as SQL that is never null. */
export const mailboxLock = sql`pg_advisory_xact_lock(hashtextextended(${placeholder('mailboxHash')}, 1))::text`;

const lockMailboxRow = statement<{ mailboxHash: string }>('lock_mailbox')((db) =>
  db.select({ lock: mailboxLock }).from(ONE_ROW),
);

/** Makes the accounts of one mailbox take turns. It comes before the lock of any account. */
export const lockMailbox = (tx: Db, email: string) =>
  lockMailboxRow(tx, { mailboxHash: mailboxHashOf(email) });
