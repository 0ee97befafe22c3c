import { eq, inArray, sql } from 'drizzle-orm';
import { canonicalAddress } from '../auth/address';
import { ONE_ROW, only, type Db } from '../db/database';
import { newId } from '../db/ids';
import { mailboxOf, suspensions, users } from '../db/schema';
import { sealedBy } from '../db/sealed';
import { toUser } from '../live/hints';
import type { Write } from '../writes/write';

/** Also takes the lock of `lockMailbox`, so that no account of this mailbox is made or books meanwhile. */
async function lockAndSeal(tx: Db, email: string) {
  const mailbox = mailboxOf(sql`${canonicalAddress(email)}::text`);
  const row = only(
    await tx
      .select({
        mailbox: sql<string>`${mailbox}`,
        lock: sql`pg_advisory_xact_lock(hashtextextended(${mailbox}, 1))::text`,
      })
      .from(ONE_ROW),
  );
  return sealedBy(`suspension of ${row.mailbox}`);
}

/** The columns that a new account of this address starts with, if its mailbox is suspended. */
export async function inheritedSuspension(tx: Db, email: string) {
  const { key, unseal } = await lockAndSeal(tx, email);
  const [suspension] = await tx.select().from(suspensions).where(eq(suspensions.mailboxHash, key));
  return suspension && { suspensionId: suspension.id, suspendedFor: unseal(suspension.sealedReason) };
}

/** Suspends every account of the user's mailbox, and returns them locked. Doing it again replaces the reason. */
export async function suspendMailbox(
  { tx, now, hint }: Write,
  user: { id: string; email: string },
  reason: string,
) {
  const { key, seal } = await lockAndSeal(tx, user.email);
  const sealedReason = seal(reason);
  const suspension = only(
    await tx
      .insert(suspensions)
      .values({ id: newId(now()), mailboxHash: key, sealedReason, userId: user.id, createdAt: now() })
      .onConflictDoUpdate({ target: suspensions.mailboxHash, set: { sealedReason, userId: user.id } })
      .returning({ id: suspensions.id }),
  );
  const accounts = await tx
    .select({ id: users.id, email: sql<string>`${users.email}` })
    .from(users)
    .where(eq(mailboxOf(users.email), mailboxOf(sql`${user.email}::text`)))
    .orderBy(users.id)
    .for('no key update');
  const ids = accounts.map(({ id }) => id);
  await tx
    .update(users)
    .set({ suspensionId: suspension.id, suspendedFor: reason })
    .where(inArray(users.id, ids));
  hint(ids.map(toUser), { topic: 'me' });
  return accounts;
}

export async function liftSuspension({ tx }: Write, id: string) {
  await tx.delete(suspensions).where(eq(suspensions.id, id));
  await tx.update(users).set({ suspensionId: null, suspendedFor: null }).where(eq(users.suspensionId, id));
}
