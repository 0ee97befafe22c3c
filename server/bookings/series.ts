// A series holds the terms that its next weeks get. A booking lists those that staff set for it alone.
import { eq, inArray, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Move } from '../../src/types/api/desk';
import { daysBetween } from '../../src/types/rules/dates';
import type { SeriesTerm } from '../../src/types/rules/desk';
import { only, type Db } from '../db/database';
import { bookings, series } from '../db/schema';
import { idsOf } from '../lists';
import { found, invalidField } from '../refusal';
import { addDays, timesOf } from '../time';
import type { HeldBooking } from './access';
import { isConfirmed } from './view';

export type SeriesRow = Omit<typeof series.$inferSelect, 'notedForIds'>;
type Rhythm = Pick<SeriesRow, 'everyWeeks' | 'lastDate' | 'lastWeek'>;

const selectSeries = (db: Db, id: string) => db.select().from(series).where(eq(series.id, id));
export const readSeries = async (db: Db, id: string) => found((await selectSeries(db, id))[0], 'series');

/** Its lock comes after those of pitches, and before those of bookings. */
export const lockSeries = async (tx: Db, id: string) =>
  found((await selectSeries(tx, id).for('no key update'))[0], 'series');

export const addSeries = (tx: Db, row: SeriesRow) => tx.insert(series).values(row);

export const changeSeries = (tx: Db, id: string, changes: PgUpdateSetSource<typeof series>) =>
  tx.update(series).set(changes).where(eq(series.id, id));

const dateOfWeek = ({ everyWeeks, lastDate, lastWeek }: Rhythm, week: number) =>
  addDays(lastDate, 7 * everyWeeks * (week - lastWeek));

export const weekOfDate = ({ everyWeeks, lastDate, lastWeek }: Rhythm, date: string) =>
  lastWeek + daysBetween(lastDate, date) / (7 * everyWeeks);

/** Where a booking stands in its series, however it has been moved. */
const placeInSeries = ({ seriesWeek, seriesLane }: HeldBooking) => ({
  week: seriesWeek ?? 0,
  lane: seriesLane ?? 0,
});

/** Records, for each term that is named, whether these bookings now have one of their own. */
export async function markOwnTerms(
  tx: Db,
  some: { id: string }[],
  isOwn: Partial<Record<SeriesTerm, boolean>>,
) {
  const named = Object.entries(isOwn).filter(([, value]) => value !== undefined);
  if (some.length === 0 || named.length === 0) return;
  const listOf = (terms: typeof named) => sql`${`{${terms.map(([term]) => term).join()}}`}::text[]`;
  await tx
    .update(bookings)
    .set({
      ownTerms: sql`array(select unnest(${bookings.ownTerms}) except select unnest(${listOf(named)}))
        || ${listOf(named.filter(([, value]) => value))}`,
    })
    .where(inArray(bookings.id, idsOf(some)));
}

/** What Edit sets. A field that is undefined stays as it is. */
interface Edit {
  holder: { userId: string | null; customerId: string } | undefined;
  note: string | null | undefined;
  priceCents: number | undefined;
}

/**
 * What the following bookings take from the first: what is typed now, and a price or note that it was given alone.
 * With nothing typed they take its customer too, and all its terms except a price that is only the price list's.
 */
export function withOwnTerms(typed: Edit, row: SeriesRow, first: HeldBooking): Edit {
  const { userId, customerId, note, priceCents, ownTerms } = first;
  const isBare = Object.values(typed).every((value) => value === undefined);
  const passes = (term: SeriesTerm) =>
    ownTerms.includes(term) || (isBare && (term !== 'price' || row.priceCents !== null));
  return {
    holder: typed.holder ?? (customerId && isBare ? { userId, customerId } : undefined),
    note: typed.note === undefined && passes('note') ? note : typed.note,
    priceCents: typed.priceCents ?? (passes('price') ? priceCents : undefined),
  };
}

/** An edit with the following becomes the series' rule. Otherwise what differs from the rule is the booking's own. */
export async function noteEdit(tx: Db, row: SeriesRow, first: HeldBooking, edit: Edit, isRule: boolean) {
  const { holder, note, priceCents } = edit;
  if (isRule) {
    await changeSeries(tx, row.id, {
      customerId: holder?.customerId ?? row.customerId,
      note,
      ...((holder || note !== undefined) && {
        notedForIds: sql`(select noted_for_ids from bookings where id = ${first.id})`,
      }),
      ...(priceCents !== undefined && { priceCents, currency: first.currency }),
    });
  }
  const isOwn = <Value>(value: Value | undefined, before: Value, rule: Value) =>
    value === undefined || (!isRule && value === before) ? undefined : !isRule && value !== rule;
  await markOwnTerms(tx, [first], {
    customer: isOwn(holder?.customerId, first.customerId, row.customerId),
    note: isOwn(note, first.note, row.note),
    price: isOwn(priceCents, first.priceCents, row.priceCents),
  });
}

/** The series as it is once this booking's new place is the rule. Its other pitches keep theirs. */
export function seriesAfter(row: SeriesRow, first: HeldBooking, to: Move): SeriesRow {
  const { week, lane } = placeInSeries(first);
  if (row.pitchIds.some((pitchId, index) => pitchId === to.pitchId && index !== lane))
    throw invalidField('pitchId', 'The series already has this pitch. Pick another.');
  const shift = daysBetween(dateOfWeek(row, week), to.localDate);
  return {
    ...row,
    pitchIds: row.pitchIds.with(lane, to.pitchId),
    localStart: to.localStart,
    minutes: to.minutes,
    lastDate: addDays(row.lastDate, shift),
    until: addDays(row.until, shift),
  };
}

export function placeByRule(row: SeriesRow, booking: HeldBooking) {
  const { week, lane } = placeInSeries(booking);
  const { localStart, minutes } = row;
  return { pitchId: row.pitchIds[lane], localDate: dateOfWeek(row, week), localStart, minutes };
}

/** Makes a locked series end before this booking, once it and those that follow it are cancelled. */
export async function cutShort(tx: Db, row: SeriesRow, first: HeldBooking, timezone: string) {
  // A postponed week is played after weeks that come later in the series, and those stay.
  const { standing } = only(
    await tx
      .select({ standing: sql<number>`coalesce(max(${bookings.seriesWeek}), -1)` })
      .from(bookings)
      .where(sql`${bookings.seriesId} = ${row.id} and ${isConfirmed}`),
  );
  const lastWeek = Math.min(row.lastWeek, Math.max(standing, placeInSeries(first).week - 1));
  const { localDate } = timesOf(timezone, first.startAt, first.endAt);
  const [until] = [row.until, addDays(localDate, -1), addDays(dateOfWeek(row, lastWeek + 1), -1)].sort();
  await changeSeries(tx, row.id, { until, lastWeek, lastDate: dateOfWeek(row, lastWeek), isLetGo: true });
}
