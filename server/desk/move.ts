import { eq, sql } from 'drizzle-orm';
import type { Move, Reservation } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import { lockBookingAs, readBookingAsStaff } from '../bookings/access';
import { hintBooking } from '../bookings/hints';
import { isChangeable } from '../bookings/view';
import { readCentre } from '../centres/centres';
import { lockPitches } from '../centres/pitches';
import { only } from '../db/database';
import { bookings } from '../db/schema';
import { moveMatch } from '../matches/follow-booking';
import { notify } from '../notifications/notify';
import { invalidField, Refusal } from '../refusal';
import { hintOccupancy } from '../schedule/hints';
import { readOccupationsOfPitch } from '../schedule/occupancy';
import { MINUTE_MS } from '../time';
import type { Write } from '../writes/write';
import { deskSpan, isWithinHours } from './hours';
import { notFree, requireBookable } from './plan';
import { readReservations } from './reservations';

/** Keeps the booking's match, price and settlement. Moving it to where it is changes nothing. */
export async function moveBooking(w: Write, staff: Me, id: string, to: Move): Promise<Reservation> {
  const { tx } = w;
  const { pitchId: fromPitchId } = await readBookingAsStaff(tx, staff, id);
  // The old pitch too, or a block or closure there could cancel a booking that has just left.
  const locked = await lockPitches(tx, [fromPitchId, to.pitchId]);
  const booking = await lockBookingAs(tx, staff, id);
  if (booking.pitchId !== fromPitchId) return moveBooking(w, staff, id, to);

  const pitch = only(locked.filter((one) => one.id === to.pitchId));
  const centre = await readCentre(tx, booking.centreId);
  const now = w.now();
  const reply = async () => only(await readReservations(tx, { centre, now }, [id]));
  if (!isChangeable(booking, now)) {
    const why = booking.status === 'confirmed' ? 'is over' : 'was cancelled';
    throw new Refusal('too_late', `This booking ${why} and cannot be moved.`);
  }
  requireBookable(centre.id, pitch);
  const was = { start: booking.startAt.getTime(), end: booking.endAt.getTime() };
  const span = deskSpan(centre, now, to, (was.end - was.start) / MINUTE_MS);
  if (pitch.id === fromPitchId && span.start === was.start && span.end === was.end) return reply();

  const times = { startAt: new Date(span.start), endAt: new Date(span.end) };
  if (booking.matchId && times.endAt <= now)
    throw invalidField('localStart', 'This booking has a match, so pick a time that is not over.');
  const inTheWay = await readOccupationsOfPitch(tx, pitch, span);
  if (inTheWay.some((other) => other.id !== id)) throw notFree([to]);

  await tx
    .update(bookings)
    .set({
      ...times,
      pitchId: pitch.id,
      isOutsideHours: !isWithinHours(centre, span),
      moveCount: sql`${bookings.moveCount} + 1`,
    })
    .where(eq(bookings.id, id));
  const match = await moveMatch(w, id, { ...times, capacity: pitch.capacity });
  const { userId } = booking.bookedBy;
  const concerned = new Set([
    ...(userId ? [userId] : []),
    ...(match ? [...match.memberIds, ...match.waiterIds] : []),
  ]);
  concerned.delete(staff.id);
  if (booking.endAt > now || times.endAt > now) {
    await notify(w, [...concerned], {
      type: 'booking_moved',
      bookingId: id,
      matchId: match?.matchId ?? null,
      wasStartAt: booking.startAt,
    });
  }
  hintOccupancy(w, centre.id);
  hintBooking(w, booking, userId);
  return reply();
}
