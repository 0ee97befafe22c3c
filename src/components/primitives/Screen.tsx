import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { NotificationBell } from '../notifications/NotificationBell';
import { column, space, useColors } from '../theme';
import { Banners } from './Banners';
import { IconButton } from './Button';
import { Row, Stack } from './layout';
import { Hint, Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** For a screen with nothing behind it. A tab never has a way back. */
  isFirst?: boolean;
  /** False for a screen that makes room for the keyboard by itself. */
  avoidsKeyboard?: boolean;
  /** Its header spans the window, above a body that does. */
  isWide?: boolean;
  logo?: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, banners and room for the keyboard. */
export function Screen({
  title,
  subtitle,
  isFirst = false,
  avoidsKeyboard = true,
  isWide = false,
  logo,
  action,
  children,
}: Props) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const hasBack = !isTab && !isFirst;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard && !isTab}
      style={[styles.screen, { backgroundColor: useColors().ground, paddingTop: insets.top }]}
    >
      <Row gap="xs" style={[!isWide && column, styles.header, hasBack && styles.headerWithBack]}>
        {hasBack && <IconButton icon="back" label="Back" onPress={navigation.goBack} />}
        {logo}
        <Stack grows>
          <Text preset="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {subtitle !== undefined && <Hint numberOfLines={1}>{subtitle}</Hint>}
        </Stack>
        {action}
        {isTab && <NotificationBell />}
      </Row>
      <Banners />
      {children}
    </KeyboardAvoidingView>
  );
}

/** The room that the home bar needs. Under a tab bar, that bar has already left it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Holds a screen's main action in reach of the thumb. */
export function Footer({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: colors.surface, borderColor: colors.line, paddingBottom: useBottomInset() },
      ]}
    >
      <Stack gap="s" style={[column, styles.footerContent]}>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { minHeight: 60, paddingVertical: space.s, paddingLeft: space.l, paddingRight: space.s },
  headerWithBack: { paddingLeft: space.xs },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: space.l, paddingVertical: space.m },
});
