import { StyleSheet } from 'react-native';
import { formatMoney } from '../../types/rules/money';
import { space } from '../theme';
import { Row, Stack } from './layout';
import { Hint, Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  isSmall?: boolean;
}

/** A number under its name. A screen reader reads the two as one. */
export const Figure = ({ label, value, isSmall = false }: FigureProps) => (
  <Stack accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
    <Hint>{label}</Hint>
    <Text preset={isSmall ? 'figure' : 'title'}>{value}</Text>
  </Stack>
);

interface AmountsProps {
  currency: string;
  amounts: (readonly [label: string, cents: number] | false)[];
}

/** Small figures side by side. */
export const Amounts = ({ currency, amounts }: AmountsProps) => (
  <Row wraps style={styles.amounts}>
    {amounts
      .filter((amount) => amount !== false)
      .map(([label, cents]) => (
        <Figure key={label} isSmall label={label} value={formatMoney(cents, currency)} />
      ))}
  </Row>
);

const styles = StyleSheet.create({ figure: { flexGrow: 1 }, amounts: { rowGap: space.xs } });
