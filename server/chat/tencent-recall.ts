// Takes back Tencent's copies of the messages that an admin removed.
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { messages, tencentGroups } from '../db/schema';
import type { TencentGroup } from '../providers/tencent';

const awaitsRecall = sql`messages.is_removed and messages.tencent_seqs is distinct from '{}'`;

export const noteCopy = (db: Db, messageId: number, seq: number) =>
  db.execute(sql`update messages set tencent_seqs = array_append(tencent_seqs, ${seq})
    where id = ${messageId} and tencent_seqs is not null`);

/** Copies of unknown number go with all of their sender's, so the thread must be up to date first. */
export async function recallRemoved(db: Db, group: TencentGroup, matchId: string) {
  const removed = await db
    .select()
    .from(messages)
    .where(and(eq(messages.matchId, matchId), awaitsRecall));
  for (const { id, userId, tencentSeqs: seqs } of removed) {
    await (seqs ? Promise.all(seqs.map((seq) => group.recall(seq))) : group.recallMessagesOf(userId));
    const hasNoNewCopy = seqs ? eq(messages.tencentSeqs, seqs) : isNull(messages.tencentSeqs);
    await db
      .update(messages)
      .set({ tencentSeqs: [] })
      .where(and(eq(messages.id, id), hasNoNewCopy));
  }
}

export const listAwaitingRecall = (db: Db) =>
  db
    .selectDistinct({ matchId: messages.matchId })
    .from(messages)
    .innerJoin(tencentGroups, eq(tencentGroups.matchId, messages.matchId))
    .where(and(awaitsRecall, ne(tencentGroups.status, 'destroyed')));
