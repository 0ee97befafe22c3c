// Joining and leaving a waiting list. Its parties get their places in places.ts.
import { and, eq, inArray } from 'drizzle-orm';
import type { JoinRequest } from '../../src/types/api/matches';
import type { Me } from '../../src/types/api/users';
import { MAX_WAITING_PARTIES } from '../../src/types/rules/matches';
import { matches, matchWaiters } from '../db/schema';
import { Refusal } from '../refusal';
import type { Write } from '../writes/write';
import { hintMatch } from './hints';
import { lockMatches } from './locks';
import { lockToJoin, partyOf, requireMayJoin, takePlace, type Joinable } from './membership';
import { admitWaiters, dropWaiters, endWaits } from './places';
import { presentMatch } from './present';
import { freePlacesOf, placesOf, readMatch, waiterOf } from './view';

async function wait(w: Write, user: Me, joinable: Joinable, request: JoinRequest) {
  const { match } = joinable;
  const before = waiterOf(match, user.id);
  if (!before && placesOf(request) <= freePlacesOf(match)) return takePlace(w, user, joinable, request);
  requireMayJoin(joinable, user, request, w.now());
  if (!before && match.waiters.length >= MAX_WAITING_PARTIES)
    throw new Refusal('match_full', 'This match is full, and so is its waiting list.');

  const { guestCount, guestNames } = partyOf(user, request, before);
  await w.tx
    .insert(matchWaiters)
    .values({ matchId: match.id, userId: user.id, guestCount, guestNames, matchStartAt: match.startAt })
    .onConflictDoUpdate({
      target: [matchWaiters.matchId, matchWaiters.userId],
      set: { guestCount, guestNames },
    });
  hintMatch(w, match, user.id);
  return admitWaiters(w, await readMatch(w.tx, match.id));
}

/** A party that changes keeps its position. A new one that fits joins, as the place may have come free a moment ago. */
export async function waitForPlaces(w: Write, user: Me, id: string, request: JoinRequest) {
  const joinable = await lockToJoin(w, user, id, request.shareCode);
  return presentMatch(w.tx, w, user, await wait(w, user, joinable, request));
}

/** A party that was let in a moment earlier stays in, which the reply shows. */
export async function stopWaiting(w: Write, user: Me, id: string, shareCode?: string) {
  const { match } = await lockToJoin(w, user, id, shareCode);
  return presentMatch(w.tx, w, user, await dropWaiters(w, match, [user.id]));
}

/** Takes locked accounts off the waiting lists of these organisers' matches. */
export async function endWaitsWith(w: Write, userIds: string[], organiserIds: string[]) {
  const awaited = await w.tx
    .selectDistinct({ id: matches.id })
    .from(matchWaiters)
    .innerJoin(matches, eq(matches.id, matchWaiters.matchId))
    .where(and(inArray(matchWaiters.userId, userIds), inArray(matches.organiserId, organiserIds)));
  const ids = awaited.map(({ id }) => id);
  await endWaits(w, await lockMatches(w.tx, ids), userIds);
}
