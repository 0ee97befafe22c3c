import type { Pitch } from '../../types/api/centres';
import { weekdayName, WEEKDAYS, type Week } from '../../types/hours-rules';
import { smallestUnitOf } from '../../types/money';
import { formatDate } from '../../types/phrases';

export const shortWeekday = (weekday: number) => weekdayName(weekday).slice(0, 3);

/** Like "Mon–Wed, Fri". */
export function formatWeekdays(weekdays: number[]) {
  if (weekdays.length === 7) return 'Every day';
  const runs = weekdays
    .filter((day) => !weekdays.includes(day - 1))
    .map((first) => {
      let last = first;
      while (weekdays.includes(last + 1)) last++;
      return last === first ? shortWeekday(first) : `${shortWeekday(first)}–${shortWeekday(last)}`;
    });
  return runs.join(', ');
}

/** A line for each kind of day, like "Mon–Fri 09:00–23:00" and "Sat–Sun closed". */
export function describeWeek(week: Week) {
  const texts = week.map((day) => (day ? `${day.openTime}–${day.closeTime}` : 'closed'));
  return [...new Set(texts)].map(
    (text) => `${formatWeekdays(WEEKDAYS.filter((day) => texts[day - 1] === text))} ${text}`,
  );
}

export const isSameEveryDay = (week: Week) => week[0] !== null && describeWeek(week).length === 1;

export const namePitches = (ids: string[] | null | undefined, pitches: Pitch[]) =>
  ids ? pitches.flatMap(({ id, name }) => (ids.includes(id) ? name : [])).join(', ') : 'All pitches';

export const priceAsTyped = (cents: number, currency: string) =>
  (cents / 100).toFixed(smallestUnitOf(currency) === 1 ? 2 : 0);

/** Names the year where it is not today's. */
export function formatDateIn(date: string, today: string) {
  const year = date.slice(0, 4);
  return today.startsWith(year) ? formatDate(date) : `${formatDate(date)} ${year}`;
}
