import { StyleSheet } from 'react-native';
import { standingOf, type Standing } from '../../components/booking/balance';
import { levelName } from '../../components/format';
import { PlacesOnPitch, PlacesSummary } from '../../components/match/Places';
import { Card, Row, Stack, Tap } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { TARGET } from '../../components/theme';
import { hasPlace, isAhead } from '../../hooks/matches/useMatches';
import { useDialog } from '../../hooks/ui/useDialog';
import type { Match } from '../../types/api/matches';
import { formatMoney } from '../../types/rules/money';
import { formatHours } from '../../types/wording/phrases';
import { describeExcess } from './capacity';
import { CentreSheet } from './sheetsOnDemand';
import { YourShare } from './YourShare';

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

function describePitchCost({ priceCents, currency, bookingPaidCents, bookingDueCents }: Match) {
  const { kind, amount } = standingOf({
    priceCents,
    currency,
    paidCents: bookingPaidCents,
    dueCents: bookingDueCents,
  });
  const endings: Partial<Record<Standing['kind'], string>> = {
    unpaid: ', to pay at the centre',
    partPaid: `, with ${amount} left to pay at the centre`,
    paid: ', and the centre has been paid',
    waived: `, and the centre has waived ${amount}`,
    toRefund: `, and the centre is to refund ${amount}`,
  };
  return `The pitch costs ${formatMoney(priceCents, currency)}${endings[kind] ?? ''}.`;
}

/** Where it is, who is in, and what it costs. */
export function MatchSummary({ match }: { match: Match }) {
  const excess = isAhead(match) && describeExcess(match);
  return (
    <>
      <Stack gap="xs">
        <Venue match={match} />
        <Row wraps gap="s">
          {hasPlace(match) && (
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
            {excess && <Hint>{excess}</Hint>}
            <Hint>{describePitchCost(match)}</Hint>
            {match.viewer === 'organiser' && !match.isOwnBooking && (match.bookingDueCents ?? 0) > 0 && (
              <Hint>Pay the centre under your own name, or a refund would go to the booker.</Hint>
            )}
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
