import { StyleSheet, View } from 'react-native';
import { initialOf } from '../format';
import { Text } from '../primitives/Text';
import { useColors } from '../theme';

export function Avatar({ name }: { name: string }) {
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: useColors().accentSoft }]}>
      <Text preset="figure" color="accent" maxFontSizeMultiplier={1}>
        {initialOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
});
