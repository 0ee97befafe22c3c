import { and, eq, isNull, sql } from 'drizzle-orm';
import { statement } from '../db/database';
import { notifications } from '../db/schema';
import { toUser } from '../live/hints';
import type { Write } from '../writes/write';

type AboutMatch = { bookingId: string; matchId: string };
type AboutPlace = AboutMatch & { playerId: string; guestCount: number };

type Event =
  | ({ type: 'player_joined' | 'player_left' | 'guests_changed' } & AboutPlace)
  | ({ type: 'player_removed' | 'match_cancelled' } & AboutMatch)
  | ({ type: 'invite' | 'chat_message'; playerId: string } & AboutMatch)
  | { type: 'friend_request' | 'friend_accepted'; playerId: string }
  | { type: 'booking_cancelled'; bookingId: string; matchId: string | null };

const NOTHING = { bookingId: null, matchId: null, playerId: null, guestCount: 0 };
const { placeholder } = sql;

const insertNotification = statement('insert_notification', (db) =>
  db.insert(notifications).values({
    userId: placeholder('userId'),
    type: placeholder('type'),
    bookingId: placeholder('bookingId'),
    matchId: placeholder('matchId'),
    playerId: placeholder('playerId'),
    guestCount: placeholder('guestCount'),
    createdAt: placeholder('now'),
  }),
);

const deleteUnreadLike = statement('delete_unread_like', (db) =>
  db
    .delete(notifications)
    .where(
      and(
        eq(notifications.userId, placeholder('userId')),
        isNull(notifications.readAt),
        eq(notifications.type, placeholder('type')),
        eq(notifications.matchId, placeholder('matchId')),
        eq(notifications.playerId, placeholder('playerId')),
      ),
    ),
);

/** Written with its cause, so that there is never one without the other. */
export async function notify({ tx, now, hint }: Write, userIds: string[], event: Event) {
  for (const userId of userIds) {
    const values = { ...NOTHING, ...event, userId, now: now() };
    if (event.type === 'guests_changed') await deleteUnreadLike(tx, values);
    await insertNotification(tx, values);
  }
  hint(userIds.map(toUser), { topic: 'notifications' });
}
