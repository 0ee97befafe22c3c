import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Schedule } from '../types/api/schedule';
import { api, path } from './api';
import { LIVE, useRead } from './useServer';

/** No date means the first bookable day, which only the server knows. */
const scheduleQuery = (centreId: string, date?: string) => ({
  queryKey: ['schedule', centreId, date ?? null],
  queryFn: () => api.get<Schedule>(path`/centres/${centreId}/schedule`, { date }),
});

export const useSchedule = (centreId: string, date?: string) => useRead(scheduleQuery(centreId, date));

export const useLiveSchedule = (centreId: string, date?: string) =>
  useRead({ ...scheduleQuery(centreId, date), ...LIVE });

export function usePrefetchSchedule(centreId: string) {
  const client = useQueryClient();
  useEffect(() => void client.prefetchQuery(scheduleQuery(centreId)), [client, centreId]);
}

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
  return { dates, chosen, choose, date, schedule: useLiveSchedule(centreId, date) };
}
