import { showToast } from '../../contexts/display/toast';
import { useSafetyWrites } from '../../hooks/useSafety';
import type { Player } from '../../types/api/users';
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
