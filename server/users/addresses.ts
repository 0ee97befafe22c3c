import { and, eq, sql } from 'drizzle-orm';
import { canonicalAddress, INTERNATIONAL } from '../auth/address';
import type { Database, Db } from '../db/database';
import { users } from '../db/schema';

const RESPELLING_LOCK = 7_101_008;

/**
 * The spelling under which the account of this address is stored, or would be. Where 0.1 made two
 * accounts for one mailbox, each is reached by the spelling that it has.
 */
export async function storedAddress(db: Db, email: string) {
  const canonical = canonicalAddress(email);
  if (canonical === email) return email;
  return (await db.$count(users, eq(users.email, email))) > 0 ? email : canonical;
}

/** 0.1 stored an address as it was typed. The oldest account of each mailbox gets the canonical spelling. */
export function respellStoredAddresses(database: Database) {
  return database.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${RESPELLING_LOCK})`);
    const accounts = await tx
      .select({ id: users.id, email: sql<string>`${users.email}` })
      .from(users)
      .where(sql`${users.email} ~ ${INTERNATIONAL.source}`)
      .orderBy(users.createdAt, users.id);
    for (const { id, email } of accounts) {
      const canonical = canonicalAddress(email);
      if (canonical === email || (await tx.$count(users, eq(users.email, canonical))) > 0) continue;
      await tx
        .update(users)
        .set({ email: canonical })
        .where(and(eq(users.id, id), eq(users.email, email)));
    }
  });
}
