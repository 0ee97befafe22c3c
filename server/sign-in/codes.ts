import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { eq, lte } from 'drizzle-orm';
import { CODE_DIGITS, CODE_LIFETIME_MINUTES } from '../../src/types/limits';
import { fingerprintOf, networkOf, spendAllowances } from '../auth/allowances';
import { signInCodes } from '../db/schema';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { MINUTE_MS } from '../time';
import { findOrCreateAccount } from '../users/accounts';

const CODES_PER_EMAIL_HOUR = 5;
const MAX_WRONG_TRIES = 5;

// There are only a million codes, so a fast hash would hide nothing from a reader of the table.
const slowHash = promisify<string, string, number, { N: number }, Buffer>(scrypt);
const hashCode = (code: string, salt: string) => slowHash(code, salt, 32, { N: 2048 });

/** Mails a code, which replaces any earlier one. It never looks at accounts, so it can reveal none. */
export async function sendCode(services: Services, email: string, ip: string) {
  const { database, mailer, settings, now } = services;
  const giveBack = await spendAllowances(services, [
    {
      subject: `code for ${email}`,
      perHour: CODES_PER_EMAIL_HOUR,
      message: `This address has had ${CODES_PER_EMAIL_HOUR} codes in the last hour. Use the newest, or try again later.`,
    },
    {
      subject: `code from ${networkOf(ip)}`,
      perHour: settings.codesPerIpHour,
      message: 'Too many codes were asked for from this network. Try again later.',
    },
  ]);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const salt = randomBytes(16).toString('hex');
  const stored = {
    salt,
    codeHash: (await hashCode(code, salt)).toString('hex'),
    wrongTries: 0,
    expiresAt: new Date(now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  try {
    await mailer.sendCode(email, code);
  } catch (error) {
    // A mail outage must not lock anyone out for an hour.
    if (error instanceof Refusal && error.body.code === 'unavailable') await giveBack();
    throw error;
  }
  await database.db
    .insert(signInCodes)
    .values({ emailHash: fingerprintOf(email), ...stored })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: stored });
}

export async function exchangeCode({ database, firebase, now }: Services, email: string, code: string) {
  const ofThisEmail = eq(signInCodes.emailHash, fingerprintOf(email));
  // A wrong try returns instead of throwing, since its count has to be committed.
  const customToken = await database.transaction(async (tx) => {
    const [stored] = await tx.select().from(signInCodes).where(ofThisEmail).for('update');
    if (!stored || stored.expiresAt <= now() || stored.wrongTries >= MAX_WRONG_TRIES) return undefined;
    if (!timingSafeEqual(await hashCode(code, stored.salt), Buffer.from(stored.codeHash, 'hex'))) {
      await tx
        .update(signInCodes)
        .set({ wrongTries: stored.wrongTries + 1 })
        .where(ofThisEmail);
      return undefined;
    }
    await tx.delete(signInCodes).where(ofThisEmail);
    return firebase.createCustomToken(await findOrCreateAccount(tx, email, now()));
  });
  if (!customToken)
    throw new Refusal('code_invalid', 'Code invalid. Check the newest email, or ask for a new code.');
  return { customToken };
}

export async function forgetOldCodes({ database, now }: Services) {
  await database.db.delete(signInCodes).where(lte(signInCodes.expiresAt, now()));
}
