import { CURRENCY_PROBLEM, optional, readCurrency, withoutInvisibles, type Reader } from './readers';

export const COUNTRY_PROBLEM =
  'Enter the country’s full name or its two-letter code, like United States or US, United Kingdom or GB.';

/** Checks the form alone: only the server knows which countries exist. */
export const readCountry = optional<string>((typed) => {
  const value = withoutInvisibles(typed).trim();
  return value.length <= 60 && /\p{L}/u.test(value) ? { value } : { problem: COUNTRY_PROBLEM };
});

// A phone's engine may have no such list, and then leaves the check to the server.
const CURRENCIES = 'supportedValuesOf' in Intl ? Intl.supportedValuesOf('currency') : undefined;

export const isKnownCurrency = (code: string) => CURRENCIES?.includes(code) ?? true;

export const readCentreCurrency: Reader<string> = (typed) => {
  const reading = readCurrency(typed);
  return 'value' in reading && !isKnownCurrency(reading.value) ? { problem: CURRENCY_PROBLEM } : reading;
};

/** For a player who can no longer cancel. A centre need not have a phone, but it always has a desk. */
export function howToCallOff({ phone, addressText }: { phone: string | null; addressText: string }) {
  const how = phone ? `call the centre on ${phone}` : `tell the centre at its desk: ${addressText}`;
  return `If you cannot come, ${how}${/[.!?。]$/.test(how) ? '' : '.'}`;
}
