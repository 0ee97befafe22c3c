// Spells out what the server sends, for screens, pushes and emails. Times are never converted here.
import type { Deadline, Times } from '../api/common';
import { daysBetween } from '../rules/dates';

const WEEKDAYS = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export function dateParts(date: string) {
  const midnight = new Date(date);
  return {
    weekday: WEEKDAYS[midnight.getUTCDay()],
    day: midnight.getUTCDate(),
    month: MONTHS[midnight.getUTCMonth()],
  };
}

export function formatDate(date: string) {
  const { weekday, day, month } = dateParts(date);
  return `${weekday} ${day} ${month}`;
}

/** The desk looks a year ahead and any way back, so its dates need their year. */
export const formatFullDate = (date: string) => `${formatDate(date)} ${date.slice(0, 4)}`;

export const formatHours = ({ localStart, localEnd }: Pick<Times, 'localStart' | 'localEnd'>) =>
  `${localStart}–${localEnd}`;
export const formatKickOff = ({ localDate, localStart }: Pick<Times, 'localDate' | 'localStart'>) =>
  `${formatDate(localDate)}, ${localStart}`;
export const formatDeadline = ({
  localCancelDate,
  localCancelTime,
}: Pick<Deadline, 'localCancelDate' | 'localCancelTime'>) =>
  `${formatDate(localCancelDate)}, ${localCancelTime}`;

export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

const EVENING = '17:00';
const DAWN = '05:00';

/** The centre's clock, which is as far from UTC now as it is at `startAt`, give or take a clock change. */
function clockNow({ startAt, localDate, localStart }: Times, now: number) {
  const offset = Date.parse(`${localDate}T${localStart}:00Z`) - Date.parse(startAt);
  const clock = new Date(now + offset).toISOString();
  return { daysUntil: daysBetween(clock.slice(0, 10), localDate), time: clock.slice(11, 16) };
}

/** "Today", "Tomorrow", or else the date. */
export const nameDay = (times: Times, now: number) =>
  ['Today', 'Tomorrow'][clockNow(times, now).daysUntil] ?? formatDate(times.localDate);

/** As in "Tonight, 19:00". A night runs past midnight. */
export function nameKickOff(times: Times, now: number) {
  const { localStart } = times;
  const { daysUntil, time } = clockNow(times, now);
  const isTonight =
    localStart < DAWN ? daysUntil === (time < DAWN ? 0 : 1) : daysUntil === 0 && localStart >= EVENING;
  return `${isTonight ? 'Tonight' : nameDay(times, now)}, ${localStart}`;
}
