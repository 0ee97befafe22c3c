import { EVERYONE, toStaffOf } from '../live/hints';
import type { Write } from '../writes/write';

export const hintDesk = ({ hint }: Write, centreId: string) =>
  hint(toStaffOf(centreId), { topic: 'desk', id: centreId });

/** Time on a pitch was taken or freed. */
export function hintOccupancy(w: Write, centreId: string) {
  w.hint([EVERYONE], { topic: 'schedule', id: centreId });
  hintDesk(w, centreId);
}
