import { lockHeldBookings, type HeldBooking } from '../bookings/access';
import { markCancelled } from '../bookings/cancel';
import { groupsOf, soonestFirst } from '../lists';
import { callOffMatches } from '../matches/organise';
import { aboutMatch, concernedIdsOf, inviteeIdsOf, type MatchRow } from '../matches/view';
import { firstsOf, noticesTo, notifyAll } from '../notifications/notify';
import { asCentre } from '../notifications/rations';
import type { Write } from '../writes/write';

/** Each booking alone, but those of a series together, soonest first. */
const bySeries = (held: HeldBooking[]) => groupsOf(soonestFirst(held), ({ seriesId, id }) => seriesId ?? id);

function noticesOf(booking: HeldBooking, match: MatchRow | undefined, now: Date) {
  const event = { type: 'booking_cancelled', bookingId: booking.id, matchId: match?.id ?? null } as const;
  if (!match) return noticesTo(booking.userId ? [booking.userId] : [], event);
  return [
    ...noticesTo(concernedIdsOf(match), event),
    ...noticesTo(inviteeIdsOf(match, now), { type: 'invite_cancelled', ...aboutMatch(match) }),
  ];
}

/** Cancels those that stand, with their matches, and tells everyone affected. A reason makes it the centre's doing. */
export async function cancelTogether(w: Write, ids: string[], actorId: string, reason?: string) {
  const now = w.now();
  const held = await lockHeldBookings(w.tx, ids);
  const groups = bySeries(held.filter(({ status }) => status === 'confirmed'));
  await markCancelled(w, groups, actorId, reason);

  const coming = groups.map((group) => group.filter(({ endAt }) => endAt > now));
  const matchIds = coming.flat().flatMap(({ matchId }) => matchId ?? []);
  const calledOff = await callOffMatches(w, matchIds, reason ? 'centre' : 'organiser');
  const matchOf = new Map(calledOff.map((match) => [match.bookingId, match]));
  const notices = coming
    .flatMap((group) => firstsOf(group.flatMap((one) => noticesOf(one, matchOf.get(one.id), now))))
    .filter(({ userId }) => userId !== actorId);
  await notifyAll(reason ? asCentre(w) : w, notices);
}
