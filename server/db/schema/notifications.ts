import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import type { NotificationType } from '../../../src/types/api/notifications';
import { bookingKey } from './bookings';
import { instant, key, serialId } from './columns';
import { matchKey } from './matches';
import { userKey } from './users';

// Ids alone. Names are looked up when the list is read, so none outlives its account.
const notice = () => ({
  id: serialId(),
  userId: userKey().notNull(),
  type: text('type').$type<NotificationType>().notNull(),
  bookingId: bookingKey(),
  matchId: matchKey(),
  playerId: userKey('player_id'),
  guestCount: integer('guest_count').notNull(),
  followingCount: integer('following_count'),
  wasStartAt: instant('was_start_at'),
});

export const notifications = pgTable(
  'notifications',
  { ...notice(), createdAt: instant('created_at').notNull(), readAt: instant('read_at') },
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

// How many notifications one mailbox has caused one player, in the hour from the first. The key is a hash of the two.
export const rations = pgTable('rations', {
  key: key('key').primaryKey(),
  used: integer('used').notNull(),
  endsAt: instant('ends_at').notNull(),
});

// Those beyond their ration: the latest of each matter.
export const heldNotifications = pgTable(
  'held_notifications',
  {
    ...notice(),
    matter: key('matter').notNull(),
    ration: key('ration').notNull(),
    heldUntil: instant('held_until').notNull(),
  },
  (held) => [uniqueIndex('held_notifications_matter').on(held.userId, held.matter)],
);
