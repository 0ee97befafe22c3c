// What a user was looking at when they confirmed. Only the fields that are sent are compared.
import { z } from 'zod';
import { BOOKING_STATUSES, MAX_GUESTS } from '../rules/limits';
import { readCurrency } from '../rules/readers';
import { id, instant, priceCents, typed, wholeNumber } from './inputs';

const IF_CHANGED =
  'As the user saw it. If any of it has changed, the request is refused as `booking_changed`';
const SEND_AN_OBJECT = 'Send what was shown as an object.';

const cents = wholeNumber(-Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);
const terms = { pitchId: id, startAt: instant, endAt: instant, priceCents, paidCents: cents };

export const ShownBooking = z
  .object(
    {
      ...terms,
      status: z.enum(BOOKING_STATUSES, `Choose ${BOOKING_STATUSES.join(', ')}.`),
      matchId: id.nullable(),
      heldCents: cents.describe('For the organiser of its match: the match’s `heldCents`'),
      customerId: id.describe('For staff: the `customer.id` of its reservation'),
    },
    SEND_AN_OBJECT,
  )
  .partial()
  .describe(IF_CHANGED);
export type ShownBooking = z.output<typeof ShownBooking>;
export type ShownBookingJson = z.input<typeof ShownBooking>;

export const ShownPaid = z
  .array(z.object({ currency: typed(readCurrency), cents }, SEND_AN_OBJECT), 'Send a list of amounts.')
  .describe(`With \`following\`, the \`paid\` of those bookings. ${IF_CHANGED}`);

export const ShownMatch = z
  .object(
    {
      ...terms,
      paidCents: cents.describe('Its `bookingPaidCents`'),
      heldCents: cents.describe('For the organiser'),
      playerPaidCents: cents.describe('Of the player who leaves or is removed'),
      guestCount: wholeNumber(0, MAX_GUESTS).describe('Of that player'),
    },
    SEND_AN_OBJECT,
  )
  .partial()
  .describe(`${IF_CHANGED}, as it is if the match is off`);
export type ShownMatch = z.output<typeof ShownMatch>;
export type ShownMatchJson = z.input<typeof ShownMatch>;

export const ShownTerms = z
  .object(terms, SEND_AN_OBJECT)
  .omit({ paidCents: true })
  .partial()
  .describe(IF_CHANGED);

export const ShownBookingBody = z.object({ shown: ShownBooking.optional() }).nullish();
export const ShownMatchBody = z.object({ shown: ShownMatch.optional() }).nullish();
