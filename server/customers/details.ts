// What is known of one person, and how more of it adds up.
import type { customers } from '../db/schema';
import { keyOf } from '../folding';
import { phoneKeyOf, type Country } from './phones';

export type CustomerRow = typeof customers.$inferSelect;
export type Details = Pick<CustomerRow, 'name' | 'phone' | 'email' | 'otherNames' | 'otherPhones'>;

export const NO_DETAILS = { name: null, phone: null, email: null, otherNames: [], otherPhones: [] };

export const namesOf = ({ name, otherNames }: Details) => (name ? [name, ...otherNames] : otherNames);
export const phonesOf = ({ phone, otherPhones }: Details) => (phone ? [phone, ...otherPhones] : otherPhones);

export const hasName = (details: Details, name: string) =>
  namesOf(details).some((own) => keyOf(own) === keyOf(name));

export const hasPhone = (details: Details, phone: string, country: Country) =>
  phonesOf(details).some((own) => phoneKeyOf(own, country) === phoneKeyOf(phone, country));

export const haveTwoEmails = (one: Pick<Details, 'email'>, other: Pick<Details, 'email'>) =>
  Boolean(one.email && other.email) && one.email !== other.email;

/** The first spelling of each. */
function distinct(texts: string[], toKey: (text: string) => string) {
  const keys = texts.map(toKey);
  return texts.filter((text, index) => keys.indexOf(toKey(text)) === index);
}

/** All that is known of a person. The first name, phone and email among these are their main ones. */
export function combine(known: Details[], country: Country): Details {
  const [name = null, ...otherNames] = distinct(known.flatMap(namesOf), keyOf);
  const [phone = null, ...otherPhones] = distinct(known.flatMap(phonesOf), (one) => phoneKeyOf(one, country));
  return { name, phone, email: known.find(({ email }) => email)?.email ?? null, otherNames, otherPhones };
}

/** The rows of one person once they are merged into the first. Its own row comes first. */
export function merged([kept, ...others]: [CustomerRow, ...CustomerRow[]], country: Country) {
  const isToErase = [kept, ...others].every((row) => row.isToErase);
  return [
    { ...kept, ...combine([kept, ...others], country), isToErase },
    ...others.map((row) => ({ ...row, ...NO_DETAILS, isToErase: false, mergedIntoId: kept.id })),
  ] satisfies [CustomerRow, ...CustomerRow[]];
}
