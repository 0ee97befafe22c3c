import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { lookUp } from '../../../components/format';
import { Card, Row, Stack } from '../../../components/primitives/layout';
import { Hint, Text } from '../../../components/primitives/Text';
import { space } from '../../../components/theme';
import { toastFailure } from '../../../contexts/display/toast';
import { readReservation } from '../../../hooks/money/useTakings';
import { useAction } from '../../../hooks/ui/useAction';
import { useAppNavigation } from '../../../hooks/ui/useAppNavigation';
import { useScreenDialog } from '../../../hooks/ui/useDialog';
import type { Entry } from '../../../types/api/till';
import { formatMoney } from '../../../types/rules/money';
import { formatDate, formatKickOff } from '../../../types/wording/phrases';
import { ReservationSheet } from '../sheets/ReservationSheet';
import { dotted, methodName } from '../wording';

const KINDS = { payment: '', refund: 'Refund', undo: 'Correction' };

const describeEntry = ({ method, kind, isUndone }: Entry) =>
  dotted(methodName(method), lookUp(KINDS, kind), isUndone && 'Undone');

export const EntryRow = memo(function EntryRow({ entry }: { entry: Entry }) {
  const navigation = useAppNavigation();
  const openDialog = useScreenDialog();
  const { run } = useAction();
  const { booking, amountCents, byName, payerName, localDate } = entry;
  // Taken after midnight, or after the day before was closed.
  const when = localDate === entry.date ? 'At' : `On ${formatDate(localDate)},`;

  async function openBooking() {
    const reservation = await readReservation(entry.bookingId);
    if (navigation.isFocused()) openDialog(<ReservationSheet reservation={reservation} leadsToDiary />);
  }

  return (
    <Card style={styles.card} onPress={() => run(() => openBooking().catch(toastFailure))}>
      <Row>
        <Stack grows>
          <Text preset="strong" style={styles.words}>
            {entry.customerName}
          </Text>
          <Hint style={styles.words}>
            {dotted(booking.pitchName, formatKickOff(booking))}
            {'\n'}
            {dotted(`${when} ${entry.localTime}`, byName && `by ${byName}`, payerName && `for ${payerName}`)}
          </Hint>
        </Stack>
        <Stack style={styles.amount}>
          <Text preset="figure" color={amountCents < 0 ? 'danger' : 'text'}>
            {formatMoney(amountCents, entry.currency)}
          </Text>
          <Hint style={styles.kind}>{describeEntry(entry)}</Hint>
        </Stack>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.m },
  words: { textAlign: 'left' },
  amount: { alignItems: 'flex-end', maxWidth: '40%' },
  kind: { textAlign: 'right' },
});
