// The desk's times come in on the centre's clock.
import { aYearAfter, DESK_STEP_MINUTES } from '../../src/types/rules/desk';
import { formatDate } from '../../src/types/wording/phrases';
import { invalidField } from '../refusal';
import { instantAt, MINUTE_MS, openingDayAt, timesOf, type Hours, type Span } from '../time';

export interface When {
  localDate: string;
  localStart: string;
  minutes: number;
}

/** Undefined if a clock change skips the start. */
export function spanAt({ timezone }: Hours, { localDate, localStart, minutes }: When): Span | undefined {
  const start = instantAt(timezone, localDate, localStart);
  return start === undefined ? undefined : { start, end: start + minutes * MINUTE_MS };
}

export const todayAt = ({ timezone }: Hours, now: Date) => timesOf(timezone, now, now).localDate;

export function requireWithinAYear(centre: Hours, now: Date, date: string, field: string) {
  if (date > aYearAfter(todayAt(centre, now))) throw invalidField(field, 'Pick a date up to a year ahead.');
}

/** The span of a time that the desk may book. `ownMinutes` is the length of a booking that is being moved. */
export function deskSpan(centre: Hours, now: Date, when: When, ownMinutes?: number): Span {
  const { localDate, localStart, minutes } = when;
  requireWithinAYear(centre, now, localDate, 'localDate');
  const span = spanAt(centre, when);
  if (!span) {
    throw invalidField(
      'localStart',
      `${localStart} does not exist on ${formatDate(localDate)}, since the clocks go forward. Pick another time.`,
    );
  }
  // After midnight, the evening that is still going on is today too.
  if (localDate < todayAt(centre, now) && span.start < openingDayAt(centre, now).start)
    throw invalidField('localDate', 'Pick today or a later date.');

  const startsASlot = () =>
    openingDayAt(centre, new Date(span.start)).slots.some(({ start }) => start === span.start);
  if (Number(localStart.slice(3)) % DESK_STEP_MINUTES !== 0 && !startsASlot())
    throw invalidField('localStart', `Pick a start in steps of ${DESK_STEP_MINUTES} minutes.`);
  if (minutes % DESK_STEP_MINUTES !== 0 && minutes % centre.slotMinutes !== 0 && minutes !== ownMinutes)
    throw invalidField('minutes', `Pick a length in steps of ${DESK_STEP_MINUTES} minutes.`);
  return span;
}
