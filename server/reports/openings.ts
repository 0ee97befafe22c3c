import type { Venue } from '../centres/catalogue';
import { readEarlierOpenings } from '../centres/earlier-openings';
import type { Db } from '../db/database';
import { openingDay } from '../time';
import type { Period } from './range';

/** The hours and pitches that a centre had during a period. */
export async function readOpenings(db: Db, { centre, pitches }: Venue, { range, clockChanges }: Period) {
  const present = { hours: centre, pitchIds: pitches.filter(({ active }) => active).map(({ id }) => id) };
  const earlier = (await readEarlierOpenings(db, centre.id, range.from)).map(
    ({ lastDate, days, pitchIds }) => {
      const hours = { ...centre, days };
      return { hours, pitchIds, lastDate, end: openingDay(hours, lastDate).end };
    },
  );
  return {
    on: (date: string) => earlier.find(({ lastDate }) => date <= lastDate) ?? present,
    /** The instants, in order, between which one week is like the next. */
    changes: [...clockChanges, ...earlier.map(({ end }) => end)].sort((a, b) => a - b),
  };
}
export type Openings = Awaited<ReturnType<typeof readOpenings>>;
