import { sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import type { SeriesTerm } from '../../../src/types/rules/desk';
import { BOOKING_STATUSES } from '../../../src/types/rules/limits';
import { centreKey, pitchKey } from './centres';
import { instant, key, money, notedForIds, span } from './columns';
import { customers } from './customers';
import { series } from './series';
import { userKey } from './users';

// A custom migration adds the constraint that confirmed bookings of a pitch never overlap.
export const bookings = pgTable(
  'bookings',
  {
    id: key('id').primaryKey(),
    pitchId: pitchKey().notNull(),
    centreId: centreKey().notNull(),
    // Null for a caller who has no account.
    userId: userKey(),
    ...span(),
    // The one on which it starts, under the hours that held when it was placed or moved.
    openingDay: date('opening_day').notNull(),
    status: text('status', { enum: BOOKING_STATUSES }).notNull(),
    priceCents: money('price_cents').notNull(),
    currency: text('currency').notNull(),
    cancelReason: text('cancel_reason'),
    createdAt: instant('created_at').notNull(),
    // A booking with a customer was made at the desk.
    customerId: key('customer_id').references(() => customers.id),
    seriesId: key('series_id').references(() => series.id),
    // Its week of the series, and the index of its pitch in the series' list. Neither changes when it is moved.
    seriesWeek: integer('series_week'),
    seriesLane: integer('series_lane'),
    ownTerms: text('own_terms').array().$type<SeriesTerm[]>().notNull().default([]),
    note: text('note'),
    notedForIds: notedForIds(),
    // How much of it staff put outside the hours themselves, which is no clash.
    outsideMinutes: integer('outside_minutes').notNull().default(0),
    // Calendars take an event with a higher count as the newer.
    moveCount: integer('move_count').notNull().default(0),
    // Its player can cancel for a while after the last move.
    movedAt: instant('moved_at'),
    // The sum of its entries, which a trigger keeps.
    paidCents: money('paid_cents').notNull().default(0),
    // The most that the centre keeps of what was paid, once it is waived or cancelled.
    keptCents: money('kept_cents').notNull().default(0),
    isWaived: boolean('is_waived').notNull().default(false),
    isNoShow: boolean('is_no_show').notNull().default(false),
    // Its charge, less what was paid.
    dueCents: money('due_cents')
      .notNull()
      .generatedAlwaysAs(
        sql`case when status <> 'confirmed' then least(kept_cents, paid_cents)
          when is_waived then least(kept_cents, paid_cents, price_cents) else price_cents end - paid_cents`,
      ),
    // Who last marked it, or took or refunded money, and when.
    settledById: userKey('settled_by_id'),
    settledAt: instant('settled_at'),
    createdById: userKey('created_by_id'),
    cancelledById: userKey('cancelled_by_id'),
    cancelledAt: instant('cancelled_at'),
    // A desk booking stands when its account is deleted or suspended.
    leftAccountAt: instant('left_account_at'),
    // Of those that one step was about, the first has their number and the rest 0: one line of the feed.
    createdCount: integer('created_count').notNull().default(1),
    cancelledCount: integer('cancelled_count').notNull().default(0),
    leftAccountCount: integer('left_account_count').notNull().default(0),
  },
  (booking) => [
    index('bookings_centre')
      .on(booking.centreId, booking.startAt)
      .where(sql`status = 'confirmed'`),
    index('bookings_day')
      .on(booking.centreId, booking.openingDay)
      .where(sql`status = 'confirmed'`),
    index('bookings_to_refund')
      .on(booking.centreId, booking.startAt, booking.id)
      .where(sql`due_cents < 0`),
    index('bookings_to_refund_by_user')
      .on(booking.userId)
      .where(sql`due_cents < 0`),
    index('bookings_user').on(booking.userId, booking.endAt),
    index('bookings_customer')
      .on(booking.customerId, booking.endAt)
      .where(sql`customer_id is not null`),
    index('bookings_series')
      .on(booking.seriesId, booking.startAt)
      .where(sql`series_id is not null`),
    index('bookings_missed_by_user')
      .on(booking.userId, booking.centreId)
      .where(sql`is_no_show`),
    index('bookings_missed_by_customer')
      .on(booking.customerId)
      .where(sql`is_no_show`),
    index('bookings_created')
      .on(booking.centreId, booking.createdAt, booking.id)
      .where(sql`created_count > 0`),
    index('bookings_cancelled')
      .on(booking.centreId, booking.cancelledAt, booking.id)
      .where(sql`cancelled_count > 0`),
    index('bookings_left_account')
      .on(booking.centreId, booking.leftAccountAt, booking.id)
      .where(sql`left_account_count > 0`),
    index('bookings_noted_for')
      .using('gin', booking.notedForIds)
      .where(sql`noted_for_ids is not null`),
    check('bookings_paid', sql`paid_cents >= 0`),
    check('bookings_span', sql`end_at > start_at`),
    check('bookings_holder', sql`user_id is not null or customer_id is not null`),
  ],
);
export const bookingKey = () => key('booking_id').references(() => bookings.id);

// Time on a pitch that staff keep from being booked. The screens and the API call it a block.
export const blackouts = pgTable(
  'blocks',
  {
    id: key('id').primaryKey(),
    pitchId: pitchKey().notNull(),
    centreId: centreKey().notNull(),
    ...span(),
    // A note of the staff's, or else the booking that was cancelled for it.
    reason: text('reason'),
    bookingId: bookingKey(),
  },
  (blackout) => [
    index('blocks_centre').on(blackout.centreId, blackout.endAt),
    check('blocks_span', sql`end_at > start_at`),
  ],
);
