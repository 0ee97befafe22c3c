import { useState } from 'react';
import { OverlapNotice } from '../../components/match/OverlapNotice';
import { Button } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { FailureNotice, Notice, OfflineReason } from '../../components/primitives/Notice';
import { showToast } from '../../contexts/display/toast';
import { useAction } from '../../hooks/useAction';
import { useInviteWrites } from '../../hooks/useInvites';
import { useMatchWrites } from '../../hooks/useMatches';
import type { Match } from '../../types/api/matches';
import { plural } from '../../types/phrases';
import { GuestStepper } from './GuestStepper';
import { DeclineInviteButton } from './Invites';

export function JoinBar({ match, shareCode }: { match: Match; shareCode?: string }) {
  const { join } = useMatchWrites();
  const [guestCount, setGuestCount] = useState(0);
  const { accept } = useInviteWrites();
  const { id, freePlaces, inviteId } = match;
  const [verb, object] = inviteId ? ['Accept', 'invite'] : ['Join', 'match'];
  const { run, isBusy, failure } = useAction([guestCount, freePlaces]);
  const submit = () =>
    (inviteId ? accept(id, inviteId, guestCount) : join(id, { guestCount, shareCode })).then(() =>
      showToast('You joined the match.'),
    );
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
      <Row gap="s">
        {inviteId && <DeclineInviteButton matchId={id} inviteId={inviteId} />}
        <Stack grows>
          <Button
            label={guestCount > 0 ? `${verb} with ${plural(guestCount, 'guest')}` : `${verb} ${object}`}
            writes
            isBusy={isBusy}
            onPress={() => run(submit)}
          />
        </Stack>
      </Row>
      <OfflineReason />
    </>
  );
}
