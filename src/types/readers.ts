import {
  ADDRESS_LENGTH,
  CENTRE_NAME_LENGTH,
  CODE_DIGITS,
  DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PRICE_CENTS,
  PITCH_NAME_LENGTH,
  REASON_LENGTH,
  SLOT_MINUTES,
} from './limits';

export type Reading<T> = { value: T } | { problem: string };

/** Turns what a person typed into a clean value. The forms and the server's schemas both use these. */
export type Reader<T> = (typed: string) => Reading<T>;

// Control characters, broken surrogates, and the overrides that reverse the text around them.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;
const INVISIBLE = /[\s\p{Cf}\u115F\u1160\u2800\u3164\uFFA0]/gu;

function textReader(what: string, { min, max }: { min: number; max: number }): Reader<string> {
  return (typed) => {
    const value = typed.normalize('NFC').replace(/\s+/g, ' ').trim();
    if (value.replace(INVISIBLE, '') === '') return { problem: `Enter ${what}.` };
    if (UNPRINTABLE.test(value)) return { problem: 'Remove the hidden characters from this text.' };
    const { length } = [...value];
    if (length < min || length > max) return { problem: `Use ${min} to ${max} characters.` };
    return { value };
  };
}

export const readDisplayName = textReader('your name', DISPLAY_NAME_LENGTH);
export const readCentreName = textReader('the name of the centre', CENTRE_NAME_LENGTH);
export const readAddress = textReader('the address', ADDRESS_LENGTH);
export const readPitchName = textReader('the name of the pitch', PITCH_NAME_LENGTH);
export const readReason = textReader('a reason', REASON_LENGTH);

// No quotes, commas or brackets: a mail header would read them as further addresses.
const EMAIL = /^[\p{L}\p{N}#$%&'*+/=?^_`{|}~.-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

export const readEmail: Reader<string> = (typed) => {
  const value = typed.trim().toLowerCase().normalize('NFC');
  if (value === '') return { problem: 'Enter your email address.' };
  if (value.length > MAX_EMAIL_LENGTH || !EMAIL.test(value)) {
    return { problem: 'Enter an address like name@example.com.' };
  }
  return { value };
};

export const readCode: Reader<string> = (typed) => {
  const value = typed.normalize('NFKC').replace(INVISIBLE, '').replace(/-/g, '');
  if (value.length === CODE_DIGITS && /^\d+$/.test(value)) return { value };
  return { problem: `Enter the ${CODE_DIGITS} digits from the email.` };
};

/** Reads `9`, `9:00`, `9.30`, `9h30`, `0930` and `9pm` as `HH:mm`. */
export const readClockTime: Reader<string> = (typed) => {
  const problem = { problem: 'Enter a time like 09:00 or 22:30.' };
  const parts = /^(\d{1,2})(?:[:.,h]?([0-5]\d)|h)?(am|pm)?$/.exec(typed.replace(/\s/g, '').toLowerCase());
  if (!parts) return problem;
  const [, hourText, minutes = '00', half] = parts;
  let hour = Number(hourText);
  if (half) {
    if (hour < 1 || hour > 12) return problem;
    hour = (hour % 12) + (half === 'pm' ? 12 : 0);
  }
  if (hour > 24 || (hour === 24 && minutes !== '00')) return problem;
  return { value: `${String(hour % 24).padStart(2, '0')}:${minutes}` };
};

const PLAIN_AMOUNT = /^(?<whole>\d+)(?:[.,](?<fraction>\d{1,2}))?$/;
const GROUPED_AMOUNT =
  /^(?<whole>\d{1,3}(?<mark>[., ])\d{3}(?:\k<mark>\d{3})*)(?:(?!\k<mark>)[.,](?<fraction>\d{1,2}))?$/;

/** Reads an amount, with a decimal point or comma, as cents. */
export const readPrice: Reader<number> = (typed) => {
  const text = typed
    .replace(/\s+/g, ' ')
    .replace(/^ ?[€£$]|[€£$] ?$/g, '')
    .trim();
  if (text === '') return { problem: 'Enter a price.' };
  if (/^[-−–]/.test(text)) return { problem: 'A price cannot be negative.' };
  if (/^\d+[.,]\d{3}$/.test(text)) {
    return {
      problem: `“${text}” could mean thousands or decimals. Use at most 2 decimals and no thousands mark.`,
    };
  }
  const { whole, fraction = '' } = (PLAIN_AMOUNT.exec(text) ?? GROUPED_AMOUNT.exec(text))?.groups ?? {};
  if (whole === undefined) return { problem: 'Enter an amount like 80 or 79.90.' };
  const value = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return value > MAX_PRICE_CENTS
    ? { problem: `A price can be at most ${MAX_PRICE_CENTS / 100}.` }
    : { value };
};

export const readSlotMinutes: Reader<number> = (typed) => {
  const { min, max } = SLOT_MINUTES;
  const value = Number(/^\s*(\d+)\s*(min\w*)?\s*$/i.exec(typed)?.[1]);
  return value >= min && value <= max ? { value } : { problem: `Enter whole minutes from ${min} to ${max}.` };
};

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

function degreesReader(max: number, example: string): Reader<number> {
  return (typed) => {
    const text = typed.trim().replace(',', '.').replace('−', '-').replace(/°$/, '');
    if (!/^[+-]?\d+(\.\d+)?$/.test(text)) return { problem: `Enter decimal degrees, like ${example}.` };
    const value = Number(text);
    return Math.abs(value) > max ? { problem: `Enter a number from -${max} to ${max}.` } : { value };
  };
}

export const readLatitude = degreesReader(MAX_LATITUDE, '48.8566');
export const readLongitude = degreesReader(MAX_LONGITUDE, '2.3522');

export const CURRENCY_PROBLEM = 'Enter a currency code like EUR or GBP.';

export const readCurrency: Reader<string> = (typed) => {
  const value = typed.trim().toUpperCase();
  return /^[A-Z]{3}$/.test(value) ? { value } : { problem: CURRENCY_PROBLEM };
};

export const TIME_ZONE_PROBLEM = 'Enter a time zone like Europe/Paris.';

/** Checks the form alone: only the server knows which zones exist. */
export const readTimeZone: Reader<string> = (typed) => {
  const value = typed
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/ ?\/ ?/g, '/')
    .replace(/ /g, '_');
  return /^[a-z][\w+/-]{1,63}$/i.test(value) ? { value } : { problem: TIME_ZONE_PROBLEM };
};
