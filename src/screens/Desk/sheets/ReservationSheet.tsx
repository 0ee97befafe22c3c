import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/primitives/Button';
import { Sheet } from '../../../components/primitives/Dialog';
import type { IconName } from '../../../components/primitives/Icon';
import { Divider, Row, Stack } from '../../../components/primitives/layout';
import { Notice, Pill } from '../../../components/primitives/Notice';
import { Hint, Text } from '../../../components/primitives/Text';
import { space } from '../../../components/theme';
import { callCentre } from '../../../hooks/centres/contactCentre';
import { useReservation } from '../../../hooks/desk/useReservations';
import { useAppNavigation } from '../../../hooks/ui/useAppNavigation';
import { useFinishDialog } from '../../../hooks/ui/useDialog';
import type { Reservation } from '../../../types/api/desk';
import { addDays } from '../../../types/rules/dates';
import { formatFullDate, formatHours, plural } from '../../../types/wording/phrases';
import { clashOf, dotted, rhythmOf } from '../wording';
import { CancelAndBlackOutDialog, CancelDialog } from './CancelBookingDialogs';
import { EditDialog } from './EditDialog';
import { EraseDialog } from './EraseDialog';
import { ExtendDialog } from './ExtendDialog';
import { PaymentButtons } from './money/PaymentButtons';
import { MoveDialog } from './MoveDialog';

/** "This and following" ends a series on the day before, which may be before it ever began. */
const isCutOff = ({ series, status, localDate }: Reservation) =>
  series !== null && status !== 'confirmed' && series.until < localDate;

function describeSeries(reservation: Reservation) {
  if (!reservation.series) return undefined;
  const { everyWeeks, until } = reservation.series;
  return isCutOff(reservation)
    ? `${rhythmOf(everyWeeks)}, cancelled from ${formatFullDate(addDays(until, 1))}`
    : `${rhythmOf(everyWeeks)} until ${formatFullDate(until)}`;
}

interface Props {
  reservation: Reservation;
  /** It was opened away from the diary. */
  leadsToDiary?: boolean;
}

/** All about one booking. What is done to it opens in its place, on the booking as it was at that tap. */
export function ReservationSheet({ reservation: tapped, leadsToDiary = false }: Props) {
  const reservation = useReservation(tapped);
  const navigation = useAppNavigation();
  const leave = useFinishDialog((next: () => void) => next());
  const [step, setStep] = useState<ReactElement>();
  if (step) return step;

  const { centreId, customer, series, note, status, isChangeable } = reservation;
  const { userId, phone } = customer;
  const isConfirmed = status === 'confirmed';
  const isExtendable = series !== null && !series.isCustomerErased && !isCutOff(reservation);
  const clash = clashOf(reservation);
  const offer = (label: string, icon: IconName, dialog: ReactElement) => (
    <Button preset="secondary" isCompact writes icon={icon} label={label} onPress={() => setStep(dialog)} />
  );
  const link = (label: string, icon: IconName, go: () => void) => (
    <Button preset="quiet" isCompact icon={icon} label={label} onPress={() => void leave(go)} />
  );
  const offerLoss = (label: string, dialog: ReactElement) => (
    <Button preset="quietDanger" isCompact writes label={label} onPress={() => setStep(dialog)} />
  );
  const showInDiary = () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Centre', params: { centreId, date: reservation.date } },
      { pop: true },
    );
  const isErased = !userId && !customer.isErasable;

  return (
    <Sheet title={customer.name} closeLabel="Close">
      <Stack gap="xs">
        <Text preset="strong">
          {dotted(reservation.pitchName, formatFullDate(reservation.localDate), formatHours(reservation))}
        </Text>
        <Hint>
          {dotted(
            reservation.isDesk ? 'Booked at the desk' : 'Booked in the app',
            describeSeries(reservation),
          )}
        </Hint>
        {Boolean(phone ?? customer.email) && <Text selectable>{dotted(phone, customer.email)}</Text>}
        {customer.noShows > 0 && <Pill tone="danger" label={plural(customer.noShows, 'earlier no-show')} />}
        {clash && <Pill tone="warning" label={clash} />}
      </Stack>
      {note && <Notice icon="note" message={note} />}
      {!isConfirmed && (
        <Notice
          tone="warning"
          message={dotted(
            status === 'cancelled_by_user' ? 'Cancelled by the player' : 'Cancelled by the centre',
            reservation.cancelReason,
          )}
        />
      )}
      <PaymentButtons reservation={reservation} onStep={setStep} />
      <Divider />
      {(isConfirmed || isExtendable) && (
        <Row gap="s" wraps>
          {isChangeable && offer('Move', 'move', <MoveDialog reservation={reservation} />)}
          {isConfirmed && offer('Edit', 'edit', <EditDialog reservation={reservation} />)}
          {isExtendable && offer('Extend', 'repeat', <ExtendDialog centreId={centreId} series={series} />)}
        </Row>
      )}
      <Stack style={styles.quiet}>
        <Row gap="xs" wraps>
          {phone && link('Call', 'call', () => void callCentre(phone))}
          {!isErased &&
            link('Customer', 'desk', () =>
              navigation.navigate('Customer', { centreId, customerId: customer.id }),
            )}
          {userId &&
            customer.email &&
            link('Profile', 'person', () => navigation.navigate('Player', { userId }))}
          {leadsToDiary && link('Show in diary', 'calendar', showInDiary)}
        </Row>
        <Row gap="xs" wraps>
          {isChangeable && offerLoss('Cancel booking', <CancelDialog reservation={reservation} />)}
          {isChangeable &&
            !reservation.hasEnded &&
            offerLoss('Block', <CancelAndBlackOutDialog reservation={reservation} />)}
          {customer.isErasable &&
            offerLoss('Erase customer', <EraseDialog centreId={centreId} customer={customer} />)}
        </Row>
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  quiet: { marginHorizontal: -space.l },
});
