// Any member of a Tencent group can rewrite its messages, so each is noted here before Tencent delivers it.
import { and, eq, gt, lte } from 'drizzle-orm';
import { z } from 'zod';
import { MessageBody, type NewMessage } from '../../src/types/api/chat';
import { id } from '../../src/types/api/inputs';
import { THREAD_DAYS_AFTER_MATCH } from '../../src/types/rules/limits';
import { tencentOriginals } from '../db/schema';
import { invalidField } from '../refusal';
import type { Services } from '../services';
import { DAY_MS } from '../time';
import { lockAccount } from '../users/accounts';
import type { Write } from '../writes/write';
import { admitMessage, minuteBefore } from './send';

const KEPT_MS = THREAD_DAYS_AFTER_MATCH * DAY_MS;

type Key = Pick<typeof tencentOriginals.$inferSelect, 'matchId' | 'userId' | 'random'>;

const OneText = z.tuple([
  z.object({ MsgType: z.literal('TIMTextElem'), MsgContent: z.object({ Text: z.string() }) }),
]);
const CustomData = z.object({ clientId: id });

function clientIdIn(json: unknown) {
  try {
    return CustomData.parse(JSON.parse(String(json))).clientId;
  } catch {
    return undefined;
  }
}

/** Holds a message from Tencent to the rules of one that is sent to the API. */
export function readContent(message: { MsgBody?: unknown; CloudCustomData?: unknown }): NewMessage {
  const body = OneText.safeParse(message.MsgBody);
  if (!body.success) throw invalidField('text', 'Only text can be sent.');
  const content = MessageBody.safeParse({
    text: body.data[0].MsgContent.Text,
    clientId: clientIdIn(message.CloudCustomData),
  });
  if (!content.success) throw invalidField('text', content.error.issues.map(({ message }) => message).join());
  return content.data;
}

/** Refuses a message that may not be sent. False if the thread already has it. */
export async function keepOriginal(w: Write, key: Key, content: NewMessage) {
  const sentAt = w.now();
  // Before the count, so that messages which arrive together count each other.
  await lockAccount(w.tx, { id: key.userId });
  const onTheirWay = await w.tx.$count(
    tencentOriginals,
    and(eq(tencentOriginals.userId, key.userId), gt(tencentOriginals.createdAt, minuteBefore(sentAt))),
  );
  const { thread } = await admitMessage(w, { ...key, ...content, sentAt }, onTheirWay);
  if (thread.earlier) return false;
  await w.tx
    .insert(tencentOriginals)
    .values({ ...key, ...content, createdAt: sentAt })
    .onConflictDoNothing();
  return true;
}

export async function takeOriginal({ tx }: Write, { matchId, userId, random }: Key) {
  const [row] = await tx
    .delete(tencentOriginals)
    .where(
      and(
        eq(tencentOriginals.userId, userId),
        eq(tencentOriginals.matchId, matchId),
        eq(tencentOriginals.random, random),
      ),
    )
    .returning();
  return row && { text: row.text, clientId: row.clientId ?? undefined, sentAt: row.createdAt };
}

/** Those of messages that Tencent never delivered. */
export async function forgetOldOriginals({ database, now }: Services) {
  await database.db
    .delete(tencentOriginals)
    .where(lte(tencentOriginals.createdAt, new Date(now().getTime() - KEPT_MS)));
}
