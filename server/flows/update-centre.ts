import type { CentreChanges } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import { hasFutureBookings } from '../bookings/future';
import { changeCentre } from '../centres/centres';
import { invalidField } from '../refusal';
import { keepBlocksOnTheClock } from '../schedule/blocks';
import type { Write } from '../writes/write';

export async function updateCentre(w: Write, user: Me, id: string, changes: CentreChanges) {
  const { before, after } = await changeCentre(w, user, id, changes);
  if (after.timezone !== before.timezone) {
    if (await hasFutureBookings(w.tx, id, w.now()))
      throw invalidField('timezone', 'The time zone cannot change while the centre has future bookings.');
    await keepBlocksOnTheClock(w, id, before.timezone, after.timezone);
  }
  return after;
}
