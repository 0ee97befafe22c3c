// What starts out of view is drawn right after a screen's first frame.
import { useDeferredValue, type ReactNode } from 'react';

export const useIsFirstFrame = () => useDeferredValue(false, true);

export const BelowTheFold = ({ children }: { children: ReactNode }) => !useIsFirstFrame() && children;

/** How many items of a row or column to draw: those in view, and then all. */
export const useDrawnCount = (inView: number) => useDeferredValue(Infinity, inView);
