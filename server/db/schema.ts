import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { BOOKING_STATUSES, LEVELS, NOTIFICATION_TYPES, PITCH_FORMATS } from '../../src/types/limits';

// Keys compare byte by byte, which is faster than by language and the same on every server.
const key = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
const instant = (name: string) => timestamp(name, { withTimezone: true });
const span = () => ({ startAt: instant('start_at').notNull(), endAt: instant('end_at').notNull() });
const serialId = () => bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity();

export const centres = pgTable('centres', {
  id: key('id').primaryKey(),
  name: text('name').notNull(),
  addressText: text('address_text').notNull(),
  lat: doublePrecision('lat').notNull(),
  lng: doublePrecision('lng').notNull(),
  timezone: text('timezone').notNull(),
  currency: text('currency').notNull(),
  openTime: text('open_time').notNull(),
  closeTime: text('close_time').notNull(),
  slotMinutes: integer('slot_minutes').notNull(),
});
const centreKey = (name = 'centre_id') => key(name).references(() => centres.id);

export const users = pgTable(
  'users',
  {
    id: key('id').primaryKey(),
    authId: key('auth_id'),
    email: key('email'),
    displayName: text('display_name'),
    level: text('level', { enum: LEVELS }),
    favouriteCentreId: centreKey('favourite_centre_id'),
    staffCentreId: centreKey('staff_centre_id'),
    createdAt: instant('created_at').notNull(),
    deletedAt: instant('deleted_at'),
  },
  // The unique indexes are partial so that clearing these columns never blocks a foreign key check.
  (user) => [
    uniqueIndex('users_auth_id')
      .on(user.authId)
      .where(sql`auth_id is not null`),
    uniqueIndex('users_email')
      .on(user.email)
      .where(sql`email is not null`),
    index('users_staff')
      .on(user.staffCentreId)
      .where(sql`staff_centre_id is not null`),
  ],
);
const userKey = (name = 'user_id') => key(name).references(() => users.id);

export const pitches = pgTable(
  'pitches',
  {
    id: key('id').primaryKey(),
    centreId: centreKey().notNull(),
    name: text('name').notNull(),
    format: text('format', { enum: PITCH_FORMATS }).notNull(),
    pricePerSlotCents: integer('price_per_slot_cents').notNull(),
    active: boolean('active').notNull(),
  },
  (pitch) => [index('pitches_centre').on(pitch.centreId)],
);
const pitchKey = () => key('pitch_id').references(() => pitches.id);

// One row. Triggers in a custom migration renew it with each change to a centre or a pitch.
export const catalogue = pgTable('catalogue', { revision: uuid('revision').notNull().defaultRandom() });

// A custom migration adds the constraint that confirmed bookings of a pitch never overlap.
export const bookings = pgTable(
  'bookings',
  {
    id: key('id').primaryKey(),
    pitchId: pitchKey().notNull(),
    centreId: centreKey().notNull(),
    userId: userKey().notNull(),
    ...span(),
    status: text('status', { enum: BOOKING_STATUSES }).notNull(),
    priceCents: integer('price_cents').notNull(),
    currency: text('currency').notNull(),
    cancelReason: text('cancel_reason'),
    createdAt: instant('created_at').notNull(),
  },
  (booking) => [
    index('bookings_centre')
      .on(booking.centreId, booking.startAt)
      .where(sql`status = 'confirmed'`),
    index('bookings_user').on(booking.userId, booking.endAt),
    check('bookings_span', sql`end_at > start_at`),
  ],
);
const bookingKey = () => key('booking_id').references(() => bookings.id);

export const blocks = pgTable(
  'blocks',
  {
    id: key('id').primaryKey(),
    pitchId: pitchKey().notNull(),
    centreId: centreKey().notNull(),
    ...span(),
    reason: text('reason').notNull(),
  },
  (block) => [
    index('blocks_centre').on(block.centreId, block.endAt),
    check('blocks_span', sql`end_at > start_at`),
  ],
);

// A match repeats its booking's centre and times, which never change, so that one index serves a search.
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
  },
  (match) => [
    uniqueIndex('matches_live')
      .on(match.bookingId)
      .where(sql`cancelled_at is null`),
    index('matches_listed_at_centre')
      .on(match.centreId, match.startAt, match.id)
      .where(sql`listed and cancelled_at is null`),
    index('matches_listed')
      .on(match.startAt, match.id)
      .where(sql`listed and cancelled_at is null`),
    check('matches_capacity', sql`occupied between 1 and capacity`),
  ],
);
const matchKey = () => key('match_id').references(() => matches.id);

export const matchPlayers = pgTable(
  'match_players',
  {
    matchId: matchKey().notNull(),
    userId: userKey().notNull(),
    guestCount: integer('guest_count').notNull(),
    status: text('status', { enum: ['joined', 'left', 'removed'] }).notNull(),
    joinedAt: instant('joined_at').notNull(),
    // Lets Home find a player's upcoming matches without reading the past ones.
    matchEndAt: instant('match_end_at').notNull(),
  },
  (player) => [
    primaryKey({ columns: [player.matchId, player.userId] }),
    index('match_players_user').on(player.userId, player.matchEndAt),
  ],
);

// Holds ids alone. Names are looked up when the list is read, so none outlives its account.
export const notifications = pgTable(
  'notifications',
  {
    id: serialId(),
    userId: userKey().notNull(),
    type: text('type', { enum: NOTIFICATION_TYPES }).notNull(),
    bookingId: bookingKey().notNull(),
    matchId: matchKey(),
    playerId: userKey('player_id'),
    guestCount: integer('guest_count').notNull(),
    createdAt: instant('created_at').notNull(),
    readAt: instant('read_at'),
  },
  (notification) => [
    index('notifications_user').on(notification.userId, notification.id),
    index('notifications_unread')
      .on(notification.userId)
      .where(sql`read_at is null`),
  ],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: key('email_hash').primaryKey(),
  salt: text('salt').notNull(),
  codeHash: text('code_hash').notNull(),
  wrongTries: integer('wrong_tries').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

export const attempts = pgTable(
  'attempts',
  { id: serialId(), subjectHash: key('subject_hash').notNull(), expiresAt: instant('expires_at').notNull() },
  (attempt) => [index('attempts_subject').on(attempt.subjectHash, attempt.expiresAt)],
);

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: key('id').primaryKey(),
    userId: userKey().notNull(),
    // Kept only until Firebase has removed that user.
    authId: key('auth_id'),
    requestedAt: instant('requested_at').notNull(),
    completedAt: instant('completed_at'),
  },
  (request) => [
    index('deletion_requests_open')
      .on(request.requestedAt)
      .where(sql`completed_at is null`),
  ],
);
