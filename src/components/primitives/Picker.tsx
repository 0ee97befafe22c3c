import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { RADIUS, space, useColors } from '../theme';
import { Labelled, useBoxStyle, type Labelling } from './Field';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { nameMenu } from './nameMenu';
import { Text } from './Text';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export const centreOptions = (centres: { id: string; name: string }[]): Option[] =>
  centres.map(({ id, name }) => ({ value: id, label: name }));

interface Props extends Labelling {
  options: Option[];
  value: string;
  onValueChange(value: string): void;
}

/** Wraps the dropdown, which has no roles of its own for screen readers. */
export function BarePicker({ label, problem, options, value, onValueChange }: Props) {
  const colors = useColors();
  // The dropdown writes into its items and resets when they change, so it gets a steady copy.
  const optionsJson = JSON.stringify(options);
  const data = useMemo(() => JSON.parse(optionsJson) as Option[], [optionsJson]);
  const chosen = options.find((option) => option.value === value);
  return (
    <Dropdown
      data={data}
      labelField="label"
      valueField="value"
      value={value}
      onChange={(option: Option) => onValueChange(option.value)}
      placeholder="Choose"
      autoScroll={false}
      style={useBoxStyle(problem)}
      selectedTextProps={{
        role: 'button',
        'aria-label': `${label}: ${chosen?.label ?? 'choose'}`,
        numberOfLines: 1,
      }}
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
          </Stack>
          {option.value === value && <Icon name="check" color="accent" />}
        </Row>
      )}
    />
  );
}

export const Picker = (props: Props) => (
  <Labelled {...props}>
    <BarePicker {...props} />
  </Labelled>
);

const styles = StyleSheet.create({
  text: { fontSize: 16, lineHeight: 46, textAlign: 'left' },
  menu: { borderRadius: RADIUS, borderWidth: 1, overflow: 'hidden' },
  option: { minHeight: 48, paddingHorizontal: space.m, paddingVertical: space.s },
});
