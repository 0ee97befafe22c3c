import { useState } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { Text } from '../../../components/primitives/Text';
import { useColors } from '../../../components/theme';
import { claimTap } from '../../../contexts/display/lastTap';
import type { ReservationDay } from '../../../types/api/desk';
import { clockAt, slotAround, type Stretch } from './lanes';

interface Props {
  day: ReservationDay;
  free: Stretch;
  label: string;
  slotMinutes: number;
  /** Points a minute. */
  scale: number;
  isDisabled: boolean;
  onChoose(slot: Stretch): void;
}

/** One target for a run of free time. Where it is pressed picks the slot; a keyboard gets the first. */
export function FreeTime({ day, free, label, slotMinutes, scale, isDisabled, onChoose }: Props) {
  const colors = useColors();
  const [pointedAt, point] = useState<number>();
  const slotAt = (y: number) => slotAround(day, slotMinutes, free, free.from + y / scale);
  function press(event: GestureResponderEvent) {
    // A browser reports a click, which has an offset in place of a location.
    const { locationY, offsetY }: { locationY?: number; offsetY?: number } = event.nativeEvent;
    if (claimTap(event)) onChoose(slotAt(locationY ?? offsetY ?? 0));
  }
  const shown = pointedAt === undefined || isDisabled ? undefined : slotAt((pointedAt - free.from) * scale);

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={press}
      onPressIn={({ nativeEvent }) => point(slotAt(nativeEvent.locationY ?? 0).from)}
      onPressOut={() => point(undefined)}
      onPointerMove={({ nativeEvent }) => point(slotAt(nativeEvent.offsetY).from)}
      onPointerLeave={() => point(undefined)}
      style={[styles.free, { top: free.from * scale, height: (free.to - free.from) * scale }]}
    >
      {shown && (
        <Text
          preset="label"
          color="accent"
          numberOfLines={1}
          style={[
            styles.slot,
            {
              top: (shown.from - free.from) * scale,
              height: (shown.to - shown.from) * scale,
              borderColor: colors.accent,
            },
          ]}
        >
          + {clockAt(day, shown.from).localStart}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  free: { position: 'absolute', left: 0, right: 0, paddingHorizontal: 2 },
  slot: {
    pointerEvents: 'none',
    paddingHorizontal: 6,
    borderRadius: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    textAlign: 'left',
  },
});
