// What staff change on a booking, besides its time.
import { inArray } from 'drizzle-orm';
import type { ChangedReservation, ReservationChanges } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import { readBookingAsStaff, type HeldBooking } from '../bookings/access';
import { repriceBookings } from '../bookings/change';
import { hintBookings } from '../bookings/hints';
import { requireAsShown } from '../bookings/shown';
import { bookings } from '../db/schema';
import { repriceMatches } from '../matches/follow-booking';
import { invalidField } from '../refusal';
import { hintDesk, hintOccupancy } from '../schedule/hints';
import type { Write } from '../writes/write';
import { tellOfBooked } from './book';
import { findOrAddCustomer, forgetUnusedCustomers, lockAddressee } from './customers';
import { EDITED_TERMS, lockFollowing, nameKept, sortOut, takingPriceOf } from './following';
import { readReservation } from './reservations';
import { lockSeries, noteEdit, withOwnTerms } from './series-terms';

/** A match stays with the account that holds its booking. */
function requireNoMatchLost(held: HeldBooking[], userId: string | null) {
  if (held.some((booking) => booking.matchId && booking.userId && booking.userId !== userId))
    throw invalidField(
      'customer',
      'Its player has made a match on this booking, so the email cannot change.',
    );
}

export async function changeBooking(
  w: Write,
  staff: Me,
  id: string,
  changes: ReservationChanges,
): Promise<ChangedReservation> {
  const { tx } = w;
  const { customer } = changes;
  const { centreId, customerId, seriesId, timezone } = await readBookingAsStaff(tx, staff, id);
  if (!customerId && customer) throw invalidField('customer', 'A booking made in the app keeps its player.');

  const { email, userId } = await lockAddressee(tx, customer?.email ?? null);
  const regular = seriesId === null ? undefined : await lockSeries(tx, seriesId);
  const isWithRest = regular !== undefined && changes.following === true;
  const typed = {
    holder: customer && { userId, customerId: await findOrAddCustomer(w, centreId, { ...customer, email }) },
    note: changes.note,
    priceCents: changes.priceCents,
  };
  const { first, rest } = await lockFollowing(tx, id, isWithRest);
  if (changes.shown) requireAsShown(await readBookingAsStaff(tx, staff, id), changes.shown);
  const { following, kept } = sortOut(rest, EDITED_TERMS);
  const held = [first, ...following];
  const edit = isWithRest ? withOwnTerms(typed, regular, first) : typed;
  const { holder, note, priceCents } = edit;

  if (holder) requireNoMatchLost(held, holder.userId);
  if (priceCents !== undefined)
    await repriceMatches(w, await repriceBookings(w, staff, takingPriceOf(first, following), priceCents));
  if (holder || note !== undefined) {
    const ids = held.map((one) => one.id);
    await tx
      .update(bookings)
      .set({ ...holder, note })
      .where(inArray(bookings.id, ids));
  }
  if (regular) await noteEdit(tx, regular, first, edit, isWithRest);
  if (holder) {
    await forgetUnusedCustomers(
      tx,
      held.flatMap((one) => (one.customerId === holder.customerId ? [] : (one.customerId ?? []))),
    );
    const given = held.filter((one) => one.userId !== holder.userId && one.status === 'confirmed');
    await tellOfBooked(w, staff, holder.userId, given);
    hintOccupancy(w, centreId);
    hintBookings(
      w,
      held.map((one) => ({ ...one, ...holder })),
    );
  }
  hintDesk(w, centreId);
  hintBookings(w, held);
  return { ...(await readReservation(tx, w.now(), staff, id)), kept: nameKept(timezone, kept) };
}
