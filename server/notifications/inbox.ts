import { and, count, desc, eq, isNull, lt, lte, sql } from 'drizzle-orm';
import type { Page } from '../../src/types/api/common';
import type { Notification } from '../../src/types/api/notifications';
import type { Me } from '../../src/types/api/users';
import { MAX_UNREAD_COUNT } from '../../src/types/limits';
import { sessionColumns } from '../bookings/view';
import { only, statement } from '../db/database';
import { bookings, centres, notifications, pitches } from '../db/schema';
import { toPage } from '../http/paging';
import type { Services } from '../services';
import { timesOf } from '../time';
import { shownName } from '../users/names';

const PAGE_SIZE = 20;
const { placeholder } = sql;

const isOwn = eq(notifications.userId, placeholder('userId'));
const isUnread = and(isOwn, isNull(notifications.readAt));

const selectPage = statement('select_notifications', (db) =>
  db
    .select({
      notification: notifications,
      ...sessionColumns,
      bookerId: bookings.userId,
      reason: bookings.cancelReason,
      playerName: sql<
        string | null
      >`(select ${shownName} from users where users.id = notifications.player_id)`,
    })
    .from(notifications)
    .innerJoin(bookings, eq(bookings.id, notifications.bookingId))
    .innerJoin(centres, eq(centres.id, bookings.centreId))
    .innerJoin(pitches, eq(pitches.id, bookings.pitchId))
    .where(and(isOwn, lt(notifications.id, placeholder('before'))))
    .orderBy(desc(notifications.id))
    .limit(PAGE_SIZE + 1),
);

const countUnreadRows = statement('count_unread', (db) =>
  db
    .select({ count: count() })
    .from(
      db
        .select({ userId: notifications.userId })
        .from(notifications)
        .where(isUnread)
        .limit(MAX_UNREAD_COUNT)
        .as('unread'),
    ),
);

const updateRead = statement('mark_read', (db) =>
  db
    .update(notifications)
    .set({ readAt: sql`${placeholder('now')}` })
    .where(and(isUnread, lte(notifications.id, placeholder('upToId')))),
);

export async function listNotifications(
  { database }: Services,
  user: Me,
  before = Number.MAX_SAFE_INTEGER,
): Promise<Page<Notification>> {
  const rows = await selectPage(database.db, { userId: user.id, before });
  const all = rows.map(
    ({
      notification: { id, type, bookingId, matchId, playerId, guestCount, createdAt, readAt },
      ...row
    }) => ({
      id: String(id),
      type,
      createdAt: createdAt.toISOString(),
      readAt: readAt?.toISOString() ?? null,
      payload: {
        bookingId,
        matchId,
        guestCount,
        playerId,
        isOwnBooking: row.bookerId === user.id,
        centreName: row.centreName,
        pitchName: row.pitchName,
        playerName: row.playerName,
        reason: type === 'booking_cancelled' ? row.reason : null,
        ...timesOf(row.timezone, row.startAt, row.endAt),
      },
    }),
  );
  return toPage(all as Notification[], PAGE_SIZE, ({ id }) => id);
}

export const countUnread = async ({ database }: Services, user: Me) =>
  only(await countUnreadRows(database.db, { userId: user.id }));

/** `upToId` spares what arrived after the list was shown. */
export async function markRead({ database, now }: Services, user: Me, upToId = Number.MAX_SAFE_INTEGER) {
  await updateRead(database.db, { userId: user.id, upToId, now: now() });
}
