import { sql, type SQL } from 'drizzle-orm';
import type { Centre } from '../../src/types/api/centres';
import type { Reservation, ReservationDay } from '../../src/types/api/desk';
import { BOOKABLE_DAYS } from '../../src/types/limits';
import { requireStaffOf, type Caller } from '../auth/roles';
import { toBooking } from '../bookings/view';
import { readVenue } from '../centres/catalogue';
import { ONE_ROW, only, statement } from '../db/database';
import { epochMs, packed } from '../db/packed';
import { bookings, pitches } from '../db/schema';
import { readBlocks } from '../schedule/blocks';
import { bookingsInSpan, spanValues } from '../schedule/occupancy';
import type { Services } from '../services';
import { calendarOf, DAY_MS, openSpansWithin, rangeOf, type Span } from '../time';
import { shownName } from '../users/names';

const { placeholder } = sql;

/** Why a booking that has not ended no longer fits, since its pitch was closed or the hours changed. */
const clash = sql`case
  when ${bookings.endAt} <= ${placeholder('now')} then null
  when not ${pitches.active} then 'pitch_inactive'
  when not tstzrange(${bookings.startAt}, ${bookings.endAt}) <@ ${placeholder('openHours')}::tstzmultirange then 'outside_hours' end`;

const CELLS = {
  id: sql`bookings.id`,
  pitchId: sql`pitches.id`,
  pitchName: sql`pitches.name`,
  start: epochMs(sql`bookings.start_at`),
  end: epochMs(sql`bookings.end_at`),
  price: sql`bookings.price_cents`,
  currency: sql`bookings.currency`,
  matchId: sql`matches.id`,
  userId: sql`users.id`,
  displayName: shownName,
  email: sql`users.email`,
  clash,
};

function toReservation(cells: Record<keyof typeof CELLS, string>, centre: Centre, now: Date): Reservation {
  const { id, pitchId, pitchName, start, end, price, currency, matchId, userId, displayName, email } = cells;
  const row = {
    id,
    centreId: centre.id,
    centreName: centre.name,
    addressText: centre.addressText,
    timezone: centre.timezone,
    pitchId,
    pitchName,
    startAt: new Date(Number(start)),
    endAt: new Date(Number(end)),
    priceCents: Number(price),
    currency,
    status: 'confirmed' as const,
    cancelReason: null,
    matchId: matchId || null,
    customerId: null,
  };
  return Object.assign(toBooking(row, now), {
    bookedBy: { userId, displayName, email: email || null },
    hasEnded: row.endAt <= now,
    clash: (cells.clash || null) as Reservation['clash'],
  });
}

/** Reads a centre's confirmed bookings that overlap a span and meet a condition. */
function reservationsWhere(name: string, condition: SQL) {
  const source = sql`from bookings
    join pitches on pitches.id = bookings.pitch_id
    join users on users.id = bookings.user_id
    left join matches on matches.booking_id = bookings.id and matches.cancelled_at is null
    where ${bookingsInSpan} and ${condition}`;
  const rows = packed(CELLS, source, (cells) => cells, sql`bookings.start_at, bookings.id`);
  const select = statement(name, (db) => db.select({ all: rows }).from(ONE_ROW));
  return async (services: Services, centre: Centre, span: Span) => {
    const now = services.now();
    const openHours = `{${openSpansWithin(centre, span).map(rangeOf).join()}}`;
    const { all } = only(
      await select(services.database.db, { now, openHours, ...spanValues(centre.id, span) }),
    );
    return all.map((cells) => toReservation(cells, centre, now));
  };
}

const readStarting = reservationsWhere(
  'select_reservations',
  sql`${bookings.startAt} >= ${placeholder('from')}`,
);
const readClashing = reservationsWhere('select_clashes', sql`${clash} is not null`);

export async function readReservations(
  services: Services,
  caller: Caller,
  centreId: string,
  date?: string,
): Promise<ReservationDay> {
  requireStaffOf(caller.user, centreId);
  const { centre, pitches: all } = await readVenue(services, caller, centreId);
  const { day, dates } = calendarOf(centre, services.now(), date);
  const [items, blocks] = await Promise.all([
    readStarting(services, centre, day),
    readBlocks(services.database.db, centre, day),
  ]);
  return { date: day.date, dates, pitches: all, items, blocks };
}

export async function readClashes(
  services: Services,
  caller: Caller,
  centreId: string,
): Promise<Reservation[]> {
  requireStaffOf(caller.user, centreId);
  const now = services.now();
  // Two days more than the window, since it was set by hours that may since have changed.
  const ahead = { start: now.getTime(), end: now.getTime() + (BOOKABLE_DAYS + 2) * DAY_MS };
  return readClashing(services, (await readVenue(services, caller, centreId)).centre, ahead);
}
