// Spells out what the server sends, for screens, pushes and emails. Times are never converted here.
import type { Deadline, Times } from './api/common';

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

export const formatHours = ({ localStart, localEnd }: Times) => `${localStart}–${localEnd}`;
export const formatKickOff = ({ localDate, localStart }: Times) => `${formatDate(localDate)}, ${localStart}`;
export const formatDeadline = ({ localCancelDate, localCancelTime }: Deadline) =>
  `${formatDate(localCancelDate)}, ${localCancelTime}`;

export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;
