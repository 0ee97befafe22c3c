import { lockHeldBookings, type HeldBooking } from '../bookings/access';
import { releaseBookings } from '../bookings/change';
import { callOffMatches } from '../matches/organise';
import { aboutMatch, concernedIdsOf, inviteeIdsOf, type MatchRow } from '../matches/view';
import { noticesTo, notifyAll, type Notice } from '../notifications/notify';
import { asCentre } from '../notifications/rations';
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

function noticesOf(booking: HeldBooking, match: MatchRow | undefined, now: Date) {
  const event = { type: 'booking_cancelled', bookingId: booking.id, matchId: match?.id ?? null } as const;
  if (!match) return noticesTo(booking.userId ? [booking.userId] : [], event);
  return [
    ...noticesTo(concernedIdsOf(match), event),
    ...noticesTo(inviteeIdsOf(match, now), { type: 'invite_cancelled', ...aboutMatch(match) }),
  ];
}

/** Everyone hears once of a series: of the first that they lose, and of how many follow it. */
function firstsOf(notices: Notice[]) {
  const firsts = new Map<string, Notice & { followingCount?: number }>();
  for (const notice of notices) {
    const key = `${notice.type} ${notice.userId}`;
    const first = firsts.get(key);
    if (first) first.followingCount = (first.followingCount ?? 0) + 1;
    else firsts.set(key, notice);
  }
  return [...firsts.values()];
}

/** Cancels those that stand, with their matches, and tells everyone affected. A reason makes it the centre's doing. */
export async function cancelTogether(w: Write, ids: string[], actorId: string, reason?: string) {
  const now = w.now();
  const held = await lockHeldBookings(w.tx, ids);
  const groups = bySeries(held.filter(({ status }) => status === 'confirmed'));
  await releaseBookings(w, groups, actorId, reason);

  const coming = groups.map((group) => group.filter(({ endAt }) => endAt > now));
  const matchIds = coming.flat().flatMap(({ matchId }) => matchId ?? []);
  const calledOff = await callOffMatches(w, matchIds, reason ? 'centre' : 'organiser');
  const matchOf = new Map(calledOff.map((match) => [match.bookingId, match]));
  const notices = coming
    .flatMap((group) => firstsOf(group.flatMap((one) => noticesOf(one, matchOf.get(one.id), now))))
    .filter(({ userId }) => userId !== actorId);
  await notifyAll(reason ? asCentre(w) : w, notices);
}
