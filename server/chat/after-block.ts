import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { notifications } from '../db/schema';
import type { Write } from '../writes/write';
import { unreadMessages } from './unread';

const nextSender = sql`(
  select unread.user_id from unread_threads, lateral (${unreadMessages} order by messages.id limit 1) unread
  where unread_threads.user_id = notifications.user_id and unread_threads.match_id = notifications.match_id)`;

/** A notification that names a hidden player names the next unread sender, or goes. The block's hint covers it. */
export async function renotifyWithout({ tx }: Write, userIds: string[], hiddenIds: string[]) {
  const namesHidden = and(
    inArray(notifications.userId, userIds),
    isNull(notifications.readAt),
    eq(notifications.type, 'chat_message'),
    inArray(notifications.playerId, hiddenIds),
  );
  await tx
    .update(notifications)
    .set({ playerId: sql`coalesce(${nextSender}, player_id)` })
    .where(namesHidden);
  await tx.delete(notifications).where(namesHidden);
}
