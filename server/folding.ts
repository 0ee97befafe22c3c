// What was typed and what is looked for are folded alike: no accents, case, spacing or punctuation.
import { PHONE_DIGITS } from '../src/types/rules/limits';

const MAX_TERM_LENGTH = 60;
// The letters that Unicode does not take apart.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ʼ: ' ',
};
const UNPLAIN = new RegExp(`[\\u0300-\\u036f]|[${Object.keys(PLAIN).join('')}]`, 'g');
// Chinese has no spaces, so each of its characters is a word.
const WORD = /\p{sc=Han}|(?:(?!\p{sc=Han})[\p{L}\p{M}\p{N}])+/gu;

function wordsOf(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(UNPLAIN, (letter) => PLAIN[letter] ?? '');
  return folded.match(WORD) ?? folded.match(/\S+/g) ?? [];
}

const toTerm = (words: string[]) => [...words.join('')].slice(0, MAX_TERM_LENGTH).join('');

export const keyOf = (text: string) => toTerm(wordsOf(text));

/** The text from each of its words on, and round again, so that the order of two names does not matter. */
export const rotationsOf = (text: string) =>
  wordsOf(text).map((_, index, words) => toTerm([...words.slice(index), ...words.slice(0, index)]));

export interface Searchable {
  name: string | null;
  phone?: string | null;
  email: string | null;
  otherNames?: string[];
  otherPhones?: string[];
}

function endingsOf(phone: string) {
  const digits = phone.replace(/\D/g, '');
  return [...digits]
    .map((_, index) => digits.slice(index))
    .filter(({ length }) => length >= PHONE_DIGITS.min);
}

/** A search looks for the start of a term, so one starts at each word, and at each digit of a phone. */
export function termsOf({ name, phone, email, otherNames = [], otherPhones = [] }: Searchable) {
  const texts = [name ?? '', email ?? '', ...otherNames].flatMap(rotationsOf);
  return [...new Set([...texts, ...[phone ?? '', ...otherPhones].flatMap(endingsOf)])];
}
