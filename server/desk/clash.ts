// Why a booking that has not ended no longer fits, since its pitch was closed or the hours changed.
import { sql } from 'drizzle-orm';
import { CLASH_WEEKS } from '../../src/types/rules/desk';
import { placeholder } from '../db/database';
import { bookings, pitches } from '../db/schema';
import { bookingsEndingAfter, bookingsInSpan, closuresInSpan, spanValues } from '../schedule/occupancy';
import { minutesOutsideHours } from '../schedule/outside-hours';
import { ALWAYS, DAY_MS, openSpansWithin, rangeOf, type Hours, type Span } from '../time';

const HOURS_AHEAD_MS = CLASH_WEEKS * 7 * DAY_MS;

const isCoveredByClosure = sql`closures.end_at > bookings.start_at and closures.start_at < bookings.end_at
  and coalesce(bookings.pitch_id = any(closures.pitch_ids), true)`;

/** What `clashOf` needs of a booking that is joined to its pitch. */
export const clashColumns = {
  isPitchActive: pitches.active,
  outsideMinutes: bookings.outsideMinutes,
  isInClosure: sql<boolean>`exists (select from closures
    where closures.centre_id = bookings.centre_id and ${isCoveredByClosure})`,
};

type Row = Pick<typeof bookings.$inferSelect, 'status'> & {
  isPitchActive: boolean;
  outsideMinutes: number;
  isInClosure: boolean;
};

interface Setting {
  centre: Hours;
  now: Date;
  open?: Span;
}

export function clashOf(row: Row, span: Span, { centre, now, open }: Setting) {
  if (row.status !== 'confirmed' || span.end <= now.getTime()) return null;
  if (!row.isPitchActive) return 'pitch_inactive';
  if (row.isInClosure) return 'closure';
  if (span.start >= now.getTime() + HOURS_AHEAD_MS) return null;
  if (open && span.start >= open.start && span.end <= open.end) return null;
  return minutesOutsideHours(centre, span) > row.outsideMinutes ? 'outside_hours' : null;
}

const from = sql`${placeholder('from')}::timestamptz`;

/** Narrows a centre's bookings to those that `clashOf` must judge. It takes `mayClashValues`. */
export const mayClash = sql`bookings.id = any(array(
  select id from bookings where ${bookingsInSpan} and bookings.start_at < ${placeholder('hoursUntil')}
    and not tstzrange(start_at, end_at) <@ ${placeholder('openHours')}::tstzmultirange
  union all select id from bookings where ${bookingsInSpan} and cardinality(${placeholder('closedPitchIds')}::text[]) > 0
    and pitch_id = any(${placeholder('closedPitchIds')}::text[])
  union all select bookings.id from closures join bookings
    on ${bookingsEndingAfter(placeholder('centreId'), sql`greatest(closures.start_at, ${from})`)} and ${isCoveredByClosure}
    where ${closuresInSpan}))`;

export function mayClashValues(
  centre: Hours & { id: string },
  ownPitches: { id: string; active: boolean }[],
  now: Date,
) {
  const soon = { start: now.getTime(), end: now.getTime() + HOURS_AHEAD_MS };
  return {
    ...spanValues(centre.id, { ...ALWAYS, start: soon.start }),
    hoursUntil: new Date(soon.end),
    openHours: `{${openSpansWithin(centre, soon).map(rangeOf).join()}}`,
    closedPitchIds: ownPitches.filter(({ active }) => !active).map(({ id }) => id),
  };
}
