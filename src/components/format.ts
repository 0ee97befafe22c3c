// The server sends dates and times on the centre's clock. They are only spelled out here, never converted.
import type { Level } from '../types/limits';
import type { Deadline, Times } from '../types/replies';

const WEEKDAYS = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export const LEVEL_NAMES: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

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
export const formatDuration = ({ startAt, endAt }: Times) =>
  `${(Date.parse(endAt) - Date.parse(startAt)) / 60_000} minutes`;

// Making a formatter is slow, and a grid shows a hundred prices.
const moneyFormats = new Map<string, Intl.NumberFormat>();

export function formatMoney(cents: number, currency: string) {
  let format = moneyFormats.get(currency);
  if (!format) {
    format = new Intl.NumberFormat('en-GB', {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
    moneyFormats.set(currency, format);
  }
  return format.format(cents / 100);
}

export const formatShortMoney = (cents: number, currency: string) =>
  formatMoney(cents, currency).replace(/\.00$/, '');

export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export const formatDistance = (kilometres: number) => `${kilometres.toFixed(kilometres < 10 ? 1 : 0)} km`;

export function formatAge(instant: string, now: number) {
  const minutes = Math.floor((now - Date.parse(instant)) / 60_000);
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return `${hours < 24 ? plural(hours, 'hour') : plural(Math.floor(hours / 24), 'day')} ago`;
}

export const initialOf = (name: string) => (/[\p{L}\p{N}]/u.exec(name)?.[0] ?? '•').toUpperCase();
