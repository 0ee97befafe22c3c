import { eq, inArray, or, sql } from 'drizzle-orm';
import { complaints } from '../db/schema';
import { Refusal } from '../refusal';
import { readAccount } from '../users/accounts';
import { hashedMailboxOf, suspendMailbox } from '../users/suspensions';
import type { Write } from '../writes/write';
import { hintModeration } from './complaints';

/**
 * Suspends the mailbox of an account, or of a deleted one while a complaint keeps it, and closes the complaints about
 * that mailbox. Returns its accounts, locked.
 */
export async function suspendSubject(w: Write, id: string, reason: string) {
  const [complaint] = await w.tx.select().from(complaints).where(eq(complaints.userId, id)).limit(1);
  const mailbox = complaint?.mailbox ?? hashedMailboxOf((await readAccount(w.tx, id)).email);
  if (w.settings.adminEmails.some((email) => hashedMailboxOf(email).digest === mailbox.digest))
    throw new Refusal('forbidden', 'This address reaches an admin’s mailbox, so it cannot be suspended.');

  const accounts = await suspendMailbox(w, { id, mailbox }, reason);
  const ids = accounts.map((account) => account.id);
  const isAboutMailbox = or(inArray(complaints.userId, ids), sql`mailbox ->> 'digest' = ${mailbox.digest}`);
  await w.tx.delete(complaints).where(isAboutMailbox);
  hintModeration(w);
  return accounts;
}
