import { eq, inArray } from 'drizzle-orm';
import type { NewMatch } from '../../src/types/api/matches';
import type { Me } from '../../src/types/api/users';
import { PLACES_BY_FORMAT, type Level } from '../../src/types/rules/limits';
import { announcePlace } from '../availability/announce';
import { lockBookingAs } from '../bookings/access';
import { hintBooking } from '../bookings/hints';
import type { BookingRow } from '../bookings/view';
import { only, placeholder, statement, together, type Db } from '../db/database';
import { newId, newShareCode } from '../db/ids';
import { matches, pitches } from '../db/schema';
import { Refusal } from '../refusal';
import { lockAccount } from '../users/accounts';
import type { Write } from '../writes/write';
import { writePlace } from './draft';
import { hintMatch } from './hints';
import { presentMatch } from './present';
import { readMatch, type MatchRow } from './view';

const insertMatchRow = statement<{
  id: string;
  bookingId: string;
  centreId: string;
  organiserId: string;
  startAt: Date;
  endAt: Date;
  level: Level;
  listed: boolean;
  capacity: number;
  shareCode: string;
}>('insert_match')((db) =>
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
  w: Write,
  organiser: Me,
  { id: bookingId, centreId, startAt, endAt }: Pick<BookingRow, 'id' | 'centreId' | 'startAt' | 'endAt'>,
  capacity: number,
  { isPublic, level = organiser.level ?? 'intermediate' }: NewMatch,
): Promise<string> {
  const { tx } = w;
  const now = w.now();
  const id = newId(now);
  const shareCode = newShareCode();
  await together(
    insertMatchRow(tx, {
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
    }),
    writePlace(tx, {
      matchId: id,
      matchEndAt: endAt,
      userId: organiser.id,
      guestCount: 0,
      guestNames: [],
      status: 'joined',
      capacity,
      occupied: 1,
      now,
    }),
  );
  hintMatch(w, {
    id,
    centreId,
    shareCode,
    listed: isPublic,
    roster: [],
    waiters: [],
    invites: [],
    bookerId: organiser.id,
  });
  if (isPublic) announcePlace(w, id);
  hintBooking(w, { id: bookingId, centreId }, organiser.id);
  return id;
}

/** Asking again for a booking that has a live match returns that match. */
export async function createMatch(w: Write, user: Me, bookingId: string, request: NewMatch) {
  const { tx } = w;
  await lockAccount(tx, user);
  const booking = await lockBookingAs(tx, user, bookingId);
  if (booking.userId !== user.id) throw new Refusal('forbidden', 'Only whoever booked can create the match.');
  if (booking.status !== 'confirmed')
    throw new Refusal('match_closed', 'This booking was cancelled. Book another slot.');

  let { matchId } = booking;
  if (!matchId) {
    if (booking.startAt <= w.now()) throw new Refusal('match_closed', 'This booking has already started.');
    const { format } = only(
      await tx.select({ format: pitches.format }).from(pitches).where(eq(pitches.id, booking.pitchId)),
    );
    matchId = await insertMatch(w, user, booking, PLACES_BY_FORMAT[format], request);
  }
  return presentMatch(w.tx, w, user, await readMatch(tx, matchId));
}

type InRun = Pick<MatchRow, 'id' | 'runId'>;

/** Makes `next` the same game as `last`, a week on. */
export const joinRun = (tx: Db, last: InRun, next: InRun) =>
  tx
    .update(matches)
    .set({ runId: last.runId ?? next.runId ?? last.id })
    .where(inArray(matches.id, [last.id, next.id]));
