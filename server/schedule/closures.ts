import { eq } from 'drizzle-orm';
import type { Closure, ClosureRange, Closures, NewClosure } from '../../src/types/api/schedule';
import type { Me } from '../../src/types/api/users';
import { coversPitch, MAX_CLOSURE_DAYS, MAX_UPCOMING_CLOSURES } from '../../src/types/rules/hours';
import { requireStaffOf } from '../auth/roles';
import { lockCentre } from '../centres/centres';
import type { StaffRead } from '../centres/staff-read';
import { statement, type Db } from '../db/database';
import { newId } from '../db/ids';
import { closures } from '../db/schema';
import { found, invalidField } from '../refusal';
import { addDays, ALWAYS, DAY_MS, openingDayAt, spanOfDays, type Hours, type Span } from '../time';
import type { Write } from '../writes/write';
import { hintOccupancy } from './hints';
import { closuresInSpan, spanValues, type SpanValues } from './occupancy';

type ClosureRow = typeof closures.$inferSelect;

/** A closure as the server holds it. Replies leave out when it was made. */
export type TimedClosure = Closure & Pick<ClosureRow, 'closedAt'>;

const toClosure = (row: ClosureRow): TimedClosure => ({
  ...row,
  startAt: row.startAt.toISOString(),
  endAt: row.endAt.toISOString(),
});

const selectClosures = statement<SpanValues>('select_closures')((db) =>
  db.select().from(closures).where(closuresInSpan).orderBy(closures.startAt, closures.id),
);

export const readClosures = async (db: Db, centreId: string, span: Span) =>
  (await selectClosures(db, spanValues(centreId, span))).map(toClosure);

const readUpcoming = (db: Db, centreId: string, now: Date) =>
  selectClosures(db, spanValues(centreId, { ...ALWAYS, start: now.getTime() }));

export async function listClosures({ db, now, centre }: StaffRead): Promise<Closures> {
  const rows = await readUpcoming(db, centre.id, now);
  return { items: rows.map(toClosure), today: openingDayAt(centre, now).date };
}

/** The part of a new closure that is still ahead. */
export function spanToClose(hours: Hours, { fromDate, toDate }: ClosureRange, now: Date): Span {
  if (fromDate < openingDayAt(hours, now).date)
    throw invalidField('fromDate', 'Choose today or a later day.');
  if (toDate < fromDate) throw invalidField('toDate', 'The last day cannot be before the first.');
  if (toDate >= addDays(fromDate, MAX_CLOSURE_DAYS))
    throw invalidField('toDate', `A closure can last at most ${MAX_CLOSURE_DAYS} days.`);
  const { start, end } = spanOfDays(hours, fromDate, toDate);
  return { start: Math.max(start, now.getTime()), end };
}

function daysOf(hours: Hours, fromDate: string, toDate: string) {
  const { start, end } = spanOfDays(hours, fromDate, toDate);
  return { fromDate, toDate, startAt: new Date(start), endAt: new Date(end) };
}

/** When a closure began, if that is after the start of its first day. It carries on from one that is in force. */
function closedSince(startAt: Date, pitchIds: NewClosure['pitchIds'], others: ClosureRow[], now: Date) {
  const covering = others.filter((one) => !one.pitchIds || pitchIds?.every((id) => coversPitch(one, id)));
  const since = Math.min(now.getTime(), ...covering.map((one) => (one.closedAt ?? one.startAt).getTime()));
  return since > startAt.getTime() ? new Date(since) : null;
}

type OwnHours = Hours & { id: string };

/** Needs the centre and its pitches locked. Asking again for the same closure returns the one that is there. */
export async function placeClosure(
  w: Write,
  centre: OwnHours,
  { fromDate, toDate, pitchIds, reason }: NewClosure,
) {
  const upcoming = await readUpcoming(w.tx, centre.id, w.now());
  const repeated = upcoming.find(
    (row) => row.fromDate === fromDate && row.toDate === toDate && row.pitchIds?.join() === pitchIds?.join(),
  );
  if (repeated?.reason === reason) return toClosure(repeated);
  if (repeated) throw invalidField('fromDate', `These days are already closed: ${repeated.reason}`);
  if (upcoming.length >= MAX_UPCOMING_CLOSURES)
    throw invalidField('fromDate', `A centre can have at most ${MAX_UPCOMING_CLOSURES} closures ahead.`);

  const days = daysOf(centre, fromDate, toDate);
  const row = {
    id: newId(w.now()),
    centreId: centre.id,
    ...days,
    closedAt: closedSince(days.startAt, pitchIds, upcoming, w.now()),
    pitchIds: pitchIds ?? null,
    reason,
  };
  await w.tx.insert(closures).values(row);
  hintOccupancy(w, centre.id);
  return toClosure(row);
}

/** The days that have passed stay closed, so that a report does not count them as open. */
export async function removeClosure(w: Write, user: Me, id: string) {
  const isThis = eq(closures.id, id);
  const { centreId, fromDate, toDate } = found(
    (await w.tx.select().from(closures).where(isThis))[0],
    'closure',
  );
  requireStaffOf(user, centreId);
  const centre = await lockCentre(w.tx, centreId);
  const yesterday = addDays(openingDayAt(centre, w.now()).date, -1);
  if (fromDate > yesterday) await w.tx.delete(closures).where(isThis);
  else if (toDate > yesterday)
    await w.tx
      .update(closures)
      .set(daysOf(centre, fromDate, yesterday))
      .where(isThis);
  hintOccupancy(w, centreId);
}

/** Staff close days, not instants, so a closure follows its days when their hours or the zone change. */
export async function keepClosuresOnTheirDays({ tx, now }: Write, centre: OwnHours) {
  // A last day that has just ended may be in progress again under later hours.
  const since = new Date(now().getTime() - 2 * DAY_MS);
  for (const { id, fromDate, toDate, startAt, endAt } of await readUpcoming(tx, centre.id, since)) {
    const days = daysOf(centre, fromDate, toDate);
    if (days.startAt.getTime() !== startAt.getTime() || days.endAt.getTime() !== endAt.getTime())
      await tx.update(closures).set(days).where(eq(closures.id, id));
  }
}
