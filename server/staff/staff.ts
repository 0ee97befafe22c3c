import { and, eq } from 'drizzle-orm';
import type { StaffMember } from '../../src/types/api/users';
import { readCentre } from '../centres/centres';
import { only } from '../db/database';
import { newId } from '../db/ids';
import { pendingStaff, smallPhotoUrl, users } from '../db/schema';
import { ADMINS, toUser } from '../live/hints';
import type { Services } from '../services';
import { setStaffCentre } from '../users/accounts';
import { storedAddress } from '../users/addresses';
import { lockMailbox } from '../users/mailboxes';
import { contactColumns } from '../users/names';
import type { Write } from '../writes/write';

const memberColumns = { ...contactColumns, photoUrl: smallPhotoUrl };

const toPendingMember = ({ id, email }: typeof pendingStaff.$inferSelect): StaffMember => ({
  userId: id,
  displayName: email,
  email,
  photoUrl: null,
  hasSignedIn: false,
});

/** Those who have signed in come first. */
export async function listStaff({ database: { db } }: Services, centreId: string): Promise<StaffMember[]> {
  await readCentre(db, centreId);
  const [members, pending] = await Promise.all([
    db.select(memberColumns).from(users).where(eq(users.staffCentreId, centreId)).orderBy(users.email),
    db.select().from(pendingStaff).where(eq(pendingStaff.centreId, centreId)).orderBy(pendingStaff.email),
  ]);
  return [...members.map((member) => ({ ...member, hasSignedIn: true })), ...pending.map(toPendingMember)];
}

function hintRole({ hint }: Write, userId: string) {
  hint([toUser(userId)], { topic: 'me' });
  hint([ADMINS], { topic: 'staff' });
}

async function addPending({ tx, now }: Write, centreId: string, email: string) {
  const rows = await tx
    .insert(pendingStaff)
    .values({ id: newId(now()), email, centreId })
    .onConflictDoUpdate({ target: pendingStaff.email, set: { centreId } })
    .returning();
  return toPendingMember(only(rows));
}

/** A person works at one centre, so this moves them from any other. */
export async function assignStaff(w: Write, centreId: string, typedEmail: string): Promise<StaffMember> {
  await readCentre(w.tx, centreId);
  // A first sign-in takes this lock too, so it either finds the pending row or has made its account.
  await lockMailbox(w.tx, typedEmail);
  const email = await storedAddress(w.tx, typedEmail);
  const [account] = await setStaffCentre(w.tx, eq(users.email, email), centreId).returning(memberColumns);
  const member = account ? { ...account, hasSignedIn: true } : await addPending(w, centreId, email);
  hintRole(w, member.userId);
  return member;
}

export async function removeStaff(w: Write, centreId: string, userId: string) {
  // First, since it waits for a sign-in that is turning this row into the account.
  await w.tx
    .delete(pendingStaff)
    .where(and(eq(pendingStaff.id, userId), eq(pendingStaff.centreId, centreId)));
  await setStaffCentre(w.tx, and(eq(users.id, userId), eq(users.staffCentreId, centreId)), null);
  hintRole(w, userId);
}
