import type { Centre } from '../../src/types/api/centres';
import type { RangeQuery } from '../../src/types/api/report';
import { daysUpTo, problemOfRange, USUAL_REPORT_DAYS, type DateRange } from '../../src/types/rules/reports';
import { invalidField } from '../refusal';
import { DAY_MS, offsetsWithin, openingDayAt, spanOfDays } from '../time';

/** The chain's today is that of its first centre. */
export function checkedRange(query: RangeQuery, centre: Centre | undefined, now: Date) {
  const today = centre ? openingDayAt(centre, now).date : now.toISOString().slice(0, 10);
  const { to = today, from = daysUpTo(to, USUAL_REPORT_DAYS).from } = query;
  const problem = problemOfRange({ from, to });
  if (problem) throw invalidField('to', problem);
  return { from, to, today };
}

/** A range of opening days at one centre. It reads the clock by a sum, which a year of bookings can afford. */
export function periodOf(centre: Centre, range: DateRange) {
  const span = spanOfDays(centre, range.from, range.to);
  // The hours may have been others, and money that is taken after a close belongs to the next day.
  const offsets = offsetsWithin(centre.timezone, {
    start: span.start - 2 * DAY_MS,
    end: span.end + 2 * DAY_MS,
  });
  return {
    centre,
    range,
    span,
    clockChanges: offsets.slice(1).map(({ from }) => from),
    /** The time on the centre's clock, as milliseconds that read so in UTC. */
    onClock: (instant: number) => instant + (offsets.findLast(({ from }) => from <= instant)?.aheadMs ?? 0),
  };
}
export type Period = ReturnType<typeof periodOf>;
