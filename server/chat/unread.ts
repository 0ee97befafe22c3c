import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { OwnThreads } from '../../src/types/api/chat';
import type { Me } from '../../src/types/api/users';
import { MAX_UNREAD_COUNT } from '../../src/types/rules/limits';
import { placeholder, statement } from '../db/database';
import { centres, matches, matchPlayers, unreadThreads } from '../db/schema';
import { toUser } from '../live/hints';
import { isThisMatch, joinedAndEndingAfter } from '../matches/view';
import { retract } from '../notifications/notify';
import { renameUnread } from '../notifications/store';
import type { Services } from '../services';
import { timesOf } from '../time';
import type { Write } from '../writes/write';
import { asMember, isShownTo, membersOf, oldestOpenEnd, threadColumns } from './threads';

/** When a member last joined, as SQL. What was sent before then is history, and never unread. */
export const joinedAtOf = (matchId: SQLWrapper, userId: SQLWrapper) =>
  sql`(select joined_at from match_players place where place.match_id = ${matchId} and place.user_id = ${userId})`;

/** Selects the messages that the row of `unread_threads` around it stands for. */
export const unreadMessages = sql`
  select messages.user_id from messages
  where messages.match_id = unread_threads.match_id and messages.id >= unread_threads.first_id and not messages.is_removed
    and messages.created_at >= ${joinedAtOf(sql`unread_threads.match_id`, sql`unread_threads.user_id`)}
    and messages.user_id <> unread_threads.user_id and ${isShownTo(sql`unread_threads.user_id`)}`;

const isThisThread = and(
  eq(unreadThreads.userId, placeholder('userId')),
  eq(unreadThreads.matchId, placeholder('id')),
);

const selectUnread = statement<{ userId: string; oldestEnd: Date }>('select_unread_threads')((db) =>
  db
    .select({
      matchId: matches.id,
      // Looked up for each open thread. A join could start from every thread that the user never read.
      unreadCount: sql<number>`(
        select count(*)::int from unread_threads, lateral (${unreadMessages} limit ${sql.raw(String(MAX_UNREAD_COUNT))}) unread
        where unread_threads.user_id = match_players.user_id and unread_threads.match_id = matches.id)`,
      removedIds: sql<string[]>`to_json(array(
        select messages.id::text from messages where messages.match_id = matches.id and messages.is_removed))`,
      centreName: centres.name,
      timezone: centres.timezone,
      startAt: matches.startAt,
      endAt: matches.endAt,
    })
    .from(matchPlayers)
    .innerJoin(matches, eq(matches.id, matchPlayers.matchId))
    .innerJoin(centres, eq(centres.id, matches.centreId))
    .where(joinedAndEndingAfter(placeholder('userId'), placeholder('oldestEnd')))
    .orderBy(matches.startAt, matches.id),
);

export async function listOwnThreads({ database, now }: Services, user: Me): Promise<OwnThreads> {
  const rows = await selectUnread(database.db, { userId: user.id, oldestEnd: oldestOpenEnd(now()) });
  const items = rows
    .filter(({ unreadCount }) => unreadCount > 0)
    .map((row) => ({ ...row, ...timesOf(row.timezone, row.startAt, row.endAt) }));
  return {
    items,
    openMatchIds: rows.map(({ matchId }) => matchId),
    removedMessageIds: rows.flatMap(({ removedIds }) => removedIds),
  };
}

const lockThread = statement<{ id: string; userId: string }>('lock_thread')((db) =>
  db.select(threadColumns).from(matches).where(isThisMatch).for('no key update'),
);

const advance = statement<{ id: string; userId: string; upToId: number }>('advance_unread')((db) =>
  db
    .update(unreadThreads)
    .set({ firstId: sql`${placeholder('upToId')}::bigint + 1` })
    .where(and(isThisThread, sql`first_id <= ${placeholder('upToId')}`))
    .returning({ hasMore: sql<boolean>`exists (${unreadMessages})` }),
);

const deleteThread = statement<{ id: string; userId: string }>('delete_unread_thread')((db) =>
  db.delete(unreadThreads).where(isThisThread),
);

/** `upToId` spares what arrived after the thread was shown. */
export async function markThreadRead(w: Write, user: Me, id: string, upToId = Number.MAX_SAFE_INTEGER) {
  const thread = { id, userId: user.id };
  asMember(await lockThread(w.tx, thread));
  const [advanced] = await advance(w.tx, { ...thread, upToId });
  if (!advanced) return;
  w.hint([toUser(user.id)], { topic: 'chat', id });
  if (advanced.hasMore) return;
  await deleteThread(w.tx, thread);
  await retract(w, user.id, { type: 'chat_message', matchId: id });
}

const firstUnreadSender = sql`(
  select unread.user_id from unread_threads, lateral (${unreadMessages} order by messages.id limit 1) unread
  where unread_threads.user_id = notifications.user_id and unread_threads.match_id = notifications.match_id)`;

/** Each of these chat notifications then names who wrote its thread's first unread message, or goes. */
const renotify = (w: Write, which: SQL) => renameUnread(w, 'chat_message', which, firstUnreadSender);

/** After a block, which sends its own hints. */
export const renotifyWithout = (w: Write, userIds: string[], hiddenIds: string[]) =>
  renotify(w, sql`${inArray(sql`user_id`, userIds)} and ${inArray(sql`player_id`, hiddenIds)}`);

export const renotifyInThread = (w: Write, matchId: string) =>
  renotify(w, sql`match_id = ${matchId} and user_id in ${membersOf(sql`${matchId}`)}`);
