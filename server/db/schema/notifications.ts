import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import type { NotificationType } from '../../../src/types/api/notifications';
import { bookingKey } from './bookings';
import { instant, serialId } from './columns';
import { matchKey } from './matches';
import { userKey } from './users';

// Holds ids alone. Names are looked up when the list is read, so none outlives its account.
export const notifications = pgTable(
  'notifications',
  {
    id: serialId(),
    userId: userKey().notNull(),
    type: text('type').$type<NotificationType>().notNull(),
    bookingId: bookingKey(),
    matchId: matchKey(),
    playerId: userKey('player_id'),
    guestCount: integer('guest_count').notNull(),
    followingCount: integer('following_count'),
    wasStartAt: instant('was_start_at'),
    createdAt: instant('created_at').notNull(),
    readAt: instant('read_at'),
  },
  (notification) => [
    index('notifications_user').on(notification.userId, notification.id),
    index('notifications_unread')
      .on(notification.userId, notification.type)
      .where(sql`read_at is null`),
    // A player hears of each match once.
    index('notifications_available')
      .on(notification.matchId, notification.userId)
      .where(sql`type = 'match_available'`),
  ],
);
