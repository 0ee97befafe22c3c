import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { lookUp } from '../../../components/format';
import { Tap } from '../../../components/primitives/layout';
import { useColors, type ColorName } from '../../../components/theme';
import type { SettlementState } from '../../../types/desk-rules';
import { formatHours } from '../../../types/phrases';
import { clashOf, dotted, noShowsOf, rhythmOf, settlementOf } from '../wording';
import type { Entry } from './lanes';

export type Taken = Exclude<Entry, { kind: 'free' }>;
export const MAX_TEXT_SCALE = 1.5;
const LINE_HEIGHT = 16;

type Paint = { fill: ColorName; ink: ColorName };
const PAID: Paint = { fill: 'accent', ink: 'onAccent' };
const GREY: Paint = { fill: 'sunken', ink: 'muted' };
const PAINTS: Record<SettlementState, Paint> = {
  unpaid: { fill: 'accentSoft', ink: 'text' },
  cash: PAID,
  card: PAID,
  waived: GREY,
  no_show: { fill: 'dangerSoft', ink: 'danger' },
};

function describe(entry: Taken): Paint & { title: string; lines: string[]; spoken: string } {
  if (entry.kind === 'closure')
    return {
      ...GREY,
      title: 'Closed',
      lines: [entry.closure.reason],
      spoken: `closed, ${entry.closure.reason}`,
    };
  if (entry.kind === 'block') {
    const { reason } = entry.block;
    const spoken = `${formatHours(entry.block)}, Blocked, ${reason}`;
    return { fill: 'warningSoft', ink: 'warning', title: 'Blocked', lines: [reason], spoken };
  }
  const { reservation } = entry;
  const { customer, series, note, settlement } = reservation;
  const { label } = settlementOf(reservation);
  const marks = dotted(
    noShowsOf(customer),
    clashOf(reservation),
    series && rhythmOf(series.everyWeeks),
    note,
  );
  return {
    ...(lookUp(PAINTS, settlement.state) ?? GREY),
    title: customer.name,
    lines: [`${reservation.localStart} ${label}`, marks],
    spoken: [formatHours(reservation), customer.name, label, marks].filter(Boolean).join(', '),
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
  const { fill, ink, title, lines, spoken } = describe(entry);
  const height = (entry.to - entry.from) * scale - 2;
  const room = Math.floor(height / (LINE_HEIGHT * textScale));
  const details = lines.slice(0, Math.max(0, room - 1)).filter(Boolean);
  const color = { color: colors[ink] };
  return (
    <Tap
      aria-label={`${pitchName}, ${spoken}`}
      onPress={() => onOpen(entry)}
      style={[
        styles.entry,
        room < 2 ? styles.short : styles.tall,
        { top: entry.from * scale + 1, height, backgroundColor: colors[fill] },
      ]}
    >
      <Text numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles.title, color]}>
        {room < 2 && entry.kind === 'booking' ? dotted(title, settlementOf(entry.reservation).label) : title}
      </Text>
      {details.map((line, index) => (
        <Text
          key={index}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.line, color]}
        >
          {line}
        </Text>
      ))}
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
  tall: { paddingTop: 3 },
  title: { fontSize: 13, lineHeight: LINE_HEIGHT, fontWeight: '700', textAlign: 'left' },
  line: { fontSize: 12, lineHeight: LINE_HEIGHT, textAlign: 'left' },
});
