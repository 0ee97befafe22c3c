import type { NewClosure } from '../../src/types/api/schedule';
import type { Me } from '../../src/types/api/users';
import { plural } from '../../src/types/wording/phrases';
import { cancelTogether } from '../cancellations/cancel-together';
import { lockVenue, requireOwnPitches } from '../centres/centres';
import { Refusal } from '../refusal';
import { placeClosure } from '../schedule/closures';
import type { Write } from '../writes/write';
import { keepCallersToRing, readAffected } from './affected-bookings';

export async function closeDays(w: Write, user: Me, centreId: string, closure: NewClosure) {
  const { centre, ownPitches } = await lockVenue(w.tx, user, centreId);
  requireOwnPitches(ownPitches, closure.pitchIds, 'pitchIds');
  const affected = await readAffected(w.tx, centre, closure, w.now());
  const ids = affected.map(({ id }) => id);

  const mayCancel = new Set(closure.cancelBookings ? (closure.shownBookingIds ?? ids) : []);
  if (ids.some((id) => !mayCancel.has(id))) {
    throw new Refusal(
      'slot_taken',
      `${plural(ids.length, 'booking is', 'bookings are')} in the way. Agree to cancel, or choose other days or pitches.`,
    );
  }
  if (ids.length > 0) await cancelTogether(w, ids, user.id, closure.reason);
  await keepCallersToRing(w.tx, centreId, affected);
  return placeClosure(w, centre, closure);
}
