import { useState } from 'react';
import { Button } from '../../components/Button';
import { plural } from '../../components/format';
import { FailureNotice, OfflineReason } from '../../components/Notice';
import { showToast } from '../../contexts/toast';
import { useAction } from '../../hooks/useAction';
import { useMatchWrites } from '../../hooks/useMatches';
import type { Match } from '../../types/replies';
import { GuestStepper } from './GuestStepper';

export function JoinBar({ match, shareCode }: { match: Match; shareCode?: string }) {
  const { join } = useMatchWrites();
  const { run, isBusy, failure } = useAction();
  const [guestCount, setGuestCount] = useState(0);
  const submit = () =>
    join(match.id, { guestCount, shareCode }).then(() => showToast('You joined the match.'));
  return (
    <>
      <FailureNotice failure={failure} />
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
