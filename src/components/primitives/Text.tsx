import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { useFonts } from 'expo-font';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { DISPLAY_FONT, useColors, type ColorName } from '../theme';

/** True also if the font failed to load: the system face then stands in. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts({ [DISPLAY_FONT]: BarlowCondensed_600SemiBold });
  return isLoaded || error !== null;
}

const presets = StyleSheet.create({
  display: { fontFamily: DISPLAY_FONT, fontSize: 44, lineHeight: 50 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 22, lineHeight: 27 },
  figure: { fontFamily: DISPLAY_FONT, fontSize: 19, lineHeight: 23 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

interface Props extends TextProps {
  preset?: keyof typeof presets;
  color?: ColorName;
}

export function Text({ preset = 'body', color = 'text', style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[presets[preset], { color: colors[color] }, style]}
      {...props}
    />
  );
}

export const Heading = ({ children }: { children: string }) => (
  <Text preset="heading" role="heading" aria-level={2}>
    {children}
  </Text>
);

export const Hint = (props: Props) => <Text preset="caption" color="muted" {...props} />;
