// The model's own calendar, so that a mistake in the server's does not cancel itself out.
import { Temporal } from 'temporal-polyfill';

export const ZONE = 'Europe/Paris';
export const HOUR_MS = 3_600_000;

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * 24 * HOUR_MS).toISOString().slice(0, 10);
export const latestOf = (...dates) => dates.toSorted().at(-1);

export function datesBetween(from, to) {
  const dates = [];
  for (let date = from; date <= to; date = addDays(date, 1)) dates.push(date);
  return dates;
}

export const instantAt = (date, time) =>
  Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(ZONE).epochMilliseconds;

export function clockAt(instant) {
  const local = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(ZONE).toString();
  return { date: local.slice(0, 10), time: local.slice(11, 16) };
}

/** The calendar date, or the one before it while that day's late night goes on. */
export function openingDayAt(week, instant) {
  const { date, time } = clockAt(instant);
  const eve = addDays(date, -1);
  const hours = week[Temporal.PlainDate.from(eve).dayOfWeek - 1];
  return hours && hours.closeTime <= hours.openTime && time < hours.closeTime ? eve : date;
}
