import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { isMatch, type Fixture } from '../../hooks/bookings/useUpcoming';
import { isMember } from '../../hooks/matches/useMatches';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { Match } from '../../types/api/matches';
import { formatDate } from '../../types/wording/phrases';
import { describePrice } from '../booking/balance';
import { UnreadMark } from '../chat/UnreadMarks';
import { levelName, lookUp } from '../format';
import { Card, Row, Stack } from '../primitives/layout';
import { Pill } from '../primitives/Notice';
import { Hint, Text } from '../primitives/Text';
import { PlacesBar, PlacesSummary } from './Places';

const PARTS = { organiser: 'Your match', player: 'Joined', removed: 'Removed', visitor: undefined };

function partIn(fixture: Fixture) {
  if (!isMatch(fixture)) return 'Booked';
  if (fixture.waitingPosition) return `Waiting, no. ${fixture.waitingPosition}`;
  return fixture.inviteId ? 'Invited' : lookUp(PARTS, fixture.viewer);
}

/** What the user has to do with it, if anything. */
export function PartPill({ fixture }: { fixture: Fixture }) {
  const part = partIn(fixture);
  const isWaiting = isMatch(fixture) && fixture.waitingPosition;
  return (
    part && <Pill tone={part === PARTS.removed ? 'warning' : isWaiting ? 'info' : 'good'} label={part} />
  );
}

export const describeFixture = (fixture: Fixture) =>
  `${fixture.pitchName} · ${isMatch(fixture) ? levelName(fixture.level) : describePrice(fixture)}`;

export function useOpenFixture(fixture: Fixture) {
  const navigation = useAppNavigation();
  return () =>
    isMatch(fixture)
      ? navigation.navigate('Match', { matchId: fixture.id })
      : navigation.navigate('Booking', { bookingId: fixture.id });
}

export const Squad = ({ match }: { match: Match }) => (
  <>
    <PlacesBar match={match} />
    <PlacesSummary match={match} />
    {isMember(match) && <UnreadMark matchId={match.id} />}
  </>
);

interface Props {
  fixture: Fixture;
  /** False under a day's heading. */
  hasDate?: boolean;
  distance?: string;
}

/** A match or a booking in a list. */
export const FixtureCard = memo(function FixtureCard({ fixture, hasDate = true, distance }: Props) {
  return (
    <Card onPress={useOpenFixture(fixture)}>
      <Row>
        <Stack style={styles.when}>
          <Text preset="title">{fixture.localStart}</Text>
          <Text preset="small" color="muted">
            {hasDate ? formatDate(fixture.localDate) : `to ${fixture.localEnd}`}
          </Text>
        </Stack>
        <Stack grows>
          <Row wraps gap="xs" style={styles.spread}>
            <Text preset="strong" style={styles.name}>
              {fixture.centreName}
            </Text>
            <PartPill fixture={fixture} />
          </Row>
          <Hint>{describeFixture(fixture)}</Hint>
          {distance !== undefined && <Text preset="label">{distance}</Text>}
        </Stack>
      </Row>
      {isMatch(fixture) && <Squad match={fixture} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  when: { minWidth: 72 },
  spread: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
});
