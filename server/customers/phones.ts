// A phone is stored as it was typed, and read in its centre's country whenever it is compared.
import { AsYouType, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

export type Country = CountryCode | null;

const SHARED_DIGITS = 6;

const digitsOf = (phone: string) => phone.replace(/\D/g, '');

/** Without a country, `00` is taken for the way to dial abroad. */
const dialled = (phone: string, country: Country) =>
  (/^\(?\+/.test(phone) ? `+${digitsOf(phone)}` : digitsOf(phone)).replace(/^00/, country ? '00' : '+');

/** The whole number in E.164, or else all its digits. */
export function phoneKeyOf(phone: string, country: Country): string {
  const number = parsePhoneNumberFromString(dialled(phone, country), country ?? undefined);
  return number?.isPossible() ? number.number : digitsOf(phone);
}

/** A search term that every way of writing this number has. */
export const endingOf = (phone: string) => digitsOf(phone).slice(-SHARED_DIGITS);

/** For a search: the start of a number without its prefixes, which a stored one may lack. */
export function nationalStartsOf(typed: string, country: Country) {
  const plain = typed.normalize('NFKC');
  if (!/^[\d\s()+./\p{Pd}]+$/u.test(plain)) return [];
  const reader = new AsYouType(country ?? undefined);
  reader.input(dialled(plain, country));
  return [reader.getNumber()?.nationalNumber ?? '', digitsOf(plain).replace(/^0+/, '')].filter(Boolean);
}
