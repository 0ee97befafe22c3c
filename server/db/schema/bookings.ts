import { sql } from 'drizzle-orm';
import { check, index, pgTable, text } from 'drizzle-orm/pg-core';
import { BOOKING_STATUSES } from '../../../src/types/limits';
import { centreKey, pitchKey } from './centres';
import { instant, key, money, span } from './columns';
import { userKey } from './users';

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
    priceCents: money('price_cents').notNull(),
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
export const bookingKey = () => key('booking_id').references(() => bookings.id);

export const blocks = pgTable(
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
  (block) => [
    index('blocks_centre').on(block.centreId, block.endAt),
    check('blocks_span', sql`end_at > start_at`),
  ],
);
