// So that one person cannot take the free places of every match.
import { sql } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { MAX_COMING_PLACES } from '../../src/types/rules/matches';
import { placeholder } from '../db/database';
import { Refusal } from '../refusal';
import { waiterOf, type MatchRow } from './view';

export interface Held {
  accountIds: string[];
  count: number;
}

/**
 * What a mailbox holds on other people's bookings, for the placeholders `mailboxHash` and `now`.
 * It stays true for as long as the mailbox is locked.
 */
export const heldByMailbox = sql<Held>`(
  select json_build_object('accountIds', own.ids, 'count', (
    select count(*) from (
      select match_id from match_players
      where user_id = any(own.ids) and match_end_at > ${placeholder('now')} and status = 'joined'
      union all select match_id from match_waiters
      where user_id = any(own.ids) and match_start_at > ${placeholder('now')}) held
    where (select cancelled_at is null and start_at > ${placeholder('now')}
        and (select coalesce(user_id <> all(own.ids), true) from bookings where id = booking_id)
      from matches where id = held.match_id)))
  from (select array_agg(id) as ids from users where mailbox_hash = ${placeholder('mailboxHash')}) own)`;

/** A wait that changes, or becomes a place, is counted already. */
export function requireUnderPlaceLimit({ count, accountIds }: Held, match: MatchRow, user: Me) {
  if (count < MAX_COMING_PLACES || waiterOf(match, user.id)) return;
  if (match.bookerId && accountIds.includes(match.bookerId)) return;
  throw new Refusal(
    'place_limit',
    `You can be in or waiting for at most ${MAX_COMING_PLACES} upcoming matches that others booked. Leave one or stop waiting for one, from Home, before you join another.`,
  );
}
