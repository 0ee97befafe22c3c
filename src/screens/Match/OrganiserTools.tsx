import { useState } from 'react';
import { Button } from '../../components/primitives/Button';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { Card, Stack } from '../../components/primitives/layout';
import { LinkRow } from '../../components/primitives/LinkRow';
import { FailureNotice } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { Toggle } from '../../components/primitives/Toggle';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBooking, useBookingWrites } from '../../hooks/useBookings';
import { useMatchWrites } from '../../hooks/useMatches';
import type { Booking } from '../../types/api/bookings';
import type { Match } from '../../types/api/matches';
import { formatDeadline } from '../../types/phrases';

function SearchCard({ match: { id, searchPublished } }: { match: Match }) {
  const { publish, unpublish } = useMatchWrites();
  const { run, isBusy, failure } = useAction();
  return (
    <Card>
      <Stack>
        <Text preset="strong">{searchPublished ? 'Your search is published' : 'Short of players?'}</Text>
        <Hint>
          {searchPublished
            ? 'The match shows in Find matches while it has free places.'
            : 'Publish a search, and anyone can find this match and join.'}
        </Hint>
      </Stack>
      <FailureNotice failure={failure} />
      <Button
        preset="secondary"
        label={searchPublished ? 'Stop search' : 'Publish search'}
        writes
        isBusy={isBusy}
        onPress={() => run(() => (searchPublished ? unpublish(id) : publish(id)))}
      />
    </Card>
  );
}

function CancelMatchDialog({
  match,
  booking,
  onClose,
}: {
  match: Match;
  booking?: Booking;
  onClose(): void;
}) {
  const { cancelMatch } = useMatchWrites();
  const { cancelBooking } = useBookingWrites();
  const [releasesPitch, setReleasesPitch] = useState(false);
  const isReleasing = releasesPitch && booking?.canCancel;
  return (
    <ConfirmDialog
      title="Cancel this match?"
      message={`The players are told. ${isReleasing ? 'The pitch becomes free for others.' : 'You keep the booking of the pitch.'}`}
      confirmLabel="Yes, cancel match"
      closeLabel="Keep match"
      isDestructive
      onConfirm={() => (isReleasing ? cancelBooking(match.bookingId) : cancelMatch(match.id))}
      onClose={onClose}
    >
      {booking?.canCancel && (
        <Toggle
          label="Release the pitch too"
          hint={`Cancels your booking. Possible until ${formatDeadline(booking)}.`}
          isOn={releasesPitch}
          onValueChange={setReleasesPitch}
        />
      )}
    </ConfirmDialog>
  );
}

export function OrganiserTools({ match, isClosed }: { match: Match; isClosed: boolean }) {
  const navigation = useAppNavigation();
  const { bookingId } = match;
  const booking = useBooking(bookingId).data;
  const [isCancelling, setCancelling] = useState(false);
  return (
    <>
      {!isClosed && <SearchCard match={match} />}
      <LinkRow
        title="Your booking"
        detail={booking && booking.status !== 'confirmed' ? 'Cancelled' : 'Price and cancellation'}
        onPress={() => navigation.navigate('Booking', { bookingId })}
      />
      {!isClosed && (
        <Button preset="quietDanger" label="Cancel match" writes onPress={() => setCancelling(true)} />
      )}
      {isCancelling && (
        <CancelMatchDialog match={match} booking={booking} onClose={() => setCancelling(false)} />
      )}
    </>
  );
}
