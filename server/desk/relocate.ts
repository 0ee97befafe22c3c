// Takes locked bookings to their new places, on locked pitches.
import type { Pitch } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import type { HeldBooking } from '../bookings/access';
import { adjustBooking, relocateBookings } from '../bookings/change';
import type { CentreRow } from '../centres/centres';
import type { Db } from '../db/database';
import { moveMatches } from '../matches/follow-booking';
import { firstsOf, noticesTo, notifyAll } from '../notifications/notify';
import { invalidField } from '../refusal';
import { readOccupationsOfMany, type Occupation } from '../schedule/occupancy';
import type { Span } from '../time';
import type { Write } from '../writes/write';

export interface Target {
  booking: HeldBooking;
  pitch: Pitch;
  localDate: string;
  /** Undefined if a clock change skips the start. */
  span: Span | undefined;
}
type FreeTarget = Target & { span: Span };

export const isThereAlready = ({ booking, pitch, span }: Target) =>
  pitch.id === booking.pitchId &&
  span?.start === booking.startAt.getTime() &&
  span.end === booking.endAt.getTime();

export async function freeAmong(tx: Db, centreId: string, targets: Target[]) {
  const possible = targets.filter((target): target is FreeTarget => !!target.span && target.pitch.active);
  const spans = new Map(possible.map(({ span }) => [span.start, { ...span, centreId }]));
  const taken = await readOccupationsOfMany(tx, [...spans.values()]);
  return withPlaces(possible, taken);
}

/** One may take the place that another leaves, so each that has to stay can hold up more. */
function withPlaces(moving: FreeTarget[], taken: Occupation[]): FreeTarget[] {
  const leavingIds = new Set(moving.map(({ booking }) => booking.id));
  const staying = taken.filter(({ id }) => !leavingIds.has(id));
  const free = moving.filter(
    ({ pitch, span }) =>
      !staying.some(
        ({ pitchId, start, end }) => pitchId === pitch.id && start < span.end && span.start < end,
      ),
  );
  return free.length === moving.length ? free : withPlaces(free, taken);
}

export async function relocateAndTell(w: Write, staff: Me, centre: CentreRow, targets: FreeTarget[]) {
  const now = w.now().getTime();
  if (targets.some(({ booking, span }) => booking.matchId && span.end <= now))
    throw invalidField('localStart', 'This booking has a match, so pick a time that is not over.');
  await relocateBookings(w, centre, targets);
  for (const { booking, span } of targets)
    if (booking.isNoShow && span.start > now) await adjustBooking(w, staff, booking, 'no_show_undone');
  const peopleOf = await moveMatches(
    w,
    targets.map(({ booking }) => booking),
  );

  const notices = targets
    .filter(({ booking, span }) => Math.max(booking.endAt.getTime(), span.end) > now)
    .sort((a, b) => a.span.start - b.span.start)
    .flatMap(({ booking: { id: bookingId, userId, matchId, startAt: wasStartAt } }) => {
      const concerned = new Set([...(userId ? [userId] : []), ...(peopleOf.get(bookingId) ?? [])]);
      concerned.delete(staff.id);
      return noticesTo([...concerned], { type: 'booking_moved', bookingId, matchId, wasStartAt });
    });
  await notifyAll(w, firstsOf(notices));
}
