import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { LEVELS } from '../../../src/types/rules/limits';
import { bookingKey } from './bookings';
import { centreKey } from './centres';
import { instant, key, money, span } from './columns';
import { userKey } from './users';

// A match repeats its booking's centre and times, so that one index serves a search. `moveMatches` keeps every copy right.
export const matches = pgTable(
  'matches',
  {
    id: key('id').primaryKey(),
    bookingId: bookingKey().notNull(),
    centreId: centreKey().notNull(),
    organiserId: userKey('organiser_id').notNull(),
    ...span(),
    level: text('level', { enum: LEVELS }).notNull(),
    listed: boolean('listed').notNull(),
    capacity: integer('capacity').notNull(),
    occupied: integer('occupied').notNull(),
    shareCode: key('share_code').notNull().unique(),
    cancelledAt: instant('cancelled_at'),
    cancelledBy: text('cancelled_by', { enum: ['organiser', 'centre'] }),
    // Shared by the matches that "same again" has made of one another: the id of the first.
    runId: key('run_id'),
    // The hashes of the mailboxes whose players were removed, until the match is over.
    removedMailboxes: text('removed_mailboxes').array().notNull().default([]),
  },
  (match) => [
    index('matches_booking').on(match.bookingId),
    uniqueIndex('matches_live')
      .on(match.bookingId)
      .where(sql`cancelled_at is null`),
    index('matches_listed_at_centre')
      .on(match.centreId, match.startAt, match.id)
      .where(sql`listed and cancelled_at is null`),
    index('matches_listed')
      .on(match.startAt, match.id)
      .where(sql`listed and cancelled_at is null`),
    index('matches_end').on(match.endAt),
    index('matches_run')
      .on(match.runId, match.endAt)
      .where(sql`run_id is not null and cancelled_at is null`),
    index('matches_with_removals')
      .on(match.endAt)
      .where(sql`removed_mailboxes <> '{}'`),
    check('matches_capacity', sql`occupied between 1 and capacity`),
  ],
);
export const matchKey = () => key('match_id').references(() => matches.id);

export const guestNames = () => text('guest_names').array().notNull().default([]);

export const matchPlayers = pgTable(
  'match_players',
  {
    matchId: matchKey().notNull(),
    userId: userKey().notNull(),
    guestCount: integer('guest_count').notNull(),
    guestNames: guestNames(),
    // What they have handed the organiser, less what they got back.
    tickedCents: money('ticked_cents').notNull().default(0),
    // What the centre had taken under no name when they handed the match over.
    frontedCents: money('fronted_cents').notNull().default(0),
    status: text('status', { enum: ['joined', 'left', 'removed'] }).notNull(),
    joinedAt: instant('joined_at').notNull(),
    // The joins before the latest that still count toward the hourly limit.
    earlierJoins: jsonb('earlier_joins').$type<number[]>(),
    // Lets Home find a player's upcoming matches without reading the past ones.
    matchEndAt: instant('match_end_at').notNull(),
  },
  (player) => [
    primaryKey({ columns: [player.matchId, player.userId] }),
    index('match_players_user').on(player.userId, player.matchEndAt),
  ],
);

// Every invite that was ever sent, since its notification can be tapped after the invite has gone.
export const pastInvites = pgTable(
  'past_invites',
  {
    toUserId: userKey('to_user_id').notNull(),
    matchId: matchKey().notNull(),
    fromUserId: userKey('from_user_id').notNull(),
  },
  (invite) => [primaryKey({ columns: [invite.toUserId, invite.matchId, invite.fromUserId] })],
);
