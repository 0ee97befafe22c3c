import { useState } from 'react';
import type { Schedule } from '../types/api/schedule';
import { useSchedule } from './useSchedule';

const hasFreeSlot = ({ pitches }: Schedule) =>
  pitches.some(({ slots }) => slots.some(({ state }) => state === 'free'));

/** The day that a player is looking at. It opens on the next day when the first has nothing left to book. */
export function useBookableDay(centreId: string) {
  const first = useSchedule(centreId).data;
  const [chosen, choose] = useState<string>();
  const dates = first?.dates ?? [];
  // Chosen once, so that the day never changes under a finger.
  if (first && !dates.includes(chosen ?? '')) choose(hasFreeSlot(first) ? first.date : dates[1]);
  const date = chosen === dates[0] ? undefined : chosen;
  return { dates, chosen, choose, date, schedule: useSchedule(centreId, date) };
}
