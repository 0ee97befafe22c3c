import { lockHeldBookings, type HeldBooking } from '../bookings/access';
import { releaseBookings } from '../bookings/change';
import { callOffMatch } from '../matches/organise';
import { concernedIdsOf } from '../matches/view';
import { notify } from '../notifications/notify';
import type { Write } from '../writes/write';

/** Each booking alone, but those of a series together, soonest first. */
function bySeries(held: HeldBooking[]) {
  const groups = new Map<string, HeldBooking[]>();
  for (const booking of [...held].sort((a, b) => a.startAt.getTime() - b.startAt.getTime())) {
    const key = booking.seriesId ?? booking.id;
    groups.set(key, [...(groups.get(key) ?? []), booking]);
  }
  return [...groups.values()];
}

/** Everyone affected hears once, of the first that they lose and of how many follow it. */
async function callOffAndTell(w: Write, group: HeldBooking[], actorId: string, by: 'centre' | 'organiser') {
  const news = new Map<string, { bookingId: string; matchId: string | null; followingCount?: number }>();
  for (const booking of group.filter(({ endAt }) => endAt > w.now())) {
    const match = booking.matchId ? await callOffMatch(w, booking.id, by) : undefined;
    for (const userId of match ? concernedIdsOf(match) : [booking.userId]) {
      if (!userId || userId === actorId) continue;
      const first = news.get(userId);
      if (first) first.followingCount = (first.followingCount ?? 0) + 1;
      else news.set(userId, { bookingId: booking.id, matchId: match?.id ?? null });
    }
  }
  for (const [userId, about] of news) await notify(w, [userId], { type: 'booking_cancelled', ...about });
}

/** Cancels those that stand, with their matches, and tells everyone affected. A reason makes it the centre's doing. */
export async function cancelTogether(w: Write, ids: string[], actorId: string, reason?: string) {
  const held = await lockHeldBookings(w.tx, ids);
  const groups = bySeries(held.filter(({ status }) => status === 'confirmed'));
  await releaseBookings(w, groups, actorId, reason);
  for (const group of groups) await callOffAndTell(w, group, actorId, reason ? 'centre' : 'organiser');
}
