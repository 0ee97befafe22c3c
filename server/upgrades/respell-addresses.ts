import { eq, sql } from 'drizzle-orm';
import { canonicalAddress, INTERNATIONAL } from '../auth/address';
import type { Db } from '../db/database';
import { keptApart, matches, users } from '../db/schema';
import { mailboxHashOf } from '../users/mailboxes';

/** So that its blocks and removals still hold. */
async function renameMailbox(tx: Db, from: string, to: string) {
  await tx.update(keptApart).set({ mailboxHash: to }).where(eq(keptApart.mailboxHash, from));
  await tx.update(keptApart).set({ otherHash: to }).where(eq(keptApart.otherHash, from));
  await tx
    .update(matches)
    .set({ removedMailboxes: sql`array_replace(removed_mailboxes, ${from}, ${to})` })
    .where(sql`removed_mailboxes <> '{}' and ${from} = any(removed_mailboxes)`);
}

/**
 * 0.1 stored an address as it was typed. The oldest account of each address gets the canonical spelling.
 * Any other keeps its own, by which it is still reached, and joins the same mailbox.
 */
export async function respellAddresses(tx: Db) {
  const accounts = await tx
    .select({ id: users.id, email: sql<string>`${users.email}`, hash: sql<string>`${users.mailboxHash}` })
    .from(users)
    .where(sql`${users.email} ~ ${INTERNATIONAL.source}`)
    .orderBy(users.createdAt, users.id);
  for (const { id, email, hash } of accounts) {
    const canonical = canonicalAddress(email);
    if (canonical === email) continue;
    const isTaken = (await tx.$count(users, eq(users.email, canonical))) > 0;
    await tx
      .update(users)
      .set(isTaken ? { canonicalEmail: canonical } : { email: canonical })
      .where(eq(users.id, id));
    await renameMailbox(tx, hash, mailboxHashOf(email));
  }
}
