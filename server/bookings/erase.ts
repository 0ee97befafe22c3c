import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { blocks, bookings } from '../db/schema';
import type { Write } from '../writes/write';

/** Staff write a cancellation's reason freely, so it may name the booker. So may a block's note that repeats it. */
export async function eraseCancelReasons({ tx }: Write, user: { id: string }) {
  const hasReason = and(eq(bookings.userId, user.id), isNotNull(bookings.cancelReason));
  const repeatsIt = and(
    eq(blocks.centreId, bookings.centreId),
    eq(blocks.pitchId, bookings.pitchId),
    gt(blocks.endAt, bookings.startAt),
    gt(bookings.endAt, blocks.startAt),
    eq(blocks.reason, bookings.cancelReason),
  );
  await tx
    .update(blocks)
    .set({ reason: null, bookingId: bookings.id })
    .from(bookings)
    .where(and(hasReason, repeatsIt));
  await tx.update(bookings).set({ cancelReason: null }).where(hasReason);
}
