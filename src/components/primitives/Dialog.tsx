import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import type { Failure } from '../../types/failure';
import { column, space, useColors } from '../theme';
import { Button } from './Button';
import { Stack } from './layout';
import { FailureNotice, OfflineReason } from './Notice';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  closeLabel: string;
  isDestructive?: boolean;
  /** Confirming needs no server. */
  isLocal?: boolean;
  onClose(): void;
  children?: ReactNode;
}

interface Submission {
  submit(): void;
  isBusy: boolean;
  failure: Failure | undefined;
}

/** A sheet that asks one question. It is open for as long as it is rendered. */
export function Dialog({ submission, ...props }: DialogProps & { submission: Submission }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const close = () => !submission.isBusy && props.onClose();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[column, styles.sheet, { backgroundColor: colors.surface }]}
        >
          <Stack gap="m" style={[styles.content, { paddingBottom: space.l + insets.bottom }]}>
            <Text preset="title" role="heading" aria-level={2}>
              {props.title}
            </Text>
            <Text color="muted">{props.message}</Text>
            {props.children}
            <FailureNotice failure={submission.failure} />
            <Stack gap="xs">
              <Button
                preset={props.isDestructive ? 'danger' : 'primary'}
                label={props.confirmLabel}
                writes={!props.isLocal}
                isBusy={submission.isBusy}
                onPress={submission.submit}
              />
              {!props.isLocal && <OfflineReason />}
              <Button
                preset="quiet"
                label={props.closeLabel}
                isDisabled={submission.isBusy}
                onPress={close}
              />
            </Stack>
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A dialog with nothing to type. It closes once `onConfirm` has succeeded. */
export function ConfirmDialog({ onConfirm, ...props }: DialogProps & { onConfirm(): Promise<unknown> }) {
  const { run, isBusy, failure } = useAction();
  return (
    <Dialog
      {...props}
      submission={{ isBusy, failure, submit: () => run(() => onConfirm().then(props.onClose)) }}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexGrow: 0, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  content: { paddingHorizontal: space.l, paddingTop: space.xl },
});
