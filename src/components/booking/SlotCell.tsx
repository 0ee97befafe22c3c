import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Slot } from '../../types/api/schedule';
import { lookUp } from '../format';
import { Tap } from '../primitives/layout';
import { Text } from '../primitives/Text';
import { useColors } from '../theme';

const CLOSED = { word: 'Closed', fill: 'ground', ink: 'muted' } as const;
const LOOKS = {
  free: { word: undefined, fill: 'accentSoft', ink: 'accent' },
  dearer: { word: undefined, fill: 'accentDeep', ink: 'text' },
  mine: { word: 'Yours', fill: 'accent', ink: 'onAccent' },
  taken: { word: 'Taken', fill: 'sunken', ink: 'muted' },
  blocked: CLOSED,
  past: { ...CLOSED, word: 'Past' },
} as const;

interface Props {
  pitchId: string;
  pitchName: string;
  price: string;
  /** It costs more than the price under its pitch's name, and so shows its own. */
  isDearer: boolean;
  isAfterMidnight: boolean;
  slot: Slot;
  height: number;
  isDisabled: boolean;
  onPress(pitchId: string, slot: Slot): void;
}

export const SlotCell = memo(function SlotCell({
  pitchId,
  pitchName,
  price,
  isDearer,
  isAfterMidnight,
  slot,
  height,
  isDisabled,
  onPress,
}: Props) {
  const colors = useColors();
  const isFree = slot.state === 'free';
  const { word, fill, ink } =
    lookUp(LOOKS, slot.mine ? 'mine' : isFree && isDearer ? 'dearer' : slot.state) ?? CLOSED;
  const isGreyed = isDisabled && !word;
  const cell = {
    'aria-label': `${pitchName}, ${slot.localStart}, ${word ?? `free, ${price}`}${isAfterMidnight ? ', after midnight' : ''}`,
    style: [styles.cell, { height, backgroundColor: colors[isGreyed ? 'surface' : fill] }],
    children: (
      <Text
        preset={word ? 'caption' : isDearer ? 'figure' : 'title'}
        color={isGreyed ? 'muted' : ink}
        maxFontSizeMultiplier={1.5}
      >
        {word ?? (isDearer ? price : '+')}
      </Text>
    ),
  };
  return isFree || slot.bookingId ? (
    <Tap {...cell} disabled={isDisabled} onPress={() => onPress(pitchId, slot)} />
  ) : (
    <View accessible role="img" {...cell} />
  );
});

const styles = StyleSheet.create({
  cell: { borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
});
