import { isDeepStrictEqual } from 'node:util';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { THREAD_DAYS_AFTER_MATCH } from '../../src/types/rules/limits';
import { only, type Db } from '../db/database';
import { newSecret } from '../db/ids';
import { matches, messages, tencentGroups } from '../db/schema';
import type { Job } from '../jobs/queue';
import { closingOf } from '../matches/view';
import { groupAt, type TencentSettings } from '../providers/tencent';
import { found } from '../refusal';
import type { Services } from '../services';
import { runWrite } from '../writes/write';
import { findUnimported, importAccounts, resumeAccountRemovals } from './tencent-accounts';
import { mirrorGroup, mirrorMessages, readGroup } from './tencent-mirror';
import { listAwaitingRecall } from './tencent-recall';
import { membersOf, oldestOpenEnd } from './threads';

type GroupRow = typeof tencentGroups.$inferSelect;

const members = membersOf(sql`matches.id`);
const sortedMembers = sql`array(select user_id::text from ${members} member order by user_id)`;

/** Gives the match its channel id if it has none. The id is random, so that no client can take it first. */
export async function reserveGroup(db: Db, matchId: string, closesAt: Date) {
  const row = await readGroup(db, matchId);
  if (row) return row;
  await db
    .insert(tencentGroups)
    .values({ matchId, channelId: newSecret(), closesAt, status: 'open' })
    .onConflictDoNothing();
  return found(await readGroup(db, matchId), 'match');
}

const changeGroup = (db: Db, matchId: string, changes: Partial<GroupRow>) =>
  db.update(tencentGroups).set(changes).where(eq(tencentGroups.matchId, matchId));

async function readRoster({ database: { db }, now }: Services, matchId: string) {
  const { endAt, ...roster } = only(
    await db
      .select({
        endAt: matches.endAt,
        members: sql<string[]>`to_json(${sortedMembers})`,
        // Tencent may refuse an id that it was never given.
        former: sql<string[]>`to_json(array(
          select user_id from match_players join tencent_accounts using (user_id)
          where match_id = matches.id and user_id not in ${members} order by user_id))`,
      })
      .from(matches)
      .where(eq(matches.id, matchId)),
  );
  const closesAt = closingOf({ endAt });
  return { ...roster, closesAt, isOpen: now() < closesAt };
}

type Roster = Awaited<ReturnType<typeof readRoster>>;

async function applyRoster(services: Services, tencent: TencentSettings, matchId: string, roster: Roster) {
  const { db } = services.database;
  const { channelId, mirroredSeq } = await reserveGroup(db, matchId, roster.closesAt);
  const group = groupAt(tencent, channelId);
  // The match may have been moved.
  await changeGroup(db, matchId, { members: null, closesAt: roster.closesAt, status: 'open' });
  // First, so that trouble with one player's account cannot keep another in.
  if (roster.former.length > 0) await group.remove(roster.former);

  if (roster.members.length > 0) {
    await importAccounts(services, tencent, await findUnimported(db, roster.members));
    let outcome = await group.add(roster.members);
    if (outcome === 'no-group') {
      // A group that is made anew numbers its messages from 1 again.
      if (mirroredSeq > 0) {
        await db.update(messages).set({ tencentSeqs: [] }).where(eq(messages.matchId, matchId));
        await changeGroup(db, matchId, { mirroredSeq: 0 });
      }
      await group.create();
      outcome = await group.add(roster.members);
    }
    if (outcome === 'unknown-account') {
      await importAccounts(services, tencent, roster.members);
      outcome = await group.add(roster.members);
    }
    if (outcome !== 'added') throw new Error(`Tencent did not take a group's members: ${outcome}`);
  }
  await changeGroup(db, matchId, { members: roster.members });
}

async function destroyGroup(services: Services, tencent: TencentSettings, matchId: string) {
  const row = await readGroup(services.database.db, matchId);
  if (!row) return;
  await mirrorMessages(services, matchId);
  await groupAt(tencent, row.channelId).destroy();
  await changeGroup(services.database.db, matchId, { status: 'destroyed', members: null });
}

/** Reads the roster again after acting on it, so whichever of several jobs acts last leaves the group right. */
export const syncGroup: Job<{ matchId: string }> = {
  name: 'sync-tencent-group',
  causedBy: ({ topic, id }, { tencent }) =>
    tencent && topic === 'match' && id ? { matchId: id } : undefined,
  async run(services, { matchId }) {
    const { tencent } = services.settings;
    if (!tencent) return;
    for (let applied: Roster | undefined; ;) {
      const roster = await readRoster(services, matchId);
      if (!roster.isOpen) return destroyGroup(services, tencent, matchId);
      if (isDeepStrictEqual(roster, applied)) return;
      await applyRoster(services, tencent, matchId, roster);
      applied = roster;
    }
  },
};

export async function closeDueGroups(services: Services) {
  if (!services.settings.tencent) return;
  await runWrite(services, async ({ tx, now, enqueue }) => {
    const due = await tx
      .update(tencentGroups)
      .set({ status: 'closing' })
      .where(and(sql`status = 'open'`, lte(tencentGroups.closesAt, now())))
      .returning({ matchId: tencentGroups.matchId });
    for (const group of due) enqueue(syncGroup, group);
  });
}

const isMoved = sql`closes_at <> (select end_at from matches where id = match_id)
  + ${THREAD_DAYS_AFTER_MATCH} * interval '24 hours'`;

/** Catches Tencent up on what happened while it was turned off. */
export async function resumeTencent(services: Services) {
  if (!services.settings.tencent) return;
  await runWrite(services, async (w) => {
    const behind = await w.tx
      .select({ matchId: matches.id })
      .from(matches)
      .leftJoin(tencentGroups, eq(tencentGroups.matchId, matches.id))
      .where(
        and(
          gt(matches.endAt, oldestOpenEnd(w.now())),
          sql`${tencentGroups.members} is distinct from ${sortedMembers}`,
        ),
      )
      .union(
        w.tx
          .select({ matchId: tencentGroups.matchId })
          .from(tencentGroups)
          .where(sql`status = 'closing' or (status = 'open' and ${isMoved})`),
      );
    for (const group of behind) w.enqueue(syncGroup, group);
    await resumeAccountRemovals(w);
    for (const group of await listAwaitingRecall(w.tx)) w.enqueue(mirrorGroup, group);
  });
}
