import type { Reservation, ReservationDay } from '../types/api/desk';
import type { NewBlockJson } from '../types/api/schedule';
import { api, path } from './api';
import { LIVE, useList, useRead, useWrite } from './useServer';

export const useReservations = (centreId: string, date?: string) =>
  useRead({
    queryKey: ['reservations', centreId, date ?? null],
    queryFn: () => api.get<ReservationDay>(path`/centres/${centreId}/reservations`, { date }),
    ...LIVE,
  });

export const useClashes = (centreId: string) =>
  useList<Reservation>(['clashes', centreId], path`/centres/${centreId}/clashes`);

export function useBlockWrites() {
  const write = useWrite();
  return {
    block: (pitchId: string, block: NewBlockJson) => write(api.post(path`/pitches/${pitchId}/blocks`, block)),
    unblock: (id: string) => write(api.delete(path`/blocks/${id}`)),
  };
}
