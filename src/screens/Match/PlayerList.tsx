import { levelName } from '../../components/format';
import { PersonRow } from '../../components/people/PersonRow';
import { IconButton } from '../../components/primitives/Button';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { BelowTheFold, useDrawnCount } from '../../components/primitives/firstFrame';
import { Card } from '../../components/primitives/layout';
import { Heading } from '../../components/primitives/Text';
import { useDialog } from '../../hooks/useDialog';
import { useSentInvites } from '../../hooks/useInvites';
import { isAhead, isMember, useMatchWrites } from '../../hooks/useMatches';
import type { Match, MatchPlayer } from '../../types/api/matches';
import { plural } from '../../types/phrases';
import { describeGuests } from './describeGuests';
import { AnswerPill, SentInvites } from './Invites';

const PLAYERS_IN_VIEW = 3;

function RemoveDialog({ matchId, player }: { matchId: string; player: MatchPlayer }) {
  const { removePlayer } = useMatchWrites();
  return (
    <ConfirmDialog
      title={`Remove ${player.displayName}?`}
      message={`This frees ${plural(1 + player.guestCount, 'place')}. They are told, and cannot join this match again.`}
      confirmLabel="Remove player"
      closeLabel="Keep player"
      isDestructive
      onConfirm={() => removePlayer(matchId, player.userId)}
    />
  );
}

export function PlayerList({ match }: { match: Match }) {
  const drawn = useDrawnCount(PLAYERS_IN_VIEW);
  // Held by the list and not by the row, so that a player who leaves meanwhile can still be kept out.
  const openDialog = useDialog();
  const canInvite = isMember(match) && isAhead(match);
  const canRemove = canInvite && match.viewer === 'organiser';
  const invites = useSentInvites(match.id, canInvite).data ?? [];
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
            {canInvite && invites.some(({ toUserId }) => toUserId === userId) && <AnswerPill answer="in" />}
            {canRemove && !isOrganiser && !isBooker && (
              <IconButton
                icon="left"
                color="muted"
                label={`Remove ${displayName}`}
                writes
                onPress={() => openDialog(<RemoveDialog matchId={match.id} player={player} />)}
              />
            )}
          </PersonRow>
        );
      })}
      <BelowTheFold>{canInvite && <SentInvites matchId={match.id} invites={invites} />}</BelowTheFold>
    </Card>
  );
}
