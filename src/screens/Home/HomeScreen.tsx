import { OtherUnreadThreads } from '../../components/chat/UnreadMarks';
import { FixtureCard } from '../../components/match/FixtureCard';
import { IconButton } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { BelowTheFold } from '../../components/primitives/firstFrame';
import { Stack } from '../../components/primitives/layout';
import { LinkRow } from '../../components/primitives/LinkRow';
import { Screen } from '../../components/primitives/Screen';
import { Loaded } from '../../components/primitives/states';
import { Heading } from '../../components/primitives/Text';
import { PushOffer } from '../../components/push/PushOffer';
import { useMe } from '../../hooks/account/useMe';
import { useOpenSchedule } from '../../hooks/bookings/useOpenSchedule';
import { useUpcoming, type Fixture } from '../../hooks/bookings/useUpcoming';
import { useCentre } from '../../hooks/centres/useCentres';
import { useWaitingMatches } from '../../hooks/matches/useWaiting';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { useNow } from '../../hooks/ui/useNow';
import { AwaitingAnswer } from '../Friends/AwaitingAnswer';
import { NextGame, NoGame } from './LeadCard';
import { MoneyBack } from './MoneyBack';
import { OpenMatches } from './OpenMatches';
import { Section } from './Section';
import { YourCentre } from './YourCentre';

const Fixtures = ({ title, items }: { title: string; items: Fixture[] }) =>
  items.length > 0 && (
    <Section title={title}>
      {items.map((fixture) => (
        <FixtureCard key={fixture.id} fixture={fixture} />
      ))}
    </Section>
  );

export function HomeScreen() {
  const navigation = useAppNavigation();
  const openSchedule = useOpenSchedule();
  const { displayName, favouriteCentreId } = useMe();
  const favourite = useCentre(favouriteCentreId);
  const isFavouriteClosed = favourite?.isListed === false;
  const centreId = isFavouriteClosed ? null : favouriteCentreId;
  const upcoming = useUpcoming();
  // A stored list may be days old.
  const now = useNow();
  const waiting = useWaitingMatches().data?.filter(({ startAt }) => Date.parse(startAt) > now) ?? [];
  const book = () => openSchedule(centreId);

  return (
    <Screen
      title={`Hi, ${displayName}`}
      action={<IconButton icon="friends" label="Friends" onPress={() => navigation.navigate('Friends')} />}
    >
      <Content>
        <Stack gap="s">
          <Loaded query={upcoming}>
            {([next]) =>
              next ? (
                <>
                  <Heading>Coming up</Heading>
                  <NextGame fixture={next} />
                  <PushOffer />
                </>
              ) : (
                <NoGame book={book} />
              )
            }
          </Loaded>
        </Stack>
        {centreId ? (
          <YourCentre centreId={centreId} onPress={book} />
        ) : (
          <LinkRow
            title="Choose your centre"
            detail={
              isFavouriteClosed
                ? `${favourite.name} is not taking bookings. Star another.`
                : 'Star one to book it straight from here.'
            }
            onPress={book}
          />
        )}
        <AwaitingAnswer />
        <BelowTheFold>
          <MoneyBack />
        </BelowTheFold>
        {upcoming.data && <OtherUnreadThreads shown={upcoming.data} />}
        <Fixtures title="Waiting for a place" items={waiting} />
        <Fixtures title="After that" items={upcoming.data?.slice(1) ?? []} />
        {upcoming.data?.length === 0 && <OpenMatches />}
        <LinkRow
          title="Past matches"
          detail="See who paid, or play one again."
          onPress={() => navigation.navigate('PastMatches')}
        />
      </Content>
    </Screen>
  );
}
