import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Centre } from '../../src/types/api/centres';
import type { Separator } from '../../src/types/api/report';
import type { SettlementState } from '../../src/types/desk-rules';
import type { DateRange } from '../../src/types/report-rules';
import { only, statement, type Db } from '../db/database';
import { epochMs } from '../db/packed';
import { holderEmail, holderName, joinHolder } from '../desk/holders';
import { totalsOf } from '../desk/totals';
import { spanValues } from '../schedule/occupancy';
import { MINUTE_MS, openingDayAt } from '../time';
import { shownName } from '../users/names';
import { periodOf, type Period } from './range';
import { soldInSpan } from './sold';
import { asAmount, asText, toLines } from './spreadsheet';

export const ROWS_PER_PAGE = 500;

const selectPage = statement('select_csv_page', (db) =>
  db
    .select({
      id: sql<string>`bookings.id`,
      start: epochMs(sql`bookings.start_at`).mapWith(Number),
      end: epochMs(sql`bookings.end_at`).mapWith(Number),
      pitchName: sql<string>`(select name from pitches where id = bookings.pitch_id)`,
      name: holderName,
      phone: sql<string | null>`customers.phone`,
      email: holderEmail,
      isDesk: sql<boolean>`bookings.customer_id is not null`,
      cents: sql`bookings.price_cents`.mapWith(Number),
      currency: sql<string>`bookings.currency`,
      state: sql<SettlementState>`bookings.settlement`,
      settledBy: sql<string | null>`(select ${shownName} from users where id = bookings.settled_by_id)`,
      note: sql<string | null>`bookings.note`,
    })
    .from(
      sql`(select * from bookings where ${soldInSpan}
        and (start_at > ${sql.placeholder('from')} or id > ${sql.placeholder('afterId')})
        order by start_at, id limit ${sql.raw(String(ROWS_PER_PAGE))}) bookings ${joinHolder}`,
    )
    .orderBy(sql`bookings.start_at, bookings.id`),
);
type Row = Awaited<ReturnType<typeof selectPage>>[number];

const HEADINGS = [
  'Centre',
  'Opening day',
  'Date',
  'Start',
  'End',
  'Minutes',
  'Pitch',
  'Customer',
  'Phone',
  'Email',
  'Booked at',
  'Price',
  'Collected',
  'Currency',
  'Payment',
  'Marked by',
  'Note',
  'Booking id',
];

const PAYMENTS: Record<SettlementState, string> = {
  unpaid: 'Not paid',
  cash: 'Cash',
  card: 'Card',
  waived: 'Waived',
  no_show: 'No-show',
};

function cellsOf({ centre, onClock }: Period, row: Row, separator: Separator) {
  const clock = (instant: number) => new Date(onClock(instant)).toISOString();
  const start = clock(row.start);
  const { bookedCents, collectedCents } = only(totalsOf([row]));
  return [
    asText(centre.name),
    openingDayAt(centre, new Date(row.start)).date,
    start.slice(0, 10),
    start.slice(11, 16),
    clock(row.end).slice(11, 16),
    (row.end - row.start) / MINUTE_MS,
    ...[row.pitchName, row.name, row.phone, row.email].map(asText),
    row.isDesk ? 'Desk' : 'App',
    asAmount(bookedCents, separator),
    asAmount(collectedCents, separator),
    row.currency,
    PAYMENTS[row.state],
    asText(row.settledBy),
    asText(row.note),
    row.id,
  ];
}

async function* linesOf(db: Db, centres: Centre[], range: DateRange, separator: Separator) {
  yield toLines([HEADINGS], separator, { isStart: true });
  for (const centre of centres) {
    const period = periodOf(centre, range);
    for (let after: Pick<Row, 'start' | 'id'> | undefined = { start: period.span.start, id: '' }; after;) {
      const rest = spanValues(centre.id, { ...period.span, start: after.start });
      const rows: Row[] = await selectPage(db, { ...rest, afterId: after.id });
      yield toLines(
        rows.map((row) => cellsOf(period, row, separator)),
        separator,
      );
      after = rows[ROWS_PER_PAGE - 1];
      // The embedded database answers without a turn of the event loop.
      await letOthersRun();
    }
  }
}

/** The confirmed bookings, read a page at a time and only as fast as the client takes them. */
export const csvOf = (db: Db, centres: Centre[], range: DateRange, separator: Separator) =>
  Readable.from(linesOf(db, centres, range, separator), { objectMode: false });
