// A centre's week and its price bands. The forms and the server check them with the same rules.

/** A `closeTime` at or before `openTime` is on the next day. */
export interface DayHours {
  openTime: string;
  closeTime: string;
}

/** Seven days from Monday. A closed day is null. */
export type Week = (DayHours | null)[];

export interface Band {
  weekdays: number[];
  from: string;
  to: string;
  pricePerSlotCents: number;
  /** Left out, it is for every pitch. */
  pitchIds?: string[];
}

export const MAX_PRICE_BANDS = 50;
export const MAX_CLOSURE_DAYS = 366;
export const MAX_UPCOMING_CLOSURES = 100;
export const MAX_CANCELLED_BY_CLOSURE = 1500;
export const MAX_OFFERS = 20;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
export const weekdayName = (weekday: number) => WEEKDAY_NAMES[weekday - 1] ?? '';
export const weekdayAfter = (weekday: number) => (weekday % 7) + 1;
export const weekdayBefore = (weekday: number) => ((weekday + 5) % 7) + 1;

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date: string) => new Date(date).getUTCDay() || 7;

/** When an opening day becomes the next: at midnight, or when a late night closes. */
export const turnOfDayOf = (hours: DayHours | null | undefined) =>
  hours && hours.closeTime <= hours.openTime ? hours.closeTime : '00:00';

/** The time at which a weekday's opening day becomes the next. */
export const turnAfter = ({ days }: { days: Week }, weekday: number) => turnOfDayOf(days[weekday - 1]);

const DAY_MINUTES = 24 * 60;
const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const lengthOf = ({ openTime, closeTime }: DayHours) =>
  (minutesOf(closeTime) - minutesOf(openTime) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;

export const everyDay = ({ openTime, closeTime }: DayHours): Week =>
  WEEKDAYS.map(() => ({ openTime, closeTime }));

/** Where one pair of times must stand for a week. */
export const firstHoursOf = (week: Week) => week.find(Boolean) ?? { openTime: '00:00', closeTime: '00:00' };

export const isSameEveryDay = ([first, ...rest]: Week) =>
  rest.every((day) => day && day.openTime === first?.openTime && day.closeTime === first.closeTime);

export function problemOfDay({ openTime, closeTime }: DayHours, slotMinutes: number) {
  if (lengthOf({ openTime, closeTime }) >= slotMinutes) return undefined;
  return `${openTime} to ${closeTime} leaves no room for a slot of ${slotMinutes} minutes.`;
}

/** What is wrong with one day of a week, if anything. */
export function problemInWeek(week: Week, weekday: number, slotMinutes: number) {
  const hours = week[weekday - 1];
  if (!hours) return undefined;
  const name = weekdayName(weekday);
  const tooShort = problemOfDay(hours, slotMinutes);
  if (tooShort) return `${name}: ${tooShort}`;
  const next = weekdayAfter(weekday);
  const opens = week[next - 1]?.openTime;
  if (!opens || turnOfDayOf(hours) <= opens) return undefined;
  return `${name} closes at ${hours.closeTime} on ${weekdayName(next)}, which opens at ${opens}. Close earlier or open later.`;
}

/** A band that ends at or before its start runs through midnight. */
export const coversTime = ({ from, to }: Pick<Band, 'from' | 'to'>, time: string) =>
  from < to ? from <= time && time < to : from <= time || time < to;

export const coversPitch = ({ pitchIds }: { pitchIds?: string[] | null }, pitchId: string) =>
  !pitchIds || pitchIds.includes(pitchId);

/** Names where a band meets one of the others, if it does: a slot cannot have two prices. */
export function overlapOf(band: Band, others: Band[]) {
  for (const other of others) {
    const weekday = band.weekdays.find((day) => other.weekdays.includes(day));
    const sharesAPitch = band.pitchIds?.some((id) => coversPitch(other, id)) ?? true;
    if (weekday && sharesAPitch && (coversTime(band, other.from) || coversTime(other, band.from))) {
      return `${band.from}–${band.to} overlaps the price for ${weekdayName(weekday)} ${other.from}–${other.to}. Change the days, times or pitches of one.`;
    }
  }
  return undefined;
}

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');

/** The times at which a day's slots start, clock changes aside. */
const slotStartsOf = (hours: DayHours, slotMinutes: number) =>
  Array.from({ length: Math.floor(lengthOf(hours) / slotMinutes) }, (_, slot) => {
    const minutes = (minutesOf(hours.openTime) + slot * slotMinutes) % DAY_MINUTES;
    return `${twoDigits(minutes / 60)}:${twoDigits(minutes % 60)}`;
  });

export const pricesSomeSlot = (band: Band, week: Week, slotMinutes: number) =>
  band.weekdays.some((weekday) => {
    const hours = week[weekday - 1];
    return hours && slotStartsOf(hours, slotMinutes).some((time) => coversTime(band, time));
  });

export const isSameTime = (a: Band, b: Band) =>
  a.from === b.from && a.to === b.to && a.weekdays.join() === b.weekdays.join();

export const isSameBand = (a: Band, b: Band) =>
  isSameTime(a, b) &&
  a.pricePerSlotCents === b.pricePerSlotCents &&
  a.pitchIds?.join() === b.pitchIds?.join();
