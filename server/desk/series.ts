import { and, between, desc, eq, gte, not, sql, type SQLWrapper } from 'drizzle-orm';
import type { EndingSeries, Extension, Reservation } from '../../src/types/api/desk';
import type { FollowingBookings } from '../../src/types/api/till';
import type { Me } from '../../src/types/api/users';
import { SERIES_WARNING_WEEKS } from '../../src/types/desk-rules';
import { sumsByCurrency } from '../../src/types/money';
import { requireStaffOf, type Caller } from '../auth/roles';
import { readBookingAsStaff, type HeldBooking } from '../bookings/access';
import { isChangeable, isConfirmed, selectBookings, type BookingRow } from '../bookings/view';
import { readVenue } from '../centres/catalogue';
import type { Db } from '../db/database';
import { bookings, customers, series } from '../db/schema';
import { found, Refusal } from '../refusal';
import { hintDesk } from '../schedule/hints';
import type { Services } from '../services';
import { addDays, timesOf } from '../time';
import type { Write } from '../writes/write';
import { freePartOf, lockForBooking, placePlanned } from './book';
import { lockAddressee } from './customers';
import { todayAt } from './hours';
import { datesOfSeries, planBookings } from './plan';
import { readReservations } from './reservations';

type SeriesRow = typeof series.$inferSelect;

// So that a warning outlasts a holiday of whoever would act on it.
const WARNED_DAYS_AFTER_END = 14;

const selectSeries = (db: Db, id: string) => db.select().from(series).where(eq(series.id, id));
const readSeries = async (db: Db, id: string) => found((await selectSeries(db, id))[0], 'series');

/** Its lock comes after those of pitches, and before those of bookings. */
const lockSeries = async (tx: Db, id: string) =>
  found((await selectSeries(tx, id).for('no key update'))[0], 'series');

/** The booking whose customer and note an extension repeats. */
const selectLatest = (db: Db, seriesId: string | SQLWrapper) =>
  db
    .select({
      id: bookings.id,
      customerId: bookings.customerId,
      note: bookings.note,
      name: customers.name,
      email: customers.email,
    })
    .from(bookings)
    .innerJoin(customers, eq(customers.id, bookings.customerId))
    .where(and(eq(bookings.seriesId, seriesId), isConfirmed))
    .orderBy(desc(bookings.startAt), bookings.id)
    .limit(1);

function nextDateOf({ lastDate, everyWeeks }: SeriesRow, today: string) {
  let date = lastDate;
  do date = addDays(date, 7 * everyWeeks);
  while (date < today);
  return date;
}

const selectFollowing = (db: Db, seriesId: string, { startAt }: Pick<BookingRow, 'startAt'>) =>
  selectBookings(db).where(and(eq(bookings.seriesId, seriesId), isConfirmed, gte(bookings.startAt, startAt)));

/** Locks a booking's series, and returns the ids of its confirmed bookings from that one on. */
export async function lockFollowing(tx: Db, seriesId: string, booking: Pick<BookingRow, 'startAt'>) {
  await lockSeries(tx, seriesId);
  return (await selectFollowing(tx, seriesId, booking)).map(({ id }) => id);
}

/** Whether "this and following" cancels a later booking with the first. Weeks that have been played since stay. */
export const goesWith = (first: BookingRow, later: BookingRow | HeldBooking, now: Date) =>
  later.endAt > now || (later.startAt <= first.startAt && isChangeable(later, now));

export async function previewFollowing(
  services: Services,
  staff: Me,
  id: string,
): Promise<FollowingBookings> {
  const { db } = services.database;
  const first = await readBookingAsStaff(db, staff, id);
  const following = first.seriesId ? await selectFollowing(db, first.seriesId, first) : [first];
  const going = following.filter((one) => one.status === 'confirmed' && goesWith(first, one, services.now()));
  return {
    count: going.length,
    paid: sumsByCurrency(going, ({ paidCents }) => paidCents),
    repriced: following
      .filter(({ currency }) => currency === first.currency)
      .map(({ paidCents, isWaived }) => ({ paidCents, isWaived })),
  };
}

/** Makes a locked series end before this booking of it. */
export async function cutShort(
  tx: Db,
  id: string,
  { timezone, startAt }: Pick<BookingRow, 'timezone' | 'startAt'>,
) {
  const row = await readSeries(tx, id);
  const dayBefore = addDays(timesOf(timezone, startAt, startAt).localDate, -1);
  const until = dayBefore < row.until ? dayBefore : row.until;
  let { lastDate } = row;
  while (lastDate > until) lastDate = addDays(lastDate, -7 * row.everyWeeks);
  await tx.update(series).set({ until, lastDate, isLetGo: true }).where(eq(series.id, id));
}

export async function listEndingSeries(
  services: Services,
  caller: Caller,
  centreId: string,
): Promise<EndingSeries[]> {
  requireStaffOf(caller.user, centreId);
  const { db } = services.database;
  const now = services.now();
  const { centre } = await readVenue(services, caller, centreId);
  const today = todayAt(centre, now);
  const latest = selectLatest(db, series.id).as('latest');
  const ending = await db
    .select({ row: series, latestId: latest.id })
    .from(series)
    .innerJoinLateral(latest, sql`${latest.name} is not null`)
    .where(
      and(
        eq(series.centreId, centreId),
        not(series.isLetGo),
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

/** Asking again for a date that the series already reaches changes nothing. */
export async function extendSeries(
  w: Write,
  staff: Me,
  id: string,
  { until, skipClashes }: Extension,
): Promise<Reservation[]> {
  const { tx } = w;
  const { centreId, pitchIds } = await readSeries(tx, id);
  requireStaffOf(staff, centreId);
  const [seen] = await selectLatest(tx, id);
  const { userId } = await lockAddressee(tx, seen?.email ?? null);
  const { centre, pitches } = await lockForBooking(tx, centreId, pitchIds);
  const row = await lockSeries(tx, id);
  const [latest] = await selectLatest(tx, id).for('key share', { of: customers });
  if (!latest?.name || !latest.customerId)
    throw new Refusal('too_late', 'This series was cancelled or its customer erased. Book a new one.');
  if (latest.email !== seen?.email) return extendSeries(w, staff, id, { until, skipClashes });
  if (until === row.until) return [];

  const now = w.now();
  const first = nextDateOf(row, todayAt(centre, now));
  const dates = datesOfSeries(centre, now, first, { ...row, until }, 'until');
  const free = freePartOf(await planBookings(tx, centre, pitches, dates, row), skipClashes);
  await tx
    .update(series)
    .set({ until, lastDate: dates.at(-1), isLetGo: false })
    .where(eq(series.id, id));
  return placePlanned(w, staff, centre, free, {
    userId,
    customerId: latest.customerId,
    seriesId: id,
    note: latest.note,
    priceCents: row.currency === centre.currency ? row.priceCents : null,
  });
}

export async function dismissSeries(w: Write, staff: Me, id: string) {
  const { centreId } = await lockSeries(w.tx, id);
  requireStaffOf(staff, centreId);
  await w.tx.update(series).set({ isLetGo: true }).where(eq(series.id, id));
  hintDesk(w, centreId);
}
