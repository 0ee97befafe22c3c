import { useState } from 'react';
import { OverlapNotice } from '../../components/match/OverlapNotice';
import { Button } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { FailureNotice, Notice, OfflineReason } from '../../components/primitives/Notice';
import { showToast } from '../../contexts/display/toast';
import { shownOfMatch } from '../../hooks/api/useShown';
import { useInviteWrites } from '../../hooks/matches/useInvites';
import { isMember, isWaiting, useMatchWrites } from '../../hooks/matches/useMatches';
import { useAction } from '../../hooks/ui/useAction';
import type { Match } from '../../types/api/matches';
import { plural } from '../../types/wording/phrases';
import { GuestStepper } from './GuestStepper';
import { DeclineInviteButton } from './Invites';
import { StopWaitingButton } from './Waiting';

function labelOf(match: Match, guestCount: number) {
  const guests = guestCount > 0 && `with ${plural(guestCount, 'guest')}`;
  if (guestCount < match.freePlaces)
    return match.inviteId ? `Accept ${guests || 'invite'}` : `Join ${guests || 'match'}`;
  if (guests) return `Wait ${guests}`;
  return isWaiting(match) ? 'Wait alone' : 'Join waiting list';
}

const shortage = (freePlaces: number) =>
  freePlaces === 0
    ? 'This match is full. You can wait for a place.'
    : `Only ${plural(freePlaces, 'place is', 'places are')} left. Bring fewer guests, or wait together.`;

/** A party that fits joins, and one that does not waits. */
export function JoinBar({ match, shareCode }: { match: Match; shareCode?: string }) {
  const { join, wait } = useMatchWrites();
  const { accept } = useInviteWrites();
  const { id, freePlaces, inviteId, waitingParty } = match;
  const [chosenCount, setGuestCount] = useState<number>();
  const guestCount = chosenCount ?? waitingParty?.guestCount ?? 0;
  const fits = guestCount < freePlaces;
  const isAlreadyWaiting = !fits && guestCount === waitingParty?.guestCount;
  const { run, isBusy, failure } = useAction([guestCount, freePlaces]);

  function send() {
    const request = { guestCount, shown: shownOfMatch(match) };
    if (fits && inviteId) return accept(id, inviteId, request);
    return (fits ? join : wait)(id, { ...request, shareCode: waitingParty ? undefined : shareCode });
  }
  const submit = async () =>
    showToast(isMember(await send()) ? 'You joined the match.' : 'You are on the waiting list.');

  return (
    <>
      <OverlapNotice times={match} pitchId={match.pitchId} />
      <FailureNotice failure={failure} />
      {!failure && !fits && !waitingParty && <Notice icon="waiting" message={shortage(freePlaces)} />}
      <GuestStepper count={guestCount} onValueChange={setGuestCount} />
      <Row gap="s">
        {waitingParty ? (
          <Stack grows={isAlreadyWaiting}>
            <StopWaitingButton matchId={id} isAlone={isAlreadyWaiting} />
          </Stack>
        ) : (
          inviteId && <DeclineInviteButton matchId={id} inviteId={inviteId} />
        )}
        {!isAlreadyWaiting && (
          <Stack grows>
            <Button label={labelOf(match, guestCount)} writes isBusy={isBusy} onPress={() => run(submit)} />
          </Stack>
        )}
      </Row>
      <OfflineReason />
    </>
  );
}
