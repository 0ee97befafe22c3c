// What lies behind and beside the diary's entries.
import { StyleSheet, View } from 'react-native';
import { LateMark } from '../../../components/booking/LateMark';
import { Text } from '../../../components/primitives/Text';
import { space, useColors } from '../../../components/theme';
import { useNow } from '../../../hooks/ui/useNow';
import type { ReservationDay } from '../../../types/api/desk';
import { lengthOf, MAX_TEXT_SCALE, minutesInto, stretchOf, type Stretch } from './lanes';

interface Props {
  day: ReservationDay;
  scale: number;
}

interface RulingProps extends Props {
  gutter: number;
  isDrawn(hour: Stretch): boolean;
}

/** The hours with their lines, and the opening hours as the lighter ground. */
export function Ruling({ day, scale, gutter, isDrawn }: RulingProps) {
  const colors = useColors();
  const hours = day.marks.slice(0, -1).map((mark) => {
    const from = minutesInto(day, Date.parse(mark.startAt));
    return { mark, from, to: from + 60 };
  });
  const open = day.hours && stretchOf(day, day.hours);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {open && (
        <View
          style={[
            styles.across,
            {
              left: gutter,
              top: open.from * scale,
              height: (open.to - open.from) * scale,
              backgroundColor: colors.surface,
            },
          ]}
        />
      )}
      {hours.filter(isDrawn).map(({ mark, from }) => (
        <View
          key={mark.startAt}
          style={[styles.across, styles.hour, { top: from * scale, borderColor: colors.line }]}
        >
          <Text preset="figure" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {mark.localStart}
          </Text>
          <LateMark times={mark} openingDay={day.date} />
        </View>
      ))}
    </View>
  );
}

export function NowLine({ day, scale }: Props) {
  const { danger } = useColors();
  const minute = minutesInto(day, useNow());
  if (minute < 0 || minute > lengthOf(day)) return null;
  return (
    <View
      accessible
      role="img"
      aria-label="Now"
      style={[styles.across, styles.now, { top: minute * scale - 1, backgroundColor: danger }]}
    />
  );
}

const styles = StyleSheet.create({
  across: { position: 'absolute', left: 0, right: 0 },
  hour: { borderTopWidth: 1, paddingLeft: space.s },
  now: { height: 2, pointerEvents: 'none' },
});
