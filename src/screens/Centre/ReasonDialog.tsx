import { Dialog, type DialogProps } from '../../components/primitives/Dialog';
import { Field } from '../../components/primitives/Field';
import { useFinishDialog } from '../../hooks/useDialog';
import { useForm } from '../../hooks/useForm';
import { readReason } from '../../types/readers';

export function ReasonDialog({
  hint,
  onConfirm,
  ...props
}: DialogProps & { hint: string; onConfirm(reason: string): Promise<unknown> }) {
  const finish = useFinishDialog();
  const form = useForm({ reason: readReason }, { reason: '' }, ({ reason }) => finish(onConfirm(reason)));
  return (
    <Dialog {...props} submission={form}>
      <Field label="Reason" hint={hint} {...form.field('reason')} onSubmitEditing={form.submit} />
    </Dialog>
  );
}
