import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useDeferredValue, type ReactNode } from 'react';

const InView = createContext(true);

/** A screen learns that it was left only after the next one is drawn, so that it cannot hold that one up. */
export function InViewProvider({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const wasFocused = useDeferredValue(isFocused);
  return <InView value={isFocused || wasFocused}>{children}</InView>;
}

export const useIsInView = () => use(InView);
