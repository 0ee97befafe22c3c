import { eq, lte } from 'drizzle-orm';
import { placeholder, statement, violated, type Db } from '../db/database';
import { receipts } from '../db/schema';
import { sealedBy } from '../db/sealed';
import type { Services } from '../services';
import { DAY_MS } from '../time';

const KEPT_MS = 30 * DAY_MS;

export interface Receipt {
  /** Null if the key was withdrawn before any request with it had been carried out. */
  requestHash: string | null;
  reply: string | null;
}

const insertReceipt = statement<{
  keyHash: string;
  requestHash: string | null;
  sealedReply: string | null;
  expiresAt: Date;
}>('insert_receipt')((db) =>
  db.insert(receipts).values({
    keyHash: placeholder('keyHash'),
    requestHash: placeholder('requestHash'),
    sealedReply: placeholder('sealedReply'),
    expiresAt: placeholder('expiresAt'),
  }),
);

const selectReceipt = statement<{ keyHash: string }>('select_receipt')((db) =>
  db
    .select()
    .from(receipts)
    .where(eq(receipts.keyHash, placeholder('keyHash'))),
);

const expiryOf = (now: Date) => new Date(now.getTime() + KEPT_MS);

export const metReceipt = (error: unknown) => violated('receipts_pkey', error);

export function receiptFor(userId: string, key: string) {
  // A reply may hold other people's names.
  const { key: keyHash, seal, unseal } = sealedBy(`${userId} ${key}`);

  return {
    /** Fails its transaction if the key already has a receipt, which `metReceipt` tells. */
    async store(db: Db, { requestHash, reply }: Receipt, now: Date) {
      await insertReceipt(db, {
        keyHash,
        requestHash,
        sealedReply: reply && seal(reply),
        expiresAt: expiryOf(now),
      });
    },

    /** A receipt that the key already has stands. */
    async withdraw(db: Db, now: Date) {
      await db
        .insert(receipts)
        .values({ keyHash, expiresAt: expiryOf(now) })
        .onConflictDoNothing();
    },

    async read(db: Db): Promise<Receipt | undefined> {
      const [row] = await selectReceipt(db, { keyHash });
      return (
        row && { requestHash: row.requestHash, reply: row.sealedReply && unseal(row.sealedReply, row.cipher) }
      );
    },
  };
}

export async function forgetOldReceipts({ database, now }: Services) {
  await database.db.delete(receipts).where(lte(receipts.expiresAt, now()));
}
