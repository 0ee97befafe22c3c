import type { Reservation } from '../../../types/api/desk';

/** An erased customer's bookings stay in their account. A copy that release 0.3 stored does not say so. */
export const isToldByApp = (reservation: Reservation) =>
  reservation.isToldByApp ?? reservation.customer.userId !== null;
