import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { Hint, Text } from '../../components/primitives/Text';
import { RADIUS, useColors } from '../../components/theme';
import { MAX_GUESTS } from '../../types/limits';
import { plural } from '../../types/phrases';

interface Props {
  count: number;
  onValueChange(count: number): void;
  /** The count that is being saved. */
  saving?: number;
}

export function GuestStepper({ count, onValueChange, saving = count }: Props) {
  return (
    <Row>
      <Stack grows>
        <Text preset="strong">Your guests</Text>
        <Hint>They need no account.</Hint>
      </Stack>
      <Row gap="xs" style={[styles.stepper, { borderColor: useColors().outline }]}>
        <IconButton
          icon="minus"
          label="One guest fewer"
          writes
          isDisabled={count === 0}
          isBusy={saving < count}
          onPress={() => onValueChange(count - 1)}
        />
        <Text
          preset="heading"
          role="status"
          aria-label={plural(count, 'guest')}
          aria-live="polite"
          style={styles.count}
        >
          {count}
        </Text>
        <IconButton
          icon="plus"
          label="One guest more"
          writes
          isDisabled={count === MAX_GUESTS}
          isBusy={saving > count}
          onPress={() => onValueChange(count + 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderWidth: 1, borderRadius: RADIUS },
  count: { minWidth: 16, textAlign: 'center' },
});
