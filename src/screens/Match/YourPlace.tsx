import { DialogButton } from '../../components/primitives/DialogButton';
import { Card } from '../../components/primitives/layout';
import { FailureNotice } from '../../components/primitives/Notice';
import { useSavedValue } from '../../hooks/api/useSavedValue';
import { useMatchWrites, useOwnPlace } from '../../hooks/matches/useMatches';
import type { Match } from '../../types/api/matches';
import { GuestStepper } from './GuestStepper';
import { GuestNamesDialog } from './sheetsOnDemand';

export function YourPlace({ match }: { match: Match }) {
  const { setGuests } = useMatchWrites();
  const { guestCount = 0, guestNames = [] } = useOwnPlace(match) ?? {};
  const room = guestCount + match.freePlaces;
  const guests = useSavedValue(guestCount, (count) => setGuests(match.id, { guestCount: count }), [room]);

  return (
    <Card>
      <GuestStepper count={guests.value} room={room} onValueChange={guests.change} />
      <FailureNotice failure={guests.failure} />
      {guestCount > 0 && (
        <DialogButton
          key={guestCount}
          preset="secondary"
          isCompact
          icon="edit"
          label="Name your guests"
          isDisabled={guests.value !== guestCount}
          dialog={<GuestNamesDialog matchId={match.id} guestCount={guestCount} guestNames={guestNames} />}
        />
      )}
    </Card>
  );
}
