import { sql } from 'drizzle-orm';
import { ONE_ROW, only, placeholder, statement, type Db } from '../db/database';
import { epochMs } from '../db/packed';
import { listOfRows } from '../db/rows';
import { amountColumns, dayValues, soldOnTheDays, type DayValues } from '../ledger/totals';
import type { Repeated } from './heat-map';
import type { Period } from './range';

const changes = sql`${placeholder('changes')}::timestamptz[]`;

// Between two changes of the clock, bookings of one length that are whole weeks apart fill the same hours.
// So a year comes back as a few hundred spans, each standing for `count` bookings.
const weeklySpans = listOfRows<Repeated>(
  { date: sql`first_day`, start: epochMs(sql`first_start`), end: epochMs(sql`first_end`), count: sql`count` },
  sql`from (select min(opening_day) as first_day, min(start_at) as first_start, min(end_at) as first_end, count(*) as count
    from bookings where ${soldOnTheDays}
    group by width_bucket(start_at, ${changes}), width_bucket(end_at, ${changes}), (opening_day - date '2000-01-01') % 7,
      start_at - date_bin('7 days', start_at, 'epoch'), end_at - start_at) spans`,
);

const selectSold = statement<DayValues & { changes: string }>('select_sold')((db) =>
  db.select({ ...amountColumns, weeklySpans }).from(ONE_ROW),
);

export const readSold = async (db: Db, { centre, range, clockChanges }: Period) =>
  only(
    await selectSold(db, {
      ...dayValues(centre.id, range),
      changes: `{${clockChanges.map((instant) => new Date(instant).toISOString()).join()}}`,
    }),
  );
