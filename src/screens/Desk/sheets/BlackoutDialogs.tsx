import { ConfirmDialog, Dialog } from '../../../components/primitives/Dialog';
import { Field } from '../../../components/primitives/Field';
import { useDeskWrites } from '../../../hooks/desk/useReservations';
import { useFinishDialog } from '../../../hooks/ui/useDialog';
import { useForm } from '../../../hooks/ui/useForm';
import type { Blackout } from '../../../types/api/schedule';
import { MINUTE_MS } from '../../../types/rules/dates';
import { readReason } from '../../../types/rules/readers';
import { formatKickOff } from '../../../types/wording/phrases';
import type { Space } from '../diary/lanes';
import { LengthPicker, readNumber } from './fields';

/** A booking made since the tap refuses the blackout, and is never cancelled by it. */
export function BlackOutDialog({ space, pitchName }: { space: Space; pitchName: string }) {
  const { blackOut } = useDeskWrites();
  const finish = useFinishDialog();
  const { pitchId, startAt } = space;
  const form = useForm(
    { reason: readReason, minutes: readNumber },
    { reason: '', minutes: String(space.minutes) },
    ({ reason, minutes }) => {
      const endAt = new Date(Date.parse(startAt) + minutes * MINUTE_MS).toISOString();
      return finish(blackOut(pitchId, { startAt, endAt, reason }));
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

export function RemoveBlackoutDialog({ blackout }: { blackout: Blackout }) {
  const { removeBlackout } = useDeskWrites();
  return (
    <ConfirmDialog
      title="Unblock this time?"
      message={`It is blocked from ${formatKickOff(blackout)} until ${blackout.localEnd} for: ${blackout.reason}`}
      confirmLabel="Unblock"
      closeLabel="Keep blocked"
      onConfirm={() => removeBlackout(blackout.id)}
    />
  );
}
