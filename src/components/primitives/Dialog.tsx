import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeDialog, useEnclosingDialog } from '../../contexts/display/dialog';
import { useAction } from '../../hooks/ui/useAction';
import { useFinishDialog } from '../../hooks/ui/useDialog';
import { useIsWide } from '../../hooks/ui/useIsWide';
import type { Failure } from '../../types/app/failure';
import { column, space, useColors } from '../theme';
import { Button } from './Button';
import { DialogLayer } from './DialogLayer';
import { FindingOutNotice } from './FindingOutNotice';
import { Stack } from './layout';
import { Notice, OfflineReason } from './Notice';
import { Scroller } from './Scroller';
import { Text } from './Text';

interface SheetProps {
  title: string;
  closeLabel: string;
  hasUnsavedText?: boolean;
  children?: ReactNode;
}

interface Footed {
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

/** The frame of whatever `useDialog` opens. It can always be closed, and asks first if typed text would be lost. */
export function Sheet({ title, closeLabel, footer, hasUnsavedText = false, children }: SheetProps & Footed) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const dialog = useEnclosingDialog();
  const [isAsking, setAsking] = useState(false);
  const close = () => (hasUnsavedText && !isAsking ? setAsking(true) : closeDialog(dialog));
  return (
    <DialogLayer title={title} onRequestClose={close}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          isWide && styles.centred,
          { backgroundColor: colors.scrim, paddingTop: insets.top },
        ]}
      >
        <Stack style={[column, styles.sheet, isWide && styles.floating, { backgroundColor: colors.surface }]}>
          <Scroller tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text preset="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {children}
          </Scroller>
          <Stack gap="xs" style={[styles.footer, { paddingBottom: space.s + insets.bottom }]}>
            {isAsking ? (
              <Stack gap="s">
                <Notice tone="danger" message="What you typed has not been saved." />
                <Button preset="secondary" label="Keep editing" onPress={() => setAsking(false)} />
              </Stack>
            ) : (
              footer
            )}
            <Button preset="quiet" isCompact label={isAsking ? 'Discard' : closeLabel} onPress={close} />
          </Stack>
        </Stack>
      </KeyboardAvoidingView>
    </DialogLayer>
  );
}

export interface DialogProps extends SheetProps {
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Confirming needs no server. */
  isLocal?: boolean;
  /** What it would confirm is not known yet. */
  isDisabled?: boolean;
}

interface Submission {
  submit(): void;
  isBusy: boolean;
  failure: Failure | undefined;
}

/** A sheet that asks one question. Closing it does not call off a write, so it then stops offering "Keep". */
export function Dialog({ submission, ...props }: DialogProps & { submission: Submission }) {
  const { isBusy, failure } = submission;
  // In the colour of the button below it, a notice would look like a second button.
  const refusalTone = props.isDestructive ? 'warning' : 'danger';
  return (
    <Sheet
      title={props.title}
      closeLabel={isBusy ? 'Close' : props.closeLabel}
      hasUnsavedText={props.hasUnsavedText && !isBusy}
      footer={
        <Stack gap="s">
          <FindingOutNotice />
          {failure && <Notice tone={refusalTone} isRefusal message={failure.message} />}
          <Button
            preset={props.isDestructive ? 'danger' : 'primary'}
            label={props.confirmLabel}
            writes={!props.isLocal}
            isBusy={isBusy}
            isDisabled={props.isDisabled}
            onPress={submission.submit}
          />
          {!props.isLocal && !isBusy && <OfflineReason />}
        </Stack>
      }
    >
      {Boolean(props.message) && <Text color="muted">{props.message}</Text>}
      {props.children}
    </Sheet>
  );
}

interface ConfirmProps<Reply> extends DialogProps {
  onConfirm(): Promise<Reply> | Reply;
  /** Runs after the dialog has closed. Navigate here. */
  onDone?(reply: Reply): void;
}

/** A dialog with nothing to type. It closes once `onConfirm` has succeeded. */
export function ConfirmDialog<Reply>({ onConfirm, onDone, ...props }: ConfirmProps<Reply>) {
  const finish = useFinishDialog(onDone);
  const { run, isBusy, failure } = useAction();
  return <Dialog {...props} submission={{ isBusy, failure, submit: () => run(() => finish(onConfirm())) }} />;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  sheet: { flexShrink: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  floating: { borderRadius: 20, marginVertical: space.l },
  content: { paddingHorizontal: space.l, paddingTop: space.xl, paddingBottom: space.xs, gap: space.m },
  footer: { paddingHorizontal: space.l, paddingTop: space.s },
});
