import { z } from 'zod';
import { PITCH_FORMATS, SLOT_MINUTES } from '../limits';
import {
  MAX_LATITUDE,
  MAX_LONGITUDE,
  readAddress,
  readCentreInfo,
  readCentreName,
  readClockTime,
  readCurrency,
  readPhone,
  readPitchName,
  readTimeZone,
} from '../readers';
import { count, text } from './common';
import { degrees, priceCents, typed, wholeNumber } from './inputs';

export const Centre = z.object({
  id: text,
  name: text,
  addressText: text,
  phone: text.nullable(),
  info: text.nullable().describe('A few lines for players, such as parking and footwear'),
  lat: z.number(),
  lng: z.number(),
  timezone: text,
  currency: text,
  openTime: text,
  closeTime: text,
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
  lat: degrees(MAX_LATITUDE),
  lng: degrees(MAX_LONGITUDE),
  timezone: typed(readTimeZone),
  currency: typed(readCurrency),
  openTime: typed(readClockTime),
  closeTime: typed(readClockTime),
  slotMinutes: wholeNumber(SLOT_MINUTES.min, SLOT_MINUTES.max),
  hidden: z.boolean(),
});
export const NewCentreBody = centreFields.extend({
  phone: centreFields.shape.phone.default(null),
  info: centreFields.shape.info.default(null),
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
