import type { Centre, Pitch } from '../../src/types/api/centres';
import { roundUpToUnit } from '../../src/types/money';

/** What the schedule shows and a booking keeps. It is rounded, since the currency may have changed under it. */
export const slotPriceOf = ({ currency }: Pick<Centre, 'currency'>, pitch: Pitch) =>
  roundUpToUnit(pitch.pricePerSlotCents, currency);
