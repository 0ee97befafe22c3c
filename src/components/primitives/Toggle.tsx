import { StyleSheet, View } from 'react-native';
import { space, TARGET, useColors } from '../theme';
import { Icon } from './Icon';
import { Stack, Tap } from './layout';
import { Hint, Text } from './Text';

interface Props {
  label: string;
  hint: string;
  isOn: boolean;
  onValueChange(isOn: boolean): void;
}

/** A tick box whose whole row is the target. */
export function Toggle({ label, hint, isOn, onValueChange }: Props) {
  const colors = useColors();
  return (
    <Tap
      role="checkbox"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onValueChange(!isOn)}
      style={styles.row}
    >
      <Stack grows>
        <Text preset="strong">{label}</Text>
        <Hint>{hint}</Hint>
      </Stack>
      <View
        style={[
          styles.box,
          isOn
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { borderColor: colors.outline },
        ]}
      >
        {isOn && <Icon name="check" color="onAccent" size={18} />}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.m },
  box: {
    width: 28,
    height: 28,
    borderRadius: 7,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
