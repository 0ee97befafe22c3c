import { and, eq, gt, isNotNull, isNull } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { releaseBooking } from '../bookings/cancel';
import type { Db } from '../db/database';
import { newId } from '../db/ids';
import { blocks, bookings, deletionRequests, notifications, users } from '../db/schema';
import { lockFutureMatchesOf } from '../matches/locks';
import { giveUpPlace } from '../matches/places';
import { readMatch } from '../matches/view';
import type { Services } from '../services';
import { eraseSignInRecords } from '../sign-in/codes';
import { lockAccount } from './accounts';

type OpenRequest = Pick<typeof deletionRequests.$inferSelect, 'id' | 'authId'>;

async function withdrawFromFuture(tx: Db, user: Me, now: Date) {
  const ownBookings = await tx
    .select({ id: bookings.id, userId: bookings.userId })
    .from(bookings)
    .where(
      and(
        eq(bookings.userId, user.id),
        eq(bookings.status, 'confirmed'),
        gt(bookings.endAt, now),
        gt(bookings.startAt, now),
      ),
    )
    .orderBy(bookings.id)
    .for('no key update');

  // All at once and in one order, before any of them changes.
  const futureMatches = await lockFutureMatchesOf(tx, user.id, now);

  for (const booking of ownBookings) await releaseBooking(tx, booking, { actorId: user.id, now });
  for (const { id, organiserId } of futureMatches) {
    if (organiserId !== user.id) await giveUpPlace(tx, await readMatch(tx, id), user.id, 'left', now);
  }
}

/** Staff write a reason freely, so it may name the booker. "Cancel booking and block" copies it to the block. */
async function eraseCancelReasons(tx: Db, user: Me) {
  const hasReason = and(eq(bookings.userId, user.id), isNotNull(bookings.cancelReason));
  const isCopy = and(
    eq(blocks.centreId, bookings.centreId),
    eq(blocks.pitchId, bookings.pitchId),
    gt(blocks.endAt, bookings.startAt),
    gt(bookings.endAt, blocks.startAt),
    eq(blocks.reason, bookings.cancelReason),
  );
  await tx.update(blocks).set({ reason: 'Booking cancelled' }).from(bookings).where(and(hasReason, isCopy));
  await tx.update(bookings).set({ cancelReason: null }).where(hasReason);
}

/** Takes effect at once. What is left is the user at Firebase, which `removeAtFirebase` sees to. */
export function deleteAccount({ database, now: clock }: Services, user: Me): Promise<OpenRequest> {
  return database.transaction(async (tx) => {
    const { authId } = await lockAccount(tx, user);
    const now = clock();
    await withdrawFromFuture(tx, user, now);

    await eraseCancelReasons(tx, user);
    await tx.delete(notifications).where(eq(notifications.userId, user.id));
    await eraseSignInRecords(tx, user.email);
    await tx
      .update(users)
      .set({
        authId: null,
        email: null,
        displayName: null,
        level: null,
        favouriteCentreId: null,
        staffCentreId: null,
        deletedAt: now,
      })
      .where(eq(users.id, user.id));

    const request = { id: newId(now), authId };
    await tx.insert(deletionRequests).values({ ...request, userId: user.id, requestedAt: now });
    return request;
  });
}

export async function removeAtFirebase({ database, firebase, now }: Services, { id, authId }: OpenRequest) {
  if (authId) await firebase.deleteUser(authId);
  await database.db
    .update(deletionRequests)
    .set({ authId: null, completedAt: now() })
    .where(eq(deletionRequests.id, id));
}

export async function retryRemovalsAtFirebase(services: Services) {
  const open = await services.database.db
    .select()
    .from(deletionRequests)
    .where(isNull(deletionRequests.completedAt))
    .orderBy(deletionRequests.requestedAt);
  for (const request of open) await removeAtFirebase(services, request);
}
