// What the centre changes about a locked booking, its match follows.
import { eq } from 'drizzle-orm';
import { together } from '../db/database';
import { invites, matches, matchPlayers, matchWaiters, tencentGroups } from '../db/schema';
import type { Write } from '../writes/write';
import { hintMatch } from './hints';
import { lockMatchOfBooking } from './locks';
import { offerPlaces } from './places';
import { closingOf, freePlacesOf, memberIdsOf, readMatchesOf, waiterIdsOf } from './view';

/** `capacity` is the new pitch's. A smaller pitch puts nobody out. */
export async function moveMatch(
  w: Write,
  bookingId: string,
  to: { startAt: Date; endAt: Date; capacity: number },
) {
  const { tx } = w;
  const match = await lockMatchOfBooking(tx, bookingId);
  if (!match) return undefined;
  const { id } = match;
  const { startAt, endAt } = to;
  const changes = {
    startAt,
    endAt,
    capacity: Math.max(to.capacity, match.occupied),
  };
  await together(
    tx.update(matches).set(changes).where(eq(matches.id, id)).execute(),
    tx.update(matchPlayers).set({ matchEndAt: endAt }).where(eq(matchPlayers.matchId, id)).execute(),
    tx.update(matchWaiters).set({ matchStartAt: startAt }).where(eq(matchWaiters.matchId, id)).execute(),
    tx.update(invites).set({ matchStartAt: startAt }).where(eq(invites.matchId, id)).execute(),
    tx
      .update(tencentGroups)
      .set({ closesAt: closingOf(to) })
      .where(eq(tencentGroups.matchId, id))
      .execute(),
  );
  hintMatch(w, match);
  const after = await offerPlaces(w, { ...match, ...changes }, freePlacesOf(match));
  return { matchId: id, memberIds: memberIdsOf(after), waiterIds: waiterIdsOf(after) };
}

/** Their shares follow their bookings' new price. */
export async function repriceMatches(w: Write, repriced: { id: string; matchId: string | null }[]) {
  for (const match of await readMatchesOf(w.tx, repriced)) hintMatch(w, match);
}
