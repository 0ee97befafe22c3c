// The one way that money is recorded.
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { sumOf } from '../../src/types/rules/money';
import { vatIn, type PaymentMethod } from '../../src/types/rules/till';
import { ONE_ROW, placeholder, statement, type Db } from '../db/database';
import { insertOfRows } from '../db/rows';
import { ledgerEntries } from '../db/schema';
import type { Write } from '../writes/write';
import type { Till } from './days';

type StoredEntry = typeof ledgerEntries.$inferSelect;

export type NewLine = Pick<StoredEntry, 'bookingId' | 'amountCents' | 'currency' | 'method'> &
  Partial<Pick<StoredEntry, 'payerId' | 'matchId' | 'undoesId' | 'vatPercent'>>;

const insertion = insertOfRows(ledgerEntries, [
  'centreId',
  'bookingId',
  'amountCents',
  'currency',
  'method',
  'vatPercent',
  'vatCents',
  'openingDay',
  'madeAt',
  'takenById',
  'payerId',
  'matchId',
  'undoesId',
]);
const insertEntries = statement<{ rows: string }>('insert_entries')((db) =>
  db
    .with(db.$with('inserted', {}).as(insertion))
    .select({ done: sql`1` })
    .from(ONE_ROW),
);

/** Needs the bookings locked and the till open. A line has today's VAT rate, unless it mends an earlier one. */
export async function appendEntries(
  { tx, now }: Write,
  { centre, tillDate }: Till,
  staff: Me,
  lines: NewLine[],
) {
  const made = { centreId: centre.id, openingDay: tillDate, madeAt: now(), takenById: staff.id };
  const rows = lines.map(({ vatPercent = centre.vatPercent, ...line }) => ({
    ...line,
    ...made,
    vatPercent,
    vatCents: vatIn(line.amountCents, line.currency, vatPercent),
  }));
  await insertEntries(tx, { rows: JSON.stringify(rows) });
}

export const isUndone = sql<boolean>`exists (select from ledger_entries undo where undo.undoes_id = ledger_entries.id)`;

/** The method of the last payment that stands, as SQL over `bookings`. */
export const lastMethod = sql<PaymentMethod | null>`case when bookings.paid_cents > 0 then (
  select method from ledger_entries where booking_id = bookings.id and amount_cents > 0 and undoes_id is null
    and not ${isUndone} order by id desc limit 1) end`;

const selectOfBooking = statement<{ bookingId: string }>('select_entries_of_booking')((db) =>
  db
    .select({ ...getTableColumns(ledgerEntries), isUndone })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.bookingId, placeholder('bookingId')))
    .orderBy(ledgerEntries.id),
);

/** Oldest first. */
export const readEntriesOf = (db: Db, bookingId: string) => selectOfBooking(db, { bookingId });
export type EntryRow = Awaited<ReturnType<typeof readEntriesOf>>[number];

export const oppositeOf = (entry: EntryRow): NewLine => ({
  ...entry,
  amountCents: -entry.amountCents,
  undoesId: entry.id,
});

/** What someone has paid under their own name, less what went back to them. */
export const paidBy = (entries: Pick<EntryRow, 'payerId' | 'amountCents'>[], payerId: string) =>
  sumOf(entries, (entry) => (entry.payerId === payerId ? entry.amountCents : 0));
