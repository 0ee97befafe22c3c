import { memo } from 'react';
import { useColors, type ColorName } from '../../../components/theme';
import type { Reservation } from '../../../types/api/desk';
import { formatHours } from '../../../types/wording/phrases';
import { statesOf } from '../states';
import { clashOf, noShowsOf, rhythmOf } from '../wording';
import type { Entry } from './lanes';
import { Tile } from './Tile';

export type Taken = Exclude<Entry, { kind: 'free' }>;
const LINE_HEIGHT = 16;

type Paint = { fill: ColorName; ink: ColorName };
const PAID: Paint = { fill: 'accent', ink: 'onAccent' };
const GREY: Paint = { fill: 'sunken', ink: 'muted' };
const BLACKED_OUT: Paint = { fill: 'warningSoft', ink: 'warning' };
const DUE: Paint = { fill: 'accentSoft', ink: 'text' };
const NO_SHOW: Paint = { fill: 'dangerSoft', ink: 'danger' };

function paintOf({ isNoShow, isWaived, dueCents }: Reservation) {
  if (isNoShow) return NO_SHOW;
  if (dueCents !== 0) return DUE;
  return isWaived ? GREY : PAID;
}

function describe(entry: Taken): Paint & { hours: string; title: string; detail: string } {
  if (entry.kind === 'closure')
    return { ...GREY, hours: 'All day', title: 'Closed', detail: entry.closure.reason };
  if (entry.kind === 'blackout')
    return {
      ...BLACKED_OUT,
      hours: formatHours(entry.blackout),
      title: 'Blocked',
      detail: entry.blackout.reason,
    };
  const { reservation } = entry;
  const { customer, series, note } = reservation;
  const details = [
    ...statesOf(reservation).map(({ label }) => label),
    noShowsOf(customer),
    clashOf(reservation),
    series && rhythmOf(series.everyWeeks),
    note,
  ];
  return {
    ...paintOf(reservation),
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

/** A booking, blackout or closure at its real length, with as many lines as fit. */
export const TakenTime = memo(function TakenTime({ entry, pitchName, scale, textScale, onOpen }: Props) {
  const colors = useColors();
  const { fill, ink, hours, title, detail } = describe(entry);
  const height = (entry.to - entry.from) * scale - 2;
  const room = Math.floor(height / (LINE_HEIGHT * textScale));
  return (
    <Tile
      label={`${pitchName}, ${hours}, ${title}, ${detail}`}
      top={entry.from * scale + 1}
      height={height}
      fill={colors[fill]}
      ink={colors[ink]}
      above={room > 2 ? hours : undefined}
      title={room > 1 ? title : `${title}, ${detail}`}
      below={room > 1 ? detail : undefined}
      linesBelow={Math.max(1, room - 2)}
      onPress={() => onOpen(entry)}
    />
  );
});
