import { eq } from 'drizzle-orm';
import { notifications } from '../db/schema';
import type { Write } from '../writes/write';

/** Other people's notifications hold the user's id alone, and then read "Deleted player". */
export async function eraseNotifications({ tx }: Write, user: { id: string }) {
  await tx.delete(notifications).where(eq(notifications.userId, user.id));
}
