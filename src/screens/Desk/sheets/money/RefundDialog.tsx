import { Dialog } from '../../../../components/primitives/Dialog';
import { showToast } from '../../../../contexts/display/toast';
import { useReservation } from '../../../../hooks/desk/useReservations';
import { useLedger, usePaymentWrites } from '../../../../hooks/money/usePayments';
import { useFinishDialog } from '../../../../hooks/ui/useDialog';
import type { Reservation } from '../../../../types/api/desk';
import type { NewEntry } from '../../../../types/api/till';
import { formatMoney, sumOf } from '../../../../types/rules/money';
import { lastPaymentOf } from '../../../../types/rules/till';
import { EntryFields, useEntryForm } from './entryForm';
import { describeMethods, nameBooking } from './ledger';

/** It follows the booking, so that what a colleague has just refunded is not proposed again. */
export function RefundDialog({ reservation: tapped }: { reservation: Reservation }) {
  const reservation = useReservation(tapped);
  const { id, currency, paidCents, dueCents, status, isWaived } = reservation;
  const ledger = useLedger(tapped);
  const { entries = [], payers = [] } = ledger.data ?? {};
  const { refund } = usePaymentWrites();
  const money = (cents: number) => formatMoney(cents, currency);
  const finish = useFinishDialog(({ amountCents }: NewEntry) => showToast(`Refunded ${money(amountCents)}.`));
  const toRefundCents = Math.max(0, -dueCents);
  const players = payers.filter(({ isBooker }) => !isBooker);
  const claimants = toRefundCents > 0 ? players.filter(({ overpaidCents }) => overpaidCents > 0) : [];
  // The booker is never proposed what a player paid by name.
  const playersCents = sumOf(players, ({ paidAtCentreCents }) => paidAtCentreCents);
  const bookersCents = Math.min(toRefundCents, Math.max(0, paidCents - playersCents));
  const form = useEntryForm({
    currency,
    payers: payers.filter(({ paidAtCentreCents }) => paidAtCentreCents > 0),
    proposedPayer: bookersCents === 0 ? claimants[0] : undefined,
    propose: (payer) => ({
      amountCents: payer ? Math.min(toRefundCents, payer.overpaidCents) : bookersCents,
      method: lastPaymentOf(
        entries.filter(({ payerId }) =>
          payer ? payerId === payer.userId : !players.some(({ userId }) => userId === payerId),
        ),
      )?.method,
    }),
    save: (entry) => finish(refund(id, { ...entry, paidCents }).then(() => entry)),
  });
  const methods = describeMethods(entries, currency);
  const isDueAgain =
    status === 'confirmed' && !isWaived && (form.amountCents ?? 0) > toRefundCents && !form.isBusy;
  return (
    <Dialog
      title="Refund"
      message={nameBooking(reservation)}
      confirmLabel={form.amountCents ? `Refund ${money(form.amountCents)}` : 'Refund'}
      closeLabel="Close"
      hasUnsavedText={form.hasTypedAmount}
      isDisabled={ledger.isLoading}
      submission={form}
    >
      <EntryFields
        form={form}
        payerLabel="Refund to"
        describePayer={({ paidAtCentreCents }) => `Paid ${money(paidAtCentreCents)}`}
        hint={[
          `${money(paidCents)} was paid${methods && ` (${methods})`}.`,
          toRefundCents > 0 && toRefundCents < paidCents && `${money(toRefundCents)} of it is to refund.`,
          ...(bookersCents < toRefundCents ? claimants : []).map(
            ({ name, paidAtCentreCents }) => `${name} paid ${money(paidAtCentreCents)} of it by name.`,
          ),
          isDueAgain && 'The booking stands, so some of its price will be due again.',
        ]
          .filter(Boolean)
          .join(' ')}
      />
    </Dialog>
  );
}
