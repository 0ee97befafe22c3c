import { and, eq, gte, sql } from 'drizzle-orm';
import { only, placeholder, statement, type Db } from '../db/database';
import { centres, earlierOpenings, pitches } from '../db/schema';
import { addDays, openingDayAt } from '../time';
import type { Write } from '../writes/write';

/**
 * Comes before a change of a centre's hours, zone, visibility or active pitches, so that earlier days stay as they were.
 * The pitches in `closingIds` also keep the part of today that has passed.
 */
export async function keepEarlierOpening({ tx, now }: Write, centreId: string, closingIds: string[] = []) {
  const centre = only(await tx.select().from(centres).where(eq(centres.id, centreId)));
  const lastDate = addDays(openingDayAt(centre, now()).date, -1);
  // Later hours may have turned the day back since it was kept.
  if ((await readEarlierOpenings(tx, centreId, addDays(lastDate, 1))).length > 0) return;
  const active = await tx
    .select({ id: pitches.id })
    .from(pitches)
    .where(and(eq(pitches.centreId, centreId), pitches.active));
  const pitchIds = centre.hidden ? [] : active.map(({ id }) => id);
  const closing = pitchIds.filter((id) => closingIds.includes(id));
  await tx
    .insert(earlierOpenings)
    .values({
      centreId,
      lastDate,
      days: centre.days,
      pitchIds,
      closedAt: Object.fromEntries(closing.map((id) => [id, now().getTime()])),
    })
    // Only a day's first change still sees what held yesterday.
    .onConflictDoUpdate({
      target: [earlierOpenings.centreId, earlierOpenings.lastDate],
      set: { closedAt: sql`${earlierOpenings.closedAt} || excluded.closed_at` },
    });
}

const selectSince = statement<{ centreId: string; date: string }>('select_earlier_openings')((db) =>
  db
    .select()
    .from(earlierOpenings)
    .where(
      and(
        eq(earlierOpenings.centreId, placeholder('centreId')),
        gte(earlierOpenings.lastDate, placeholder('date')),
      ),
    )
    .orderBy(earlierOpenings.lastDate),
);

/** Those that held on a date or after it, oldest first. */
export const readEarlierOpenings = (db: Db, centreId: string, date: string) =>
  selectSince(db, { centreId, date });
