import { describeRefund } from '../../components/booking/balance';
import { sentences } from '../../components/format';
import { describeCancelling, describeOwnReturn } from '../../components/match/shares';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { shownOf, useShownBooking } from '../../hooks/api/useShown';
import { useBookingWrites } from '../../hooks/bookings/useBookings';
import { useMyMatches } from '../../hooks/matches/useMatches';
import type { Booking } from '../../types/api/bookings';
import { formatKickOff } from '../../types/wording/phrases';

export function CancelBookingDialog({ booking: opened }: { booking: Booking }) {
  const [booking, askAgain] = useShownBooking(opened);
  const { cancelBooking } = useBookingWrites();
  const match = useMyMatches().data?.find(({ id }) => id === booking.matchId);
  const own = match?.players.find(({ userId }) => userId === match.bookerId);
  return (
    <ConfirmDialog
      title="Cancel this booking?"
      message={sentences(
        describeRefund(booking),
        `${booking.pitchName} on ${formatKickOff(booking)} becomes free for others.`,
        booking.matchId && 'Its match is cancelled too, and the players are told.',
        match &&
          (match.viewer === 'organiser'
            ? describeCancelling(match, true)
            : describeOwnReturn(match, own, true)),
      )}
      confirmLabel="Yes, cancel booking"
      closeLabel="Keep booking"
      isDestructive
      isDisabled={!booking.canCancel}
      onConfirm={() => askAgain(cancelBooking(booking.id, { shown: shownOf(booking) }))}
    />
  );
}
