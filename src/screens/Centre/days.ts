import type { Centre } from '../../types/api/centres';
import type { Times } from '../../types/api/common';
import { addDays } from '../../types/dates';
import { turnOfDayOf, weekdayBefore, weekdayOf } from '../../types/hours-rules';

/** The diary's page for a time: after midnight it may be that of the day before. */
export function openingDayOf({ days }: Centre, times: Pick<Times, 'localDate' | 'localStart'>) {
  const turn = turnOfDayOf(days[weekdayBefore(weekdayOf(times.localDate)) - 1]);
  return addDays(times.localDate, times.localStart < turn ? -1 : 0);
}
