import type { Me } from '../../src/types/api/users';
import type { Hint } from '../../src/types/protocol/live';
import type { Db } from '../db/database';
import type { Job, Order } from '../jobs/queue';
import { sendOnCommit, type Announcement, type Audience } from '../live/hints';
import type { Services } from '../services';

/** One transaction, with what happens only if it commits. */
export interface Write extends Pick<Services, 'settings' | 'now'> {
  tx: Db;
  /** For a last change that cannot be refused and that nothing reads back. It travels with the commit. */
  atCommit: Db;
  /** Whose doing it is. Its notifications count against their mailbox. */
  actor?: Pick<Me, 'id' | 'email'>;
  /** Tells these people's open apps what to fetch again. */
  hint(to: Audience[], ...hints: Hint[]): void;
  enqueue<Data extends object>(job: Job<Data>, data: Data): void;
}

interface Options<Result> extends Pick<Write, 'actor'> {
  deadline?: number;
  /** A last statement, which travels with the jobs, the hints and the commit. */
  record?(atCommit: Db, result: Result): Promise<void>;
}

/** `work` may run more than once, so whatever reaches outside the database belongs in a job. */
export async function runWrite<Result>(
  { database, jobs, settings, now }: Services,
  work: (w: Write) => Promise<Result>,
  { actor, deadline, record }: Options<Result> = {},
) {
  const done = await database.transaction(async (tx, atCommit) => {
    const announcements: Announcement[] = [];
    const orders: Order[] = [];
    const result = await work({
      tx,
      atCommit,
      actor,
      settings,
      now,
      hint: (to, ...hints) => void (to.length > 0 && announcements.push({ to, hints })),
      enqueue: ({ name }, data) => void orders.push({ name, data }),
    });
    const hinted = announcements.flatMap(({ hints }) => hints);
    orders.push(...jobs.causedBy(hinted, settings));
    await record?.(atCommit, result);
    if (orders.length > 0) await jobs.add(atCommit, orders);
    if (announcements.length > 0) await sendOnCommit(atCommit, announcements);
    return { result, orders };
  }, deadline);
  for (const { name } of done.orders) jobs.wake(name);
  return done.result;
}
