import { stringify } from 'csv-stringify/sync';
import type { Separator } from '../../src/types/api/report';

// A zero-width space makes a cell text and cannot be seen. The usual apostrophe would show.
const TEXT_MARK = '\u200b';

const FORMULA = '[=+\\-@＝＋－＠]';
const NUMBER_OR_DATE = '\\P{L}[^@]*$|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\W*\\d';
const MISREAD_AT_START = `^(?=${FORMULA}|${NUMBER_OR_DATE}|(?:true|false)$)`;
// A spreadsheet that expects the other separator starts a cell at each of these.
const MISREAD_WITHIN = `(?<=[,;\\n])(?=["\\s]*${FORMULA})`;
const MISREAD = new RegExp(`${MISREAD_AT_START}|${MISREAD_WITHIN}`, 'giu');

/** Keeps what someone typed from being run as a formula, or from losing a phone number's zero. */
export const asText = (typed: string | null) => typed?.replace(MISREAD, TEXT_MARK) ?? '';

export function asAmount(cents: number, separator: Separator) {
  const amount = (cents / 100).toFixed(2);
  return separator === 'comma' ? amount : amount.replace('.', ',');
}

/** Excel reads a file as UTF-8 only if it starts with the byte order mark. */
export const toLines = (rows: unknown[][], separator: Separator, { isStart = false } = {}) =>
  stringify(rows, {
    bom: isStart,
    delimiter: separator === 'comma' ? ',' : ';',
    record_delimiter: 'windows',
    quoted_match: /[,;\r\n]/,
  });
