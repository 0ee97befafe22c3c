import type { Times } from '../types/api/common';
import { MINUTE_MS } from '../types/rules/dates';
import type { Level } from '../types/rules/limits';
import { plural } from '../types/wording/phrases';

const LEVEL_NAMES: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

/** A newer server may send a value that this app has no entry for. */
export const lookUp = <Key extends string, Entry>(table: Record<Key, Entry>, key: Key): Entry | undefined =>
  Object.hasOwn(table, key) ? table[key] : undefined;

export const levelName = (level: Level) => lookUp(LEVEL_NAMES, level) ?? 'Other level';

export const overlap = (a: Times, b: Times) =>
  Date.parse(a.startAt) < Date.parse(b.endAt) && Date.parse(b.startAt) < Date.parse(a.endAt);

export const formatDuration = ({ startAt, endAt }: Times) =>
  `${(Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS} minutes`;

export const formatHour = (hour: number) => `${String(hour % 24).padStart(2, '0')}:00`;

export const formatDistance = (kilometres: number) => `${kilometres.toFixed(kilometres < 10 ? 1 : 0)} km`;

export function formatAge(instant: string, now: number) {
  const minutes = Math.floor((now - Date.parse(instant)) / MINUTE_MS);
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return `${hours < 24 ? plural(hours, 'hour') : plural(Math.floor(hours / 24), 'day')} ago`;
}

/** Joins those of the sentences that apply. */
export const sentences = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' ');

export const INVITE_ANSWERS = { in: 'In', waiting: 'Waiting', out: 'Out', none: 'No answer' };

/** The first letters of the first and the last word, or the first two of a single word. */
export function initialsOf(name: string) {
  const words = name.split(/\s+/).flatMap((word) => {
    const letters = word.match(/[\p{L}\p{N}]\p{M}*/gu);
    return letters ? [letters] : [];
  });
  const [first, ...others] = words;
  if (!first) return '';
  return (first[0] + (others.at(-1)?.[0] ?? first[1] ?? '')).toUpperCase();
}
