import { and, eq, inArray, ne } from 'drizzle-orm';
import type { NewBlock } from '../../src/types/api/schedule';
import type { Me } from '../../src/types/api/users';
import { requireStaffOf } from '../auth/roles';
import { lockPitch } from '../centres/pitches';
import { bookings } from '../db/schema';
import { invalidField } from '../refusal';
import { placeBlock } from '../schedule/blocks';
import { readOccupationsOfPitch } from '../schedule/occupancy';
import type { Write } from '../writes/write';
import { cancelBooking } from './cancel-booking';

/** Cancels only the bookings that staff were shown, so a note meant for staff never reaches a player. */
export async function blockTime(
  w: Write,
  user: Me,
  pitchId: string,
  { startAt, endAt, reason, cancelBookingIds }: NewBlock,
) {
  const pitch = await lockPitch(w.tx, pitchId);
  requireStaffOf(user, pitch.centreId);
  const span = { start: startAt.getTime(), end: endAt.getTime() };
  if (span.end <= span.start) throw invalidField('endAt', 'A block must end after it starts.');

  const inTheWay = cancelBookingIds.length > 0 ? await readOccupationsOfPitch(w.tx, pitch, span) : [];
  const named = inTheWay.filter(({ id, kind }) => kind === 'booking' && cancelBookingIds.includes(id));
  const ids = named.map(({ id }) => id).sort();
  for (const id of ids) await cancelBooking(w, user, id, reason);

  // The message may name the booker, so it is kept on their booking alone, where a deletion finds it.
  const [bookingId] = ids.length > 0 ? ids : await cancelledAmong(w, pitch.id, cancelBookingIds);
  return placeBlock(w, pitch, span, bookingId ? { bookingId } : { reason });
}

/** The booker may have cancelled first. */
async function cancelledAmong({ tx }: Write, pitchId: string, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await tx
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(inArray(bookings.id, ids), eq(bookings.pitchId, pitchId), ne(bookings.status, 'confirmed')));
  return rows.map(({ id }) => id);
}
