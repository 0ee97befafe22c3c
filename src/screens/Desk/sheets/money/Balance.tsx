import { StyleSheet } from 'react-native';
import { Figure } from '../../../../components/primitives/Figures';
import { Row } from '../../../../components/primitives/layout';
import type { Reservation } from '../../../../types/api/desk';
import { formatMoney } from '../../../../types/rules/money';

/** Price, paid, waived and due. A cancelled booking charges only the fee that was kept. */
export function Balance({ reservation }: { reservation: Reservation }) {
  const { status, priceCents, paidCents, dueCents, currency } = reservation;
  const money = (cents: number) => formatMoney(cents, currency);
  const feeCents = status === 'confirmed' ? 0 : paidCents + dueCents;
  const waivedCents = status === 'confirmed' ? priceCents - paidCents - dueCents : 0;
  return (
    <Row wraps style={styles.figures}>
      <Figure isSmall label={feeCents > 0 ? 'Fee' : 'Price'} value={money(feeCents || priceCents)} />
      <Figure isSmall label="Paid" value={money(paidCents)} />
      {waivedCents > 0 && <Figure isSmall label="Waived" value={money(waivedCents)} />}
      <Figure
        isSmall={dueCents === 0}
        label={dueCents < 0 ? 'To refund' : 'Due'}
        value={money(Math.abs(dueCents))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' } });
