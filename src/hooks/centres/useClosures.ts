import type { List } from '../../types/api/common';
import type {
  AffectedBooking,
  Closure,
  ClosureRange,
  Closures,
  NewClosureJson,
} from '../../types/api/schedule';
import { api, path } from '../api/client';
import { nextPossibleDayStart } from '../api/moments';
import { dropFromList, itemsOf, storeInList, useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';
import { BOOKING_HINTS } from '../bookings/useBookings';
import { deskRules } from '../desk/useReservations';

const closuresKey = (centreId: string) => ['closures', centreId];

export const useClosures = (centreId: string) =>
  useRead({
    queryKey: closuresKey(centreId),
    queryFn: () => api.get<Closures>(path`/centres/${centreId}/closures`),
    meta: { ...deskRules(centreId), stored: 'recent' },
    changesAt: (_, readAt) => [nextPossibleDayStart(readAt)],
  });

/** It rests while there is no range. */
export function useAffectedBookings(centreId: string, range: ClosureRange | undefined) {
  const params = range && { ...range, pitchIds: range.pitchIds?.join() };
  return useRead({
    queryKey: ['affected-bookings', centreId, params ?? null],
    queryFn: () => api.get<List<AffectedBooking>>(path`/centres/${centreId}/closures/affected`, params),
    select: itemsOf<AffectedBooking>,
    meta: deskRules(centreId),
    enabled: range !== undefined,
  });
}

export const useCallersToRing = (centreId: string) =>
  useRead({
    queryKey: ['callers-to-ring', centreId],
    queryFn: () => api.get<List<AffectedBooking>>(path`/centres/${centreId}/closures/callers`),
    select: itemsOf<AffectedBooking>,
    meta: deskRules(centreId),
    changesAt: ({ items }) => items.map(({ endAt }) => Date.parse(endAt)),
  });

export function useClosureWrites(centreId: string) {
  const write = useWrite();
  return {
    close: (closure: NewClosureJson) =>
      write<Closure>({
        what: 'The closure',
        request: ['POST', path`/centres/${centreId}/closures`, closure],
        hints: BOOKING_HINTS,
        store: (client, made) => storeInList(client, closuresKey(centreId), made),
      }),
    reopen: (id: string) =>
      write({
        what: 'Reopening',
        request: ['DELETE', path`/closures/${id}`],
        hints: [{ topic: 'schedule' }, { topic: 'desk' }],
        store: (client) => dropFromList(client, closuresKey(centreId), id),
      }),
  };
}
