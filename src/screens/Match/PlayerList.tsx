import { levelName, sentences } from '../../components/format';
import { PersonRow } from '../../components/people/PersonRow';
import { IconButton } from '../../components/primitives/Button';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { useDrawnCount } from '../../components/primitives/firstFrame';
import { Card } from '../../components/primitives/layout';
import { Heading } from '../../components/primitives/Text';
import { shownOfPlayer, useShownMatch } from '../../hooks/api/useShown';
import { hasPlace, isAhead, useMatchWrites } from '../../hooks/matches/useMatches';
import { useDialog } from '../../hooks/ui/useDialog';
import type { Match, MatchPlayer } from '../../types/api/matches';
import { formatMoney } from '../../types/rules/money';
import { describeFreed } from './capacity';
import { ComplainFromRoster } from './ComplainFromRoster';
import { describeGuests } from './describeGuests';
import { InvitedMark, SentInvites } from './Invites';

const PLAYERS_IN_VIEW = { organiser: 2, others: 4 };

function RemoveDialog({ match: opened, player: tapped }: { match: Match; player: MatchPlayer }) {
  const [match, askAgain] = useShownMatch(opened);
  const player = match.players.find(({ userId }) => userId === tapped.userId) ?? tapped;
  const { removePlayer } = useMatchWrites();
  const { guestCount, paidCents = 0 } = player;
  return (
    <ConfirmDialog
      title={`Remove ${player.displayName}?`}
      message={sentences(
        describeFreed(match, 1 + guestCount),
        'They are told, and cannot join this match again.',
        paidCents > 0 &&
          `They have paid ${formatMoney(paidCents, match.currency)}, which you are to give back.`,
      )}
      confirmLabel="Remove player"
      closeLabel="Keep player"
      isDestructive
      isDisabled={!isAhead(match)}
      onConfirm={() => askAgain(removePlayer(match.id, player.userId, shownOfPlayer(player)))}
    />
  );
}

export function PlayerList({ match }: { match: Match }) {
  const drawn = useDrawnCount(
    match.viewer === 'organiser' ? PLAYERS_IN_VIEW.organiser : PLAYERS_IN_VIEW.others,
  );
  const isAllDrawn = drawn === Infinity;
  // Held by the list and not by the row, so that a player who leaves meanwhile can still be kept out.
  const openDialog = useDialog();
  const canInvite = hasPlace(match);
  const canRemove = canInvite && match.viewer === 'organiser';
  return (
    <Card>
      <Heading>{`Players · ${match.occupied} of ${match.capacity}`}</Heading>
      {match.players.slice(0, drawn).map((player) => {
        const { userId, displayName, level } = player;
        const isOrganiser = userId === match.organiserId;
        const isBooker = userId === match.bookerId;
        const facts = [
          isOrganiser ? 'Organiser' : isBooker && 'Booked the pitch',
          level && levelName(level),
          describeGuests(player),
        ];
        return (
          <PersonRow
            key={userId}
            player={{ ...player, id: userId }}
            detail={facts.filter(Boolean).join(' · ')}
          >
            {canInvite && isAllDrawn && <InvitedMark matchId={match.id} userId={userId} />}
            {canRemove && !isOrganiser && !isBooker && (
              <IconButton
                icon="left"
                color="muted"
                label={`Remove ${displayName}`}
                writes
                onPress={() => openDialog(<RemoveDialog match={match} player={player} />)}
              />
            )}
          </PersonRow>
        );
      })}
      {canInvite && isAllDrawn && <SentInvites matchId={match.id} />}
      {isAllDrawn && <ComplainFromRoster players={match.players} />}
    </Card>
  );
}
