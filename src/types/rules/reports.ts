import { addDays, daysBetween } from './dates';

export const MAX_REPORT_DAYS = 366;
/** The length of a report that names no first date. */
export const USUAL_REPORT_DAYS = 7;

export interface DateRange {
  from: string;
  to: string;
}

export const daysIn = ({ from, to }: DateRange) => daysBetween(from, to) + 1;

export const daysUpTo = (to: string, days: number): DateRange => ({ from: addDays(to, 1 - days), to });

export function problemOfRange(range: DateRange) {
  const days = daysIn(range);
  if (days < 1) return 'The last day is before the first. Change one of them.';
  if (days > MAX_REPORT_DAYS)
    return `A report covers at most ${MAX_REPORT_DAYS} days. Choose a shorter range.`;
  return undefined;
}

export const csvNameOf = ({ from, to }: DateRange) => `bookings-${from}-to-${to}.csv`;
