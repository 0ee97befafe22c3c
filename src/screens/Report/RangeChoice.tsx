import { StyleSheet } from 'react-native';
import { BareDatePicker } from '../../components/primitives/DatePicker';
import { Labelled } from '../../components/primitives/Field';
import { Row, Stack } from '../../components/primitives/layout';
import { Segments } from '../../components/primitives/Segments';
import { daysIn, daysUpTo, USUAL_REPORT_DAYS, type DateRange } from '../../types/rules/reports';

const LENGTHS = [
  { value: '1', label: 'Today' },
  { value: String(USUAL_REPORT_DAYS), label: `${USUAL_REPORT_DAYS} days` },
  { value: '30', label: '30 days' },
  { value: '365', label: 'Year' },
];
const ENDS = [
  ['from', 'From'],
  ['to', 'To'],
] as const;

interface Props {
  today: string;
  range: DateRange;
  onChange(range: DateRange): void;
}

export const RangeChoice = ({ today, range, onChange }: Props) => (
  <>
    <Segments
      label="Period up to today"
      options={LENGTHS}
      value={range.to === today ? String(daysIn(range)) : ''}
      onValueChange={(days) => onChange(daysUpTo(today, Number(days)))}
    />
    <Row wraps gap="s">
      {ENDS.map(([end, label]) => (
        <Stack key={end} style={styles.end}>
          <Labelled label={label}>
            <BareDatePicker
              label={label}
              value={range[end]}
              max="2099-12-31"
              onValueChange={(date) => onChange({ from: range.from, to: range.to, [end]: date })}
            />
          </Labelled>
        </Stack>
      ))}
    </Row>
  </>
);

const styles = StyleSheet.create({ end: { flexGrow: 1, flexBasis: 160 } });
