import { ConfirmDialog, Dialog } from '../../../components/primitives/Dialog';
import { Field } from '../../../components/primitives/Field';
import { useFinishDialog } from '../../../hooks/useDialog';
import { useForm } from '../../../hooks/useForm';
import { useDeskWrites } from '../../../hooks/useReservations';
import type { Block } from '../../../types/api/schedule';
import { formatKickOff } from '../../../types/phrases';
import { readReason } from '../../../types/readers';
import type { Space } from '../diary/lanes';
import { LengthPicker, readNumber } from './fields';

/** A booking made since the tap refuses the block, and is never cancelled by it. */
export function BlockDialog({ space, pitchName }: { space: Space; pitchName: string }) {
  const { block } = useDeskWrites();
  const finish = useFinishDialog();
  const { pitchId, startAt } = space;
  const form = useForm(
    { reason: readReason, minutes: readNumber },
    { reason: '', minutes: String(space.minutes) },
    ({ reason, minutes }) => {
      const endAt = new Date(Date.parse(startAt) + minutes * 60_000).toISOString();
      return finish(block(pitchId, { startAt, endAt, reason }));
    },
  );
  return (
    <Dialog
      title="Block this time?"
      message={`Nobody can book ${pitchName} from ${formatKickOff(space)}.`}
      confirmLabel="Block slot"
      closeLabel="Leave as it is"
      submission={form}
    >
      <Field
        label="Reason"
        hint="Only staff see it."
        {...form.field('reason')}
        onSubmitEditing={form.submit}
      />
      <LengthPicker usual={space.minutes} {...form.field('minutes')} />
    </Dialog>
  );
}

export function UnblockDialog({ block }: { block: Block }) {
  const { unblock } = useDeskWrites();
  return (
    <ConfirmDialog
      title="Unblock this time?"
      message={`It is blocked from ${formatKickOff(block)} until ${block.localEnd} for: ${block.reason}`}
      confirmLabel="Unblock"
      closeLabel="Keep blocked"
      onConfirm={() => unblock(block.id)}
    />
  );
}
