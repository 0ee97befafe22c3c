import { StyleSheet } from 'react-native';
import { FixtureCard } from '../../components/match/FixtureCard';
import { FriendCard } from '../../components/people/FriendCard';
import { PersonRow } from '../../components/people/PersonRow';
import { Button } from '../../components/primitives/Button';
import { Stack } from '../../components/primitives/layout';
import { Heading } from '../../components/primitives/Text';
import { space } from '../../components/theme';
import { useInvitingMatches } from '../../hooks/matches/useInvites';
import { useFriendships } from '../../hooks/people/useFriends';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { useNow } from '../../hooks/ui/useNow';

/** More would push the user's own matches out of sight. */
const REQUESTS_SHOWN = 3;

/** The invites and friend requests on Home. */
export function AwaitingAnswer() {
  const navigation = useAppNavigation();
  // A stored list may be days old.
  const now = useNow();
  const matches = useInvitingMatches().data?.filter(({ startAt }) => Date.parse(startAt) > now) ?? [];
  const requests = useFriendships().data?.filter(({ friendship }) => friendship === 'received') ?? [];
  return (
    <>
      {matches.length > 0 && (
        <Stack gap="s" style={styles.section}>
          <Heading>Invites</Heading>
          {matches.map((match) => (
            <Stack key={match.id} gap="xs">
              <PersonRow player={match.invitedBy} detail="invited you to this match" />
              <FixtureCard fixture={match} />
            </Stack>
          ))}
        </Stack>
      )}
      {requests.length > 0 && (
        <Stack gap="m" style={styles.section}>
          <Heading>Friend requests</Heading>
          {requests.slice(0, REQUESTS_SHOWN).map((player) => (
            <FriendCard key={player.id} player={player} />
          ))}
          {requests.length > REQUESTS_SHOWN && (
            <Button
              preset="quiet"
              label={`See all ${requests.length} requests`}
              onPress={() => navigation.navigate('Friends')}
            />
          )}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.s } });
