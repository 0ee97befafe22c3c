// The app imports only the types of this file, which keeps zod out of its bundle.
import { z } from 'zod';
import { LEVELS, MAX_GUESTS, MAX_PRICE_CENTS, PITCH_FORMATS, SLOT_MINUTES } from './limits';
import {
  MAX_LATITUDE,
  MAX_LONGITUDE,
  readAddress,
  readCentreName,
  readClockTime,
  readCode,
  readCurrency,
  readDisplayName,
  readEmail,
  readPitchName,
  readReason,
  readTimeZone,
  type Reader,
} from './readers';

const typed = <T>(read: Reader<T>) =>
  z.string('Fill this in.').transform((text, context) => {
    const reading = read(text);
    if ('value' in reading) return reading.value;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  });

const between = (min: number, max: number) => `Enter a number from ${min} to ${max}.`;
const wholeNumber = (min: number, max: number) => z.int(between(min, max)).min(min).max(max);
const degrees = (max: number) => z.number(between(-max, max)).min(-max).max(max);

const id = z.string('This is not a valid id.').regex(/^[\w-]{1,64}$/);
const level = z.enum(LEVELS, `Choose ${LEVELS.join(', ')}.`);
const isThisCentury = (text: string) => text.startsWith('20');
const date = z.iso.date('Use a date like 2027-03-28.').refine(isThisCentury, 'Use a year from 2000 to 2099.');
const instant = z.iso
  .datetime({ offset: true, error: 'Use a time like 2027-03-28T16:00:00Z.' })
  .refine(isThisCentury, 'Use a year from 2000 to 2099.')
  .transform((text) => new Date(text));
const shareCode = z
  .string('This is not a match link.')
  .trim()
  .toLowerCase()
  .regex(/^[\w-]{1,64}$/);
const cursor = z.string('Use the nextCursor of the page before.');
const serial = cursor.regex(/^\d{1,15}$/).transform(Number);
const guestCount = wholeNumber(0, MAX_GUESTS);
const priceCents = wholeNumber(0, MAX_PRICE_CENTS);

export const IdParams = z.object({ id });
export const UserParams = z.object({ id, userId: id });
export const ShareCodeParams = z.object({ shareCode });
export const DateQuery = z.object({ date: date.optional() });

export const EmailBody = z.object({ email: typed(readEmail) });
export const VerifyBody = EmailBody.extend({ code: typed(readCode) });

export const ProfileBody = z
  .object({ displayName: typed(readDisplayName), level, favouriteCentreId: id.nullable() })
  .partial();

const centreFields = z.object({
  name: typed(readCentreName),
  addressText: typed(readAddress),
  lat: degrees(MAX_LATITUDE),
  lng: degrees(MAX_LONGITUDE),
  timezone: typed(readTimeZone),
  currency: typed(readCurrency),
  openTime: typed(readClockTime),
  closeTime: typed(readClockTime),
  slotMinutes: wholeNumber(SLOT_MINUTES.min, SLOT_MINUTES.max),
});
export const NewCentreBody = centreFields.extend({
  slotMinutes: centreFields.shape.slotMinutes.default(SLOT_MINUTES.usual),
});
export const CentreChangesBody = centreFields.partial();

const pitchFields = z.object({
  name: typed(readPitchName),
  format: z.enum(PITCH_FORMATS, `Choose ${PITCH_FORMATS.join(' or ')}.`),
  pricePerSlotCents: priceCents,
  active: z.boolean(),
});
export const NewPitchBody = pitchFields.extend({ active: z.boolean().default(true) });
export const PitchChangesBody = pitchFields.partial();

export const BlockBody = z.object({ startAt: instant, endAt: instant, reason: typed(readReason) });

export const NewMatchBody = z.object({ isPublic: z.boolean(), level: level.optional() });
export const BookingBody = z.object({
  pitchId: id,
  startAt: instant,
  priceCents: priceCents.optional(),
  match: NewMatchBody.optional(),
});
export const CancelBody = z.object({ reason: typed(readReason).optional() }).nullish();

export const GuestsBody = z.object({ guestCount });
export const JoinBody = z.object({ guestCount: guestCount.default(0), shareCode: shareCode.optional() });
export const FindMatchesQuery = z.object({
  centreId: id.optional(),
  date: date.optional(),
  level: z
    .string()
    .transform((list) =>
      list
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .pipe(z.array(level))
    .optional(),
  cursor: cursor.regex(/^\d{1,13}\.\w{1,32}$/).optional(),
});

export const NotificationsQuery = z.object({ cursor: serial.optional() });
export const ReadNotificationsBody = z.object({ upToId: serial.optional() }).nullish();

export type ProfileChanges = z.output<typeof ProfileBody>;
export type NewCentre = z.output<typeof NewCentreBody>;
export type CentreChanges = z.output<typeof CentreChangesBody>;
export type NewPitch = z.output<typeof NewPitchBody>;
export type PitchChanges = z.output<typeof PitchChangesBody>;
export type NewBlock = z.output<typeof BlockBody>;
export type NewMatch = z.output<typeof NewMatchBody>;
export type NewBooking = z.output<typeof BookingBody>;
export type JoinRequest = z.output<typeof JoinBody>;
export type MatchSearch = z.output<typeof FindMatchesQuery>;

/** The same requests as the app sends them, with times as text. */
export type NewBlockJson = z.input<typeof BlockBody>;
export type NewBookingJson = z.input<typeof BookingBody>;
