import { and, eq, gt } from 'drizzle-orm';
import { bookings } from '../db/schema';
import { toStaffOf, toUser } from '../live/hints';
import { hintDesk } from '../schedule/hints';
import { DAY_MS } from '../time';
import type { Write } from '../writes/write';

// As far back as the desk's strip of days reaches.
const RECENT_MS = 8 * DAY_MS;

export const hintBooking = (
  { hint }: Write,
  { id, centreId }: { id: string; centreId: string },
  bookerId: string | null,
) => hint([...(bookerId ? [toUser(bookerId)] : []), ...toStaffOf(centreId)], { topic: 'booking', id });

/** For a change to the name that staff see on someone's bookings. */
export async function hintDesksOf(w: Write, userId: string) {
  const recent = await w.tx
    .selectDistinct({ centreId: bookings.centreId })
    .from(bookings)
    .where(and(eq(bookings.userId, userId), gt(bookings.endAt, new Date(w.now().getTime() - RECENT_MS))));
  for (const { centreId } of recent) hintDesk(w, centreId);
}
