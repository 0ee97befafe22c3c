import { and, eq, isNull, sql } from 'drizzle-orm';
import { only, statement, together } from '../db/database';
import { notifications } from '../db/schema';
import { toUser } from '../live/hints';
import type { Write } from '../writes/write';
import { EMAILED, emailNotification } from './email';
import { pushNotification } from './push';

type AboutMatch = { bookingId: string; matchId: string };
type AboutPlace = AboutMatch & { playerId: string; guestCount: number };

type Event =
  | ({ type: 'player_joined' | 'player_left' | 'guests_changed' } & AboutPlace)
  | ({ type: 'player_removed' | 'match_cancelled' } & AboutMatch)
  | ({ type: 'place_free' | 'match_available' | 'reminder' | 'short_of_players' } & AboutMatch)
  | ({ type: 'waitlist_joined'; guestCount?: number } & AboutMatch)
  | ({ type: 'invite' | 'chat_message' | 'organiser_changed'; playerId: string } & AboutMatch)
  | { type: 'friend_request' | 'friend_accepted'; playerId: string }
  | { type: 'booking_cancelled'; bookingId: string; matchId: string | null; followingCount?: number }
  | { type: 'customer_left' | 'booking_made'; bookingId: string; followingCount: number }
  | {
      type: 'booking_moved';
      bookingId: string;
      matchId: string | null;
      wasStartAt?: Date;
      followingCount?: number;
    };

const NOTHING = {
  bookingId: null,
  matchId: null,
  playerId: null,
  guestCount: 0,
  followingCount: null,
  wasStartAt: null,
};
const { placeholder } = sql;

const insertNotification = statement('insert_notification', (db) =>
  db
    .insert(notifications)
    .values({
      userId: placeholder('userId'),
      type: placeholder('type'),
      bookingId: placeholder('bookingId'),
      matchId: placeholder('matchId'),
      playerId: placeholder('playerId'),
      guestCount: placeholder('guestCount'),
      followingCount: placeholder('followingCount'),
      wasStartAt: sql`${placeholder('wasStartAt')}`,
      createdAt: placeholder('now'),
    })
    .returning({ id: notifications.id }),
);

const deleteUnreadLike = statement('delete_unread_like', (db) =>
  db
    .delete(notifications)
    .where(
      and(
        eq(notifications.userId, placeholder('userId')),
        isNull(notifications.readAt),
        eq(notifications.type, placeholder('type')),
        sql`(${placeholder('matchId')}::text is null or ${notifications.matchId} = ${placeholder('matchId')})`,
        sql`(${placeholder('playerId')}::text is null or ${notifications.playerId} = ${placeholder('playerId')})`,
      ),
    )
    .returning({ id: notifications.id }),
);

/** Takes back a user's unread notifications of a type, about a match, a player or both. No push follows. */
export async function retract(
  { tx, hint }: Write,
  userId: string,
  like: { type: Event['type']; matchId?: string; playerId?: string },
) {
  const retracted = await deleteUnreadLike(tx, { ...NOTHING, ...like, userId });
  if (retracted.length > 0) hint([toUser(userId)], { topic: 'notifications' });
}

/** Only the latest of these is news. */
const REPLACING: Event['type'][] = ['guests_changed', 'place_free', 'reminder', 'short_of_players'];
const isReplacing = (event: Event): event is Event & AboutMatch => REPLACING.includes(event.type);

async function notifyOne(w: Write, userId: string, event: Event) {
  if (isReplacing(event)) await retract(w, userId, event);
  const { id: notificationId } = only(
    await insertNotification(w.tx, { ...NOTHING, ...event, userId, now: w.now() }),
  );
  if (w.settings.oneSignal) w.enqueue(pushNotification, { notificationId });
  if (EMAILED.includes(event.type)) w.enqueue(emailNotification, { notificationId });
}

/** Written with its cause, so that there is never one without the other. So are the jobs that deliver it. */
export async function notify(w: Write, userIds: string[], event: Event) {
  await together(...userIds.map((userId) => notifyOne(w, userId, event)));
  w.hint(userIds.map(toUser), { topic: 'notifications' });
}
