import { DeadlineNotice, Ticket } from '../../components/booking/Ticket';
import { AddToCalendar } from '../../components/calendar/AddToCalendar';
import { CentreContact } from '../../components/centre/CentreContact';
import { lookUp } from '../../components/format';
import { Button } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Notice, OfflineReason } from '../../components/primitives/Notice';
import { Footer, Screen } from '../../components/primitives/Screen';
import { Loaded } from '../../components/primitives/states';
import { canCancelAt } from '../../hooks/api/moments';
import { useBooking } from '../../hooks/bookings/useBookings';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { useNow } from '../../hooks/ui/useNow';
import type { Booking } from '../../types/api/bookings';
import type { ScreenProps } from '../../types/app/routes';
import { CancelBookingDialog } from './CancelBookingDialog';
import { CreateMatchDialog } from './CreateMatchDialog';

function StatusNotice({ booking: { status, cancelReason } }: { booking: Booking }) {
  if (status === 'confirmed') return <Notice tone="good" message="Confirmed. The centre has your booking." />;
  const messages = {
    cancelled_by_user: 'This booking was cancelled.',
    cancelled_by_centre: `Cancelled by the centre: ${cancelReason ?? 'no reason kept'}`,
  };
  const message = lookUp(messages, status);
  if (!message)
    return <Notice message="Update the app, or ask the centre, to see how this booking stands." />;
  return <Notice tone="danger" icon="cancelled" message={message} />;
}

function BookingDetail({ booking }: { booking: Booking }) {
  const navigation = useAppNavigation();
  const { id, matchId } = booking;
  const openMatch = (matchId: string) => navigation.popTo('Match', { matchId });
  const now = useNow();
  const isAhead = booking.status === 'confirmed' && !booking.hasStarted && now < Date.parse(booking.startAt);

  return (
    <>
      <Content>
        <StatusNotice booking={booking} />
        <Ticket {...booking} isCancelled={booking.status.startsWith('cancelled')} />
        {isAhead && <DeadlineNotice deadline={booking} centreId={booking.centreId} />}
        {isAhead && <AddToCalendar fixture={booking} />}
        <CentreContact centreId={booking.centreId} />
        {canCancelAt(now, booking) && (
          <DialogButton
            preset="quietDanger"
            label="Cancel booking"
            dialog={<CancelBookingDialog booking={booking} />}
          />
        )}
      </Content>
      {matchId ? (
        <Footer>
          <Button label="Open match" onPress={() => openMatch(matchId)} />
        </Footer>
      ) : (
        isAhead && (
          <Footer>
            <DialogButton
              label="Create match"
              dialog={<CreateMatchDialog bookingId={id} onDone={openMatch} />}
            />
            <OfflineReason />
          </Footer>
        )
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
