import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { Hint, Text } from '../../components/primitives/Text';
import { RADIUS, useColors } from '../../components/theme';
import { announce } from '../../contexts/display/announcer';
import { MAX_GUESTS } from '../../types/rules/limits';
import { plural } from '../../types/wording/phrases';

interface Props {
  count: number;
  onValueChange(count: number): void;
  /** How many guests the match has places for. */
  room?: number;
}

export function GuestStepper({ count, onValueChange, room = Infinity }: Props) {
  function step(by: number) {
    announce(plural(count + by, 'guest'));
    onValueChange(count + by);
  }
  return (
    <Row>
      <Stack grows>
        <Text preset="strong">Your guests</Text>
        <Hint>{count < room ? 'They need no account.' : 'No place is free for another.'}</Hint>
      </Stack>
      <Row gap="xs" style={[styles.stepper, { borderColor: useColors().outline }]}>
        <IconButton
          icon="minus"
          label="One guest fewer"
          writes
          isDisabled={count === 0}
          repeats
          onPress={() => step(-1)}
        />
        <Text preset="heading" role="status" aria-label={plural(count, 'guest')} style={styles.count}>
          {count}
        </Text>
        <IconButton
          icon="plus"
          label="One guest more"
          writes
          isDisabled={count >= Math.min(room, MAX_GUESTS)}
          repeats
          onPress={() => step(1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderWidth: 1, borderRadius: RADIUS },
  count: { minWidth: 16, textAlign: 'center' },
});
