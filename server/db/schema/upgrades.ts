import { pgTable, text } from 'drizzle-orm/pg-core';

// A migration adds a row here when it leaves work for server/upgrades, which deletes the row with that work.
export const pendingUpgrades = pgTable('pending_upgrades', { release: text('release').primaryKey() });
