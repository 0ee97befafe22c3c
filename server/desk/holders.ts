// Whose a booking is, as staff see it, in SQL. Its name and email need `joinHolder` after `bookings`.
import { sql, type SQL } from 'drizzle-orm';
import { ERASED_CUSTOMER } from '../../src/types/desk-rules';
import { shownName } from '../users/names';

export const joinHolder = sql`left join users on users.id = bookings.user_id
  left join customers on customers.id = bookings.customer_id`;

export const holderName = sql<string>`coalesce(customers.name, case
  when customers.id is null or users.deleted_at is not null then ${shownName}
  else '${sql.raw(ERASED_CUSTOMER)}' end)`;

export const holderEmail = sql<
  string | null
>`case when customers.id is null then users.email else customers.email end`;

/** The no-shows at a centre of an account, and of everything that the desk has typed for one person. */
export function noShowsOf(who: { centreId: SQL; userId: SQL; personId: SQL }, before = sql`'infinity'`) {
  const isMissed = sql`missed.is_no_show and missed.start_at < ${before}`;
  return sql<number>`((select count(*) from bookings missed
      where missed.user_id = ${who.userId} and missed.centre_id = ${who.centreId} and ${isMissed})
    + case when ${who.personId} is null then 0 else (select count(*) from customers same
      join bookings missed on missed.customer_id = same.id
      where same.person_id = ${who.personId} and ${isMissed} and (missed.user_id = ${who.userId}) is not true) end)::int`;
}
