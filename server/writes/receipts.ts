// A reply may hold other people's names, which must not outlive their accounts in any table.
// So it is stored encrypted under the idempotency key, of which only a hash is kept.
import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import { eq, lte, sql } from 'drizzle-orm';
import { statement, type Db } from '../db/database';
import { receipts } from '../db/schema';
import type { Services } from '../services';
import { HOUR_MS } from '../time';

const KEPT_MS = 30 * 24 * HOUR_MS;
const CIPHER = 'aes-256-ctr';
const IV_BYTES = 16;
const { placeholder } = sql;

export interface Receipt {
  /** Null if the key was withdrawn before any request with it had been carried out. */
  requestHash: string | null;
  reply: string | null;
}

const insertReceipt = statement('insert_receipt', (db) =>
  db
    .insert(receipts)
    .values({
      keyHash: placeholder('keyHash'),
      requestHash: placeholder('requestHash'),
      sealedReply: placeholder('sealedReply'),
      expiresAt: placeholder('expiresAt'),
    })
    .onConflictDoNothing()
    .returning({ keyHash: receipts.keyHash }),
);

const selectReceipt = statement('select_receipt', (db) =>
  db
    .select()
    .from(receipts)
    .where(eq(receipts.keyHash, placeholder('keyHash'))),
);

export function receiptFor(userId: string, key: string) {
  const digest = hash('sha512', `${userId} ${key}`, 'buffer');
  const [keyHash, secret] = [digest.toString('base64url', 0, 32), digest.subarray(32)];

  function seal(reply: string) {
    const iv = randomBytes(IV_BYTES);
    return Buffer.concat([iv, createCipheriv(CIPHER, secret, iv).update(reply)]).toString('base64');
  }
  function unseal(sealed: string) {
    const bytes = Buffer.from(sealed, 'base64');
    return createDecipheriv(CIPHER, secret, bytes.subarray(0, IV_BYTES))
      .update(bytes.subarray(IV_BYTES))
      .toString();
  }

  return {
    /** False if the key already has a receipt, which then stands. */
    async store(db: Db, { requestHash, reply }: Receipt, now: Date) {
      const expiresAt = new Date(now.getTime() + KEPT_MS);
      const stored = await insertReceipt(db, {
        keyHash,
        requestHash,
        sealedReply: reply && seal(reply),
        expiresAt,
      });
      return stored.length > 0;
    },

    async read(db: Db): Promise<Receipt | undefined> {
      const [row] = await selectReceipt(db, { keyHash });
      return row && { requestHash: row.requestHash, reply: row.sealedReply && unseal(row.sealedReply) };
    },
  };
}

export async function forgetOldReceipts({ database, now }: Services) {
  await database.db.delete(receipts).where(lte(receipts.expiresAt, now()));
}
