import { eq, sql } from 'drizzle-orm';
import type { NewMatch } from '../../src/types/api/matches';
import type { Me } from '../../src/types/api/users';
import { PLACES_BY_FORMAT } from '../../src/types/limits';
import { lockBookingAs, type BookingRow } from '../bookings/view';
import { only, statement, type Db } from '../db/database';
import { newId, newShareCode } from '../db/ids';
import { matches, pitches } from '../db/schema';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { lockAccount } from '../users/accounts';
import { writePlace } from './places';
import { readMatch, toMatch } from './view';

const { placeholder } = sql;

const insertMatchRow = statement('insert_match', (db) =>
  db.insert(matches).values({
    id: placeholder('id'),
    bookingId: placeholder('bookingId'),
    centreId: placeholder('centreId'),
    organiserId: placeholder('organiserId'),
    startAt: placeholder('startAt'),
    endAt: placeholder('endAt'),
    level: placeholder('level'),
    listed: placeholder('listed'),
    capacity: placeholder('capacity'),
    occupied: 1,
    shareCode: placeholder('shareCode'),
  }),
);

/** Adds a match to a booking that this transaction has made or locked, and returns its id. */
export async function insertMatch(
  tx: Db,
  organiser: Me,
  { id: bookingId, centreId, startAt, endAt }: Pick<BookingRow, 'id' | 'centreId' | 'startAt' | 'endAt'>,
  capacity: number,
  { isPublic, level = organiser.level ?? 'intermediate' }: NewMatch,
  now: Date,
) {
  const id = newId(now);
  const shareCode = newShareCode();
  await insertMatchRow(tx, {
    id,
    bookingId,
    centreId,
    organiserId: organiser.id,
    startAt,
    endAt,
    level,
    listed: isPublic,
    capacity,
    shareCode,
  });
  await writePlace(tx, {
    matchId: id,
    matchEndAt: endAt,
    userId: organiser.id,
    guestCount: 0,
    status: 'joined',
    occupied: 1,
    now,
  });
  return id;
}

/** Asking again for a booking that has a live match returns that match. */
export function createMatch(services: Services, user: Me, bookingId: string, request: NewMatch) {
  return services.database.transaction(async (tx) => {
    await lockAccount(tx, user);
    const booking = await lockBookingAs(tx, user, bookingId);
    const now = services.now();
    if (booking.bookedBy.userId !== user.id)
      throw new Refusal('forbidden', 'Only whoever booked can create the match.');
    if (booking.status !== 'confirmed')
      throw new Refusal('match_closed', 'This booking was cancelled. Book another slot.');

    let { matchId } = booking;
    if (!matchId) {
      if (booking.startAt <= now) throw new Refusal('match_closed', 'This booking has already started.');
      const { format } = only(
        await tx.select({ format: pitches.format }).from(pitches).where(eq(pitches.id, booking.pitchId)),
      );
      matchId = await insertMatch(tx, user, booking, PLACES_BY_FORMAT[format], request, now);
    }
    return toMatch(services, user, await readMatch(tx, matchId));
  });
}
