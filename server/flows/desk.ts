import { and, sql } from 'drizzle-orm';
import type { Reservation, ReservationDay } from '../../src/types/api/desk';
import { BOOKABLE_DAYS } from '../../src/types/limits';
import { requireStaffOf, type Caller } from '../auth/roles';
import { selectBookings, toBooking, type BookingRow } from '../bookings/view';
import { readVenue, type Venue } from '../centres/catalogue';
import { statement } from '../db/database';
import { bookings } from '../db/schema';
import { readBlocks } from '../schedule/blocks';
import { bookingsInSpan, spanValues } from '../schedule/occupancy';
import type { Services } from '../services';
import { calendarOf, HOUR_MS, openSpansWithin, rangeOf, type Span } from '../time';

const { placeholder } = sql;
const ORDER = [bookings.startAt, bookings.id];

const selectStartingInSpan = statement('select_reservations', (db) =>
  selectBookings(db)
    .where(and(bookingsInSpan, sql`${bookings.startAt} >= ${placeholder('from')}`))
    .orderBy(...ORDER),
);
const selectClashing = statement('select_clashes', (db) =>
  selectBookings(db)
    .where(
      and(
        bookingsInSpan,
        sql`not (${bookings.pitchId} = any(${placeholder('activePitchIds')})
          and tstzrange(${bookings.startAt}, ${bookings.endAt}) <@ ${placeholder('openHours')}::tstzmultirange)`,
      ),
    )
    .orderBy(...ORDER),
);

/** The bookings in a span that no longer fit, since the hours changed or their pitch was closed. */
async function findClashes({ database }: Services, { centre, pitches }: Venue, span: Span) {
  const activePitchIds = pitches.filter(({ active }) => active).map(({ id }) => id);
  const ranges = openSpansWithin(centre, span).map(rangeOf);
  const rows = await selectClashing(database.db, {
    activePitchIds,
    openHours: `{${ranges.join()}}`,
    ...spanValues(centre.id, span),
  });
  return rows.map(
    (row) =>
      ({ row, clash: activePitchIds.includes(row.pitchId) ? 'outside_hours' : 'pitch_inactive' }) as const,
  );
}

function toReservation(row: BookingRow, clash: Reservation['clash'] | undefined, now: Date): Reservation {
  const hasEnded = row.endAt <= now;
  return Object.assign(toBooking(row, now), {
    bookedBy: row.bookedBy,
    hasEnded,
    clash: (!hasEnded && clash) || null,
  });
}

export async function readReservations(
  services: Services,
  caller: Caller,
  centreId: string,
  date?: string,
): Promise<ReservationDay> {
  requireStaffOf(caller.user, centreId);
  const { db } = services.database;
  const now = services.now();
  const venue = await readVenue(services, caller, centreId);
  const { day, dates } = calendarOf(venue.centre, now, date);
  const values = spanValues(centreId, day);
  const [rows, blocks, clashes] = await Promise.all([
    selectStartingInSpan(db, values),
    readBlocks(db, venue.centre, day),
    findClashes(services, venue, day),
  ]);
  return {
    date: day.date,
    dates,
    pitches: venue.pitches,
    items: rows.map((row) => toReservation(row, clashes.find((each) => each.row.id === row.id)?.clash, now)),
    blocks,
  };
}

export async function readClashes(
  services: Services,
  caller: Caller,
  centreId: string,
): Promise<Reservation[]> {
  requireStaffOf(caller.user, centreId);
  const now = services.now();
  // Two days more than the window, since it was set by hours that may since have changed.
  const ahead = { start: now.getTime(), end: now.getTime() + (BOOKABLE_DAYS + 2) * 24 * HOUR_MS };
  const clashes = await findClashes(services, await readVenue(services, caller, centreId), ahead);
  return clashes.map(({ row, clash }) => toReservation(row, clash, now));
}
