import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeDialog, useEnclosingDialog } from '../../contexts/display/dialog';
import { useAction } from '../../hooks/useAction';
import { useFinishDialog } from '../../hooks/useDialog';
import type { Failure } from '../../types/failure';
import { column, space, useColors } from '../theme';
import { Button } from './Button';
import { DialogLayer } from './DialogLayer';
import { FindingOutNotice } from './FindingOutNotice';
import { Stack } from './layout';
import { FailureNotice, OfflineReason } from './Notice';
import { Text } from './Text';

interface SheetProps {
  title: string;
  closeLabel: string;
  children?: ReactNode;
}

/** The frame of whatever `useDialog` opens. It can always be closed. */
export function Sheet({ title, closeLabel, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dialog = useEnclosingDialog();
  const close = () => closeDialog(dialog);
  return (
    <DialogLayer title={title} onRequestClose={close}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[column, styles.sheet, { backgroundColor: colors.surface }]}
        >
          <Stack gap="xs" style={[styles.content, { paddingBottom: space.l + insets.bottom }]}>
            <Stack gap="m">
              <Text preset="title" role="heading" aria-level={2}>
                {title}
              </Text>
              {children}
            </Stack>
            <Button preset="quiet" label={closeLabel} onPress={close} />
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </DialogLayer>
  );
}

export interface DialogProps extends SheetProps {
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Confirming needs no server. */
  isLocal?: boolean;
}

interface Submission {
  submit(): void;
  isBusy: boolean;
  failure: Failure | undefined;
}

/** A sheet that asks one question. Closing it does not call off a write, so it then stops offering "Keep". */
export function Dialog({ submission, ...props }: DialogProps & { submission: Submission }) {
  return (
    <Sheet title={props.title} closeLabel={submission.isBusy ? 'Close' : props.closeLabel}>
      <Text color="muted">{props.message}</Text>
      {props.children}
      <FindingOutNotice />
      <FailureNotice failure={submission.failure} />
      <Stack gap="xs">
        <Button
          preset={props.isDestructive ? 'danger' : 'primary'}
          label={props.confirmLabel}
          writes={!props.isLocal}
          isBusy={submission.isBusy}
          onPress={submission.submit}
        />
        {!props.isLocal && !submission.isBusy && <OfflineReason />}
      </Stack>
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
  sheet: { flexGrow: 0, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  content: { paddingHorizontal: space.l, paddingTop: space.xl },
});
