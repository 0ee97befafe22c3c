import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { CustomerRecord } from '../../src/types/api/customers';
import type { Me } from '../../src/types/api/users';
import { ERASED_CUSTOMER, MAX_NAMESAKES } from '../../src/types/rules/desk';
import { requireStaffOf } from '../auth/roles';
import { selectNoted, selectWithReason } from '../bookings/staff-text';
import type { Db } from '../db/database';
import { anyOf } from '../db/rows';
import { customers } from '../db/schema';
import { keyOf } from '../folding';
import { found } from '../refusal';
import { namesOf } from './details';
import { lastDateOfCustomer } from './holders';
import { isReachedBy } from './rows';

const thisCustomer = sql`array[customers.id]`;

const selectRecords = (db: Db) =>
  db
    .select({
      id: customers.id,
      centreId: customers.centreId,
      name: sql<string>`coalesce(name, ${ERASED_CUSTOMER})`,
      phone: customers.phone,
      email: customers.email,
      otherNames: customers.otherNames,
      otherPhones: customers.otherPhones,
      isErased: sql<boolean>`name is null`,
      bookingCount: sql<number>`(select count(*)::int from bookings where customer_id = customers.id)`,
      noteCount: sql<number>`cardinality(array(${selectNoted(thisCustomer)} union ${selectWithReason(thisCustomer)}))`,
      lastDate: lastDateOfCustomer,
    })
    .from(customers);

/** All that the desk holds on a customer, and on those who share a name with them. */
export async function readCustomerRecord(db: Db, staff: Me, id: string): Promise<CustomerRecord> {
  const own = found((await selectRecords(db).where(isReachedBy([id])))[0], 'customer');
  requireStaffOf(staff, own.centreId);
  const sharingName = sql`array(select owner_id from customer_terms
    where centre_id = ${own.centreId} and ${eq(sql`term`, anyOf(own.isErased ? [] : namesOf(own).map(keyOf)))})`;
  const namesakes = await selectRecords(db)
    .where(and(eq(customers.id, sql`any(${sharingName})`), ne(customers.id, own.id)))
    .orderBy(desc(customers.id))
    .limit(MAX_NAMESAKES);
  return { ...own, namesakes };
}
