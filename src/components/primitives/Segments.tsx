import { StyleSheet, View } from 'react-native';
import { RADIUS, space, TARGET, useColors } from '../theme';
import { Tap } from './layout';
import type { Option } from './Picker';
import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: string;
  onValueChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends string>({ label, options, value, onValueChange }: Props<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.sunken }]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onValueChange(option.value)}
            style={[
              styles.segment,
              isChosen && { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
          >
            <Text preset="label" color={isChosen ? 'text' : 'muted'} style={styles.label}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { textAlign: 'center' },
});
