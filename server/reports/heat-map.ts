import type { HeatCell, Usage } from '../../src/types/api/report';
import type { Closure } from '../../src/types/api/schedule';
import { coversPitch, weekdayOf } from '../../src/types/hours-rules';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, openingDay, openingDayAt, type Span } from '../time';
import type { Period } from './range';

/** A span that stands for `count` like it, each on the same weekday and at the same time on the clock. */
type Repeated = Span & { count: number };

/** Adds up the cells of each hour of the week, and puts them in order. */
export function mergeCells(cells: HeatCell[]) {
  const merged = new Map<number, HeatCell>();
  for (const cell of cells) {
    const key = cell.weekday * 100 + cell.hour;
    const { bookedMinutes = 0, openMinutes = 0 } = merged.get(key) ?? {};
    merged.set(key, {
      ...cell,
      bookedMinutes: bookedMinutes + cell.bookedMinutes,
      openMinutes: openMinutes + cell.openMinutes,
    });
  }
  return [...merged].sort(([a], [b]) => a - b).map(([, cell]) => cell);
}

function cellsOf({ centre, onClock }: Period, kind: keyof Usage, { start, end, count }: Repeated) {
  const { date, weekday } = openingDayAt(centre, new Date(start));
  const cells: HeatCell[] = [];
  for (let from = start; from < end;) {
    const sinceMidnight = onClock(from) - Date.parse(date);
    const hour = Math.floor(sinceMidnight / HOUR_MS);
    const length = Math.min(end - from, (hour + 1) * HOUR_MS - sinceMidnight);
    cells.push({ weekday, hour, bookedMinutes: 0, openMinutes: 0, [kind]: (count * length) / MINUTE_MS });
    from += length;
  }
  return cells;
}

/** Each day's hours, counted once for each pitch that no closure covers. */
export function openSpansOf(
  { centre, range, clockChanges }: Period,
  pitchIds: string[],
  closures: Closure[],
) {
  const changesBefore = (instant: number) => clockChanges.filter((change) => change < instant).length;
  const spans = new Map<string, Repeated>();
  for (let date = range.from; date <= range.to; date = addDays(date, 1)) {
    const closed = closures.filter(({ fromDate, toDate }) => fromDate <= date && date <= toDate);
    const count = pitchIds.filter((id) => !closed.some((closure) => coversPitch(closure, id))).length;
    // In any zone an opening day lies between these two instants, so only days near a clock change differ.
    const around = [-1, 3].map((days) => changesBefore(Date.parse(date) + days * DAY_MS));
    const key = around[0] === around[1] ? `${weekdayOf(date)} ${around[0]}` : date;
    const span = spans.get(key) ?? { ...openingDay(centre, date).open, count: 0 };
    spans.set(key, { ...span, count: span.count + count });
  }
  return [...spans.values()].filter(({ count }) => count > 0);
}

export const heatMapOf = (period: Period, open: Repeated[], booked: Repeated[]) =>
  mergeCells([
    ...open.flatMap((span) => cellsOf(period, 'openMinutes', span)),
    ...booked.flatMap((span) => cellsOf(period, 'bookedMinutes', span)),
  ]);
