import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { isStaffOf, requireStaffOf } from '../auth/roles';
import { placeholder, statement, together, type Db } from '../db/database';
import { bookings, matches } from '../db/schema';
import { found, Refusal } from '../refusal';
import { isItsLiveMatch, selectBookings } from './view';

const isThisBooking = eq(bookings.id, placeholder('id'));
const selectBooking = statement<{ id: string }>('select_booking')((db) =>
  selectBookings(db).where(isThisBooking),
);
const lockBookingRow = statement<{ id: string }>('lock_booking')((db) =>
  db.select({ id: bookings.id }).from(bookings).where(isThisBooking).for('no key update'),
);

/** A booking is for its owner and the centre's staff alone. */
export async function readBookingAs(db: Db, user: Me, id: string) {
  const row = found((await selectBooking(db, { id }))[0], 'booking');
  if (row.userId !== user.id && !isStaffOf(user, row.centreId)) {
    throw new Refusal('forbidden', 'This booking belongs to someone else.');
  }
  return row;
}

/** Reads after locking, to see what the previous holder of the lock wrote. */
export async function lockBookingAs(tx: Db, user: Me, id: string) {
  const [, row] = await together(lockBookingRow(tx, { id }), readBookingAs(tx, user, id));
  return row;
}

export async function readBookingAsStaff(db: Db, user: Me, id: string) {
  const row = await readBookingAs(db, user, id);
  requireStaffOf(user, row.centreId);
  return row;
}

const isOneOfThese = sql`${bookings.id} = any(${placeholder('ids')}::text[])`;
const lockBookingRows = statement<{ ids: string[] }>('lock_bookings')((db) =>
  db.select({ id: bookings.id }).from(bookings).where(isOneOfThese).orderBy(bookings.id).for('no key update'),
);
const selectHeld = statement<{ ids: string[] }>('select_held_bookings')((db) =>
  db
    .select({ ...getTableColumns(bookings), matchId: matches.id })
    .from(bookings)
    .leftJoin(matches, isItsLiveMatch)
    .where(isOneOfThese),
);

export const readHeldBookings = (db: Db, ids: string[]) => selectHeld(db, { ids });

/** For whoever has checked the right to change them. */
export async function lockHeldBookings(tx: Db, ids: string[]) {
  const [, rows] = await together(lockBookingRows(tx, { ids }), readHeldBookings(tx, ids));
  return rows;
}

export type HeldBooking = Awaited<ReturnType<typeof lockHeldBookings>>[number];
