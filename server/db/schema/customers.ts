import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { centreKey } from './centres';
import { key } from './columns';

// One person whom a centre's desk has booked for. Erasing or merging blanks the row.
export const customers = pgTable(
  'customers',
  {
    id: key('id').primaryKey(),
    centreId: centreKey().notNull(),
    name: text('name'),
    phone: text('phone'),
    email: key('email'),
    // Whatever else the desk has typed for them.
    otherNames: jsonb('other_names').$type<string[]>().notNull().default([]),
    otherPhones: jsonb('other_phones').$type<string[]>().notNull().default([]),
    // Their account is gone or suspended, so the rest is erased once the centre no longer needs it.
    isToErase: boolean('is_to_erase').notNull().default(false),
    // Where this id now leads. That row is never a merged one.
    mergedIntoId: key('merged_into_id').references((): AnyPgColumn => customers.id, { onDelete: 'cascade' }),
  },
  (customer) => [
    index('customers_email')
      .on(customer.email)
      .where(sql`email is not null`),
    index('customers_to_erase')
      .on(customer.id)
      .where(sql`is_to_erase`),
    index('customers_merged')
      .on(customer.mergedIntoId)
      .where(sql`merged_into_id is not null`),
  ],
);

// Each erasure at a centre renews its revision, by which a device knows that what it has stored must go.
export const erasures = pgTable('erasures', {
  centreId: centreKey().primaryKey(),
  revision: text('revision').notNull(),
});

// The search's index, which search-index/terms.ts keeps.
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
