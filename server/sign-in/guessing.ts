// What keeps a code from being guessed, while no one network can end it for another.
// docs/api.md has the arithmetic that these numbers must satisfy.
import { CODE_DIGITS, LONG_CODE_DIGITS } from '../../src/types/rules/limits';
import { countUses, recordUse } from '../auth/allowances';
import type { Db } from '../db/database';
import type { signInCodes } from '../db/schema';
import { HOUR_MS } from '../time';

export type StoredCode = typeof signInCodes.$inferSelect;

export const GUESSING = {
  /** Codes of one address that have not expired, in whatever state. */
  recentCodes: 10,
  triesPerNetwork: 5,
  /** A code's wrong tries from all the networks that did not ask for it. */
  triesElsewhere: { short: 10, long: 500 },
  /** Signing in does not reset these, or an owner who signs in often would keep renewing a guesser's tries. */
  shortTriesPerYear: 10,
};

const YEAR_MS = 366 * 24 * HOUR_MS;

export const shortTriesSubject = (emailHash: string) => `wrong short code for ${emailHash}`;

const isShort = ({ digits }: StoredCode) => digits === CODE_DIGITS;

export async function digitsFor(db: Db, emailHash: string, now: Date) {
  const tries = await countUses(db, shortTriesSubject(emailHash), now);
  return tries < GUESSING.shortTriesPerYear ? CODE_DIGITS : LONG_CODE_DIGITS;
}

export function hasTriesLeft(code: StoredCode, networkHash: string) {
  if (code.networkHash === networkHash) return code.wrongTries < GUESSING.triesPerNetwork;
  const total = Object.values(code.wrongTriesElsewhere).reduce((sum, tries) => sum + tries, 0);
  return (
    (code.wrongTriesElsewhere[networkHash] ?? 0) < GUESSING.triesPerNetwork &&
    total < GUESSING.triesElsewhere[isShort(code) ? 'short' : 'long']
  );
}

/** A code's counts after one more wrong try. */
export function withWrongTry({ wrongTries, wrongTriesElsewhere, ...code }: StoredCode, networkHash: string) {
  if (code.networkHash === networkHash) return { wrongTries: wrongTries + 1 };
  const tries = (wrongTriesElsewhere[networkHash] ?? 0) + 1;
  return { wrongTriesElsewhere: { ...wrongTriesElsewhere, [networkHash]: tries } };
}

export async function rememberShortTry(db: Db, tried: StoredCode[], now: Date) {
  const code = tried.find(isShort);
  if (code) await recordUse(db, shortTriesSubject(code.emailHash), new Date(now.getTime() + YEAR_MS));
}
