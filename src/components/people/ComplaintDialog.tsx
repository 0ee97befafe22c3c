import { showToast } from '../../contexts/display/toast';
import { useComplain } from '../../hooks/people/useModeration';
import type { Player } from '../../types/api/users';
import { toFailure } from '../../types/app/failure';
import { ReasonDialog } from '../primitives/ReasonDialog';

export const COMPLAINT_WORDS = {
  message: 'An admin reads your report. The player does not see it.',
  hint: 'Say what happened, or what is wrong with the name or photo.',
  confirmLabel: 'Send report',
  closeLabel: 'Cancel',
};

export const showComplaintSent = () => showToast('Your report was sent.');

export function ComplaintDialog({ player }: { player: Pick<Player, 'id' | 'displayName'> }) {
  const complain = useComplain();
  return (
    <ReasonDialog
      title={`Report ${player.displayName}`}
      {...COMPLAINT_WORDS}
      onConfirm={(reason) => complain(player.id, reason).then(showComplaintSent)}
    />
  );
}

/** For a profile that is not shown. It ends alike whether or not there is an account, so no block shows. */
export function UnseenComplaintDialog({ userId }: { userId: string }) {
  const complain = useComplain();
  async function send(reason: string) {
    try {
      await complain(userId, reason);
    } catch (error) {
      if (toFailure(error).code !== 'not_found') throw error;
    }
    showToast('If the player still has an account, an admin reads your report.');
  }
  return <ReasonDialog title="Report this player" {...COMPLAINT_WORDS} onConfirm={send} />;
}
