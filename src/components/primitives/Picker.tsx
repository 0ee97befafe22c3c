import { useMemo } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { RADIUS, space, useColors } from '../theme';
import { Labelled, useBoxStyle, type Labelling } from './Field';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { nameMenu } from './nameMenu';
import { SpokenPicker } from './SpokenPicker';
import { Hint, Text } from './Text';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

export const centreOptions = (centres: { id: string; name: string }[]): Option[] =>
  centres.map(({ id, name }) => ({ value: id, label: name }));

export interface Choosing {
  label: string;
  options: Option[];
  value: string;
  onValueChange(value: string): void;
}

type Props = Choosing & Labelling;

/** Wraps the dropdown, which has no roles of its own for screen readers. */
export function BarePicker({ label, problem, options, value, onValueChange }: Props) {
  const colors = useColors();
  // The dropdown writes into its items and resets when they change, so it gets a steady copy.
  const optionsJson = JSON.stringify(options);
  const data = useMemo(() => JSON.parse(optionsJson) as Option[], [optionsJson]);
  const chosen = options.find((option) => option.value === value);
  const name = `${label}: ${chosen?.label ?? 'choose'}`;
  return (
    <SpokenPicker name={name} label={label} options={options} value={value} onValueChange={onValueChange}>
      <Dropdown
        data={data}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(option: Option) => onValueChange(option.value)}
        placeholder="Choose"
        autoScroll={false}
        style={useBoxStyle(problem)}
        selectedTextProps={{ role: 'button', 'aria-label': name, numberOfLines: 1 }}
        selectedTextStyle={[styles.text, { color: colors.text }]}
        placeholderStyle={[styles.text, { color: colors.muted }]}
        containerStyle={[styles.menu, { backgroundColor: colors.surface, borderColor: colors.outline }]}
        activeColor={colors.accentSoft}
        flatListProps={{ role: 'group', 'aria-label': label }}
        renderRightIcon={() => <Icon name="down" color="muted" />}
        renderItem={(option: Option) => (
          <Row ref={(item) => nameMenu?.(item, label)} accessible role="button" style={styles.option}>
            <Stack grows>
              <Text>{option.label}</Text>
              {option.detail !== undefined && <Hint>{option.detail}</Hint>}
            </Stack>
            {option.value === value && <Icon name="check" color="accent" />}
          </Row>
        )}
      />
    </SpokenPicker>
  );
}

export const Picker = (props: Props) => (
  <Labelled {...props}>
    <BarePicker {...props} />
  </Labelled>
);

const styles = StyleSheet.create({
  text: { fontSize: 16, lineHeight: 46, textAlign: 'left' },
  menu: {
    borderRadius: RADIUS,
    borderWidth: 1,
    overflow: 'hidden',
    // On Android the dropdown adds the status bar's height, which an edge-to-edge window already counts.
    transform: [{ translateY: -(StatusBar.currentHeight ?? 0) }],
  },
  option: { minHeight: 48, paddingHorizontal: space.m, paddingVertical: space.s },
});
