// What becomes of the desk's bookings and details when their account is deleted or suspended.
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { takeOutOfAccount } from '../bookings/change';
import { eraseStaffText } from '../bookings/erase';
import { only, type Db } from '../db/database';
import { bookings, customers, users } from '../db/schema';
import { notify } from '../notifications/notify';
import { hintDesk } from '../schedule/hints';
import type { Services } from '../services';
import { removeTerms, replaceTerms } from '../users/search-terms';
import { runWrite, type Write } from '../writes/write';
import { eraseCustomers, lockCustomers } from './erase';

type CustomerRow = typeof customers.$inferSelect;

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

export const lockCustomersOf = (tx: Db, email: string) => lockCustomers(tx, eq(customers.email, email));

/** The email goes at once, or the next sign-in would take the bookings back. The name and phone go later. */
export async function dropEmailOf(w: Write, locked: CustomerRow[]) {
  if (locked.length === 0) return;
  await w.tx
    .update(customers)
    .set({ email: null, isToErase: true })
    .where(inArray(customers.id, idsOf(locked)));
  await replaceTerms(
    w.tx,
    locked.map((row) => ({ ...row, ownerId: row.id, email: null })),
  );
  for (const centreId of new Set(locked.map(({ centreId }) => centreId))) hintDesk(w, centreId);
}

/** Takes an account's locked desk bookings out of it, and tells each centre's staff. */
export async function keepDeskBookings(w: Write, userId: string, standing: (typeof bookings.$inferSelect)[]) {
  if (standing.length === 0) return;
  const centreIds = [...new Set(standing.map(({ centreId }) => centreId))];
  const soonestFirst = standing.toSorted((a, b) => a.startAt.getTime() - b.startAt.getTime());
  const groups = centreIds.map((id) => soonestFirst.filter(({ centreId }) => centreId === id));
  await takeOutOfAccount(w, groups);

  const staff = await w.tx
    .select({ id: users.id, centreId: users.staffCentreId })
    .from(users)
    .where(and(inArray(users.staffCentreId, centreIds), ne(users.id, userId)));
  for (const group of groups) {
    const first = only(group);
    await notify(w, idsOf(staff.filter(({ centreId }) => centreId === first.centreId)), {
      type: 'customer_left',
      bookingId: first.id,
      followingCount: group.length - 1,
    });
  }
}

/** The centre has no booking ahead for this person, and nothing to refund them. */
const isNoLongerNeeded = (now: Date) => sql`${customers.isToErase} and not exists (
  select from customers same join bookings on bookings.customer_id = same.id
  where same.person_id = customers.person_id and same.is_to_erase
    and (bookings.status = 'confirmed' and bookings.end_at > ${now} or bookings.due_cents < 0))`;

async function eraseUnneeded(w: Write, lockedIds: string[]) {
  await eraseCustomers(w, sql`${inArray(customers.id, lockedIds)} and ${isNoLongerNeeded(w.now())}`);
}

/** For a deletion: what any desk typed on the account's bookings, and what it found the account by. */
export async function eraseDeskDetails(w: Write, { id, email }: Pick<Me, 'id' | 'email'>) {
  const own = await lockCustomersOf(w.tx, email);
  await dropEmailOf(w, own);
  await eraseStaffText(w, inArray(bookings.customerId, idsOf(own)));
  await eraseStaffText(w, eq(bookings.userId, id));
  await eraseUnneeded(w, idsOf(own));
  await removeTerms(w.tx, [id]);
}

export async function eraseDepartedCustomers(services: Services) {
  const isDue = isNoLongerNeeded(services.now());
  if ((await services.database.db.$count(customers, isDue)) === 0) return;
  // Asked again under the lock, since the desk may just have booked for one of them.
  await runWrite(services, async (w) => eraseUnneeded(w, idsOf(await lockCustomers(w.tx, isDue))));
}
