import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/primitives/ActionButton';
import { Card } from '../../../components/primitives/layout';
import { space } from '../../../components/theme';
import { usePaymentWrites } from '../../../hooks/usePayments';
import type { Reservation } from '../../../types/api/desk';
import { METHOD_NAMES } from '../../../types/till-rules';
import { ReservationRow } from '../ReservationRow';

/** One tap takes what is shown as due, so a colleague's payment meanwhile is never doubled. */
export const UnpaidRow = memo(function UnpaidRow({ reservation }: { reservation: Reservation }) {
  const { pay } = usePaymentWrites();
  const { id, customer, pitchName, localStart, dueCents } = reservation;
  return (
    <Card style={styles.card}>
      <ReservationRow reservation={reservation}>
        {(['cash', 'card'] as const).map((method) => (
          <ActionButton
            key={method}
            preset="secondary"
            isSmall
            label={METHOD_NAMES[method]}
            fullLabel={`Paid ${method}: ${customer.name}, ${pitchName}, ${localStart}`}
            action={() => pay(id, { amountCents: dueCents, method })}
          />
        ))}
      </ReservationRow>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { padding: space.m } });
