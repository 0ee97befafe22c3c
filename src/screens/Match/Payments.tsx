import { useRef } from 'react';
import { chargedShareOf, describePayments, hasMoney } from '../../components/match/shares';
import { PersonRow } from '../../components/people/PersonRow';
import { useDrawnCount } from '../../components/primitives/firstFrame';
import { Divider } from '../../components/primitives/layout';
import { FailureNotice } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { TickRow } from '../../components/primitives/Toggle';
import { useIsOffline } from '../../contexts/network/connectivity';
import { useSavedValue } from '../../hooks/api/useSavedValue';
import { useMatchWrites } from '../../hooks/matches/useMatches';
import type { Match, MatchPlayer, PlayerMoney } from '../../types/api/matches';
import { formatMoney } from '../../types/rules/money';
import { Creditors } from './Creditors';
import { describeGuests } from './describeGuests';

const PAYMENTS_IN_VIEW = 3;

const lines = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join('\n');

/** What the tick and the share beside it do not say. */
function describePaid({ paidCents, tickedCents, dueCents }: PlayerMoney, currency: string) {
  const money = (cents: number) => formatMoney(cents, currency);
  const atCentreCents = paidCents - tickedCents;
  if (tickedCents < 0 && atCentreCents > 0)
    return `Paid ${money(atCentreCents)} at the centre, and has had ${money(-tickedCents)} back`;
  if (paidCents <= 0 || (dueCents === 0 && atCentreCents === 0)) return undefined;
  const where = atCentreCents >= paidCents ? ' at the centre' : ` (${money(atCentreCents)} at the centre)`;
  return `Paid ${money(paidCents)}${atCentreCents > 0 ? where : ''}${dueCents > 0 ? `, owes ${money(dueCents)}` : ''}`;
}

function Payment({ match, player }: { match: Match; player: MatchPlayer & PlayerMoney }) {
  const { settle, setTicked } = useMatchWrites();
  const isOffline = useIsOffline();
  const isPaidUp = player.dueCents <= 0;
  // Unticking a top-up leaves what was paid before it.
  const beforeTick = useRef(0);
  const paid = useSavedValue(isPaidUp, async (isPaid) => {
    await (isPaid ? settle(match.id, player) : setTicked(match.id, player, beforeTick.current));
    beforeTick.current = isPaid && !isPaidUp ? player.tickedCents : 0;
  });
  const share = formatMoney(chargedShareOf(player) ?? 0, match.currency);
  const hasNoTickToUndo = isPaidUp && player.tickedCents <= 0;
  return (
    <>
      <PersonRow
        player={{ ...player, id: player.userId }}
        detail={lines(describeGuests(player), describePaid(player, match.currency))}
      >
        <TickRow
          label={`${player.displayName} has paid ${share}`}
          isOn={paid.value}
          isDisabled={isOffline || hasNoTickToUndo}
          onValueChange={paid.change}
        >
          <Text preset="figure">{share}</Text>
        </TickRow>
      </PersonRow>
      <FailureNotice failure={paid.failure} />
    </>
  );
}

/** Without a tick: the organiser's own, and anyone's while the app does not know what they paid. */
const Share = ({ match, player }: { match: Match; player: MatchPlayer }) => (
  <PersonRow
    player={{ ...player, id: player.userId }}
    detail={lines(describeGuests(player), player.userId === match.organiserId && 'Your own share')}
  >
    <Text preset="figure" color="muted">
      {formatMoney(chargedShareOf(player) ?? 0, match.currency)}
    </Text>
  </PersonRow>
);

/** What is to give back, then each player's share with the organiser's tick. */
export function Payments({ match }: { match: Match }) {
  const drawn = useDrawnCount(PAYMENTS_IN_VIEW);
  return (
    <>
      <Text preset="label" role="status">
        {describePayments(match)}
      </Text>
      {Boolean(match.toGiveBackCents || match.leavers?.length) && (
        <>
          <Creditors match={match} />
          <Divider />
        </>
      )}
      {match.players
        .slice(0, drawn)
        .map((player) =>
          hasMoney(player) && player.userId !== match.organiserId ? (
            <Payment key={player.userId} match={match} player={player} />
          ) : (
            <Share key={player.userId} match={match} player={player} />
          ),
        )}
      <Hint>The app takes no money. Each player sees only their own tick.</Hint>
    </>
  );
}
