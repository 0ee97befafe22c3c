import { sql } from 'drizzle-orm';
import { check, date, index, pgTable, text } from 'drizzle-orm/pg-core';
import { centreKey } from './centres';
import { key, span } from './columns';

export const closures = pgTable(
  'closures',
  {
    id: key('id').primaryKey(),
    centreId: centreKey().notNull(),
    fromDate: date('from_date').notNull(),
    toDate: date('to_date').notNull(),
    // Those opening days as instants, renewed when the centre's hours or zone change.
    ...span(),
    // Null closes every pitch, those added later too.
    pitchIds: text('pitch_ids').array(),
    reason: text('reason').notNull(),
  },
  (closure) => [
    index('closures_centre').on(closure.centreId, closure.endAt),
    check('closures_dates', sql`to_date >= from_date`),
  ],
);
