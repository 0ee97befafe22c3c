import { StyleSheet, Text, type TextStyle } from 'react-native';
import { Tap } from '../../../components/primitives/layout';
import { MAX_TEXT_SCALE } from './lanes';

export interface TileProps {
  label: string;
  top: number;
  height: number;
  fill: string;
  ink: string;
  above?: string;
  title: string;
  below?: string;
  linesBelow: number;
  onPress(): void;
}

/** A box in the diary, with a title between two smaller texts. */
export function Tile({ label, top, height, fill, ink, above, title, below, linesBelow, onPress }: TileProps) {
  const text = (words: string | undefined, style: TextStyle, lines = 1) =>
    words !== undefined && (
      <Text numberOfLines={lines} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[style, { color: ink }]}>
        {words}
      </Text>
    );
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, above ? styles.tall : styles.short, { top, height, backgroundColor: fill }]}
    >
      {text(above, styles.line)}
      {text(title, below ? styles.title : styles.onlyLine)}
      {text(below, styles.line, linesBelow)}
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    left: 2,
    right: 2,
    paddingHorizontal: 6,
    borderRadius: 6,
    overflow: 'hidden',
  },
  short: { justifyContent: 'center' },
  tall: { paddingTop: 4 },
  title: { fontSize: 13, lineHeight: 16, fontWeight: '700' },
  onlyLine: { fontSize: 12, lineHeight: 13, fontWeight: '700' },
  line: { fontSize: 12, lineHeight: 16 },
});
