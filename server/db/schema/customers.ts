import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { centreKey } from './centres';
import { key, money } from './columns';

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

// What extending a regular's bookings repeats.
export const series = pgTable(
  'series',
  {
    id: key('id').primaryKey(),
    centreId: centreKey().notNull(),
    pitchIds: jsonb('pitch_ids').$type<string[]>().notNull(),
    localStart: text('local_start').notNull(),
    minutes: integer('minutes').notNull(),
    everyWeeks: integer('every_weeks').notNull(),
    until: key('until').notNull(),
    lastDate: key('last_date').notNull(),
    // Null if each booking gets its own proposal.
    priceCents: money('price_cents'),
    currency: text('currency').notNull(),
    // Staff have cut it short, or have said that it may end.
    isLetGo: boolean('is_let_go').notNull().default(false),
  },
  (one) => [index('series_ending').on(one.centreId, one.lastDate)],
);
