import { describeOwnDue, describePayments } from '../../components/match/shares';
import { Card } from '../../components/primitives/layout';
import { Heading, Text } from '../../components/primitives/Text';
import { useOwnPlace } from '../../hooks/matches/useMatches';
import type { Match } from '../../types/api/matches';
import { formatMoney } from '../../types/rules/money';
import { Creditors } from './Creditors';

/** Nothing is owed for a cancelled match, so all that is left is what goes back. */
export function CancelledMoney({ match }: { match: Match }) {
  const own = useOwnPlace(match);
  const debts = [
    own && describeOwnDue(match, own),
    own?.fromCentreCents && `The centre owes you ${formatMoney(own.fromCentreCents, match.currency)}.`,
    describePayments(match),
  ].filter(Boolean);
  if (debts.length === 0) return null;
  return (
    <Card>
      <Heading>Money back</Heading>
      {debts.map((debt, index) => (
        <Text key={index}>{debt}</Text>
      ))}
      {match.viewer === 'organiser' && <Creditors match={match} />}
    </Card>
  );
}
