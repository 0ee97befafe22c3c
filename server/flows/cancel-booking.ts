import type { Booking } from '../../src/types/api/bookings';
import type { Me } from '../../src/types/api/users';
import { CANCEL_NOTICE_HOURS } from '../../src/types/limits';
import { isStaffOf } from '../auth/roles';
import { lockBookingAs } from '../bookings/access';
import { releaseBooking, type HeldBooking } from '../bookings/place';
import { toBooking } from '../bookings/view';
import { callOffMatch } from '../matches/organise';
import { memberIdsOf } from '../matches/view';
import { notify } from '../notifications/notify';
import { invalidField, Refusal } from '../refusal';
import type { Write } from '../writes/write';

/** Cancels a locked booking with its match, and tells everyone affected. A reason makes it the centre's doing. */
export async function cancelWithMatch(w: Write, booking: HeldBooking, actorId: string, reason?: string) {
  const outcome = await releaseBooking(w, booking, reason);
  const match = await callOffMatch(w, booking.id, reason ? 'centre' : 'organiser');
  const affected = (match ? memberIdsOf(match) : [booking.userId]).filter(
    (userId): userId is string => userId !== null && userId !== actorId,
  );
  await notify(w, affected, { type: 'booking_cancelled', bookingId: booking.id, matchId: match?.id ?? null });
  return outcome;
}

export async function cancelBooking(w: Write, user: Me, id: string, reason?: string): Promise<Booking> {
  const row = await lockBookingAs(w.tx, user, id);
  const now = w.now();
  const booking = toBooking(row, now);
  if (booking.status !== 'confirmed') return booking;

  // Staff who cancel their own booking act as the centre only when they give a reason.
  const {
    centreId,
    bookedBy: { userId },
  } = row;
  const isByCentre = isStaffOf(user, centreId) && (userId !== user.id || reason !== undefined);
  if (isByCentre && !reason) throw invalidField('reason', 'Enter a reason. The players will see it.');
  if (isByCentre && row.endAt <= now)
    throw new Refusal('too_late', 'This booking is over and cannot be cancelled.');
  if (!isByCentre && !booking.canCancel) {
    throw new Refusal(
      'too_late',
      `You can cancel until ${CANCEL_NOTICE_HOURS} hours before the start. Contact the centre if you cannot come.`,
    );
  }

  const outcome = await cancelWithMatch(
    w,
    { id, centreId, userId },
    user.id,
    isByCentre ? reason : undefined,
  );
  return toBooking({ ...row, ...outcome, matchId: null }, now);
}
