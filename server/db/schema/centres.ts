import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Band, Week } from '../../../src/types/rules/hours';
import { PITCH_FORMATS } from '../../../src/types/rules/limits';
import { key, money, percent } from './columns';

export const centres = pgTable('centres', {
  id: key('id').primaryKey(),
  name: text('name').notNull(),
  addressText: text('address_text').notNull(),
  phone: text('phone'),
  info: text('info'),
  businessDetails: text('business_details'),
  vatPercent: percent('vat_percent'),
  lat: doublePrecision('lat').notNull(),
  lng: doublePrecision('lng').notNull(),
  timezone: text('timezone').notNull(),
  // Null follows the time zone: read it through `countryOf`.
  country: text('country'),
  currency: text('currency').notNull(),
  days: jsonb('days').$type<Week>().notNull(),
  priceBands: jsonb('price_bands').$type<Band[]>().notNull().default([]),
  slotMinutes: integer('slot_minutes').notNull(),
  hidden: boolean('hidden').notNull().default(false),
});
export const centreKey = (name = 'centre_id') => key(name).references(() => centres.id);

export const pitches = pgTable(
  'pitches',
  {
    id: key('id').primaryKey(),
    centreId: centreKey().notNull(),
    name: text('name').notNull(),
    format: text('format', { enum: PITCH_FORMATS }).notNull(),
    pricePerSlotCents: money('price_per_slot_cents').notNull(),
    active: boolean('active').notNull(),
  },
  (pitch) => [index('pitches_centre').on(pitch.centreId)],
);
export const pitchKey = () => key('pitch_id').references(() => pitches.id);

// One row. Triggers in a custom migration renew it with each change to a centre or a pitch.
export const catalogue = pgTable('catalogue', { revision: uuid('revision').notNull().defaultRandom() });
