import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET, useColors } from '../theme';
import { Icon } from './Icon';
import { Stack, Tap } from './layout';
import { Hint, Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  /** A radio is one of several, of which one is on. */
  role?: 'checkbox' | 'radio';
  isOn: boolean;
  isDisabled?: boolean;
  onValueChange(isOn: boolean): void;
}

/** A tick box whose whole row is the target. */
export function TickRow({
  label,
  hint,
  role = 'checkbox',
  isOn,
  isDisabled,
  onValueChange,
  isBoxFirst,
  children,
}: Props & { isBoxFirst?: boolean; children?: ReactNode }) {
  const colors = useColors();
  return (
    <Tap
      role={role}
      disabled={isDisabled}
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onValueChange(!isOn)}
      style={[styles.row, isBoxFirst && styles.reversed]}
    >
      {children}
      <View
        style={[
          styles.box,
          role === 'radio' && styles.round,
          isDisabled && styles.off,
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

export const Toggle = (props: Props & { hint: string }) => (
  <TickRow {...props}>
    <Stack grows>
      <Text preset="strong">{props.label}</Text>
      <Hint>{props.hint}</Hint>
    </Stack>
  </TickRow>
);

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    minWidth: TARGET,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  reversed: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
  round: { borderRadius: 14 },
  off: { opacity: 0.35 },
  box: {
    width: 28,
    height: 28,
    borderRadius: 7,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
