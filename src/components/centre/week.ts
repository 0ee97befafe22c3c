import { weekdayName, WEEKDAYS, type DayHours, type Week } from '../../types/rules/hours';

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

const formatDay = ({ openTime, closeTime }: DayHours) =>
  openTime === '00:00' && closeTime === '00:00' ? 'all day' : `${openTime}–${closeTime}`;

/** A line for each kind of day, like "Mon–Fri 09:00–23:00" and "Sat–Sun closed". */
export function describeWeek(week: Week) {
  const texts = week.map((day) => (day ? formatDay(day) : 'closed'));
  return [...new Set(texts)].map(
    (text) => `${formatWeekdays(WEEKDAYS.filter((day) => texts[day - 1] === text))} ${text}`,
  );
}
