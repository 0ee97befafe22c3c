import { eq } from 'drizzle-orm';
import type { Notification } from '../../src/types/api/notifications';
import type { Db } from '../db/database';
import { bookings, centres, notifications, pitches, smallPhotoUrl, users } from '../db/schema';
import { deadlineOf, timesOf } from '../time';
import { shownName } from '../users/names';

export const selectNotifications = (db: Db) =>
  db
    .select({
      id: notifications.id,
      userId: notifications.userId,
      type: notifications.type,
      bookingId: notifications.bookingId,
      matchId: notifications.matchId,
      playerId: notifications.playerId,
      guestCount: notifications.guestCount,
      followingCount: notifications.followingCount,
      wasStartAt: notifications.wasStartAt,
      createdAt: notifications.createdAt,
      readAt: notifications.readAt,
      playerName: shownName,
      playerPhotoUrl: smallPhotoUrl,
      bookerId: bookings.userId,
      centreId: bookings.centreId,
      customerId: bookings.customerId,
      reason: bookings.cancelReason,
      startAt: bookings.startAt,
      endAt: bookings.endAt,
      movedAt: bookings.movedAt,
      priceCents: bookings.priceCents,
      currency: bookings.currency,
      centreName: centres.name,
      timezone: centres.timezone,
      pitchName: pitches.name,
      pitchFormat: pitches.format,
    })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.playerId))
    .leftJoin(bookings, eq(bookings.id, notifications.bookingId))
    .leftJoin(centres, eq(centres.id, bookings.centreId))
    .leftJoin(pitches, eq(pitches.id, bookings.pitchId));

type Row = Awaited<ReturnType<typeof selectNotifications>>[number];

function deadlineIn(row: Row, timezone: string, startAt: Date) {
  const { canCancel: _then, ...deadline } = deadlineOf(
    timezone,
    startAt.getTime(),
    row.createdAt,
    row.movedAt,
  );
  return deadline;
}

/** What only one type says. */
function particularsOf(row: Row, timezone: string, startAt: Date) {
  const { type, wasStartAt, followingCount } = row;
  const following = followingCount ? { followingCount } : undefined;
  if (type === 'booking_moved') {
    const was = wasStartAt && timesOf(timezone, wasStartAt, wasStartAt);
    const isOwn = row.bookerId === row.userId;
    const couldCancel = row.movedAt && row.movedAt < startAt && isOwn;
    return {
      was: was && { localDate: was.localDate, localStart: was.localStart },
      pitchFormat: row.pitchFormat,
      // A booking that has since gone to someone else has their price.
      price: isOwn || row.matchId ? { cents: row.priceCents, currency: row.currency } : undefined,
      deadline: couldCancel ? deadlineIn(row, timezone, startAt) : undefined,
      ...following,
    };
  }
  if (type === 'customer_left')
    return { centreId: row.centreId, customerId: row.customerId, followingCount: followingCount ?? 0 };
  if (type === 'organiser_changed') return { isYou: row.playerId === row.userId };
  if (type === 'short_of_players') return deadlineIn(row, timezone, startAt);
  return following;
}

function payloadOf(row: Row) {
  const { playerId, playerName, playerPhotoUrl, timezone, startAt, endAt } = row;
  const player = playerId ? { playerId, playerName, playerPhotoUrl } : { playerName: null };
  if (!timezone || !startAt || !endAt) return player;
  return Object.assign(timesOf(timezone, startAt, endAt), player, particularsOf(row, timezone, startAt), {
    bookingId: row.bookingId,
    matchId: row.matchId,
    guestCount: row.guestCount,
    isOwnBooking: row.bookerId === row.userId,
    centreName: row.centreName,
    pitchName: row.pitchName,
    reason: row.type === 'booking_cancelled' ? row.reason : null,
  });
}

/** Each type has the columns that its payload needs, since `notify` takes no event without them. */
export const toNotification = (row: Row) =>
  ({
    id: String(row.id),
    type: row.type,
    payload: payloadOf(row),
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  }) as Notification;
