import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { cipher, instant, key } from './columns';

// One row for each idempotency key. Without a request it records that the key was withdrawn.
export const receipts = pgTable(
  'receipts',
  {
    keyHash: key('key_hash').primaryKey(),
    requestHash: text('request_hash'),
    sealedReply: text('sealed_reply'),
    cipher: cipher(),
    expiresAt: instant('expires_at').notNull(),
  },
  (receipt) => [index('receipts_expiry').on(receipt.expiresAt)],
);
