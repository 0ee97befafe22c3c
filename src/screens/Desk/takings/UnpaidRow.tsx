import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/primitives/ActionButton';
import { Icon } from '../../../components/primitives/Icon';
import { Card, Stack } from '../../../components/primitives/layout';
import { space } from '../../../components/theme';
import { showToast } from '../../../contexts/display/toast';
import { usePaymentWrites } from '../../../hooks/money/usePayments';
import type { Reservation } from '../../../types/api/desk';
import { formatMoney } from '../../../types/rules/money';
import { METHOD_NAMES } from '../../../types/rules/till';
import { ReservationRow } from '../ReservationRow';

const METHODS = ['cash', 'card'] as const;

interface Props {
  reservation: Reservation;
  /** Called at the tap, before the reply settles the booking. */
  onPay(id: string): void;
}

/** One tap takes what is shown as due, so a colleague's payment meanwhile is never doubled. */
export const UnpaidRow = memo(function UnpaidRow({ reservation, onPay }: Props) {
  const { pay } = usePaymentWrites();
  const { id, customer, pitchName, localStart, dueCents, currency } = reservation;

  async function take(method: (typeof METHODS)[number]) {
    onPay(id);
    await pay(id, { amountCents: dueCents, method });
    showToast(`${customer.name} paid ${formatMoney(dueCents, currency)} by ${method}.`);
  }

  return (
    <Card style={styles.card}>
      <ReservationRow reservation={reservation}>
        {dueCents > 0 ? (
          METHODS.map((method) => (
            <ActionButton
              key={method}
              preset="secondary"
              isSmall
              label={METHOD_NAMES[method]}
              fullLabel={`Paid ${method}: ${customer.name}, ${pitchName}, ${localStart}`}
              action={() => take(method)}
            />
          ))
        ) : (
          <Stack style={styles.settled}>
            <Icon name="check" color="accent" />
          </Stack>
        )}
      </ReservationRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.m },
  // As wide as the two buttons, so that a second click there opens nothing.
  settled: { width: 120, alignItems: 'flex-end' },
});
