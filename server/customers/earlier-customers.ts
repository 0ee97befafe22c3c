// 0.3 kept a row for each way that a person was typed, and told people apart by a phone's last eight digits.
import { and, count, desc, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { readCentre } from '../centres/centres';
import { countryOf } from '../centres/country';
import type { Database, Db } from '../db/database';
import { anyOf } from '../db/rows';
import { bookings, customers } from '../db/schema';
import { keyOf } from '../folding';
import { groupsOf, idsOf } from '../lists';
import { merged, type CustomerRow } from './details';
import { phoneKeyOf, type Country } from './phones';
import { saveMerged } from './rows';

const SORTING_LOCK = 7_101_014;

const isUnsorted = isNotNull(customers.earlierPersonId);

/** By email, else by whole number. Names with nothing beside them stay as 0.3 tied them. */
function toPeople(rows: CustomerRow[], country: Country) {
  const personByNumber = new Map<string, string>();
  /** Where several emails share a number, a row without one stays with the person that it was tied to. */
  const numbersOf = ({ phone, earlierPersonId }: CustomerRow) =>
    phone ? [`${earlierPersonId} ${phoneKeyOf(phone, country)}`, phoneKeyOf(phone, country)] : [];
  for (const row of rows.toReversed())
    if (row.email) for (const number of numbersOf(row)) personByNumber.set(number, row.email);

  function personOf(row: CustomerRow) {
    const numbers = numbersOf(row);
    const ofNumber = numbers.map((number) => personByNumber.get(number)).find(Boolean) ?? numbers.at(-1);
    return row.email ?? ofNumber ?? `${row.earlierPersonId} ${row.name === null ? row.id : keyOf(row.name)}`;
  }

  return groupsOf(rows, personOf).filter(({ length }) => length > 1);
}

async function sortOutCentre(tx: Db, centreId: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(${SORTING_LOCK})`);
  const isOfCentre = and(eq(customers.centreId, centreId), isUnsorted);
  // The spelling with the most bookings becomes the person's name.
  const rows = await tx
    .select(getTableColumns(customers))
    .from(customers)
    .leftJoin(bookings, eq(bookings.customerId, customers.id))
    .where(isOfCentre)
    .groupBy(customers.id)
    .orderBy(desc(count(bookings.id)), desc(customers.id));
  const country = countryOf(await readCentre(tx, centreId));
  const people = toPeople(rows, country);

  // The diary would no longer show what such a booking was for.
  const renamed = people.flatMap(([kept, ...others]) =>
    others.filter(({ name }) => keyOf(name ?? '') !== keyOf(kept.name ?? '')),
  );
  await tx.execute(sql`update bookings set note = concat_ws(' ', 'Booked as ' || name || '.', note) from customers
    where customers.id = customer_id and ${eq(sql`customers.id`, anyOf(idsOf(renamed)))}`);

  const joined = people.flatMap((person) => merged(person, country));
  await saveMerged(tx, joined);
  await tx.execute(sql`update bookings set user_id = users.id from customers join users using (email)
    where customers.id = customer_id and user_id is null and ${eq(sql`customers.id`, anyOf(idsOf(joined)))}`);
  await tx.update(customers).set({ earlierPersonId: null }).where(isOfCentre);
}

/** Makes them one row a person. Once that is done, it costs one look at an empty index. */
export async function sortOutEarlierCustomers(database: Database) {
  const waiting = await database.db
    .selectDistinct({ id: customers.centreId })
    .from(customers)
    .where(isUnsorted);
  for (const { id } of waiting) await database.transaction((tx) => sortOutCentre(tx, id));
}
