// An account hears once of what the desk puts in it or takes out: of the first that is ahead, and of how many follow.
import { soonestFirst } from '../lists';
import { firstsOf, notifyAll } from '../notifications/notify';
import type { Write } from '../writes/write';

interface Booked {
  id: string;
  startAt: Date;
  endAt: Date;
}

function tell(
  w: Write,
  type: 'booking_made' | 'booking_reassigned',
  held: (Booked & { userId: string | null })[],
) {
  const notices = soonestFirst(held.filter(({ endAt }) => endAt > w.now())).flatMap(({ id, userId }) =>
    userId && userId !== w.actor?.id ? [{ type, userId, bookingId: id, followingCount: 0 }] : [],
  );
  return notifyAll(w, firstsOf(notices));
}

export const tellOfBooked = (w: Write, userId: string | null, booked: Booked[]) =>
  tell(
    w,
    'booking_made',
    booked.map((one) => ({ ...one, userId })),
  );

/** Each booking names the account that it was in. */
export const tellOfReassigned = (w: Write, lost: (Booked & { userId: string | null })[]) =>
  tell(w, 'booking_reassigned', lost);
