import { PersonRow } from '../../components/people/PersonRow';
import { useDrawnCount } from '../../components/primitives/firstFrame';
import { FailureNotice } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { TickRow } from '../../components/primitives/Toggle';
import { useIsOffline } from '../../contexts/network/connectivity';
import { useMatchWrites } from '../../hooks/useMatches';
import { useSavedValue } from '../../hooks/useSavedValue';
import type { Match, MatchPlayer } from '../../types/api/matches';
import { formatMoney } from '../../types/money';
import { describeGuests } from './describeGuests';

const PAYMENTS_IN_VIEW = 3;

function Payment({ match, player }: { match: Match; player: MatchPlayer }) {
  const { setPaid } = useMatchWrites();
  const isOffline = useIsOffline();
  const paid = useSavedValue(player.isPaid ?? false, (isPaid) => setPaid(match.id, player, isPaid));
  const share = formatMoney(player.shareCents ?? 0, match.currency);
  return (
    <>
      <PersonRow player={{ ...player, id: player.userId }} detail={describeGuests(player) ?? ''}>
        <TickRow
          label={`${player.displayName} has paid ${share}`}
          isOn={paid.value}
          isDisabled={isOffline}
          onValueChange={paid.change}
        >
          <Text preset="figure">{share}</Text>
        </TickRow>
      </PersonRow>
      <FailureNotice failure={paid.failure} />
    </>
  );
}

/** For the organiser, who alone sees everyone's share. */
export function describePayments({ players, currency }: Match) {
  const unpaid = players.filter(({ isPaid }) => !isPaid);
  if (unpaid.length === 0) return 'Everyone has paid';
  const owed = unpaid.reduce((sum, { shareCents = 0 }) => sum + shareCents, 0);
  return `${players.length - unpaid.length} of ${players.length} paid · ${formatMoney(owed, currency)} to come`;
}

/** Each player's share, with the organiser's tick. */
export function Payments({ match }: { match: Match }) {
  const drawn = useDrawnCount(PAYMENTS_IN_VIEW);
  return (
    <>
      <Text preset="label" role="status">
        {describePayments(match)}
      </Text>
      {match.players.slice(0, drawn).map((player) => (
        <Payment key={player.userId} match={match} player={player} />
      ))}
      <Hint>The app takes no money. Each player sees only their own tick.</Hint>
    </>
  );
}
