import { weekdayName, type DayHours, type Week } from '../../types/hours-rules';

const hoursOf = ({ openTime, closeTime }: DayHours) =>
  openTime === closeTime ? 'all day' : `${openTime}–${closeTime}`;

/** As in "Mon–Fri 09:00–23:00, Sat 10:00–18:00". Closed days are left out. */
export function describeWeek(week: Week) {
  const texts = week.map((day) => day && hoursOf(day));
  if (texts[0] && new Set(texts).size === 1) return `Open ${texts[0]}`;
  const short = (index: number) => weekdayName(index + 1).slice(0, 3);
  const runs = texts.flatMap((text, first) => {
    if (!text || text === texts[first - 1]) return [];
    let last = first;
    while (texts[last + 1] === text) last++;
    return `${short(first)}${last > first ? `–${short(last)}` : ''} ${text}`;
  });
  return runs.join(', ') || 'Closed';
}
