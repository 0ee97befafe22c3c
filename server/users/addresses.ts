import { eq } from 'drizzle-orm';
import { canonicalAddress } from '../auth/address';
import type { Db } from '../db/database';
import { users } from '../db/schema';

/** The canonical spelling, unless an account has just the one that was typed, and would else be out of reach. */
export async function storedAddress(db: Db, email: string) {
  const canonical = canonicalAddress(email);
  if (canonical === email) return email;
  return (await db.$count(users, eq(users.email, email))) > 0 ? email : canonical;
}
