// Copies a group's messages into the thread. They are fetched from Tencent, since a webhook's body proves nothing.
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { placeholder, statement, type Db } from '../db/database';
import { tencentGroups, tencentOriginals } from '../db/schema';
import type { Job } from '../jobs/queue';
import { groupAt, HISTORY_PAGE, type GroupMessage, type TencentGroup } from '../providers/tencent';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { HOUR_MS } from '../time';
import { runWrite, type Write } from '../writes/write';
import { sendMessage, storeAdmitted } from './send';
import { readContent, takeOriginal } from './tencent-originals';
import { noteCopy, recallRemoved } from './tencent-recall';

const isThisGroup = eq(tencentGroups.matchId, placeholder('matchId'));

const selectGroup = statement<{ matchId: string }>('select_group')((db) =>
  db.select().from(tencentGroups).where(isThisGroup),
);

export const readGroup = async (db: Db, matchId: string) => (await selectGroup(db, { matchId }))[0];

const advanceTo = statement<{ matchId: string; seq: number }>('advance_mirror')((db) =>
  db
    .update(tencentGroups)
    .set({ mirroredSeq: sql`${placeholder('seq')}` })
    .where(and(isThisGroup, lt(tencentGroups.mirroredSeq, placeholder('seq'))))
    .returning({ matchId: tencentGroups.matchId }),
);

async function mirrorOne(w: Write, matchId: string, message: GroupMessage) {
  const isNew = (await advanceTo(w.tx, { matchId, seq: message.MsgSeq })).length > 0;
  if (!isNew || message.IsPlaceMsg !== 0) return;
  const userId = message.From_Account;
  const original = await takeOriginal(w, { matchId, userId, random: message.MsgRandom });
  try {
    const stored = original
      ? await storeAdmitted(w, { ...original, matchId, userId })
      : await sendMessage(w, {
          ...readContent(message),
          sentAt: new Date(message.MsgTimeStamp * 1000),
          matchId,
          userId,
        });
    await noteCopy(w.tx, Number(stored.id), message.MsgSeq);
    if (stored.isRemoved) w.enqueue(mirrorGroup, { matchId });
  } catch (error) {
    // A client can skip the webhook that would have refused it. It then stays out of the thread.
    if (!(error instanceof Refusal)) throw error;
  }
}

/** Completes `page` down to the message after `afterSeq`, as far as Tencent still has them. Oldest first. */
async function readDownTo(
  group: TencentGroup,
  afterSeq: number,
  page: GroupMessage[],
): Promise<GroupMessage[]> {
  const wanted = page.filter(({ MsgSeq }) => MsgSeq > afterSeq).sort((a, b) => a.MsgSeq - b.MsgSeq);
  const lowest = wanted[0]?.MsgSeq ?? 0;
  if (lowest <= afterSeq + 1) return wanted;
  return [...(await readDownTo(group, afterSeq, await group.read(lowest - 1))), ...wanted];
}

/** Works from the oldest, so that a long backlog which is cut short carries on where it stopped. */
export async function mirrorMessages(services: Services, matchId: string) {
  const { tencent } = services.settings;
  const row = tencent && (await readGroup(services.database.db, matchId));
  if (!row || row.status === 'destroyed') return;
  const group = groupAt(tencent, row.channelId);
  const newest = await group.read();
  const lastSeq = Math.max(...newest.map(({ MsgSeq }) => MsgSeq));
  for (let seq = row.mirroredSeq; seq < lastSeq; seq += HISTORY_PAGE) {
    const page = seq + HISTORY_PAGE >= lastSeq ? newest : await group.read(seq + HISTORY_PAGE);
    for (const message of await readDownTo(group, seq, page))
      await runWrite(services, (w) => mirrorOne(w, matchId, message));
  }
  return group;
}

/** Also recalls what has been removed from the thread. */
export const mirrorGroup: Job<{ matchId: string }> = {
  name: 'mirror-tencent-group',
  async run(services, { matchId }) {
    const group = await mirrorMessages(services, matchId);
    if (group) await recallRemoved(services.database.db, group, matchId);
  },
};

/** For the messages whose second webhook was lost, with no app open to ask. One that is older was never delivered. */
export async function mirrorOverdue(services: Services) {
  if (!services.settings.tencent) return;
  await runWrite(services, async ({ tx, now, enqueue }) => {
    const waiting = await tx
      .selectDistinct({ matchId: tencentOriginals.matchId })
      .from(tencentOriginals)
      .where(gt(tencentOriginals.createdAt, new Date(now().getTime() - HOUR_MS)));
    for (const group of waiting) enqueue(mirrorGroup, group);
  });
}

/** Every open app asks after each message. Those that ask while a fetch is under way share the next one. */
export function sharedMirror(services: Services) {
  const latest = new Map<string, { hasStarted: boolean; done: Promise<void> }>();
  return (matchId: string) => {
    const before = latest.get(matchId);
    if (before && !before.hasStarted) return before.done;
    const turn = { hasStarted: false, done: Promise.allSettled([before?.done]).then(start) };
    async function start() {
      turn.hasStarted = true;
      try {
        await mirrorMessages(services, matchId);
      } finally {
        if (latest.get(matchId) === turn) latest.delete(matchId);
      }
    }
    latest.set(matchId, turn);
    return turn.done;
  };
}
