import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useRefusal } from '../../contexts/display/refusals';
import type { FieldState } from '../../hooks/ui/useForm';
import { RADIUS, space, useColors } from '../theme';
import { Stack } from './layout';
import { Hint, Text } from './Text';

export interface Labelling {
  label: string;
  hint?: string;
  problem?: string;
}

export function Problem({ label, problem }: Labelling) {
  const ref = useRefusal(problem && `${label}: ${problem}`);
  if (!problem) return null;
  return (
    <Stack ref={ref} collapsable={false}>
      <Text preset="caption" color="danger" role="alert">
        {problem}
      </Text>
    </Stack>
  );
}

export function Labelled({ label, hint, problem, children }: Labelling & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text preset="label">{label}</Text>
      {children}
      <Problem label={label} problem={problem} />
      {!problem && hint !== undefined && <Hint>{hint}</Hint>}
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

// The number pads have no colon and no minus sign.
export const WITH_PUNCTUATION = {
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
} satisfies TextInputProps;

type Props = Labelling & FieldState & Omit<TextInputProps, keyof FieldState>;

/** The box alone. Its label is for screen readers. */
export function BareField({ label, problem, onValueChange, style, ...input }: Omit<Props, 'hint'>) {
  const colors = useColors();
  return (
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
  );
}

export const Field = ({ hint, ...props }: Props) => (
  <Labelled label={props.label} hint={hint} problem={props.problem}>
    <BareField {...props} />
  </Labelled>
);

const styles = StyleSheet.create({
  box: { minHeight: 48, borderWidth: 1, borderRadius: RADIUS, paddingHorizontal: space.m },
  input: { fontSize: 16 },
  lines: { minHeight: 96, paddingVertical: space.m, textAlignVertical: 'top' },
});
