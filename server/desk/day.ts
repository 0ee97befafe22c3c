import { sql } from 'drizzle-orm';
import type { Mark, Reservation, ReservationDay } from '../../src/types/api/desk';
import { CLASH_WEEKS } from '../../src/types/desk-rules';
import { requireStaffOf, type Caller } from '../auth/roles';
import { readVenue } from '../centres/catalogue';
import { ONE_ROW, only, statement } from '../db/database';
import { readBlocks } from '../schedule/blocks';
import { readClosures } from '../schedule/closures';
import { blocksInSpan, bookingsInSpan, closuresInSpan, spanValues } from '../schedule/occupancy';
import type { Services } from '../services';
import {
  calendarOf,
  DAY_MS,
  HOUR_MS,
  localTimeOf,
  MINUTE_MS,
  openingDay,
  openSpansWithin,
  rangeOf,
  timesOf,
  type Hours,
  type OpeningDay,
  type Span,
} from '../time';
import { packedReservations, reservationsWhere, toReservation } from './reservations';
import { totalsOf } from './totals';

const { placeholder } = sql;
// No booking starts later than a year from now.
const ALL_AHEAD_MS = 368 * DAY_MS;

// Most days have no closure and many no block, and asking that here saves their queries.
const selectDay = statement('select_day', (db) =>
  db
    .select({
      rows: packedReservations(bookingsInSpan),
      hasBlocks: sql<boolean>`exists (select from blocks where ${blocksInSpan})`,
      hasClosures: sql<boolean>`exists (select from closures where ${closuresInSpan})`,
    })
    .from(ONE_ROW),
);

const readClashing = reservationsWhere(
  'select_clashes',
  sql`${bookingsInSpan} and (not pitches.active
    or (not bookings.is_outside_hours and bookings.start_at < ${placeholder('hoursUntil')}
      and not tstzrange(bookings.start_at, bookings.end_at) <@ ${placeholder('openHours')}::tstzmultirange))`,
);

const spanOf = ({ startAt, endAt }: { startAt: string; endAt: string }): Span => ({
  start: Date.parse(startAt),
  end: Date.parse(endAt),
});

/** A closed day can still be booked at the desk, so it is drawn with the centre's usual hours. */
function marksOf(centre: Hours, day: OpeningDay, reservations: Span[], blocks: Span[]): Mark[] {
  const usual =
    day.open.end > day.open.start ? day.open : openingDay({ ...centre, days: null }, day.date).open;
  // A block that reaches into the hours is in view already, however long it is.
  const shown = [
    usual,
    ...reservations,
    ...blocks
      .filter(({ start, end }) => end <= usual.start || start >= usual.end)
      .map(({ start, end }) => ({ start, end: Math.min(end, day.end) })),
  ];
  const first = Math.max(day.start, Math.min(...shown.map(({ start }) => start)));
  const last = Math.max(...shown.map(({ end }) => end));
  const marks = [];
  const onTheHour = first - Number(localTimeOf(centre.timezone, first).slice(3)) * MINUTE_MS;
  for (let at = onTheHour; at < last + HOUR_MS; at += HOUR_MS)
    marks.push(timesOf(centre.timezone, new Date(at), new Date(at)));
  return marks;
}

export async function readDay(
  services: Services,
  caller: Caller,
  centreId: string,
  date?: string,
): Promise<ReservationDay> {
  requireStaffOf(caller.user, centreId);
  const { db } = services.database;
  const now = services.now();
  const { centre, pitches } = await readVenue(services, caller, centreId);
  const { day, dates } = calendarOf(centre, now, date);
  const { open } = day;
  const { rows, hasBlocks, hasClosures } = only(await selectDay(db, spanValues(centreId, day)));
  const [blocks, closures] = await Promise.all([
    hasBlocks ? readBlocks(db, centre, day) : [],
    hasClosures ? readClosures(db, centreId, day) : [],
  ]);
  const setting = { centre, now, open };
  const overlapping = rows.map((cells) => toReservation(cells, setting));
  const dayStartAt = new Date(day.start).toISOString();
  const items = overlapping.filter(({ startAt }) => startAt >= dayStartAt);
  return {
    date: day.date,
    dates,
    pitches,
    items,
    carriedOver: overlapping.filter(({ startAt }) => startAt < dayStartAt),
    blocks,
    closures,
    hours: open.end > open.start ? timesOf(centre.timezone, new Date(open.start), new Date(open.end)) : null,
    marks: marksOf(
      centre,
      day,
      rows.map(({ start, end }) => ({ start: Number(start), end: Number(end) })),
      blocks.map(spanOf),
    ),
    totals: totalsOf(
      items.map(({ currency, settlement, priceCents }) => ({
        currency,
        state: settlement.state,
        cents: priceCents,
      })),
      centre.currency,
    ),
  };
}

export async function readClashes(
  services: Services,
  caller: Caller,
  centreId: string,
): Promise<Reservation[]> {
  requireStaffOf(caller.user, centreId);
  const now = services.now();
  const { centre, pitches } = await readVenue(services, caller, centreId);
  const soon = { start: now.getTime(), end: now.getTime() + CLASH_WEEKS * 7 * DAY_MS };
  const ahead = pitches.every(({ active }) => active) ? soon : { ...soon, end: soon.start + ALL_AHEAD_MS };
  return readClashing(
    services.database.db,
    { centre, now },
    {
      ...spanValues(centreId, ahead),
      hoursUntil: new Date(soon.end),
      openHours: `{${openSpansWithin(centre, soon).map(rangeOf).join()}}`,
    },
  );
}
