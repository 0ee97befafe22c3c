import { memo, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { dateParts, formatDate } from '../../types/wording/phrases';
import { column, RADIUS, space, useColors } from '../theme';
import { useDrawnCount } from './firstFrame';
import { Tap } from './layout';
import { Text } from './Text';

const DAY_WIDTH = 54;
const STEP = DAY_WIDTH + space.s;
export const ANY_DAY = 'any';

interface Props {
  /** May start with `ANY_DAY`. */
  dates: string[];
  /** Those of the dates on which the centre does not open. */
  closed?: string[];
  value: string | undefined;
  onValueChange(date: string): void;
}

const Day = memo(function Day({
  date,
  isChosen,
  isClosed,
  onValueChange,
}: {
  date: string;
  isChosen: boolean;
  isClosed?: boolean;
  onValueChange: Props['onValueChange'];
}) {
  const colors = useColors();
  const isAny = date === ANY_DAY;
  const { weekday, day } = isAny ? { weekday: 'Any', day: 'day' } : dateParts(date);
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      aria-label={isAny ? 'Any day' : `${formatDate(date)}${isClosed ? ', closed' : ''}`}
      onPress={() => onValueChange(date)}
      style={[
        styles.day,
        {
          backgroundColor: isChosen ? colors.accent : isClosed ? colors.ground : colors.surface,
          borderColor: isChosen ? colors.accent : colors.line,
        },
      ]}
    >
      <Text preset="small" color={isChosen ? 'onAccent' : 'muted'} maxFontSizeMultiplier={1.4}>
        {weekday}
      </Text>
      <Text
        preset="heading"
        color={isChosen ? 'onAccent' : isClosed ? 'muted' : 'text'}
        maxFontSizeMultiplier={1.4}
        style={isClosed && styles.closed}
      >
        {day}
      </Text>
    </Tap>
  );
});

export function DateStrip({ dates, closed, value, onValueChange }: Props) {
  const strip = useRef<ScrollView>(null);
  const daysBefore = Math.max(0, dates.indexOf(value ?? '') - 1);
  const drawn = useDrawnCount(daysBefore + Math.ceil(useWindowDimensions().width / STEP));
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      style={[column, styles.strip]}
      contentContainerStyle={[styles.days, { width: dates.length * STEP - space.s + 2 * space.l }]}
      onContentSizeChange={() => strip.current?.scrollTo({ x: daysBefore * STEP, animated: false })}
    >
      {dates.slice(0, drawn).map((date) => (
        <Day
          key={date}
          date={date}
          isChosen={date === value}
          isClosed={closed?.includes(date)}
          onValueChange={onValueChange}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  days: { paddingHorizontal: space.l, paddingVertical: space.s, gap: space.s },
  closed: { textDecorationLine: 'line-through' },
  day: { width: DAY_WIDTH, paddingVertical: 6, borderRadius: RADIUS, borderWidth: 1, alignItems: 'center' },
});
