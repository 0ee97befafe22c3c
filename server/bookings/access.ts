import { eq, sql } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { isStaffOf } from '../auth/roles';
import { together, statement, type Db } from '../db/database';
import { bookings } from '../db/schema';
import { found, Refusal } from '../refusal';
import { selectBookings } from './view';

const isThisBooking = eq(bookings.id, sql.placeholder('id'));
const selectBooking = statement('select_booking', (db) => selectBookings(db).where(isThisBooking));
const lockBookingRow = statement('lock_booking', (db) =>
  db.select({ id: bookings.id }).from(bookings).where(isThisBooking).for('no key update'),
);

/** A booking is for its owner and the centre's staff alone. */
export async function readBookingAs(db: Db, user: Me, id: string) {
  const row = found((await selectBooking(db, { id }))[0], 'booking');
  if (row.bookedBy.userId !== user.id && !isStaffOf(user, row.centreId)) {
    throw new Refusal('forbidden', 'This booking belongs to someone else.');
  }
  return row;
}

/** Reads after locking, to see what the previous holder of the lock wrote. */
export async function lockBookingAs(tx: Db, user: Me, id: string) {
  const [, row] = await together(lockBookingRow(tx, { id }), readBookingAs(tx, user, id));
  return row;
}
