import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOffline } from '../../contexts/network/connectivity';
import { RADIUS, space, TARGET, useColors, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './layout';
import { useOfflineWords } from './offlineWords';
import { Text } from './Text';

const PRESETS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'accentSoft', ink: 'accent' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
  quiet: { fill: undefined, ink: 'accent' },
  muted: { fill: undefined, ink: 'muted' },
  quietDanger: { fill: undefined, ink: 'danger' },
} satisfies Record<string, { fill?: ColorName; ink: ColorName }>;

interface Pressing {
  onPress(): void;
  /** It changes something on the server, or leads only to that, so it is disabled offline. */
  writes?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Quick taps each count, as on a stepper. */
  repeats?: boolean;
}

function usePressing({ onPress, writes = false, isBusy = false, isDisabled = false, repeats }: Pressing) {
  const isCutOff = useIsOffline() && writes;
  const words = useOfflineWords();
  const isOff = isDisabled || isCutOff;
  const tap = {
    onPress,
    repeats,
    disabled: isOff || isBusy,
    'aria-busy': isBusy,
    accessibilityHint: isCutOff ? words.disabled : undefined,
  };
  return { isOff, tap };
}

interface ButtonProps extends Pressing {
  label: string;
  /** For screen readers, where the label alone does not say what it acts on. */
  fullLabel?: string;
  preset?: keyof typeof PRESETS;
  icon?: IconName;
  isCompact?: boolean;
  /** Fits beside a name in a list, with its label on two lines if need be. */
  isSmall?: boolean;
}

export function Button({
  label,
  fullLabel,
  preset = 'primary',
  icon,
  isCompact,
  isSmall,
  ...pressing
}: ButtonProps) {
  const colors = useColors();
  const { isOff, tap } = usePressing(pressing);
  const { fill, ink } = PRESETS[preset];
  const color = isOff ? 'muted' : ink;
  return (
    <Tap
      {...tap}
      aria-label={fullLabel ?? label}
      style={[
        styles.button,
        isCompact && styles.compact,
        isSmall && styles.small,
        fill && { backgroundColor: colors[isOff ? 'sunken' : fill] },
      ]}
    >
      {pressing.isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <Text
        preset={isSmall ? 'label' : 'strong'}
        color={color}
        maxFontSizeMultiplier={isSmall ? 1.3 : 2}
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends Pressing {
  icon: IconName;
  label: string;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({ icon, label, color = 'text', isFilled, ...pressing }: IconButtonProps) {
  const colors = useColors();
  const { isOff, tap } = usePressing(pressing);
  return (
    <Tap {...tap} aria-label={label} style={[styles.icon, isOff && styles.off]}>
      {pressing.isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} size={24} isFilled={isFilled} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    borderRadius: RADIUS,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  compact: { minHeight: TARGET },
  small: { minHeight: TARGET, maxWidth: 124, paddingHorizontal: space.m, paddingVertical: 2 },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  off: { opacity: 0.35 },
});
