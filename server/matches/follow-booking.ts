// What the centre changes about a locked booking, its match follows.
import { sql } from 'drizzle-orm';
import { anyOf } from '../db/rows';
import { moveInvites } from '../invites/store';
import { idsOf } from '../lists';
import { asCentre } from '../notifications/rations';
import type { Write } from '../writes/write';
import { inDraft } from './draft';
import { hintMatch } from './hints';
import { lockFutureMatchesOn, lockMatches } from './locks';
import { fitToPitch, offerPlaces } from './place-steps';
import { freePlacesOf, memberIdsOf, readMatches, readMatchesOf, waiterIdsOf } from './view';

/** A match, its players and its waiters each hold a copy of its booking's times. */
const copyTimes = (ids: string[]) => sql`with moved as (
    update matches set start_at = bookings.start_at, end_at = bookings.end_at from bookings
    where matches.id = ${anyOf(ids)} and bookings.id = matches.booking_id
    returning matches.id, matches.start_at, matches.end_at),
  players as (update match_players set match_end_at = moved.end_at from moved where match_id = moved.id)
  update match_waiters set match_start_at = moved.start_at from moved where match_id = moved.id`;

/** For bookings that have just been moved. A smaller pitch puts nobody out. Returns each one's players and waiters. */
export async function moveMatches(w: Write, moved: { id: string; matchId: string | null }[]) {
  const ids = moved.flatMap(({ matchId }) => matchId ?? []);
  const live = (await lockMatches(w.tx, ids)).filter(({ cancelledBy }) => !cancelledBy);
  if (live.length > 0) {
    await w.tx.execute(copyTimes(idsOf(live)));
    await moveInvites(w.tx, idsOf(live));
  }
  const peopleOf = new Map<string, string[]>();
  await inDraft(asCentre(w), (draft) => {
    for (const match of live) {
      hintMatch(draft, match);
      const after = offerPlaces(draft, fitToPitch(draft, match), freePlacesOf(match));
      peopleOf.set(match.bookingId, [...memberIdsOf(after), ...waiterIdsOf(after)]);
    }
  });
  return peopleOf;
}

/** The coming matches on a locked pitch have as many places as its format. */
export async function fitMatchesTo(w: Write, pitchId: string) {
  const ids = (await lockFutureMatchesOn(w.tx, pitchId, w.now())).map(({ id }) => id);
  const coming = await readMatches(w.tx, ids);
  await inDraft(asCentre(w), (draft) => {
    for (const match of coming) {
      const after = fitToPitch(draft, match);
      if (after.capacity > match.capacity) offerPlaces(draft, after, freePlacesOf(match));
    }
  });
}

/** Their shares follow their bookings' new price. */
export async function repriceMatches(w: Write, repriced: { id: string; matchId: string | null }[]) {
  for (const match of await readMatchesOf(w.tx, repriced)) hintMatch(w, match);
}
