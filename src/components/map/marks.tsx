import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';
import { RADIUS, space, useColors } from '../theme';
import { PIN, type Size } from './geometry';
import type { Pin } from './pins';

export const HERE_DOT: Size = { width: 20, height: 20 };
export const HERE_LABEL = 'You are here';

const STEM_HEIGHT = 12;

export function PinMark({ pin: { label, isChosen } }: { pin: Pin }) {
  const colors = useColors();
  const fill = isChosen ? colors.accent : colors.surface;
  return (
    // A map measures a marker by its first native child, so this one must not be flattened away.
    <View collapsable={false} style={styles.pin}>
      <View style={[styles.plate, { backgroundColor: fill, borderColor: colors.accent }]}>
        <Text
          preset="label"
          color={isChosen ? 'onAccent' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </View>
      <View style={[styles.stem, { borderTopColor: colors.accent }]} />
    </View>
  );
}

export function HereMark() {
  const colors = useColors();
  return <View style={[styles.dot, { backgroundColor: colors.text, borderColor: colors.surface }]} />;
}

const styles = StyleSheet.create({
  pin: { ...PIN, alignItems: 'center' },
  plate: {
    height: PIN.height - STEM_HEIGHT,
    maxWidth: PIN.width - space.xs,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: RADIUS,
    borderWidth: 2,
  },
  stem: {
    borderTopWidth: STEM_HEIGHT,
    borderLeftWidth: 7,
    borderRightWidth: 7,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  dot: { ...HERE_DOT, borderRadius: HERE_DOT.width / 2, borderWidth: 4 },
});
