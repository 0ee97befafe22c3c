import type { View } from 'react-native';

/** A phone's screen reader needs no name for the window that a menu opens in. */
export const nameMenu: ((item: View | null, label: string) => void) | undefined = undefined;
