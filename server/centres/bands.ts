import type { Prices } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import { isSameBand, isSameTime, overlapOf, pricesSomeSlot, type Band } from '../../src/types/rules/hours';
import { invalidField, Refusal } from '../refusal';
import type { Write } from '../writes/write';
import { requireOwnPitches, rewriteCentre, type CentreRow } from './centres';
import { requirePayable } from './pitches';

function requireAsShown(stored: Band[], shown: Band[]) {
  if (stored.length === shown.length && stored.every((band) => shown.some((one) => isSameBand(one, band))))
    return;
  throw new Refusal(
    'price_changed',
    'A colleague has just changed the price bands. Check them and try again.',
  );
}

/** A stored band that other hours have left without a slot may stay, or no other could be changed. */
function requireSomeSlot(band: Band, centre: CentreRow) {
  if (centre.priceBands.some((stored) => isSameTime(stored, band))) return;
  if (pricesSomeSlot(band, centre.days, centre.slotMinutes)) return;
  throw invalidField(
    'bands',
    `No slot starts within ${band.from}–${band.to} on these days, so this price would never apply. Change its days or times.`,
  );
}

export async function setBands(
  w: Write,
  user: Me,
  centreId: string,
  bands: Band[],
  shown?: Band[],
): Promise<Prices> {
  await rewriteCentre(w, user, centreId, (centre, ownPitches) => {
    if (shown) requireAsShown(centre.priceBands, shown);
    bands.forEach((band, index) => {
      requirePayable(band.pricePerSlotCents, centre.currency, 'bands');
      requireOwnPitches(ownPitches, band.pitchIds, 'bands');
      const overlap = overlapOf(band, bands.slice(0, index));
      if (overlap) throw invalidField('bands', overlap);
      requireSomeSlot(band, centre);
    });
    return { ...centre, priceBands: bands };
  });
  return { bands };
}
