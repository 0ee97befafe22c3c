// A booking as its centre's staff see it.
import { sql, type SQL } from 'drizzle-orm';
import type { Centre } from '../../src/types/api/centres';
import type { Reservation } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import type { SettlementState } from '../../src/types/desk-rules';
import { readBookingAsStaff } from '../bookings/access';
import { isChangeable, toBooking } from '../bookings/view';
import { readCentre } from '../centres/centres';
import { ONE_ROW, only, statement, type Db } from '../db/database';
import { epochMs, packed } from '../db/packed';
import { MINUTE_MS, type Hours, type Span } from '../time';
import { holderEmail, holderName, joinHolder, nameOfUser, noShowsOf } from './holders';
import { isWithinHours } from './hours';

const whose = {
  centreId: sql`bookings.centre_id`,
  userId: sql`bookings.user_id`,
  personId: sql`customers.person_id`,
};

const CELLS = {
  id: sql`bookings.id`,
  pitchId: sql`pitches.id`,
  pitchName: sql`pitches.name`,
  isPitchActive: sql`pitches.active`,
  start: epochMs(sql`bookings.start_at`),
  end: epochMs(sql`bookings.end_at`),
  isOutsideHours: sql`bookings.is_outside_hours`,
  price: sql`bookings.price_cents`,
  currency: sql`bookings.currency`,
  status: sql`bookings.status`,
  cancelReason: sql`bookings.cancel_reason`,
  note: sql`bookings.note`,
  matchId: sql`matches.id`,
  userId: sql`bookings.user_id`,
  customerId: sql`customers.id`,
  isErasable: sql`customers.name is not null`,
  name: holderName,
  phone: sql`customers.phone`,
  email: holderEmail,
  noShows: noShowsOf(whose, sql`bookings.start_at`),
  series: sql`case when bookings.series_id is not null then (select concat_ws(' ',
    id, every_weeks, until, jsonb_array_length(pitch_ids)) from series where id = bookings.series_id) end`,
  settlement: sql`bookings.settlement`,
  settledAt: epochMs(sql`bookings.settled_at`),
  settledBy: sql`case when bookings.settled_by_id is not null then ${nameOfUser(sql`bookings.settled_by_id`)} end`,
};
type Cells = Record<keyof typeof CELLS, string>;

interface Setting {
  centre: Hours & Pick<Centre, 'id' | 'name' | 'addressText'>;
  now: Date;
  /** Hours that most of the bookings lie in, which saves looking up each one's day. */
  open?: Span;
}

/** Why a booking that has not ended no longer fits, since its pitch was closed or the hours changed. */
function clashOf(cells: Cells, span: Span, { centre, now, open }: Setting): Reservation['clash'] {
  if (cells.status !== 'confirmed' || span.end <= now.getTime()) return null;
  if (cells.isPitchActive !== 'true') return 'pitch_inactive';
  if (cells.isOutsideHours === 'true' || (open && span.start >= open.start && span.end <= open.end))
    return null;
  return isWithinHours(centre, span) ? null : 'outside_hours';
}

function toCustomer(cells: Cells): Reservation['customer'] {
  const isErasable = cells.isErasable === 'true';
  const isErased = cells.customerId !== '' && !isErasable;
  return {
    id: cells.customerId || cells.userId,
    userId: isErased ? null : cells.userId || null,
    name: cells.name,
    phone: cells.phone || null,
    email: cells.email || null,
    noShows: isErased ? 0 : Number(cells.noShows),
    isErasable,
  };
}

function toSeries(cell: string): Reservation['series'] {
  const [id = '', everyWeeks, until = '', pitchCount] = cell.split(' ');
  return { id, everyWeeks: Number(everyWeeks), until, pitchCount: Number(pitchCount) };
}

export function toReservation(cells: Cells, setting: Setting): Reservation {
  const { centre, now } = setting;
  const span = { start: Number(cells.start), end: Number(cells.end) };
  const row = {
    id: cells.id,
    centreId: centre.id,
    centreName: centre.name,
    addressText: centre.addressText,
    timezone: centre.timezone,
    pitchId: cells.pitchId,
    pitchName: cells.pitchName,
    startAt: new Date(span.start),
    endAt: new Date(span.end),
    priceCents: Number(cells.price),
    currency: cells.currency,
    status: cells.status as Reservation['status'],
    cancelReason: cells.cancelReason || null,
    matchId: cells.matchId || null,
    customerId: cells.customerId || null,
    settlement: cells.settlement as SettlementState,
  };
  const customer = toCustomer(cells);
  return Object.assign(toBooking(row, now), {
    bookedBy: { userId: customer.userId ?? customer.id, displayName: customer.name, email: customer.email },
    hasEnded: row.endAt <= now,
    clash: clashOf(cells, span, setting),
    isDesk: row.customerId !== null,
    minutes: (span.end - span.start) / MINUTE_MS,
    customer,
    note: cells.note || null,
    series: cells.series ? toSeries(cells.series) : null,
    settlement: {
      state: row.settlement,
      byName: cells.settledBy || null,
      at: cells.settledAt ? new Date(Number(cells.settledAt)).toISOString() : null,
    },
    isChangeable: isChangeable(row, now),
  });
}

/** The cells of the bookings that meet a condition, as one column. */
export function packedReservations(condition: SQL, order = sql`bookings.start_at, bookings.id`) {
  const source = sql`from bookings
    join pitches on pitches.id = bookings.pitch_id
    ${joinHolder}
    left join matches on matches.booking_id = bookings.id and matches.cancelled_at is null
    where ${condition}`;
  return packed(CELLS, source, (cells) => cells, order);
}

/** Makes a reader of one centre's bookings that meet a condition. */
export function reservationsWhere(name: string, condition: SQL, order?: SQL) {
  const select = statement(name, (db) =>
    db.select({ all: packedReservations(condition, order) }).from(ONE_ROW),
  );
  return async (db: Db, setting: Setting, values: Record<string, unknown>) =>
    only(await select(db, values)).all.map((cells) => toReservation(cells, setting));
}

/** A bound for pages that are ordered by a time and then by id. */
export const AFTER_EVERY_ID = '~';

const ids = sql`${sql.placeholder('ids')}::text[]`;
const readByIds = reservationsWhere(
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
