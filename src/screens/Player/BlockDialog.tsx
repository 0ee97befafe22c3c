import { useState } from 'react';
import { REPORT_WORDS } from '../../components/people/ReportDialog';
import { Dialog } from '../../components/primitives/Dialog';
import { Field } from '../../components/primitives/Field';
import { Toggle } from '../../components/primitives/Toggle';
import { showToast } from '../../contexts/display/toast';
import { useFinishDialog } from '../../hooks/useDialog';
import { useForm } from '../../hooks/useForm';
import { useSafetyWrites } from '../../hooks/useSafety';
import type { Player } from '../../types/api/users';
import { readReason, type Reader } from '../../types/readers';

const noReason: Reader<string> = () => ({ value: '' });

export function BlockDialog({ player, onDone }: { player: Player; onDone(): void }) {
  const { id, displayName: name } = player;
  const { block, report } = useSafetyWrites();
  const finish = useFinishDialog(onDone);
  const [isReporting, setReporting] = useState(false);

  // The report goes first: the block closes this dialog, and with it a reason that could not be sent.
  async function confirm(reason: string) {
    if (reason) await report(id, reason);
    await block(id);
    showToast(reason ? `${name} is reported and blocked.` : `${name} is blocked. Undo it in Settings.`);
  }
  const form = useForm({ reason: isReporting ? readReason : noReason }, { reason: '' }, ({ reason }) =>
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
        hint={REPORT_WORDS.message}
        isOn={isReporting}
        onValueChange={setReporting}
      />
      {isReporting && (
        <Field
          label="Reason"
          hint={REPORT_WORDS.hint}
          {...form.field('reason')}
          onSubmitEditing={form.submit}
        />
      )}
    </Dialog>
  );
}
