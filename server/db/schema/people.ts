import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  customType,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { messages } from './chat';
import { cipher, instant, key } from './columns';
import { matchKey } from './matches';
import { userKey } from './users';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

// `users.photo_id` names the row. The id is the photo's address, so it is random throughout.
export const photos = pgTable('photos', {
  id: key('id').primaryKey(),
  large: bytes('large').notNull(),
  small: bytes('small').notNull(),
});

// One row for a pair. A declined request stays, to keep its sender quiet: as `dropped` once they withdraw it.
export const friendships = pgTable(
  'friendships',
  {
    id: key('id').primaryKey(),
    requesterId: userKey('requester_id').notNull(),
    addresseeId: userKey('addressee_id').notNull(),
    status: text('status', { enum: ['pending', 'accepted', 'declined', 'dropped'] }).notNull(),
    changedAt: instant('changed_at').notNull(),
  },
  (friendship) => [
    uniqueIndex('friendships_pair').on(
      sql`least(requester_id, addressee_id)`,
      sql`greatest(requester_id, addressee_id)`,
    ),
    index('friendships_requester').on(friendship.requesterId),
    index('friendships_addressee').on(friendship.addresseeId),
    check('friendships_two_people', sql`requester_id <> addressee_id`),
  ],
);

export const blockedPlayers = pgTable(
  'blocked_players',
  { userId: userKey().notNull(), blockedId: userKey('blocked_id').notNull() },
  (block) => [
    primaryKey({ columns: [block.userId, block.blockedId] }),
    index('blocked_players_blocked').on(block.blockedId),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: key('id').primaryKey(),
    matchId: matchKey().notNull(),
    fromUserId: userKey('from_user_id').notNull(),
    toUserId: userKey('to_user_id').notNull(),
    // Null for an invite of "same again", which needs no friendship.
    friendshipId: key('friendship_id').references(() => friendships.id, { onDelete: 'cascade' }),
    status: text('status', { enum: ['sent', 'accepted', 'declined'] }).notNull(),
    // Lets Home find the open invites without reading the past ones.
    matchStartAt: instant('match_start_at').notNull(),
  },
  (invite) => [
    uniqueIndex('invites_match').on(invite.matchId, invite.fromUserId, invite.toUserId),
    index('invites_to').on(invite.toUserId, invite.matchStartAt),
    index('invites_from').on(invite.fromUserId),
    index('invites_friendship').on(invite.friendshipId),
  ],
);

/** All that a suspension needs of a mailbox: the digest that seals it, and the hash that finds its accounts. */
export interface HashedMailbox {
  digest: string;
  hash: string;
}

// The screens and the API call a complaint a report. It is deleted once an admin has dealt with it.
export const complaints = pgTable(
  'reports',
  {
    id: key('id').primaryKey(),
    complainantId: userKey('reporter_id').notNull(),
    userId: userKey().notNull(),
    reason: text('reason').notNull(),
    quote: text('quote'),
    messageId: bigint('message_id', { mode: 'number' }).references(() => messages.id),
    // These two are set when the reported account is deleted.
    mailbox: jsonb('mailbox').$type<HashedMailbox>(),
    keptUntil: instant('kept_until'),
    createdAt: instant('created_at').notNull(),
  },
  (complaint) => [
    index('reports_user').on(complaint.userId),
    index('reports_reporter').on(complaint.complainantId),
  ],
);

// Outlives the account, so it knows the mailbox only by a hash, and holds the reason sealed by the address.
// An account that exists has the reason in plain.
export const suspensions = pgTable('suspensions', {
  id: key('id').primaryKey(),
  mailboxHash: key('mailbox_hash').notNull().unique(),
  sealedReason: text('sealed_reason').notNull(),
  cipher: cipher(),
  userId: userKey().notNull(),
  createdAt: instant('created_at').notNull(),
});
