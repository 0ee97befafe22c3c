import type { CentreChanges } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import type { Week } from '../../src/types/rules/hours';
import { hasFutureBookings } from '../bookings/future';
import { changeCentre, changeWeek } from '../centres/centres';
import { countryOf } from '../centres/country';
import { keepPhonesInCountry } from '../customers/earlier-country';
import { invalidField } from '../refusal';
import { keepBlackoutsOnTheClock } from '../schedule/blackouts';
import { keepClosuresOnTheirDays } from '../schedule/closures';
import type { Write } from '../writes/write';

export async function updateCentre(w: Write, user: Me, id: string, changes: CentreChanges) {
  const { before, after } = await changeCentre(w, user, id, changes);
  if (after.timezone !== before.timezone) {
    if (await hasFutureBookings(w.tx, id, w.now()))
      throw invalidField('timezone', 'The time zone cannot change while the centre has future bookings.');
    await keepBlackoutsOnTheClock(w, id, before.timezone, after.timezone);
  }
  if (after.country !== countryOf(before)) await keepPhonesInCountry(w, id, countryOf(before));
  if (changes.timezone ?? changes.openTime ?? changes.closeTime) await keepClosuresOnTheirDays(w, after);
  return after;
}

export async function setHours(w: Write, user: Me, id: string, days: Week) {
  const { after } = await changeWeek(w, user, id, days);
  await keepClosuresOnTheirDays(w, after);
  return after;
}
