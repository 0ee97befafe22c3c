// An entry as staff and the accountant see it.
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Entry } from '../../src/types/api/till';
import { holderName } from '../customers/holders';
import type { Db } from '../db/database';
import { bookings, customers, ledgerEntries, pitches, users } from '../db/schema';
import { isUndone } from '../ledger/entries';
import { momentOf, timesOf } from '../time';
import { nameOfUser } from '../users/names';

export const selectEntries = (db: Db) =>
  db
    .select({
      ...getTableColumns(ledgerEntries),
      isUndone,
      byName: nameOfUser(sql`ledger_entries.taken_by_id`),
      payerName: nameOfUser(sql`ledger_entries.payer_id`),
      customerName: holderName,
      pitchName: pitches.name,
      startAt: bookings.startAt,
      endAt: bookings.endAt,
    })
    .from(ledgerEntries)
    .innerJoin(bookings, eq(bookings.id, ledgerEntries.bookingId))
    .innerJoin(pitches, eq(pitches.id, bookings.pitchId))
    .leftJoin(users, eq(users.id, bookings.userId))
    .leftJoin(customers, eq(customers.id, bookings.customerId));

export type NamedEntry = Awaited<ReturnType<typeof selectEntries>>[number];

export const kindOf = ({ undoesId, amountCents }: NamedEntry): Entry['kind'] =>
  undoesId !== null ? 'undo' : amountCents > 0 ? 'payment' : 'refund';

export const toEntry = (row: NamedEntry, timezone: string): Entry => ({
  id: String(row.id),
  bookingId: row.bookingId,
  kind: kindOf(row),
  amountCents: row.amountCents,
  currency: row.currency,
  method: row.method,
  vatPercent: row.vatPercent,
  vatCents: row.vatCents,
  date: row.openingDay,
  byName: row.byName,
  payerId: row.payerId,
  payerName: row.payerName,
  undoesId: row.undoesId === null ? null : String(row.undoesId),
  isUndone: row.isUndone,
  customerName: row.customerName,
  booking: Object.assign(timesOf(timezone, row.startAt, row.endAt), { pitchName: row.pitchName }),
  ...momentOf(timezone, row.madeAt),
});
