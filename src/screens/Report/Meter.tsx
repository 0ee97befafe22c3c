import { StyleSheet, View } from 'react-native';
import { useColors } from '../../components/theme';

/** Draws a share that the text beside it gives in figures. */
export function Meter({ part, whole }: { part: number; whole: number }) {
  const colors = useColors();
  const percent = whole > 0 ? Math.min(100, (100 * part) / whole) : 0;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.sunken }]}>
      <View style={{ width: `${percent}%`, backgroundColor: colors.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', flexDirection: 'row' },
});
