import { eq } from 'drizzle-orm';
import { notifications } from '../db/schema';
import type { Write } from '../writes/write';
import { removeAtOneSignal } from './push';

/** Other people's notifications hold the user's id alone, and then read "Deleted player". */
export async function eraseNotifications(
  { tx, settings, enqueue }: Write,
  user: { id: string; pushId: string },
) {
  if (settings.oneSignal) enqueue(removeAtOneSignal, { pushId: user.pushId });
  await tx.delete(notifications).where(eq(notifications.userId, user.id));
}
