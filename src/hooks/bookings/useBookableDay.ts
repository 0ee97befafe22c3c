import { useState } from 'react';
import type { Schedule } from '../../types/api/schedule';
import { weekdayOf } from '../../types/rules/hours';
import { useSchedule } from './useSchedule';

const hasFreeSlot = ({ pitches }: Schedule) =>
  pitches.some(({ slots }) => slots.some(({ state }) => state === 'free'));

/**
 * The day that a player is looking at: `wanted`, if it can be booked. Otherwise it opens on the first day, or
 * on the next open one when the first has nothing left to book.
 */
export function useBookableDay(centreId: string, wanted: string | undefined) {
  const first = useSchedule(centreId).data;
  const dates = first?.dates ?? [];
  const closed = dates.filter((day) => !first?.centre.days[weekdayOf(day) - 1]);
  const nextOpen = dates.slice(1).find((day) => !closed.includes(day));
  // Chosen once, so that the day never changes under a finger.
  const [opening, setOpening] = useState<string>();
  if (first && !dates.includes(opening ?? ''))
    setOpening(hasFreeSlot(first) ? first.date : (nextOpen ?? first.date));
  const chosen = dates.find((day) => day === wanted) ?? opening;
  const date = chosen === dates[0] ? undefined : chosen;
  return { dates, closed, chosen, date, schedule: useSchedule(centreId, date) };
}
