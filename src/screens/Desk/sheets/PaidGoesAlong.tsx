import { sentences } from '../../../components/format';
import { Notice } from '../../../components/primitives/Notice';
import { useReservation } from '../../../hooks/desk/useReservations';
import { useFollowingBookings } from '../../../hooks/money/usePayments';
import type { Reservation } from '../../../types/api/desk';
import { sumsByCurrency } from '../../../types/rules/money';
import { formatAmounts } from '../wording';

interface Props {
  reservation: Reservation;
  /** The customer who gets it, if they are known already. */
  toId: string | null;
  isWithRest: boolean;
}

/** Payments belong to a booking, so they change hands with it. */
export function PaidGoesAlong({ reservation, toId, isWithRest }: Props) {
  const { customer, paidCents, currency } = useReservation(reservation);
  const inSeries = useFollowingBookings(reservation, isWithRest).data?.holdersInEdit;
  const holders = (isWithRest && inSeries) || [{ ...customer, paid: [{ cents: paidCents, currency }] }];
  const losses = holders.flatMap(({ id, name, paid }) => {
    const amounts = formatAmounts(sumsByCurrency(paid, ({ cents }) => cents));
    return id !== toId && amounts
      ? `The ${amounts} paid for ${name} goes with the ${isWithRest ? 'bookings' : 'booking'}.`
      : [];
  });
  if (losses.length === 0) return null;
  return (
    <Notice tone="warning" icon="cash" message={sentences(...losses, 'To give it back, refund it first.')} />
  );
}
