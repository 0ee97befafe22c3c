import { date, jsonb, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import type { Week } from '../../../src/types/hours-rules';
import { centreKey } from './centres';

// A centre's hours and active pitches up to an opening day, after which they changed.
export const earlierOpenings = pgTable(
  'earlier_openings',
  {
    centreId: centreKey().notNull(),
    lastDate: date('last_date').notNull(),
    days: jsonb('days').$type<Week>().notNull(),
    pitchIds: jsonb('pitch_ids').$type<string[]>().notNull(),
  },
  (opening) => [primaryKey({ columns: [opening.centreId, opening.lastDate] })],
);
