import { useState } from 'react';
import type { Schedule } from '../types/api/schedule';
import { useSchedule } from './useSchedule';

const hasFreeSlot = ({ pitches }: Schedule) =>
  pitches.some(({ slots }) => slots.some(({ state }) => state === 'free'));

/**
 * The day that a player is looking at: `wanted`, if it can be booked. Otherwise it opens on the first day, or
 * on the next when the first has nothing left to book.
 */
export function useBookableDay(centreId: string, wanted: string | undefined) {
  const first = useSchedule(centreId).data;
  const dates = first?.dates ?? [];
  // Chosen once, so that the day never changes under a finger.
  const [opening, setOpening] = useState<string>();
  if (first && !dates.includes(opening ?? '')) setOpening(hasFreeSlot(first) ? first.date : dates[1]);
  const chosen = dates.find((day) => day === wanted) ?? opening;
  const date = chosen === dates[0] ? undefined : chosen;
  return { dates, chosen, date, schedule: useSchedule(centreId, date) };
}
