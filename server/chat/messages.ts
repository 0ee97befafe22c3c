import { and, eq, sql } from 'drizzle-orm';
import type { Message } from '../../src/types/api/chat';
import type { Page } from '../../src/types/api/common';
import type { Me } from '../../src/types/api/users';
import { ERASED_MESSAGE } from '../../src/types/rules/limits';
import { placeholder, statement, type Db } from '../db/database';
import { matches, messages, smallPhotoUrl } from '../db/schema';
import { toPage } from '../http/paging';
import { isThisMatch } from '../matches/view';
import { fileComplaint } from '../moderation/complaints';
import { found } from '../refusal';
import { MINUTE_MS, timesOf } from '../time';
import { shownName } from '../users/names';
import type { Write } from '../writes/write';
import { asMember, isShownTo, readThread, threadColumns } from './threads';

const PAGE_SIZE = 30;

export interface MessageRow extends Pick<Message, 'userId' | 'displayName' | 'photoUrl'> {
  id: number;
  text: string | null;
  clientId: string | null;
  isRemoved?: boolean;
  /** In epoch milliseconds. */
  sentAt: number;
}

/** Selects each `MessageRow` of the row of `matches` around it, for the placeholder `userId`. */
export const messageRows = sql`
  select messages.id, user_id as "userId", ${shownName} as "displayName", ${smallPhotoUrl} as "photoUrl", text,
    case when user_id = ${placeholder('userId')} then client_id end as "clientId", is_removed as "isRemoved",
    round(date_part('epoch', messages.created_at) * 1000) as "sentAt"
  from messages join users on users.id = user_id
  where match_id = matches.id`;

export function toMessage(row: MessageRow, timezone: string): Message {
  // Whole minutes, since the clock's readings are remembered.
  const minute = new Date(row.sentAt - (row.sentAt % MINUTE_MS));
  const { localDate, localStart } = timesOf(timezone, minute, minute);
  return {
    id: String(row.id),
    userId: row.userId,
    displayName: row.displayName,
    photoUrl: row.photoUrl,
    text: row.text ?? ERASED_MESSAGE,
    createdAt: new Date(row.sentAt).toISOString(),
    localDate,
    localTime: localStart,
    clientId: row.clientId ?? undefined,
    isRemoved: row.isRemoved || undefined,
  };
}

const selectPage = statement<{ id: string; userId: string; before: number }>('select_messages')((db) =>
  db
    .select({
      ...threadColumns,
      rows: sql<MessageRow[] | null>`(
        select json_agg(message) from (
          ${messageRows} and messages.id < ${placeholder('before')} and ${isShownTo(placeholder('userId'))}
          order by messages.id desc limit ${sql.raw(String(PAGE_SIZE + 1))}) message)`,
    })
    .from(matches)
    .where(isThisMatch),
);

export async function listMessages(
  db: Db,
  user: Me,
  id: string,
  before = Number.MAX_SAFE_INTEGER,
): Promise<Page<Message>> {
  const { rows, timezone } = asMember(await selectPage(db, { id, userId: user.id, before }));
  const all = (rows ?? []).map((row) => toMessage(row, timezone));
  return toPage(all, PAGE_SIZE, (last) => last.id);
}

export async function complainOfMessage(
  w: Write,
  user: Me,
  matchId: string,
  messageId: number,
  reason: string,
) {
  await readThread(w.tx, user.id, matchId);
  const [row] = await w.tx
    .select()
    .from(messages)
    .where(and(eq(messages.matchId, matchId), eq(messages.id, messageId)));
  const { userId, text } = found(row, 'message');
  await fileComplaint(w, user, { userId, reason, messageId, quote: found(text ?? undefined, 'message') });
}
