import { useState } from 'react';
import { hasMoney, othersIn } from '../../components/match/shares';
import { PersonRow } from '../../components/people/PersonRow';
import { ActionButton } from '../../components/primitives/ActionButton';
import { Button } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { Text } from '../../components/primitives/Text';
import { showToast } from '../../contexts/display/toast';
import { useMatchWrites, type Payer } from '../../hooks/useMatches';
import type { Match } from '../../types/api/matches';
import { formatMoney } from '../../types/money';

interface Props {
  match: Match;
  payer: Payer & { photoUrl?: string | null };
  reason: string;
}

/** It asks in place, since the list can be in a sheet and a dialog would replace that. */
function Creditor({ match, payer, reason }: Props) {
  const { setPaid } = useMatchWrites();
  // The question is about one amount, and goes if that changes.
  const [askedCents, setAskedCents] = useState<number>();
  const { userId, displayName, photoUrl = null, dueCents } = payer;
  const amount = formatMoney(-dueCents, match.currency);
  const isAsking = askedCents === dueCents;
  async function giveBack() {
    await setPaid(match.id, payer, true);
    showToast(`${displayName} has had ${amount} back.`);
  }
  return (
    <Stack gap="s">
      <PersonRow player={{ id: userId, displayName, photoUrl, level: null }} detail={reason}>
        {!isAsking && (
          <Button
            preset="secondary"
            isSmall
            writes
            label={`Give back ${amount}`}
            fullLabel={`Give back ${amount} to ${displayName}`}
            onPress={() => setAskedCents(dueCents)}
          />
        )}
      </PersonRow>
      {isAsking && (
        <>
          <Text preset="caption" role="alert">
            Have you given {displayName} {amount}? The app only notes it, and that cannot be undone.
          </Text>
          <Row wraps gap="s">
            <ActionButton isCompact label="Yes, I gave it back" action={giveBack} />
            <Button preset="quiet" isCompact label="Not yet" onPress={() => setAskedCents(undefined)} />
          </Row>
        </>
      )}
    </Stack>
  );
}

/** Those who have paid more than they owe, each with a way to note that they have had it back. */
export function Creditors({ match }: { match: Match }) {
  const reason = match.status === 'cancelled' ? '' : 'Paid more than their share';
  const creditors = [
    ...othersIn(match)
      .filter(hasMoney)
      .map((payer) => ({ payer, reason })),
    ...(match.leavers ?? []).map((payer) => ({ payer, reason: 'No longer in the match' })),
  ].filter(({ payer }) => payer.dueCents < 0);
  return creditors.map((creditor) => <Creditor key={creditor.payer.userId} match={match} {...creditor} />);
}
