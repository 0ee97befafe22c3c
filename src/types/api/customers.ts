import { z } from 'zod';
import { MAX_NAMESAKES } from '../rules/desk';
import { clockText, count, text } from './common';
import { Customer, CustomerBody } from './desk';
import { id, idsInQuery } from './inputs';

const lastDate = clockText.nullable().describe('The day of their latest desk booking, which may be ahead');

export const Suggestion = Customer.extend({ lastDate });
export type Suggestion = z.infer<typeof Suggestion>;

const Namesake = Customer.pick({ id: true, name: true, phone: true, email: true }).extend({
  otherNames: z.array(text).describe('Also typed for them. The search finds these too'),
  otherPhones: z.array(text),
  isErased: z.boolean(),
  bookingCount: count,
  noteCount: count.describe('Their bookings with a note or a reason for cancelling'),
  lastDate,
});
export type Namesake = z.infer<typeof Namesake>;

export const CustomerRecord = Namesake.extend({
  namesakes: z.array(Namesake).describe(`Other customers of the same name: the newest ${MAX_NAMESAKES}`),
});
export type CustomerRecord = z.infer<typeof CustomerRecord>;

export const CorrectionBody = CustomerBody.extend({
  forget: z
    .array(z.string('Give each as text.'), 'Give a list.')
    .optional()
    .describe('Those of `otherNames` and `otherPhones` that are to go'),
});
export type CustomerCorrection = z.output<typeof CorrectionBody>;

export const MergeBody = z.object({
  otherId: id.describe('From now on, this id leads to the one that is kept'),
});

export const EraseQuery = z.object({ also: idsInQuery(MAX_NAMESAKES).optional() });

export const Erasure = z.object({
  centreId: text,
  revision: text.describe('When it changes, drop whatever you have stored of this centre’s bookings'),
});
export type Erasure = z.infer<typeof Erasure>;
