import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Follows the keyboard frame by frame. It must be a direct child of its `Screen`, which it measures from. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  // The keyboard covers the home bar, so the room left for that may slide under it.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
