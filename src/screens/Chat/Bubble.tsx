import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../components/primitives/layout';
import { Text } from '../../components/primitives/Text';
import { RADIUS, space, TARGET, useColors } from '../../components/theme';
import { withLinks } from './links';

const LOOKS = {
  theirs: { fill: 'surface', edge: 'line', ink: 'text', faintInk: 'muted' },
  erased: { fill: 'ground', edge: 'line', ink: 'muted', faintInk: 'muted' },
  own: { fill: 'turf', edge: 'turf', ink: 'onTurf', faintInk: 'onTurfMuted' },
  failed: { fill: 'dangerSoft', edge: 'danger', ink: 'text', faintInk: 'danger' },
} as const;

interface Props {
  look: keyof typeof LOOKS;
  author?: string;
  text: string;
  /** Its time, or how far it has come. */
  note: string;
}

export function Bubble({ look, author, text, note }: Props) {
  const colors = useColors();
  const { fill, edge, ink, faintInk } = LOOKS[look];
  return (
    <Stack style={[styles.bubble, { backgroundColor: colors[fill], borderColor: colors[edge] }]}>
      {author !== undefined && (
        <Text preset="label" color={look === 'erased' ? ink : 'accent'} numberOfLines={1}>
          {author}
        </Text>
      )}
      <Row wraps style={styles.words}>
        <Text color={ink} style={styles.text}>
          {withLinks(text)}
        </Text>
        <Text preset="small" color={faintInk} style={styles.note}>
          {note}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    minHeight: TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  words: { alignItems: 'flex-end', gap: 0, columnGap: space.s },
  text: { maxWidth: '100%' },
  note: { marginLeft: 'auto', fontWeight: '400' },
});
