import { and, count, desc, eq, isNull, lt, lte, sql } from 'drizzle-orm';
import type { Page } from '../../src/types/api/common';
import type { Notification } from '../../src/types/api/notifications';
import type { Me } from '../../src/types/api/users';
import { MAX_UNREAD_COUNT } from '../../src/types/rules/limits';
import { only, placeholder, statement } from '../db/database';
import { notifications } from '../db/schema';
import { toPage } from '../http/paging';
import { toUser } from '../live/hints';
import type { Services } from '../services';
import type { Write } from '../writes/write';
import { selectNotifications, toNotification } from './view';

const PAGE_SIZE = 20;

const isOwn = eq(notifications.userId, placeholder('userId'));
const isUnread = and(isOwn, isNull(notifications.readAt));

const selectPage = statement<{ userId: string; before: number }>('select_notifications')((db) =>
  selectNotifications(db)
    .where(and(isOwn, lt(notifications.id, placeholder('before'))))
    .orderBy(desc(notifications.id))
    .limit(PAGE_SIZE + 1),
);

const countUnreadRows = statement<{ userId: string }>('count_unread')((db) =>
  db
    .select({ count: count() })
    .from(
      db
        .select({ userId: notifications.userId })
        .from(notifications)
        .where(isUnread)
        .limit(MAX_UNREAD_COUNT)
        .as('unread'),
    ),
);

const updateRead = statement<{ userId: string; upToId: number; now: Date }>('mark_read')((db) =>
  db
    .update(notifications)
    .set({ readAt: sql`${placeholder('now')}` })
    .where(and(isUnread, lte(notifications.id, placeholder('upToId')))),
);

export async function listNotifications(
  { database }: Services,
  user: Me,
  before = Number.MAX_SAFE_INTEGER,
): Promise<Page<Notification>> {
  const rows = await selectPage(database.db, { userId: user.id, before });
  return toPage(rows.map(toNotification), PAGE_SIZE, ({ id }) => id);
}

export const countUnread = async ({ database }: Services, user: Me) =>
  only(await countUnreadRows(database.db, { userId: user.id }));

/** `upToId` spares what arrived after the list was shown. */
export async function markRead({ tx, now, hint }: Write, user: Me, upToId = Number.MAX_SAFE_INTEGER) {
  await updateRead(tx, { userId: user.id, upToId, now: now() });
  hint([toUser(user.id)], { topic: 'notifications' });
}
