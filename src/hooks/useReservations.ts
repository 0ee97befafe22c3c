import type { QueryRules } from '../contexts/cache/queryRules';
import type { List } from '../types/api/common';
import type { Reservation, ReservationDay } from '../types/api/desk';
import type { NewBlockJson } from '../types/api/schedule';
import { api, path } from './api';
import { momentIf, nextPossibleDayStart } from './moments';
import { BOOKING_HINTS } from './useBookings';
import { useList, useRead } from './useServer';
import { useWrite } from './useWrite';

const deskRules = (centreId: string): QueryRules => ({
  follows: [{ topic: 'desk', id: centreId }, { topic: 'centres' }],
  needs: { staffAt: centreId },
});

const endings = ({ items }: List<Reservation>) =>
  items.flatMap(({ hasEnded, endAt }) => momentIf(!hasEnded, endAt));

export const useReservations = (centreId: string, date?: string) =>
  useRead({
    queryKey: ['reservations', centreId, date ?? null],
    queryFn: () => api.get<ReservationDay>(path`/centres/${centreId}/reservations`, { date }),
    meta: { ...deskRules(centreId), stored: 'recent' },
    changesAt: (day, readAt) => [...endings(day), nextPossibleDayStart(readAt)],
  });

export const useClashes = (centreId: string) =>
  useList<Reservation>({
    queryKey: ['clashes', centreId],
    url: path`/centres/${centreId}/clashes`,
    meta: { ...deskRules(centreId), stored: 'recent' },
    changesAt: endings,
  });

export function useBlockWrites() {
  const write = useWrite();
  return {
    block: (pitchId: string, block: NewBlockJson) =>
      write({
        what: 'Blocking the slot',
        request: ['POST', path`/pitches/${pitchId}/blocks`, block],
        // It may cancel the bookings in its way.
        hints: BOOKING_HINTS,
      }),
    unblock: (id: string) =>
      write({
        what: 'Unblocking the slot',
        request: ['DELETE', path`/blocks/${id}`],
        hints: [{ topic: 'schedule' }, { topic: 'desk' }],
      }),
  };
}
