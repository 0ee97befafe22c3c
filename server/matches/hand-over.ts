import { and, eq, sql } from 'drizzle-orm';
import type { ShownMatch } from '../../src/types/api/shown';
import type { Me } from '../../src/types/api/users';
import type { Db } from '../db/database';
import { matchPlayers } from '../db/schema';
import { noticesTo } from '../notifications/notify';
import { Refusal } from '../refusal';
import { lockWithOther } from '../users/accounts';
import { apartFrom, areApart } from '../users/blocked-players';
import type { Write } from '../writes/write';
import { organisersOutlayOf } from './at-centre';
import { inDraft, keepHead, type Draft } from './draft';
import { hintMatch } from './hints';
import { asOrganiser } from './organise';
import { dropWaiters } from './place-steps';
import { requireNotStarted } from './places';
import { heldOf } from './shares';
import { requireMatchAsShown } from './shown';
import { aboutMatch, memberIdsOf, readMatch, waiterIdsOf, type MatchRow } from './view';

const askersOf = (match: MatchRow) => [
  ...waiterIdsOf(match),
  ...match.invites.map(({ toUserId }) => toUserId),
];

/** Says which of the waiters and invitees of these matches a block keeps apart from their next organisers. */
export async function readShutOut(tx: Db, passing: { match: MatchRow; organiserId: string }[]) {
  const pairs = passing.flatMap(({ match, organiserId }) =>
    askersOf(match).map((asker) => ({ asker, heir: organiserId })),
  );
  const apart =
    pairs.length === 0
      ? []
      : await tx
          .select({ pair: sql<string>`asker || ' ' || heir` })
          .from(sql`json_to_recordset(${JSON.stringify(pairs)}::json) pair (asker text, heir text)`)
          .where(sql`asker in ${apartFrom(sql`heir`)}`);
  const keys = new Set(apart.map(({ pair }) => pair));
  return (askerId: string, heirId: string) => keys.has(`${askerId} ${heirId}`);
}

/** Whoever is shut out loses their invite and their place on the waiting list. */
export function changeOrganiser(
  draft: Draft,
  match: MatchRow,
  organiserId: string,
  isShutOut: Awaited<ReturnType<typeof readShutOut>>,
) {
  const apartIds = askersOf(match).filter((userId) => isShutOut(userId, organiserId));
  const ended = match.invites.filter(({ toUserId }) => apartIds.includes(toUserId));
  draft.endedInviteIds.push(...ended.map(({ id }) => id));
  const others = memberIdsOf(match).filter((userId) => userId !== match.organiserId);
  draft.notices.push(
    ...noticesTo(others, { type: 'organiser_changed', ...aboutMatch(match), playerId: organiserId }),
  );
  hintMatch(draft, match);
  const invites = match.invites.filter((invite) => !ended.includes(invite));
  return keepHead(draft, { ...dropWaiters(draft, match, apartIds), organiserId, invites });
}

/** The players' money goes to the new organiser, who in turn owes the old one what came out of their own pocket. */
async function creditOutlay(w: Write, match: MatchRow) {
  const [fronted, ticked] = [organisersOutlayOf(match), Math.max(0, -heldOf(match))];
  if (fronted === 0 && ticked === 0) return;
  await w.tx
    .update(matchPlayers)
    .set({
      frontedCents: sql`${matchPlayers.frontedCents} + ${fronted}`,
      tickedCents: sql`${matchPlayers.tickedCents} + ${ticked}`,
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
    const isShutOut = await readShutOut(w.tx, [{ match, organiserId: toUserId }]);
    await inDraft(w, (draft) => changeOrganiser(draft, match, toUserId, isShutOut));
    return readMatch(w.tx, id);
  });
}
