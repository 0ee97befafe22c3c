import { desc, eq, lt } from 'drizzle-orm';
import type { Page } from '../../src/types/api/common';
import type { Account, Suspension } from '../../src/types/api/moderation';
import type { Db } from '../db/database';
import { largePhotoUrl, suspensions, users } from '../db/schema';
import { toPage } from '../http/paging';
import { Refusal } from '../refusal';
import { storedAddress } from '../users/addresses';
import { contactColumns } from '../users/names';

export const PAGE_SIZE = 20;

export const accountForAdmins = {
  ...contactColumns,
  photoUrl: largePhotoUrl,
  suspensionId: users.suspensionId,
};

export async function findAccount(db: Db, email: string): Promise<Account> {
  const [account] = await db
    .select(accountForAdmins)
    .from(users)
    .where(eq(users.email, await storedAddress(db, email)));
  if (!account) throw new Refusal('not_found', 'No account has this address.');
  return account;
}

/** Newest first. */
export async function listSuspensions(db: Db, beforeId?: string): Promise<Page<Suspension>> {
  const rows = await db
    .select({
      id: suspensions.id,
      account: accountForAdmins,
      reason: users.suspendedFor,
      createdAt: suspensions.createdAt,
    })
    .from(suspensions)
    .innerJoin(users, eq(users.id, suspensions.userId))
    .where(beforeId ? lt(suspensions.id, beforeId) : undefined)
    .orderBy(desc(suspensions.id))
    .limit(PAGE_SIZE + 1);
  const all = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return toPage(all, PAGE_SIZE, ({ id }) => id);
}
