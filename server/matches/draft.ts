// Changes to locked matches are worked out in memory and saved together, so one costs what thousands do in statements.
import { sql } from 'drizzle-orm';
import { ONE_ROW, placeholder, statement, together, type Db } from '../db/database';
import { matchWaiters } from '../db/schema';
import { endInvites, markAccepted } from '../invites/store';
import { notifyAll, retractAll, type Like, type Notice } from '../notifications/notify';
import type { Write } from '../writes/write';
import type { Party, RosterEntry } from './people';
import type { MatchRow } from './view';

type Head = Pick<MatchRow, 'id' | 'organiserId' | 'capacity' | 'occupied'>;
type Place = Party & Pick<RosterEntry, 'status'> & { matchId: string; matchEndAt: Date };

export interface Draft extends Omit<Write, 'tx'> {
  heads: Map<string, Head>;
  /** At most one for a player of a match. */
  places: Place[];
  endedWaits: { matchId: string; userId: string }[];
  acceptedInviteIds: string[];
  endedInviteIds: string[];
  retractions: Like[];
  notices: Notice[];
}

const given = (name: string) => sql`${placeholder(name)}::json`;

const upsertPlaces = statement<{ heads: string; places: string; now: Date }>('write_places')((db) =>
  db
    .with(
      db.$with('counted', {}).as(sql`
        update matches set organiser_id = head."organiserId", capacity = head.capacity, occupied = head.occupied
        from json_to_recordset(${given('heads')}) head (id text, "organiserId" text, capacity int, occupied int)
        where matches.id = head.id`),
      db.$with('placed', {}).as(sql`
        insert into match_players (match_id, user_id, guest_count, guest_names, status, match_end_at, joined_at)
        select *, ${placeholder('now')}::timestamptz from json_to_recordset(${given('places')}) place (
          "matchId" text, "userId" text, "guestCount" int, "guestNames" text[], status text, "matchEndAt" timestamptz)
        on conflict (match_id, user_id) do update set
          guest_count = excluded.guest_count, guest_names = excluded.guest_names, status = excluded.status,
          joined_at = case when match_players.status = 'left' and excluded.status = 'joined'
            then excluded.joined_at else match_players.joined_at end`),
    )
    .select({ done: sql`true` })
    .from(ONE_ROW),
);

const writePlaces = (tx: Db, heads: Head[], places: Place[], now: Date) =>
  upsertPlaces(tx, { heads: JSON.stringify(heads), places: JSON.stringify(places), now });

/** The organiser's, in a match that was stored with their place counted. */
export const writePlace = (tx: Db, { now, ...place }: Place & Partial<Head> & { now: Date }) =>
  writePlaces(tx, [], [place], now);

const deleteWaits = statement<{ waits: string }>('delete_waits')((db) =>
  db.delete(matchWaiters).where(
    sql`(match_id, user_id) in (
      select * from json_to_recordset(${given('waits')}) wait ("matchId" text, "userId" text))`,
  ),
);

/** Returns the match, whose organiser or count of places has changed. */
export function keepHead(draft: Draft, match: MatchRow) {
  const { id, organiserId, capacity, occupied } = match;
  draft.heads.set(id, { id, organiserId, capacity, occupied });
  return match;
}

export async function inDraft<Result>(w: Write, change: (draft: Draft) => Result) {
  const { tx, ...rest } = w;
  const draft: Draft = {
    ...rest,
    heads: new Map(),
    places: [],
    endedWaits: [],
    acceptedInviteIds: [],
    endedInviteIds: [],
    retractions: [],
    notices: [],
  };
  const result = change(draft);
  const { heads, endedWaits, acceptedInviteIds } = draft;
  await together(
    heads.size > 0 && writePlaces(tx, [...heads.values()], draft.places, w.now()),
    endedWaits.length > 0 && deleteWaits(tx, { waits: JSON.stringify(endedWaits) }),
    acceptedInviteIds.length > 0 && markAccepted(tx, { ids: acceptedInviteIds }),
    retractAll(w, draft.retractions),
    notifyAll(w, draft.notices),
    endInvites(w, draft.endedInviteIds),
  );
  return result;
}
