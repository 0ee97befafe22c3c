import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideSplash } from '../../contexts/display/splash';
import { useColors } from '../theme';

/** The frame of what takes the navigator's place, and so has no header. */
export function BareScreen({ children }: { children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(hideSplash, []);
  return (
    <ScrollView
      style={{ backgroundColor: useColors().ground }}
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
