import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { Booking, NewBookingJson } from '../types/api/bookings';
import type { List } from '../types/api/common';
import { api, path } from './api';
import { forgetMatchOfBooking } from './useMatches';
import { storeInList, useList, useRead, useWrite } from './useServer';

const myBookingsKey = ['my-bookings'];
const bookingKey = (id: string) => ['booking', id];

export const useMyBookings = () => useList<Booking>(myBookingsKey, '/me/bookings');

export function useBooking(id: string) {
  const client = useQueryClient();
  return useRead({
    queryKey: bookingKey(id),
    queryFn: () => api.get<Booking>(path`/bookings/${id}`),
    initialData: () =>
      client.getQueryData<List<Booking>>(myBookingsKey)?.items.find((booking) => booking.id === id),
    initialDataUpdatedAt: 0,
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
  return {
    book: (request: NewBookingJson) => write(api.post<Booking>('/bookings', request), storeBooking),
    cancelBooking: (id: string, reason?: string) =>
      write(api.post<Booking>(path`/bookings/${id}/cancel`, { reason }), storeBooking),
  };
}
