import { ConfirmDialog } from '../../../../components/primitives/Dialog';
import { useReservation } from '../../../../hooks/desk/useReservations';
import { usePaymentWrites } from '../../../../hooks/money/usePayments';
import type { Reservation } from '../../../../types/api/desk';
import { formatMoney } from '../../../../types/rules/money';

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
