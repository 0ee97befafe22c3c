import { eq, inArray, or, sql } from 'drizzle-orm';
import { ONE_ROW, only } from '../db/database';
import { reports } from '../db/schema';
import { Refusal } from '../refusal';
import { readAccount } from '../users/accounts';
import { mailboxDigestOf, suspendByDigest, suspendMailbox } from '../users/suspensions';
import type { Write } from '../writes/write';
import { hintModeration } from './reports';

async function suspendLiveOrKept(w: Write, id: string, reason: string) {
  const [report] = await w.tx.select().from(reports).where(eq(reports.userId, id)).limit(1);
  const digest = report?.mailboxDigest;
  if (digest) return { digest: sql`${digest}`, accounts: await suspendByDigest(w, { id, digest }, reason) };
  const account = await readAccount(w.tx, id);
  return { digest: mailboxDigestOf(account.email), accounts: await suspendMailbox(w, account, reason) };
}

/**
 * Suspends the mailbox of an account, or of a deleted one while a report keeps it, and closes the reports about
 * that mailbox. Returns its accounts, locked.
 */
export async function suspendSubject(w: Write, userId: string, reason: string) {
  const { digest, accounts } = await suspendLiveOrKept(w, userId, reason);
  const isAdmin = sql<boolean>`${inArray(digest, w.settings.adminEmails.map(mailboxDigestOf))}`;
  if (only(await w.tx.select({ isAdmin }).from(ONE_ROW)).isAdmin)
    throw new Refusal('forbidden', 'This address reaches an admin’s mailbox, so it cannot be suspended.');

  const ids = accounts.map(({ id }) => id);
  await w.tx.delete(reports).where(or(inArray(reports.userId, ids), eq(reports.mailboxDigest, digest)));
  hintModeration(w);
  return accounts;
}
