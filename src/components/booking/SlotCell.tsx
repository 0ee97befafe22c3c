import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Slot } from '../../types/api/schedule';
import { formatShortMoney } from '../../types/money';
import { lookUp } from '../format';
import { Tap } from '../primitives/layout';
import { Text } from '../primitives/Text';
import { useColors } from '../theme';

const LOOKS = {
  free: { word: undefined, fill: 'accentSoft', ink: 'accent' },
  mine: { word: 'Yours', fill: 'accent', ink: 'onAccent' },
  taken: { word: 'Taken', fill: 'sunken', ink: 'muted' },
  blocked: { word: 'Blocked', fill: 'warningSoft', ink: 'warning' },
  past: { word: 'Past', fill: 'ground', ink: 'muted' },
} as const;
const UNKNOWN = { ...LOOKS.taken, word: 'Closed' };

interface Props {
  pitchId: string;
  pitchName: string;
  currency: string;
  isAfterMidnight: boolean;
  slot: Slot;
  height: number;
  isDisabled: boolean;
  /** Left out where a tap would do nothing. */
  onPress?(pitchId: string, slot: Slot): void;
}

export const SlotCell = memo(function SlotCell({
  pitchId,
  pitchName,
  currency,
  isAfterMidnight,
  slot,
  height,
  isDisabled,
  onPress,
}: Props) {
  const colors = useColors();
  const { word, fill, ink } = lookUp(LOOKS, slot.mine ? 'mine' : slot.state) ?? UNKNOWN;
  const price = formatShortMoney(slot.priceCents, currency);
  const isGreyed = isDisabled && !word;
  const cell = {
    'aria-label': `${pitchName}, ${slot.localStart}, ${word ?? `free, ${price}`}${isAfterMidnight ? ', after midnight' : ''}`,
    style: [styles.cell, { height, backgroundColor: colors[isGreyed ? 'surface' : fill] }],
    children: (
      <Text preset={word ? 'caption' : 'figure'} color={isGreyed ? 'muted' : ink} maxFontSizeMultiplier={1.5}>
        {word ?? price}
      </Text>
    ),
  };
  return onPress ? (
    <Tap {...cell} disabled={isDisabled} onPress={() => onPress(pitchId, slot)} />
  ) : (
    <View accessible role="img" {...cell} />
  );
});

const styles = StyleSheet.create({
  cell: { borderRadius: 8, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
