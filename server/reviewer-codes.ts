// The app stores' reviewers have no mailbox, so the operator can give named addresses a fixed code.
import { LONG_CODE_DIGITS } from '../src/types/rules/limits';
import { readEmail } from '../src/types/rules/readers';
import { canonicalAddress, mailboxOf } from './auth/address';
import { StartupError } from './startup-error';

const FEWEST_DIFFERENT_DIGITS = 5;
const COUNTING = ['0123456789'.repeat(3), '9876543210'.repeat(3)];

const isStrong = (code: string) =>
  /^\d+$/.test(code) &&
  code.length === LONG_CODE_DIGITS &&
  new Set(code).size >= FEWEST_DIFFERENT_DIGITS &&
  !COUNTING.some((digits) => digits.includes(code));

/** Takes `address:code` pairs, and gives each code by its canonical address. No message quotes one. */
export function readReviewerCodes(pairs: string[], adminEmails: string[]) {
  const codes = new Map<string, string>();
  const refuse = (rule: string) => new StartupError(`REVIEWER_CODES must ${rule}.`);
  for (const pair of pairs) {
    const [, typed = '', code = ''] = /^([^:]*):(.*)$/.exec(pair) ?? [];
    const reading = readEmail(typed);
    if ('problem' in reading) throw refuse('be address:code pairs, separated by commas');
    const email = canonicalAddress(reading.value);
    if (!isStrong(code)) throw refuse(`give each address ${LONG_CODE_DIGITS} random digits`);
    if (adminEmails.map(mailboxOf).includes(mailboxOf(email))) throw refuse('not name an admin’s mailbox');
    if (codes.has(email)) throw refuse('name each address once');
    codes.set(email, code);
  }
  return codes;
}
