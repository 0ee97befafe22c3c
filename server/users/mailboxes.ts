// Addresses that differ only by a `+tag` or by the spelling of their domain reach one person.
import { sql, type SQLWrapper } from 'drizzle-orm';
import { canonicalAddress, spellingsOf } from '../auth/address';
import { ONE_ROW, only, statement, type Db } from '../db/database';
import { mailboxOf, users } from '../db/schema';

/** Whether a row of `users` belongs to a mailbox, as SQL. `spellings` is from `spellingsFor`. */
export const isOfMailbox = (spellings: SQLWrapper) =>
  sql`${mailboxOf(users.email)} = any(array(select ${mailboxOf(sql`spelling`)} from json_array_elements_text(${spellings}::json) spelling))`;

export const spellingsFor = (email: string) => JSON.stringify([...new Set(spellingsOf(email))]);

const mailbox = mailboxOf(sql`${sql.placeholder('email')}::text`);
const lockMailboxRow = statement('lock_mailbox', (db) =>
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
