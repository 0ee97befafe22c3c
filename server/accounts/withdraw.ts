import type { Me } from '../../src/types/api/users';
import { lockComingBookingsOf } from '../bookings/future';
import { cancelTogether } from '../cancellations/cancel-together';
import { keepDeskBookings, lockCustomersOf } from '../customers/departed';
import { idsOf } from '../lists';
import { lockFutureMatchesOf } from '../matches/locks';
import { takeOutOfMatches } from '../matches/take-out';
import type { Write } from '../writes/write';

/**
 * Cancels what locked accounts have booked in the app, inside the deadline too, and takes them out of every match.
 * What the desk booked is the centre's own business, and stands. Returns the locked customers of those centres.
 */
export async function withdrawFromFuture(
  w: Write,
  accounts: Pick<Me, 'id' | 'email'>[],
  { actorId, reason }: { actorId: string; reason?: string },
) {
  const userIds = accounts.map(({ id }) => id);
  // All at once and in one order, before any of them changes.
  const ownCustomers = await lockCustomersOf(w.tx, ...accounts.map(({ email }) => email));
  const coming = await lockComingBookingsOf(w.tx, userIds, w.now());
  const futureMatches = await lockFutureMatchesOf(w.tx, userIds, w.now());

  const booked = coming.filter(({ customerId, startAt }) => !customerId && startAt > w.now());
  await cancelTogether(w, idsOf(booked), actorId, reason);
  const standing = coming.filter(({ customerId }) => customerId);
  await keepDeskBookings(w, userIds, standing);
  await takeOutOfMatches(w, userIds, idsOf(futureMatches));

  const emailOf = new Map(accounts.map(({ id, email }) => [id, email]));
  const stillBooked = new Set(
    standing.map(({ userId, centreId }) => `${centreId} ${emailOf.get(userId ?? '')}`),
  );
  return ownCustomers.filter(({ centreId, email }) => stillBooked.has(`${centreId} ${email}`));
}
