// The one way that a locked booking is cancelled, or taken from its account, whoever asks.
import { sql } from 'drizzle-orm';
import { only } from '../db/database';
import { bookings } from '../db/schema';
import { hintDesk, hintOccupancy } from '../schedule/hints';
import type { Write } from '../writes/write';
import type { HeldBooking } from './access';
import { isAmong, type Changed } from './change';
import { hintBookings } from './hints';

/** Each group is one line of the desk's feed: its first booking gets their number, and the rest 0. */
function countsOf(groups: Changed[][]) {
  const counts = Object.fromEntries(groups.map((group) => [only(group).id, group.length]));
  return sql`coalesce((${JSON.stringify(counts)}::jsonb ->> ${bookings.id})::int, 0)`;
}

/** Frees their time, and leaves all that was paid to refund. With a reason, it is the centre that cancels. */
export async function markCancelled(w: Write, groups: HeldBooking[][], actorId: string, reason?: string) {
  const released = groups.flat();
  if (released.length === 0) return;
  await w.tx
    .update(bookings)
    .set({
      status: reason ? 'cancelled_by_centre' : 'cancelled_by_user',
      keptCents: 0,
      cancelReason: reason ?? null,
      cancelledAt: w.now(),
      cancelledById: actorId,
      cancelledCount: countsOf(groups),
    })
    .where(isAmong(released));
  for (const centreId of new Set(released.map(({ centreId }) => centreId))) hintOccupancy(w, centreId);
  hintBookings(w, released);
}

/** Takes desk bookings out of their account. They stand. */
export async function takeOutOfAccount(w: Write, groups: Changed[][]) {
  const taken = groups.flat();
  await w.tx
    .update(bookings)
    .set({ userId: null, leftAccountAt: w.now(), leftAccountCount: countsOf(groups) })
    .where(isAmong(taken));
  for (const centreId of new Set(taken.map(({ centreId }) => centreId))) hintDesk(w, centreId);
  hintBookings(w, taken);
}
