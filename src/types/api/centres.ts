import { z } from 'zod';
import { readCountry } from '../rules/centres';
import { MAX_OFFERS, MAX_PRICE_BANDS } from '../rules/hours';
import { PITCH_FORMATS, SLOT_MINUTES } from '../rules/limits';
import {
  MAX_LATITUDE,
  MAX_LONGITUDE,
  readAddress,
  readBusinessDetails,
  readCentreInfo,
  readCentreName,
  readCurrency,
  readPhone,
  readPitchName,
  readTimeZone,
} from '../rules/readers';
import { isVatPercent, VAT_PROBLEM } from '../rules/till';
import { clockText, count, text, Times } from './common';
import { clockTime, degrees, idsInQuery, pitchIds, priceCents, typed, wholeNumber } from './inputs';

export const Centre = z.object({
  id: text,
  name: text,
  addressText: text,
  phone: text.nullable(),
  info: text.nullable().describe('A few lines for players, such as parking and footwear'),
  businessDetails: text
    .nullable()
    .describe('A few lines for receipts, such as a legal name and a VAT number'),
  vatPercent: z.number().nullable().describe('The VAT that its prices include'),
  lat: z.number(),
  lng: z.number(),
  timezone: text,
  country: text.nullable().describe('The ISO 3166 code of the country in which it reads phone numbers'),
  currency: text,
  openTime: text.describe('Of the week’s first open day, or 00:00 if there is none'),
  closeTime: text.describe('Of the week’s first open day, or 00:00 if there is none'),
  days: z
    .array(z.object({ openTime: clockText, closeTime: clockText }).nullable())
    .describe('Seven, from Monday. A closed day is null'),
  slotMinutes: count,
  hidden: z.boolean().describe('Staff have taken it off the list, and it takes no bookings'),
  isListed: z.boolean().describe('Players see it: it is not hidden and has an active pitch'),
});
export type Centre = z.infer<typeof Centre>;

export const Pitch = z.object({
  id: text,
  centreId: text,
  name: text,
  format: z.enum(PITCH_FORMATS),
  capacity: count,
  pricePerSlotCents: count,
  active: z.boolean(),
});
export type Pitch = z.infer<typeof Pitch>;

const centreFields = z.object({
  name: typed(readCentreName),
  addressText: typed(readAddress),
  phone: typed(readPhone).nullable(),
  info: typed(readCentreInfo).nullable(),
  businessDetails: typed(readBusinessDetails).nullable(),
  vatPercent: z.number(VAT_PROBLEM).min(0).max(100).refine(isVatPercent, VAT_PROBLEM).nullable(),
  lat: degrees(MAX_LATITUDE),
  lng: degrees(MAX_LONGITUDE),
  timezone: typed(readTimeZone),
  country: typed(readCountry).nullable().describe('An ISO 3166 code. Null follows the time zone'),
  currency: typed(readCurrency),
  openTime: clockTime.describe('Sets every day of the week. Refused while the days differ'),
  closeTime: clockTime.describe('Sets every day of the week. Refused while the days differ'),
  slotMinutes: wholeNumber(SLOT_MINUTES.min, SLOT_MINUTES.max),
  hidden: z.boolean(),
});
export const NewCentreBody = centreFields.extend({
  phone: centreFields.shape.phone.default(null),
  info: centreFields.shape.info.default(null),
  businessDetails: centreFields.shape.businessDetails.default(null),
  vatPercent: centreFields.shape.vatPercent.default(null),
  country: centreFields.shape.country.default(null),
  slotMinutes: centreFields.shape.slotMinutes.default(SLOT_MINUTES.usual),
  hidden: z.boolean().default(false),
});
export type NewCentre = z.output<typeof NewCentreBody>;

export const CentreChangesBody = centreFields.partial();
export type CentreChanges = z.output<typeof CentreChangesBody>;

const pitchFields = z.object({
  name: typed(readPitchName),
  format: z.enum(PITCH_FORMATS, `Choose ${PITCH_FORMATS.join(' or ')}.`),
  pricePerSlotCents: priceCents,
  active: z.boolean(),
});
export const NewPitchBody = pitchFields.extend({ active: z.boolean().default(true) });
export type NewPitch = z.output<typeof NewPitchBody>;

export const PitchChangesBody = pitchFields.partial();
export type PitchChanges = z.output<typeof PitchChangesBody>;

const SEVEN_DAYS = 'Give seven days, Monday first.';

export const HoursBody = z.object({
  days: z
    .array(
      z.object({ openTime: clockTime, closeTime: clockTime }, 'Give a day’s hours, or null.').nullable(),
      SEVEN_DAYS,
    )
    .length(7, SEVEN_DAYS)
    .describe('Monday first. A closed day is null. A `closeTime` at or before `openTime` is on the next day'),
});

export const Prices = z.object({
  bands: z.array(
    z.object({
      weekdays: z.array(count),
      from: text,
      to: text,
      pricePerSlotCents: count,
      pitchIds: z.array(text).optional(),
    }),
  ),
});
export type Prices = z.infer<typeof Prices>;

const SOME_DAY = 'Choose at least one day.';

const bands = z
  .array(
    z.object({
      weekdays: z
        .array(wholeNumber(1, 7), SOME_DAY)
        .min(1, SOME_DAY)
        .transform((days) => [...new Set(days)].sort())
        .describe('1 is Monday. A slot after midnight belongs to the day that opened'),
      from: clockTime,
      to: clockTime.describe('At or before `from`, the band runs through midnight'),
      pricePerSlotCents: priceCents,
      pitchIds,
    }),
    'Give a list of bands.',
  )
  .max(MAX_PRICE_BANDS, `A centre can have at most ${MAX_PRICE_BANDS} price bands.`);

export const PricesBody = z.object({
  bands,
  shown: bands
    .optional()
    .describe('The list that these replace. If the centre’s is another, nothing changes'),
});

export const CentreOffer = z.object({
  centreId: text,
  fromPriceCents: count.describe('The lowest price of a slot in its week'),
  currency: text,
  nextFree: Times.extend({ date: clockText.describe('Its opening day') }).nullable(),
});
export type CentreOffer = z.infer<typeof CentreOffer>;

export const OffersQuery = z.object({ ids: idsInQuery(MAX_OFFERS) });
