import { StyleSheet } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import { Card, Row, Stack } from '../../components/primitives/layout';
import { Hint, Text } from '../../components/primitives/Text';
import { useScreenDialog } from '../../hooks/ui/useDialog';
import type { CustomerLine } from '../../types/api/till';
import { formatMoney } from '../../types/rules/money';
import { formatFullDate, formatHours, plural } from '../../types/wording/phrases';
import { ReservationSheet } from '../Desk/sheets/ReservationSheet';
import { statesOf } from '../Desk/states';
import { dotted, rhythmOf } from '../Desk/wording';

function wordingOf({ reservation, count, noShows, firstDate, lastDate, ...sums }: CustomerLine) {
  const { series, currency, pitchName } = reservation;
  const money = (cents: number) => formatMoney(cents, currency);
  const when = dotted(formatFullDate(reservation.localDate), formatHours(reservation));
  if (!series || count === 1)
    return {
      title: when,
      detail: dotted(pitchName, money(reservation.priceCents)),
      state: dotted(...statesOf(reservation).map(({ label }) => label)),
    };
  const amount = (cents: number, meaning: string) => cents > 0 && `${money(cents)} ${meaning}`;
  const rhythm = rhythmOf(series.everyWeeks);
  const dates = `${formatFullDate(firstDate)} to ${formatFullDate(lastDate)}`;
  if (reservation.status !== 'confirmed')
    return {
      title: dotted(rhythm, plural(count, 'cancelled booking')),
      detail: `${dates}\n${dotted(formatHours(reservation), pitchName)}`,
      state: dotted('Cancelled', amount(sums.paidCents, 'kept in fees')),
    };
  return {
    title: dotted(rhythm, plural(count, 'booking')),
    detail: `${dates}\n${reservation.hasEnded ? 'Latest' : 'Next'}: ${dotted(when, pitchName)}`,
    state: dotted(
      amount(sums.paidCents, 'paid'),
      amount(sums.dueCents, 'to pay'),
      amount(sums.toRefundCents, 'to refund'),
      noShows > 0 && plural(noShows, 'no-show'),
    ),
  };
}

/** One booking, or a whole series, which opens on its next or latest booking. */
export function BookingLine({ line }: { line: CustomerLine }) {
  const openDialog = useScreenDialog();
  const { title, detail, state } = wordingOf(line);
  const needsStaff = line.toRefundCents > 0 || (line.dueCents > 0 && line.reservation.hasStarted);
  return (
    <Card onPress={() => openDialog(<ReservationSheet reservation={line.reservation} leadsToDiary />)}>
      <Row>
        <Stack grows>
          <Text preset="strong" style={styles.words}>
            {title}
          </Text>
          <Hint style={styles.words}>{detail}</Hint>
          <Text preset="label" color={needsStaff ? 'warning' : 'text'} style={styles.words}>
            {state}
          </Text>
        </Stack>
        <Icon name="next" color="muted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { textAlign: 'left' } });
