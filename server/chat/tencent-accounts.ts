import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import type { Db } from '../db/database';
import { matchPlayers, tencentAccounts, tencentGroups, users } from '../db/schema';
import type { Job } from '../jobs/queue';
import {
  deleteAccount,
  groupAt,
  importAccount,
  signOutAccount,
  type TencentSettings,
} from '../providers/tencent';
import type { Services } from '../services';
import { lockEvenSuspended } from '../users/accounts';
import { runWrite, type Write } from '../writes/write';

/** The groups that the user is in or has been in. */
export const listGroupsOf = (db: Db, userId: string) =>
  db
    .select({ matchId: tencentGroups.matchId, channelId: tencentGroups.channelId })
    .from(matchPlayers)
    .innerJoin(tencentGroups, eq(tencentGroups.matchId, matchPlayers.matchId))
    .where(and(eq(matchPlayers.userId, userId), ne(tencentGroups.status, 'destroyed')));

export const removeAtTencent: Job<{ userId: string }> = {
  name: 'remove-at-tencent',
  async run({ database: { db }, settings: { tencent } }, { userId }, log) {
    if (!tencent) return;
    if (await signOutAccount(tencent, userId)) {
      const groups = await listGroupsOf(db, userId);
      await Promise.all(
        groups.map(async ({ channelId }) => {
          const group = groupAt(tencent, channelId);
          // A group's own job removes only the accounts that are noted as imported, which this one soon is not.
          await group.remove([userId]);
          await group.recallMessagesOf(userId);
        }),
      );
      if (!(await deleteAccount(tencent, userId)))
        log.warn('Tencent keeps the id of a deleted player. Allow account deletion in its console');
    }
    await db.delete(tencentAccounts).where(eq(tencentAccounts.userId, userId));
  },
};

export async function findUnimported(db: Db, userIds: string[]) {
  const known = await db.select().from(tencentAccounts).where(inArray(tencentAccounts.userId, userIds));
  return userIds.filter((id) => !known.some(({ userId }) => userId === id));
}

export async function importAccounts(services: Services, tencent: TencentSettings, userIds: string[]) {
  await Promise.all(
    userIds.map(async (userId) => {
      await importAccount(tencent, userId);
      await runWrite(services, async ({ tx, enqueue }) => {
        // The account's deletion may have reached Tencent before this import did.
        if (!(await lockEvenSuspended(tx, userId))) enqueue(removeAtTencent, { userId });
        await tx.insert(tencentAccounts).values({ userId }).onConflictDoNothing();
      });
    }),
  );
}

/** For a player who is given a UserSig, and may be in no group. */
export const importAtTencent: Job<{ userId: string }> = {
  name: 'import-at-tencent',
  async run(services, { userId }) {
    const { tencent } = services.settings;
    if (tencent)
      await importAccounts(services, tencent, await findUnimported(services.database.db, [userId]));
  },
};

/** For the accounts that were deleted while Tencent was turned off. */
export async function resumeAccountRemovals({ tx, enqueue }: Write) {
  const deleted = await tx
    .select({ userId: users.id })
    .from(tencentAccounts)
    .innerJoin(users, eq(users.id, tencentAccounts.userId))
    .where(isNotNull(users.deletedAt));
  for (const account of deleted) enqueue(removeAtTencent, account);
}
