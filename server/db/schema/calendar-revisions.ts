import { integer, pgTable } from 'drizzle-orm/pg-core';
import { key } from './columns';

/**
 * How often something that calendars show has changed, other than by a move. Triggers count it: for a centre,
 * its name, its address and its pitches' names; for a booking, the match that its event links to.
 */
export const calendarRevisions = pgTable('calendar_revisions', {
  /** A centre's or a booking's. */
  id: key('id').primaryKey(),
  count: integer('count').notNull(),
});
