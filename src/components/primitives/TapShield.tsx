import { View } from 'react-native';
import { TAP_SLOP, useLastTap } from '../../contexts/display/lastTap';

/** Covers the spot of the last tap, so that a double tap cannot press whatever has appeared there since. */
export function TapShield() {
  const { spot } = useLastTap();
  if (!spot) return null;
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={{
        position: 'absolute',
        left: spot.x - TAP_SLOP,
        top: spot.y - TAP_SLOP,
        width: 2 * TAP_SLOP,
        height: 2 * TAP_SLOP,
      }}
    />
  );
}
