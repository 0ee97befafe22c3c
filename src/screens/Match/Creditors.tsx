import { hasMoney, othersIn } from '../../components/match/shares';
import { PersonRow } from '../../components/people/PersonRow';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { showToast } from '../../contexts/display/toast';
import { useMatchWrites, type Payer } from '../../hooks/useMatches';
import type { Match } from '../../types/api/matches';
import { formatMoney } from '../../types/money';

interface Props {
  match: Match;
  payer: Payer & { photoUrl?: string | null };
  reason: string;
}

function Creditor({ match, payer, reason }: Props) {
  const { setPaid } = useMatchWrites();
  const { userId, displayName, photoUrl = null, dueCents } = payer;
  const amount = formatMoney(-dueCents, match.currency);
  return (
    <PersonRow player={{ id: userId, displayName, photoUrl, level: null }} detail={reason}>
      <DialogButton
        preset="secondary"
        isSmall
        label={`Give back ${amount}`}
        fullLabel={`Give back ${amount} to ${displayName}`}
        dialog={
          <ConfirmDialog
            title={`Has ${displayName} had ${amount} back?`}
            message="The app moves no money. It notes that you have given it, and this cannot be undone."
            confirmLabel="Yes, I gave it back"
            closeLabel="Not yet"
            onConfirm={() =>
              setPaid(match.id, payer, true).then(() => showToast(`${displayName} has had ${amount} back.`))
            }
          />
        }
      />
    </PersonRow>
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
