import { useState } from 'react';
import { sentences } from '../../../components/format';
import { Notice } from '../../../components/primitives/Notice';
import { ReasonDialog } from '../../../components/primitives/ReasonDialog';
import { Segments } from '../../../components/primitives/Segments';
import { useBookingWrites } from '../../../hooks/useBookings';
import { useFollowingBookings } from '../../../hooks/usePayments';
import { useDeskWrites, useReservation } from '../../../hooks/useReservations';
import { shownOf, useShownReservation } from '../../../hooks/useShown';
import type { Reservation } from '../../../types/api/desk';
import { formatDate, formatHours, formatKickOff } from '../../../types/phrases';
import { refundWarningOf } from '../wording';
import { isToldByApp } from './isToldByApp';

const SCOPES = [
  { value: 'one', label: 'Only this one' },
  { value: 'following', label: 'This and following' },
];

function hintFor(reservation: Reservation) {
  if (isToldByApp(reservation)) return 'The booker and the players see it.';
  return sentences(
    reservation.matchId && 'The players see it.',
    'This customer has no account, so tell them yourself.',
  );
}

const lossOf = (reservation: Reservation) =>
  `${reservation.customer.name} loses ${reservation.pitchName} on ${formatKickOff(reservation)}`;

const RefundWarning = ({ message }: { message: string }) =>
  message !== '' && <Notice tone="warning" icon="cash" message={message} />;

/** What is paid follows a payment that a colleague takes while the question is open. */
function useCancelling(opened: Reservation) {
  const [reservation, askAgain] = useShownReservation(opened);
  const { paidCents, currency } = useReservation(opened);
  const shown = { ...shownOf(reservation), paidCents };
  return { reservation, askAgain, shown, warning: refundWarningOf([{ cents: paidCents, currency }]) };
}

export function CancelDialog({ reservation: opened }: { reservation: Reservation }) {
  const { cancelBooking } = useBookingWrites();
  const { reservation, askAgain, shown, warning } = useCancelling(opened);
  const [scope, setScope] = useState('one');
  const { id, series } = reservation;
  const following = scope === 'following';
  const { data } = useFollowingBookings(reservation, following);
  const shownPaid = following ? data?.paid : undefined;
  const warningOfAll = shownPaid ? refundWarningOf(shownPaid) : 'Whatever was paid goes under To refund.';
  const rest =
    series && series.pitchCount > 1
      ? `, the series’ other pitches on that date, and every later date`
      : ', and every later date of the series';
  return (
    <ReasonDialog
      title="Cancel this reservation?"
      message={`${lossOf(reservation)}${following ? rest : ''}.`}
      hint={hintFor(reservation)}
      confirmLabel={following ? 'Cancel this and following' : 'Cancel reservation'}
      closeLabel={reservation.isChangeable ? 'Keep reservation' : 'Close'}
      isDestructive
      isDisabled={!reservation.isChangeable}
      onConfirm={(reason) => askAgain(cancelBooking(id, { reason, following, shown, shownPaid }))}
    >
      {series && <Segments label="Cancel" options={SCOPES} value={scope} onValueChange={setScope} />}
      <RefundWarning message={following ? warningOfAll : warning} />
    </ReasonDialog>
  );
}

/** One step, so that nobody can book the time in between. It is always the tapped time that is blocked. */
export function CancelAndBlockDialog({ reservation: tapped }: { reservation: Reservation }) {
  const { block } = useDeskWrites();
  const { reservation, askAgain, shown, warning } = useCancelling(tapped);
  const { id, pitchId, startAt, endAt } = tapped;
  const isInTheWay =
    reservation.status === 'confirmed' &&
    reservation.pitchId === pitchId &&
    reservation.startAt < endAt &&
    reservation.endAt > startAt;
  const time = `${tapped.pitchName} on ${formatDate(tapped.localDate)}, ${formatHours(tapped)}`;
  if (!isInTheWay)
    return (
      <ReasonDialog
        title="Block this time?"
        message={`The booking is no longer in the way, and stays as it is. Nobody can book ${time}.`}
        hint="Only staff see it."
        confirmLabel="Block slot"
        closeLabel="Leave as it is"
        onConfirm={(reason) => block(pitchId, { startAt, endAt, reason })}
      />
    );
  return (
    <ReasonDialog
      title="This slot is booked"
      message={`To block ${formatHours(tapped)}, cancel first. ${lossOf(reservation)}.`}
      hint={hintFor(reservation)}
      confirmLabel="Cancel booking and block"
      closeLabel="Leave as it is"
      isDestructive
      onConfirm={(reason) =>
        askAgain(block(pitchId, { startAt, endAt, reason, cancelBookingIds: [id], shown: { [id]: shown } }))
      }
    >
      <RefundWarning message={warning} />
    </ReasonDialog>
  );
}
