import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, key, serialId } from './columns';
import { matchKey } from './matches';
import { userKey } from './users';

const number = (name: string) => bigint(name, { mode: 'number' });

// Written under the match's lock, so a thread's ids rise in the order of their commits.
export const messages = pgTable(
  'messages',
  {
    id: serialId(),
    matchId: matchKey().notNull(),
    userId: userKey().notNull(),
    // Null once its sender's account has been deleted, or an admin has removed it.
    text: text('text'),
    isRemoved: boolean('is_removed').notNull().default(false),
    // The MsgSeq of each copy at Tencent. Null for a message from before 0.4, which did not note them.
    tencentSeqs: integer('tencent_seqs').array().default([]),
    clientId: key('client_id'),
    createdAt: instant('created_at').notNull(),
  },
  (message) => [
    index('messages_thread').on(message.matchId, message.id),
    index('messages_user').on(message.userId, message.createdAt),
    index('messages_removed')
      .on(message.matchId)
      .where(sql`is_removed`),
    uniqueIndex('messages_client')
      .on(message.matchId, message.userId, message.clientId)
      .where(sql`client_id is not null`),
  ],
);

// A row lasts from the message that a member was notified of until they have read the thread.
export const unreadThreads = pgTable(
  'unread_threads',
  { userId: userKey().notNull(), matchId: matchKey().notNull(), firstId: number('first_id').notNull() },
  (thread) => [primaryKey({ columns: [thread.userId, thread.matchId] })],
);

export const tencentGroups = pgTable(
  'tencent_groups',
  {
    matchId: matchKey().primaryKey(),
    channelId: key('channel_id').notNull().unique(),
    closesAt: instant('closes_at').notNull(),
    status: text('status', { enum: ['open', 'closing', 'destroyed'] }).notNull(),
    // The ids of the members that Tencent is known to have. Null while that is in doubt.
    members: text('members').array(),
    // Each message up to this MsgSeq has been stored or turned down.
    mirroredSeq: number('mirrored_seq').notNull().default(0),
  },
  (group) => [
    index('tencent_groups_open')
      .on(group.closesAt)
      .where(sql`status <> 'destroyed'`),
  ],
);

// The players whom Tencent knows, and has barred from messaging anyone directly.
export const tencentAccounts = pgTable('tencent_accounts', { userId: userKey().primaryKey() });

// A message as it was before Tencent delivered it, and so before anyone could rewrite it. Kept until it is mirrored.
export const tencentOriginals = pgTable(
  'tencent_originals',
  {
    userId: userKey().notNull(),
    matchId: matchKey().notNull(),
    random: number('random').notNull(),
    text: text('text').notNull(),
    clientId: key('client_id'),
    createdAt: instant('created_at').notNull(),
  },
  (original) => [primaryKey({ columns: [original.userId, original.matchId, original.random] })],
);
