// A booking as its centre's staff see it.
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Centre } from '../../src/types/api/centres';
import type { Reservation } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import { readBookingAsStaff } from '../bookings/access';
import { isChangeable, isItsLiveMatch, toBooking } from '../bookings/view';
import { readCentre } from '../centres/centres';
import { holderEmail, holderName, noShowsOf } from '../customers/holders';
import { only, placeholder, statement, type Db } from '../db/database';
import { bookings, customers, matches, pitches, users } from '../db/schema';
import { lastMethod } from '../ledger/entries';
import { MINUTE_MS, type Hours, type Span } from '../time';
import { nameOfUser } from '../users/names';
import { clashColumns, clashOf } from './clash';

const whose = {
  centreId: sql`bookings.centre_id`,
  userId: sql`bookings.user_id`,
  customerId: sql`bookings.customer_id`,
};

const selectReservations = (db: Db) =>
  db
    .select({
      id: bookings.id,
      pitchId: bookings.pitchId,
      pitchName: pitches.name,
      startAt: bookings.startAt,
      endAt: bookings.endAt,
      date: bookings.openingDay,
      ...clashColumns,
      priceCents: bookings.priceCents,
      currency: bookings.currency,
      paidCents: bookings.paidCents,
      dueCents: bookings.dueCents,
      isWaived: bookings.isWaived,
      isNoShow: bookings.isNoShow,
      lastMethod,
      settledAt: bookings.settledAt,
      settledBy: nameOfUser(sql`bookings.settled_by_id`),
      status: bookings.status,
      cancelReason: bookings.cancelReason,
      movedAt: bookings.movedAt,
      note: bookings.note,
      matchId: matches.id,
      userId: bookings.userId,
      customerId: bookings.customerId,
      holderId: sql<string>`coalesce(bookings.customer_id, bookings.user_id)`,
      isErasable: sql<boolean>`customers.name is not null`,
      name: holderName,
      phone: customers.phone,
      email: holderEmail,
      noShows: noShowsOf(whose, sql`bookings.start_at`),
      series: sql<
        Reservation['series']
      >`case when bookings.series_id is not null then (select json_build_object(
        'id', id, 'everyWeeks', every_weeks, 'until', until, 'pitchIds', pitch_ids, 'pitchCount', jsonb_array_length(pitch_ids),
        'isCustomerErased', (select name is null from customers regular where regular.id = series.customer_id))
        from series where id = bookings.series_id) end`,
    })
    .from(bookings)
    .innerJoin(pitches, eq(pitches.id, bookings.pitchId))
    .leftJoin(users, eq(users.id, bookings.userId))
    .leftJoin(customers, eq(customers.id, bookings.customerId))
    .leftJoin(matches, isItsLiveMatch);
type Row = Awaited<ReturnType<typeof selectReservations>>[number];

interface Setting {
  centre: Hours & Pick<Centre, 'id' | 'name' | 'addressText'>;
  now: Date;
  /** Hours that most of the bookings lie in, which saves looking up each one's day. */
  open?: Span;
}

function toCustomer(row: Row): Reservation['customer'] {
  const isErased = row.customerId !== null && !row.isErasable;
  return {
    id: row.holderId,
    userId: isErased ? null : row.userId,
    name: row.name,
    phone: row.phone,
    email: row.email,
    noShows: isErased ? 0 : row.noShows,
    isErasable: row.isErasable,
  };
}

export function stateOf({
  isNoShow,
  isWaived,
  dueCents,
  lastMethod,
}: Pick<Row, 'isNoShow' | 'isWaived' | 'dueCents' | 'lastMethod'>): Reservation['settlement']['state'] {
  if (isNoShow) return 'no_show';
  if (isWaived) return 'waived';
  return dueCents > 0 ? 'unpaid' : (lastMethod ?? 'unpaid');
}

function toReservation(row: Row, setting: Setting): Reservation {
  const { centre, now } = setting;
  const span = { start: row.startAt.getTime(), end: row.endAt.getTime() };
  const clash: Reservation['clash'] = clashOf(row, span, setting);
  const { id: centreId, name: centreName, addressText, timezone } = centre;
  return Object.assign(toBooking(Object.assign(row, { centreId, centreName, addressText, timezone }), now), {
    date: row.date,
    hasEnded: row.endAt <= now,
    clash,
    isDesk: row.customerId !== null,
    minutes: (span.end - span.start) / MINUTE_MS,
    customer: toCustomer(row),
    note: row.note,
    series: row.series,
    settlement: { state: stateOf(row), byName: row.settledBy, at: row.settledAt?.toISOString() ?? null },
    isNoShow: row.isNoShow,
    isWaived: row.isWaived,
    isToldByApp: row.userId !== null,
    isChangeable: isChangeable(row, now),
  });
}

/** Makes a reader of one centre's bookings that meet a condition. */
export function reservationsWhere<Values extends object>(
  name: string,
  condition: SQL,
  order = sql`bookings.start_at, bookings.id`,
) {
  const select = statement<Values>(name)((db) => selectReservations(db).where(condition).orderBy(order));
  return async (db: Db, setting: Setting, values: Values) =>
    (await select(db, values)).map((row) => toReservation(row, setting));
}

/** A bound for pages that are ordered by a time and then by id. */
export const AFTER_EVERY_ID = '~';

const ids = sql`${placeholder('ids')}::text[]`;
const readByIds = reservationsWhere<{ ids: string[] }>(
  'select_reservations_by_id',
  sql`bookings.id = any(${ids})`,
  sql`array_position(${ids}, bookings.id)`,
);

/** In the order of their ids. */
export const readReservations = (db: Db, setting: Setting, ids: string[]) => readByIds(db, setting, { ids });

export async function readReservation(db: Db, now: Date, user: Me, id: string) {
  const { centreId } = await readBookingAsStaff(db, user, id);
  return only(await readReservations(db, { centre: await readCentre(db, centreId), now }, [id]));
}
