import { StyleSheet, View } from 'react-native';
import { OtherUnreadThreads } from '../components/chat/UnreadMarks';
import { FixtureCard } from '../components/match/FixtureCard';
import { Button, IconButton } from '../components/primitives/Button';
import { Content } from '../components/primitives/Content';
import { Icon } from '../components/primitives/Icon';
import { Row, Stack, Tap } from '../components/primitives/layout';
import { LinkRow } from '../components/primitives/LinkRow';
import { PitchLines } from '../components/primitives/PitchLines';
import { Screen } from '../components/primitives/Screen';
import { EmptyState, Loaded } from '../components/primitives/states';
import { Heading, Text } from '../components/primitives/Text';
import { PushOffer } from '../components/push/PushOffer';
import { RADIUS, space, useColors } from '../components/theme';
import { useAppNavigation, useOpenTab } from '../hooks/useAppNavigation';
import { useCentre } from '../hooks/useCentres';
import { useMe } from '../hooks/useMe';
import { usePrefetchSchedule } from '../hooks/useSchedule';
import { useUpcoming } from '../hooks/useUpcoming';
import { AwaitingAnswer } from './Friends/AwaitingAnswer';

function FavouriteShortcut({ centreId, onPress }: { centreId: string; onPress(): void }) {
  const colors = useColors();
  const name = useCentre(centreId)?.name ?? 'Your favourite centre';
  usePrefetchSchedule(centreId);
  return (
    <Tap onPress={onPress} style={[styles.shortcut, { backgroundColor: colors.turf }]}>
      <View style={styles.lines}>
        <PitchLines inset={0} />
      </View>
      <Row gap="s">
        <Icon name="star" color="onTurfMuted" size={16} isFilled />
        <Text preset="label" color="onTurfMuted">
          Your centre
        </Text>
      </Row>
      <Text preset="title" color="onTurf">
        {name}
      </Text>
      <Row gap="xs" style={[styles.call, { backgroundColor: colors.onTurf }]}>
        <Text preset="strong" color="turf">
          See free slots
        </Text>
        <Icon name="next" color="turf" size={18} />
      </Row>
    </Tap>
  );
}

export function HomeScreen() {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { displayName, favouriteCentreId: centreId } = useMe();
  const upcoming = useUpcoming();
  const book = () => (centreId ? navigation.navigate('Schedule', { centreId }) : openTab('Centres'));

  return (
    <Screen
      title={`Hi, ${displayName}`}
      action={<IconButton icon="friends" label="Friends" onPress={() => navigation.navigate('Friends')} />}
    >
      <Content>
        {centreId ? (
          <FavouriteShortcut centreId={centreId} onPress={book} />
        ) : (
          <LinkRow
            title="Choose your centre"
            detail="Star one to book it straight from here."
            onPress={book}
          />
        )}
        <AwaitingAnswer />
        {upcoming.data && <OtherUnreadThreads shown={upcoming.data} />}
        <Loaded query={upcoming}>
          {(fixtures) =>
            fixtures.length === 0 ? (
              <EmptyState
                title="No matches yet"
                message="Book a pitch for your own game, or join one that needs players."
              >
                <Button label="Book a pitch" writes onPress={book} />
                <Button preset="secondary" label="Find a match" onPress={() => openTab('Find')} />
              </EmptyState>
            ) : (
              <Stack gap="m" style={styles.upcoming}>
                <Heading>Coming up</Heading>
                <PushOffer />
                {fixtures.map((fixture) => (
                  <FixtureCard key={fixture.id} fixture={fixture} />
                ))}
              </Stack>
            )
          }
        </Loaded>
      </Content>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcut: { borderRadius: RADIUS, padding: space.l, gap: space.xs, overflow: 'hidden' },
  lines: {
    position: 'absolute',
    width: 270,
    height: 160,
    right: -110,
    top: 10,
    transform: [{ rotate: '-14deg' }],
  },
  call: {
    alignSelf: 'flex-start',
    borderRadius: RADIUS,
    marginTop: space.s,
    padding: space.s,
    paddingLeft: space.m,
  },
  upcoming: { marginTop: space.s },
});
