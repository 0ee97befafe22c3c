import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { Booking, CancellationJson, NewBookingJson } from '../../types/api/bookings';
import type { Hint } from '../../types/protocol/live';
import { api, path } from '../api/client';
import { bookingMoments } from '../api/moments';
import { seedFromLists, storeInList, useList, useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';
import { forgetMatchOfBooking } from '../matches/useMatches';

const myBookingsKey = ['my-bookings'];
const bookingKey = (id: string) => ['booking', id];

/** All that a booking shows in, as it comes or goes. */
export const BOOKING_HINTS: Hint[] = [
  { topic: 'booking' },
  { topic: 'match' },
  { topic: 'my-matches' },
  { topic: 'listings' },
  { topic: 'schedule' },
  { topic: 'desk' },
];

export const useMyBookings = () =>
  useList<Booking>({
    queryKey: myBookingsKey,
    url: '/me/bookings',
    meta: { follows: [{ topic: 'booking' }, { topic: 'centres' }], stored: 'always', isKeptFresh: true },
    changesAt: ({ items }, readAt) => items.flatMap((booking) => bookingMoments(booking, readAt)),
  });

export const readBooking = (id: string) => api.get<Booking>(path`/bookings/${id}`);

export function useBooking(id: string) {
  const queryKey = bookingKey(id);
  return useRead<Booking>({
    queryKey,
    queryFn: () => readBooking(id),
    meta: { follows: [{ topic: 'booking', id }, { topic: 'centres' }], stored: 'recent' },
    changesAt: bookingMoments,
    ...seedFromLists<Booking>(useQueryClient(), { queryKey, listKeys: [myBookingsKey], id }),
  });
}

function storeBooking(client: QueryClient, booking: Booking) {
  const isConfirmed = booking.status === 'confirmed';
  client.setQueryData(bookingKey(booking.id), booking);
  storeInList(client, myBookingsKey, booking, isConfirmed);
  if (!isConfirmed) forgetMatchOfBooking(client, booking.id);
}

export function useBookingWrites() {
  const write = useWrite();
  const effects = { hints: BOOKING_HINTS, store: storeBooking };
  return {
    book: (booking: NewBookingJson) =>
      write({ what: 'Your booking', request: ['POST', '/bookings', booking], ...effects }),
    cancelBooking: (id: string, cancellation: CancellationJson) =>
      write({
        what: 'Cancelling the booking',
        request: ['POST', path`/bookings/${id}/cancel`, cancellation],
        ...effects,
      }),
  };
}
