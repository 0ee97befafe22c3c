import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../../contexts/display/toast';
import { RADIUS, space, useColors } from '../theme';
import { Text } from './Text';

const SHOWN_MS = 3500;
const ABOVE_BARS = 88;

export function ToastHost() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { toast } = useToast();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom: bottom + ABOVE_BARS }]}>
      {toast && (
        <View style={[styles.toast, { backgroundColor: colors.text }]}>
          <Text preset="label" color="ground">
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.l, right: space.l, alignItems: 'center', pointerEvents: 'none' },
  toast: { borderRadius: RADIUS, paddingHorizontal: space.l, paddingVertical: space.m },
});
