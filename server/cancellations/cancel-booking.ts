import { isDeepStrictEqual } from 'node:util';
import type { Booking, Cancellation } from '../../src/types/api/bookings';
import type { Me } from '../../src/types/api/users';
import { howToCallOff } from '../../src/types/rules/centres';
import { sumsByCurrency } from '../../src/types/rules/money';
import { formatDeadline } from '../../src/types/wording/phrases';
import { isStaffOf } from '../auth/roles';
import { lockBookingAs, readBookingAs, readBookingAsStaff } from '../bookings/access';
import { cutShort, lockSeries } from '../bookings/series';
import { refuseChanges, requireAsShown } from '../bookings/shown';
import { isChangeable, toBooking } from '../bookings/view';
import { readCentre } from '../centres/centres';
import { goesWith, lockFollowing } from '../desk/following';
import { requireTicksAsShown } from '../matches/shown';
import { readMatch } from '../matches/view';
import { invalidField, Refusal } from '../refusal';
import { hintDesk } from '../schedule/hints';
import type { Write } from '../writes/write';
import { cancelTogether } from './cancel-together';

const noReason = () => invalidField('reason', 'Enter a reason. The players will see it.');
export const isOver = () => new Refusal('too_late', 'This booking is over and cannot be cancelled.');

export async function cancelBooking(
  w: Write,
  user: Me,
  id: string,
  { reason, shown }: Cancellation,
): Promise<Booking> {
  const row = await lockBookingAs(w.tx, user, id);
  requireAsShown(row, shown);
  const now = w.now();
  const booking = toBooking(row, now);
  if (booking.status !== 'confirmed') return booking;

  // Staff who cancel their own booking act as the centre only when they give a reason.
  const isByCentre = isStaffOf(user, row.centreId) && (row.userId !== user.id || reason !== undefined);
  if (isByCentre && !reason) throw noReason();
  if (isByCentre && !isChangeable(row, now)) throw isOver();
  if (!isByCentre && !booking.canCancel) {
    throw new Refusal(
      'too_late',
      `Free cancellation ended ${formatDeadline(booking)}. ${howToCallOff(await readCentre(w.tx, row.centreId))}`,
    );
  }

  await cancelTogether(w, [id], user.id, isByCentre ? reason : undefined);
  // Only now is the match locked. A refusal takes the cancellation back.
  if (row.matchId && shown?.heldCents !== undefined)
    requireTicksAsShown(await readMatch(w.tx, row.matchId), user.id, shown.heldCents);
  return toBooking(await readBookingAs(w.tx, user, id), now);
}

/** Ends a series at this booking, on all of its pitches. */
export async function cancelFollowing(
  w: Write,
  staff: Me,
  id: string,
  request: Cancellation,
): Promise<Booking> {
  const { tx } = w;
  const { reason, shown, shownPaid } = request;
  const row = await readBookingAsStaff(tx, staff, id);
  if (!row.seriesId) return cancelBooking(w, staff, id, request);
  if (!reason) throw noReason();
  if (row.status === 'confirmed' && !isChangeable(row, w.now())) throw isOver();

  const regular = await lockSeries(tx, row.seriesId);
  const { first, rest } = await lockFollowing(tx, id, true);
  requireAsShown(await readBookingAs(tx, staff, id), shown);
  const going = [first, ...rest].filter((one) => one.status === 'confirmed' && goesWith(first, one, w.now()));
  const paid = sumsByCurrency(going, ({ paidCents }) => paidCents);
  if (shownPaid && !isDeepStrictEqual(shownPaid, paid))
    refuseChanges(['What is paid on these dates has changed.']);
  await cancelTogether(
    w,
    going.map((one) => one.id),
    staff.id,
    reason,
  );
  await cutShort(tx, regular, first, row.timezone);
  hintDesk(w, row.centreId);
  return toBooking(await readBookingAs(tx, staff, id), w.now());
}
