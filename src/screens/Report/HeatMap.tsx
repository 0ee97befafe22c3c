import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatHour } from '../../components/format';
import { Card } from '../../components/primitives/layout';
import { Hint, Text } from '../../components/primitives/Text';
import { useColors, type ColorName, type Colors } from '../../components/theme';
import type { HeatCell } from '../../types/api/report';
import { weekdayName, WEEKDAYS } from '../../types/rules/hours';
import { percentSold } from './usage';

/** The steps leave out the middle tones, on which neither ink can be read. */
function shadeOf(percent: number, colors: Colors): { fill: string; ink: ColorName } {
  if (percent === 0) return { fill: colors.ground, ink: 'muted' };
  if (percent < 25) return { fill: `${colors.accent}24`, ink: 'text' };
  if (percent < 50) return { fill: `${colors.accent}48`, ink: 'text' };
  if (percent < 75) return { fill: `${colors.accent}70`, ink: 'text' };
  return { fill: colors.accent, ink: 'onAccent' };
}

function Cell({ when, cell }: { when: string; cell: HeatCell | undefined }) {
  const percent = cell && percentSold(cell);
  const { fill, ink } = shadeOf(percent ?? 0, useColors());
  const [shown, spoken] =
    percent !== undefined
      ? [percent, `${percent}% sold`]
      : cell
        ? ['+', 'booked while closed']
        : ['–', 'closed'];
  return (
    <View
      accessible
      role="cell"
      aria-label={`${when}, ${spoken}`}
      style={[styles.cell, cell && { backgroundColor: fill }]}
    >
      <Text preset="small" color={ink} maxFontSizeMultiplier={1.3}>
        {shown}
      </Text>
    </View>
  );
}

const Header = ({ of, label }: { of: 'row' | 'column'; label: string }) => (
  <View role={`${of}header`} style={[styles.cell, (of === 'row' || label === 'Hour') && styles.hour]}>
    <Text preset="small" color="muted" maxFontSizeMultiplier={1.2}>
      {label}
    </Text>
  </View>
);

export const HeatMap = memo(function HeatMap({ cells }: { cells: HeatCell[] }) {
  const hours = [...new Set(cells.map(({ hour }) => hour))].sort((a, b) => a - b);
  const hasExtras = cells.some(({ openMinutes }) => openMinutes === 0);
  return (
    <Card>
      <View role="table" aria-label="Hours sold by weekday" style={styles.table}>
        <View role="row" style={styles.row}>
          <Header of="column" label="Hour" />
          {WEEKDAYS.map((weekday) => (
            <Header key={weekday} of="column" label={weekdayName(weekday).slice(0, 3)} />
          ))}
        </View>
        {hours.map((hour) => (
          <View key={hour} role="row" style={styles.row}>
            <Header of="row" label={formatHour(hour)} />
            {WEEKDAYS.map((weekday) => (
              <Cell
                key={weekday}
                when={`${weekdayName(weekday)}${hour < 24 ? '' : ' night'} ${formatHour(hour)}`}
                cell={cells.find((cell) => cell.weekday === weekday && cell.hour === hour)}
              />
            ))}
          </View>
        ))}
      </View>
      <Hint>
        The percentage of each open hour that was sold.
        {hasExtras && ' A + marks bookings while closed.'}
      </Hint>
    </Card>
  );
});

const styles = StyleSheet.create({
  table: { gap: 2 },
  row: { flexDirection: 'row', gap: 2 },
  cell: { flex: 1, minHeight: 28, borderRadius: 4, alignItems: 'center', justifyContent: 'center' },
  hour: { flexGrow: 0, flexBasis: 44, alignItems: 'flex-start' },
});
