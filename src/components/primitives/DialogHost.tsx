import { NavigationContext } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogContext, useShownDialog, type OpenDialog } from '../../contexts/display/dialog';
import { TapShield } from './TapShield';

function Hosted({ dialog }: { dialog: OpenDialog }) {
  useEffect(() => dialog.markGone, [dialog]);
  return (
    <NavigationContext value={dialog.opener}>
      <DialogContext value={dialog}>{dialog.content}</DialogContext>
    </NavigationContext>
  );
}

/** Draws the one open dialog above the screens, and the guard against double taps above both. */
export function DialogHost({ children }: { children: ReactNode }) {
  const { dialog } = useShownDialog();
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        accessibilityElementsHidden={dialog !== null}
        importantForAccessibility={dialog ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        {children}
      </View>
      {dialog && <Hosted key={dialog.key} dialog={dialog} />}
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
