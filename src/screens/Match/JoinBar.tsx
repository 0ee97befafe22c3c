import { useState } from 'react';
import { OverlapNotice } from '../../components/match/OverlapNotice';
import { Button } from '../../components/primitives/Button';
import { FailureNotice, Notice, OfflineReason } from '../../components/primitives/Notice';
import { showToast } from '../../contexts/display/toast';
import { useAction } from '../../hooks/useAction';
import { useMatchWrites } from '../../hooks/useMatches';
import type { Match } from '../../types/api/matches';
import { plural } from '../../types/phrases';
import { GuestStepper } from './GuestStepper';

export function JoinBar({ match, shareCode }: { match: Match; shareCode?: string }) {
  const { join } = useMatchWrites();
  const [guestCount, setGuestCount] = useState(0);
  const { freePlaces } = match;
  const { run, isBusy, failure } = useAction([guestCount, freePlaces]);
  const submit = () =>
    join(match.id, { guestCount, shareCode }).then(() => showToast('You joined the match.'));
  return (
    <>
      <OverlapNotice times={match} pitchId={match.pitchId} />
      <FailureNotice failure={failure} />
      {!failure && guestCount >= freePlaces && (
        <Notice
          tone="danger"
          message={`Only ${plural(freePlaces, 'place is', 'places are')} left. Bring fewer guests.`}
        />
      )}
      <GuestStepper count={guestCount} onValueChange={setGuestCount} />
      <Button
        label={guestCount > 0 ? `Join with ${plural(guestCount, 'guest')}` : 'Join match'}
        writes
        isBusy={isBusy}
        onPress={() => run(submit)}
      />
      <OfflineReason />
    </>
  );
}
