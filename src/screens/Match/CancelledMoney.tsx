import { describeOwnDue, describePayments } from '../../components/match/shares';
import { Card } from '../../components/primitives/layout';
import { Heading, Text } from '../../components/primitives/Text';
import { useOwnPlace } from '../../hooks/useMatches';
import type { Match } from '../../types/api/matches';
import { formatMoney } from '../../types/money';
import { Creditors } from './Creditors';

function describeCentresDebt({ bookingDueCents = 0, currency, isOwnBooking }: Match, ownCents = 0) {
  if (isOwnBooking && bookingDueCents < 0)
    return `The centre is to refund ${formatMoney(-bookingDueCents, currency)} on your booking.`;
  return ownCents > 0 && `The centre owes you ${formatMoney(ownCents, currency)}.`;
}

/** Nothing is owed for a cancelled match, so all that is left is what goes back. */
export function CancelledMoney({ match }: { match: Match }) {
  const own = useOwnPlace(match);
  const debts = [
    own && describeOwnDue(match, own),
    describeCentresDebt(match, own?.fromCentreCents),
    describePayments(match),
  ].filter(Boolean);
  if (debts.length === 0) return null;
  return (
    <Card>
      <Heading>Money back</Heading>
      {debts.map((debt, index) => (
        <Text key={index}>{debt}</Text>
      ))}
      <Creditors match={match} />
    </Card>
  );
}
