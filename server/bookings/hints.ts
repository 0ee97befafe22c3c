import { eq } from 'drizzle-orm';
import { customerTerms } from '../db/schema';
import { toStaffOf, toUser } from '../live/hints';
import { hintDesk } from '../schedule/hints';
import type { Write } from '../writes/write';

const audienceOf = (centreId: string, bookerId: string | null) => [
  ...(bookerId ? [toUser(bookerId)] : []),
  ...toStaffOf(centreId),
];

export const hintBooking = (
  { hint }: Write,
  { id, centreId }: { id: string; centreId: string },
  bookerId: string | null,
) => hint(audienceOf(centreId, bookerId), { topic: 'booking', id });

/** Of several, a hint names none, which stands for all. */
export function hintBookings(
  { hint }: Write,
  changed: { id: string; centreId: string; userId: string | null }[],
) {
  const audience = changed.flatMap(({ centreId, userId }) => audienceOf(centreId, userId));
  hint([...new Set(audience)], { topic: 'booking', id: changed.length === 1 ? changed[0]?.id : undefined });
}

/** For a change to the name that staff see on someone's bookings. */
export async function hintDesksOf(w: Write, userId: string) {
  const knownAt = await w.tx
    .selectDistinct({ centreId: customerTerms.centreId })
    .from(customerTerms)
    .where(eq(customerTerms.ownerId, userId));
  for (const { centreId } of knownAt) hintDesk(w, centreId);
}
