import { eq } from 'drizzle-orm';
import type { BookingLedger, Payer } from '../../src/types/api/till';
import type { Me } from '../../src/types/api/users';
import { readBookingAsStaff } from '../bookings/access';
import { placeholder, statement, type Db } from '../db/database';
import { ledgerEntries } from '../db/schema';
import { readAdjustmentsOf } from '../ledger/adjustments';
import { accountsOf, type Account } from '../matches/shares';
import { readMatchesOf, type MatchRow } from '../matches/view';
import { momentOf } from '../time';
import { selectEntries, toEntry, type NamedEntry } from './entry-view';
import { refundableOf } from './payments';

const selectOfBooking = statement<{ id: string }>('select_named_entries_of_booking')((db) =>
  selectEntries(db)
    .where(eq(ledgerEntries.bookingId, placeholder('id')))
    .orderBy(ledgerEntries.id),
);

export const readNamedEntries = (db: Db, bookingId: string) => selectOfBooking(db, { id: bookingId });

function payersOf(bookerId: string | null, match: MatchRow | undefined, entries: NamedEntry[]) {
  const payers = new Map<string, Payer>();
  function add(userId: string, name: string, account?: Account) {
    const paidAtCentreCents = refundableOf(entries, userId);
    const dueCents = account?.dueCents ?? -paidAtCentreCents;
    payers.set(userId, {
      userId,
      name,
      shareCents: account?.shareCents ?? 0,
      dueCents: Math.max(0, dueCents),
      paidAtCentreCents,
      overpaidCents: Math.min(paidAtCentreCents, Math.max(0, -dueCents)),
      isBooker: userId === bookerId,
    });
  }
  for (const account of match ? accountsOf(match) : [])
    if (account.status === 'joined' || account.paidAtCentreCents > 0)
      add(account.userId, account.displayName, account);
  for (const { payerId, payerName } of entries)
    if (payerId && payerName && !payers.has(payerId)) add(payerId, payerName);
  return [...payers.values()];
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
    payers: payersOf(booking.userId, match, entries),
  };
}
