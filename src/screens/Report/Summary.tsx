import { StyleSheet } from 'react-native';
import { Card, Divider, Row, Stack } from '../../components/primitives/layout';
import { Hint, Text } from '../../components/primitives/Text';
import type { Totals } from '../../types/api/desk';
import type { Figures } from '../../types/api/report';
import { formatMoney } from '../../types/money';
import { Meter } from './Meter';
import { describeUsage, formatCount, percentSold } from './usage';

const Figure = ({ label, value }: { label: string; value: string }) => (
  <Stack accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
    <Hint>{label}</Hint>
    <Text preset="title">{value}</Text>
  </Stack>
);

export function UsageCard({ figures }: { figures: Figures }) {
  const percent = percentSold(figures);
  return (
    <Card>
      <Row wraps>
        <Figure label="Hours sold" value={percent === undefined ? 'Closed' : `${percent}%`} />
        <Figure label="Bookings" value={formatCount(figures.bookings)} />
        <Figure label="No-shows" value={formatCount(figures.noShows)} />
      </Row>
      <Meter part={figures.bookedMinutes} whole={figures.openMinutes} />
      <Hint>{describeUsage(figures)}</Hint>
    </Card>
  );
}

const PARTS = [
  ['Cash', 'cashCents'],
  ['Card', 'cardCents'],
  ['Not paid', 'unpaidCents'],
  ['Waived', 'waivedCents'],
  ['Lost to no-shows', 'noShowCents'],
] as const;

export function TakingsCard({ totals }: { totals: Totals }) {
  const money = (cents: number) => formatMoney(cents, totals.currency);
  return (
    <Card>
      <Row wraps>
        <Figure label="Collected" value={money(totals.collectedCents)} />
        <Figure label="Booked" value={money(totals.bookedCents)} />
      </Row>
      <Meter part={totals.collectedCents} whole={totals.bookedCents} />
      <Divider />
      <Stack gap="xs">
        {PARTS.map(([label, part]) => (
          <Row key={part} accessible role="group" aria-label={`${label}: ${money(totals[part])}`} wraps>
            <Text color="muted" style={styles.figure}>
              {label}
            </Text>
            <Text preset="figure">{money(totals[part])}</Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
