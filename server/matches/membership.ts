import type { JoinRequest } from '../../src/types/api/matches';
import type { Me } from '../../src/types/api/users';
import { notify } from '../notifications/notify';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { lockAccount } from '../users/accounts';
import { NAMELESS_PLAYER } from '../users/names';
import { findByShareCode } from './links';
import { lockMatch } from './locks';
import { giveUpPlace, requireNotStarted, setPlace } from './places';
import { entryOf, requireAccess, toMatch, wasRemoved } from './view';

const notJoined = () => new Refusal('not_member', 'You are not in this match.');

export async function joinMatch(
  services: Services,
  user: Me,
  ip: string,
  id: string,
  { guestCount, shareCode }: JoinRequest,
) {
  const hasLink =
    shareCode !== undefined && (await findByShareCode(services, user, ip, shareCode))?.id === id;
  return services.database.transaction(async (tx) => {
    await lockAccount(tx, user);
    const match = await lockMatch(tx, id);
    const now = services.now();
    if (!hasLink) requireAccess(match, user);
    const status = entryOf(match, user.id)?.status;
    if (status === 'removed') throw wasRemoved();
    requireNotStarted(match, now);
    if (status === 'joined') throw new Refusal('already_member', 'You are already in this match.');

    const player = { userId: user.id, displayName: user.displayName ?? NAMELESS_PLAYER, level: user.level };
    const after = await setPlace(tx, match, { ...player, guestCount, status: 'joined' }, now);
    const event = {
      type: 'player_joined',
      bookingId: match.bookingId,
      matchId: id,
      playerId: user.id,
      guestCount,
    } as const;
    await notify(tx, [match.organiserId], event, now);
    return toMatch(services, user, after);
  });
}

export function changeGuests(services: Services, user: Me, id: string, guestCount: number) {
  return services.database.transaction(async (tx) => {
    const match = await lockMatch(tx, id);
    const now = services.now();
    const entry = entryOf(match, user.id);
    if (entry?.status !== 'joined') throw notJoined();
    requireNotStarted(match, now);
    return toMatch(services, user, await setPlace(tx, match, { ...entry, guestCount }, now));
  });
}

export function leaveMatch(services: Services, user: Me, id: string) {
  return services.database.transaction(async (tx) => {
    const match = await lockMatch(tx, id);
    const now = services.now();
    const status = entryOf(match, user.id)?.status;
    if (status === 'left') return;
    if (status !== 'joined') throw notJoined();
    if (match.organiserId === user.id)
      throw new Refusal('forbidden', 'An organiser cannot leave. Cancel the match instead.');
    requireNotStarted(match, now);
    await giveUpPlace(tx, match, user.id, 'left', now);
  });
}
