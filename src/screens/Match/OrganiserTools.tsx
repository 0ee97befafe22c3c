import { useState } from 'react';
import { LevelChoice } from '../../components/match/LevelChoice';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Stack } from '../../components/primitives/layout';
import { LinkRow } from '../../components/primitives/LinkRow';
import { Toggle } from '../../components/primitives/Toggle';
import { canCancelAt } from '../../hooks/moments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBooking, useBookingWrites } from '../../hooks/useBookings';
import { useMatchWrites } from '../../hooks/useMatches';
import { useNow } from '../../hooks/useNow';
import type { Match } from '../../types/api/matches';
import { formatDeadline } from '../../types/phrases';

function LevelDialog({ match }: { match: Match }) {
  const { changeMatch } = useMatchWrites();
  const [level, setLevel] = useState(match.level);
  return (
    <ConfirmDialog
      title="Change the level"
      message="It helps players find the match, and keeps nobody out."
      confirmLabel="Save level"
      closeLabel="Keep level"
      onConfirm={() => changeMatch(match.id, { level })}
    >
      <LevelChoice value={level} onValueChange={setLevel} />
    </ConfirmDialog>
  );
}

function CancelMatchDialog({ match }: { match: Match }) {
  const booking = useBooking(match.bookingId).data;
  const { cancelMatch } = useMatchWrites();
  const { cancelBooking } = useBookingWrites();
  const now = useNow();
  const [releasesPitch, setReleasesPitch] = useState(false);
  return (
    <ConfirmDialog
      title="Cancel this match?"
      message={`The players are told. ${releasesPitch ? 'The pitch becomes free for others.' : 'You keep the booking of the pitch.'}`}
      confirmLabel="Yes, cancel match"
      closeLabel="Keep match"
      isDestructive
      onConfirm={async () => {
        await (releasesPitch ? cancelBooking(match.bookingId) : cancelMatch(match.id));
      }}
    >
      {booking && (canCancelAt(now, booking) || releasesPitch) && (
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
  return (
    <>
      <LinkRow
        title="Your booking"
        detail={booking?.status.startsWith('cancelled') ? 'Cancelled' : 'Price and cancellation'}
        onPress={() => navigation.navigate('Booking', { bookingId })}
      />
      {!isClosed && (
        <Stack>
          <DialogButton preset="quiet" label="Change level" dialog={<LevelDialog match={match} />} />
          <DialogButton
            preset="quietDanger"
            label="Cancel match"
            dialog={<CancelMatchDialog match={match} />}
          />
        </Stack>
      )}
    </>
  );
}
