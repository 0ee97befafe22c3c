import { keepPreviousData, type QueryClient } from '@tanstack/react-query';
import type { QueryRules } from '../../contexts/cache/queryRules';
import type { List, Page } from '../../types/api/common';
import type { Suggestion } from '../../types/api/customers';
import type {
  EndingSeries,
  Extension,
  FeedItem,
  FoundReservations,
  MoveJson,
  NewReservationJson,
  Quote,
  QuoteRequest,
  Reservation,
  ReservationChangesJson,
  ReservationDay,
} from '../../types/api/desk';
import type { MovedReservation, MovePreview, MovePreviewRequest } from '../../types/api/move';
import type { NewBlackoutJson } from '../../types/api/schedule';
import type { Hint } from '../../types/protocol/live';
import { api, path, type Change } from '../api/client';
import { momentIf, nextPossibleDayStart } from '../api/moments';
import { itemsOf, useList, usePages, useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';
import { BOOKING_HINTS } from '../bookings/useBookings';

const DESK: Hint[] = [{ topic: 'desk' }];

export const deskRules = (centreId: string): QueryRules => ({
  follows: [{ topic: 'desk', id: centreId }, { topic: 'centres' }],
  needs: { staffAt: centreId },
});

const endings = ({ items }: List<Reservation>) =>
  items.flatMap(({ hasEnded, endAt }) => momentIf(!hasEnded, endAt));

/** No date means today, which only the server knows. */
export const useReservations = (centreId: string, date?: string) =>
  useRead({
    queryKey: ['reservations', centreId, date ?? null],
    queryFn: () => api.get<ReservationDay>(path`/centres/${centreId}/reservations`, { date }),
    meta: { ...deskRules(centreId), stored: 'recent' },
    changesAt: (day, readAt) => [...endings(day), nextPossibleDayStart(readAt)],
  });

const reservationKey = (id: string) => ['reservation', id];

/** Starts as the copy that was tapped, and follows what colleagues do to it. */
export const useReservation = (tapped: Reservation) =>
  useRead({
    queryKey: reservationKey(tapped.id),
    queryFn: () => api.get<Reservation>(path`/bookings/${tapped.id}/reservation`),
    meta: deskRules(tapped.centreId),
    gcTime: 0,
  }).data ?? tapped;

export const useClashes = (centreId: string) =>
  useList<Reservation>({
    queryKey: ['clashes', centreId],
    url: path`/centres/${centreId}/clashes`,
    meta: { ...deskRules(centreId), stored: 'recent' },
    changesAt: endings,
  });

export const useEndingSeries = (centreId: string) =>
  useList<EndingSeries>({
    queryKey: ['ending-series', centreId],
    url: path`/centres/${centreId}/ending-series`,
    meta: { ...deskRules(centreId), stored: 'recent' },
    changesAt: (_list, readAt) => [nextPossibleDayStart(readAt)],
  });

export const useQuote = (centreId: string, request: QuoteRequest | undefined) =>
  useRead({
    queryKey: ['quote', centreId, request],
    queryFn: () =>
      api.get<Quote>(path`/centres/${centreId}/quote`, { ...request, pitchIds: request?.pitchIds.join() }),
    meta: deskRules(centreId),
    enabled: request !== undefined,
    gcTime: 0,
  });

export const useMovePreview = ({ id, centreId }: Reservation, request: MovePreviewRequest | undefined) =>
  useRead({
    queryKey: ['move-preview', id, request],
    queryFn: () => api.get<MovePreview>(path`/bookings/${id}/move-preview`, request),
    meta: deskRules(centreId),
    enabled: request !== undefined,
    gcTime: 0,
  });

export const useKnownCustomers = (centreId: string, q: string | undefined) =>
  useRead({
    queryKey: ['customers', centreId, q],
    queryFn: () => api.get<List<Suggestion>>(path`/centres/${centreId}/customers`, { q }),
    select: itemsOf<Suggestion>,
    meta: deskRules(centreId),
    enabled: q !== undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

export const useFoundReservations = (centreId: string, q: string) =>
  usePages<FoundReservations>({
    queryKey: ['found-reservations', centreId, q],
    url: path`/centres/${centreId}/bookings`,
    params: { q },
    meta: deskRules(centreId),
  });

export const useFeed = (centreId: string) =>
  usePages<Page<FeedItem>>({
    queryKey: ['desk-feed', centreId],
    url: path`/centres/${centreId}/feed`,
    meta: { ...deskRules(centreId), stored: 'recent' },
  });

/** Shows what is now due before the next tap. The totals follow with the refresh. */
export function storeReservation(client: QueryClient, reservation: Reservation) {
  client.setQueryData<Reservation>(reservationKey(reservation.id), (open) => open && reservation);
  client.setQueriesData<ReservationDay>({ queryKey: ['reservations', reservation.centreId] }, (day) =>
    day?.items.some(({ id }) => id === reservation.id)
      ? { ...day, items: day.items.map((other) => (other.id === reservation.id ? reservation : other)) }
      : undefined,
  );
}

export function useDeskWrites() {
  const write = useWrite();
  const writeBookings = <Reply = void>(what: string, ...request: Change) =>
    write<Reply>({ what, request, hints: BOOKING_HINTS });
  return {
    reserve: (centreId: string, reservation: NewReservationJson) =>
      writeBookings<List<Reservation>>(
        'The booking',
        'POST',
        path`/centres/${centreId}/reservations`,
        reservation,
      ),
    move: (id: string, to: MoveJson) =>
      writeBookings<MovedReservation>('Moving the booking', 'POST', path`/bookings/${id}/move`, to),
    change: (id: string, changes: ReservationChangesJson) =>
      writeBookings('Your change to the booking', 'PATCH', path`/bookings/${id}`, changes),
    extendSeries: (id: string, extension: Extension) =>
      writeBookings<List<Reservation>>('Extending the series', 'POST', path`/series/${id}/extend`, extension),
    letSeriesEnd: (id: string) =>
      write({ what: 'Letting the series end', request: ['POST', path`/series/${id}/dismiss`], hints: DESK }),
    // It may cancel the bookings in its way.
    blackOut: (pitchId: string, blackout: NewBlackoutJson) =>
      writeBookings('Blocking the slot', 'POST', path`/pitches/${pitchId}/blocks`, blackout),
    removeBlackout: (id: string) =>
      write({
        what: 'Unblocking the slot',
        request: ['DELETE', path`/blocks/${id}`],
        hints: [{ topic: 'schedule' }, ...DESK],
      }),
  };
}
