import { eq } from 'drizzle-orm';
import { CODE_LIFETIME_MINUTES } from '../../src/types/rules/limits';
import { fingerprintOf } from '../auth/allowances';
import type { Db } from '../db/database';
import { signInCodes } from '../db/schema';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { storedAddress } from '../users/addresses';
import { findOrCreateAccount } from './account';
import { emailHashOf, fixedCodeOf, hashCode, lockCodes, networkHashOf } from './codes';
import { hasTriesLeft, rememberShortTry, withWrongTry, type StoredCode } from './guessing';

interface Try {
  email: string;
  code: string;
  ip: string;
  idempotencyKey: string | undefined;
}

// Only someone who has typed a real code learns what became of it.
const CAUSES = {
  wrong: 'it is wrong. Check the newest email, or ask for a new code.',
  spent: 'it has already been used. Ask for a new code.',
  replaced: 'it has been replaced. Use the code in the newest email.',
  expired: `it expired after ${CODE_LIFETIME_MINUTES} minutes. Ask for a new code.`,
  exhausted: 'there were too many wrong tries. Ask for a new code.',
};
type Cause = keyof typeof CAUSES;

const codeInvalid = (cause: Cause) => new Refusal('code_invalid', `Code invalid: ${CAUSES[cause]}`);

const spenderHashOf = ({ idempotencyKey }: Try) => (idempotencyKey ? fingerprintOf(idempotencyKey) : null);

const isSpentByAnother = ({ status, spenderHash }: StoredCode, attempt: Try) =>
  status === 'spent' && (spenderHash === null || spenderHash !== spenderHashOf(attempt));

function endOf(stored: StoredCode, attempt: Try, now: Date): Cause | undefined {
  if (isSpentByAnother(stored, attempt)) return 'spent';
  if (stored.expiresAt <= now) return 'expired';
  return stored.status === 'replaced' ? 'replaced' : undefined;
}

/** A wrong try returns its cause instead of throwing, since its count has to be committed. */
async function checkCode(tx: Db, attempt: Try, now: Date) {
  const codes = await lockCodes(tx, emailHashOf(attempt.email));
  if (!codes[0]) return 'wrong';
  const networkHash = networkHashOf(attempt.email, attempt.ip);
  const live = codes.filter((stored) => !endOf(stored, attempt, now));
  const open = live.filter((stored) => hasTriesLeft(stored, networkHash));
  // Before the slow hash, so that a flood of tries cannot keep the owner waiting for the lock.
  if (live.length > 0 && open.length === 0) return 'exhausted';

  const codeHash = await hashCode(attempt.code, codes[0].salt);
  const right = open.find((stored) => stored.codeHash === codeHash);
  if (right) {
    const authId = await findOrCreateAccount(tx, await storedAddress(tx, attempt.email), now);
    return { codeId: right.id, authId };
  }

  for (const stored of open)
    await tx.update(signInCodes).set(withWrongTry(stored, networkHash)).where(eq(signInCodes.id, stored.id));
  await rememberShortTry(tx, open, now);
  // A live code that is out of tries answers the same, guessed or not.
  const typed = codes.find((stored) => stored.codeHash === codeHash);
  return (typed && endOf(typed, attempt, now)) ?? 'wrong';
}

async function spendCode(tx: Db, attempt: Try, codeId: number) {
  const stored = (await lockCodes(tx, emailHashOf(attempt.email))).find(({ id }) => id === codeId);
  if (!stored || isSpentByAnother(stored, attempt)) throw codeInvalid('spent');
  await tx
    .update(signInCodes)
    .set({ status: 'spent', spenderHash: spenderHashOf(attempt) })
    .where(eq(signInCodes.id, codeId));
}

export async function exchangeCode(services: Services, attempt: Try) {
  const { database, firebase, now } = services;
  const isFixed = fixedCodeOf(services, attempt.email) !== undefined;
  const checked = await database.transaction((tx) => checkCode(tx, attempt, now()));
  // A fixed code works again, so to say that it has ended would confirm a guess that no limit counted.
  if (typeof checked === 'string') throw codeInvalid(isFixed && checked !== 'exhausted' ? 'wrong' : checked);
  // Minting may call Google, so it holds no lock, and the code is spent only once it has worked.
  const customToken = await firebase.createCustomToken(checked.authId);
  if (!isFixed) await database.transaction((tx) => spendCode(tx, attempt, checked.codeId));
  return { customToken };
}
