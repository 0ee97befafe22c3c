import { and, eq, or } from 'drizzle-orm';
import { heldNotifications as held, notifications } from '../db/schema';
import type { Write } from '../writes/write';
import { removeAtOneSignal } from './push';

/** Other people's notifications hold the user's id alone, and then read "Deleted player". */
export async function eraseNotifications(
  { tx, settings, enqueue }: Write,
  user: { id: string; pushId: string },
) {
  if (settings.oneSignal) enqueue(removeAtOneSignal, { pushId: user.pushId });
  await tx.delete(notifications).where(eq(notifications.userId, user.id));
  const isOwnRequest = and(eq(held.playerId, user.id), eq(held.type, 'friend_request'));
  await tx.delete(held).where(or(eq(held.userId, user.id), isOwnRequest));
}
