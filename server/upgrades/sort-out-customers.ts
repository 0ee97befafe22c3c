// 0.3 kept a row for each way that a person was typed, and told people apart by a phone's last eight digits.
import { count, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { pgTable } from 'drizzle-orm/pg-core';
import { readCentre } from '../centres/centres';
import { countryOf } from '../centres/country';
import { merged, type CustomerRow } from '../customers/details';
import { phoneKeyOf, type Country } from '../customers/phones';
import { saveMerged } from '../customers/rows';
import type { Db } from '../db/database';
import { anyOf } from '../db/rows';
import { bookings, customers } from '../db/schema';
import { key } from '../db/schema/columns';
import { keyOf } from '../folding';
import { groupsOf, idsOf } from '../lists';

// The migration made this table for the step below.
const tiedCustomers = pgTable('tied_customers', { id: key('id'), personId: key('person_id').notNull() });

type TiedRow = CustomerRow & { personId: string };

/** By email, else by whole number. Names with nothing beside them stay as 0.3 tied them. */
function toPeople(rows: TiedRow[], country: Country) {
  const personByNumber = new Map<string, string>();
  /** Where several emails share a number, a row without one stays with the person that it was tied to. */
  const numbersOf = ({ phone, personId }: TiedRow) =>
    phone ? [`${personId} ${phoneKeyOf(phone, country)}`, phoneKeyOf(phone, country)] : [];
  for (const row of rows.toReversed())
    if (row.email) for (const number of numbersOf(row)) personByNumber.set(number, row.email);

  function personOf(row: TiedRow) {
    const numbers = numbersOf(row);
    const ofNumber = numbers.map((number) => personByNumber.get(number)).find(Boolean) ?? numbers.at(-1);
    return row.email ?? ofNumber ?? `${row.personId} ${row.name === null ? row.id : keyOf(row.name)}`;
  }

  return groupsOf(rows, personOf).filter(({ length }) => length > 1);
}

async function sortOutCentre(tx: Db, centreId: string) {
  // The spelling with the most bookings becomes the person's name.
  const rows = await tx
    .select({ ...getTableColumns(customers), personId: tiedCustomers.personId })
    .from(customers)
    .innerJoin(tiedCustomers, eq(tiedCustomers.id, customers.id))
    .leftJoin(bookings, eq(bookings.customerId, customers.id))
    .where(eq(customers.centreId, centreId))
    .groupBy(customers.id, tiedCustomers.personId)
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
}

/** Makes them one row a person. */
export async function sortOutCustomers(tx: Db) {
  for (const { id } of await tx.selectDistinct({ id: customers.centreId }).from(customers))
    await sortOutCentre(tx, id);
  await tx.execute(sql`drop table ${tiedCustomers}`);
}
