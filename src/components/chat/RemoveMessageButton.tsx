import type { ComponentProps } from 'react';
import { showToast } from '../../contexts/display/toast';
import { useRemoveMessage } from '../../hooks/people/useModeration';
import { ConfirmDialog } from '../primitives/Dialog';
import { DialogButton } from '../primitives/DialogButton';

type Look = Omit<ComponentProps<typeof DialogButton>, 'label' | 'dialog'>;

/** For admins. */
export function RemoveMessageButton({ messageId, ...look }: Look & { messageId: string }) {
  const removeMessage = useRemoveMessage();
  return (
    <DialogButton
      label="Remove message"
      {...look}
      dialog={
        <ConfirmDialog
          title="Remove this message?"
          message="Its text is erased from the chat for every player. A report about it stays open, with its copy."
          confirmLabel="Yes, remove message"
          closeLabel="Keep message"
          isDestructive
          onConfirm={() => removeMessage(messageId).then(() => showToast('The message was removed.'))}
        />
      }
    />
  );
}
