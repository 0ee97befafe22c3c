import { and, eq, isNull } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import type { Db } from '../db/database';
import { matches, matchPlayers } from '../db/schema';
import { notify } from '../notifications/notify';
import { found, Refusal } from '../refusal';
import type { Services } from '../services';
import { lockMatch } from './locks';
import { giveUpPlace, requireNotStarted } from './places';
import { entryOf, toMatch, type MatchRow } from './view';

function asOrganiser(
  services: Services,
  user: Me,
  id: string,
  change: (tx: Db, match: MatchRow, now: Date) => Promise<MatchRow>,
) {
  return services.database.transaction(async (tx) => {
    const match = await lockMatch(tx, id);
    if (match.organiserId !== user.id) throw new Refusal('forbidden', 'Only the organiser can do that.');
    return toMatch(services, user, await change(tx, match, services.now()));
  });
}

export const setListed = (services: Services, user: Me, id: string, listed: boolean) =>
  asOrganiser(services, user, id, async (tx, match, now) => {
    if (listed) requireNotStarted(match, now);
    await tx.update(matches).set({ listed }).where(eq(matches.id, id));
    return { ...match, listed };
  });

export const removePlayer = (services: Services, user: Me, id: string, playerId: string) =>
  asOrganiser(services, user, id, (tx, match, now) => {
    if (playerId === user.id)
      throw new Refusal('forbidden', 'You cannot remove yourself. Cancel the match instead.');
    found(entryOf(match, playerId), 'player');
    requireNotStarted(match, now);
    return giveUpPlace(tx, match, playerId, 'removed', now);
  });

/** Cancels a booking's live match, if it has one, and returns who was in it. */
export async function callOffMatch(tx: Db, bookingId: string, now: Date) {
  const [match] = await tx
    .update(matches)
    .set({ cancelledAt: now })
    .where(and(eq(matches.bookingId, bookingId), isNull(matches.cancelledAt)))
    .returning({ id: matches.id });
  if (!match) return undefined;
  const players = await tx
    .select({ userId: matchPlayers.userId })
    .from(matchPlayers)
    .where(and(eq(matchPlayers.matchId, match.id), eq(matchPlayers.status, 'joined')));
  return { id: match.id, playerIds: players.map(({ userId }) => userId) };
}

/** Keeps the booking. */
export const cancelMatch = (services: Services, user: Me, id: string) =>
  asOrganiser(services, user, id, async (tx, match, now) => {
    if (match.cancelledAt) return match;
    requireNotStarted(match, now);
    const { bookingId } = match;
    const others = (await callOffMatch(tx, bookingId, now))?.playerIds.filter(
      (playerId) => playerId !== user.id,
    );
    await notify(tx, others ?? [], { type: 'match_cancelled', bookingId, matchId: id }, now);
    return { ...match, cancelledAt: now };
  });
