import type { Me } from '../../src/types/api/users';
import { soonestFirst } from '../lists';
import { notify } from '../notifications/notify';
import type { Write } from '../writes/write';

/** The account that the desk has booked for hears once, of the first that is ahead and of how many follow it. */
export async function tellOfBooked(
  w: Write,
  staff: Me,
  userId: string | null,
  booked: { id: string; startAt: Date; endAt: Date }[],
) {
  const [first, ...later] = soonestFirst(booked.filter(({ endAt }) => endAt > w.now()));
  if (first && userId && userId !== staff.id)
    await notify(w, [userId], { type: 'booking_made', bookingId: first.id, followingCount: later.length });
}
