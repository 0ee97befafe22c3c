import { chargedShareOf, describeOwnDue, hasPaidShare } from '../../components/match/shares';
import { Row, Stack } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { Text } from '../../components/primitives/Text';
import { useOwnPlace } from '../../hooks/matches/useMatches';
import type { Match, MatchPlayer } from '../../types/api/matches';
import { formatMoney } from '../../types/rules/money';
import { plural } from '../../types/wording/phrases';

export const PaidMark = ({ player }: { player: MatchPlayer | undefined }) =>
  player &&
  hasPaidShare(player) && (
    <Row>
      <Pill tone="good" label="Paid" />
    </Row>
  );

export function YourShare({ match }: { match: Match }) {
  const own = useOwnPlace(match);
  const shareCents = own && chargedShareOf(own);
  if (!own || shareCents === undefined) return null;
  const { guestCount } = own;
  const due = own.dueCents === 0 && !hasPaidShare(own) ? 'You owe nothing.' : describeOwnDue(match, own);
  return (
    <Stack>
      <Row gap="s">
        <Stack grows>
          <Text preset="strong">
            {match.hasStarted || match.freePlaces === 0 ? 'Your share' : 'Your share now'}
            {guestCount > 0 && <Text color="muted">, with {plural(guestCount, 'guest')}</Text>}
          </Text>
        </Stack>
        <PaidMark player={own} />
        <Text preset="heading">{formatMoney(shareCents, match.currency)}</Text>
      </Row>
      {due && <Text preset="caption">{due}</Text>}
    </Stack>
  );
}
