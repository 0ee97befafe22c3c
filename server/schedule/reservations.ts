import { and, inArray, sql, type SQL } from 'drizzle-orm';
import { BOOKABLE_DAYS } from '../../src/types/limits';
import type { Me, Reservation, ReservationDay } from '../../src/types/replies';
import { requireStaffOf } from '../auth/roles';
import { selectBookings, toBooking, type BookingRow } from '../bookings/view';
import { readVenue } from '../centres/pitches';
import { statement, type Db } from '../db/database';
import { blocks, bookings } from '../db/schema';
import type { Services } from '../services';
import { blocksInSpan, bookingsInSpan, readOccupations, spanValues, type Occupation } from './occupancy';
import { calendarOf, HOUR_MS, openingDayAt, timesOf } from './time';

type Venue = Awaited<ReturnType<typeof readVenue>>;

const selectReservations = (db: Db, where: SQL | undefined) =>
  selectBookings(db).where(where).orderBy(bookings.startAt, bookings.id);

const selectStartingInSpan = statement('select_reservations', (db) =>
  selectReservations(db, and(bookingsInSpan, sql`${bookings.startAt} >= ${sql.placeholder('from')}`)),
);
const selectBlocks = statement('select_blocks', (db) =>
  db.select().from(blocks).where(blocksInSpan).orderBy(blocks.startAt),
);

/** Why a booking no longer fits the centre, after its hours or pitches changed. */
function clashOf(
  { centre, pitches }: Venue,
  { pitchId, start, end }: Pick<Occupation, 'pitchId' | 'start' | 'end'>,
): Reservation['clash'] {
  if (!pitches.some(({ id, active }) => id === pitchId && active)) return 'pitch_inactive';
  if (centre.openTime === centre.closeTime) return null;
  const { open } = openingDayAt(centre, new Date(start));
  return start < open.start || end > open.end ? 'outside_hours' : null;
}

function toReservation(row: BookingRow, venue: Venue, now: Date): Reservation {
  const hasEnded = row.endAt <= now;
  const clash = hasEnded
    ? null
    : clashOf(venue, { pitchId: row.pitchId, start: row.startAt.getTime(), end: row.endAt.getTime() });
  return Object.assign(toBooking(row, now), { bookedBy: row.bookedBy, hasEnded, clash });
}

export async function readReservations(
  services: Services,
  user: Me,
  centreId: string,
  date?: string,
): Promise<ReservationDay> {
  requireStaffOf(user, centreId);
  const { db } = services.database;
  const now = services.now();
  const venue = await readVenue(db, centreId);
  const { day, dates } = calendarOf(venue.centre, now, date);
  const values = spanValues(centreId, day);
  const [rows, blockRows] = await Promise.all([selectStartingInSpan(db, values), selectBlocks(db, values)]);
  return {
    date: day.date,
    dates,
    pitches: venue.pitches,
    items: rows.map((row) => toReservation(row, venue, now)),
    blocks: blockRows.map((block) => ({
      ...block,
      ...timesOf(venue.centre.timezone, block.startAt, block.endAt),
    })),
  };
}

export async function readClashes(services: Services, user: Me, centreId: string): Promise<Reservation[]> {
  requireStaffOf(user, centreId);
  const { db } = services.database;
  const now = services.now();
  const venue = await readVenue(db, centreId);
  // Two days more than the window, since it was set by hours that may since have changed.
  const ahead = { start: now.getTime(), end: now.getTime() + (BOOKABLE_DAYS + 2) * 24 * HOUR_MS };
  const ids = (await readOccupations(db, centreId, ahead))
    .filter((occupation) => occupation.userId !== null && clashOf(venue, occupation))
    .map(({ id }) => id);
  const rows = ids.length > 0 ? await selectReservations(db, inArray(bookings.id, ids)) : [];
  return rows.map((row) => toReservation(row, venue, now));
}
