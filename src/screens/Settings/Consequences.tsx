// What deleting the account would do to the user's games.
import { Notice } from '../../components/primitives/Notice';
import { useMyBookings } from '../../hooks/bookings/useBookings';
import { isMatch, useUpcoming, type Fixture } from '../../hooks/bookings/useUpcoming';
import { plural } from '../../types/wording/phrases';
import { nameGame, Warnings } from './Warnings';

function consequenceFor(fixture: Fixture, isAtDesk: boolean) {
  const game = nameGame(fixture);
  if (!isMatch(fixture) && !fixture.matchId) return `Your booking on ${game} is cancelled.`;
  if (!isMatch(fixture) || (fixture.isOwnBooking && !isAtDesk))
    return `Your booking and match on ${game} are cancelled, and the players are told.`;
  if (fixture.viewer !== 'organiser') return `Your place in the match on ${game} is given up.`;
  return `Your match on ${game} ${fixture.players.length > 1 ? 'passes to another player' : 'is cancelled'}.`;
}

export function Consequences() {
  const upcoming = useUpcoming().data;
  const deskBookings = useMyBookings().data?.filter(({ countsTowardLimit }) => !countsTowardLimit);
  if (!upcoming || !deskBookings) return null;
  const deskIds = new Set(deskBookings.map(({ id }) => id));
  const messages = upcoming
    .filter(({ id, hasStarted }) => !hasStarted && !deskIds.has(id))
    .map((fixture) => consequenceFor(fixture, isMatch(fixture) && deskIds.has(fixture.bookingId)));
  if (messages.length === 0 && deskIds.size === 0)
    return <Notice message="You have nothing coming up, so nothing is cancelled." />;
  return (
    <>
      <Warnings
        icon="cancelled"
        messages={messages}
        describeRest={(count) => `You also give up ${plural(count, 'later game')}.`}
      />
      {deskIds.size > 0 && (
        <Notice
          message={`The desk made ${plural(deskIds.size, 'booking')} for you, which this does not cancel. Ask the centre if you will not be playing.`}
        />
      )}
    </>
  );
}
