// Joining and leaving a waiting list. Its parties get their places in places.ts.
import { and, eq } from 'drizzle-orm';
import type { Guests, JoinRequest } from '../../src/types/api/matches';
import type { Me } from '../../src/types/api/users';
import { MAX_WAITING_PARTIES } from '../../src/types/match-rules';
import { together } from '../db/database';
import { matches, matchWaiters } from '../db/schema';
import { Refusal } from '../refusal';
import { lockAccount } from '../users/accounts';
import type { Write } from '../writes/write';
import { requireAccess, requireNotApart } from './access';
import { hintMatch } from './hints';
import { lockMatch } from './locks';
import { partyOf, requireMayJoin, takePlace } from './membership';
import { admitWaiters, dropWaiters } from './places';
import { presentMatch } from './present';
import { freePlacesOf, placesOf, readMatch, waiterOf, type MatchRow } from './view';

async function lockAccessible(w: Write, user: Me, id: string, shareCode?: string) {
  const [, match] = await together(lockAccount(w.tx, user), lockMatch(w.tx, id));
  requireAccess(match, user, w.now(), shareCode);
  await requireNotApart(w.tx, match, user);
  return match;
}

async function wait(w: Write, user: Me, match: MatchRow, guests: Guests) {
  const before = waiterOf(match, user.id);
  if (!before && placesOf(guests) <= freePlacesOf(match)) return takePlace(w, user, match, guests);
  requireMayJoin(match, user, w.now());
  if (!before && match.waiters.length >= MAX_WAITING_PARTIES)
    throw new Refusal('match_full', 'This match is full, and so is its waiting list.');

  const { guestCount, guestNames } = partyOf(user, guests, before);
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
  const match = await lockAccessible(w, user, id, request.shareCode);
  return presentMatch(w.tx, w, user, await wait(w, user, match, request));
}

/** A party that was let in a moment earlier stays in, which the reply shows. */
export async function stopWaiting(w: Write, user: Me, id: string, shareCode?: string) {
  const match = await lockAccessible(w, user, id, shareCode);
  return presentMatch(w.tx, w, user, await dropWaiters(w, match, [user.id]));
}

/** Takes a locked account off every waiting list, or off those of one organiser. */
export async function endWaitsOf(w: Write, userId: string, organiserId?: string) {
  const awaited = await w.tx
    .select({ id: matches.id })
    .from(matchWaiters)
    .innerJoin(matches, eq(matches.id, matchWaiters.matchId))
    .where(
      and(eq(matchWaiters.userId, userId), organiserId ? eq(matches.organiserId, organiserId) : undefined),
    )
    .orderBy(matches.id);
  for (const { id } of awaited) await dropWaiters(w, await lockMatch(w.tx, id), [userId]);
}
