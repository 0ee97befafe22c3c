import { and, eq, sql } from 'drizzle-orm';
import type { ShownMatch } from '../../src/types/api/shown';
import type { Me } from '../../src/types/api/users';
import { matches, matchPlayers } from '../db/schema';
import { notify } from '../notifications/notify';
import { Refusal } from '../refusal';
import { lockWithOther } from '../users/accounts';
import { areApart } from '../users/blocking';
import type { Write } from '../writes/write';
import { organisersOutlayOf } from './at-centre';
import { hintMatch } from './hints';
import { endInvites } from './invitees';
import { abandonMatch, asOrganiser } from './organise';
import { aboutMatch, dropWaiters, requireNotStarted } from './places';
import { heldOf } from './shares';
import { requireMatchAsShown } from './shown';
import { memberIdsOf, readMatch, waiterIdsOf, type MatchRow } from './view';

/** Whoever a block keeps apart from the new organiser loses their invite and their place on the waiting list. */
async function changeOrganiser(w: Write, match: MatchRow, organiserId: string) {
  await w.tx.update(matches).set({ organiserId }).where(eq(matches.id, match.id));
  const apartIds: string[] = [];
  for (const userId of new Set([...waiterIdsOf(match), ...match.invites.map(({ toUserId }) => toUserId)]))
    if (await areApart(w.tx, userId, organiserId)) apartIds.push(userId);
  await dropWaiters(w, match, apartIds);
  await endInvites(
    w,
    match.invites.filter(({ toUserId }) => apartIds.includes(toUserId)).map(({ id }) => id),
  );

  const others = memberIdsOf(match).filter((userId) => userId !== match.organiserId);
  await notify(w, others, { type: 'organiser_changed', ...aboutMatch(match), playerId: organiserId });
  hintMatch(w, match);
  return readMatch(w.tx, match.id);
}

/** The players' money goes to the new organiser, who in turn owes the old one what came out of their own pocket. */
async function creditOutlay(w: Write, match: MatchRow) {
  await w.tx
    .update(matchPlayers)
    .set({
      frontedCents: sql`${matchPlayers.frontedCents} + ${organisersOutlayOf(match)}`,
      tickedCents: sql`${matchPlayers.tickedCents} + ${Math.max(0, -heldOf(match))}`,
    })
    .where(and(eq(matchPlayers.matchId, match.id), eq(matchPlayers.userId, match.organiserId)));
}

export async function handOver(w: Write, user: Me, id: string, toUserId: string, shown?: ShownMatch) {
  const heir = await lockWithOther(w.tx, user, toUserId);
  return asOrganiser(w, user, id, async (match) => {
    requireMatchAsShown(match, shown);
    requireNotStarted(match, w.now());
    if (toUserId === user.id) return match;
    if (!memberIdsOf(match).includes(toUserId))
      throw new Refusal('not_member', 'This player is not in the match. Choose one who is.');
    if (await areApart(w.tx, user.id, toUserId))
      throw new Refusal('forbidden', `${heir.displayName} cannot take over this match.`);
    await creditOutlay(w, match);
    return changeOrganiser(w, match, toUserId);
  });
}

/**
 * For an organiser who is going: the match returns to its booker, or if they have left, goes to whoever
 * has been in it longest. With nobody else in it, it is called off.
 */
export function passOn(w: Write, match: MatchRow) {
  const others = memberIdsOf(match).filter((userId) => userId !== match.organiserId);
  const heirId = others.find((userId) => userId === match.bookerId) ?? others[0];
  return heirId ? changeOrganiser(w, match, heirId) : abandonMatch(w, match);
}
