import { and, eq, inArray } from 'drizzle-orm';
import type { NewBlackout } from '../../src/types/api/schedule';
import type { Me } from '../../src/types/api/users';
import { requireStaffOf } from '../auth/roles';
import { lockHeldBookings } from '../bookings/access';
import { requireAsShown } from '../bookings/shown';
import { isChangeable, selectBookings } from '../bookings/view';
import { isOver } from '../cancellations/cancel-booking';
import { cancelTogether } from '../cancellations/cancel-together';
import { lockPitch } from '../centres/pitches';
import { bookings } from '../db/schema';
import { invalidField } from '../refusal';
import { placeBlackout } from '../schedule/blackouts';
import { readOccupationsOfPitch } from '../schedule/occupancy';
import { spanOf } from '../time';
import type { Write } from '../writes/write';

/** Cancels only the bookings that staff were shown, so a note meant for staff never reaches a player. */
export async function blackOut(
  w: Write,
  user: Me,
  pitchId: string,
  { startAt, endAt, reason, cancelBookingIds, shown }: NewBlackout,
) {
  const pitch = await lockPitch(w.tx, pitchId);
  requireStaffOf(user, pitch.centreId);
  const span = spanOf({ startAt, endAt });
  if (span.end <= span.start) throw invalidField('endAt', 'A block must end after it starts.');

  if (cancelBookingIds.length === 0) return placeBlackout(w, pitch, span, { reason });

  const ids = (await readOccupationsOfPitch(w.tx, pitch, span))
    .filter(({ id, kind }) => kind === 'booking' && cancelBookingIds.includes(id))
    .map(({ id }) => id);
  await lockHeldBookings(w.tx, ids);
  const named = await selectBookings(w.tx)
    .where(and(inArray(bookings.id, cancelBookingIds), eq(bookings.centreId, pitch.centreId)))
    .orderBy(bookings.id);
  for (const row of named) requireAsShown(row, shown?.[row.id]);
  const going = named.filter(({ id, status }) => ids.includes(id) && status === 'confirmed');
  if (!going.every((row) => isChangeable(row, w.now()))) throw isOver();
  await cancelTogether(w, ids, user.id, reason);

  // The message may name the booker, so it is kept on their booking alone, where a deletion finds it.
  // They may have cancelled first.
  const kept = going[0] ?? named.find((row) => row.pitchId === pitch.id && row.status !== 'confirmed');
  return placeBlackout(w, pitch, span, kept ? { bookingId: kept.id } : { reason });
}
