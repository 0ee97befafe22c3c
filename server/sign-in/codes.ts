// The table of codes. It holds neither a code, an address nor a network, only their hashes.
import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { eq, lte } from 'drizzle-orm';
import { canonicalAddress } from '../auth/address';
import { fingerprintOf, forgetUses, lockSubject, networkOf } from '../auth/allowances';
import type { Db } from '../db/database';
import { signInCodes } from '../db/schema';
import type { Services } from '../services';
import { HOUR_MS } from '../time';
import { shortTriesSubject } from './guessing';

// For this long after its end, whoever types a code is told why it no longer works.
const REMEMBERED_MS = 12 * HOUR_MS;

// There are only a million short codes, so a fast hash would hide nothing from a reader of the table.
const slowHash = promisify<string, string, number, { N: number }, Buffer>(scrypt);
export const hashCode = async (code: string, salt: string) =>
  (await slowHash(code, salt, 32, { N: 2048 })).toString('hex');

export const emailHashOf = (email: string) => fingerprintOf(canonicalAddress(email));

/** The fixed code that the operator has given this address, if any. */
export const fixedCodeOf = ({ settings }: Services, email: string) =>
  settings.reviewerCodes.get(canonicalAddress(email));

// With the address in it, the hash does not show that two addresses share a network.
export const networkHashOf = (email: string, ip: string) =>
  fingerprintOf(`${canonicalAddress(email)} ${networkOf(ip)}`);

/** An address's codes, held until the transaction ends. They share one salt, so a try is hashed once. */
export async function lockCodes(tx: Db, emailHash: string) {
  await lockSubject(tx, emailHash);
  return tx.select().from(signInCodes).where(eq(signInCodes.emailHash, emailHash));
}

export async function eraseSignInRecords(tx: Db, email: string) {
  const emailHash = emailHashOf(email);
  await lockSubject(tx, emailHash);
  await tx.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
  await forgetUses(tx, shortTriesSubject(emailHash));
}

export async function forgetOldCodes({ database, now }: Services) {
  const cutOff = new Date(now().getTime() - REMEMBERED_MS);
  await database.db.delete(signInCodes).where(lte(signInCodes.expiresAt, cutOff));
}
