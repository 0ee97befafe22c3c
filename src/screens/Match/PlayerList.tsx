import type { ReactNode } from 'react';
import { levelName } from '../../components/format';
import { PersonRow } from '../../components/people/PersonRow';
import { IconButton } from '../../components/primitives/Button';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { useDrawnCount } from '../../components/primitives/firstFrame';
import { Card } from '../../components/primitives/layout';
import { Heading } from '../../components/primitives/Text';
import { useDialog } from '../../hooks/useDialog';
import { useMatchWrites } from '../../hooks/useMatches';
import type { Match, MatchPlayer } from '../../types/api/matches';
import { plural } from '../../types/phrases';

const PLAYERS_IN_VIEW = 4;

interface Props {
  match: Match;
  canRemove: boolean;
  children?: ReactNode;
}

export function PlayerList({ match, canRemove, children }: Props) {
  const { removePlayer } = useMatchWrites();
  const drawn = useDrawnCount(PLAYERS_IN_VIEW);
  // Held by the list and not by the row, so that a player who leaves meanwhile can still be kept out.
  const openDialog = useDialog();
  const askToRemove = ({ userId, displayName, guestCount }: MatchPlayer) =>
    openDialog(
      <ConfirmDialog
        title={`Remove ${displayName}?`}
        message={`This frees ${plural(1 + guestCount, 'place')}. They are told, and cannot join this match again.`}
        confirmLabel="Remove player"
        closeLabel="Keep player"
        isDestructive
        onConfirm={() => removePlayer(match.id, userId)}
      />,
    );
  return (
    <Card>
      <Heading>{`Players · ${match.occupied} of ${match.capacity}`}</Heading>
      {match.players.slice(0, drawn).map((player) => {
        const { userId, displayName, level, guestCount } = player;
        const isOrganiser = userId === match.organiserId;
        const facts = [
          isOrganiser && 'Organiser',
          level && levelName(level),
          guestCount > 0 && `+${plural(guestCount, 'guest')}`,
        ];
        return (
          <PersonRow
            key={userId}
            player={{ ...player, id: userId }}
            detail={facts.filter(Boolean).join(' · ')}
          >
            {canRemove && !isOrganiser && (
              <IconButton
                icon="left"
                color="muted"
                label={`Remove ${displayName}`}
                writes
                onPress={() => askToRemove(player)}
              />
            )}
          </PersonRow>
        );
      })}
      {children}
    </Card>
  );
}
