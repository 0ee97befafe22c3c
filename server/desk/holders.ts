// Whose a booking is, as staff see it. All of this is SQL over `bookings` with `joinHolder`.
import { sql } from 'drizzle-orm';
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
