// What the centre changes about a locked booking, its match follows.
import { inArray, sql } from 'drizzle-orm';
import { THREAD_DAYS_AFTER_MATCH } from '../../src/types/limits';
import { matches } from '../db/schema';
import type { Write } from '../writes/write';
import { hintMatch } from './hints';
import { capacityFor, offerPlaces } from './places';
import { freePlacesOf, memberIdsOf, readMatchesOf, waiterIdsOf } from './view';

/** Every copy of a match's times follows its booking's. */
const copyTimes = (capacities: Record<string, number>) => sql`with moved as (
    update matches set start_at = bookings.start_at, end_at = bookings.end_at, capacity = given.value::int
    from json_each_text(${JSON.stringify(capacities)}::json) given, bookings
    where matches.id = given.key collate "C" and bookings.id = matches.booking_id
    returning matches.id, matches.start_at, matches.end_at),
  players as (update match_players set match_end_at = moved.end_at from moved where match_id = moved.id),
  waiters as (update match_waiters set match_start_at = moved.start_at from moved where match_id = moved.id),
  invited as (update invites set match_start_at = moved.start_at from moved where match_id = moved.id)
  update tencent_groups set closes_at = moved.end_at + ${THREAD_DAYS_AFTER_MATCH} * interval '24 hours'
  from moved where match_id = moved.id`;

/** For bookings that have just been moved. A smaller pitch puts nobody out. Returns each one's players and waiters. */
export async function moveMatches(w: Write, moved: { id: string; matchId: string | null }[]) {
  const peopleOf = new Map<string, string[]>();
  const ids = moved.flatMap(({ matchId }) => matchId ?? []);
  if (ids.length === 0) return peopleOf;
  await w.tx
    .select({ id: matches.id })
    .from(matches)
    .where(inArray(matches.id, ids))
    .orderBy(matches.id)
    .for('no key update');
  const live = (await readMatchesOf(w.tx, moved)).filter(({ cancelledBy }) => !cancelledBy);
  const capacities = Object.fromEntries(live.map((match) => [match.id, capacityFor(match, match.occupied)]));
  await w.tx.execute(copyTimes(capacities));
  for (const match of live) {
    hintMatch(w, match);
    const fitted = { ...match, capacity: capacityFor(match, match.occupied) };
    const after = await offerPlaces(w, fitted, freePlacesOf(match));
    peopleOf.set(match.bookingId, [...memberIdsOf(after), ...waiterIdsOf(after)]);
  }
  return peopleOf;
}

/** Their shares follow their bookings' new price. */
export async function repriceMatches(w: Write, repriced: { id: string; matchId: string | null }[]) {
  for (const match of await readMatchesOf(w.tx, repriced)) hintMatch(w, match);
}
