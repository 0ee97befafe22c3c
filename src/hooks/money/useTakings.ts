import type { Reservation } from '../../types/api/desk';
import type { DayClose, NewClose, Takings, ToRefund } from '../../types/api/till';
import { api, path } from '../api/client';
import { nextPossibleDayStart } from '../api/moments';
import { usePages, useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';
import { deskRules } from '../desk/useReservations';

const takingsKey = (centreId: string, date: string) => ['takings', centreId, date];

export const useTakings = (centreId: string, date: string) =>
  useRead({
    queryKey: takingsKey(centreId, date),
    queryFn: () => api.get<Takings>(path`/centres/${centreId}/takings`, { date }),
    meta: { ...deskRules(centreId), stored: 'recent' },
    changesAt: (_takings, readAt) => [nextPossibleDayStart(readAt)],
  });

export const useToRefund = (centreId: string) =>
  usePages<ToRefund>({
    queryKey: ['to-refund', centreId],
    url: path`/centres/${centreId}/refunds`,
    meta: { ...deskRules(centreId), stored: 'recent' },
  });

/** An entry's booking can be on any day, or cancelled, so the diary may not hold it. */
export const readReservation = (bookingId: string) =>
  api.get<Reservation>(path`/bookings/${bookingId}/reservation`);

export function useCloseDay(centreId: string) {
  const write = useWrite();
  return (counted: NewClose) =>
    write<DayClose>({
      what: 'Closing the day',
      request: ['POST', path`/centres/${centreId}/takings/close`, counted],
      hints: [{ topic: 'desk', id: centreId }],
      store: (client, close) =>
        client.setQueryData<Takings>(
          takingsKey(centreId, counted.date),
          (takings) => takings && { ...takings, close },
        ),
    });
}
