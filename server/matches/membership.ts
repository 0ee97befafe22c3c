import { and, eq } from 'drizzle-orm';
import type { JoinRequest } from '../../src/types/api/matches';
import type { Me } from '../../src/types/api/users';
import { JOINS_PER_MATCH_HOUR } from '../../src/types/limits';
import { together, only } from '../db/database';
import { matchPlayers } from '../db/schema';
import { notify } from '../notifications/notify';
import { Refusal } from '../refusal';
import { HOUR_MS } from '../time';
import { lockAccount } from '../users/accounts';
import { NAMELESS_PLAYER } from '../users/names';
import type { Write } from '../writes/write';
import { requireAccess, requireMember, requireNotApart, wasRemoved } from './access';
import { lockMatch } from './locks';
import { aboutMatch, giveUpPlace, requireNotStarted, setPlace } from './places';
import { entryOf, toMatch, type MatchRow } from './view';

/** Each join tells the organiser, so coming back is limited. A first join costs no query here. */
async function countReturn({ tx, now }: Write, matchId: string, userId: string) {
  const isThisPlace = and(eq(matchPlayers.matchId, matchId), eq(matchPlayers.userId, userId));
  const place = only(await tx.select().from(matchPlayers).where(isThisPlace));
  const earlierJoins = [...(place.earlierJoins ?? []), place.joinedAt.getTime()].filter(
    (joinedAt) => joinedAt > now().getTime() - HOUR_MS,
  );
  if (earlierJoins.length >= JOINS_PER_MATCH_HOUR) {
    throw new Refusal(
      'rate_limited',
      `You have joined this match ${JOINS_PER_MATCH_HOUR} times in the last hour. Try again later.`,
    );
  }
  await tx.update(matchPlayers).set({ earlierJoins }).where(isThisPlace);
}

async function takePlace(w: Write, user: Me, match: MatchRow, guestCount: number) {
  const status = entryOf(match, user.id)?.status;
  if (status === 'removed') throw wasRemoved();
  requireNotStarted(match, w.now());
  if (status === 'joined') throw new Refusal('already_member', 'You are already in this match.');
  if (status === 'left') await countReturn(w, match.id, user.id);

  const player = {
    userId: user.id,
    displayName: user.displayName ?? NAMELESS_PLAYER,
    level: user.level,
    photoUrl: user.thumbnailUrl,
  };
  const [after] = await together(
    setPlace(w, match, { ...player, guestCount, guestNames: [], isPaid: false, status: 'joined' }),
    notify(w, [match.organiserId], {
      type: 'player_joined',
      ...aboutMatch(match),
      playerId: user.id,
      guestCount,
    }),
  );
  return after;
}

export async function joinMatch(w: Write, user: Me, id: string, { guestCount, shareCode }: JoinRequest) {
  const [, match] = await together(lockAccount(w.tx, user), lockMatch(w.tx, id));
  requireAccess(match, user, w.now(), shareCode);
  // A block's refusal comes before any other, and undoes the place.
  const [, after] = await together(requireNotApart(w.tx, match, user), takePlace(w, user, match, guestCount));
  return toMatch(w, user, after);
}

export async function changeGuests(w: Write, user: Me, id: string, guestCount: number) {
  const match = await lockMatch(w.tx, id);
  const entry = requireMember(match, user);
  requireNotStarted(match, w.now());
  if (guestCount === entry.guestCount) return toMatch(w, user, match);

  const after = await setPlace(w, match, { ...entry, guestCount });
  if (user.id !== match.organiserId)
    await notify(w, [match.organiserId], {
      type: 'guests_changed',
      ...aboutMatch(match),
      playerId: user.id,
      guestCount,
    });
  return toMatch(w, user, after);
}

export async function leaveMatch(w: Write, user: Me, id: string) {
  const match = await lockMatch(w.tx, id);
  if (entryOf(match, user.id)?.status === 'left') return;
  const entry = requireMember(match, user);
  if (match.organiserId === user.id)
    throw new Refusal('forbidden', 'An organiser cannot leave. Cancel the match instead.');
  requireNotStarted(match, w.now());
  await giveUpPlace(w, match, entry);
}
