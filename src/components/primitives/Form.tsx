import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { FormState } from '../../hooks/useForm';
import { Button } from './Button';
import { Content } from './Content';
import { ConfirmDialog } from './Dialog';
import { FailureNotice, Notice, OfflineReason } from './Notice';
import { Footer } from './Screen';

/** Asks before typed text is lost. */
function DiscardGuard({ hasUnsavedText }: { hasUnsavedText: boolean }) {
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedText, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you typed has not been saved."
      confirmLabel="Discard"
      closeLabel="Keep editing"
      isDestructive
      isLocal
      onConfirm={async () => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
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
      <DiscardGuard hasUnsavedText={form.isDirty && !saved} />
    </>
  );
}
