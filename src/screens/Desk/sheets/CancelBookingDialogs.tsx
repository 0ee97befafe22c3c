import { useState } from 'react';
import { sentences } from '../../../components/format';
import { Notice } from '../../../components/primitives/Notice';
import { ReasonDialog } from '../../../components/primitives/ReasonDialog';
import { Segments } from '../../../components/primitives/Segments';
import { shownOf, useShownReservation } from '../../../hooks/api/useShown';
import { useBookingWrites } from '../../../hooks/bookings/useBookings';
import { useDeskWrites, useReservation } from '../../../hooks/desk/useReservations';
import { useFollowingBookings } from '../../../hooks/money/usePayments';
import type { Reservation } from '../../../types/api/desk';
import type { SeriesHolder } from '../../../types/api/till';
import { formatDate, formatHours, formatKickOff, plural } from '../../../types/wording/phrases';
import { refundWarningOf } from '../wording';
import { describeUntold, namesThat } from './untold';

const SCOPES = [
  { value: 'one', label: 'Only this one' },
  { value: 'following', label: 'This and following' },
];

const MAX_DATES_LISTED = 4;

function hintFor(reservation: Reservation) {
  if (reservation.isToldByApp) return 'The booker and the players see it.';
  return sentences(reservation.matchId && 'The players see it.', describeUntold(reservation));
}

function hintForSeries(reservation: Reservation, holders: SeriesHolder[] | undefined) {
  if (!holders) return 'Whoever has an account sees it. Tell the others yourself.';
  if (holders.length <= 1) return hintFor(reservation);
  const told = holders.filter((one) => one.isToldByApp);
  return sentences(
    told.length > 0 && `${namesThat(told, 'sees', 'see')} it.`,
    describeUntold(reservation, holders),
  );
}

/** What the tapped booking's customer loses besides it. */
function restOf({ series, customer }: Reservation, holders: SeriesHolder[] = []) {
  if (holders.every(({ id }) => id === customer.id))
    return series && series.pitchCount > 1
      ? ', the series’ other pitches on that date, and every later date'
      : ', and every later date of the series';
  const count = holders.find(({ id }) => id === customer.id)?.bookings.length ?? 0;
  return count > 1 ? `, and ${plural(count - 1, 'more booking')}` : '';
}

function describeWeeks({ name, bookings }: SeriesHolder) {
  const dates = [...new Set(bookings.map(({ localDate }) => formatDate(localDate)))];
  return dates.length > MAX_DATES_LISTED
    ? `${name}: ${plural(bookings.length, 'booking')}, from ${dates[0]} to ${dates.at(-1)}`
    : `${name}: ${dates.join(', ')}`;
}

const OthersWeeks = ({ others }: { others: SeriesHolder[] }) =>
  others.length > 0 && (
    <Notice
      tone="warning"
      icon="repeat"
      message={['Also cancelled, though booked for someone else:', ...others.map(describeWeeks)].join('\n')}
    />
  );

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
  const holders = following ? data?.holders : undefined;
  return (
    <ReasonDialog
      title="Cancel this booking?"
      message={`${lossOf(reservation)}${following ? restOf(reservation, holders) : ''}.`}
      hint={following ? hintForSeries(reservation, holders) : hintFor(reservation)}
      confirmLabel={following ? 'Cancel this and following' : 'Yes, cancel booking'}
      closeLabel={reservation.isChangeable ? 'Keep booking' : 'Close'}
      isDestructive
      isDisabled={!reservation.isChangeable}
      onConfirm={(reason) => askAgain(cancelBooking(id, { reason, following, shown, shownPaid }))}
    >
      {series && <Segments label="Cancel" options={SCOPES} value={scope} onValueChange={setScope} />}
      {holders && <OthersWeeks others={holders.filter((one) => one.id !== reservation.customer.id)} />}
      <RefundWarning message={following ? warningOfAll : warning} />
    </ReasonDialog>
  );
}

/** One step, so that nobody can book the time in between. It is always the tapped time that is blocked. */
export function CancelAndBlackOutDialog({ reservation: tapped }: { reservation: Reservation }) {
  const { blackOut } = useDeskWrites();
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
        onConfirm={(reason) => blackOut(pitchId, { startAt, endAt, reason })}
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
        askAgain(
          blackOut(pitchId, { startAt, endAt, reason, cancelBookingIds: [id], shown: { [id]: shown } }),
        )
      }
    >
      <RefundWarning message={warning} />
    </ReasonDialog>
  );
}
