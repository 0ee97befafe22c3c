import { showReportSent } from '../../components/people/ReportDialog';
import { ReasonDialog } from '../../components/primitives/ReasonDialog';
import { useReportMessage } from '../../hooks/useChat';
import type { Message } from '../../types/api/chat';

export function ReportMessageDialog({ matchId, message }: { matchId: string; message: Message }) {
  const report = useReportMessage(matchId);
  return (
    <ReasonDialog
      title="Report this message?"
      message={`An admin will read it with your reason. ${message.displayName} is not told.`}
      hint="Say what is wrong with it."
      confirmLabel="Send report"
      closeLabel="Cancel"
      onConfirm={(reason) => report(message.id, reason).then(showReportSent)}
    />
  );
}
