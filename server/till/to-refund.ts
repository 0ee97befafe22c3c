import { sql } from 'drizzle-orm';
import type { ToRefund } from '../../src/types/api/till';
import { sumOf } from '../../src/types/rules/money';
import type { StaffRead } from '../centres/staff-read';
import { placeholder, statement } from '../db/database';
import { bookings } from '../db/schema';
import { reservationsWhere } from '../desk/reservations';
import { toPage } from '../http/paging';

const PAGE_SIZE = 50;

const isToRefund = sql`centre_id = ${placeholder('centreId')} and due_cents < 0`;

const selectTotals = statement<{ centreId: string }>('select_to_refund_totals')((db) =>
  db
    .select({
      currency: bookings.currency,
      cents: sql`-sum(due_cents)`.mapWith(Number),
      count: sql<number>`count(*)::int`,
    })
    .from(bookings)
    .where(isToRefund)
    .groupBy(bookings.currency)
    .orderBy(bookings.currency),
);

const readPage = reservationsWhere<{ centreId: string; afterStart: Date; afterId: string }>(
  'select_to_refund',
  sql`bookings.id = any(array(select id from bookings where ${isToRefund}
    and (start_at, id) > (${placeholder('afterStart')}::timestamptz, ${placeholder('afterId')})
    order by start_at, id limit ${sql.raw(String(PAGE_SIZE + 1))}))`,
);

/** The bookings of any day on which more was paid than is charged, oldest first. */
export async function listToRefund({ db, now, centre }: StaffRead, cursor = '0.'): Promise<ToRefund> {
  const totals = await selectTotals(db, { centreId: centre.id });
  const [start, afterId = ''] = cursor.split('.');
  const from = { centreId: centre.id, afterStart: new Date(Number(start)), afterId };
  const rows = totals.length > 0 ? await readPage(db, { centre, now }, from) : [];
  return {
    ...toPage(rows, PAGE_SIZE, (last) => `${Date.parse(last.startAt)}.${last.id}`),
    count: sumOf(totals, ({ count }) => count),
    totals,
  };
}
