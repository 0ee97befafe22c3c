import { useDeferredValue, type ReactNode } from 'react';

/** What starts out of view is drawn right after the screen's first frame. */
export const BelowTheFold = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;
