import { StyleSheet, View } from 'react-native';
import { useColors, type ColorName } from '../theme';

/** The chalk lines of a pitch, drawn to fill the parent. */
export function PitchLines({ color = 'turfLine', inset = 10 }: { color?: ColorName; inset?: number }) {
  const chalk = { borderColor: useColors()[color] };
  return (
    <View aria-hidden style={[styles.pitch, chalk, { margin: inset }]}>
      <View style={[styles.ring, styles.goal, styles.leftGoal, chalk]} />
      <View style={[styles.ring, styles.goal, styles.rightGoal, chalk]} />
      <View style={[styles.halfway, chalk]} />
      <View style={[styles.ring, styles.centre, chalk]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: 6,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ring: { position: 'absolute', aspectRatio: 1, borderWidth: 2, borderRadius: 999 },
  centre: { height: '36%' },
  goal: { height: '60%' },
  leftGoal: { left: 0, transform: [{ translateX: '-50%' }] },
  rightGoal: { right: 0, transform: [{ translateX: '50%' }] },
  halfway: { height: '100%', borderLeftWidth: 2 },
});
