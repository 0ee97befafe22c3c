import { eq, sql } from 'drizzle-orm';
import type { BookingLedger, Payer } from '../../src/types/api/till';
import type { Me } from '../../src/types/api/users';
import { readBookingAsStaff } from '../bookings/access';
import { statement, type Db } from '../db/database';
import { ledgerEntries } from '../db/schema';
import { readAdjustmentsOf } from '../ledger/adjustments';
import { accountsOf } from '../matches/shares';
import { readMatchesOf, type MatchRow } from '../matches/view';
import { momentOf } from '../time';
import { selectEntries, toEntry, type NamedEntry } from './entry-view';
import { refundableOf } from './payments';

const selectOfBooking = statement('select_named_entries_of_booking', (db) =>
  selectEntries(db)
    .where(eq(ledgerEntries.bookingId, sql.placeholder('id')))
    .orderBy(ledgerEntries.id),
);

export const readNamedEntries = (db: Db, bookingId: string) => selectOfBooking(db, { id: bookingId });

function payersOf(match: MatchRow | undefined, entries: NamedEntry[]): Payer[] {
  const payers = new Map<string, Omit<Payer, 'paidAtCentreCents'>>();
  for (const { userId, displayName: name, status, shareCents, dueCents } of match ? accountsOf(match) : [])
    if (status === 'joined')
      payers.set(userId, { userId, name, shareCents, dueCents: Math.max(0, dueCents) });
  for (const { payerId: userId, payerName: name } of entries)
    if (userId && name && !payers.has(userId))
      payers.set(userId, { userId, name, shareCents: 0, dueCents: 0 });
  return [...payers.values()].map((payer) => ({
    ...payer,
    paidAtCentreCents: refundableOf(entries, payer.userId),
  }));
}

export async function readBookingLedger(db: Db, staff: Me, id: string): Promise<BookingLedger> {
  const booking = await readBookingAsStaff(db, staff, id);
  const [entries, adjustments, [match]] = await Promise.all([
    readNamedEntries(db, id),
    readAdjustmentsOf(db, id),
    readMatchesOf(db, [booking]),
  ]);
  return {
    entries: entries.map((row) => toEntry(row, booking.timezone)),
    adjustments: adjustments.map((row) => ({
      ...row,
      ...momentOf(booking.timezone, row.madeAt),
      id: String(row.id),
    })),
    payers: payersOf(match, entries),
  };
}
