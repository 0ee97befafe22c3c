import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, key, serialId } from './columns';

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: key('email_hash').primaryKey(),
  salt: text('salt').notNull(),
  codeHash: text('code_hash').notNull(),
  wrongTries: integer('wrong_tries').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

export const attempts = pgTable(
  'attempts',
  { id: serialId(), subjectHash: key('subject_hash').notNull(), expiresAt: instant('expires_at').notNull() },
  (attempt) => [index('attempts_subject').on(attempt.subjectHash, attempt.expiresAt)],
);
