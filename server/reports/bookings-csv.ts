import { sql } from 'drizzle-orm';
import { csvNameOf } from '../../src/types/rules/reports';
import { METHOD_NAMES } from '../../src/types/rules/till';
import { holderEmail, holderName, joinHolder } from '../customers/holders';
import { placeholder, statement } from '../db/database';
import { bookings } from '../db/schema';
import { stateOf } from '../desk/reservations';
import { lastMethod } from '../ledger/entries';
import { dayValues, soldOnTheDays, type DayValues } from '../ledger/totals';
import { minutesOf } from '../time';
import { nameOfUser } from '../users/names';
import { clockCells, ROWS_PER_PAGE, type Sheet } from './csv';
import { asAmount, asText } from './spreadsheet';

const selectPage = statement<DayValues & { afterStart: Date; afterId: string }>('select_csv_page')((db) =>
  db
    .select({
      id: sql<string>`bookings.id`,
      openingDay: sql<string>`bookings.opening_day::text`,
      startAt: sql`bookings.start_at`.mapWith(bookings.startAt),
      endAt: sql`bookings.end_at`.mapWith(bookings.endAt),
      pitchName: sql<string>`(select name from pitches where id = bookings.pitch_id)`,
      name: holderName,
      phone: sql<string | null>`customers.phone`,
      email: holderEmail,
      isDesk: sql<boolean>`bookings.customer_id is not null`,
      priceCents: sql`bookings.price_cents`.mapWith(Number),
      paidCents: sql`bookings.paid_cents`.mapWith(Number),
      dueCents: sql`bookings.due_cents`.mapWith(Number),
      currency: sql<string>`bookings.currency`,
      isNoShow: sql<boolean>`bookings.is_no_show`,
      isWaived: sql<boolean>`bookings.is_waived`,
      lastMethod,
      settledBy: nameOfUser(sql`bookings.settled_by_id`),
      note: sql<string | null>`bookings.note`,
    })
    .from(
      sql`(select * from bookings where ${soldOnTheDays}
        and (opening_day, start_at, id) > (${placeholder('firstDay')}::date, ${placeholder('afterStart')}::timestamptz, ${placeholder('afterId')})
        order by opening_day, start_at, id limit ${sql.raw(String(ROWS_PER_PAGE))}) bookings ${joinHolder}`,
    )
    .orderBy(sql`bookings.opening_day, bookings.start_at, bookings.id`),
);
type Row = Awaited<ReturnType<typeof selectPage>>[number];

const STATES = { ...METHOD_NAMES, unpaid: 'Not paid', waived: 'Waived', no_show: 'No-show' };

function paymentOf(row: Row) {
  const state = stateOf(row);
  return state === 'unpaid' && row.paidCents > 0 ? 'Part paid' : STATES[state];
}

/** A row for each confirmed booking. */
export const BOOKINGS: Sheet<Row> = {
  nameOf: csvNameOf,
  headings: [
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
  ],

  readPage: (db, { centre, range }, after) =>
    selectPage(db, {
      ...dayValues(centre.id, { ...range, from: after?.openingDay ?? range.from }),
      afterStart: after?.startAt ?? new Date(0),
      afterId: after?.id ?? '',
    }),

  cellsOf: (period, row, separator) => [
    asText(period.centre.name),
    row.openingDay,
    ...clockCells(period, row.startAt),
    clockCells(period, row.endAt)[1],
    minutesOf(row),
    ...[row.pitchName, row.name, row.phone, row.email].map(asText),
    row.isDesk ? 'Desk' : 'App',
    asAmount(row.priceCents, separator),
    asAmount(row.paidCents, separator),
    row.currency,
    paymentOf(row),
    asText(row.settledBy),
    asText(row.note),
    row.id,
  ],
};
