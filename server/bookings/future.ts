import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '../db/database';
import { anyOf } from '../db/rows';
import { bookings } from '../db/schema';
import { bookingsEndingAfter } from '../schedule/occupancy';
import { isConfirmed } from './view';

export async function hasFutureBookings(db: Db, centreId: string, now: Date) {
  const some = await db
    .select({ id: bookings.id })
    .from(bookings)
    .where(bookingsEndingAfter(centreId, now))
    .limit(1);
  return some.length > 0;
}

/** Those that have not ended. */
export const lockComingBookingsOf = (tx: Db, userIds: string[], now: Date) =>
  tx
    .select()
    .from(bookings)
    .where(and(eq(bookings.userId, anyOf(userIds)), isConfirmed, gt(bookings.endAt, now)))
    .orderBy(bookings.id)
    .for('no key update');
