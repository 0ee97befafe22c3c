import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Schedule } from '../types/api/schedule';
import { api, path } from './api';
import { LIVE, useRead } from './useServer';

/** No date means the first bookable day, which only the server knows. */
const scheduleQuery = (centreId: string, date?: string) => ({
  queryKey: ['schedule', centreId, date ?? null],
  queryFn: () => api.get<Schedule>(path`/centres/${centreId}/schedule`, { date }),
});

export const useSchedule = (centreId: string, date?: string) =>
  useRead({ ...scheduleQuery(centreId, date), ...LIVE });

export function usePrefetchSchedule(centreId: string) {
  const client = useQueryClient();
  useEffect(() => void client.prefetchQuery(scheduleQuery(centreId)), [client, centreId]);
}
