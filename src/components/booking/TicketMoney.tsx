import { StyleSheet } from 'react-native';
import { formatMoney } from '../../types/rules/money';
import { Row, Stack } from '../primitives/layout';
import { Hint, Text } from '../primitives/Text';
import { standingOf, type Balance, type Standing } from './balance';

const HEADLINES: Record<Standing['kind'], string> = {
  unknown: 'Price',
  unpaid: 'Pay at the centre',
  partPaid: 'Left to pay',
  paid: 'Paid',
  waived: 'Waived by the centre',
  toRefund: 'The centre owes you',
  toPlayers: 'The centre owes your players',
  fee: 'Kept by the centre as a fee',
  nothingDue: 'Nothing to pay or to refund',
};

/** The sum behind the headline, where that is not simply the price. */
function workingsOf(balance: Balance, { kind }: Standing) {
  const { priceCents, paidCents = 0, toPlayersCents, currency, isCancelled } = balance;
  if (kind === 'toRefund' && toPlayersCents)
    return `and your players ${formatMoney(toPlayersCents, currency)}`;
  if (isCancelled || paidCents === 0 || kind === 'paid') return undefined;
  return `${formatMoney(paidCents, currency)} paid of ${formatMoney(priceCents, currency)}`;
}

export function TicketMoney(balance: Balance) {
  const standing = standingOf(balance);
  const { kind, amount } = standing;
  if (kind === 'unknown' && balance.isCancelled) return null;
  const workings = workingsOf(balance, standing);
  const isInCredit = kind === 'paid' || kind === 'toRefund';
  return (
    <Row wraps style={styles.spread}>
      <Stack style={styles.words}>
        <Text preset={isInCredit ? 'strong' : 'body'} color={isInCredit ? 'accent' : 'muted'}>
          {HEADLINES[kind]}
        </Text>
        {workings && <Hint>{workings}</Hint>}
      </Stack>
      {kind !== 'nothingDue' && <Text preset="title">{amount}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({ spread: { justifyContent: 'space-between' }, words: { flexShrink: 1 } });
