// What becomes of the desk's bookings and details when their account is deleted or suspended.
import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { takeOutOfAccount } from '../bookings/cancel';
import { eraseStaffText } from '../bookings/erase';
import { only, type Db } from '../db/database';
import { anyOf } from '../db/rows';
import { bookings, customers, users } from '../db/schema';
import { groupsOf, idsOf, soonestFirst } from '../lists';
import { noticesTo, notifyAll } from '../notifications/notify';
import { hintDesk } from '../schedule/hints';
import { removeTerms } from '../search-index/terms';
import type { Services } from '../services';
import { runWrite, type Write } from '../writes/write';
import type { CustomerRow } from './details';
import { eraseCustomers } from './erase';
import { lockCustomers, saveCustomers } from './rows';

type BookingRow = typeof bookings.$inferSelect;

export const lockCustomersOf = (tx: Db, ...emails: string[]) =>
  lockCustomers(tx, inArray(customers.email, emails));

/** The email goes at once, or the next sign-in would take the bookings back. The name and phone go later. */
export async function dropEmailOf(w: Write, locked: CustomerRow[]) {
  if (locked.length === 0) return;
  await saveCustomers(
    w.tx,
    locked.map((row) => ({ ...row, email: null, isToErase: true })),
  );
  for (const centreId of new Set(locked.map(({ centreId }) => centreId))) hintDesk(w, centreId);
}

/** Takes the locked desk bookings of these accounts out of them, and tells each centre's staff. */
export async function keepDeskBookings(w: Write, userIds: string[], standing: BookingRow[]) {
  if (standing.length === 0) return;
  const centreIds = [...new Set(standing.map(({ centreId }) => centreId))];
  const groups = groupsOf(soonestFirst(standing), ({ userId, centreId }) => `${userId} ${centreId}`);
  await takeOutOfAccount(w, groups);

  const staff = await w.tx
    .select({ id: users.id, centreId: users.staffCentreId })
    .from(users)
    .where(and(inArray(users.staffCentreId, centreIds), notInArray(users.id, userIds)));
  const notices = groups.flatMap((group) => {
    const first = only(group);
    return noticesTo(idsOf(staff.filter(({ centreId }) => centreId === first.centreId)), {
      type: 'customer_left',
      bookingId: first.id,
      followingCount: group.length - 1,
    });
  });
  await notifyAll(w, notices);
}

/** The centre has no booking ahead for this person, and nothing to refund them. */
const isNoLongerNeeded = (now: Date) => sql`${customers.isToErase} and not exists (
  select from bookings where bookings.customer_id = customers.id
    and (bookings.status = 'confirmed' and bookings.end_at > ${now} or bookings.due_cents < 0))`;

async function eraseUnneeded(w: Write, lockedIds: string[]) {
  const isDue = sql`${eq(sql`customers.id`, anyOf(lockedIds))} and ${isNoLongerNeeded(w.now())}`;
  await eraseCustomers(w, await lockCustomers(w.tx, isDue));
}

/** For a deletion: what any desk typed on the account's bookings, and what it found the account by. */
export async function eraseDeskDetails(w: Write, { id, email }: Pick<Me, 'id' | 'email'>) {
  const own = await lockCustomersOf(w.tx, email);
  await dropEmailOf(w, own);
  await eraseStaffText(w, idsOf(own), id);
  await eraseUnneeded(w, idsOf(own));
  await removeTerms(w.tx, [id]);
}

export async function eraseDepartedCustomers(services: Services) {
  const isDue = isNoLongerNeeded(services.now());
  if ((await services.database.db.$count(customers, isDue)) === 0) return;
  // Asked again under the lock, since the desk may just have booked for one of them.
  await runWrite(services, async (w) => eraseUnneeded(w, idsOf(await lockCustomers(w.tx, isDue))));
}
