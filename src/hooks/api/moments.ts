// When the clock alone changes what the server said, for the `changesAt` of a read.
import type { Booking } from '../../types/api/bookings';
import type { Deadline } from '../../types/api/common';
import type { Match } from '../../types/api/matches';

const QUARTER_HOUR_MS = 15 * 60_000;

export const momentIf = (isAhead: boolean, instant: string) => (isAhead ? [Date.parse(instant)] : []);

/** The app knows no time zones, but every one of them starts its day on a quarter of an hour. */
export const nextPossibleDayStart = (readAt: number) =>
  (Math.floor(readAt / QUARTER_HOUR_MS) + 1) * QUARTER_HOUR_MS;

export const deadlineMoments = ({ canCancel, cancellableUntil }: Deadline) =>
  momentIf(canCancel, cancellableUntil);

/** A stored reply may be days old. Staff cancel by other rules, and do not ask this. */
export const canCancelAt = (now: number, { canCancel, cancellableUntil }: Deadline) =>
  canCancel && now < Date.parse(cancellableUntil);

export const bookingMoments = (booking: Booking, readAt: number) =>
  booking.status === 'confirmed'
    ? [
        ...deadlineMoments(booking),
        ...momentIf(!booking.hasStarted, booking.startAt),
        ...momentIf(Date.parse(booking.endAt) > readAt, booking.endAt),
      ]
    : [];

export const matchMoments = ({ status, hasStarted, startAt, endAt }: Match) =>
  momentIf(status === 'open' || status === 'full', hasStarted ? endAt : startAt);
