import { StyleSheet } from 'react-native';
import { RADIUS, space, TARGET, useColors } from '../theme';
import { Icon } from './Icon';
import { Row, Tap } from './layout';
import type { Option } from './Picker';
import { Text } from './Text';

interface Props {
  label: string;
  options: Option[];
  values: string[];
  onValuesChange(values: string[]): unknown;
}

/** Chooses any number of a few options. The chosen values come in the options' order. */
export function Chips({ label, options, values, onValuesChange }: Props) {
  const colors = useColors();
  const toggle = (tapped: string) =>
    onValuesChange(
      options.map(({ value }) => value).filter((value) => values.includes(value) !== (value === tapped)),
    );
  return (
    <Row role="group" aria-label={label} gap="s" wraps>
      {options.map((option) => {
        const isOn = values.includes(option.value);
        return (
          <Tap
            key={option.value}
            role="checkbox"
            aria-checked={isOn}
            aria-label={option.label}
            onPress={() => toggle(option.value)}
            style={[
              styles.chip,
              isOn
                ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
                : { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
          >
            <Icon name={isOn ? 'check' : 'plus'} color={isOn ? 'accent' : 'muted'} size={16} />
            <Text preset="label" color={isOn ? 'accent' : 'text'} style={styles.label}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
