import { useState } from 'react';
import { COMPLAINT_WORDS } from '../../components/people/ComplaintDialog';
import { Dialog } from '../../components/primitives/Dialog';
import { Field } from '../../components/primitives/Field';
import { Toggle } from '../../components/primitives/Toggle';
import { showToast } from '../../contexts/display/toast';
import { useBlockWrites } from '../../hooks/people/useBlockedPlayers';
import { useComplain } from '../../hooks/people/useModeration';
import { useFinishDialog } from '../../hooks/ui/useDialog';
import { useForm } from '../../hooks/ui/useForm';
import type { Player } from '../../types/api/users';
import { readReason, type Reader } from '../../types/rules/readers';

const noReason: Reader<string> = () => ({ value: '' });

export function BlockPlayerDialog({ player, onDone }: { player: Player; onDone(): void }) {
  const { id, displayName: name } = player;
  const { block } = useBlockWrites();
  const complain = useComplain();
  const finish = useFinishDialog(onDone);
  const [isComplaining, setComplaining] = useState(false);

  // The report goes first: the block closes this dialog, and with it a reason that could not be sent.
  async function confirm(reason: string) {
    if (reason) await complain(id, reason);
    await block(id);
    showToast(reason ? `${name} is reported and blocked.` : `${name} is blocked. Undo it in Settings.`);
  }
  const form = useForm({ reason: isComplaining ? readReason : noReason }, { reason: '' }, ({ reason }) =>
    finish(confirm(reason)),
  );

  return (
    <Dialog
      title={`Block ${name}?`}
      message="You no longer see each other’s profile, messages or listed matches. Neither can befriend or invite the other, or join the other’s matches. Places already taken stay. They are not told."
      confirmLabel="Yes, block"
      closeLabel="Do not block"
      isDestructive
      submission={form}
    >
      <Toggle
        label="Report them too"
        hint={COMPLAINT_WORDS.message}
        isOn={isComplaining}
        onValueChange={setComplaining}
      />
      {isComplaining && (
        <Field
          label="Reason"
          hint={COMPLAINT_WORDS.hint}
          {...form.field('reason')}
          onSubmitEditing={form.submit}
        />
      )}
    </Dialog>
  );
}
