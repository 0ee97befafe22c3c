import { index, integer, pgTable, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, serialId } from './columns';
import { guestNames, matchKey } from './matches';
import { userKey } from './users';

// Written under the match's lock, so the ids give the order of its waiting list.
export const matchWaiters = pgTable(
  'match_waiters',
  {
    id: serialId(),
    matchId: matchKey().notNull(),
    userId: userKey().notNull(),
    guestCount: integer('guest_count').notNull(),
    guestNames: guestNames(),
    // Lets Home find what a player waits for without reading the past.
    matchStartAt: instant('match_start_at').notNull(),
  },
  (waiter) => [
    uniqueIndex('match_waiters_match').on(waiter.matchId, waiter.userId),
    index('match_waiters_user').on(waiter.userId, waiter.matchStartAt),
  ],
);
