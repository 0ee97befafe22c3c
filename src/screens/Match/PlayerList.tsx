import { useState } from 'react';
import { LEVEL_NAMES } from '../../components/format';
import { Avatar } from '../../components/people/Avatar';
import { IconButton } from '../../components/primitives/Button';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { Card, Row, Stack } from '../../components/primitives/layout';
import { Heading, Hint, Text } from '../../components/primitives/Text';
import { useMatchWrites } from '../../hooks/useMatches';
import type { Match, MatchPlayer } from '../../types/api/matches';
import { plural } from '../../types/phrases';

export function PlayerList({ match, canRemove }: { match: Match; canRemove: boolean }) {
  const { removePlayer } = useMatchWrites();
  const [leaving, setLeaving] = useState<MatchPlayer>();
  return (
    <Card>
      <Heading>{`Players · ${match.occupied} of ${match.capacity}`}</Heading>
      {match.players.map((player) => {
        const { userId, displayName, level, guestCount } = player;
        const isOrganiser = userId === match.organiserId;
        const facts = [
          isOrganiser && 'Organiser',
          level && LEVEL_NAMES[level],
          guestCount > 0 && `+${plural(guestCount, 'guest')}`,
        ];
        return (
          <Row key={userId}>
            <Avatar name={displayName} />
            <Stack grows>
              <Text preset="strong">{displayName}</Text>
              <Hint>{facts.filter(Boolean).join(' · ')}</Hint>
            </Stack>
            {canRemove && !isOrganiser && (
              <IconButton
                icon="left"
                color="muted"
                label={`Remove ${displayName}`}
                writes
                onPress={() => setLeaving(player)}
              />
            )}
          </Row>
        );
      })}
      {leaving && (
        <ConfirmDialog
          title={`Remove ${leaving.displayName}?`}
          message={`This frees ${plural(1 + leaving.guestCount, 'place')}. They are told, and cannot join this match again.`}
          confirmLabel="Remove player"
          closeLabel="Keep player"
          isDestructive
          onConfirm={() => removePlayer(match.id, leaving.userId)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Card>
  );
}
