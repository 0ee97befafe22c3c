import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

const IsDark = createContext(false);

/** Listens to the system once. With `useColorScheme` in every text, each would add a listener of its own. */
export function ColorSchemeProvider({ children }: { children: ReactNode }) {
  return <IsDark value={useColorScheme() === 'dark'}>{children}</IsDark>;
}

export const useIsDark = () => use(IsDark);
