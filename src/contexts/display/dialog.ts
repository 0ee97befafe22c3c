import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { create } from 'zustand';

export interface OpenDialog {
  key: number;
  content: ReactNode;
  /** The navigation of the screen that opened it. */
  opener: NavigationProp<ParamListBase>;
  /** Settles once the host has taken it off the screen. */
  gone: Promise<void>;
  markGone(): void;
}

export const useShownDialog = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

let lastKey = 0;

export function showDialog(content: ReactNode, opener: OpenDialog['opener']) {
  let markGone = () => {};
  const gone = new Promise<void>((resolve) => (markGone = resolve));
  const dialog: OpenDialog = { key: ++lastKey, content, opener, gone, markGone };
  useShownDialog.setState({ dialog });
  return dialog;
}

export const isShown = (dialog: OpenDialog) => useShownDialog.getState().dialog === dialog;

export function closeDialog(dialog: OpenDialog) {
  if (isShown(dialog)) useShownDialog.setState({ dialog: null });
}

export const DialogContext = createContext<OpenDialog | null>(null);

export function useEnclosingDialog() {
  const dialog = use(DialogContext);
  if (!dialog) throw new Error('A dialog is opened with useDialog');
  return dialog;
}

/** Opens a dialog on behalf of the whole screen. */
export const ScreenDialogContext = createContext<((content: ReactNode) => void) | null>(null);
