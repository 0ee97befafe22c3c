// A match as one user gets it, with the later one that it leads them to.
import { and, gt, isNull, sql } from 'drizzle-orm';
import type { Match } from '../../src/types/api/matches';
import type { Me } from '../../src/types/api/users';
import { isStaffOf } from '../auth/roles';
import { only, placeholder, statement, type Db } from '../db/database';
import { matches } from '../db/schema';
import type { Services } from '../services';
import { areApart } from '../users/blocked-players';
import { isRemovedFrom } from './removed';
import { selectMatches } from './row';
import { entryOf, isAhead, memberIdsOf, toMatch, waiterIdsOf, type MatchRow } from './view';

type Context = Pick<Services, 'settings' | 'now'>;

const selectComing = statement<{ runIds: (string | null)[]; now: Date }>('select_coming_of_runs')((db) =>
  selectMatches(db)
    .where(
      and(
        sql`${matches.runId} = any(${placeholder('runIds')})`,
        gt(matches.endAt, placeholder('now')),
        isNull(matches.cancelledAt),
      ),
    )
    .orderBy(matches.endAt),
);

/** For each match, the first later one of its run that has not ended. So a link of any age leads to this week's game. */
export async function readNextMatches(db: Db, rows: MatchRow[], now: Date) {
  const runIds = rows.filter(({ isRepeated }) => isRepeated).map(({ runId }) => runId);
  const coming = runIds.length > 0 ? await selectComing(db, { runIds, now }) : [];
  return rows.map((row) => coming.find(({ runId, endAt }) => runId === row.runId && endAt > row.endAt));
}

/**
 * An unlisted match is for its members, its booker and the centre's staff; and for anyone who was not removed
 * and has its link, an open invite or a place on its waiting list.
 */
export function hasAccess(match: MatchRow, user: Me, now: Date, shareCode?: string) {
  const status = entryOf(match, user.id)?.status;
  if (match.listed || status === 'joined' || match.bookerId === user.id || isStaffOf(user, match.centreId))
    return true;
  if (isRemovedFrom(match, user)) return false;
  if (shareCode === match.shareCode || waiterIdsOf(match).includes(user.id)) return true;
  return isAhead(match, now.getTime()) && match.invites.some(({ toUserId }) => toUserId === user.id);
}

export const mayOpen = async (db: Db, match: MatchRow, user: Me, now: Date) =>
  memberIdsOf(match).includes(user.id) ||
  (hasAccess(match, user, now) && !(await areApart(db, user.id, match.organiserId)));

/** Matches with their `nextMatchId`, which costs a query only where one has been repeated. */
export async function presentMatches(db: Db, context: Context, user: Me, rows: MatchRow[]): Promise<Match[]> {
  const nextOnes = await readNextMatches(db, rows, context.now());
  const open = new Set<MatchRow | undefined>();
  for (const next of new Set(nextOnes))
    if (next && (await mayOpen(db, next, user, context.now()))) open.add(next);
  return rows.map((row, index) =>
    toMatch(context, user, row, open.has(nextOnes[index]) ? nextOnes[index]?.id : undefined),
  );
}

export const presentMatch = async (db: Db, context: Context, user: Me, row: MatchRow) =>
  only(await presentMatches(db, context, user, [row]));
