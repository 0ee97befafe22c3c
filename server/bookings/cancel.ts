import { eq } from 'drizzle-orm';
import type { Booking } from '../../src/types/api/bookings';
import type { Me } from '../../src/types/api/users';
import { CANCEL_NOTICE_HOURS } from '../../src/types/limits';
import { isStaffOf } from '../auth/roles';
import type { Db } from '../db/database';
import { bookings } from '../db/schema';
import { callOffMatch } from '../matches/organise';
import { notify } from '../notifications/notify';
import { invalidField, Refusal } from '../refusal';
import type { Services } from '../services';
import { lockBookingAs, toBooking } from './view';

interface Cancellation {
  actorId: string;
  now: Date;
  /** Given when the centre cancels. */
  reason?: string;
}

/** Cancels a locked booking with its match, and tells everyone affected. */
export async function releaseBooking(
  tx: Db,
  booking: { id: string; userId: string },
  { actorId, now, reason }: Cancellation,
) {
  const outcome = {
    status: reason ? 'cancelled_by_centre' : 'cancelled_by_user',
    cancelReason: reason ?? null,
  } as const;
  await tx.update(bookings).set(outcome).where(eq(bookings.id, booking.id));
  const match = await callOffMatch(tx, booking.id, now);
  const affected = (match?.playerIds ?? [booking.userId]).filter((userId) => userId !== actorId);
  await notify(tx, affected, { type: 'booking_cancelled', bookingId: booking.id, matchId: match?.id }, now);
  return outcome;
}

export function cancelBooking(
  { database, now: clock }: Services,
  user: Me,
  id: string,
  reason?: string,
): Promise<Booking> {
  return database.transaction(async (tx) => {
    const row = await lockBookingAs(tx, user, id);
    const now = clock();
    const booking = toBooking(row, now);
    if (booking.status !== 'confirmed') return booking;

    // Staff who cancel their own booking act as the centre only when they give a reason.
    const { userId } = row.bookedBy;
    const isByCentre = isStaffOf(user, row.centreId) && (userId !== user.id || reason !== undefined);
    if (isByCentre && !reason) throw invalidField('reason', 'Enter a reason. The players will see it.');
    if (isByCentre && row.endAt <= now)
      throw new Refusal('too_late', 'This booking is over and cannot be cancelled.');
    if (!isByCentre && !booking.canCancel) {
      throw new Refusal(
        'too_late',
        `You can cancel until ${CANCEL_NOTICE_HOURS} hours before the start. Contact the centre if you cannot come.`,
      );
    }

    const outcome = await releaseBooking(
      tx,
      { id, userId },
      { actorId: user.id, now, reason: isByCentre ? reason : undefined },
    );
    return toBooking({ ...row, ...outcome, matchId: null }, now);
  });
}
