import type { Booking } from '../../src/types/api/bookings';
import type { Me } from '../../src/types/api/users';
import { CANCEL_NOTICE_HOURS } from '../../src/types/limits';
import { isStaffOf } from '../auth/roles';
import {
  lockBookingAs,
  lockHeldBookings,
  readBookingAs,
  readBookingAsStaff,
  type HeldBooking,
} from '../bookings/access';
import { releaseBookings } from '../bookings/change';
import { isChangeable, toBooking } from '../bookings/view';
import { cutShort, goesWith, lockFollowing } from '../desk/series';
import { callOffMatch } from '../matches/organise';
import { concernedIdsOf } from '../matches/view';
import { notify } from '../notifications/notify';
import { invalidField, Refusal } from '../refusal';
import { hintDesk } from '../schedule/hints';
import type { Write } from '../writes/write';

/** Each booking alone, but those of a series together, soonest first. */
function bySeries(held: HeldBooking[]) {
  const groups = new Map<string, HeldBooking[]>();
  for (const booking of [...held].sort((a, b) => a.startAt.getTime() - b.startAt.getTime())) {
    const key = booking.seriesId ?? booking.id;
    groups.set(key, [...(groups.get(key) ?? []), booking]);
  }
  return [...groups.values()];
}

/** Everyone affected hears once, of the first that they lose and of how many follow it. */
async function callOffAndTell(w: Write, group: HeldBooking[], actorId: string, by: 'centre' | 'organiser') {
  const news = new Map<string, { bookingId: string; matchId: string | null; followingCount?: number }>();
  for (const booking of group.filter(({ endAt }) => endAt > w.now())) {
    const match = booking.matchId ? await callOffMatch(w, booking.id, by) : undefined;
    for (const userId of match ? concernedIdsOf(match) : [booking.userId]) {
      if (!userId || userId === actorId) continue;
      const first = news.get(userId);
      if (first) first.followingCount = (first.followingCount ?? 0) + 1;
      else news.set(userId, { bookingId: booking.id, matchId: match?.id ?? null });
    }
  }
  for (const [userId, about] of news) await notify(w, [userId], { type: 'booking_cancelled', ...about });
}

/** Cancels those that stand, with their matches, and tells everyone affected. A reason makes it the centre's doing. */
export async function cancelTogether(w: Write, ids: string[], actorId: string, reason?: string) {
  const held = await lockHeldBookings(w.tx, ids);
  const groups = bySeries(held.filter(({ status }) => status === 'confirmed'));
  await releaseBookings(w, groups, actorId, reason);
  for (const group of groups) await callOffAndTell(w, group, actorId, reason ? 'centre' : 'organiser');
}

const noReason = () => invalidField('reason', 'Enter a reason. The players will see it.');
const isOver = () => new Refusal('too_late', 'This booking is over and cannot be cancelled.');

export async function cancelBooking(w: Write, user: Me, id: string, reason?: string): Promise<Booking> {
  const row = await lockBookingAs(w.tx, user, id);
  const now = w.now();
  const booking = toBooking(row, now);
  if (booking.status !== 'confirmed') return booking;

  // Staff who cancel their own booking act as the centre only when they give a reason.
  const isByCentre = isStaffOf(user, row.centreId) && (row.userId !== user.id || reason !== undefined);
  if (isByCentre && !reason) throw noReason();
  if (isByCentre && !isChangeable(row, now)) throw isOver();
  if (!isByCentre && !booking.canCancel) {
    throw new Refusal(
      'too_late',
      `You can cancel until ${CANCEL_NOTICE_HOURS} hours before the start. Contact the centre if you cannot come.`,
    );
  }

  await cancelTogether(w, [id], user.id, isByCentre ? reason : undefined);
  return toBooking(await readBookingAs(w.tx, user, id), now);
}

/** Ends a series at this booking, on all of its pitches. */
export async function cancelFollowing(w: Write, staff: Me, id: string, reason?: string): Promise<Booking> {
  const { tx } = w;
  const row = await readBookingAsStaff(tx, staff, id);
  if (!row.seriesId) return cancelBooking(w, staff, id, reason);
  if (!reason) throw noReason();
  if (row.status === 'confirmed' && !isChangeable(row, w.now())) throw isOver();

  const held = await lockHeldBookings(tx, await lockFollowing(tx, row.seriesId, row));
  const rest = held.filter((one) => goesWith(row, one, w.now()));
  await cancelTogether(
    w,
    rest.map((one) => one.id),
    staff.id,
    reason,
  );
  await cutShort(tx, row.seriesId, row);
  hintDesk(w, row.centreId);
  return toBooking(await readBookingAs(tx, staff, id), w.now());
}
