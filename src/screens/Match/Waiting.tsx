import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Notice } from '../../components/primitives/Notice';
import { showToast } from '../../contexts/display/toast';
import { useMatchWrites } from '../../hooks/matches/useMatches';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { Match } from '../../types/api/matches';
import { WAITING_CUTOFF_HOURS } from '../../types/rules/matches';
import { plural } from '../../types/wording/phrases';

function outlook({ fillsFromWaitingList, freePlaces, waitingParty }: Match) {
  const size = 1 + (waitingParty?.guestCount ?? 0);
  const room = size === 1 ? 'a place is free' : `${size} places are free`;
  if (fillsFromWaitingList)
    return `You are put in when ${room} and it is your turn. In the last ${plural(WAITING_CUTOFF_HOURS, 'hour')} you are only told.`;
  return size <= freePlaces
    ? 'There is room for you now, and the first to join has it.'
    : `Kick-off is near, so you are only told when ${room}. The first to join has it.`;
}

export const WaitingNotice = ({ match }: { match: Match }) => (
  <Notice
    icon="waiting"
    message={`You are number ${match.waitingPosition} on the waiting list. ${outlook(match)}`}
  />
);

export function StopWaitingButton({ matchId, isAlone }: { matchId: string; isAlone: boolean }) {
  const navigation = useAppNavigation();
  const { stopWaiting } = useMatchWrites();
  return (
    <DialogButton
      preset={isAlone ? 'secondary' : 'quiet'}
      label="Stop waiting"
      dialog={
        <ConfirmDialog
          title="Leave the waiting list?"
          message="You give up your position, and start at the back if you wait again."
          confirmLabel="Yes, stop waiting"
          closeLabel="Keep waiting"
          isDestructive
          onConfirm={() => stopWaiting(matchId).then(() => showToast('You left the waiting list.'))}
          onDone={navigation.goBack}
        />
      }
    />
  );
}
