import { and, eq, gt, isNull, sql, type Column } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import { CALENDAR_PAST_DAYS } from '../../src/types/rules/alerts';
import { eventWordingOf } from '../../src/types/wording/calendar-event';
import { isConfirmed, isItsLiveMatch, sessionColumns } from '../bookings/view';
import { placeholder, statement } from '../db/database';
import { bookings, calendarRevisions, centres, matches, matchPlayers, pitches } from '../db/schema';
import { joinedAndEndingAfter } from '../matches/view';
import { notFound } from '../refusal';
import type { Services } from '../services';
import { DAY_MS } from '../time';

const REFRESH_SECONDS = 3600;

// A calendar must hold a component (RFC 5545, 3.6), and this one shows nothing.
const UTC_ZONE = {
  name: 'Etc/UTC',
  generator: (name: string) =>
    [
      'BEGIN:VTIMEZONE',
      `TZID:${name}`,
      'BEGIN:STANDARD',
      'DTSTART:19700101T000000',
      'TZOFFSETFROM:+0000',
      'TZOFFSETTO:+0000',
      'END:STANDARD',
      'END:VTIMEZONE',
    ].join('\n'),
};

const revisionsOf = (id: Column) =>
  sql`coalesce((select ${calendarRevisions.count} from ${calendarRevisions} where ${calendarRevisions.id} = ${id}), 0)`;

const selectGames = statement<{ userId: string; after: Date }>('select_calendar_games')((db) => {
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
      sequence: sql<number>`${bookings.moveCount} + ${revisionsOf(bookings.id)} + ${revisionsOf(centres.id)}`,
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
    ...(games.length === 0 && { timezone: UTC_ZONE }),
  });
  for (const game of games) {
    const { title, location } = eventWordingOf(game);
    const url =
      settings.publicUrl + (game.bookerId === userId ? `/bookings/${game.id}` : `/matches/${game.matchId}`);
    calendar.createEvent({
      // The booking's, which outlasts a move and the making or cancelling of its match.
      id: `${game.id}@indoor-football-booking`,
      sequence: game.sequence,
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
  // The library leaves the last line unended.
  return `${calendar.toString()}\r\n`;
}
