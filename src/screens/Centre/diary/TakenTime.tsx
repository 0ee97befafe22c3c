import { memo } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { lookUp } from '../../../components/format';
import { Tap } from '../../../components/primitives/layout';
import { useColors, type ColorName } from '../../../components/theme';
import type { SettlementState } from '../../../types/desk-rules';
import { formatHours } from '../../../types/phrases';
import { clashOf, noShowsOf, rhythmOf, settlementOf } from '../wording';
import type { Entry } from './lanes';

export type Taken = Exclude<Entry, { kind: 'free' }>;
export const MAX_TEXT_SCALE = 1.5;
const LINE_HEIGHT = 16;

type Paint = { fill: ColorName; ink: ColorName };
const PAID: Paint = { fill: 'accent', ink: 'onAccent' };
const GREY: Paint = { fill: 'sunken', ink: 'muted' };
const BLOCKED: Paint = { fill: 'warningSoft', ink: 'warning' };
const PAINTS: Record<SettlementState, Paint> = {
  unpaid: { fill: 'accentSoft', ink: 'text' },
  cash: PAID,
  card: PAID,
  waived: GREY,
  no_show: { fill: 'dangerSoft', ink: 'danger' },
};

function describe(entry: Taken): Paint & { hours: string; title: string; detail: string } {
  if (entry.kind === 'closure')
    return { ...GREY, hours: 'All day', title: 'Closed', detail: entry.closure.reason };
  if (entry.kind === 'block')
    return { ...BLOCKED, hours: formatHours(entry.block), title: 'Blocked', detail: entry.block.reason };
  const { reservation } = entry;
  const { customer, series, note, settlement } = reservation;
  const details = [
    settlementOf(reservation).label,
    noShowsOf(customer),
    clashOf(reservation),
    series && rhythmOf(series.everyWeeks),
    note,
  ];
  return {
    ...(lookUp(PAINTS, settlement.state) ?? GREY),
    hours: formatHours(reservation),
    title: customer.name,
    detail: details.filter(Boolean).join(', '),
  };
}

interface Props {
  entry: Taken;
  pitchName: string;
  scale: number;
  textScale: number;
  onOpen(entry: Taken): void;
}

/** A booking, block or closure at its real length, with as many lines as fit. A full day has over a hundred. */
export const TakenTime = memo(function TakenTime({ entry, pitchName, scale, textScale, onOpen }: Props) {
  const colors = useColors();
  const { fill, ink, hours, title, detail } = describe(entry);
  const height = (entry.to - entry.from) * scale - 2;
  const room = Math.floor(height / (LINE_HEIGHT * textScale));
  const line = (text: string, style: TextStyle, lines = 1) => (
    <Text
      numberOfLines={lines}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[style, { color: colors[ink] }]}
    >
      {text}
    </Text>
  );
  return (
    <Tap
      aria-label={`${pitchName}, ${hours}, ${title}, ${detail}`}
      onPress={() => onOpen(entry)}
      style={[
        styles.entry,
        room < 3 ? styles.short : styles.tall,
        { top: entry.from * scale + 1, height, backgroundColor: colors[fill] },
      ]}
    >
      {room > 2 && line(hours, styles.line)}
      {room > 1 ? line(title, styles.title) : line(`${title}, ${detail}`, styles.onlyLine)}
      {room > 1 && line(detail, styles.line, Math.max(1, room - 2))}
    </Tap>
  );
});

const styles = StyleSheet.create({
  entry: {
    position: 'absolute',
    left: 2,
    right: 2,
    paddingHorizontal: 6,
    borderRadius: 6,
    overflow: 'hidden',
  },
  short: { justifyContent: 'center' },
  tall: { paddingTop: 4 },
  title: { fontSize: 13, lineHeight: LINE_HEIGHT, fontWeight: '700', textAlign: 'left' },
  onlyLine: { fontSize: 12, lineHeight: 13, fontWeight: '700', textAlign: 'left' },
  line: { fontSize: 12, lineHeight: LINE_HEIGHT, textAlign: 'left' },
});
