import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users } from '../db/schema';
import { notFound, Refusal } from '../refusal';
import type { Services } from '../services';
import { storedAddress } from '../users/addresses';
import { contactColumns } from '../users/names';
import { hasCentre } from './centres';

async function requireCentre(db: Db, id: string) {
  if (!(await hasCentre(db, id))) throw notFound('centre');
}

export async function listStaff({ database: { db } }: Services, centreId: string) {
  await requireCentre(db, centreId);
  return db.select(contactColumns).from(users).where(eq(users.staffCentreId, centreId)).orderBy(users.email);
}

/** A person works at one centre, so this moves them from any other. */
export async function assignStaff({ database: { db } }: Services, centreId: string, email: string) {
  await requireCentre(db, centreId);
  const [member] = await db
    .update(users)
    .set({ staffCentreId: centreId })
    .where(eq(users.email, await storedAddress(db, email)))
    .returning(contactColumns);
  if (!member)
    throw new Refusal('not_found', 'Nobody has signed in with this address yet. Ask them to sign in first.');
  return member;
}

export async function removeStaff({ database: { db } }: Services, centreId: string, userId: string) {
  await db
    .update(users)
    .set({ staffCentreId: null })
    .where(and(eq(users.id, userId), eq(users.staffCentreId, centreId)));
}
