import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatAge } from '../../../../components/format';
import { Button } from '../../../../components/primitives/Button';
import { FindingOutNotice } from '../../../../components/primitives/FindingOutNotice';
import { Row, Stack } from '../../../../components/primitives/layout';
import { FailureNotice, OfflineReason, Pill } from '../../../../components/primitives/Notice';
import { Hint } from '../../../../components/primitives/Text';
import { usePaymentWrites } from '../../../../hooks/money/usePayments';
import { useFinishDialog } from '../../../../hooks/ui/useDialog';
import { useNow } from '../../../../hooks/ui/useNow';
import { useTaps } from '../../../../hooks/ui/useTaps';
import type { Reservation } from '../../../../types/api/desk';
import type { BookingMark } from '../../../../types/rules/till';
import { statesOf } from '../../states';
import { dotted } from '../../wording';
import { Balance } from './Balance';
import { KeepDialog } from './KeepDialog';
import { PaymentsSheet } from './PaymentsSheet';
import { RefundDialog } from './RefundDialog';

const Choice = (button: ComponentProps<typeof Button>) => (
  <Stack style={styles.choice}>
    <Button preset="secondary" isCompact {...button} />
  </Stack>
);

interface Props {
  reservation: Reservation;
  /** Opens a dialog in the place of the booking's sheet. */
  onStep(dialog: ReactElement): void;
}

/** The money on a booking's sheet: where it stands, and the tap or two that settle it. */
export function PaymentButtons({ reservation, onStep }: Props) {
  const { pay, mark, unmark } = usePaymentWrites();
  const finish = useFinishDialog();
  const { tapFor, failure } = useTaps();
  const now = useNow();
  const { id, dueCents, isNoShow, isWaived, settlement } = reservation;
  const { byName, at } = settlement;
  const isConfirmed = reservation.status === 'confirmed';
  const hasStarted = reservation.hasStarted || now >= Date.parse(reservation.startAt);
  // The figures already say what is due or to refund.
  const pills = isConfirmed ? statesOf(reservation).filter(({ tone }) => tone !== 'warning') : [];

  // It sends the amount that was shown, so a tap after a colleague's payment is refused.
  const payAll = (method: 'cash' | 'card') => (
    <Choice
      preset="primary"
      icon={method}
      label={`Paid ${method}`}
      {...tapFor(method, () => finish(pay(id, { amountCents: dueCents, method })))}
    />
  );
  const toggle = (kind: BookingMark, isOn: boolean, label: string) => (
    <Choice label={label} {...tapFor(kind, () => finish((isOn ? unmark : mark)(id, kind)))} />
  );
  const stepTo = (dialog: ReactElement) => ({ writes: true, onPress: () => onStep(dialog) });

  return (
    <Stack gap="s">
      <Balance reservation={reservation} />
      {(pills.length > 0 || at) && (
        <Row gap="s" wraps>
          {pills.map((state) => (
            <Pill key={state.label} {...state} />
          ))}
          {at && <Hint>{dotted(byName && `Marked by ${byName}`, formatAge(at, now))}</Hint>}
        </Row>
      )}
      {dueCents > 0 && (
        <Row gap="s" wraps>
          {payAll('cash')}
          {payAll('card')}
        </Row>
      )}
      {dueCents < 0 && (
        <Row gap="s" wraps>
          <Choice preset="primary" label="Refund" {...stepTo(<RefundDialog reservation={reservation} />)} />
          {!isConfirmed && <Choice label="Keep" {...stepTo(<KeepDialog reservation={reservation} />)} />}
        </Row>
      )}
      <Row gap="s" wraps>
        <Choice label="Payments" {...stepTo(<PaymentsSheet reservation={reservation} />)} />
        {isConfirmed &&
          (isNoShow || hasStarted) &&
          toggle('no_show', isNoShow, isNoShow ? 'Undo no-show' : 'No-show')}
        {isConfirmed &&
          (isWaived || dueCents > 0) &&
          toggle('waived', isWaived, isWaived ? 'Undo waiver' : 'Waive')}
      </Row>
      <FindingOutNotice />
      <FailureNotice failure={failure} />
      <OfflineReason />
    </Stack>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
