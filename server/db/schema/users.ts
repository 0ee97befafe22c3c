import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { NotifySwitches } from '../../../src/types/api/users';
import { LEVELS } from '../../../src/types/rules/limits';
import { centreKey } from './centres';
import { instant, key } from './columns';

export const users = pgTable(
  'users',
  {
    id: key('id').primaryKey(),
    authId: key('auth_id'),
    email: key('email'),
    // Only where `email` is another spelling of an address that a second account has.
    canonicalEmail: key('canonical_email'),
    // Limits, blocks and removals go by it. `mailboxHashOf` in users/mailboxes.ts gives the same.
    mailboxHash: key('mailbox_hash').generatedAlwaysAs(
      sql`encode(sha256(decode(replace(regexp_replace(coalesce(canonical_email, email), '[+][^@]*@', '@'), chr(92), repeat(chr(92), 2)), 'escape')), 'hex')`,
    ),
    displayName: text('display_name'),
    level: text('level', { enum: LEVELS }),
    favouriteCentreId: centreKey('favourite_centre_id'),
    staffCentreId: centreKey('staff_centre_id'),
    photoId: key('photo_id'),
    pushId: uuid('push_id').defaultRandom(),
    // Only the switches that the user has touched. The rest are on.
    notify: jsonb('notify').$type<Partial<NotifySwitches>>(),
    // The secret in the address that turns emails off.
    unsubscribeId: uuid('unsubscribe_id').defaultRandom(),
    // The terms that the user last accepted, and when.
    termsUrl: text('terms_url'),
    termsAcceptedAt: instant('terms_accepted_at'),
    suspensionId: key('suspension_id'),
    suspendedFor: text('suspended_for'),
    createdAt: instant('created_at').notNull(),
    deletedAt: instant('deleted_at'),
  },
  // The unique indexes are partial so that clearing these columns never blocks a foreign key check.
  (user) => [
    uniqueIndex('users_auth_id')
      .on(user.authId)
      .where(sql`auth_id is not null`),
    uniqueIndex('users_email')
      .on(user.email)
      .where(sql`email is not null`),
    uniqueIndex('users_unsubscribe_id')
      .on(user.unsubscribeId)
      .where(sql`unsubscribe_id is not null`),
    index('users_mailbox_hash').on(user.mailboxHash),
    index('users_suspension')
      .on(user.suspensionId)
      .where(sql`suspension_id is not null`),
    index('users_staff')
      .on(user.staffCentreId)
      .where(sql`staff_centre_id is not null`),
  ],
);

// A photo's address, as SQL over this table. It is null without a photo.
export const largePhotoUrl = sql<string | null>`'/api/photos/' || users.photo_id || '.jpg'`;
export const smallPhotoUrl = sql<string | null>`'/api/photos/' || users.photo_id || '-small.jpg'`;

export const userKey = (name = 'user_id') => key(name).references(() => users.id);

export const deletionRequests = pgTable('deletion_requests', {
  id: key('id').primaryKey(),
  userId: userKey().notNull(),
  // Kept only until Firebase has removed that user.
  authId: key('auth_id'),
  requestedAt: instant('requested_at').notNull(),
  completedAt: instant('completed_at'),
});
