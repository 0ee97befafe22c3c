// All zone arithmetic is here. It is pure, and slow enough that its answers are remembered.
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';
import type { Deadline, Times } from '../src/types/api/common';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '../src/types/rules/dates';
import { turnAfter, weekdayBefore, weekdayOf, type Week } from '../src/types/rules/hours';
import { BOOKABLE_DAYS, CANCEL_NOTICE_HOURS, MAX_BOOKING_MINUTES } from '../src/types/rules/limits';

export { addDays, DAY_MS, HOUR_MS, MINUTE_MS };

export interface Hours {
  timezone: string;
  slotMinutes: number;
  days: Week;
}

/** From `start` up to but not including `end`, in epoch milliseconds. */
export interface Span {
  start: number;
  end: number;
}

type Timed = { startAt: Date; endAt: Date };
export const spanOf = ({ startAt, endAt }: Timed): Span => ({
  start: startAt.getTime(),
  end: endAt.getTime(),
});
export const minutesOf = ({ startAt, endAt }: Timed) => (endAt.getTime() - startAt.getTime()) / MINUTE_MS;

export const ALWAYS: Span = { start: 0, end: Date.parse('2200-01-01') };

/** A span as PostgreSQL writes a `tstzrange`. */
export const rangeOf = ({ start, end }: Span) =>
  `[${new Date(start).toISOString()},${new Date(end).toISOString()})`;

/** Opening days follow each other without a gap, so every instant belongs to exactly one. */
export interface OpeningDay extends Span {
  date: string;
  weekday: number;
  /** Empty on a closed day. */
  open: Span;
  slots: (Span & { times: Times })[];
}

function remembered<Args extends unknown[], Answer extends object | number>(
  max: number,
  keyOf: (...args: Args) => string | number,
  compute: (...args: Args) => Answer,
) {
  const answers = new LRUCache<string | number, Answer>({ max });
  return (...args: Args): Answer => {
    const key = keyOf(...args);
    let answer = answers.get(key);
    if (answer === undefined) answers.set(key, (answer = compute(...args)));
    return answer;
  };
}

const utcDate = (instant: number) => new Date(instant).toISOString().slice(0, 10);

/** The zone's name as the database of zones spells it, or undefined if there is no such zone. */
export function knownTimeZone(name: string): string | undefined {
  try {
    return Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(name).timeZoneId;
  } catch {
    return undefined;
  }
}

function readClock(timezone: string, instant: number) {
  const zoned = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timezone);
  const local = zoned.toPlainDateTime().toString();
  return { utc: new Date(instant).toISOString(), date: local.slice(0, 10), time: local.slice(11, 16) };
}

const clockOf = remembered(
  50,
  (timezone: string) => timezone,
  (timezone) =>
    remembered(
      5000,
      (instant: number) => instant,
      (instant) => readClock(timezone, instant),
    ),
);

/** When the clock first shows this time. If a clock change skips it, the moment of the change. */
function instantOf(timezone: string, date: string, time: string) {
  const wanted = Temporal.PlainDateTime.from(`${date}T${time}`);
  const earliest = wanted.toZonedDateTime(timezone, { disambiguation: 'earlier' });
  const change = earliest.toPlainDateTime().equals(wanted) ? null : earliest.getTimeZoneTransition('next');
  return (change ?? earliest).epochMilliseconds;
}

const knownInstantOf = remembered(
  5000,
  (timezone: string, date: string, time: string) => `${timezone} ${date} ${time}`,
  instantOf,
);

/** When the clock first shows this time, or undefined if a clock change skips it. */
export function instantAt(timezone: string, localDate: string, localTime: string) {
  const instant = knownInstantOf(timezone, localDate, localTime);
  const { date, time } = clockOf(timezone)(instant);
  return date === localDate && time === localTime ? instant : undefined;
}

export function sameClockWeeksLater(timezone: string, instant: number, weeks: number) {
  const { date, time } = clockOf(timezone)(instant);
  return instantAt(timezone, addDays(date, 7 * weeks), time);
}

export const localTimeOf = (timezone: string, instant: number) => clockOf(timezone)(instant).time;

/** How far the zone's clock is ahead of UTC at the start of a span, and from each change within it. */
export function offsetsWithin(timezone: string, { start, end }: Span) {
  const offsets = [];
  let at: Temporal.ZonedDateTime | null =
    Temporal.Instant.fromEpochMilliseconds(start).toZonedDateTimeISO(timezone);
  for (; at && at.epochMilliseconds < end; at = at.getTimeZoneTransition('next'))
    offsets.push({ from: at.epochMilliseconds, aheadMs: at.offsetNanoseconds / 1e6 });
  return offsets;
}

/** The span that reads on the clock of `to` as this one does on the clock of `from`. */
export function onSameClock({ start, end }: Span, from: string, to: string): Span {
  const move = (instant: number) => {
    const { date, time } = readClock(from, instant);
    return instantOf(to, date, time) + (instant % MINUTE_MS);
  };
  const moved = { start: move(start), end: move(end) };
  // A clock change in the new zone may skip all of it.
  return moved.end > moved.start ? moved : { start: moved.start, end: moved.start + end - start };
}

export function timesOf(timezone: string, start: Date, end: Date): Times {
  const clock = clockOf(timezone);
  const from = clock(start.getTime());
  const to = clock(end.getTime());
  return { startAt: from.utc, endAt: to.utc, localDate: from.date, localStart: from.time, localEnd: to.time };
}

/** When something was done. The clock is read by the minute, so that its answers are worth remembering. */
export function momentOf(timezone: string, at: Date) {
  const { date, time } = clockOf(timezone)(at.getTime() - (at.getTime() % MINUTE_MS));
  return { at: at.toISOString(), localDate: date, localTime: time };
}

const FREE_HOURS_AFTER_MOVE = 24;

/** Nobody is held to a booking that staff moved until they have had time to answer, though not past its start. */
export function deadlineOf(timezone: string, start: number, now: Date, movedAt?: Date | null): Deadline {
  const usual = start - CANCEL_NOTICE_HOURS * HOUR_MS;
  const afterMove = movedAt
    ? Math.ceil(movedAt.getTime() / MINUTE_MS) * MINUTE_MS + FREE_HOURS_AFTER_MOVE * HOUR_MS
    : usual;
  const deadline = Math.max(usual, Math.min(afterMove, start));
  const { utc, date, time } = clockOf(timezone)(deadline);
  return {
    cancellableUntil: utc,
    localCancelDate: date,
    localCancelTime: time,
    canCancel: now.getTime() <= deadline && now.getTime() < start,
  };
}

function slotsOf({ timezone, slotMinutes }: Hours, open: Span) {
  const length = slotMinutes * MINUTE_MS;
  const slots = [];
  for (let start = open.start; start + length <= open.end; start += length) {
    const end = start + length;
    slots.push({ start, end, times: timesOf(timezone, new Date(start), new Date(end)) });
  }
  return slots;
}

export const openingDay = remembered(
  4000,
  (hours: Hours, date: string) => {
    const weekday = weekdayOf(date);
    const own = hours.days[weekday - 1];
    const begins = turnAfter(hours, weekdayBefore(weekday));
    return `${hours.timezone} ${begins} ${own?.openTime} ${own?.closeTime} ${hours.slotMinutes} ${date}`;
  },
  (hours, date): OpeningDay => {
    const { timezone } = hours;
    const weekday = weekdayOf(date);
    const own = hours.days[weekday - 1];
    const start = instantOf(timezone, date, turnAfter(hours, weekdayBefore(weekday)));
    const end = instantOf(timezone, addDays(date, 1), turnAfter(hours, weekday));
    const open = own
      ? {
          start: instantOf(timezone, date, own.openTime),
          end: own.closeTime <= own.openTime ? end : instantOf(timezone, date, own.closeTime),
        }
      : { start, end: start };
    let slots: OpeningDay['slots'] | undefined;
    return {
      date,
      weekday,
      start,
      end,
      open,
      // Most of a day's cost, which a year of days seldom needs.
      get slots() {
        return (slots ??= slotsOf(hours, open));
      },
    };
  },
);

/** From the start of one opening day to the end of another. */
export const spanOfDays = (hours: Hours, fromDate: string, toDate: string): Span => ({
  start: openingDay(hours, fromDate).start,
  end: openingDay(hours, toDate).end,
});

export function openingDayAt(hours: Hours, at: Date): OpeningDay {
  const instant = at.getTime();
  let day = openingDay(hours, utcDate(instant));
  while (instant < day.start) day = openingDay(hours, addDays(day.date, -1));
  while (instant >= day.end) day = openingDay(hours, addDays(day.date, 1));
  return day;
}

/** A day without hours never opens. */
export const hasOpenedBy = ({ open }: OpeningDay, at: Date) =>
  open.start < open.end && open.start <= at.getTime();

/** The opening hours that anything overlapping `span` could lie in. */
export function openSpansWithin(hours: Hours, { start, end }: Span): Span[] {
  const longest = MAX_BOOKING_MINUTES * MINUTE_MS;
  let day = openingDayAt(hours, new Date(start - longest));
  const spans = [day.open];
  while (day.end < end + longest) spans.push((day = openingDay(hours, addDays(day.date, 1))).open);
  return spans;
}

const bookableDatesFrom = remembered(
  16,
  (first: string) => first,
  (first) => Array.from({ length: BOOKABLE_DAYS }, (_, days) => addDays(first, days)),
);

/** The bookable dates, and the opening day that was asked for or else the first of them. */
export function calendarOf(hours: Hours, now: Date, date?: string) {
  const today = openingDayAt(hours, now);
  return { dates: bookableDatesFrom(today.date), day: date ? openingDay(hours, date) : today };
}
