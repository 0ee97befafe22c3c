import type { List, Reservation, ReservationDay } from '../types/replies';
import type { NewBlockJson } from '../types/requests';
import { api, path } from './api';
import { itemsOf, LIVE, useRead, useWrite } from './useServer';

export const useReservations = (centreId: string, date?: string) =>
  useRead({
    queryKey: ['reservations', centreId, date ?? null],
    queryFn: () => api.get<ReservationDay>(path`/centres/${centreId}/reservations`, { date }),
    ...LIVE,
  });

export const useClashes = (centreId: string) =>
  useRead({
    queryKey: ['clashes', centreId],
    queryFn: () => api.get<List<Reservation>>(path`/centres/${centreId}/clashes`),
    select: itemsOf,
  });

export function useBlockWrites() {
  const write = useWrite();
  return {
    block: (pitchId: string, block: NewBlockJson) => write(api.post(path`/pitches/${pitchId}/blocks`, block)),
    unblock: (id: string) => write(api.delete(path`/blocks/${id}`)),
  };
}
