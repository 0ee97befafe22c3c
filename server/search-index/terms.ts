// Keeps the index in which a centre's staff look people up. An owner is a customer, or a user who has booked there.
import { eq, sql, type WithSubquery } from 'drizzle-orm';
import { ONE_ROW, placeholder, statement, type Db } from '../db/database';
import { anyOf } from '../db/rows';
import { customerTerms } from '../db/schema';
import { termsOf, type Searchable } from '../folding';

export type TermOwner = Searchable & { centreId: string; ownerId: string };

const insertTerms = sql`insert into customer_terms (centre_id, term, owner_id)
  select * from unnest(${placeholder('termCentreIds')}::text[], ${placeholder('terms')}::text[], ${placeholder('termOwnerIds')}::text[])
  on conflict do nothing`;

/** Begins a statement that also adds the terms of its `termValues`. */
export const withTerms = (db: Db, ...more: WithSubquery[]) =>
  db.with(db.$with('indexed', {}).as(insertTerms), ...more);

export function termValues(entries: TermOwner[]) {
  const rows = entries.flatMap((entry) => termsOf(entry).map((term) => ({ entry, term })));
  return {
    termCentreIds: rows.map(({ entry }) => entry.centreId),
    terms: rows.map(({ term }) => term),
    termOwnerIds: rows.map(({ entry }) => entry.ownerId),
  };
}
export type TermValues = ReturnType<typeof termValues>;

const addTerms = statement<TermValues>('insert_terms')((db) =>
  withTerms(db)
    .select({ done: sql`1` })
    .from(ONE_ROW),
);

export const removeTerms = (tx: Db, ownerIds: string[]) =>
  tx
    .delete(customerTerms)
    .where(eq(customerTerms.ownerId, anyOf(ownerIds)))
    .returning();

/** Replaces the terms of locked customers. */
export async function replaceTerms(tx: Db, owners: TermOwner[]) {
  await removeTerms(
    tx,
    owners.map(({ ownerId }) => ownerId),
  );
  await addTerms(tx, termValues(owners));
}

/** Gives locked accounts their present terms, at each centre that knows them. */
export async function renewTerms(
  tx: Db,
  accounts: { id: string; displayName: string | null; email: string | null }[],
) {
  const removed = await removeTerms(
    tx,
    accounts.map(({ id }) => id),
  );
  const entries = accounts.flatMap(({ id, displayName: name, email }) => {
    const centreIds = new Set(
      removed.filter(({ ownerId }) => ownerId === id).map(({ centreId }) => centreId),
    );
    return [...centreIds].map((centreId) => ({ centreId, ownerId: id, name, email }));
  });
  if (entries.length > 0) await addTerms(tx, termValues(entries));
}
