// The rules of a message and its one way into a thread, whichever transport brought it.
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Message, NewMessage } from '../../src/types/api/chat';
import { MESSAGES_PER_MINUTE, THREAD_DAYS_AFTER_MATCH } from '../../src/types/rules/limits';
import { suspended } from '../auth/roles';
import { only, placeholder, statement, together } from '../db/database';
import { COMMIT_WITHIN_MS } from '../db/deadline';
import { matches, smallPhotoUrl, users } from '../db/schema';
import { toUser } from '../live/hints';
import { closingOf, isThisMatch } from '../matches/view';
import { notify } from '../notifications/notify';
import { found, Refusal } from '../refusal';
import { MINUTE_MS } from '../time';
import { apartFrom } from '../users/blocked-players';
import { shownName } from '../users/names';
import type { Write } from '../writes/write';
import { messageRows, toMessage, type MessageRow } from './messages';
import { asMember, membersOf, threadColumns } from './threads';
import { joinedAtOf, unreadMessages } from './unread';

export interface Draft extends NewMessage {
  matchId: string;
  userId: string;
  sentAt: Date;
}

const [sender, match] = [placeholder('userId'), placeholder('id')];

const lockSenderAndMatch = statement<{ id: string; userId: string; clientId: string | null }>(
  'lock_sender_and_match',
)((db) =>
  db
    .select({ displayName: shownName, photoUrl: smallPhotoUrl, suspendedFor: users.suspendedFor })
    .from(users)
    .innerJoin(matches, isThisMatch)
    .where(and(eq(users.id, sender), isNull(users.deletedAt)))
    .for('no key update'),
);

const selectStanding = statement<{
  id: string;
  userId: string;
  clientId: string | null;
  since: Date;
  until: Date;
}>('select_sender_standing')((db) =>
  db
    .select({
      ...threadColumns,
      bookingId: matches.bookingId,
      recentCount: sql<number>`(
        select count(*)::int from messages
        where user_id = ${sender} and created_at > ${placeholder('since')} and created_at <= ${placeholder('until')})`,
      earlier: sql<MessageRow | null>`(
        select to_json(message) from (
          ${messageRows} and user_id = ${sender} and client_id = ${placeholder('clientId')}) message)`,
    })
    .from(matches)
    .where(isThisMatch),
);

const insertMessage = statement<{
  id: string;
  userId: string;
  text: string;
  clientId: string | null;
  sentAt: Date;
}>('insert_message')((db) =>
  db
    .with(
      db.$with('sent', {}).as(sql`
        insert into messages (match_id, user_id, text, client_id, created_at)
        values (${match}, ${sender}, ${placeholder('text')}, ${placeholder('clientId')}, ${placeholder('sentAt')})
        returning id`),
      db
        .$with('readers', {})
        .as(sql`select user_id from ${membersOf(match)} member where user_id not in ${apartFrom(sender)}`),
      // A row whose messages a block has since hidden, or that dates from before a return, counts as read.
      db.$with('behind', {}).as(sql`
        insert into unread_threads (user_id, match_id, first_id)
        select user_id, ${match}, sent.id from readers, sent
        where user_id <> ${sender} and ${joinedAtOf(match, sql`readers.user_id`)} <= ${placeholder('sentAt')}
        on conflict (user_id, match_id) do update set first_id = excluded.first_id
        where not exists (${unreadMessages})
        returning user_id`),
    )
    .select({
      id: sql`id`.mapWith(Number),
      readerIds: sql<string[]>`to_json(array(select user_id from readers))`,
      newlyBehindIds: sql<string[]>`to_json(array(select user_id from behind))`,
    })
    .from(sql`sent`),
);

async function lockStanding({ tx }: Write, { matchId, userId, clientId, sentAt }: Draft) {
  const values = { id: matchId, userId, clientId: clientId ?? null };
  // A little past its own time, since requests that were timed in one order can get the lock in another.
  const until = new Date(sentAt.getTime() + COMMIT_WITHIN_MS);
  const [[account], [thread]] = await together(
    lockSenderAndMatch(tx, values),
    selectStanding(tx, { ...values, since: minuteBefore(sentAt), until }),
  );
  return { account: found(account, 'match'), thread: found(thread, 'match') };
}

/** Locks the sender and the match, and refuses a message that they may not send. `onTheirWay` are not yet stored. */
export async function admitMessage(w: Write, draft: Draft, onTheirWay = 0) {
  const { account, thread } = await lockStanding(w, draft);
  if (account.suspendedFor) throw suspended(account.suspendedFor);
  asMember([thread]);
  if (thread.earlier) return { account, thread };

  if (draft.sentAt >= closingOf(thread))
    throw new Refusal('match_closed', `This chat closed ${THREAD_DAYS_AFTER_MATCH} days after its match.`);
  if (thread.recentCount + onTheirWay >= MESSAGES_PER_MINUTE) {
    throw new Refusal(
      'rate_limited',
      `You can send ${MESSAGES_PER_MINUTE} messages a minute. Wait a moment and try again.`,
    );
  }
  return { account, thread };
}

export const minuteBefore = (instant: Date) => new Date(instant.getTime() - MINUTE_MS);

/** A repeated `clientId` gives the message that was stored the first time. */
async function store(
  w: Write,
  draft: Draft,
  { account, thread }: Awaited<ReturnType<typeof lockStanding>>,
): Promise<Message> {
  if (thread.earlier) return toMessage(thread.earlier, thread.timezone);

  const { matchId, userId, text, clientId = null, sentAt } = draft;
  const { id, readerIds, newlyBehindIds } = only(
    await insertMessage(w.tx, { id: matchId, userId, text, clientId, sentAt }),
  );
  w.hint(readerIds.map(toUser), { topic: 'chat', id: matchId });
  await notify(w, newlyBehindIds, {
    type: 'chat_message',
    matchId,
    bookingId: thread.bookingId,
    playerId: userId,
  });
  return toMessage({ ...account, id, userId, text, clientId, sentAt: sentAt.getTime() }, thread.timezone);
}

export const sendMessage = async (w: Write, draft: Draft) => store(w, draft, await admitMessage(w, draft));

/** For a message that was admitted when it was sent. Its sender may have left since. */
export const storeAdmitted = async (w: Write, draft: Draft) => store(w, draft, await lockStanding(w, draft));
