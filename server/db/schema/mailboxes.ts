import { foreignKey, index, pgTable } from 'drizzle-orm/pg-core';
import { key } from './columns';
import { blockedPlayers } from './people';

// The mailboxes of a block, once each way. It outlives the blocked account, so it knows them only by their hashes.
export const keptApart = pgTable(
  'kept_apart',
  {
    userId: key('user_id').notNull(),
    blockedId: key('blocked_id').notNull(),
    mailboxHash: key('mailbox_hash').notNull(),
    otherHash: key('other_hash').notNull(),
  },
  (pair) => [
    foreignKey({
      name: 'kept_apart_block_fk',
      columns: [pair.userId, pair.blockedId],
      foreignColumns: [blockedPlayers.userId, blockedPlayers.blockedId],
    }).onDelete('cascade'),
    index('kept_apart_mailbox').on(pair.mailboxHash, pair.otherHash),
    index('kept_apart_block').on(pair.userId, pair.blockedId),
  ],
);
