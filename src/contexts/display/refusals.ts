// Whatever tells the user "no" must be seen and heard, wherever on a long form it stands.
import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';
import { announce } from './announcer';
import { DialogContext, useShownDialog } from './dialog';
import { useIsInView } from './InView';

/** Provided by what scrolls. */
export const RevealContext = createContext<((refusal: View) => void) | null>(null);

const standing = new Set<() => void>();

/** For a form that is sent again with its faults, which changes nothing on the screen. */
export const repeatRefusals = () => standing.forEach((repeat) => repeat());

/** Speaks a refusal when it appears or changes, and brings the view that is given the ref into sight. */
export function useRefusal(message: string | undefined) {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  const dialog = use(DialogContext);
  const isInView = useIsInView();
  const present = useEffectEvent((words: string) => {
    announce(words);
    if (view.current) reveal?.(view.current);
  });
  const isOnTop = useEffectEvent(() => isInView && dialog === useShownDialog.getState().dialog);
  useEffect(() => {
    if (!message) return;
    present(message);
    const repeat = () => isOnTop() && present(message);
    standing.add(repeat);
    return () => void standing.delete(repeat);
  }, [message]);
  return view;
}
