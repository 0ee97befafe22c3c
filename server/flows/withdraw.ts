import { lockFutureBookingsOf } from '../bookings/future';
import { passOn } from '../matches/hand-over';
import { lockFutureMatchesOf } from '../matches/locks';
import { giveUpPlace } from '../matches/places';
import { entryOf, readMatch } from '../matches/view';
import { endWaitsOf } from '../matches/waiting';
import type { Write } from '../writes/write';
import { cancelTogether } from './cancel-booking';

/** Cancels a locked account's future bookings, inside the deadline too, and takes it out of others' matches. */
export async function withdrawFromFuture(
  w: Write,
  userId: string,
  byCentre?: { actorId: string; reason: string },
) {
  // All at once and in one order, before any of them changes.
  const ownBookings = await lockFutureBookingsOf(w.tx, userId, w.now());
  const futureMatches = await lockFutureMatchesOf(w.tx, userId, w.now());

  await endWaitsOf(w, userId);
  await cancelTogether(
    w,
    ownBookings.map(({ id }) => id),
    byCentre?.actorId ?? userId,
    byCentre?.reason,
  );
  for (const { id } of futureMatches) {
    const match = await readMatch(w.tx, id);
    const entry = entryOf(match, userId);
    if (match.cancelledBy || entry?.status !== 'joined') continue;
    const kept = match.organiserId === userId ? await passOn(w, match) : match;
    if (!kept.cancelledBy) await giveUpPlace(w, kept, entry);
  }
}
