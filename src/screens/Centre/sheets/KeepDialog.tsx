import { ConfirmDialog } from '../../../components/primitives/Dialog';
import { usePaymentWrites } from '../../../hooks/usePayments';
import { useReservation } from '../../../hooks/useReservations';
import type { Reservation } from '../../../types/api/desk';
import { formatMoney } from '../../../types/money';

export function KeepDialog({ reservation }: { reservation: Reservation }) {
  const { id, customer, paidCents, currency } = useReservation(reservation);
  const { keep } = usePaymentWrites();
  return (
    <ConfirmDialog
      title={`Keep ${formatMoney(paidCents, currency)} as a fee?`}
      message={`${customer.name} does not get it back, and the booking leaves To refund. To keep only a part, refund the rest first.`}
      confirmLabel="Keep as fee"
      closeLabel="Not now"
      onConfirm={() => keep(id, paidCents)}
    />
  );
}
