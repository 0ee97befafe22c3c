// Takes locked bookings to their new places, on locked pitches.
import type { Pitch } from '../../src/types/api/centres';
import type { Quote } from '../../src/types/api/desk';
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

const inTheWayOf = ({ pitch, span }: FreeTarget, taken: Occupation[]) =>
  taken.find(({ pitchId, start, end }) => pitchId === pitch.id && start < span.end && span.start < end);

/** One may take the place that another leaves, so each that has to stay can hold up more. */
function withPlaces(moving: FreeTarget[], taken: Occupation[]) {
  const leavingIds = new Set(moving.map(({ booking }) => booking.id));
  const staying = taken.filter(({ id }) => !leavingIds.has(id));
  const free = moving.filter((target) => !inTheWayOf(target, staying));
  if (free.length < moving.length) return withPlaces(free, taken);
  return { free, staying };
}

/** Parts those whose new place is free from those that are left where they are, and says why. */
export async function sortByRoom(db: Db, centreId: string, targets: Target[]) {
  const possible = targets.filter((target): target is FreeTarget => !!target.span && target.pitch.active);
  const spans = new Map(possible.map(({ span }) => [span.start, { ...span, centreId }]));
  const { free, staying } = withPlaces(possible, await readOccupationsOfMany(db, [...spans.values()]));
  const clashing = targets.filter((target) => !free.some(({ booking }) => booking === target.booking));
  const clashes: Quote['clashes'] = clashing.map(({ span, ...target }) => ({
    pitchId: target.pitch.id,
    localDate: target.localDate,
    cause: span ? (inTheWayOf({ ...target, span }, staying)?.kind ?? 'closure') : 'clock_change',
  }));
  return { free, left: clashing.map(({ booking }) => booking), clashes };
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
