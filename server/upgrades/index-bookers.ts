import { eq, inArray } from 'drizzle-orm';
import type { Db } from '../db/database';
import { customerTerms, users } from '../db/schema';
import { renewTerms } from '../search-index/terms';

// Keeps each statement far from the database's time limit.
const USERS_AT_ONCE = 500;

/** The migration that made the desk's search gave an empty term to those who had booked under 0.1 or 0.2. */
export async function indexBookers(tx: Db) {
  const unindexed = tx
    .select({ id: customerTerms.ownerId })
    .from(customerTerms)
    .where(eq(customerTerms.term, ''));
  const accounts = await tx
    .select({ id: users.id, displayName: users.displayName, email: users.email })
    .from(users)
    .where(inArray(users.id, unindexed));
  for (let first = 0; first < accounts.length; first += USERS_AT_ONCE)
    await renewTerms(tx, accounts.slice(first, first + USERS_AT_ONCE));
}
