import { eq, sql } from 'drizzle-orm';
import { matches, messages } from '../db/schema';
import { toUser } from '../live/hints';
import { hintModeration } from '../moderation/complaints';
import { found } from '../refusal';
import type { Write } from '../writes/write';
import { mirrorGroup } from './tencent-mirror';
import { membersOf } from './threads';
import { renotifyInThread } from './unread';

/** An admin's removal. The row stays, so that its sender's app cannot send the message again. */
export async function removeMessage(w: Write, id: number) {
  const [row] = await w.tx
    .select({
      matchId: matches.id,
      memberIds: sql<string[]>`to_json(array(${membersOf(sql`matches.id`)}))`,
    })
    .from(messages)
    .innerJoin(matches, eq(matches.id, messages.matchId))
    .where(eq(messages.id, id))
    .for('no key update', { of: matches });
  const { matchId, memberIds } = found(row, 'message');
  await w.tx.update(messages).set({ text: null, isRemoved: true }).where(eq(messages.id, id));
  await renotifyInThread(w, matchId);
  if (w.settings.tencent) w.enqueue(mirrorGroup, { matchId });
  // Without the match's id, since only then does an app read its older pages again.
  w.hint(memberIds.map(toUser), { topic: 'chat' }, { topic: 'notifications' });
  hintModeration(w);
}
