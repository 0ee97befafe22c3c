import type { HeatCell, Usage } from '../../src/types/api/report';
import { coversPitch, weekdayOf } from '../../src/types/rules/hours';
import type { TimedClosure } from '../schedule/closures';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, openingDay, type Span } from '../time';
import type { Openings } from './openings';
import type { Period } from './range';

/** A span of an opening day that stands for `count` like it, each on the same weekday and at the same time on the clock. */
export type Repeated = Span & { date: string; count: number };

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

function cellsOf({ onClock }: Period, kind: keyof Usage, { date, start, end, count }: Repeated) {
  const weekday = weekdayOf(date);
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

/** The days that stand for all of a range, counted once for each open pitch, and the days that were cut short. */
function openDaysOf({ range }: Period, openings: Openings, closures: TimedClosure[]) {
  const changesBefore = (instant: number) => openings.changes.filter((change) => change < instant).length;
  const days = new Map<string, Repeated>();
  const cutShort: Repeated[] = [];
  for (let date = range.from; date <= range.to; date = addDays(date, 1)) {
    const { hours, closingTimes } = openings.on(date);
    for (const closure of closures.filter(({ fromDate, toDate }) => fromDate <= date && date <= toDate)) {
      const closedAt = date === closure.fromDate ? (closure.closedAt?.getTime() ?? 0) : 0;
      for (const [id, at] of closingTimes)
        if (coversPitch(closure, id)) closingTimes.set(id, Math.min(at, closedAt));
    }
    const times = [...closingTimes.values()];
    for (const at of times.filter((at) => at > 0 && at < Infinity)) {
      const { start, end } = openingDay(hours, date).open;
      cutShort.push({ start, end: Math.min(end, at - (at % MINUTE_MS)), date, count: 1 });
    }
    // In any zone an opening day lies between these two instants, so only days near a change differ.
    const around = [-1, 3].map((offset) => changesBefore(Date.parse(date) + offset * DAY_MS));
    const key = around[0] === around[1] ? `${weekdayOf(date)} ${around[0]}` : date;
    const day = days.get(key) ?? { ...openingDay(hours, date).open, date, count: 0 };
    days.set(key, { ...day, count: day.count + times.filter((at) => at === Infinity).length });
  }
  return [...days.values(), ...cutShort].filter(({ count }) => count > 0);
}

export const heatMapOf = (period: Period, openings: Openings, closures: TimedClosure[], booked: Repeated[]) =>
  mergeCells([
    ...openDaysOf(period, openings, closures).flatMap((span) => cellsOf(period, 'openMinutes', span)),
    ...booked.flatMap((span) => cellsOf(period, 'bookedMinutes', span)),
  ]);
