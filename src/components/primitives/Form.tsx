import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { useDialog } from '../../hooks/ui/useDialog';
import type { FormState } from '../../hooks/ui/useForm';
import { Button } from './Button';
import { Content } from './Content';
import { ConfirmDialog } from './Dialog';
import { FailureNotice, Notice, OfflineReason } from './Notice';
import { Footer } from './Screen';

/** Asks before typed text is lost. */
function useDiscardGuard(hasUnsavedText: boolean) {
  const navigation = useAppNavigation();
  const openDialog = useDialog();
  usePreventRemove(hasUnsavedText, ({ data }) =>
    openDialog(
      <ConfirmDialog
        title="Discard your changes?"
        message="What you typed has not been saved."
        confirmLabel="Discard"
        closeLabel="Keep editing"
        isDestructive
        isLocal
        onConfirm={() => data.action}
        onDone={navigation.dispatch}
      />,
    ),
  );
}

interface Props<Reply> {
  form: FormState<Reply>;
  submitLabel: string;
  /** Runs once the form may be left without a question, and never after it has been left. */
  onSaved?(reply: Reply): void;
  children: ReactNode;
}

/** The body of a screen that is one form. */
export function Form<Reply>({ form, submitLabel, onSaved, children }: Props<Reply>) {
  const { saved } = form;
  // A save on its way cannot be discarded. Whoever leaves meanwhile is told how it ended.
  useDiscardGuard(form.isDirty && !saved && !form.isBusy);
  const reportSaved = useEffectEvent((reply: Reply) => onSaved?.(reply));
  useEffect(() => {
    if (saved) reportSaved(saved.reply);
  }, [saved]);

  return (
    <>
      <Content isForm>{children}</Content>
      <Footer>
        {form.hasProblems && <Notice tone="danger" message="Check the marked fields." />}
        <FailureNotice failure={form.failure} />
        <Button label={submitLabel} writes isBusy={form.isBusy} onPress={form.submit} />
        <OfflineReason />
      </Footer>
    </>
  );
}
