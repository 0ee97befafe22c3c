// What the centre changes about a locked booking, its match follows.
import { eq } from 'drizzle-orm';
import { together } from '../db/database';
import { invites, matches, matchPlayers, matchWaiters, tencentGroups } from '../db/schema';
import type { Write } from '../writes/write';
import { hintMatch } from './hints';
import { lockMatchOfBooking } from './locks';
import { offerPlaces } from './places';
import { closingOf, freePlacesOf, memberIdsOf, waiterIdsOf } from './view';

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
    kickOffPriceCents: startAt > w.now() ? null : match.kickOffPriceCents,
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

/** Call it before the booking's price changes. After kick-off, the shares stay as they were. */
export async function repriceMatch(w: Write, bookingId: string) {
  const match = await lockMatchOfBooking(w.tx, bookingId);
  if (!match) return;
  if (match.startAt <= w.now() && match.kickOffPriceCents === null)
    await w.tx.update(matches).set({ kickOffPriceCents: match.priceCents }).where(eq(matches.id, match.id));
  hintMatch(w, match);
}
