import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '../../contexts/display/announcer';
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
    announce(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.host]}>
      <View role="status" style={{ marginBottom: bottom + ABOVE_BARS }}>
        {toast && (
          <View style={[styles.toast, { backgroundColor: colors.text }]}>
            <Text preset="label" color="ground">
              {toast.message}
            </Text>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: {
    paddingHorizontal: space.l,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  toast: { borderRadius: RADIUS, paddingHorizontal: space.l, paddingVertical: space.m },
});
