import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { centreKey } from './centres';
import { key, money, notedForIds } from './columns';
import { customers } from './customers';

// A regular's terms, which each new week gets.
export const series = pgTable(
  'series',
  {
    id: key('id').primaryKey(),
    centreId: centreKey().notNull(),
    customerId: key('customer_id')
      .notNull()
      .references(() => customers.id),
    note: text('note'),
    notedForIds: notedForIds(),
    pitchIds: jsonb('pitch_ids').$type<string[]>().notNull(),
    localStart: text('local_start').notNull(),
    minutes: integer('minutes').notNull(),
    everyWeeks: integer('every_weeks').notNull(),
    until: key('until').notNull(),
    lastDate: key('last_date').notNull(),
    // The number of the week of `lastDate`. The first is 0, and a move of the series keeps the numbers.
    lastWeek: integer('last_week').notNull().default(0),
    // Null if each booking gets its own proposal.
    priceCents: money('price_cents'),
    currency: text('currency').notNull(),
    // Staff have cut it short, or have said that it may end.
    isLetGo: boolean('is_let_go').notNull().default(false),
  },
  (one) => [
    index('series_ending').on(one.centreId, one.lastDate),
    index('series_noted_for')
      .using('gin', one.notedForIds)
      .where(sql`noted_for_ids is not null`),
    index('series_customer').on(one.customerId),
  ],
);
