// What staff change on a booking, besides its time.
import { eq, inArray } from 'drizzle-orm';
import type { ReservationChanges } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import { lockHeldBookings, readBookingAsStaff, type HeldBooking } from '../bookings/access';
import { repriceBookings } from '../bookings/change';
import { hintBookings } from '../bookings/hints';
import { bookings, series } from '../db/schema';
import { repriceMatches } from '../matches/follow-booking';
import { invalidField } from '../refusal';
import { hintDesk, hintOccupancy } from '../schedule/hints';
import type { Write } from '../writes/write';
import { findOrAddCustomer, forgetUnusedCustomers, lockAddressee } from './customers';
import { readReservation } from './reservations';
import { lockFollowing } from './series';

/** A match stays with the account that holds its booking. */
function requireNoMatchLost(held: HeldBooking[], userId: string | null) {
  if (held.some((booking) => booking.matchId && booking.userId && booking.userId !== userId))
    throw invalidField(
      'customer',
      'Its player has made a match on this booking, so the email cannot change.',
    );
}

export async function changeBooking(w: Write, staff: Me, id: string, changes: ReservationChanges) {
  const { tx } = w;
  const { customer, note, priceCents } = changes;
  const booking = await readBookingAsStaff(tx, staff, id);
  const { centreId } = booking;
  if (!booking.customerId && customer)
    throw invalidField('customer', 'A booking made in the app keeps its player.');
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
    // A series that was extended after the centre changed its currency has weeks in both.
    const { currency } = booking;
    const inCurrency = held.filter((one) => one.currency === currency);
    await repriceMatches(w, await repriceBookings(w, staff, inCurrency, priceCents));
    if (seriesId) await tx.update(series).set({ priceCents, currency }).where(eq(series.id, seriesId));
  }

  if (holder || note !== undefined)
    await tx
      .update(bookings)
      .set({ ...holder, note })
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
