import { useState } from 'react';
import { hasMoney, othersIn } from '../../components/match/shares';
import { PersonRow } from '../../components/people/PersonRow';
import { ActionButton } from '../../components/primitives/ActionButton';
import { Button } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { Text } from '../../components/primitives/Text';
import { showToast } from '../../contexts/display/toast';
import { useMatchWrites, type Payer } from '../../hooks/matches/useMatches';
import type { Match } from '../../types/api/matches';
import { formatMoney } from '../../types/rules/money';

interface Props {
  match: Match;
  payer: Payer & { photoUrl?: string | null };
  reason: string;
}

const givingBack = (name: string, amount: string) => ({
  label: `Give back ${amount}`,
  fullLabel: `Give back ${amount} to ${name}`,
  question: `Have you given ${name} ${amount}?`,
  answer: 'Yes, I gave it back',
  done: `${name} has had ${amount} back.`,
});

const gettingBack = (name: string, amount: string) => ({
  label: `Get back ${amount}`,
  fullLabel: `Get back ${amount} from ${name}`,
  question: `You gave ${name} ${amount} that is now theirs from the centre. Have you had it back?`,
  answer: 'Yes, I have it',
  done: `You have had ${amount} back from ${name}.`,
});

/** It asks in place, since the list can be in a sheet and a dialog would replace that. */
function Creditor({ match, payer, reason }: Props) {
  const { settle } = useMatchWrites();
  // The question is about one amount, and goes if that changes.
  const [askedCents, setAskedCents] = useState<number>();
  const { userId, displayName, photoUrl = null, dueCents } = payer;
  const amount = formatMoney(Math.abs(dueCents), match.currency);
  const words = (dueCents < 0 ? givingBack : gettingBack)(displayName, amount);
  const isAsking = askedCents === dueCents;
  async function note() {
    await settle(match.id, payer);
    showToast(words.done);
  }
  return (
    <Stack gap="s">
      <PersonRow player={{ id: userId, displayName, photoUrl, level: null }} detail={reason}>
        {!isAsking && (
          <Button
            preset="secondary"
            isSmall
            writes
            label={words.label}
            fullLabel={words.fullLabel}
            onPress={() => setAskedCents(dueCents)}
          />
        )}
      </PersonRow>
      {isAsking && (
        <>
          <Text preset="caption" role="alert">
            {words.question} The app only notes it, and that cannot be undone.
          </Text>
          <Row wraps gap="s">
            <ActionButton isCompact label={words.answer} action={note} />
            <Button preset="quiet" isCompact label="Not yet" onPress={() => setAskedCents(undefined)} />
          </Row>
        </>
      )}
    </Stack>
  );
}

/** Money that is to go back, either way, each with a way to note that it has. A share has its tick instead. */
export function Creditors({ match }: { match: Match }) {
  const isCancelled = match.status === 'cancelled';
  const reason = isCancelled ? '' : 'Paid more than their share';
  const creditors = [
    ...othersIn(match)
      .filter(hasMoney)
      .filter(({ dueCents }) => (isCancelled ? dueCents !== 0 : dueCents < 0))
      .map((payer) => ({ payer, reason })),
    ...(match.leavers ?? []).map((payer) => ({ payer, reason: 'No longer in the match' })),
  ];
  return creditors.map((creditor) => <Creditor key={creditor.payer.userId} match={match} {...creditor} />);
}
