import { StyleSheet } from 'react-native';
import { FriendCard } from '../../components/people/FriendCard';
import { ShareProfileBar } from '../../components/people/ShareProfileBar';
import { List } from '../../components/primitives/Content';
import { Stack } from '../../components/primitives/layout';
import { Footer, Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Heading } from '../../components/primitives/Text';
import { space } from '../../components/theme';
import { STRANGERS, useFriendships, useTeammates, type Standing } from '../../hooks/people/useFriends';
import type { Player } from '../../types/api/users';

const SECTIONS: [Standing['friendship'], string][] = [
  ['received', 'Requests'],
  ['friends', 'Your friends'],
  ['none', 'From your recent matches'],
  ['sent', 'Requests sent'],
];

/** The first of each section carries its heading. */
function inSections(known: (Player & Standing)[], teammates: Player[]) {
  const strangers = teammates.filter(({ id }) => !known.some((player) => player.id === id));
  const people = [...known, ...strangers.map((player) => ({ ...player, ...STRANGERS }))];
  return SECTIONS.flatMap(([standing, title]) =>
    people
      .filter(({ friendship }) => friendship === standing)
      .map((player, index) => ({ id: player.id, player, heading: index === 0 ? title : undefined })),
  );
}

export function FriendsScreen() {
  const friendships = useFriendships();
  const teammates = useTeammates().data ?? [];
  return (
    <Screen title="Friends">
      <Loaded query={friendships}>
        {(known) => (
          <List
            items={inSections(known, teammates)}
            firstItems={10}
            renderItem={({ player, heading }) => (
              <Stack gap="s" style={heading !== undefined && styles.section}>
                {heading && <Heading>{heading}</Heading>}
                <FriendCard player={player} />
              </Stack>
            )}
            empty={
              <EmptyState
                title="No friends yet"
                message="People from your matches appear here to add. For anyone else, share your profile."
              />
            }
          />
        )}
      </Loaded>
      <Footer>
        <ShareProfileBar />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.xs } });
