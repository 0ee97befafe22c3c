import { index, pgTable } from 'drizzle-orm/pg-core';
import { centreKey } from './centres';
import { key } from './columns';

// Staff who have not signed in yet. Their account takes this id, so a list read before that still names them.
export const pendingStaff = pgTable(
  'pending_staff',
  { id: key('id').primaryKey(), email: key('email').notNull().unique(), centreId: centreKey().notNull() },
  (member) => [index('pending_staff_centre').on(member.centreId)],
);
