import type { Mark, ReservationDay } from '../../../types/api/desk';
import type { Space } from '../diary/lanes';

type OnClock = Pick<Mark, 'localDate' | 'localStart'>;

const clockOf = ({ localDate, localStart }: OnClock) => Date.parse(`${localDate}T${localStart}:00Z`);

/** A tapped space, at the start and length that were then typed. The day's marks carry its clock changes. */
export function retimed(
  { marks }: ReservationDay,
  space: Space,
  typed: Omit<Space, 'pitchId' | 'startAt'> = space,
) {
  const { localDate, localStart, minutes } = typed;
  const before = marks.findLast((mark) => clockOf(mark) <= clockOf(typed)) ?? marks[0];
  const known = before && clockOf(space) !== clockOf(typed) ? before : space;
  const startAt = new Date(Date.parse(known.startAt) + clockOf(typed) - clockOf(known)).toISOString();
  return { pitchId: space.pitchId, startAt, localDate, localStart, minutes };
}
