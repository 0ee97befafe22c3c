import { eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import { canonicalAddress } from '../auth/address';
import { only, type Db } from '../db/database';
import { newId } from '../db/ids';
import { mailboxOf, suspensions, users } from '../db/schema';
import { digestOf, sealedByDigest } from '../db/sealed';
import { toUser } from '../live/hints';
import type { Write } from '../writes/write';
import { isOfMailbox, lockMailbox, spellingsFor } from './mailboxes';

const SECRET_PREFIX = 'suspension of ';

const digestOfStored = (email: SQLWrapper) =>
  sql`encode(sha512(convert_to(${SECRET_PREFIX} || ${mailboxOf(email)}, 'UTF8')), 'hex')`;

/** What `lockDigestOf` gives, as SQL. */
export const mailboxDigestOf = (email: string) => digestOfStored(sql`${canonicalAddress(email)}::text`);

/** A mailbox's own lock needs its name, which a suspension by its digest lacks. */
const lockDigest = (tx: Db, digest: string) =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${digest}, 1))::text`);

async function lockDigestOf(tx: Db, email: string) {
  const digest = digestOf(SECRET_PREFIX + (await lockMailbox(tx, email)));
  await lockDigest(tx, digest);
  return digest;
}

/** The columns that a new account of this address starts with, if its mailbox is suspended. */
export async function inheritedSuspension(tx: Db, email: string) {
  const { key, unseal } = sealedByDigest(await lockDigestOf(tx, email));
  const [suspension] = await tx.select().from(suspensions).where(eq(suspensions.mailboxHash, key));
  return suspension && { suspensionId: suspension.id, suspendedFor: unseal(suspension.sealedReason) };
}

async function storeSuspension({ tx, now }: Write, digest: string, userId: string, reason: string) {
  const { key, seal } = sealedByDigest(digest);
  const sealedReason = seal(reason);
  return only(
    await tx
      .insert(suspensions)
      .values({ id: newId(now()), mailboxHash: key, sealedReason, userId, createdAt: now() })
      .onConflictDoUpdate({ target: suspensions.mailboxHash, set: { sealedReason, userId } })
      .returning({ id: suspensions.id }),
  );
}

const addressColumns = { id: users.id, email: sql<string>`${users.email}` };

/** Suspends every account of the user's mailbox, and returns them locked. Doing it again replaces the reason. */
export async function suspendMailbox(w: Write, user: { id: string; email: string }, reason: string) {
  const digest = await lockDigestOf(w.tx, user.email);
  const suspension = await storeSuspension(w, digest, user.id, reason);
  const accounts = await w.tx
    .select(addressColumns)
    .from(users)
    .where(isOfMailbox(sql`${spellingsFor(user.email)}`))
    .orderBy(users.id)
    .for('no key update');
  const ids = accounts.map(({ id }) => id);
  await w.tx
    .update(users)
    .set({ suspensionId: suspension.id, suspendedFor: reason })
    .where(inArray(users.id, ids));
  w.hint(ids.map(toUser), { topic: 'me' });
  return accounts;
}

/** The same for a deleted account. It reads every address, which is too rare a thing to keep an index for. */
export async function suspendByDigest(
  w: Write,
  { id, digest }: { id: string; digest: string },
  reason: string,
) {
  await lockDigest(w.tx, digest);
  const [account] = await w.tx
    .select(addressColumns)
    .from(users)
    .where(eq(digestOfStored(users.email), digest))
    .limit(1);
  if (account) return suspendMailbox(w, account, reason);
  await storeSuspension(w, digest, id, reason);
  return [];
}

export async function liftSuspension({ tx }: Write, id: string) {
  await tx.delete(suspensions).where(eq(suspensions.id, id));
  return tx
    .update(users)
    .set({ suspensionId: null, suspendedFor: null })
    .where(eq(users.suspensionId, id))
    .returning({ id: users.id });
}
