// What staff change on a booking, besides its time.
import type { ChangedReservation, ReservationChanges } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import { readBookingAsStaff } from '../bookings/access';
import { noteBookings, repriceBookings } from '../bookings/change';
import { hintBookings } from '../bookings/hints';
import { giveBookings } from '../bookings/holder';
import { lockSeries, noteEdit, withOwnTerms } from '../bookings/series';
import { changeOfCustomer, refuseChanges, requireAsShown } from '../bookings/shown';
import { notedForAfterEdit } from '../bookings/staff-text';
import { lockAddressee } from '../customers/find-or-add';
import { accountOf, forgetUnusedCustomers, requireNoMatchLost } from '../customers/rows';
import { tellOfBooked, tellOfReassigned } from '../customers/tell';
import { repriceMatches } from '../matches/follow-booking';
import { invalidField } from '../refusal';
import { hintDesk, hintOccupancy } from '../schedule/hints';
import type { Write } from '../writes/write';
import { editCustomer, lockCustomerOf } from './edit-customer';
import { EDITED_TERMS, lockFollowing, nameKept, sortOut, takingPriceOf } from './following';
import { readReservation } from './reservations';

export async function changeBooking(
  w: Write,
  staff: Me,
  id: string,
  changes: ReservationChanges,
): Promise<ChangedReservation> {
  const { tx } = w;
  const { customer, customerId: pickedId, otherThanId, corrected } = changes;
  const { centreId, customerId, seriesId, timezone } = await readBookingAsStaff(tx, staff, id);
  if (!customerId && customer) throw invalidField('customer', 'A booking made in the app keeps its player.');
  if (!customer && pickedId !== undefined) throw invalidField('customer', 'Enter a name.');

  const addressee = await lockAddressee(tx, customer?.email ?? null);
  const regular = seriesId === null ? undefined : await lockSeries(tx, seriesId);
  const isWithRest = regular !== undefined && changes.following === true;
  const own = await lockCustomerOf(tx, id);
  if (own) refuseChanges([changeOfCustomer(changes.shown, own.id)]);
  const named =
    own &&
    customer &&
    (await editCustomer(
      w,
      own,
      { ...customer, ...addressee },
      { id, isWithRest, pickedId, otherThanId, corrected },
    ));
  const typed = { holder: named, note: changes.note, priceCents: changes.priceCents };
  const { first, rest } = await lockFollowing(tx, id, isWithRest);
  if (changes.shown) requireAsShown(await readBookingAsStaff(tx, staff, id), changes.shown);
  const { following, kept } = sortOut(rest, EDITED_TERMS);
  const held = [first, ...following];
  // A booking whose match has been played may have stayed in an earlier account.
  const edit =
    isWithRest && own ? withOwnTerms(typed, regular, { ...first, userId: await accountOf(tx, own) }) : typed;
  const { holder, note, priceCents } = edit;

  const given = held.filter((one) => holder && one.customerId !== holder.customerId);
  if (holder) requireNoMatchLost(given, holder.userId, 'it cannot go to someone else');
  if (priceCents !== undefined)
    await repriceMatches(w, await repriceBookings(w, staff, takingPriceOf(first, following), priceCents));
  if (holder) await giveBookings(tx, given, holder);
  if (note !== undefined) await noteBookings(w, held, note, notedForAfterEdit(id, note));
  if (regular) await noteEdit(tx, regular, first, edit, isWithRest);
  if (holder) {
    await forgetUnusedCustomers(
      tx,
      given.flatMap((one) => one.customerId ?? []),
    );
    const gained = given.filter((one) => one.userId !== holder.userId && one.status === 'confirmed');
    await tellOfReassigned(w, gained);
    await tellOfBooked(w, holder.userId, [...gained, ...(named?.gained ?? [])]);
    hintOccupancy(w, centreId);
    hintBookings(
      w,
      given.map((one) => ({ ...one, ...holder })),
    );
  }
  hintDesk(w, centreId);
  hintBookings(w, held);
  return { ...(await readReservation(tx, w.now(), staff, id)), kept: nameKept(timezone, kept) };
}
