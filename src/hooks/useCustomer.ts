import type { List } from '../types/api/common';
import type { Reservation } from '../types/api/desk';
import type { CustomerPage, CustomerPayment } from '../types/api/till';
import { api, path } from './api';
import { bookingMoments } from './moments';
import { BOOKING_HINTS } from './useBookings';
import { deskRules } from './useReservations';
import { useRead } from './useServer';
import { useWrite } from './useWrite';

const readCustomer = (centreId: string, customerId: string) =>
  api.get<CustomerPage>(path`/centres/${centreId}/customers/${customerId}`);

export const useCustomer = (centreId: string, customerId: string) =>
  useRead({
    queryKey: ['customer', centreId, customerId],
    queryFn: () => readCustomer(centreId, customerId),
    meta: { ...deskRules(centreId), stored: 'recent' },
    changesAt: ({ coming }, readAt) =>
      coming.flatMap(({ reservation }) => bookingMoments(reservation, readAt)),
  });

/** Always read afresh and never stored, since it is asked for just before a customer is erased. */
export const useBalances = (centreId: string, customerId: string) =>
  useRead({
    queryKey: ['customer-balances', centreId, customerId],
    queryFn: async () => (await readCustomer(centreId, customerId)).balances,
    meta: deskRules(centreId),
    gcTime: 0,
  });

export function useTakePayment(centreId: string, customerId: string) {
  const write = useWrite();
  return (payment: CustomerPayment) =>
    write<List<Reservation>>({
      what: 'The payment',
      request: ['POST', path`/centres/${centreId}/customers/${customerId}/payments`, payment],
      hints: BOOKING_HINTS,
    });
}
