import type { CustomerCorrection, CustomerRecord } from '../../types/api/customers';
import type { Customer } from '../../types/api/desk';
import type { CustomerPage } from '../../types/api/till';
import { api, path } from '../api/client';
import { bookingMoments } from '../api/moments';
import { useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';
import { BOOKING_HINTS } from '../bookings/useBookings';
import { deskRules } from './useReservations';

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

/** Never stored either. A player who has only booked in the app has no record. */
export const useCustomerRecord = (centreId: string, { id, isErasable }: Customer) =>
  useRead({
    queryKey: ['customer-record', id],
    queryFn: () => api.get<CustomerRecord>(path`/customers/${id}`),
    meta: deskRules(centreId),
    enabled: isErasable,
    gcTime: 0,
  });

export function useCustomerWrites() {
  const write = useWrite();
  return {
    correct: (id: string, details: CustomerCorrection) =>
      write({
        what: 'Your change to the customer',
        request: ['PATCH', path`/customers/${id}`, details],
        hints: BOOKING_HINTS,
      }),
    merge: (id: string, otherId: string) =>
      write({
        what: 'Merging the customers',
        request: ['POST', path`/customers/${id}/merge`, { otherId }],
        hints: BOOKING_HINTS,
      }),
    erase: (id: string, alsoIds: string[]) =>
      write({
        what: 'Erasing the customer',
        request: [
          'DELETE',
          alsoIds.length > 0 ? path`/customers/${id}?also=${alsoIds.join()}` : path`/customers/${id}`,
        ],
        hints: [...BOOKING_HINTS, { topic: 'erasures' }],
      }),
  };
}
