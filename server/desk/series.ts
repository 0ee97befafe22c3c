import { and, between, desc, eq, exists, isNotNull, not, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Pitch } from '../../src/types/api/centres';
import type { EndingSeries, Extension, Reservation } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import { SERIES_WARNING_WEEKS } from '../../src/types/rules/desk';
import { formatDate } from '../../src/types/wording/phrases';
import { requireStaffOf } from '../auth/roles';
import { noteBookings } from '../bookings/change';
import { changeSeries, lockSeries, readSeries, weekOfDate, type SeriesRow } from '../bookings/series';
import { isConfirmed } from '../bookings/view';
import type { StaffRead } from '../centres/staff-read';
import { lockAddressee } from '../customers/find-or-add';
import { only, type Db } from '../db/database';
import { bookings, customers, series } from '../db/schema';
import { found, Refusal } from '../refusal';
import { hintDesk } from '../schedule/hints';
import { addDays } from '../time';
import type { Write } from '../writes/write';
import { freePartOf, lockForBooking, placePlanned } from './book';
import { todayAt } from './hours';
import { datesOfSeries, planBookings } from './plan';
import { readReservations } from './reservations';

// So that a warning outlasts a holiday of whoever would act on it.
const WARNED_DAYS_AFTER_END = 14;

const selectStanding = (db: Db, seriesId: string | SQLWrapper) =>
  db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.seriesId, seriesId), isConfirmed))
    .limit(1);

const selectCustomer = (db: Db, { customerId }: SeriesRow) =>
  db.select().from(customers).where(eq(customers.id, customerId));

function nextDateOf({ lastDate, everyWeeks }: SeriesRow, today: string) {
  let date = lastDate;
  do date = addDays(date, 7 * everyWeeks);
  while (date < today);
  return date;
}

export async function listEndingSeries({ db, now, centre }: StaffRead): Promise<EndingSeries[]> {
  const today = todayAt(centre, now);
  const own = alias(bookings, 'own');
  const latest = db
    .select({ id: own.id })
    .from(own)
    .where(and(eq(own.seriesId, series.id), eq(own.customerId, series.customerId)))
    .orderBy(desc(own.startAt), own.id)
    .limit(1)
    .as('latest');
  const ending = await db
    .select({ row: series, latestId: latest.id })
    .from(series)
    .innerJoin(customers, and(eq(customers.id, series.customerId), isNotNull(customers.name)))
    .crossJoinLateral(latest)
    .where(
      and(
        eq(series.centreId, centre.id),
        not(series.isLetGo),
        exists(selectStanding(db, series.id)),
        between(
          series.lastDate,
          addDays(today, -WARNED_DAYS_AFTER_END),
          addDays(today, 7 * SERIES_WARNING_WEEKS),
        ),
      ),
    )
    .orderBy(series.lastDate, series.localStart, series.id);
  const reservations = await readReservations(
    db,
    { centre, now },
    ending.map(({ latestId }) => latestId),
  );
  return ending.map(({ row }, index) => ({
    ...row,
    pitchCount: row.pitchIds.length,
    customer: found(reservations[index], 'booking').customer,
    nextDate: nextDateOf(row, today),
  }));
}

function requireSeriesAsShown(
  row: SeriesRow,
  { shownUntil = row.until, shownPitchIds = row.pitchIds }: Extension,
) {
  const { until, pitchIds } = row;
  const isMoved = shownPitchIds.join() !== pitchIds.join();
  if (shownUntil === until && !isMoved) return;
  const how = isMoved
    ? `moved to another pitch, at ${row.localStart}`
    : until < shownUntil
      ? 'cut short'
      : 'extended';
  const message = `This series has been ${how}, and now runs until ${formatDate(until)}. Check it and confirm again.`;
  throw new Refusal('booking_changed', message, { until, pitchIds });
}

function requireOpen(pitches: Pitch[]) {
  const closed = pitches.find(({ active }) => !active);
  if (closed) {
    throw new Refusal(
      'slot_unavailable',
      `${closed.name} is closed. Close this, open a week on that pitch, and Move it to another with This and following. Then extend.`,
    );
  }
}

/** How far outside the hours staff chose the series' time to be, as its last week at that time records. */
async function readChosenOutside(db: Db, seriesId: string) {
  const [last] = await db
    .select({ outsideMinutes: bookings.outsideMinutes })
    .from(bookings)
    .where(and(eq(bookings.seriesId, seriesId), isConfirmed, sql`'time' <> all(${bookings.ownTerms})`))
    .orderBy(desc(bookings.startAt))
    .limit(1);
  return last?.outsideMinutes ?? 0;
}

/** Asking again for a date that the series already reaches changes nothing. */
export async function extendSeries(
  w: Write,
  staff: Me,
  id: string,
  asked: Extension,
): Promise<Reservation[]> {
  const { tx } = w;
  const { until, skipClashes } = asked;
  const seen = await readSeries(tx, id);
  requireStaffOf(staff, seen.centreId);
  const { email } = only(await selectCustomer(tx, seen));
  const { userId } = await lockAddressee(tx, email);
  const { centre, pitches } = await lockForBooking(tx, seen.centreId, seen.pitchIds);
  const row = await lockSeries(tx, id);
  const customer = only(await selectCustomer(tx, row).for('key share'));
  if (!customer.name || (await selectStanding(tx, id)).length === 0)
    throw new Refusal('too_late', 'This series was cancelled or its customer erased. Book a new one.');
  if (customer.email !== email || row.pitchIds.join() !== seen.pitchIds.join())
    return extendSeries(w, staff, id, asked);
  requireSeriesAsShown(row, asked);
  if (until === row.until) return [];
  requireOpen(pitches);

  const now = w.now();
  const first = nextDateOf(row, todayAt(centre, now));
  const dates = datesOfSeries(centre, now, first, { ...row, until }, 'until');
  const free = freePartOf(await planBookings(tx, centre, pitches, dates, row), skipClashes);
  const lastDate = dates.at(-1) ?? first;
  await changeSeries(tx, id, { until, lastDate, lastWeek: weekOfDate(row, lastDate), isLetGo: false });
  const priceCents = row.currency === centre.currency ? row.priceCents : null;
  const chosenOutside = await readChosenOutside(tx, id);
  const made = await placePlanned(w, staff, centre, free, { ...row, userId, priceCents, chosenOutside }, row);
  if (row.notedForIds) await noteBookings(w, made, row.note, row.notedForIds);
  return made;
}

export async function dismissSeries(w: Write, staff: Me, id: string) {
  const { centreId } = await lockSeries(w.tx, id);
  requireStaffOf(staff, centreId);
  await changeSeries(w.tx, id, { isLetGo: true });
  hintDesk(w, centreId);
}
