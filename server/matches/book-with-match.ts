import type { NewBooking } from '../../src/types/api/bookings';
import type { Me } from '../../src/types/api/users';
import { bookSlot } from '../bookings/policy';
import { toBooking } from '../bookings/view';
import { lockPitch } from '../centres/pitches';
import { together } from '../db/database';
import { lockAccount } from '../users/accounts';
import { lockMailbox } from '../users/mailboxes';
import type { Write } from '../writes/write';
import { insertMatch } from './create';

export async function bookWithMatch(w: Write, user: Me, request: NewBooking) {
  const [, , pitch] = await together(
    lockMailbox(w.tx, user.email),
    lockAccount(w.tx, user),
    lockPitch(w.tx, request.pitchId),
  );
  const booking = await bookSlot(w, user, pitch, request);
  if (request.match && !booking.matchId && booking.startAt > w.now())
    booking.matchId = await insertMatch(w, user, booking, pitch.capacity, request.match);
  return toBooking(booking, w.now());
}
