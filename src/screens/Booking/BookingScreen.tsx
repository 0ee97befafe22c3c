import { useState } from 'react';
import { DeadlineNotice, Ticket } from '../../components/booking/Ticket';
import { Button } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { Notice, OfflineReason } from '../../components/primitives/Notice';
import { Footer, Screen } from '../../components/primitives/Screen';
import { Loaded } from '../../components/primitives/states';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBooking, useBookingWrites } from '../../hooks/useBookings';
import type { Booking } from '../../types/api/bookings';
import { formatKickOff } from '../../types/phrases';
import type { ScreenProps } from '../../types/routes';
import { CreateMatchDialog } from './CreateMatchDialog';

function StatusNotice({ booking: { status, cancelReason } }: { booking: Booking }) {
  if (status === 'confirmed')
    return <Notice tone="good" message="Confirmed. The centre has your reservation." />;
  const message =
    status === 'cancelled_by_user'
      ? 'This booking was cancelled.'
      : `Cancelled by the centre: ${cancelReason ?? 'no reason kept'}`;
  return <Notice tone="danger" icon="cancelled" message={message} />;
}

function BookingDetail({ booking }: { booking: Booking }) {
  const navigation = useAppNavigation();
  const { cancelBooking } = useBookingWrites();
  const [dialog, setDialog] = useState<'cancel' | 'match'>();
  const close = () => setDialog(undefined);
  const { id, matchId } = booking;
  const isAhead = booking.status === 'confirmed' && !booking.hasStarted;

  return (
    <>
      <Content>
        <StatusNotice booking={booking} />
        <Ticket {...booking} />
        {isAhead && <DeadlineNotice deadline={booking} />}
        {booking.canCancel && (
          <Button preset="quietDanger" label="Cancel booking" writes onPress={() => setDialog('cancel')} />
        )}
      </Content>
      {matchId ? (
        <Footer>
          <Button label="Open match" onPress={() => navigation.popTo('Match', { matchId })} />
        </Footer>
      ) : (
        isAhead && (
          <Footer>
            <Button label="Create match" writes onPress={() => setDialog('match')} />
            <OfflineReason />
          </Footer>
        )
      )}
      {dialog === 'match' && <CreateMatchDialog bookingId={id} onClose={close} />}
      {dialog === 'cancel' && (
        <ConfirmDialog
          title="Cancel this booking?"
          message={`${booking.pitchName} on ${formatKickOff(booking)} becomes free for others.${matchId ? ' Its match is cancelled too, and the players are told.' : ''}`}
          confirmLabel="Yes, cancel booking"
          closeLabel="Keep booking"
          isDestructive
          onConfirm={() => cancelBooking(id)}
          onClose={close}
        />
      )}
    </>
  );
}

export function BookingScreen({ route }: ScreenProps<'Booking'>) {
  return (
    <Screen title="Booking">
      <Loaded query={useBooking(route.params.bookingId)}>
        {(booking) => <BookingDetail booking={booking} />}
      </Loaded>
    </Screen>
  );
}
