// The model's own calendar, so that a mistake in the server's does not cancel itself out.
import { Temporal } from 'temporal-polyfill';

export const ZONE = 'Europe/Paris';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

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

const hoursOn = (week, date) => week[Temporal.PlainDate.from(date).dayOfWeek - 1];

/** When a day closes, if that is at midnight or later. */
export function lateClosingOf(week, date) {
  const hours = hoursOn(week, date);
  return hours && hours.closeTime <= hours.openTime
    ? instantAt(addDays(date, 1), hours.closeTime)
    : undefined;
}

/** The calendar date, or the one before it while that day's late night goes on. */
export function openingDayAt(week, instant) {
  const { date, time } = clockAt(instant);
  const eve = addDays(date, -1);
  const hours = hoursOn(week, eve);
  return hours && hours.closeTime <= hours.openTime && time < hours.closeTime ? eve : date;
}

/** A late night takes money for half an hour more. No day of the model opens within that. */
export function moneyDayAt(week, instant) {
  const { date } = clockAt(instant);
  const eve = addDays(date, -1);
  const closing = lateClosingOf(week, eve);
  return closing && instant < closing + 30 * MINUTE_MS ? eve : date;
}
