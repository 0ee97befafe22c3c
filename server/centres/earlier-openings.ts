import { and, eq, gte, sql } from 'drizzle-orm';
import { WEEKDAYS } from '../../src/types/hours-rules';
import { only, statement, type Db } from '../db/database';
import { centres, earlierOpenings, pitches } from '../db/schema';
import { addDays, hoursOn, openingDayAt } from '../time';
import type { Write } from '../writes/write';

/** Comes before a change of a centre's hours, zone or active pitches, so that earlier days stay as they were. */
export async function keepEarlierOpening({ tx, now }: Write, centreId: string) {
  const centre = only(await tx.select().from(centres).where(eq(centres.id, centreId)));
  const lastDate = addDays(openingDayAt(centre, now()).date, -1);
  // Only a day's first change still sees what held yesterday, and later hours may have turned the day back since.
  if ((await readEarlierOpenings(tx, centreId, lastDate)).length > 0) return;
  const active = await tx
    .select({ id: pitches.id })
    .from(pitches)
    .where(and(eq(pitches.centreId, centreId), pitches.active));
  await tx
    .insert(earlierOpenings)
    .values({
      centreId,
      lastDate,
      days: WEEKDAYS.map((weekday) => hoursOn(centre, weekday)),
      pitchIds: active.map(({ id }) => id),
    })
    .onConflictDoNothing();
}

const selectSince = statement('select_earlier_openings', (db) =>
  db
    .select()
    .from(earlierOpenings)
    .where(
      and(
        eq(earlierOpenings.centreId, sql.placeholder('centreId')),
        gte(earlierOpenings.lastDate, sql.placeholder('date')),
      ),
    )
    .orderBy(earlierOpenings.lastDate),
);

/** Those that held on a date or after it, oldest first. */
export const readEarlierOpenings = (db: Db, centreId: string, date: string) =>
  selectSince(db, { centreId, date });
