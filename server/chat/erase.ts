import { eq, sql } from 'drizzle-orm';
import { messages, tencentOriginals, unreadThreads } from '../db/schema';
import { toUser } from '../live/hints';
import type { Write } from '../writes/write';
import { listGroupsOf, removeAtTencent } from './tencent-accounts';
import { syncGroup } from './tencent-groups';

/** A message keeps its place in the thread and loses its text, which may say who wrote it. */
export async function eraseChat({ tx, settings, hint, enqueue }: Write, { id }: { id: string }) {
  await tx.update(messages).set({ text: null, clientId: null }).where(eq(messages.userId, id));
  await tx.delete(unreadThreads).where(eq(unreadThreads.userId, id));
  await tx.delete(tencentOriginals).where(eq(tencentOriginals.userId, id));
  if (settings.tencent) {
    enqueue(removeAtTencent, { userId: id });
    for (const { matchId } of await listGroupsOf(tx, id)) enqueue(syncGroup, { matchId });
  }
  const readers = await tx
    .selectDistinct({ userId: sql<string>`user_id` })
    .from(sql`match_players`)
    .where(sql`status = 'joined' and match_id in (select match_id from messages where user_id = ${id})`);
  hint(
    readers.map(({ userId }) => toUser(userId)),
    { topic: 'chat' },
    { topic: 'match' },
    { topic: 'notifications' },
  );
}
