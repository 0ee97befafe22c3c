// The kinds of value that requests carry.
import { z } from 'zod';
import { MAX_PITCHES, MAX_PRICE_CENTS } from '../rules/limits';
import { readClockTime, type Reader } from '../rules/readers';

export const typed = <T>(read: Reader<T>) =>
  z.string('Fill this in.').transform((text, context) => {
    const reading = read(text);
    if ('value' in reading) return reading.value;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  });

const between = (min: number, max: number) => `Enter a number from ${min} to ${max}.`;
export const wholeNumber = (min: number, max: number) => z.int(between(min, max)).min(min).max(max);
export const degrees = (max: number) => z.number(between(-max, max)).min(-max).max(max);

export const id = z.string('This is not a valid id.').regex(/^[\w-]{1,64}$/);

/** In an address, `a,b` or the name repeated. */
export const idsInQuery = (max: number) =>
  z
    .union([z.string(), z.array(z.string())], 'Give ids with commas between them.')
    .transform((given) => [...new Set([given].flat().flatMap((text) => text.split(',')))])
    .pipe(z.array(id).max(max, `Give at most ${max} ids.`))
    .describe(`Up to ${max} ids, with commas between them`);

const SOME_PITCH = 'Choose at least one pitch.';
export const pitchIds = z
  .array(id, SOME_PITCH)
  .min(1, SOME_PITCH)
  .max(MAX_PITCHES)
  .nullish()
  .transform((ids) => (ids ? [...new Set(ids)].sort() : undefined))
  .describe('Left out, it means every pitch, and those added later too');

export const clockTime = typed(readClockTime);

const isThisCentury = (text: string) => text.startsWith('20');
export const date = z.iso
  .date('Use a date like 2027-03-28.')
  .refine(isThisCentury, 'Use a year from 2000 to 2099.');
export const instant = z.iso
  .datetime({ offset: true, error: 'Use a time like 2027-03-28T16:00:00Z.' })
  .refine(isThisCentury, 'Use a year from 2000 to 2099.')
  .transform((text) => new Date(text));

export const cursor = z.string('Use the nextCursor of the page before.');
export const serial = cursor.regex(/^\d{1,15}$/).transform(Number);
export const priceCents = wholeNumber(0, MAX_PRICE_CENTS);

export const IdParams = z.object({ id });
export const UserParams = z.object({ id, userId: id });
export const DateQuery = z.object({ date: date.optional() });
