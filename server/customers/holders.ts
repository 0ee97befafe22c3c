// Whose a booking is, as staff see it, in SQL. Its name and email need `joinHolder` after `bookings`.
import { sql, type SQL } from 'drizzle-orm';
import { ERASED_CUSTOMER } from '../../src/types/rules/desk';
import { shownName } from '../users/names';

export const joinHolder = sql`left join users on users.id = bookings.user_id
  left join customers on customers.id = bookings.customer_id`;

export const holderName = sql<string>`coalesce(customers.name, case
  when customers.id is null or users.deleted_at is not null then ${shownName}
  else '${sql.raw(ERASED_CUSTOMER)}' end)`;

export const holderEmail = sql<
  string | null
>`case when customers.id is null then users.email else customers.email end`;

export const lastDateOfCustomer = sql<string | null>`(select opening_day::text from bookings latest
  where latest.customer_id = customers.id order by latest.end_at desc limit 1)`;

/** The no-shows at a centre of an account and of a customer, who are one person. */
export function noShowsOf(who: { centreId: SQL; userId: SQL; customerId: SQL }, before = sql`'infinity'`) {
  const isMissed = sql`missed.is_no_show and missed.start_at < ${before}`;
  return sql<number>`((select count(*) from bookings missed
      where missed.user_id = ${who.userId} and missed.centre_id = ${who.centreId} and ${isMissed})
    + case when ${who.customerId} is null then 0 else (select count(*) from bookings missed
      where missed.customer_id = ${who.customerId} and ${isMissed} and (missed.user_id = ${who.userId}) is not true) end)::int`;
}
