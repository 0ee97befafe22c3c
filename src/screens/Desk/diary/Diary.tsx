import { memo, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Animated, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/primitives/Button';
import { usePullToRefresh } from '../../../components/primitives/Content';
import { useIsFirstFrame } from '../../../components/primitives/firstFrame';
import { Text } from '../../../components/primitives/Text';
import { space, TARGET, useColors } from '../../../components/theme';
import { useIsOffline } from '../../../contexts/network/connectivity';
import { useAppNavigation } from '../../../hooks/ui/useAppNavigation';
import { useDialog } from '../../../hooks/ui/useDialog';
import { useNow } from '../../../hooks/ui/useNow';
import type { Centre } from '../../../types/api/centres';
import type { ReservationDay } from '../../../types/api/desk';
import { RemoveBlackoutDialog } from '../sheets/BlackoutDialogs';
import { NewBookingSheet } from '../sheets/NewBookingSheet';
import { ReservationSheet } from '../sheets/ReservationSheet';
import { FreeTime } from './FreeTime';
import { clockAt, lanesOf, lengthOf, MAX_TEXT_SCALE, minutesInto, stretchOf, type Stretch } from './lanes';
import { NowLine, Ruling } from './Ruling';
import { TakenTime, type Taken } from './TakenTime';

const GUTTER = 54;
const MIN_LANE = 100;
const LONG_NAME = 16;
/** The least that the screen's own bars take. */
const BARS_HEIGHT = 260;

function useMeasures(laneCount: number, slotMinutes: number) {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.min(MAX_TEXT_SCALE, Math.max(1, fontScale));
  const gutter = GUTTER * textScale;
  // The margin leaves room for a browser's scroll bar.
  const room = width - gutter - space.l;
  const fitting = Math.max(1, Math.floor(room / (MIN_LANE * textScale)));
  // With more pitches than fit, part of the next one shows that the diary scrolls sideways.
  const laneWidth = laneCount <= fitting ? room / laneCount : (room + space.l) / (fitting + 0.25);
  const scale = Math.max(1, TARGET / slotMinutes) * textScale;
  return { textScale, gutter, fitting, laneWidth, scale, minutesInView: (height - BARS_HEIGHT) / scale };
}

/** An hour before now, or on another day before its first booking. */
function useOpeningMinute(day: ReservationDay, minutesInView: number) {
  const now = minutesInto(day, useNow());
  const [minute] = useState(() => {
    const [first] = day.items;
    const start = first ?? day.hours;
    const wanted = day.date === day.dates[0] ? now : start ? stretchOf(day, start).from : 0;
    return Math.max(0, Math.min(Math.floor(wanted / 60 - 1) * 60, lengthOf(day) - minutesInView / 2));
  });
  return minute;
}

/** Pitches across and time down, with both headers staying in view. */
export const Diary = memo(function Diary({ centre, day }: { centre: Centre; day: ReservationDay }) {
  const colors = useColors();
  const navigation = useAppNavigation();
  const openDialog = useDialog();
  const isOffline = useIsOffline();
  const lanes = useMemo(() => lanesOf(day), [day]);
  const { textScale, gutter, fitting, laneWidth, scale, minutesInView } = useMeasures(
    lanes.length,
    centre.slotMinutes,
  );
  const length = lengthOf(day);

  const opensAt = useOpeningMinute(day, minutesInView);
  const [offset] = useState({ x: 0, y: opensAt * scale });
  const down = useRef<ScrollView>(null);
  // A browser ignores `contentOffset`.
  useLayoutEffect(() => down.current?.scrollTo({ ...offset, animated: false }), [offset]);
  const isWhole = !useIsFirstFrame();
  const top = Math.min(opensAt, length - minutesInView);
  const isDrawn = ({ from, to }: Stretch) => isWhole || (to > top && from < top + minutesInView);

  const across = useRef<ScrollView>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [headerShift] = useState(() => Animated.multiply(scrollX, -1));
  const firstLane = useRef(0);
  function showMorePitches() {
    firstLane.current = firstLane.current + fitting < lanes.length ? firstLane.current + fitting : 0;
    across.current?.scrollTo({ x: firstLane.current * laneWidth });
  }

  const open = useCallback(
    (entry: Taken) => {
      if (entry.kind === 'closure') return navigation.navigate('Closures', { centreId: centre.id });
      if (entry.kind === 'blackout') return openDialog(<RemoveBlackoutDialog blackout={entry.blackout} />);
      openDialog(<ReservationSheet reservation={entry.reservation} />);
    },
    [navigation, openDialog, centre.id],
  );
  const book = (pitchId: string, { from, to }: Stretch) =>
    openDialog(
      <NewBookingSheet
        centre={centre}
        day={day}
        space={{ pitchId, ...clockAt(day, from), minutes: to - from }}
      />,
    );

  return (
    <View style={styles.fill}>
      <View style={[styles.header, { borderColor: colors.outline }]}>
        <View style={[styles.corner, { width: gutter }]}>
          {lanes.length > fitting && (
            <IconButton icon="next" label="More pitches" color="muted" repeats onPress={showMorePitches} />
          )}
        </View>
        <View style={styles.names}>
          <Animated.View style={[styles.row, { transform: [{ translateX: headerShift }] }]}>
            {lanes.map(({ pitch: { id, name, active } }) => (
              <Text
                key={id}
                preset={name.length > LONG_NAME ? 'small' : 'label'}
                color={active ? 'text' : 'muted'}
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                style={[styles.name, { width: laneWidth }]}
              >
                {active ? name : `${name} (closed)`}
              </Text>
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView ref={down} tabIndex={0} contentOffset={offset} refreshControl={usePullToRefresh()}>
        <Ruling day={day} scale={scale} gutter={gutter} isDrawn={isDrawn} />
        <Animated.ScrollView
          ref={across}
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          style={{ marginLeft: gutter, height: length * scale }}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
            useNativeDriver: Platform.OS !== 'web',
          })}
        >
          {lanes.slice(0, isWhole ? undefined : fitting + 1).map(({ pitch, entries }) => (
            <View
              key={pitch.id}
              role="group"
              aria-label={pitch.name}
              style={[styles.lane, { width: laneWidth, borderColor: colors.line }]}
            >
              {entries
                .filter(isDrawn)
                .map((entry) =>
                  entry.kind === 'free' ? (
                    <FreeTime
                      key={entry.id}
                      day={day}
                      free={entry}
                      label={`${pitch.name}, ${entry.hours}, free`}
                      slotMinutes={centre.slotMinutes}
                      scale={scale}
                      isDisabled={isOffline || day.date < (day.dates[0] ?? '')}
                      onChoose={(slot) => book(pitch.id, slot)}
                    />
                  ) : (
                    <TakenTime
                      key={entry.id}
                      entry={entry}
                      pitchName={pitch.name}
                      scale={scale}
                      textScale={textScale}
                      onOpen={open}
                    />
                  ),
                )}
            </View>
          ))}
        </Animated.ScrollView>
        <NowLine day={day} scale={scale} />
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', borderBottomWidth: 1 },
  corner: { alignItems: 'center', justifyContent: 'center' },
  names: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { textAlign: 'center', paddingVertical: space.s, paddingHorizontal: space.xs },
  lane: { borderLeftWidth: 1 },
});
