import { eq } from 'drizzle-orm';
import { claimBookings } from '../bookings/holder';
import type { Db } from '../db/database';
import { customers } from '../db/schema';
import { idsOf } from '../lists';
import { sendOnCommit, toStaffOf } from '../live/hints';

/** Gives an account the bookings that a desk made for its address before it existed. Lock its mailbox first. */
export async function claimDeskBookings(tx: Db, userId: string, email: string) {
  // Waits for a desk that is booking for one of them by their phone alone, and so has not locked the mailbox.
  const own = await tx
    .select({ id: customers.id })
    .from(customers)
    .where(eq(customers.email, email))
    .orderBy(customers.id)
    .for('update');
  if (own.length === 0) return;
  const claimed = await claimBookings(tx, idsOf(own), userId);
  for (const id of new Set(claimed.map(({ centreId }) => centreId)))
    await sendOnCommit(tx, [{ to: toStaffOf(id), hints: [{ topic: 'desk', id }] }]);
}
