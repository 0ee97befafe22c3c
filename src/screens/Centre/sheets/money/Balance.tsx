import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../../../components/primitives/layout';
import { Hint, Text } from '../../../../components/primitives/Text';
import type { ColorName } from '../../../../components/theme';
import type { Reservation } from '../../../../types/api/desk';
import { formatMoney } from '../../../../types/money';

/** Price, paid and due. A cancelled booking charges only the fee that was kept. */
export function Balance({ reservation }: { reservation: Reservation }) {
  const { status, priceCents, paidCents, dueCents, currency } = reservation;
  const figure = (label: string, cents: number, color?: ColorName) => {
    const amount = formatMoney(cents, currency);
    return (
      <Stack accessible role="group" aria-label={`${label}: ${amount}`} style={styles.figure}>
        <Hint>{label}</Hint>
        <Text preset="heading" color={color}>
          {amount}
        </Text>
      </Stack>
    );
  };
  const feeCents = status === 'confirmed' ? 0 : paidCents + dueCents;
  return (
    <Row wraps>
      {feeCents > 0 ? figure('Fee', feeCents) : figure('Price', priceCents)}
      {figure('Paid', paidCents)}
      {figure(dueCents < 0 ? 'To refund' : 'Due', Math.abs(dueCents), dueCents === 0 ? 'muted' : 'warning')}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
