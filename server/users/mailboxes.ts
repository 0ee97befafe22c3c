// Addresses that differ only by a `+tag` or by the spelling of their domain reach one person.
import { hash } from 'node:crypto';
import { inArray, sql, type SQLWrapper } from 'drizzle-orm';
import { canonicalAddress, spellingsOf, withoutTag } from '../auth/address';
import { ONE_ROW, only, statement, type Db } from '../db/database';
import { mailboxOf, users } from '../db/schema';

/** Whether a row of `users` belongs to a mailbox, as SQL. `spellings` is from `spellingsFor`. */
export const isOfMailbox = (spellings: SQLWrapper) =>
  sql`${mailboxOf(users.email)} = any(array(select ${mailboxOf(sql`spelling`)} from json_array_elements_text(${spellings}::json) spelling))`;

export const spellingsFor = (email: string) => JSON.stringify([...new Set(spellingsOf(email))]);

/** What `users.mailbox_hash` holds for an account of this address. */
export const mailboxHashOf = (email: string) => hash('sha256', withoutTag(email));

/** One for each spelling of the address. */
export const mailboxHashesOf = (email: string) => [...new Set(spellingsOf(email))].map(mailboxHashOf);

/** Locks every account of these addresses' mailboxes, and returns the ids of each mailbox. */
export async function lockAccountsOf(tx: Db, ...emails: string[]) {
  const mailboxes = emails.map(mailboxHashesOf);
  const accounts = await tx
    .select({ id: users.id, mailboxHash: sql<string>`${users.mailboxHash}` })
    .from(users)
    .where(inArray(users.mailboxHash, mailboxes.flat()))
    .orderBy(users.id)
    .for('no key update');
  return mailboxes.map((hashes) =>
    accounts.filter(({ mailboxHash }) => hashes.includes(mailboxHash)).map(({ id }) => id),
  );
}

const mailbox = mailboxOf(sql`${sql.placeholder('email')}::text`);
const lockMailboxRow = statement<{ email: string }>('lock_mailbox')((db) =>
  db
    .select({
      mailbox: sql<string>`${mailbox}`,
      lock: sql`pg_advisory_xact_lock(hashtextextended(${mailbox}, 1))::text`,
    })
    .from(ONE_ROW),
);

/** Makes the accounts of one mailbox take turns, and returns its name. It comes before the lock of any account. */
export const lockMailbox = async (tx: Db, email: string) =>
  only(await lockMailboxRow(tx, { email: canonicalAddress(email) })).mailbox;
