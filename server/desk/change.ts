// What staff change on a booking, besides its time.
import { eq, inArray } from 'drizzle-orm';
import type { ReservationChanges } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import type { SettlementState } from '../../src/types/desk-rules';
import { requireStaffOf } from '../auth/roles';
import { lockBookingAs, lockHeldBookings, readBookingAsStaff, type HeldBooking } from '../bookings/access';
import { hintBookings } from '../bookings/hints';
import { requirePayable } from '../centres/pitches';
import { bookings, series } from '../db/schema';
import { repriceMatch } from '../matches/follow-booking';
import { invalidField, Refusal } from '../refusal';
import { hintDesk, hintOccupancy } from '../schedule/hints';
import type { Write } from '../writes/write';
import { findOrAddCustomer, forgetUnusedCustomers, lockAddressee } from './customers';
import { readReservation } from './reservations';
import { lockFollowing } from './series';

/** Marking it as it already is keeps who marked it first. */
export async function settleBooking(w: Write, staff: Me, id: string, state: SettlementState) {
  const booking = await lockBookingAs(w.tx, staff, id);
  requireStaffOf(staff, booking.centreId);
  if (state !== booking.settlement) {
    if (booking.status !== 'confirmed' && state !== 'unpaid')
      throw new Refusal('too_late', 'This booking was cancelled, so there is nothing to settle.');
    await w.tx
      .update(bookings)
      .set({ settlement: state, settledById: staff.id, settledAt: w.now() })
      .where(eq(bookings.id, id));
    hintDesk(w, booking.centreId);
  }
  return readReservation(w.tx, w.now(), staff, id);
}

/** A match stays with the account that holds its booking. */
function requireNoMatchLost(held: HeldBooking[], userId: string | null) {
  if (held.some((booking) => booking.matchId && booking.userId !== userId))
    throw invalidField(
      'customer',
      'Its player has made a match on this booking, so the email cannot change.',
    );
}

/** What has been taken at the desk changes only when staff say so. */
async function reprice(w: Write, held: HeldBooking[], priceCents: number) {
  const repriced = held.filter((booking) => booking.priceCents !== priceCents);
  if (repriced.some(({ settlement }) => settlement === 'cash' || settlement === 'card'))
    throw invalidField('priceCents', 'This has been paid. Mark it unpaid before you change the price.');
  for (const { id, matchId } of repriced) if (matchId) await repriceMatch(w, id);
}

export async function changeBooking(w: Write, staff: Me, id: string, changes: ReservationChanges) {
  const { tx } = w;
  const { customer, note, priceCents } = changes;
  const booking = await readBookingAsStaff(tx, staff, id);
  const { centreId } = booking;
  if (!booking.customerId && (customer || (priceCents ?? booking.priceCents) !== booking.priceCents))
    throw invalidField(
      customer ? 'customer' : 'priceCents',
      'A booking made in the app keeps its player and price.',
    );
  if (!customer && note === undefined && priceCents === undefined)
    return readReservation(tx, w.now(), staff, id);

  const { email, userId } = await lockAddressee(tx, customer?.email ?? null);
  const seriesId = changes.following ? booking.seriesId : null;
  const ids = [id, ...(seriesId ? await lockFollowing(tx, seriesId, booking) : [])];
  const holder = customer && {
    userId,
    customerId: await findOrAddCustomer(w, centreId, { ...customer, email }),
  };
  const held = await lockHeldBookings(tx, ids);
  if (holder) requireNoMatchLost(held, userId);
  if (priceCents !== undefined) {
    requirePayable(priceCents, booking.currency, 'priceCents');
    await reprice(w, held, priceCents);
    if (seriesId) await tx.update(series).set({ priceCents }).where(eq(series.id, seriesId));
  }

  await tx
    .update(bookings)
    .set({ ...holder, note, priceCents })
    .where(inArray(bookings.id, ids));
  if (holder) {
    await forgetUnusedCustomers(
      tx,
      held.flatMap(({ customerId }) => (customerId === holder.customerId ? [] : (customerId ?? []))),
    );
    hintOccupancy(w, centreId);
    hintBookings(
      w,
      held.map((one) => ({ ...one, userId })),
    );
  }
  hintDesk(w, centreId);
  hintBookings(w, held);
  return readReservation(tx, w.now(), staff, id);
}
