// Lays a day out by elapsed time, so that a night on which the clocks change needs no zone arithmetic.
import type { Pitch } from '../../../types/api/centres';
import type { Mark, Reservation, ReservationDay } from '../../../types/api/desk';
import type { Blackout, Closure } from '../../../types/api/schedule';
import { MINUTE_MS } from '../../../types/rules/dates';
import { DESK_STEP_MINUTES } from '../../../types/rules/desk';
import { coversPitch } from '../../../types/rules/hours';

/** How far the diary grows with the phone's text size. */
export const MAX_TEXT_SCALE = 1.5;

/** In minutes from the top of the diary. */
export interface Stretch {
  from: number;
  to: number;
}

export type Entry = Stretch & { id: string } & (
    | { kind: 'booking'; reservation: Reservation }
    | { kind: 'blackout'; blackout: Blackout }
    | { kind: 'closure'; closure: Closure }
    | { kind: 'free'; hours: string }
  );

interface Lane {
  pitch: Pitch;
  entries: Entry[];
}

/** A free time that was tapped. */
export interface Space extends Mark {
  pitchId: string;
  minutes: number;
}

export const minutesInto = ({ marks }: ReservationDay, instant: number) =>
  (instant - Date.parse(marks[0]?.startAt ?? '')) / MINUTE_MS;

export const lengthOf = (day: ReservationDay) =>
  minutesInto(day, Date.parse(day.marks.at(-1)?.startAt ?? ''));

export function stretchOf(day: ReservationDay, { startAt, endAt }: { startAt: string; endAt: string }) {
  const place = (instant: string) =>
    Math.min(Math.max(0, minutesInto(day, Date.parse(instant))), lengthOf(day));
  return { from: place(startAt), to: place(endAt) };
}

/** Every mark is a whole hour on the centre's clock. */
export function clockAt(day: ReservationDay, minute: number): Mark {
  const instant = Date.parse(day.marks[0]?.startAt ?? '') + minute * MINUTE_MS;
  const startAt = new Date(instant).toISOString();
  const mark = day.marks.reduce((last, next) => (next.startAt <= startAt ? next : last));
  const past = Math.floor((instant - Date.parse(mark.startAt)) / MINUTE_MS);
  const localStart = mark.localStart.slice(0, 3) + String(past).padStart(2, '0');
  return { startAt, localDate: mark.localDate, localStart };
}

/** One entry for each run of free time, however long, which keeps an empty diary as light as a full one. */
function withFreeTime(day: ReservationDay, taken: Entry[]) {
  const entries: Entry[] = [];
  let from = 0;
  const addFreeTime = (to: number) => {
    if (to - from < DESK_STEP_MINUTES) return;
    const hours = `${clockAt(day, from).localStart}–${clockAt(day, to).localStart}`;
    entries.push({ kind: 'free', id: `free ${from}`, from, to, hours });
  };
  for (const entry of taken) {
    addFreeTime(entry.from);
    entries.push(entry);
    from = Math.max(from, entry.to);
  }
  addFreeTime(lengthOf(day));
  return entries;
}

export function lanesOf(day: ReservationDay): Lane[] {
  const reservations = [...day.carriedOver, ...day.items];
  return day.pitches.flatMap((pitch) => {
    const placed = (item: Reservation | Blackout | Closure) => ({ id: item.id, ...stretchOf(day, item) });
    const isHere = ({ pitchId }: { pitchId: string }) => pitchId === pitch.id;
    const taken = [
      ...day.closures
        .filter((closure) => coversPitch(closure, pitch.id))
        .map((closure): Entry => ({ kind: 'closure', closure, ...placed(closure) })),
      ...day.blocks
        .filter(isHere)
        .map((blackout): Entry => ({ kind: 'blackout', blackout, ...placed(blackout) })),
      ...reservations
        .filter(isHere)
        .map((reservation): Entry => ({ kind: 'booking', reservation, ...placed(reservation) })),
    ]
      .filter(({ from, to }) => to > from)
      .sort((a, b) => a.from - b.from);
    if (pitch.active) return [{ pitch, entries: withFreeTime(day, taken) }];
    return taken.some(({ kind }) => kind !== 'closure') ? [{ pitch, entries: taken }] : [];
  });
}

/** The slot around a minute, as players see it, cut to the free time that it lies in. */
export function slotAround(day: ReservationDay, slotMinutes: number, free: Stretch, minute: number): Stretch {
  const opens = day.hours ? minutesInto(day, Date.parse(day.hours.startAt)) : 0;
  const within = Math.min(Math.max(minute, free.from), free.to - DESK_STEP_MINUTES);
  const from = Math.max(free.from, opens + Math.floor((within - opens) / slotMinutes) * slotMinutes);
  const room = Math.floor((free.to - from) / DESK_STEP_MINUTES) * DESK_STEP_MINUTES;
  return { from, to: from + (free.to - from >= slotMinutes ? slotMinutes : room) };
}
