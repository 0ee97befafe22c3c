import { showToast } from '../../contexts/display/toast';
import { useSafetyWrites } from '../../hooks/useSafety';
import type { Player } from '../../types/api/users';
import { toFailure } from '../../types/failure';
import { ReasonDialog } from '../primitives/ReasonDialog';

export const REPORT_WORDS = {
  message: 'An admin reads your report. The player does not see it.',
  hint: 'Say what happened, or what is wrong with the name or photo.',
  confirmLabel: 'Send report',
  closeLabel: 'Cancel',
};

export const showReportSent = () => showToast('Your report was sent.');

export function ReportDialog({ player }: { player: Pick<Player, 'id' | 'displayName'> }) {
  const { report } = useSafetyWrites();
  return (
    <ReasonDialog
      title={`Report ${player.displayName}`}
      {...REPORT_WORDS}
      onConfirm={(reason) => report(player.id, reason).then(showReportSent)}
    />
  );
}

/** For a profile that is not shown. It ends alike whether or not there is an account, so no block shows. */
export function ReportUnseenDialog({ userId }: { userId: string }) {
  const { report } = useSafetyWrites();
  async function send(reason: string) {
    try {
      await report(userId, reason);
    } catch (error) {
      if (toFailure(error).code !== 'not_found') throw error;
    }
    showToast('If the player still has an account, an admin reads your report.');
  }
  return <ReasonDialog title="Report this player" {...REPORT_WORDS} onConfirm={send} />;
}
