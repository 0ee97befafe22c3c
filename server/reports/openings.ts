import type { Venue } from '../centres/catalogue';
import { readEarlierOpenings } from '../centres/earlier-openings';
import type { Db } from '../db/database';
import { addDays, openingDay } from '../time';
import type { Period } from './range';

/** The hours and pitches that a centre had during a period. A hidden centre is not open. */
export async function readOpenings(db: Db, { centre, pitches }: Venue, { range, clockChanges }: Period) {
  const open = centre.hidden ? [] : pitches.filter(({ active }) => active);
  const present = { hours: centre, pitchIds: open.map(({ id }) => id) };
  const earlier = (await readEarlierOpenings(db, centre.id, addDays(range.from, -1))).map((row) => {
    const hours = { ...centre, days: row.days };
    return { ...row, hours, nextDate: addDays(row.lastDate, 1), end: openingDay(hours, row.lastDate).end };
  });

  /** `closingTimes` has each pitch that was open on the day, and the instant at which it was closed, or infinity. */
  function on(date: string) {
    const { hours, pitchIds } = earlier.find(({ lastDate }) => date <= lastDate) ?? present;
    const eve = earlier.find(({ nextDate }) => nextDate === date);
    const closingTimes = new Map(eve?.pitchIds.map((id) => [id, eve.closedAt[id] ?? 0]));
    for (const id of pitchIds) closingTimes.set(id, Infinity);
    return { hours, closingTimes };
  }

  return {
    on,
    /** The instants, in order, between which one week is like the next. */
    changes: [...clockChanges, ...earlier.map(({ end }) => end)].sort((a, b) => a - b),
  };
}
export type Openings = Awaited<ReturnType<typeof readOpenings>>;
