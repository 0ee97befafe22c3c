import { and, eq } from 'drizzle-orm';
import { smallPhotoUrl, users } from '../db/schema';
import { ADMINS, toUser } from '../live/hints';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { storedAddress } from '../users/addresses';
import { contactColumns } from '../users/names';
import type { Write } from '../writes/write';
import { readCentre } from './centres';

export async function listStaff({ database: { db } }: Services, centreId: string) {
  await readCentre(db, centreId);
  return db
    .select({ ...contactColumns, photoUrl: smallPhotoUrl })
    .from(users)
    .where(eq(users.staffCentreId, centreId))
    .orderBy(users.email);
}

function hintRole({ hint }: Write, userId: string) {
  hint([toUser(userId)], { topic: 'me' });
  hint([ADMINS], { topic: 'staff' });
}

/** A person works at one centre, so this moves them from any other. */
export async function assignStaff(w: Write, centreId: string, email: string) {
  await readCentre(w.tx, centreId);
  const [member] = await w.tx
    .update(users)
    .set({ staffCentreId: centreId })
    .where(eq(users.email, await storedAddress(w.tx, email)))
    .returning(contactColumns);
  if (!member)
    throw new Refusal('not_found', 'Nobody has signed in with this address yet. Ask them to sign in first.');
  hintRole(w, member.userId);
  return member;
}

export async function removeStaff(w: Write, centreId: string, userId: string) {
  await w.tx
    .update(users)
    .set({ staffCentreId: null })
    .where(and(eq(users.id, userId), eq(users.staffCentreId, centreId)));
  hintRole(w, userId);
}
