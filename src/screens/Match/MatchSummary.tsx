import { StyleSheet } from 'react-native';
import { levelName } from '../../components/format';
import { PlacesOnPitch, PlacesSummary } from '../../components/match/Places';
import { Card, Row, Stack, Tap } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { TARGET } from '../../components/theme';
import { useDialog } from '../../hooks/useDialog';
import { isAhead, isMember, useOwnPlace } from '../../hooks/useMatches';
import type { Match } from '../../types/api/matches';
import { formatMoney } from '../../types/money';
import { formatHours, plural } from '../../types/phrases';
import { CentreSheet } from './sheetsOnDemand';

function Venue({ match }: { match: Match }) {
  const openDialog = useDialog();
  return (
    <Tap
      accessibilityHint="Shows the address and directions"
      onPress={() => openDialog(<CentreSheet match={match} />)}
      style={styles.venue}
    >
      <Text preset="strong">{match.centreName}</Text>
      <Row wraps gap="xs" style={styles.spread}>
        <Hint>
          {match.pitchName} · {formatHours(match)}
        </Hint>
        <Text preset="label" color="accent">
          Getting there
        </Text>
      </Row>
    </Tap>
  );
}

function YourShare({ match }: { match: Match }) {
  const own = useOwnPlace(match);
  if (own?.shareCents === undefined) return null;
  const { shareCents, guestCount, isPaid } = own;
  return (
    <Row gap="s">
      <Stack grows>
        <Text preset="strong">
          {match.hasStarted || match.freePlaces === 0 ? 'Your share' : 'Your share now'}
          {guestCount > 0 && <Text color="muted">, with {plural(guestCount, 'guest')}</Text>}
        </Text>
      </Stack>
      {isPaid && (
        <Row>
          <Pill tone="good" label="Paid" />
        </Row>
      )}
      <Text preset="heading">{formatMoney(shareCents, match.currency)}</Text>
    </Row>
  );
}

/** Where it is, who is in, and what it costs. */
export function MatchSummary({ match }: { match: Match }) {
  return (
    <>
      <Stack gap="xs">
        <Venue match={match} />
        <Row wraps gap="s">
          {isAhead(match) && isMember(match) && (
            <Pill tone="good" label={match.viewer === 'organiser' ? 'Your match' : 'You are in'} />
          )}
          <Pill label={levelName(match.level)} />
          {isAhead(match) && <Pill label={match.searchPublished ? 'Public' : 'Private'} />}
        </Row>
      </Stack>
      {match.status !== 'cancelled' && (
        <Card>
          <PlacesOnPitch match={match} />
          <Stack>
            <PlacesSummary match={match} />
            <Hint>The pitch costs {formatMoney(match.priceCents, match.currency)}, paid at the centre.</Hint>
          </Stack>
          <YourShare match={match} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  venue: { minHeight: TARGET, justifyContent: 'center' },
  spread: { justifyContent: 'space-between' },
});
