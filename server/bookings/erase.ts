import { and, eq, gt, isNotNull, or, type SQL } from 'drizzle-orm';
import { blackouts, bookings } from '../db/schema';
import type { Write } from '../writes/write';

/** Staff write a note and a cancellation's reason freely, so they may name the booker. So may a blackout's note that repeats one. */
export async function eraseStaffText({ tx }: Write, whichBookings: SQL) {
  const repeatsReason = and(
    eq(blackouts.centreId, bookings.centreId),
    eq(blackouts.pitchId, bookings.pitchId),
    gt(blackouts.endAt, bookings.startAt),
    gt(bookings.endAt, blackouts.startAt),
    eq(blackouts.reason, bookings.cancelReason),
  );
  await tx
    .update(blackouts)
    .set({ reason: null, bookingId: bookings.id })
    .from(bookings)
    .where(and(whichBookings, isNotNull(bookings.cancelReason), repeatsReason));
  await tx
    .update(bookings)
    .set({ cancelReason: null, note: null })
    .where(and(whichBookings, or(isNotNull(bookings.cancelReason), isNotNull(bookings.note))));
}
