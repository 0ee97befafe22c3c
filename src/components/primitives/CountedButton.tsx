import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props extends ComponentProps<typeof IconButton> {
  count: number;
  /** What the counted things are, as in "unread". */
  counted: string;
}

/** An icon with a badge that says how many things wait behind it. */
export function CountedButton({ count, counted, label, ...button }: Props) {
  const colors = useColors();
  return (
    <View>
      <IconButton {...button} label={count > 0 ? `${label}, ${count} ${counted}` : label} />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text preset="small" color="onAccent" maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    padding: 1,
    paddingHorizontal: 4,
    borderRadius: 10,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
