import type { Prices } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import { overlapOf, type Band } from '../../src/types/hours-rules';
import { invalidField } from '../refusal';
import type { Write } from '../writes/write';
import { requireOwnPitches, rewriteCentre } from './centres';
import { requirePayable } from './pitches';

export async function setBands(w: Write, user: Me, centreId: string, bands: Band[]): Promise<Prices> {
  await rewriteCentre(w, user, centreId, (centre, ownPitches) => {
    bands.forEach((band, index) => {
      requirePayable(band.pricePerSlotCents, centre.currency, 'bands');
      requireOwnPitches(ownPitches, band.pitchIds, 'bands');
      const overlap = overlapOf(band, bands.slice(0, index));
      if (overlap) throw invalidField('bands', overlap);
    });
    return { ...centre, priceBands: bands };
  });
  return { bands };
}
