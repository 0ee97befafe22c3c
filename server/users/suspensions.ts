import { eq, inArray, sql } from 'drizzle-orm';
import { only, type Db } from '../db/database';
import { newId } from '../db/ids';
import { suspensions, users } from '../db/schema';
import { sealedBy } from '../db/sealed';
import { toUser } from '../live/hints';
import type { Write } from '../writes/write';
import { isOfMailbox, lockMailbox, spellingsFor } from './mailboxes';

const lockAndSeal = async (tx: Db, email: string) =>
  sealedBy(`suspension of ${await lockMailbox(tx, email)}`);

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
    .where(isOfMailbox(sql`${spellingsFor(user.email)}`))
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
  return tx
    .update(users)
    .set({ suspensionId: null, suspendedFor: null })
    .where(eq(users.suspensionId, id))
    .returning({ id: users.id });
}
