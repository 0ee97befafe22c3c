// A custom migration makes these tables append-only, keeps entries off a closed day,
// and adds each entry to its booking's `paid_cents`. They hold ids and no names.
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { ADJUSTMENT_KINDS, PAYMENT_METHODS } from '../../../src/types/rules/till';
import { bookingKey } from './bookings';
import { centreKey } from './centres';
import { instant, money, percent } from './columns';
import { matchKey } from './matches';
import { userKey } from './users';

// Entries and adjustments are numbered together, so the numbers tell which was made last.
export const ledgerOrder = pgSequence('ledger_order');
const inLedgerOrder = () =>
  bigint('id', { mode: 'number' })
    .primaryKey()
    .default(sql`nextval('ledger_order')`);

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: inLedgerOrder(),
    centreId: centreKey().notNull(),
    bookingId: bookingKey().notNull(),
    // Below zero, money left the till.
    amountCents: money('amount_cents').notNull(),
    currency: text('currency').notNull(),
    method: text('method', { enum: PAYMENT_METHODS }).notNull(),
    vatPercent: percent('vat_percent'),
    vatCents: money('vat_cents').notNull(),
    openingDay: date('opening_day').notNull(),
    madeAt: instant('made_at').notNull(),
    // Null is for money that no member of staff handled.
    takenById: userKey('taken_by_id'),
    payerId: userKey('payer_id'),
    // The match whose share the payer paid. A booking can outlive a match and get another.
    matchId: matchKey(),
    undoesId: bigint('undoes_id', { mode: 'number' }).references((): AnyPgColumn => ledgerEntries.id),
  },
  (entry) => [
    index('ledger_entries_day').on(entry.centreId, entry.openingDay, entry.id),
    index('ledger_entries_booking').on(entry.bookingId, entry.id),
    uniqueIndex('ledger_entries_undone')
      .on(entry.undoesId)
      .where(sql`undoes_id is not null`),
    check('ledger_entries_amount', sql`amount_cents <> 0`),
  ],
);

// What staff changed about a booking's charge or attendance, without money changing hands.
export const adjustments = pgTable(
  'adjustments',
  {
    id: inLedgerOrder(),
    bookingId: bookingKey().notNull(),
    kind: text('kind', { enum: ADJUSTMENT_KINDS }).notNull(),
    fromCents: money('from_cents'),
    cents: money('cents'),
    madeAt: instant('made_at').notNull(),
    madeById: userKey('made_by_id'),
  },
  (adjustment) => [index('adjustments_booking').on(adjustment.bookingId)],
);

export const dayCloses = pgTable(
  'day_closes',
  {
    centreId: centreKey().notNull(),
    openingDay: date('opening_day').notNull(),
    currency: text('currency').notNull(),
    floatCents: money('float_cents').notNull(),
    countedCashCents: money('counted_cash_cents').notNull(),
    differenceCents: money('difference_cents').notNull(),
    closedAt: instant('closed_at').notNull(),
    closedById: userKey('closed_by_id').notNull(),
  },
  (close) => [primaryKey({ columns: [close.centreId, close.openingDay] })],
);
