// Who owes whom in a match. Where the server gives the viewer no amount, nothing is said.
import type { Payer } from '../../hooks/matches/useMatches';
import type { Match, MatchPlayer, PlayerMoney } from '../../types/api/matches';
import { formatMoney, sumOf } from '../../types/rules/money';

export const hasMoney = (player: MatchPlayer): player is MatchPlayer & PlayerMoney =>
  player.dueCents !== undefined;

/** Everyone who settles with the organiser. */
export const othersIn = ({ players, organiserId }: Match) =>
  players.filter(({ userId }) => userId !== organiserId);

const organiserNameOf = ({ players, organiserId }: Match) =>
  players.find(({ userId }) => userId === organiserId)?.displayName ?? 'The organiser';

/** For the organiser: an amount, added up over those of the other players and the leavers who have one. */
export const totalOf = (match: Match, amountOf: (payer: Payer) => number) =>
  sumOf([...othersIn(match).filter(hasMoney), ...(match.leavers ?? [])], (payer) =>
    Math.max(0, amountOf(payer)),
  );

/** Someone can owe nothing without having paid, if the centre waived the price. */
export const hasPaidShare = ({ paidCents = 0, isPaid = false }: MatchPlayer) => paidCents > 0 && isPaid;

/** In a match that is on. Less than `shareCents` if the centre waived part of the price. */
export const chargedShareOf = (player: MatchPlayer) =>
  hasMoney(player) ? player.paidCents + player.dueCents : player.shareCents;

function describeToCome(match: Match, toComeCents: number) {
  const others = othersIn(match);
  if (others.length === 0) return 'Nobody to collect from';
  if (toComeCents === 0) return others.every(hasPaidShare) ? 'Everyone has paid' : 'Nothing to collect';
  const paidUp = others.filter(({ isPaid }) => isPaid);
  return `${paidUp.length} of ${others.length} paid · ${formatMoney(toComeCents, match.currency)} to come`;
}

/** For the organiser, who alone sees everyone's share. */
export function describePayments(match: Match) {
  const { toComeCents, toGiveBackCents = 0, currency, status } = match;
  if (toComeCents === undefined) return undefined;
  return [
    status === 'cancelled'
      ? toComeCents > 0 && `${formatMoney(toComeCents, currency)} to come back`
      : describeToCome(match, toComeCents),
    toGiveBackCents > 0 && `${formatMoney(toGiveBackCents, currency)} to give back`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What stands between a player and the organiser, if anything does. */
export function describeOwnDue(match: Match, { paidCents = 0, dueCents = 0 }: MatchPlayer) {
  if (match.viewer !== 'player' || dueCents === 0) return undefined;
  const name = organiserNameOf(match);
  const amount = formatMoney(Math.abs(dueCents), match.currency);
  const debt = dueCents > 0 ? `You owe ${name} ${amount}.` : `${name} owes you ${amount}.`;
  return paidCents > 0 && match.status !== 'cancelled'
    ? `You have paid ${formatMoney(paidCents, match.currency)}. ${debt}`
    : debt;
}

/** What giving up a place means for a player's money. A cancelled booking leaves only the tick between them. */
export function describeOwnReturn(match: Match, own: MatchPlayer | undefined, isBookingCancelled = false) {
  const cents = (isBookingCancelled ? own?.tickedCents : own?.paidCents) ?? 0;
  const amount = formatMoney(Math.abs(cents), match.currency);
  const name = organiserNameOf(match);
  if (cents < 0) return `You will owe ${name} the ${amount} that they gave you back.`;
  return cents > 0 && `You have paid ${amount}, which ${name} is to give back.`;
}

/** For the organiser. They answer for what was paid at the centre only while the pitch is kept, and not to its booker. */
export function describeCancelling(match: Match, releasesPitch: boolean) {
  const cents = totalOf(match, ({ userId, tickedCents, paidCents }) =>
    releasesPitch || userId === match.bookerId ? tickedCents : paidCents,
  );
  return cents > 0 && `You are to give them back ${formatMoney(cents, match.currency)}.`;
}

export const describeCollected = ({ heldCents = 0, currency }: Match) =>
  heldCents > 0 && `You hold ${formatMoney(heldCents, currency)} in ticked payments.`;

/** What the organiser has paid out of their own pocket, to the centre or to a player. */
export function describeOutlay({ heldCents = 0, outlayCents = 0, currency }: Match) {
  const cents = outlayCents + Math.max(0, -heldCents);
  return (
    cents > 0 &&
    `The ${formatMoney(cents, currency)} that you have paid out counts toward your share. They owe you whatever is over.`
  );
}
