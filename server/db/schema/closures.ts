import { sql } from 'drizzle-orm';
import { check, date, index, pgTable, text } from 'drizzle-orm/pg-core';
import { bookingKey } from './bookings';
import { centreKey } from './centres';
import { instant, key, span } from './columns';

export const closures = pgTable(
  'closures',
  {
    id: key('id').primaryKey(),
    centreId: centreKey().notNull(),
    fromDate: date('from_date').notNull(),
    toDate: date('to_date').notNull(),
    // Those opening days as instants, renewed when the centre's hours or zone change.
    ...span(),
    // When it was made, if its first day had begun. The hours before that were open.
    closedAt: instant('closed_at'),
    // Null closes every pitch, those added later too.
    pitchIds: text('pitch_ids').array(),
    reason: text('reason').notNull(),
  },
  (closure) => [
    index('closures_centre').on(closure.centreId, closure.endAt),
    check('closures_dates', sql`to_date >= from_date`),
  ],
);

// The bookings that a closure cancelled and whose customers the app could not tell. Reopening leaves them here.
export const callersToRing = pgTable(
  'callers_to_ring',
  {
    bookingId: bookingKey().primaryKey(),
    centreId: centreKey().notNull(),
    endAt: instant('end_at').notNull(),
  },
  (caller) => [index('callers_to_ring_centre').on(caller.centreId, caller.endAt)],
);
