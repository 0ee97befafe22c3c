import type { Ref } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type ViewProps } from 'react-native';
import { claimTap } from '../../contexts/display/lastTap';
import { RADIUS, space, useColors } from '../theme';

interface BoxProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  grows?: boolean;
}

export const Stack = ({ gap, grows, style, ...props }: BoxProps) => (
  <View style={[gap && { gap: space[gap] }, grows && styles.grows, style]} {...props} />
);

export const Row = ({ gap = 'm', wraps, style, ...props }: BoxProps & { wraps?: boolean }) => (
  <Stack gap={gap} style={[styles.row, wraps && styles.wraps, style]} {...props} />
);

interface TapProps extends Omit<PressableProps, 'style'>, Pick<ViewProps, 'style'> {
  /** Quick taps each count, as on a stepper. So they do on anything but a button. */
  repeats?: boolean;
}

/** Anything that can be tapped: it has a role, dims while pressed, and takes a double tap as one. */
export function Tap({ style, role = 'button', repeats = role !== 'button', onPress, ...props }: TapProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => (repeats || claimTap(event)) && onPress?.(event)}
      {...props}
    />
  );
}

export function Card({ onPress, style, ...props }: ViewProps & { onPress?(): void }) {
  const colors = useColors();
  const look = [styles.card, { backgroundColor: colors.surface, borderColor: colors.line }, style];
  return onPress ? <Tap onPress={onPress} style={look} {...props} /> : <View style={look} {...props} />;
}

export const Divider = () => <View style={[styles.divider, { backgroundColor: useColors().line }]} />;

const styles = StyleSheet.create({
  grows: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  pressed: { opacity: 0.6 },
  card: { borderRadius: RADIUS, borderWidth: 1, padding: space.l, gap: space.m },
  divider: { height: 1 },
});
