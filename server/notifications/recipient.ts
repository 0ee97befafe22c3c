import { and, eq, isNull } from 'drizzle-orm';
import { accountColumns, toMe } from '../auth/callers';
import { notifications, users } from '../db/schema';
import type { Services } from '../services';
import { selectNotifications, toNotification } from './view';

/** The account as it is when a job runs, or undefined if it has since been deleted. */
export async function readRecipient({ database: { db }, settings }: Services, userId: string) {
  const [account] = await db
    .select(accountColumns)
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
  return account && { ...toMe(account, settings), isSuspended: account.suspendedFor !== null };
}

/** Undefined if the notification has been replaced or erased. */
export async function readDelivery(services: Services, notificationId: number) {
  const [row] = await selectNotifications(services.database.db).where(eq(notifications.id, notificationId));
  const user = row && (await readRecipient(services, row.userId));
  return user && { user, notification: toNotification(row) };
}
