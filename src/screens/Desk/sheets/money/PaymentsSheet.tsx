import { useState } from 'react';
import { Button } from '../../../../components/primitives/Button';
import { Sheet } from '../../../../components/primitives/Dialog';
import { FindingOutNotice } from '../../../../components/primitives/FindingOutNotice';
import { Row } from '../../../../components/primitives/layout';
import { FailureNotice, OfflineReason } from '../../../../components/primitives/Notice';
import { Loaded } from '../../../../components/primitives/states';
import { Hint } from '../../../../components/primitives/Text';
import { useReservation } from '../../../../hooks/desk/useReservations';
import { printReceipt } from '../../../../hooks/money/printReceipt';
import { useLedger, usePaymentWrites } from '../../../../hooks/money/usePayments';
import { useDialogWork } from '../../../../hooks/ui/useDialog';
import { useTaps } from '../../../../hooks/ui/useTaps';
import type { Reservation } from '../../../../types/api/desk';
import type { Payer } from '../../../../types/api/till';
import { formatMoney } from '../../../../types/rules/money';
import { Balance } from './Balance';
import { EntryFields, useEntryForm } from './entryForm';
import { History } from './History';
import { nameBooking } from './ledger';
import { RefundDialog } from './RefundDialog';

/** Takes a part, a transfer or one player's share, and stays open for the next. */
export function PaymentsSheet({ reservation: tapped }: { reservation: Reservation }) {
  const reservation = useReservation(tapped);
  const { id, currency, paidCents, dueCents } = reservation;
  const ledger = useLedger(tapped);
  const { pay } = usePaymentWrites();
  const watch = useDialogWork();
  const { tapFor, failure } = useTaps();
  const [isRefunding, setRefunding] = useState(false);
  const form = useEntryForm({
    currency,
    payers: ledger.data?.payers.filter(({ shareCents }) => shareCents > 0) ?? [],
    propose: (payer) => ({ amountCents: Math.min(dueCents, payer?.dueCents ?? dueCents), method: 'cash' }),
    save: (entry) => watch(pay(id, entry)),
  });
  if (isRefunding) return <RefundDialog reservation={reservation} />;

  const money = (cents: number) => formatMoney(cents, currency);
  const describePayer = (payer: Payer) =>
    payer.dueCents > 0 ? `${money(payer.dueCents)} of their share is left` : 'Has paid their share';
  const isDue = dueCents > 0;
  return (
    <Sheet
      title="Payments"
      closeLabel="Close"
      hasUnsavedText={isDue && form.hasTypedAmount && !form.isBusy}
      footer={
        <>
          <FindingOutNotice />
          <FailureNotice failure={form.failure} />
          <FailureNotice failure={failure} />
          {isDue && (
            <Button
              label={form.amountCents ? `Take ${money(form.amountCents)}` : 'Take payment'}
              writes
              isBusy={form.isBusy}
              onPress={form.submit}
            />
          )}
          <OfflineReason />
        </>
      }
    >
      <Hint>{nameBooking(reservation)}</Hint>
      <Balance reservation={reservation} />
      {isDue && <EntryFields form={form} payerLabel="Paid by" describePayer={describePayer} />}
      <Loaded query={ledger}>
        {(loaded) => (
          <>
            <History reservation={reservation} ledger={loaded} tapFor={tapFor} />
            {loaded.entries.length > 0 && (
              <Row gap="s" wraps>
                <Button
                  preset="secondary"
                  isCompact
                  icon="print"
                  label="Receipt"
                  {...tapFor('receipt', () => watch(printReceipt(id)))}
                />
                {paidCents > 0 && (
                  <Button
                    preset={dueCents < 0 ? 'primary' : 'secondary'}
                    isCompact
                    writes
                    label="Refund"
                    onPress={() => setRefunding(true)}
                  />
                )}
              </Row>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
