// Which day's takings money goes to.
import { eq, getTableColumns, sql, type SQLWrapper } from 'drizzle-orm';
import type { DayClose } from '../../src/types/api/till';
import { CLOSING_UP_MINUTES } from '../../src/types/rules/till';
import { placeholder, statement, together, type Db } from '../db/database';
import { centres } from '../db/schema';
import { found } from '../refusal';
import { addDays, hasOpenedBy, MINUTE_MS, openingDay, openingDayAt, type Hours } from '../time';
import type { Write } from '../writes/write';

type LastClose = Pick<DayClose, 'date' | 'currency' | 'floatCents'>;

const selectTillOf = (name: string, centreId: SQLWrapper) =>
  statement<{ id: string }>(name)((db) =>
    db
      .select({
        centre: getTableColumns(centres),
        lastEnded: sql<
          string | null
        >`(select max(last_date) from earlier_openings where centre_id = centres.id)::text`,
        lastClose: sql<LastClose | null>`(
          select json_build_object('date', opening_day, 'currency', currency, 'floatCents', float_cents)
          from day_closes where centre_id = centres.id order by opening_day desc limit 1)`,
      })
      .from(centres)
      .where(eq(centres.id, centreId)),
  );

const ofBooking = sql`(select centre_id from bookings where id = ${placeholder('id')})`;
const selectTillOfCentre = selectTillOf('select_till', placeholder('id'));
const selectTillOfBooking = selectTillOf('select_till_of_booking', ofBooking);

const atLeastAfter = (date: string, last?: string | null) => (last && last >= date ? addDays(last, 1) : date);

/** The opening day, or the one before it while that is being closed up. */
function moneyDateAt(hours: Hours, now: Date) {
  const day = openingDayAt(hours, now);
  const eve = openingDay(hours, addDays(day.date, -1));
  const isClosingUp = hasOpenedBy(eve, now) && now.getTime() < eve.open.end + CLOSING_UP_MINUTES * MINUTE_MS;
  return isClosingUp && !hasOpenedBy(day, now) ? eve.date : day.date;
}

/** Later hours or another zone can turn the clock's day back, but a day that has ended stays ended. */
function toTill([row]: Awaited<ReturnType<typeof selectTillOfCentre>>, now: Date, what: string) {
  const { centre, lastEnded, lastClose } = found(row, what);
  const today = atLeastAfter(openingDayAt(centre, now).date, lastEnded);
  const tillDate = atLeastAfter(atLeastAfter(moneyDateAt(centre, now), lastEnded), lastClose?.date);
  return { centre, today, tillDate, lastClose };
}
export type Till = ReturnType<typeof toTill>;

export const readTill = async (db: Db, centreId: string, now: Date) =>
  toTill(await selectTillOfCentre(db, { id: centreId }), now, 'centre');

const lockWith = (lock: string, centreId: SQLWrapper) =>
  statement<{ id: string }>(lock)((db) =>
    db
      .select({ lock: sql`${sql.raw(lock)}(hashtextextended(id, 2))::text` })
      .from(centres)
      .where(eq(centres.id, centreId)),
  );
const lockShared = lockWith('pg_advisory_xact_lock_shared', ofBooking);
const lockAlone = lockWith('pg_advisory_xact_lock', placeholder('id'));

/** The till of a booking's centre, for making entries. Desks share it, and no close can pass them. */
export async function openTill({ tx, now }: Write, bookingId: string) {
  const values = { id: bookingId };
  const [, rows] = await together(lockShared(tx, values), selectTillOfBooking(tx, values));
  return toTill(rows, now(), 'booking');
}

/** Waits for the entries that are being made, and holds off new ones. */
export async function lockTill({ tx, now }: Write, centreId: string) {
  const values = { id: centreId };
  const [, rows] = await together(lockAlone(tx, values), selectTillOfCentre(tx, values));
  return toTill(rows, now(), 'centre');
}
