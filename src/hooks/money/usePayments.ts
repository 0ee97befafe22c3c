import type { List } from '../../types/api/common';
import type { Reservation } from '../../types/api/desk';
import type {
  BookingLedger,
  CustomerPayment,
  FollowingBookings,
  NewEntry,
  NewRefund,
} from '../../types/api/till';
import type { BookingMark, PaymentMethod } from '../../types/rules/till';
import { api, path, type Change } from '../api/client';
import { useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';
import { BOOKING_HINTS } from '../bookings/useBookings';
import { deskRules, storeReservation } from '../desk/useReservations';

export const useLedger = ({ id, centreId }: Reservation) =>
  useRead({
    queryKey: ['ledger', id],
    queryFn: () => api.get<BookingLedger>(path`/bookings/${id}/ledger`),
    meta: deskRules(centreId),
    gcTime: 0,
  });

export const useFollowingBookings = ({ id, centreId }: Reservation, enabled = true) =>
  useRead({
    queryKey: ['following-bookings', id],
    queryFn: () => api.get<FollowingBookings>(path`/bookings/${id}/following`),
    meta: deskRules(centreId),
    enabled,
    gcTime: 0,
  });

export function usePaymentWrites() {
  const write = useWrite();
  const writeMoney = (what: string, ...request: Change) =>
    write({ what, request, hints: BOOKING_HINTS, store: storeReservation });
  return {
    pay: (bookingId: string, payment: NewEntry) =>
      writeMoney('The payment', 'POST', path`/bookings/${bookingId}/payments`, payment),
    refund: (bookingId: string, refund: NewRefund) =>
      writeMoney('The refund', 'POST', path`/bookings/${bookingId}/refunds`, refund),
    keep: (bookingId: string, paidCents: number) =>
      writeMoney('Keeping the fee', 'POST', path`/bookings/${bookingId}/keep`, { shown: { paidCents } }),
    undo: (bookingId: string, entryId: string) =>
      writeMoney('Undoing the entry', 'POST', path`/bookings/${bookingId}/entries/${entryId}/undo`),
    correctMethod: (bookingId: string, entryId: string, method: PaymentMethod) =>
      writeMoney('Correcting the payment', 'PUT', path`/bookings/${bookingId}/entries/${entryId}/method`, {
        method,
      }),
    mark: (bookingId: string, state: BookingMark) =>
      writeMoney('Marking the booking', 'PUT', path`/bookings/${bookingId}/settlement`, { state }),
    unmark: (bookingId: string, mark: BookingMark) =>
      writeMoney('Taking the mark off', 'DELETE', path`/bookings/${bookingId}/marks/${mark}`),
  };
}

/** One payment, spread over what a customer owes. */
export function usePayBalance(centreId: string, customerId: string) {
  const write = useWrite();
  return (payment: CustomerPayment) =>
    write<List<Reservation>>({
      what: 'The payment',
      request: ['POST', path`/centres/${centreId}/customers/${customerId}/payments`, payment],
      hints: BOOKING_HINTS,
    });
}
