import type { Me } from '../../src/types/api/users';
import { lockComingBookingsOf } from '../bookings/future';
import { keepDeskBookings, lockCustomersOf } from '../desk/departed';
import { passOn } from '../matches/hand-over';
import { lockFutureMatchesOf } from '../matches/locks';
import { giveUpPlace } from '../matches/places';
import { entryOf, readMatch } from '../matches/view';
import { endWaitsOf } from '../matches/waiting';
import type { Write } from '../writes/write';
import { cancelTogether } from './cancel-together';

/**
 * Cancels what a locked account has booked in the app, inside the deadline too, and takes it out of every match.
 * What the desk booked is the centre's own business, and stands. Returns the locked customers of those centres.
 */
export async function withdrawFromFuture(
  w: Write,
  { id: userId, email }: Pick<Me, 'id' | 'email'>,
  byCentre?: { actorId: string; reason: string },
) {
  // All at once and in one order, before any of them changes.
  const ownCustomers = await lockCustomersOf(w.tx, email);
  const coming = await lockComingBookingsOf(w.tx, userId, w.now());
  const futureMatches = await lockFutureMatchesOf(w.tx, userId, w.now());

  await endWaitsOf(w, userId);
  await cancelTogether(
    w,
    coming.filter(({ customerId, startAt }) => !customerId && startAt > w.now()).map(({ id }) => id),
    byCentre?.actorId ?? userId,
    byCentre?.reason,
  );
  const standing = coming.filter(({ customerId }) => customerId);
  await keepDeskBookings(w, userId, standing);
  for (const { id } of futureMatches) {
    const match = await readMatch(w.tx, id);
    const entry = entryOf(match, userId);
    if (match.cancelledBy || entry?.status !== 'joined') continue;
    const kept = match.organiserId === userId ? await passOn(w, match) : match;
    if (!kept.cancelledBy) await giveUpPlace(w, kept, entry);
  }
  return ownCustomers.filter((customer) => standing.some(({ centreId }) => centreId === customer.centreId));
}
