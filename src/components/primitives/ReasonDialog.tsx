import { useFinishDialog } from '../../hooks/ui/useDialog';
import { useForm } from '../../hooks/ui/useForm';
import { readReason } from '../../types/rules/readers';
import { Dialog, type DialogProps } from './Dialog';
import { Field } from './Field';

export function ReasonDialog({
  hint,
  onConfirm,
  ...props
}: DialogProps & { hint: string; onConfirm(reason: string): Promise<unknown> }) {
  const finish = useFinishDialog();
  const form = useForm({ reason: readReason }, { reason: '' }, ({ reason }) => finish(onConfirm(reason)));
  return (
    <Dialog {...props} submission={form}>
      {props.children}
      <Field
        label="Reason"
        hint={hint}
        {...form.field('reason')}
        onSubmitEditing={props.isDisabled ? undefined : form.submit}
      />
    </Dialog>
  );
}
