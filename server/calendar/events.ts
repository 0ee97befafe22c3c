import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import { CALENDAR_PAST_DAYS } from '../../src/types/alert-rules';
import { eventWordingOf } from '../../src/types/calendar-event';
import { isConfirmed, isItsLiveMatch, sessionColumns } from '../bookings/view';
import { statement } from '../db/database';
import { bookings, centres, matches, matchPlayers, pitches } from '../db/schema';
import { joinedAndEndingAfter } from '../matches/view';
import { notFound } from '../refusal';
import type { Services } from '../services';
import { DAY_MS } from '../time';

const { placeholder } = sql;
const REFRESH_SECONDS = 3600;

const selectGames = statement('select_calendar_games', (db) => {
  const booked = db
    .select({ bookingId: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.userId, placeholder('userId')), gt(bookings.endAt, placeholder('after'))));
  const joined = db
    .select({ bookingId: matches.bookingId })
    .from(matchPlayers)
    .innerJoin(matches, eq(matches.id, matchPlayers.matchId))
    .where(
      and(joinedAndEndingAfter(placeholder('userId'), placeholder('after')), isNull(matches.cancelledAt)),
    );
  return db
    .select({
      id: bookings.id,
      ...sessionColumns,
      moveCount: bookings.moveCount,
      matchId: matches.id,
      bookerId: bookings.userId,
    })
    .from(bookings)
    .innerJoin(centres, eq(centres.id, bookings.centreId))
    .innerJoin(pitches, eq(pitches.id, bookings.pitchId))
    .leftJoin(matches, isItsLiveMatch)
    .where(and(sql`${bookings.id} = any(array${union(booked, joined)})`, isConfirmed))
    .orderBy(bookings.startAt, bookings.id);
});

/** A user's bookings and matches as iCalendar text, or the one game of `bookingId`. */
export async function writeCalendar(
  { database, settings, now }: Services,
  userId: string,
  bookingId?: string,
) {
  const stamp = now();
  const after = new Date(stamp.getTime() - CALENDAR_PAST_DAYS * DAY_MS);
  const all = await selectGames(database.db, { userId, after });
  const games = bookingId ? all.filter(({ id }) => id === bookingId) : all;
  if (bookingId && games.length === 0) throw notFound('booking');

  const calendar = new ICalCalendar({
    prodId: { company: 'Indoor Football Booking', product: 'Calendar' },
    // A file with a name would be imported as a calendar of its own.
    ...(!bookingId && { name: 'Indoor Football', ttl: REFRESH_SECONDS }),
  });
  for (const game of games) {
    const { title, location } = eventWordingOf(game);
    const url =
      settings.publicUrl + (game.bookerId === userId ? `/bookings/${game.id}` : `/matches/${game.matchId}`);
    calendar.createEvent({
      // The booking's, which outlasts a move and the making or cancelling of its match.
      id: `${game.id}@indoor-football-booking`,
      sequence: game.moveCount,
      stamp,
      start: game.startAt,
      end: game.endAt,
      status: ICalEventStatus.CONFIRMED,
      summary: title,
      location,
      description: url,
      url,
    });
  }
  return calendar.toString();
}
