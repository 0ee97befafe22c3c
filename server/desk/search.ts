// Both searches start from `customer_terms`, and read a bounded number of rows whatever the history.
import { sql, type SQL } from 'drizzle-orm';
import type { Suggestion } from '../../src/types/api/customers';
import type { FoundReservations } from '../../src/types/api/desk';
import { MAX_CUSTOMERS_SEARCHED, MAX_SUGGESTIONS } from '../../src/types/rules/desk';
import type { CentreRow } from '../centres/centres';
import { countryOf } from '../centres/country';
import type { StaffRead } from '../centres/staff-read';
import { lastDateOfCustomer, noShowsOf } from '../customers/holders';
import { nationalStartsOf } from '../customers/phones';
import { placeholder, statement, type Db } from '../db/database';
import { epochMs } from '../db/packed';
import { rotationsOf } from '../folding';
import { toPage } from '../http/paging';
import { shownName } from '../users/names';
import { AFTER_EVERY_ID, readReservations } from './reservations';

const centreId = sql`${placeholder('centreId')}`;
const PAGE_SIZE = 50;
// A customer has several terms, of which more than one may match.
const TERMS_PER_OWNER = 4;

/** Those with a term that starts as the text does, from whichever of its words. The closest come first. */
const ownersMatching = (most: number) => sql`(select owner_id as id, min(term) as term
  from unnest(${placeholder('starts')}::text[]) start,
    lateral (select owner_id, term from customer_terms
      where centre_id = ${centreId} and term >= start and term < start || ${placeholder('lastCharacter')}::text
      order by term limit ${sql.raw(String(most * TERMS_PER_OWNER))}) terms
  group by owner_id order by 2, 1 desc limit ${sql.raw(String(most))}) owners`;

const searchValues = (centre: Pick<CentreRow, 'id' | 'country' | 'timezone'>, q: string) => ({
  centreId: centre.id,
  starts: [...new Set([...rotationsOf(q), ...nationalStartsOf(q, countryOf(centre))])],
  lastCharacter: '\u{10FFFF}',
});

const selectSuggestions = statement<ReturnType<typeof searchValues>>('select_suggestions')((db) =>
  db
    .select({
      id: sql<string>`owners.id`,
      userId: sql<string | null>`users.id`,
      name: sql<string>`coalesce(customers.name, ${shownName})`,
      phone: sql<string | null>`customers.phone`,
      email: sql<string | null>`coalesce(customers.email, users.email)`,
      noShows: noShowsOf({ centreId, userId: sql`users.id`, customerId: sql`customers.id` }),
      isErasable: sql<boolean>`customers.id is not null`,
      lastDate: lastDateOfCustomer,
    })
    .from(
      sql`${ownersMatching(2 * MAX_SUGGESTIONS)}
        left join customers on customers.id = owners.id
        left join users on users.id = coalesce((select id from users where email = customers.email), owners.id)`,
    )
    .orderBy(sql`owners.term, owners.id desc`),
);

export async function suggestCustomers({ db, centre }: StaffRead, q: string): Promise<Suggestion[]> {
  const all = await selectSuggestions(db, searchValues(centre, q));
  // A player whom the desk has booked for too is offered once, as its customer.
  const atDesk = new Set(all.filter(({ isErasable }) => isErasable).map(({ userId }) => userId));
  return all.filter((one) => !atDesk.has(one.id)).slice(0, MAX_SUGGESTIONS);
}

const selectOwners = statement<ReturnType<typeof searchValues>>('select_owners')((db) =>
  db
    .select({ id: sql<string>`id` })
    .from(ownersMatching(MAX_CUSTOMERS_SEARCHED + 1))
    .orderBy(sql`term, id desc`),
);

/** The next of the owners' bookings from a point in time, in one direction. */
function bookingsFrom(side: 'ahead' | 'past') {
  const [beyond, direction] = side === 'ahead' ? [sql`>`, sql`asc`] : [sql`<`, sql`desc`];
  const next = sql`order by end_at ${direction}, id ${direction} limit ${sql.raw(String(PAGE_SIZE + 1))}`;
  const endAt = sql`${placeholder('endAt')}::timestamptz`;
  const ofOwner = (isTheirs: SQL) => sql`(select id, end_at from bookings
    where ${isTheirs} and end_at ${beyond}= ${endAt} and (end_at, id) ${beyond} (${endAt}, ${placeholder('id')}) ${next})`;
  const isNotErased = sql`(customer_id is null or (select name from customers where id = customer_id) is not null)`;
  type FoundValues = { centreId: string; ownerIds: string[]; endAt: Date; id: string };
  const select = statement<FoundValues>(`select_found_${side}`)((db) =>
    db
      .select({ id: sql<string>`id`, end: epochMs(sql`end_at`).mapWith(Number) })
      .from(
        sql`(select distinct theirs.* from unnest(${placeholder('ownerIds')}::text[]) owner_id,
        lateral (${ofOwner(sql`customer_id = owner_id`)}
          union all ${ofOwner(sql`user_id = owner_id and centre_id = ${centreId} and ${isNotErased}`)}) theirs
        ${next}) found`,
      )
      .orderBy(sql`end_at ${direction}, id ${direction}`),
  );
  return async (db: Db, values: FoundValues) =>
    (await select(db, values)).map(({ id, end }) => ({ id, cursor: `${side}.${end}.${id}` }));
}
const [readAhead, readPast] = [bookingsFrom('ahead'), bookingsFrom('past')];

/** Those still to end, soonest first, and then the past ones, latest first. */
export async function searchBookings(
  { db, now, centre }: StaffRead,
  { q, cursor }: { q: string; cursor?: string },
): Promise<FoundReservations> {
  const owners = await selectOwners(db, searchValues(centre, q));
  const ownerIds = owners.slice(0, MAX_CUSTOMERS_SEARCHED).map((owner) => owner.id);

  const fromNow = { centreId: centre.id, ownerIds, endAt: now, id: AFTER_EVERY_ID };
  const [side, end, lastId = ''] = cursor?.split('.') ?? [];
  const from = cursor ? { ...fromNow, endAt: new Date(Number(end)), id: lastId } : fromNow;
  const ahead = side === 'past' ? [] : await readAhead(db, from);
  const past = ahead.length > PAGE_SIZE ? [] : await readPast(db, side === 'past' ? from : fromNow);
  const { items, nextCursor } = toPage([...ahead, ...past], PAGE_SIZE, (last) => last.cursor);
  return {
    items: await readReservations(
      db,
      { centre, now },
      items.map((item) => item.id),
    ),
    nextCursor,
    isPartial: owners.length > MAX_CUSTOMERS_SEARCHED,
  };
}
