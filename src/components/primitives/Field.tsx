import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../contexts/display/announcer';
import type { FieldState } from '../../hooks/useForm';
import { RADIUS, space, useColors } from '../theme';
import { Stack } from './layout';
import { Hint, Text } from './Text';

export interface Labelling {
  label: string;
  hint?: string;
  problem?: string;
}

export function Labelled({ label, hint, problem, children }: Labelling & { children: ReactNode }) {
  useAnnouncement(problem && `${label}: ${problem}`);
  return (
    <Stack gap="xs">
      <Text preset="label">{label}</Text>
      {children}
      {problem ? (
        <Text preset="caption" color="danger" role="alert">
          {problem}
        </Text>
      ) : (
        hint !== undefined && <Hint>{hint}</Hint>
      )}
    </Stack>
  );
}

export function useBoxStyle(problem: string | undefined) {
  const colors = useColors();
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: problem ? colors.danger : colors.outline },
  ];
}

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

type Props = Labelling & FieldState & Omit<TextInputProps, keyof FieldState>;

export function Field({ label, hint, problem, onValueChange, style, ...input }: Props) {
  const colors = useColors();
  return (
    <Labelled label={label} hint={hint} problem={problem}>
      <TextInput
        aria-label={label}
        onChangeText={onValueChange}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        style={[
          useBoxStyle(problem),
          styles.input,
          input.multiline && styles.lines,
          { color: colors.text, outlineColor: colors.accent },
          style,
        ]}
        {...input}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, borderWidth: 1, borderRadius: RADIUS, paddingHorizontal: space.m },
  input: { fontSize: 16 },
  lines: { minHeight: 96, paddingVertical: space.m, textAlignVertical: 'top' },
});
