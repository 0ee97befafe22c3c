import { useState } from 'react';
import { Notice } from '../../../components/primitives/Notice';
import { ReasonDialog } from '../../../components/primitives/ReasonDialog';
import { Segments } from '../../../components/primitives/Segments';
import { useBookingWrites } from '../../../hooks/useBookings';
import { useFollowingBookings } from '../../../hooks/usePayments';
import { useDeskWrites, useReservation } from '../../../hooks/useReservations';
import type { Reservation } from '../../../types/api/desk';
import { formatKickOff } from '../../../types/phrases';
import { refundWarningOf } from '../wording';

const SCOPES = [
  { value: 'one', label: 'Only this one' },
  { value: 'following', label: 'This and following' },
];

const hintFor = ({ customer }: Reservation) =>
  customer.userId
    ? 'The booker and the players see it.'
    : 'This customer has no account, so tell them yourself.';

const lossOf = (reservation: Reservation) =>
  `${reservation.customer.name} loses ${reservation.pitchName} on ${formatKickOff(reservation)}`;

const RefundWarning = ({ message }: { message: string }) =>
  message !== '' && <Notice tone="warning" icon="cash" message={message} />;

/** It follows a payment that a colleague takes while the question is open. */
function PaidOnOne({ reservation }: { reservation: Reservation }) {
  const { paidCents, currency } = useReservation(reservation);
  return <RefundWarning message={refundWarningOf([{ cents: paidCents, currency }])} />;
}

function PaidOnFollowing({ reservation }: { reservation: Reservation }) {
  const { data } = useFollowingBookings(reservation);
  return (
    <RefundWarning message={data ? refundWarningOf(data.paid) : 'Whatever was paid goes under To refund.'} />
  );
}

export function CancelDialog({ reservation }: { reservation: Reservation }) {
  const { cancelBooking } = useBookingWrites();
  const [scope, setScope] = useState('one');
  const { id, series } = reservation;
  const following = scope === 'following';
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
      closeLabel="Keep reservation"
      isDestructive
      onConfirm={(reason) => cancelBooking(id, reason, following)}
    >
      {series && <Segments label="Cancel" options={SCOPES} value={scope} onValueChange={setScope} />}
      {following ? <PaidOnFollowing reservation={reservation} /> : <PaidOnOne reservation={reservation} />}
    </ReasonDialog>
  );
}

/** One step, so that nobody can book the time in between. */
export function CancelAndBlockDialog({ reservation }: { reservation: Reservation }) {
  const { block } = useDeskWrites();
  const { id, pitchId, startAt, endAt } = reservation;
  return (
    <ReasonDialog
      title="This slot is booked"
      message={`To block it, cancel first. ${lossOf(reservation)}.`}
      hint={hintFor(reservation)}
      confirmLabel="Cancel booking and block"
      closeLabel="Leave as it is"
      isDestructive
      onConfirm={(reason) => block(pitchId, { startAt, endAt, reason, cancelBookingIds: [id] })}
    >
      <PaidOnOne reservation={reservation} />
    </ReasonDialog>
  );
}
