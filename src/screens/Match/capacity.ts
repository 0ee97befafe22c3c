// What to say of a match that has more players than its pitch is for.
import type { Match } from '../../types/api/matches';
import { plural } from '../../types/wording/phrases';

export const describeExcess = ({ pitchCapacity }: Match) =>
  pitchCapacity &&
  `This pitch is for ${pitchCapacity}. Nobody is put out, and nobody can join until fewer than ${pitchCapacity} are in.`;

/** A place beyond the pitch's own goes with whoever leaves it. */
export function describeFreed({ occupied, pitchCapacity = occupied }: Match, places: number) {
  const freed = places - (occupied - pitchCapacity);
  return freed > 0
    ? `This frees ${plural(freed, 'place')}.`
    : `This frees no place, as the pitch is for ${pitchCapacity}.`;
}
