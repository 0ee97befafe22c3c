import { sql } from 'drizzle-orm';
import type { Mark, Reservation, ReservationDay } from '../../src/types/api/desk';
import { everyDay, firstHoursOf } from '../../src/types/rules/hours';
import type { StaffRead } from '../centres/staff-read';
import { ONE_ROW, only, statement } from '../db/database';
import { amountColumns, dayValues, soldOnTheDays, totalsOf, type DayValues } from '../ledger/totals';
import { readBlackouts } from '../schedule/blackouts';
import { readClosures } from '../schedule/closures';
import {
  blackoutsInSpan,
  bookingsInSpan,
  closuresInSpan,
  spanValues,
  type SpanValues,
} from '../schedule/occupancy';
import {
  calendarOf,
  HOUR_MS,
  localTimeOf,
  MINUTE_MS,
  openingDay,
  timesOf,
  type Hours,
  type OpeningDay,
  type Span,
} from '../time';
import { mayClash, mayClashValues } from './clash';
import { reservationsWhere } from './reservations';

// Most days have no closure and many no blackout, and asking that here saves their queries.
const selectDay = statement<DayValues & SpanValues>('select_day')((db) =>
  db
    .select({
      ...amountColumns,
      hasBlackouts: sql<boolean>`exists (select from blocks where ${blackoutsInSpan})`,
      hasClosures: sql<boolean>`exists (select from closures where ${closuresInSpan})`,
    })
    .from(ONE_ROW),
);

const readOfDay = reservationsWhere<DayValues & SpanValues>(
  'select_reservations_of_day',
  sql`(${soldOnTheDays}) or (${bookingsInSpan})`,
);

const readMayClash = reservationsWhere<ReturnType<typeof mayClashValues>>('select_clashes', mayClash);

const spanOf = ({ startAt, endAt }: { startAt: string; endAt: string }): Span => ({
  start: Date.parse(startAt),
  end: Date.parse(endAt),
});

/** A closed day can still be booked at the desk, so it is drawn with the centre's usual hours. */
function marksOf(centre: Hours, day: OpeningDay, reservations: Reservation[], blackouts: Span[]): Mark[] {
  const usual =
    day.open.end > day.open.start
      ? day.open
      : openingDay({ ...centre, days: everyDay(firstHoursOf(centre.days)) }, day.date).open;
  // A blackout that reaches into the hours is in view already, however long it is.
  const shown = [
    usual,
    ...reservations.map(spanOf),
    ...blackouts
      .filter(({ start, end }) => end <= usual.start || start >= usual.end)
      .map(({ start, end }) => ({ start, end: Math.min(end, day.end) })),
  ];
  // One of its own bookings starts before the day does if the night before has since grown longer.
  const own = reservations.filter(({ date }) => date === day.date).map(spanOf);
  const earliest = (spans: Span[]) => Math.min(...spans.map(({ start }) => start));
  const first = Math.max(earliest([day, ...own]), earliest(shown));
  const last = Math.max(...shown.map(({ end }) => end));
  const marks = [];
  const onTheHour = first - Number(localTimeOf(centre.timezone, first).slice(3)) * MINUTE_MS;
  for (let at = onTheHour; at < last + HOUR_MS; at += HOUR_MS)
    marks.push(timesOf(centre.timezone, new Date(at), new Date(at)));
  return marks;
}

export async function readDay(
  { db, now, centre, pitches }: StaffRead,
  date?: string,
): Promise<ReservationDay> {
  const { day, dates } = calendarOf(centre, now, date);
  const { open } = day;
  const values = { ...spanValues(centre.id, day), ...dayValues(centre.id, { from: day.date, to: day.date }) };
  const [{ hasBlackouts, hasClosures, ...amounts }, shown] = await Promise.all([
    selectDay(db, values).then(only),
    readOfDay(db, { centre, now, open }, values),
  ]);
  const [blackouts, closures] = await Promise.all([
    hasBlackouts ? readBlackouts(db, centre, day) : [],
    hasClosures ? readClosures(db, centre.id, day) : [],
  ]);
  return {
    date: day.date,
    dates,
    pitches,
    items: shown.filter((one) => one.date === day.date),
    carriedOver: shown.filter((one) => one.date !== day.date),
    blocks: blackouts,
    closures,
    hours: open.end > open.start ? timesOf(centre.timezone, new Date(open.start), new Date(open.end)) : null,
    marks: marksOf(centre, day, shown, blackouts.map(spanOf)),
    totals: totalsOf(amounts, centre.currency),
  };
}

export async function readClashes({ db, now, centre, pitches }: StaffRead): Promise<Reservation[]> {
  const values = mayClashValues(centre, pitches, now);
  return (await readMayClash(db, { centre, now }, values)).filter(({ clash }) => clash);
}
