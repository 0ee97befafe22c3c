import { EVERYONE, toStaffOf, toUser } from '../live/hints';
import type { Write } from '../writes/write';
import { concernedIdsOf, memberIdsOf, readRecentMatches, type MatchRow } from './view';

type Readable = Pick<
  MatchRow,
  'id' | 'centreId' | 'listed' | 'shareCode' | 'roster' | 'waiters' | 'bookerId' | 'invites'
>;

/** Tells whoever could read the match as it is given, and `others` whose place in it has changed. */
export function hintMatch({ hint }: Pick<Write, 'hint'>, match: Readable, ...others: string[]) {
  const { id, centreId } = match;
  hint([...concernedIdsOf(match), ...others].map(toUser), { topic: 'match', id }, { topic: 'my-matches' });
  const owedBack = match.roster.filter(
    ({ status, tickedCents, frontedCents, paidAtCentreCents }) =>
      status !== 'joined' && (tickedCents !== 0 || frontedCents + paidAtCentreCents > 0),
  );
  hint(
    owedBack.map(({ userId }) => toUser(userId)),
    { topic: 'my-matches' },
  );
  const inviting = match.invites.flatMap(({ fromUserId, toUserId }) => [fromUserId, toUserId]);
  hint([...new Set(inviting)].map(toUser), { topic: 'match', id }, { topic: 'invites' });
  if (match.listed) hint([EVERYONE], { topic: 'match', id }, { topic: 'listings', id: centreId });
  else hint([`link:${match.shareCode}`, ...toStaffOf(centreId)], { topic: 'match', id });
}

/** The earlier matches of a run lead to this one, for all who may open it. */
export const hintRun = ({ hint }: Write, match: MatchRow) =>
  hint(
    [...concernedIdsOf(match), ...match.invites.map(({ toUserId }) => toUserId)].map(toUser),
    { topic: 'match' },
    { topic: 'my-matches' },
  );

/** For a change to how players appear to the people in their matches. */
export async function hintMatchesOf(w: Write, ...userIds: string[]) {
  for (const match of await readRecentMatches(w.tx, userIds, w.now())) {
    hintMatch(w, match);
    w.hint(
      memberIdsOf(match).map(toUser),
      { topic: 'chat', id: match.id },
      { topic: 'friends' },
      { topic: 'notifications' },
    );
  }
}
