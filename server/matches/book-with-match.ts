import type { NewBooking } from '../../src/types/api/bookings';
import type { Me } from '../../src/types/api/users';
import { bookSlot, lockSlot } from '../bookings/policy';
import { toBooking } from '../bookings/view';
import { together } from '../db/database';
import { lockMailboxAndAccount } from '../users/accounts';
import type { Write } from '../writes/write';
import { insertMatch } from './create';

export async function bookWithMatch(w: Write, user: Me, request: NewBooking) {
  const [, slot] = await together(lockMailboxAndAccount(w.tx, user), lockSlot(w, user, request));
  // With no match to follow it, a new booking is the last change.
  const booking = await bookSlot(w, user, slot, request, request.match ? w.tx : w.atCommit);
  if (request.match && !booking.matchId && booking.startAt > w.now())
    booking.matchId = await insertMatch(w, user, booking, slot.pitch.capacity, request.match);
  return toBooking(booking, w.now());
}
