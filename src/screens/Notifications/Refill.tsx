import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/primitives/ActionButton';
import { Button } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { Text } from '../../components/primitives/Text';
import { space, useColors } from '../../components/theme';
import { useMatchWrites, useMyMatches } from '../../hooks/matches/useMatches';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { Notification } from '../../types/api/notifications';
import { plural } from '../../types/wording/phrases';

/** The match of a notice that tells its organiser of a gap. */
export const matchWithGap = ({ type, payload }: Notification) =>
  type === 'player_left' || type === 'short_of_players' ? payload.matchId : undefined;

/** The ways to fill a match, for as long as the reader organises it and it has places. */
export function Refill({ matchId, now }: { matchId: string; now: number }) {
  const colors = useColors();
  const navigation = useAppNavigation();
  const { publish } = useMatchWrites();
  const match = useMyMatches().data?.find(({ id }) => id === matchId);
  if (match?.viewer !== 'organiser' || match.freePlaces === 0 || Date.parse(match.startAt) <= now)
    return null;
  const free = `${plural(match.freePlaces, 'place')} free`;
  return (
    <Stack gap="s" style={[styles.refill, { borderColor: colors.line }]}>
      <Text preset="label">{match.searchPublished ? `${free} · Your search is published` : free}</Text>
      <Row gap="s" wraps>
        {!match.searchPublished && (
          <Stack style={styles.action}>
            <ActionButton isCompact label="Publish search" action={() => publish(matchId)} />
          </Stack>
        )}
        <Stack style={styles.action}>
          <Button
            preset="secondary"
            isCompact
            label="Invite"
            writes
            onPress={() => navigation.navigate('InviteFriends', { matchId })}
          />
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  refill: { borderTopWidth: 1, padding: space.m },
  action: { flexGrow: 1 },
});
