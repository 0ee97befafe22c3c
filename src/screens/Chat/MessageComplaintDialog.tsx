import { showComplaintSent } from '../../components/people/ComplaintDialog';
import { ReasonDialog } from '../../components/primitives/ReasonDialog';
import { useComplainOfMessage } from '../../hooks/chat/useChat';
import type { Message } from '../../types/api/chat';

export function MessageComplaintDialog({ matchId, message }: { matchId: string; message: Message }) {
  const complain = useComplainOfMessage(matchId);
  return (
    <ReasonDialog
      title="Report this message?"
      message={`An admin will read it with your reason. ${message.displayName} is not told.`}
      hint="Say what is wrong with it."
      confirmLabel="Send report"
      closeLabel="Cancel"
      onConfirm={(reason) => complain(message.id, reason).then(showComplaintSent)}
    />
  );
}
