import { StyleSheet, useWindowDimensions } from 'react-native';
import { BareField, Problem, WITH_PUNCTUATION } from '../../components/primitives/Field';
import { Row, Stack } from '../../components/primitives/layout';
import { Hint, Text } from '../../components/primitives/Text';
import { TickRow } from '../../components/primitives/Toggle';
import { space } from '../../components/theme';
import type { FieldState } from '../../hooks/ui/useForm';
import { turnOfDayOf, weekdayAfter, weekdayName, type DayHours } from '../../types/rules/hours';
import { readClockTime, type Reader } from '../../types/rules/readers';

// With less room than this beside the day's name, the times go under it.
const TIMES_WIDTH = 176;

/** A closed day keeps its times, for when it is ticked again. */
interface TypedDay extends DayHours {
  isOpen: boolean;
}

export const toDayText = ({ isOpen, openTime, closeTime }: TypedDay) =>
  JSON.stringify({ isOpen, openTime, closeTime });
export const fromDayText = (text: string) => JSON.parse(text) as TypedDay;

export const readDay: Reader<DayHours | null> = (text) => {
  const typed = fromDayText(text);
  if (!typed.isOpen) return { value: null };
  const [opens, closes] = [readClockTime(typed.openTime), readClockTime(typed.closeTime)];
  if ('problem' in opens) return opens;
  if ('problem' in closes) return closes;
  return { value: { openTime: opens.value, closeTime: closes.value } };
};

export function DayRow({ weekday, value, problem, onValueChange }: FieldState & { weekday: number }) {
  const name = weekdayName(weekday);
  const { fontScale } = useWindowDimensions();
  const day = fromDayText(value);
  const change = (changes: Partial<TypedDay>) => onValueChange(toDayText({ ...day, ...changes }));
  const reading = readDay(value);
  const turn = turnOfDayOf('value' in reading ? reading.value : null);
  const time = (key: keyof DayHours, label: string) => (
    <BareField
      label={`${name} ${label}`}
      {...WITH_PUNCTUATION}
      selectTextOnFocus
      style={styles.time}
      value={day[key]}
      problem={problem}
      onValueChange={(text) => change({ [key]: text })}
    />
  );
  return (
    <Stack gap="xs">
      <Row wraps gap="s">
        <Stack style={styles.day}>
          <TickRow
            label={`Open on ${name}`}
            isOn={day.isOpen}
            isBoxFirst
            onValueChange={(isOpen) => change({ isOpen })}
          >
            <Text preset="strong">{name}</Text>
          </TickRow>
        </Stack>
        <Row gap="s" style={[styles.times, { flexBasis: TIMES_WIDTH * fontScale }]}>
          {day.isOpen ? (
            <>
              {time('openTime', 'opens')}
              <Hint>to</Hint>
              {time('closeTime', 'closes')}
            </>
          ) : (
            <Text color="muted">Closed</Text>
          )}
        </Row>
      </Row>
      <Problem label={name} problem={problem} />
      {!problem && turn !== '00:00' && (
        <Hint color="warning">{`Closes at ${turn} on ${weekdayName(weekdayAfter(weekday))}.`}</Hint>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, minWidth: 136 },
  times: { flexGrow: 1, flexShrink: 1, minHeight: 48 },
  time: { flex: 1, minWidth: 0, paddingHorizontal: space.xs, textAlign: 'center' },
});
