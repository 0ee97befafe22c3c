import type { Move, Reservation } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import { lockBookingAs, readBookingAsStaff } from '../bookings/access';
import { relocateBooking, repriceBookings } from '../bookings/change';
import { isChangeable } from '../bookings/view';
import { readCentre } from '../centres/centres';
import { lockPitches } from '../centres/pitches';
import { only } from '../db/database';
import { moveMatch, repriceMatches } from '../matches/follow-booking';
import { notify } from '../notifications/notify';
import { invalidField, Refusal } from '../refusal';
import { readOccupationsOfPitch } from '../schedule/occupancy';
import { MINUTE_MS } from '../time';
import type { Write } from '../writes/write';
import { deskSpan, isWithinHours } from './hours';
import { notFree, requireBookable } from './plan';
import { readReservations } from './reservations';

/** Keeps the booking's match and payments, and its price unless another is given. Moving it to where it is changes nothing. */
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
  await repriceMatches(w, await repriceBookings(w, staff, [booking], to.priceCents ?? booking.priceCents));
  if (pitch.id === fromPitchId && span.start === was.start && span.end === was.end) return reply();

  const times = { startAt: new Date(span.start), endAt: new Date(span.end) };
  if (booking.matchId && times.endAt <= now)
    throw invalidField('localStart', 'This booking has a match, so pick a time that is not over.');
  const inTheWay = await readOccupationsOfPitch(tx, pitch, span);
  if (inTheWay.some((other) => other.id !== id)) throw notFree([to]);

  await relocateBooking(w, centre, booking, { pitch, span, isOutsideHours: !isWithinHours(centre, span) });
  const match = await moveMatch(w, id, { ...times, capacity: pitch.capacity });
  const { userId } = booking;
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
  return reply();
}
