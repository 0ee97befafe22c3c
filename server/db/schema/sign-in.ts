import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { CODE_DIGITS } from '../../../src/types/rules/limits';
import { instant, key, serialId } from './columns';

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: serialId(),
    emailHash: key('email_hash').notNull(),
    /** The network that asked for the code. */
    networkHash: key('network_hash').notNull().default(''),
    digits: integer('digits').notNull().default(CODE_DIGITS),
    salt: text('salt').notNull(),
    codeHash: text('code_hash').notNull(),
    /** `sending` until the mail server has said that it took the email. */
    status: text('status', { enum: ['sending', 'sent', 'replaced', 'spent'] })
      .notNull()
      .default('sent'),
    /** The `Idempotency-Key` of the request that spent it. */
    spenderHash: key('spender_hash'),
    /** From the network that asked. */
    wrongTries: integer('wrong_tries').notNull(),
    /** From each other network, by its hash. */
    wrongTriesElsewhere: jsonb('wrong_tries_elsewhere').$type<Record<string, number>>().notNull().default({}),
    expiresAt: instant('expires_at').notNull(),
  },
  (code) => [index('sign_in_codes_email').on(code.emailHash, code.expiresAt)],
);

export const attempts = pgTable(
  'attempts',
  { id: serialId(), subjectHash: key('subject_hash').notNull(), expiresAt: instant('expires_at').notNull() },
  (attempt) => [
    index('attempts_subject').on(attempt.subjectHash, attempt.expiresAt),
    index('attempts_expiry').on(attempt.expiresAt),
  ],
);
