import { eq, inArray, or, sql } from 'drizzle-orm';
import { reports } from '../db/schema';
import { Refusal } from '../refusal';
import { readAccount } from '../users/accounts';
import { hashedMailboxOf, suspendMailbox } from '../users/suspensions';
import type { Write } from '../writes/write';
import { hintModeration } from './reports';

/**
 * Suspends the mailbox of an account, or of a deleted one while a report keeps it, and closes the reports about
 * that mailbox. Returns its accounts, locked.
 */
export async function suspendSubject(w: Write, id: string, reason: string) {
  const [report] = await w.tx.select().from(reports).where(eq(reports.userId, id)).limit(1);
  const mailbox = report?.mailbox ?? hashedMailboxOf((await readAccount(w.tx, id)).email);
  if (w.settings.adminEmails.some((email) => hashedMailboxOf(email).digest === mailbox.digest))
    throw new Refusal('forbidden', 'This address reaches an admin’s mailbox, so it cannot be suspended.');

  const accounts = await suspendMailbox(w, { id, mailbox }, reason);
  const ids = accounts.map((account) => account.id);
  const isAboutMailbox = or(inArray(reports.userId, ids), sql`mailbox ->> 'digest' = ${mailbox.digest}`);
  await w.tx.delete(reports).where(isAboutMailbox);
  hintModeration(w);
  return accounts;
}
