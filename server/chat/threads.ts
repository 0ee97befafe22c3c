import { sql, type SQLWrapper } from 'drizzle-orm';
import { THREAD_DAYS_AFTER_MATCH } from '../../src/types/rules/limits';
import { placeholder, statement, type Db } from '../db/database';
import { matches } from '../db/schema';
import { isThisMatch } from '../matches/view';
import { found, Refusal } from '../refusal';
import { DAY_MS } from '../time';
import { apartFrom } from '../users/blocked-players';

/** The threads of matches that end after this are open. */
export const oldestOpenEnd = (now: Date) => new Date(now.getTime() - THREAD_DAYS_AFTER_MATCH * DAY_MS);

/** Over `matches`, for the placeholder `userId`. */
export const threadColumns = {
  endAt: matches.endAt,
  timezone: sql<string>`(select timezone from centres where centres.id = matches.centre_id)`,
  isMember: sql<boolean>`exists (
    select from match_players
    where match_id = matches.id and user_id = ${placeholder('userId')} and status = 'joined')`,
};

/** The ids of a match's members, as SQL. A deleted or suspended account keeps its place in a past match, but not in its thread. */
export const membersOf = (matchId: SQLWrapper) => sql`(
  select user_id from match_players join users on users.id = user_id
  where match_id = ${matchId} and status = 'joined' and users.deleted_at is null and users.suspended_for is null)`;

/** Whether a row of `messages` is shown to the user, as SQL. */
export const isShownTo = (userId: SQLWrapper) => sql`messages.user_id not in ${apartFrom(userId)}`;

export function asMember<Thread extends { isMember: boolean }>([row]: Thread[]) {
  const thread = found(row, 'match');
  if (!thread.isMember) throw new Refusal('not_member', 'This chat is for the players in the match.');
  return thread;
}

const selectThread = statement<{ id: string; userId: string }>('select_thread')((db) =>
  db.select(threadColumns).from(matches).where(isThisMatch),
);

export const readThread = async (db: Db, userId: string, id: string) =>
  asMember(await selectThread(db, { id, userId }));
