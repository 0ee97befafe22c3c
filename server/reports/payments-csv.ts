import { sql } from 'drizzle-orm';
import { METHOD_NAMES, paymentsCsvNameOf } from '../../src/types/rules/till';
import { placeholder, statement } from '../db/database';
import { ledgerEntries } from '../db/schema';
import { dayValues, takenOnTheDays, type DayValues } from '../ledger/totals';
import { kindOf, selectEntries, type NamedEntry } from '../till/entry-view';
import { timesOf } from '../time';
import { clockCells, ROWS_PER_PAGE, type Sheet } from './csv';
import { asAmount, asText } from './spreadsheet';

const selectPage = statement<DayValues & { afterId: number }>('select_payments_csv_page')((db) =>
  selectEntries(db)
    .where(
      sql`ledger_entries.id = any(array(select id from ledger_entries where ${takenOnTheDays}
        and (opening_day, id) > (${placeholder('firstDay')}::date, ${placeholder('afterId')}::bigint)
        order by opening_day, id limit ${sql.raw(String(ROWS_PER_PAGE))}))`,
    )
    .orderBy(ledgerEntries.openingDay, ledgerEntries.id),
);

const KINDS = { payment: 'Payment', refund: 'Refund', undo: 'Correction' };

/** A row for each entry, for the accountant. */
export const PAYMENTS: Sheet<NamedEntry> = {
  nameOf: paymentsCsvNameOf,
  headings: [
    'Centre',
    'Opening day',
    'Date',
    'Time',
    'Type',
    'Method',
    'Net',
    'VAT',
    'Gross',
    'Currency',
    'Rate (%)',
    'Customer',
    'Paid by',
    'Taken by',
    'Pitch',
    'Booking date',
    'Booking start',
    'Booking id',
    'Entry',
    'Corrects entry',
  ],

  readPage: (db, { centre, range }, after) =>
    selectPage(db, {
      ...dayValues(centre.id, { ...range, from: after?.openingDay ?? range.from }),
      afterId: after?.id ?? 0,
    }),

  cellsOf(period, row, separator) {
    const { amountCents, vatCents, vatPercent } = row;
    const { localDate, localStart } = timesOf(period.centre.timezone, row.startAt, row.startAt);
    return [
      asText(period.centre.name),
      row.openingDay,
      ...clockCells(period, row.madeAt),
      KINDS[kindOf(row)],
      METHOD_NAMES[row.method],
      ...[amountCents - vatCents, vatCents, amountCents].map((cents) => asAmount(cents, separator)),
      row.currency,
      vatPercent === null ? '' : asAmount(vatPercent * 100, separator),
      ...[row.customerName, row.payerName, row.byName, row.pitchName].map(asText),
      localDate,
      localStart,
      row.bookingId,
      row.id,
      row.undoesId,
    ];
  },
};
