import { memo, useRef, useState } from 'react';
import { Animated, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOffline } from '../../contexts/network/connectivity';
import type { Schedule, Slot } from '../../types/api/schedule';
import { usePullToRefresh } from '../primitives/Content';
import { useDrawnCount } from '../primitives/firstFrame';
import { useBottomInset } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { column, MAX_WIDTH, space, useColors } from '../theme';
import { columnsOf } from './columns';
import { LateMark } from './LateMark';
import { NoSlots } from './NoSlots';
import { SlotCell } from './SlotCell';

const GAP = 6;
const LONG_NAME = 16;
const HOURS_WIDTH = 64;
/** The least that the title, the days and the pitches' names take. */
const HEADERS_HEIGHT = 210;
const MIN_CELL = { width: 82, height: 48 };

interface Props {
  schedule: Schedule;
  onPress(pitchId: string, slot: Slot): void;
}

function useCellSize(pitchCount: number) {
  const { width, height, fontScale } = useWindowDimensions();
  const scale = Math.min(1.5, Math.max(1, fontScale));
  const hoursWidth = HOURS_WIDTH * scale;
  const room = Math.min(width, MAX_WIDTH) - hoursWidth - space.l;
  const fitting = Math.max(1, Math.floor((room + GAP) / (MIN_CELL.width * scale + GAP)));
  // With more pitches than fit, part of the next one shows that the grid scrolls sideways.
  const cellWidth =
    pitchCount <= fitting ? (room + GAP) / pitchCount - GAP : (room + space.l) / (fitting + 0.4) - GAP;
  const cellHeight = MIN_CELL.height * scale;
  const rowsInView = Math.ceil((height - HEADERS_HEIGHT) / (cellHeight + GAP));
  return { hoursWidth, cellWidth, cellHeight, pitchesInView: fitting, rowsInView };
}

/** Hours down and pitches across, with both headers staying in view. It opens at the next free hour. */
export const SlotGrid = memo(function SlotGrid({ schedule, onPress }: Props) {
  const { date } = schedule;
  const pitches = columnsOf(schedule);
  const colors = useColors();
  const isOffline = useIsOffline();
  const refreshControl = usePullToRefresh();
  const bottomInset = useBottomInset();
  const { hoursWidth, cellWidth, cellHeight, pitchesInView, rowsInView } = useCellSize(pitches.length);
  const rows = pitches[0]?.cells.map(({ slot }) => slot) ?? [];
  // Names are never cut short, since they may differ only at the end.
  const hasLongName = pitches.some(({ name }) => name.length > LONG_NAME);

  const [scrollX] = useState(() => new Animated.Value(0));
  const [headerShift] = useState(() => Animated.multiply(scrollX, -1));
  const hours = useRef<ScrollView>(null);
  const [opensAt] = useState(
    () => rows.find((_, row) => pitches.some(({ cells }) => cells[row]?.slot.state === 'free'))?.startAt,
  );
  const firstFreeRow = Math.max(
    0,
    rows.findIndex(({ startAt }) => startAt === opensAt),
  );
  const drawnPitches = pitches.slice(0, useDrawnCount(pitchesInView));
  const drawnRows = useDrawnCount(firstFreeRow + rowsInView);

  if (pitches.every(({ cells }) => cells.every(({ slot }) => slot.state === 'blocked')))
    return <NoSlots schedule={schedule} />;

  return (
    <View style={[column, styles.grid]}>
      <View style={[styles.header, { marginLeft: hoursWidth }]}>
        <Animated.View style={[styles.across, { transform: [{ translateX: headerShift }] }]}>
          {drawnPitches.map(({ id, name, format, price }) => (
            <View key={id} style={[styles.pitchName, { width: cellWidth }]}>
              <Text
                preset={hasLongName ? 'small' : 'label'}
                maxFontSizeMultiplier={1.5}
                style={styles.centred}
              >
                {name}
              </Text>
              <Text preset="small" color="muted" maxFontSizeMultiplier={1.5}>
                {format}
              </Text>
              <Text preset="figure" color="accent" maxFontSizeMultiplier={1.5}>
                {price ?? '–'}
              </Text>
            </View>
          ))}
        </Animated.View>
      </View>
      <ScrollView
        ref={hours}
        tabIndex={0}
        refreshControl={refreshControl}
        style={[styles.body, { borderColor: colors.line }]}
        contentContainerStyle={[styles.bodyContent, { paddingBottom: space.l + bottomInset }]}
        onContentSizeChange={() =>
          hours.current?.scrollTo({ y: firstFreeRow * (cellHeight + GAP), animated: false })
        }
      >
        <View aria-hidden style={[styles.hours, { width: hoursWidth }]}>
          {rows.slice(0, drawnRows).map((row) => (
            <View key={row.startAt} style={[styles.hour, { height: cellHeight }]}>
              <Text preset="figure" maxFontSizeMultiplier={1.5}>
                {row.localStart}
              </Text>
              <LateMark times={row} openingDay={date} />
            </View>
          ))}
        </View>
        <Animated.ScrollView
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          contentContainerStyle={styles.across}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
            useNativeDriver: Platform.OS !== 'web',
          })}
        >
          {drawnPitches.map(({ id, name, cells }) => (
            <View
              key={id}
              style={[styles.pitch, { width: cellWidth, height: rows.length * (cellHeight + GAP) - GAP }]}
            >
              {cells.slice(0, drawnRows).map(({ slot, price, isDearer }) => (
                <SlotCell
                  key={slot.startAt}
                  pitchId={id}
                  pitchName={name}
                  price={price}
                  isDearer={isDearer}
                  isAfterMidnight={slot.localDate > date}
                  slot={slot}
                  height={cellHeight}
                  isDisabled={isOffline && !slot.mine}
                  onPress={onPress}
                />
              ))}
            </View>
          ))}
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1 },
  header: { overflow: 'hidden', paddingVertical: space.s, flexDirection: 'row' },
  across: { flexDirection: 'row', gap: GAP, paddingRight: space.l },
  pitchName: { alignItems: 'center', justifyContent: 'flex-end' },
  centred: { textAlign: 'center' },
  body: { flex: 1, borderTopWidth: 1 },
  bodyContent: { flexDirection: 'row', paddingTop: GAP },
  hours: { gap: GAP, paddingLeft: space.l },
  hour: { justifyContent: 'center' },
  pitch: { gap: GAP },
});
