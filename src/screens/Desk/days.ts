import type { Centre } from '../../types/api/centres';
import type { Times } from '../../types/api/common';
import { addDays } from '../../types/rules/dates';
import { turnOfDayOf, weekdayBefore, weekdayOf } from '../../types/rules/hours';

/** The diary's page for a time: after midnight it may be that of the day before. */
export function openingDayOf({ days }: Pick<Centre, 'days'>, times: Pick<Times, 'localDate' | 'localStart'>) {
  const turn = turnOfDayOf(days[weekdayBefore(weekdayOf(times.localDate)) - 1]);
  return addDays(times.localDate, times.localStart < turn ? -1 : 0);
}

/** The date on the calendar of a start that is typed for a page: after midnight it may be the next. */
export const calendarDateOf = ({ days }: Pick<Centre, 'days'>, page: string, localStart: string) =>
  addDays(page, localStart < turnOfDayOf(days[weekdayOf(page) - 1]) ? 1 : 0);
