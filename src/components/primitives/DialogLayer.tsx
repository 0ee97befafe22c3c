import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, BackHandler, Keyboard, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../contexts/display/announcer';

export interface DialogLayerProps {
  title: string;
  onRequestClose(): void;
  children: ReactNode;
}

/** A plain view over the screens. A native Modal can freeze iOS when a screen or a Modal changes under it. */
export function DialogLayer({ title, onRequestClose, children }: DialogLayerProps) {
  const [opacity] = useState(() => new Animated.Value(0));
  useAnnouncement(title);
  // Before a field of the dialog takes the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: 150, useNativeDriver: true }).start();
  }, [opacity]);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => listener.remove();
  }, [onRequestClose]);

  return (
    <Animated.View onAccessibilityEscape={onRequestClose} style={[StyleSheet.absoluteFill, { opacity }]}>
      {children}
    </Animated.View>
  );
}
