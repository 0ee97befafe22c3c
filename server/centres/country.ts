import { getCountry, getCountryForTimezone } from 'countries-and-timezones';
import { getCountries, isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { keyOf } from '../folding';

/** The country in which a centre's phone numbers are read: the one chosen, or else that of its time zone. */
export function countryOf(centre: { country: string | null; timezone: string }): CountryCode | null {
  const code = centre.country ?? getCountryForTimezone(centre.timezone)?.id;
  return code && isSupportedCountry(code) ? code : null;
}

/** What a country is called in English and in its own main language. */
function namesOf(code: CountryCode) {
  const { language } = new Intl.Locale(`und-${code}`).maximize();
  const named = (locale: string, style: 'long' | 'short') =>
    new Intl.DisplayNames(locale, { type: 'region', style }).of(code);
  return [getCountry(code)?.name, named('en', 'long'), named('en', 'short'), named(language, 'long')];
}

let codesByName: Map<string, CountryCode> | undefined;

/** The code for `fr`, `France`, `UK` or `España`, or undefined if no such country has phone numbers. */
export function knownCountry(typed: string): CountryCode | undefined {
  const code = typed.toUpperCase();
  if (isSupportedCountry(code)) return code;
  codesByName ??= new Map(
    getCountries().flatMap((code) => namesOf(code).flatMap((name) => (name ? [[keyOf(name), code]] : []))),
  );
  return codesByName.get(keyOf(typed));
}
