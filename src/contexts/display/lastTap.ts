import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 500;
/** How far from the first tap the second of a pair may land. */
export const TAP_SLOP = 24;

/** Where a finger has just pressed something, for as long as another tap there would be a double tap. */
export const useLastTap = create<{ spot: { x: number; y: number } | null }>(() => ({ spot: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Notes a press, and says whether it counts: the second of a double tap does not. */
export function claimTap(event: GestureResponderEvent | undefined) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no place.
  if (!x || !y) return true;
  const { spot } = useLastTap.getState();
  if (spot && Math.abs(spot.x - x) < TAP_SLOP && Math.abs(spot.y - y) < TAP_SLOP) return false;

  useLastTap.setState({ spot: { x, y } });
  clearTimeout(timer);
  timer = setTimeout(() => useLastTap.setState({ spot: null }), DOUBLE_TAP_MS);
  return true;
}
