import { date, jsonb, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import type { Week } from '../../../src/types/rules/hours';
import { centreKey } from './centres';

// A centre's hours and open pitches up to an opening day, after which they changed. A hidden centre has none.
export const earlierOpenings = pgTable(
  'earlier_openings',
  {
    centreId: centreKey().notNull(),
    lastDate: date('last_date').notNull(),
    days: jsonb('days').$type<Week>().notNull(),
    pitchIds: jsonb('pitch_ids').$type<string[]>().notNull(),
    // When pitches were closed or hidden during the next day, by id, in epoch milliseconds.
    closedAt: jsonb('closed_at').$type<Record<string, number>>().notNull().default({}),
  },
  (opening) => [primaryKey({ columns: [opening.centreId, opening.lastDate] })],
);
