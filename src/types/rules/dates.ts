// Sums on the calendar, which need no time zone. A date is `YYYY-MM-DD`.
import type { Reader } from './readers';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const addDays = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const isDate = (text: string) => !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;

export const readDate: Reader<string> = (typed) =>
  isDate(typed) ? { value: typed } : { problem: 'Choose a date.' };
