import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialog, useFinishDialog } from '../../hooks/ui/useDialog';
import { TARGET } from '../theme';
import { Sheet } from './Dialog';
import { Icon } from './Icon';
import { Stack, Tap } from './layout';
import type { Choosing } from './Picker';
import { Text } from './Text';

function ChoiceSheet({ label, options, value, onValueChange }: Choosing) {
  const choose = useFinishDialog(onValueChange);
  return (
    <Sheet title={label} closeLabel="Close">
      <View role="radiogroup">
        {options.map((option) => (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => choose(option.value)}
            style={styles.option}
          >
            <Stack grows>
              <Text>{option.label}</Text>
            </Stack>
            {option.value === value && <Icon name="check" color="accent" />}
          </Tap>
        ))}
      </View>
    </Sheet>
  );
}

const ACTIVATE = [{ name: 'activate' }];

/**
 * The dropdown's menu is a single element to VoiceOver, and no prop changes that. So a screen reader's
 * double tap opens the same choices in a sheet, while a finger opens the menu.
 */
export function SpokenPicker({
  name,
  children,
  ...choosing
}: Choosing & { name: string; children: ReactNode }) {
  const openDialog = useDialog();
  const open = () => openDialog(<ChoiceSheet {...choosing} />);
  return (
    <View
      accessible
      role="button"
      aria-label={name}
      onAccessibilityTap={open}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={open}
    >
      <View importantForAccessibility="no-hide-descendants">{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center' },
});
