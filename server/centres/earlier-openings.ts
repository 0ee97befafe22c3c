import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { WEEKDAYS } from '../../src/types/hours-rules';
import { only, statement, type Db } from '../db/database';
import { bookings, centres, earlierOpenings, pitches } from '../db/schema';
import { addDays, hoursOn, openingDayAt } from '../time';
import type { Write } from '../writes/write';

/**
 * Comes before a change of a centre's hours or active pitches, so that reports of earlier days stay as they were.
 * A centre that has sold none of those days is still being set up, and has no past to keep.
 */
export async function keepEarlierOpening({ tx, now }: Write, centreId: string) {
  const centre = only(await tx.select().from(centres).where(eq(centres.id, centreId)));
  const today = openingDayAt(centre, now());
  const sold = await tx
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.centreId, centreId),
        sql`status = 'confirmed'`,
        lt(bookings.startAt, new Date(today.start)),
      ),
    )
    .limit(1);
  if (sold.length === 0) return;

  const active = await tx
    .select({ id: pitches.id })
    .from(pitches)
    .where(and(eq(pitches.centreId, centreId), pitches.active));
  // Only a day's first change still sees what held yesterday.
  await tx
    .insert(earlierOpenings)
    .values({
      centreId,
      lastDate: addDays(today.date, -1),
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
