import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { centreKey } from './centres';
import { instant, key } from './columns';
import { matchKey } from './matches';
import { userKey } from './users';

// "I can play", with a row for each of its centres. The local times read as 2027-03-28T19:00.
export const availabilities = pgTable(
  'availabilities',
  {
    id: key('id').notNull(),
    centreId: centreKey().notNull(),
    userId: userKey().notNull(),
    localFrom: key('local_from').notNull(),
    localTo: key('local_to').notNull(),
    startAt: instant('start_at').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (availability) => [
    primaryKey({ columns: [availability.id, availability.centreId] }),
    index('availabilities_centre').on(availability.centreId, availability.expiresAt),
    index('availabilities_user').on(availability.userId),
    index('availabilities_expiry').on(availability.expiresAt),
  ],
);

// The start is part of the key, so that a match that has moved is reminded of again.
export const sentReminders = pgTable(
  'sent_reminders',
  {
    startAt: instant('start_at').notNull(),
    matchId: matchKey().notNull(),
    type: text('type', { enum: ['reminder', 'short_of_players'] }).notNull(),
  },
  (sent) => [primaryKey({ columns: [sent.startAt, sent.matchId, sent.type] })],
);

export const calendarFeeds = pgTable('calendar_feeds', {
  userId: userKey().primaryKey(),
  secret: key('secret').notNull().unique(),
});
