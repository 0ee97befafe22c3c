import { useState } from 'react';
import { describeRefund } from '../../../components/booking/balance';
import { sentences } from '../../../components/format';
import { LevelChoice } from '../../../components/match/LevelChoice';
import {
  describeCancelling,
  describeCollected,
  describeOutlay,
  othersIn,
} from '../../../components/match/shares';
import { Avatar } from '../../../components/people/Avatar';
import { ConfirmDialog, Sheet } from '../../../components/primitives/Dialog';
import { FindingOutNotice } from '../../../components/primitives/FindingOutNotice';
import { Stack } from '../../../components/primitives/layout';
import { Loaded } from '../../../components/primitives/states';
import { Text } from '../../../components/primitives/Text';
import { TickRow, Toggle } from '../../../components/primitives/Toggle';
import { showToast } from '../../../contexts/display/toast';
import { canCancelAt } from '../../../hooks/api/moments';
import { shownOfMatch, useShownMatch } from '../../../hooks/api/useShown';
import { useBooking, useBookingWrites } from '../../../hooks/bookings/useBookings';
import { isAhead, useMatch, useMatchWrites } from '../../../hooks/matches/useMatches';
import { useNow } from '../../../hooks/ui/useNow';
import type { Match } from '../../../types/api/matches';
import { formatDeadline } from '../../../types/wording/phrases';
import { Payments } from '../Payments';

export function LevelDialog({ match }: { match: Match }) {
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

export function ReplaceLinkDialog({ matchId }: { matchId: string }) {
  const { replaceLink } = useMatchWrites();
  return (
    <ConfirmDialog
      title="Replace the link?"
      message="The old link stops working. Everyone who has joined stays in."
      confirmLabel="Yes, replace link"
      closeLabel="Keep link"
      onConfirm={() => replaceLink(matchId)}
      onDone={() => showToast('The match has a new link.')}
    />
  );
}

/** For those who pay ahead. From kick-off the ticks are on the screen itself. */
export const PaymentsSheet = ({ matchId }: { matchId: string }) => (
  <Sheet title="Who has paid" closeLabel="Done">
    <Text color="muted">Shares change as players come and go. A tick keeps the amount that was paid.</Text>
    <Loaded query={useMatch({ matchId })}>{(match) => <Payments match={match} />}</Loaded>
    <FindingOutNotice />
  </Sheet>
);

export function HandOverDialog({ match: opened }: { match: Match }) {
  const [match, askAgain] = useShownMatch(opened);
  const { handOver } = useMatchWrites();
  const others = othersIn(match);
  const collected = describeCollected(match);
  const [chosenId, setChosenId] = useState(others[0]?.userId);
  const chosen = others.find(({ userId }) => userId === chosenId);
  async function confirm() {
    if (!chosen) return;
    await askAgain(handOver(match, chosen.userId));
    showToast(`${chosen.displayName} now organises this match.`);
  }
  return (
    <ConfirmDialog
      title="Hand over the match"
      message={sentences(
        `You stay in as a player, and only they can hand it back. The booking stays ${match.isOwnBooking ? 'yours' : 'with whoever made it'}.`,
        collected && `${collected} The ticks stay with the match, so pass it on.`,
        describeOutlay(match),
      )}
      confirmLabel="Yes, hand over"
      closeLabel="Keep organising"
      isDisabled={!chosen || !isAhead(match)}
      onConfirm={confirm}
    >
      <Stack role="radiogroup" aria-label="New organiser" gap="xs">
        {others.map((player) => (
          <TickRow
            key={player.userId}
            role="radio"
            label={player.displayName}
            isOn={player === chosen}
            onValueChange={() => setChosenId(player.userId)}
          >
            <Avatar name={player.displayName} photoUrl={player.photoUrl} />
            <Stack grows>
              <Text preset="strong">{player.displayName}</Text>
            </Stack>
          </TickRow>
        ))}
      </Stack>
    </ConfirmDialog>
  );
}

function ReleaseToggle({
  bookingId,
  ...toggle
}: {
  bookingId: string;
  isOn: boolean;
  onValueChange(isOn: boolean): void;
}) {
  const booking = useBooking(bookingId).data;
  const now = useNow();
  if (!booking || !(canCancelAt(now, booking) || toggle.isOn)) return null;
  return (
    <Toggle
      label="Release the pitch too"
      hint={`Cancels your booking. Possible until ${formatDeadline(booking)}.`}
      {...toggle}
    />
  );
}

export function CancelMatchDialog({ match: opened }: { match: Match }) {
  const [match, askAgain] = useShownMatch(opened);
  const { cancelMatch } = useMatchWrites();
  const { cancelBooking } = useBookingWrites();
  const [releasesPitch, setReleasesPitch] = useState(false);
  const release = () =>
    cancelBooking(match.bookingId, {
      shown: { ...shownOfMatch(match), status: 'confirmed', matchId: match.id },
    });
  const keeping = match.isOwnBooking
    ? 'You keep the booking of the pitch.'
    : 'Whoever booked the pitch keeps it.';
  return (
    <ConfirmDialog
      title="Cancel this match?"
      message={sentences(
        'The players are told.',
        describeCancelling(match, releasesPitch),
        releasesPitch ? 'The pitch becomes free for others.' : keeping,
        releasesPitch && describeRefund({ paidCents: match.bookingPaidCents, currency: match.currency }),
      )}
      confirmLabel="Yes, cancel match"
      closeLabel="Keep match"
      isDestructive
      isDisabled={!isAhead(match)}
      onConfirm={() => askAgain<unknown>(releasesPitch ? release() : cancelMatch(match))}
    >
      {match.isOwnBooking && (
        <ReleaseToggle bookingId={match.bookingId} isOn={releasesPitch} onValueChange={setReleasesPitch} />
      )}
    </ConfirmDialog>
  );
}
