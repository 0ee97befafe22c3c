import { useNavigation } from '@react-navigation/native';
import { use, useCallback, useEffect, useRef, type ReactNode } from 'react';
import {
  closeDialog,
  isShown,
  ScreenDialogContext,
  showDialog,
  useEnclosingDialog,
  type OpenDialog,
} from '../../contexts/display/dialog';
import { toastFailure } from '../../contexts/display/toast';

/**
 * Opens a dialog in the app's one host. It keeps the props that it was opened with, so its meaning never
 * changes. It closes when the caller unmounts or its screen is left.
 */
export function useDialog() {
  const navigation = useNavigation<OpenDialog['opener']>();
  const opened = useRef<OpenDialog>(undefined);
  useEffect(() => {
    const close = () => opened.current && closeDialog(opened.current);
    const stopListening = navigation.addListener('blur', close);
    return () => {
      stopListening();
      close();
    };
  }, [navigation]);

  return useCallback(
    (content: ReactNode) => {
      opened.current = showDialog(content, navigation);
    },
    [navigation],
  );
}

/** For a row, which its own sheet may take out of the list. The dialog stays until the screen is left. */
export function useScreenDialog() {
  const openDialog = use(ScreenDialogContext);
  if (!openDialog) throw new Error('A screen is drawn in screenLayout');
  return openDialog;
}

/** For a dialog's own work. A failure that comes after the user closed the dialog is shown as a toast. */
export function useDialogWork() {
  const dialog = useEnclosingDialog();
  return async <Reply>(work: Promise<Reply> | Reply) => {
    try {
      return await work;
    } catch (error) {
      if (!isShown(dialog)) toastFailure(error);
      throw error;
    }
  };
}

/** Success closes the dialog, and `onDone` runs after it has gone, unless the user has left the screen. */
export function useFinishDialog<Reply>(onDone?: (reply: Reply) => void) {
  const dialog = useEnclosingDialog();
  const watch = useDialogWork();
  return async (work: Promise<Reply> | Reply) => {
    const reply = await watch(work);
    closeDialog(dialog);
    await dialog.gone;
    if (dialog.opener.isFocused()) onDone?.(reply);
  };
}
