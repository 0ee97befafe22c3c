import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Tap } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { space, TARGET } from '../../components/theme';
import { useScreenDialog } from '../../hooks/ui/useDialog';
import type { Reservation } from '../../types/api/desk';
import { formatMoney } from '../../types/rules/money';
import { formatFullDate, formatHours } from '../../types/wording/phrases';
import { ReservationSheet } from './sheets/ReservationSheet';
import { statesOf, UNPAID } from './states';
import { clashOf, dotted, noShowsOf } from './wording';

interface Props {
  reservation: Reservation;
  /** It stands in a list that spans days. */
  hasDate?: boolean;
  /** Stands in place of its states, which then join its lines. */
  children?: ReactNode;
}

export const ReservationRow = memo(function ReservationRow({
  reservation,
  hasDate = false,
  children,
}: Props) {
  const openDialog = useScreenDialog();
  const { customer, note } = reservation;
  const hours = formatHours(reservation);
  const states = statesOf(reservation);
  const lines = [
    hasDate && dotted(formatFullDate(reservation.localDate), hours),
    dotted(
      !hasDate && hours,
      reservation.pitchName,
      formatMoney(reservation.priceCents, reservation.currency),
    ),
    children !== undefined && dotted(...states.map((state) => state !== UNPAID && state.label)),
    dotted(customer.phone, customer.email),
    note,
  ];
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
          <Hint style={styles.words}>{lines.filter(Boolean).join('\n')}</Hint>
        </Stack>
        {children === undefined && (
          <Stack gap="xs" style={styles.states}>
            {states.map((state) => (
              <Stack key={state.label}>
                <Pill {...state} />
              </Stack>
            ))}
          </Stack>
        )}
      </Tap>
      {children}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.s },
  states: { alignItems: 'flex-end', maxWidth: '45%' },
  words: { textAlign: 'left' },
});
