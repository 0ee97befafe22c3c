import type { Centre } from '../../types/api/centres';
import type { Times } from '../../types/api/common';
import { addDays } from '../../types/rules/dates';
import { turnAfter, weekdayBefore, weekdayOf } from '../../types/rules/hours';

/** The diary's page for a time: after midnight it may be that of the day before. */
export const openingDayOf = (
  centre: Pick<Centre, 'days'>,
  { localDate, localStart }: Pick<Times, 'localDate' | 'localStart'>,
) => addDays(localDate, localStart < turnAfter(centre, weekdayBefore(weekdayOf(localDate))) ? -1 : 0);

/** The date on the calendar of a start that is typed for a page: after midnight it may be the next. */
export const calendarDateOf = (centre: Pick<Centre, 'days'>, page: string, localStart: string) =>
  addDays(page, localStart < turnAfter(centre, weekdayOf(page)) ? 1 : 0);
