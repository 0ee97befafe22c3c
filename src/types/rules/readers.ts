import {
  ADDRESS_LENGTH,
  CENTRE_INFO_LENGTH,
  CENTRE_NAME_LENGTH,
  CODE_DIGITS,
  DELETED_PLAYER,
  DISPLAY_NAME_LENGTH,
  LONG_CODE_DIGITS,
  MAX_EMAIL_LENGTH,
  MAX_PRICE_CENTS,
  MESSAGE_LENGTH,
  PHONE_DIGITS,
  PITCH_NAME_LENGTH,
  REASON_LENGTH,
  SHARE_CODE_LENGTH,
  SLOT_MINUTES,
} from './limits';
import { smallestUnitOf } from './money';

export type Reading<T> = { value: T } | { problem: string };

/** Turns what a person typed into a clean value. The forms and the server's schemas both use these. */
export type Reader<T> = (typed: string) => Reading<T>;

// Control characters, broken surrogates, and the override that reverses the text after it.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202E]/u;
// Phones and browsers put these around what is copied. One left open would reorder the text beside it.
const ENCLOSING_MARKS = /[\u202A-\u202D\u2066-\u2069]/g;
// Direction marks and hints of where a line may break. The joiners stay, since they shape words and emoji.
const LAYOUT_MARKS = /[\u200E\u200F\u061C\u200B\u2060\uFEFF\u00AD]/g;
const INVISIBLE = /[\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\u{1D159}]/gu;
// A mark is drawn on the letter before it, and is nothing alone.
const MARKS = /\p{M}/gu;

const asSeen = (text: string) => text.replace(INVISIBLE, '').replace(MARKS, '');

/** For numbers, addresses and codes, in which nothing unseen has a meaning. */
export const withoutInvisibles = (text: string) =>
  text.replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '');

const onOneLine = (text: string) => text.replace(LAYOUT_MARKS, '').replace(/\s+/g, ' ').trim();
const onItsLines = (text: string) =>
  text
    .split(/[\r\n]/)
    .map(onOneLine)
    .filter(Boolean)
    .join('\n');

export function textReader(
  what: string,
  { min, max }: { min: number; max: number },
  tidy = onOneLine,
): Reader<string> {
  return (typed) => {
    const value = tidy(typed.replace(ENCLOSING_MARKS, '')).normalize('NFC');
    if (asSeen(value) === '') return { problem: `Enter ${what}.` };
    if (UNPRINTABLE.test(onOneLine(value)))
      return { problem: 'Remove the hidden characters from this text.' };
    if ([...value.replace(INVISIBLE, '')].length < min || [...value].length > max)
      return { problem: `Use ${min} to ${max} characters.` };
    return { value };
  };
}

/** For a field that may be left empty. */
export const optional =
  <T>(read: Reader<T>): Reader<T | null> =>
  (typed) =>
    asSeen(typed) === '' ? { value: null } : read(typed);

const readName = textReader('your name', DISPLAY_NAME_LENGTH);
const lettersOf = (text: string) =>
  asSeen(text.normalize('NFKD'))
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();

export const readDisplayName: Reader<string> = (typed) =>
  lettersOf(typed) === lettersOf(DELETED_PLAYER)
    ? { problem: `“${DELETED_PLAYER}” marks deleted accounts. Choose another name.` }
    : readName(typed);

export const readMessage = textReader('a message', MESSAGE_LENGTH, (text) =>
  text.replace(/\r\n?/g, '\n').trim(),
);
export const readCentreInfo = optional(textReader('the information', CENTRE_INFO_LENGTH, onItsLines));
export const readBusinessDetails = optional(textReader('the details', CENTRE_INFO_LENGTH, onItsLines));
export const readCentreName = textReader('the name of the centre', CENTRE_NAME_LENGTH);
export const readAddress = textReader('the address', ADDRESS_LENGTH);
export const readPitchName = textReader('the name of the pitch', PITCH_NAME_LENGTH);
export const readReason = textReader('a reason', REASON_LENGTH);

// No quotes, commas or brackets: a mail header would read them as further addresses.
const EMAIL = /^[\p{L}\p{N}#$%&'*+/=?^_`{|}~.-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

const MAX_DOMAIN_LABEL_LENGTH = 63;
const CURLY_APOSTROPHES = /[‘’‛′´＇]/g;

const bytesIn = (text: string) => encodeURIComponent(text).replace(/%../g, '.').length;

/** Mail's limits count bytes, and hold for the form in which an address is sent. */
const isSendable = (email: string) =>
  EMAIL.test(email) &&
  bytesIn(email) <= MAX_EMAIL_LENGTH &&
  email
    .replace(/.*@/, '')
    .split('.')
    .every(({ length }) => length <= MAX_DOMAIN_LABEL_LENGTH);

export const readEmail: Reader<string> = (typed) => {
  const value = withoutInvisibles(typed)
    .replace(CURLY_APOSTROPHES, "'")
    .trim()
    .toLowerCase()
    .normalize('NFC');
  if (value === '') return { problem: 'Enter your email address.' };
  // A domain is looked up in its NFKC form, in which one letter can become several words.
  if (value.length > MAX_EMAIL_LENGTH || ![value, value.normalize('NFKC')].every(isSendable)) {
    return { problem: 'Enter an address like name@example.com.' };
  }
  return { value };
};

export const readCode: Reader<string> = (typed) => {
  const value = typed.normalize('NFKC').replace(INVISIBLE, '').replace(/-/g, '');
  if ([CODE_DIGITS, LONG_CODE_DIGITS].includes(value.length) && /^\d+$/.test(value)) return { value };
  return {
    problem: `Enter the ${value.length > CODE_DIGITS ? 'code' : `${CODE_DIGITS} digits`} from the email.`,
  };
};

/** Reads `9`, `9:00`, `9.30`, `9h30`, `0930` and `9pm` as `HH:mm`. */
export const readClockTime: Reader<string> = (typed) => {
  const problem = { problem: 'Enter a time like 09:00 or 22:30.' };
  const parts = /^(\d{1,2})(?:[:.,h]?([0-5]\d)|h)?(am|pm)?$/.exec(typed.replace(INVISIBLE, '').toLowerCase());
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

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Drops a sign or the currency's own code from either end. A sign before the cents, as in `80€50`, is the decimal mark. */
const withoutCurrency = (typed: string, currency: string) =>
  onOneLine(typed)
    .replace(/^[a-z]{3}|[a-z]{3}$/gi, (code) => (code.toUpperCase() === currency ? '' : code))
    .replace(/^ ?\p{Sc}|\p{Sc} ?$/gu, '')
    .trim()
    .replace(/(\d) ?\p{Sc} ?(\d\d)$/u, typed.includes('.') ? '$1,$2' : '$1.$2');

/** Reads an amount of a currency, with a decimal point or comma, as hundredths. */
export const priceReader =
  (currency: string, what = 'a price'): Reader<number> =>
  (typed) => {
    const text = withoutCurrency(withoutInvisibles(typed), currency);
    if (text === '') return { problem: `Enter ${what}.` };
    if (/^[-−–]/.test(text)) return { problem: `${capitalised(what)} cannot be negative.` };
    if (smallestUnitOf(currency) === 1 && /^\d+[.,]\d{3}$/.test(text)) {
      return {
        problem: `“${text}” could mean thousands or decimals. Use at most 2 decimals and no thousands mark.`,
      };
    }
    const { whole, fraction = '' } = (PLAIN_AMOUNT.exec(text) ?? GROUPED_AMOUNT.exec(text))?.groups ?? {};
    if (whole === undefined) return { problem: 'Enter an amount like 80 or 79.90.' };
    return checkPrice(Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0')), currency, what);
  };

/** For money that changes hands, which cannot be nothing. */
export const amountReader =
  (currency: string): Reader<number> =>
  (typed) => {
    const reading = priceReader(currency, 'an amount')(typed);
    return 'value' in reading && reading.value === 0 ? { problem: 'Enter an amount above 0.' } : reading;
  };

export function checkPrice(value: number, currency: string, what = 'a price'): Reading<number> {
  if (value > MAX_PRICE_CENTS)
    return { problem: `${capitalised(what)} can be at most ${MAX_PRICE_CENTS / 100}.` };
  return value % smallestUnitOf(currency) === 0
    ? { value }
    : { problem: `${currency} has no decimals. Enter a whole amount.` };
}

/** Keeps a number as it was written, since people read it in their own groups of digits. */
export const readPhone = optional<string>((typed) => {
  const value = onOneLine(
    withoutInvisibles(typed)
      .normalize('NFKC')
      .replace(/\p{Pd}/gu, '-'),
  );
  const { length } = value.replace(/\D/g, '');
  return /^\(?\+?[\d ()./-]{1,30}$/.test(value) && length >= PHONE_DIGITS.min && length <= PHONE_DIGITS.max
    ? { value }
    : { problem: 'Enter a phone number like +33 1 23 45 67 89.' };
});

/** Drops whatever a chat app has stuck to either end of the code. */
export const readShareCode: Reader<string> = (typed) => {
  const value = /[a-z\d]+/.exec(withoutInvisibles(typed).toLowerCase())?.[0].slice(0, SHARE_CODE_LENGTH);
  return value ? { value } : { problem: 'This is not a match link.' };
};

export const readSlotMinutes: Reader<number> = (typed) => {
  const { min, max } = SLOT_MINUTES;
  const value = Number(/^\s*(\d+)\s*(min\w*)?\s*$/i.exec(withoutInvisibles(typed))?.[1]);
  return value >= min && value <= max ? { value } : { problem: `Enter whole minutes from ${min} to ${max}.` };
};

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

const ANGLE =
  /^(?<sign>[+-])?(?<degrees>\d+(?:\.\d+)?)(?: ?°(?: ?(?<minutes>\d+(?:\.\d+)?) ?'(?: ?(?<seconds>\d+(?:\.\d+)?) ?")?)?)?$/;
// A millionth of a degree is about 10 cm.
const ANGLE_DECIMALS = 6;

const withPlainSigns = (typed: string) =>
  onOneLine(withoutInvisibles(typed))
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(CURLY_APOSTROPHES, "'")
    .replace(/[“”″]|''/g, '"');

function degreesIn(text: string) {
  const { sign, degrees, minutes, seconds = '0' } = ANGLE.exec(text.replace(/,/g, '.'))?.groups ?? {};
  const side = sign === '-' ? -1 : 1;
  if (minutes === undefined) return side * Number(degrees);
  if (degrees?.includes('.') || Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return side * Number(size.toFixed(ANGLE_DECIMALS));
}

/** A compass point, before or after the number, stands for its sign. */
function degreesReader(max: number, example: string, signs: Record<string, string>): Reader<number> {
  return (typed) => {
    const text = withPlainSigns(typed);
    const [point = ''] = /^[A-Z]|[A-Z]$/.exec(text) ?? [];
    const sign = signs[point];
    const value = degreesIn(sign ? sign + text.replace(point, '').trim() : text);
    if (Number.isNaN(value)) return { problem: `Enter decimal degrees, like ${example}.` };
    return Math.abs(value) > max ? { problem: `Enter a number from -${max} to ${max}.` } : { value };
  };
}

export const readLatitude = degreesReader(MAX_LATITUDE, '48.8566', { N: '+', S: '-' });
const readLongitude = degreesReader(MAX_LONGITUDE, '2.3522', { E: '+', W: '-' });

/** The angles of a pair, the latitude first. */
function anglesIn(text: string) {
  const named = (
    /^([NSEW].*?)[ ,;]*([NSEW].*)$/.exec(text) ?? /^(.*?[NSEW])[ ,;]*(.*[NSEW])$/.exec(text)
  )?.slice(1);
  if (named) return /[EW]/.test(named[0] ?? '') ? named.reverse() : named;
  const parts = text.replace(/([°']) (?=[\d.,]+['"])/g, '$1').split(/ ?; ?| ?, | ,?/);
  return parts.length === 1 && text.includes('.') ? text.split(',') : parts;
}

/** Reads both at once, as a map gives them: `45.7640, 4.8357`, `45,7640° N 4,8357° E` or `45°45'50"N 4°50'8"E`. */
export const readCoordinates: Reader<{ lat: number; lng: number }> = (typed) => {
  const [first, second, extra] = anglesIn(withPlainSigns(typed.replace(/[()]/g, '')));
  if (!first || !second || extra !== undefined)
    return { problem: 'Enter the latitude, then the longitude, like 48.8566, 2.3522.' };
  const [lat, lng] = [readLatitude(first), readLongitude(second)];
  if ('problem' in lat) return { problem: `Latitude: ${lat.problem}` };
  if ('problem' in lng) return { problem: `Longitude: ${lng.problem}` };
  return { value: { lat: lat.value, lng: lng.value } };
};

export const CURRENCY_PROBLEM = 'Enter a currency code like EUR or GBP.';

export const readCurrency: Reader<string> = (typed) => {
  const value = withoutInvisibles(typed).trim().toUpperCase();
  return /^[A-Z]{3}$/.test(value) ? { value } : { problem: CURRENCY_PROBLEM };
};

export const TIME_ZONE_PROBLEM = 'Enter a time zone like Europe/Paris.';

/** Checks the form alone: only the server knows which zones exist. */
export const readTimeZone: Reader<string> = (typed) => {
  const value = onOneLine(withoutInvisibles(typed))
    .replace(/ ?\/ ?/g, '/')
    .replace(/ /g, '_');
  return /^[a-z][\w+/-]{1,63}$/i.test(value) ? { value } : { problem: TIME_ZONE_PROBLEM };
};
