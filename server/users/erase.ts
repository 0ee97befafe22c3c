import { eq } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { newId } from '../db/ids';
import { deletionRequests, users } from '../db/schema';
import type { Job } from '../jobs/queue';
import { toUser } from '../live/hints';
import type { Write } from '../writes/write';

export const removeAtFirebase: Job<{ requestId: string }> = {
  name: 'remove-at-firebase',
  async run({ database: { db }, firebase, now }, { requestId }) {
    const isThisRequest = eq(deletionRequests.id, requestId);
    const [request] = await db.select().from(deletionRequests).where(isThisRequest);
    if (!request?.authId) return;
    await firebase.deleteUser(request.authId);
    await db.update(deletionRequests).set({ authId: null, completedAt: now() }).where(isThisRequest);
  },
};

/** Blanks the locked account, whose row stays for the past bookings and matches that refer to it. */
export async function eraseAccount({ tx, now, hint, enqueue }: Write, user: Pick<Me, 'id'>, authId: string) {
  await tx
    .update(users)
    .set({
      authId: null,
      email: null,
      canonicalEmail: null,
      displayName: null,
      level: null,
      favouriteCentreId: null,
      staffCentreId: null,
      photoId: null,
      pushId: null,
      notify: null,
      unsubscribeId: null,
      termsUrl: null,
      termsAcceptedAt: null,
      suspensionId: null,
      suspendedFor: null,
      deletedAt: now(),
    })
    .where(eq(users.id, user.id));
  const requestId = newId(now());
  await tx.insert(deletionRequests).values({ id: requestId, authId, userId: user.id, requestedAt: now() });
  enqueue(removeAtFirebase, { requestId });
  hint([toUser(user.id)], { topic: 'me' });
}
