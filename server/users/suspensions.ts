import { eq, inArray, sql } from 'drizzle-orm';
import { mailboxOf } from '../auth/address';
import { only, type Db } from '../db/database';
import { newId } from '../db/ids';
import { suspensions, users, type HashedMailbox } from '../db/schema';
import { CIPHER, digestOf, sealedByDigest } from '../db/sealed';
import { toUser } from '../live/hints';
import type { Write } from '../writes/write';
import { mailboxHashOf } from './mailboxes';

export const hashedMailboxOf = (email: string): HashedMailbox => ({
  digest: digestOf(`suspension of ${mailboxOf(email)}`),
  hash: mailboxHashOf(email),
});

/** Makes a suspension and a new account take turns. The mailbox's own lock needs its name, which may be erased. */
async function lockAndSeal(tx: Db, { digest }: HashedMailbox) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${digest}, 1))::text`);
  return sealedByDigest(digest);
}

/** The columns that a new account of this address starts with, if its mailbox is suspended. Lock that first. */
export async function inheritedSuspension(tx: Db, email: string) {
  const { key, unseal } = await lockAndSeal(tx, hashedMailboxOf(email));
  const [suspension] = await tx.select().from(suspensions).where(eq(suspensions.mailboxHash, key));
  return (
    suspension && {
      suspensionId: suspension.id,
      suspendedFor: unseal(suspension.sealedReason, suspension.cipher),
    }
  );
}

/** Suspends every account of the user's mailbox, and returns them locked. Doing it again replaces the reason. */
export async function suspendMailbox(
  { tx, now, hint }: Write,
  user: { id: string; mailbox: HashedMailbox },
  reason: string,
) {
  const { key, seal } = await lockAndSeal(tx, user.mailbox);
  const accounts = await tx
    .select({ id: users.id, email: sql<string>`${users.email}` })
    .from(users)
    .where(eq(users.mailboxHash, user.mailbox.hash))
    .orderBy(users.id)
    .for('no key update');
  const ids = accounts.map(({ id }) => id);
  // Admins see it under an account that exists, if there is one.
  const userId = ids.includes(user.id) ? user.id : (ids[0] ?? user.id);
  const sealedReason = seal(reason);
  const suspension = only(
    await tx
      .insert(suspensions)
      .values({ id: newId(now()), mailboxHash: key, sealedReason, userId, createdAt: now() })
      .onConflictDoUpdate({ target: suspensions.mailboxHash, set: { sealedReason, cipher: CIPHER, userId } })
      .returning({ id: suspensions.id }),
  );
  await tx
    .update(users)
    .set({ suspensionId: suspension.id, suspendedFor: reason })
    .where(inArray(users.id, ids));
  hint(ids.map(toUser), { topic: 'me' });
  return accounts;
}

export async function liftSuspension({ tx }: Write, id: string) {
  await tx.delete(suspensions).where(eq(suspensions.id, id));
  return tx
    .update(users)
    .set({ suspensionId: null, suspendedFor: null })
    .where(eq(users.suspensionId, id))
    .returning({ id: users.id });
}
