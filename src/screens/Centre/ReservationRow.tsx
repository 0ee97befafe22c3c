import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Tap } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { TARGET } from '../../components/theme';
import { useDialog } from '../../hooks/useDialog';
import type { Reservation } from '../../types/api/desk';
import { formatMoney } from '../../types/money';
import { formatHours } from '../../types/phrases';
import { ReservationSheet } from './sheets/ReservationSheet';
import { clashOf, dotted, formatFullDate, noShowsOf, settlementOf } from './wording';

interface Props {
  reservation: Reservation;
  /** It stands in a list that spans days. */
  hasDate?: boolean;
  /** Stands in place of its state. */
  children?: ReactNode;
}

export const ReservationRow = memo(function ReservationRow({
  reservation,
  hasDate = false,
  children,
}: Props) {
  const openDialog = useDialog();
  const { customer, note, status } = reservation;
  const contact = dotted(customer.phone, customer.email);
  const warning = dotted(noShowsOf(customer), clashOf(reservation));
  return (
    <Row gap="s">
      <Tap
        style={styles.row}
        onPress={() => openDialog(<ReservationSheet reservation={reservation} leadsToDiary={hasDate} />)}
      >
        <Stack grows>
          <Text preset="strong" style={styles.words}>
            {customer.name}
            {warning !== '' && <Text preset="label" color="danger">{`  ${warning}`}</Text>}
          </Text>
          <Hint style={styles.words}>
            {dotted(
              hasDate && formatFullDate(reservation.localDate),
              formatHours(reservation),
              reservation.pitchName,
              formatMoney(reservation.priceCents, reservation.currency),
            )}
            {[contact, note].map((line) => line && `\n${line}`)}
          </Hint>
        </Stack>
        {children === undefined && (
          <Stack>
            {status === 'confirmed' ? (
              <Pill {...settlementOf(reservation)} />
            ) : (
              <Pill tone="danger" label="Cancelled" />
            )}
          </Stack>
        )}
      </Tap>
      {children}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { textAlign: 'left' },
});
