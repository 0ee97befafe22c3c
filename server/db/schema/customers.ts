import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { centreKey } from './centres';
import { key } from './columns';

// A row for each way that the desk has typed someone, so that a booking keeps its own name. Erasing blanks it.
export const customers = pgTable(
  'customers',
  {
    id: key('id').primaryKey(),
    centreId: centreKey().notNull(),
    // Shared by the rows that mean one person.
    personId: key('person_id').notNull(),
    name: text('name'),
    phone: text('phone'),
    email: key('email'),
    // Their account is gone or suspended, so the rest is erased once the centre no longer needs it.
    isToErase: boolean('is_to_erase').notNull().default(false),
  },
  (customer) => [
    index('customers_person').on(customer.personId),
    index('customers_email')
      .on(customer.email)
      .where(sql`email is not null`),
    index('customers_to_erase')
      .on(customer.personId)
      .where(sql`is_to_erase`),
  ],
);

// The search's index, which users/search-terms.ts keeps.
export const customerTerms = pgTable(
  'customer_terms',
  {
    centreId: key('centre_id').notNull(),
    term: key('term').notNull(),
    // A customer, or a user who has booked at the centre in the app.
    ownerId: key('owner_id').notNull(),
  },
  (entry) => [
    primaryKey({ columns: [entry.centreId, entry.term, entry.ownerId] }),
    index('customer_terms_owner').on(entry.ownerId, entry.centreId),
  ],
);
