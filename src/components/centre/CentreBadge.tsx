import { StyleSheet, View } from 'react-native';
import { initialsOf } from '../format';
import { Text } from '../primitives/Text';
import { KITS, RADIUS, useColors } from '../theme';

const SIZE = 60;

const pick = <Item,>(items: readonly Item[], seed: string) =>
  items[[...seed].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0) % items.length];

/** A centre has no photo, so it wears a kit, always the same one, with its initials on it. */
export function CentreBadge({ id, name }: { id: string; name: string }) {
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: pick(KITS, id) }]}>
      <View style={[styles.mark, pick(MARKS, id), { backgroundColor: useColors().onTurf }]} />
      <Text preset="title" color="onTurf" maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  mark: { position: 'absolute', opacity: 0.16 },
  sash: { width: SIZE / 3, height: SIZE * 2, transform: [{ rotate: '45deg' }] },
  half: { left: 0, width: SIZE / 2, height: SIZE },
  hoop: { width: SIZE, height: SIZE / 2.5 },
  stripe: { width: SIZE / 3, height: SIZE },
  disc: { width: SIZE * 0.8, height: SIZE * 0.8, borderRadius: SIZE },
});

const MARKS = [styles.sash, styles.half, styles.hoop, styles.stripe, styles.disc];
