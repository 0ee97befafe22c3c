import { sql } from 'drizzle-orm';
import type { SettlementState } from '../../src/types/desk-rules';
import { ONE_ROW, only, statement, type Db } from '../db/database';
import { epochMs, packed } from '../db/packed';
import { spanValues } from '../schedule/occupancy';
import type { Period } from './range';

const { placeholder } = sql;

/** A booking belongs to the day on which it starts, as in the diary. */
export const soldInSpan = sql`bookings.centre_id = ${placeholder('centreId')} and bookings.status = 'confirmed'
  and bookings.start_at >= ${placeholder('from')}::timestamptz and bookings.start_at < ${placeholder('to')}::timestamptz`;

const amounts = packed(
  { currency: sql`currency`, state: sql`settlement`, cents: sql`cents`, count: sql`count` },
  sql`from (select currency, settlement, sum(price_cents) as cents, count(*) as count
    from bookings where ${soldInSpan} group by 1, 2) amounts`,
  ({ state, cents, count, ...row }) => ({
    ...row,
    state: state as SettlementState,
    cents: Number(cents),
    count: Number(count),
  }),
);

const changes = sql`${placeholder('changes')}::timestamptz[]`;

// Between two changes of the clock or the hours, bookings of one length that are whole weeks apart fill the same hours.
// So a year comes back as a few hundred spans, each standing for `count` bookings.
const weeklySpans = packed(
  { start: epochMs(sql`first_start`), end: epochMs(sql`first_end`), count: sql`count` },
  sql`from (select min(start_at) as first_start, min(end_at) as first_end, count(*) as count
    from bookings where ${soldInSpan}
    group by width_bucket(start_at, ${changes}), width_bucket(end_at, ${changes}),
      start_at - date_bin('7 days', start_at, 'epoch'), end_at - start_at) spans`,
  ({ start, end, count }) => ({ start: Number(start), end: Number(end), count: Number(count) }),
);

const selectSold = statement('select_sold', (db) => db.select({ amounts, weeklySpans }).from(ONE_ROW));

export const readSold = async (db: Db, { centre, span }: Period, instants: number[]) =>
  only(
    await selectSold(db, {
      ...spanValues(centre.id, span),
      changes: `{${instants.map((instant) => new Date(instant).toISOString()).join()}}`,
    }),
  );
