import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isMember } from '../../hooks/useMatches';
import { isMatch, type Fixture } from '../../hooks/useUpcoming';
import type { Match } from '../../types/api/matches';
import { formatMoney } from '../../types/money';
import { formatDate } from '../../types/phrases';
import { UnreadMark } from '../chat/UnreadMarks';
import { levelName, lookUp } from '../format';
import { Card, Row, Stack } from '../primitives/layout';
import { Pill } from '../primitives/Notice';
import { Hint, Text } from '../primitives/Text';
import { PlacesBar, PlacesSummary } from './Places';

const PARTS = { organiser: 'Your match', player: 'Joined', removed: 'Removed', visitor: undefined };

const partIn = ({ inviteId, viewer }: Match) => (inviteId ? 'Invited' : lookUp(PARTS, viewer));

/** A match or a booking in a list. */
export const FixtureCard = memo(function FixtureCard({ fixture }: { fixture: Fixture }) {
  const navigation = useAppNavigation();
  const open = () =>
    isMatch(fixture)
      ? navigation.navigate('Match', { matchId: fixture.id })
      : navigation.navigate('Booking', { bookingId: fixture.id });
  const part = isMatch(fixture) ? partIn(fixture) : 'Booked';
  const detail = isMatch(fixture)
    ? levelName(fixture.level)
    : formatMoney(fixture.priceCents, fixture.currency);
  return (
    <Card onPress={open}>
      <Row gap="l" style={styles.top}>
        <Stack style={styles.when}>
          <Text preset="title">{fixture.localStart}</Text>
          <Text preset="small" color="muted">
            {formatDate(fixture.localDate)}
          </Text>
        </Stack>
        <Stack grows gap="xs">
          <Row wraps gap="xs" style={styles.spread}>
            <Text preset="strong" style={styles.name}>
              {fixture.centreName}
            </Text>
            {part && <Pill tone={part === PARTS.removed ? 'warning' : 'good'} label={part} />}
          </Row>
          <Hint>
            {fixture.pitchName} · {detail}
          </Hint>
        </Stack>
      </Row>
      {isMatch(fixture) && (
        <Stack gap="s">
          <PlacesBar match={fixture} />
          <PlacesSummary match={fixture} />
          {isMember(fixture) && <UnreadMark matchId={fixture.id} />}
        </Stack>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  top: { alignItems: 'center' },
  when: { minWidth: 68 },
  spread: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
});
