// The money that deleting the account would leave to be paid back.
import { describeRefund } from '../../components/booking/balance';
import { describeOwedBack } from '../../components/booking/describeOwedBack';
import { describeCollected, describeOwnReturn } from '../../components/match/shares';
import { Text } from '../../components/primitives/Text';
import { useMeQuery } from '../../hooks/account/useMe';
import { useMyBookings } from '../../hooks/bookings/useBookings';
import { useMyMatches } from '../../hooks/matches/useMatches';
import { useOwedBack } from '../../hooks/money/useOwedBack';
import type { Match } from '../../types/api/matches';
import type { OwedBack } from '../../types/api/owed';
import { plural } from '../../types/wording/phrases';
import { nameGame, Warnings } from './Warnings';

function describeStake(match: Match, userId: string | undefined, isBookingCancelled: boolean) {
  const own = match.players.find((player) => player.userId === userId);
  if (match.viewer !== 'organiser') return describeOwnReturn(match, own, isBookingCancelled);
  const collected = describeCollected(match);
  return (
    collected && `${collected} ${isBookingCancelled ? 'Give it back' : 'Pass it on to the next organiser'}.`
  );
}

export function Unsettled() {
  // The dialog outlasts the account by a moment.
  const userId = useMeQuery().data?.id;
  const refunds = (useMyBookings().data ?? [])
    .filter(({ countsTowardLimit, hasStarted }) => countsTowardLimit && !hasStarted)
    .map((booking) => ({ game: booking, sentence: describeRefund(booking) }));
  const isCancelled = ({ bookingId }: Match) => refunds.some(({ game }) => game.id === bookingId);
  const stakes = (useMyMatches().data ?? [])
    .filter(({ hasStarted }) => !hasStarted)
    .map((match) => ({ game: match, sentence: describeStake(match, userId, isCancelled(match)) }));
  const caused = [...refunds, ...stakes].filter(({ sentence }) => sentence);
  // What was overpaid on one of those games is part of the amount that is named for it.
  const isNamed = ({ kind, bookingId, matchId }: OwedBack) =>
    caused.some(({ game }) => game.id === (kind === 'from_centre' ? bookingId : matchId));
  const owed = (useOwedBack().data ?? [])
    .filter((item) => !isNamed(item))
    .map((item) => ({ game: item, sentence: `${describeOwedBack(item)}.` }));

  const messages = [...caused, ...owed].map(({ game, sentence }) => `${nameGame(game)}: ${sentence}`);
  if (messages.length === 0) return null;
  return (
    <>
      <Text preset="strong">Settle this first. Afterwards, the app cannot show whose money it is.</Text>
      <Warnings
        icon="cash"
        messages={messages}
        describeRest={(count) => `There is money to settle on ${plural(count, 'more game')}.`}
      />
    </>
  );
}
