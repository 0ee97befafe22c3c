import type { ReactNode } from 'react';

/** A browser's screen reader can use the dropdown's own menu. */
export const SpokenPicker = ({ children }: { children: ReactNode }) => children;
