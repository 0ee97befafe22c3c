import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Schedule } from '../../types/api/schedule';
import { api, path } from '../api/client';
import { deadlineMoments, momentIf, nextPossibleDayStart } from '../api/moments';
import { useRead, type Read } from '../api/useServer';

/** No date means the first bookable day, which only the server knows. */
const scheduleRead = (centreId: string, date?: string): Read<Schedule> => ({
  queryKey: ['schedule', centreId, date ?? null],
  queryFn: () => api.get(path`/centres/${centreId}/schedule`, { date }),
  meta: { follows: [{ topic: 'schedule', id: centreId }, { topic: 'centres' }], stored: 'recent' },
  changesAt: ({ pitches, deadlines }, readAt) => [
    ...pitches.flatMap(({ slots }) =>
      slots.flatMap(({ state, startAt }) => momentIf(state === 'free', startAt)),
    ),
    ...deadlines.flatMap(deadlineMoments),
    nextPossibleDayStart(readAt),
  ],
});

export const useSchedule = (centreId: string, date?: string) => useRead(scheduleRead(centreId, date));

export function usePrefetchSchedule(centreId: string) {
  const client = useQueryClient();
  useEffect(() => void client.prefetchQuery(scheduleRead(centreId)), [client, centreId]);
}
