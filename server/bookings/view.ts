import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import type { Booking } from '../../src/types/api/bookings';
import type { Me } from '../../src/types/api/users';
import { placeholder, statement, type Db } from '../db/database';
import { bookings, centres, matches, pitches } from '../db/schema';
import type { Services } from '../services';
import { deadlineOf, timesOf } from '../time';

// A literal, since a parameter would keep a prepared plan off the partial indexes.
export const isConfirmed = sql`${bookings.status} = 'confirmed'`;

/** Where and when a booking is, and its price. Needs `centres` and `pitches` joined. */
export const sessionColumns = {
  centreId: bookings.centreId,
  centreName: centres.name,
  addressText: centres.addressText,
  timezone: centres.timezone,
  pitchId: bookings.pitchId,
  pitchName: pitches.name,
  startAt: bookings.startAt,
  endAt: bookings.endAt,
  priceCents: bookings.priceCents,
  currency: bookings.currency,
};

export const isItsLiveMatch = and(eq(matches.bookingId, bookings.id), isNull(matches.cancelledAt));

// What other players paid by name, so far as the charge does not use it up.
const toPlayersCents = sql`case when bookings.due_cents < 0 then nullif(least(-bookings.due_cents,
  (select greatest(sum(amount_cents) - bookings.paid_cents - bookings.due_cents, 0) from ledger_entries
    where booking_id = bookings.id and payer_id <> bookings.user_id)), 0) end`.mapWith(Number) as SQL<
  number | null
>;

export const selectBookings = (db: Db) =>
  db
    .select({
      id: bookings.id,
      ...sessionColumns,
      status: bookings.status,
      cancelReason: bookings.cancelReason,
      matchId: matches.id,
      customerId: bookings.customerId,
      seriesId: bookings.seriesId,
      userId: bookings.userId,
      paidCents: bookings.paidCents,
      dueCents: bookings.dueCents,
      toPlayersCents,
      isWaived: bookings.isWaived,
      isNoShow: bookings.isNoShow,
      movedAt: bookings.movedAt,
    })
    .from(bookings)
    .innerJoin(centres, eq(centres.id, bookings.centreId))
    .innerJoin(pitches, eq(pitches.id, bookings.pitchId))
    .leftJoin(matches, isItsLiveMatch);

export type BookingRow = Awaited<ReturnType<typeof selectBookings>>[number];

/** Staff can move or cancel a booking until it ends, and one that they entered by mistake until it is paid or marked. */
export const isChangeable = (
  row: Pick<
    BookingRow,
    'status' | 'endAt' | 'customerId' | 'matchId' | 'paidCents' | 'isWaived' | 'isNoShow'
  >,
  now: Date,
) =>
  row.status === 'confirmed' &&
  (row.endAt > now ||
    (row.customerId !== null &&
      row.matchId === null &&
      row.paidCents === 0 &&
      !row.isWaived &&
      !row.isNoShow));

export function toBooking(
  row: Omit<BookingRow, 'userId' | 'seriesId' | 'isWaived' | 'isNoShow' | 'toPlayersCents'> &
    Partial<BookingRow>,
  now: Date,
): Booking {
  const deadline = deadlineOf(row.timezone, row.startAt.getTime(), now, row.movedAt);
  return {
    id: row.id,
    centreId: row.centreId,
    centreName: row.centreName,
    addressText: row.addressText,
    pitchId: row.pitchId,
    pitchName: row.pitchName,
    status: row.status,
    priceCents: row.priceCents,
    currency: row.currency,
    paidCents: row.paidCents,
    dueCents: row.dueCents,
    toPlayersCents: row.toPlayersCents ?? undefined,
    cancelReason: row.cancelReason,
    matchId: row.matchId,
    countsTowardLimit: row.customerId === null,
    hasStarted: row.startAt <= now,
    ...timesOf(row.timezone, row.startAt, row.endAt),
    ...deadline,
    canCancel: deadline.canCancel && row.status === 'confirmed',
  };
}

const selectUpcoming = statement<{ userId: string; now: Date }>('select_upcoming_bookings')((db) =>
  selectBookings(db)
    .where(
      and(eq(bookings.userId, placeholder('userId')), isConfirmed, gt(bookings.endAt, placeholder('now'))),
    )
    .orderBy(bookings.startAt, bookings.id),
);

export async function listUpcomingBookings(services: Services, user: Me) {
  const now = services.now();
  const rows = await selectUpcoming(services.database.db, { userId: user.id, now });
  return rows.map((row) => toBooking(row, now));
}
