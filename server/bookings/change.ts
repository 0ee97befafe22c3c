// The one way each that a locked booking is moved, repriced and marked, whoever asks.
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import type { BookingMark } from '../../src/types/rules/till';
import type { CentreRow } from '../centres/centres';
import { requirePayable } from '../centres/pitches';
import { only } from '../db/database';
import { anyOf, updateOfRows } from '../db/rows';
import { bookings } from '../db/schema';
import { recordAdjustments } from '../ledger/adjustments';
import { idsOf } from '../lists';
import { hintDesk, hintOccupancy } from '../schedule/hints';
import type { Write } from '../writes/write';
import { hintBookings } from './hints';
import { columnsOfPosition, type Position } from './place';
import type { BookingRow } from './view';

export type Changed = Pick<BookingRow, 'id' | 'centreId' | 'userId'>;

export const isAmong = (some: { id: string }[]) => eq(bookings.id, anyOf(idsOf(some)));

const relocation = updateOfRows(
  bookings,
  ['pitchId', 'startAt', 'endAt', 'openingDay', 'outsideMinutes', 'movedAt'],
  sql`move_count = move_count + 1, status = 'confirmed'`,
);

/** For confirmed bookings. */
export async function relocateBookings(
  w: Write,
  centre: CentreRow,
  moves: (Position & { booking: Changed })[],
) {
  const rows = moves.map((to) => ({ id: to.booking.id, ...columnsOfPosition(centre, to), movedAt: w.now() }));
  const moved = moves.map(({ booking }) => booking);
  // Overlaps are refused row by row, so all leave their places before one takes another's.
  if (moved.length > 1)
    await w.tx.update(bookings).set({ status: 'cancelled_by_centre' }).where(isAmong(moved));
  await w.tx.execute(relocation(rows));
  hintOccupancy(w, centre.id);
  hintBookings(w, moved);
}

type Priced = Changed & Pick<BookingRow, 'priceCents' | 'currency'>;

export interface NewPrice<Booking> {
  booking: Booking;
  priceCents: number;
}

const repricing = updateOfRows(bookings, ['priceCents']);

/** Returns those whose price was another. What was paid stays, so the difference is due or to refund. */
export async function repriceEach<Booking extends Priced>(w: Write, staff: Me, prices: NewPrice<Booking>[]) {
  const changes = prices.filter(({ booking, priceCents }) => booking.priceCents !== priceCents);
  const repriced = changes.map(({ booking }) => booking);
  if (repriced.length === 0) return repriced;
  for (const { booking, priceCents } of changes) requirePayable(priceCents, booking.currency, 'priceCents');
  await recordAdjustments(
    w,
    staff,
    changes.map(({ booking, priceCents }) => ({
      bookingId: booking.id,
      kind: 'price',
      fromCents: booking.priceCents,
      cents: priceCents,
    })),
  );
  await w.tx.execute(repricing(changes.map(({ booking, priceCents }) => ({ id: booking.id, priceCents }))));
  hintDesk(w, only(repriced).centreId);
  hintBookings(w, repriced);
  return repriced;
}

export const repriceBookings = <Booking extends Priced>(
  w: Write,
  staff: Me,
  held: Booking[],
  priceCents: number,
) =>
  repriceEach(
    w,
    staff,
    held.map((booking) => ({ booking, priceCents })),
  );

export const noteBookings = (
  { tx }: Write,
  noted: { id: string }[],
  note: string | null,
  notedForIds: string[] | SQL,
) => tx.update(bookings).set({ note, notedForIds }).where(isAmong(noted));

export const hasMark = (booking: Pick<BookingRow, 'isNoShow' | 'isWaived'>, mark: BookingMark) =>
  mark === 'no_show' ? booking.isNoShow : booking.isWaived;

type Adjusting = Exclude<Parameters<typeof recordAdjustments>[2][number]['kind'], 'price'>;

type Adjusted = Pick<BookingRow, 'id' | 'paidCents' | 'dueCents'>;

function effectOf(kind: Adjusting, { paidCents, dueCents }: Adjusted) {
  switch (kind) {
    case 'no_show':
    case 'no_show_undone':
      return { changes: { isNoShow: kind === 'no_show' } };
    case 'waived':
      return { changes: { isWaived: true, keptCents: paidCents }, cents: dueCents };
    case 'waived_undone':
      return { changes: { isWaived: false } };
    case 'fee':
      return { changes: { keptCents: paidCents }, cents: paidCents };
  }
}

/** Changes its attendance or its charge, and no entry. */
export async function adjustBooking(w: Write, staff: Me, booking: Adjusted, kind: Adjusting) {
  const { changes, cents } = effectOf(kind, booking);
  await recordAdjustments(w, staff, [{ bookingId: booking.id, kind, cents }]);
  await w.tx
    .update(bookings)
    .set({ ...changes, settledById: staff.id, settledAt: w.now() })
    .where(eq(bookings.id, booking.id));
}
