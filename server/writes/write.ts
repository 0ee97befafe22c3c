import type { Hint } from '../../src/types/live';
import type { Db } from '../db/database';
import type { Job, Order } from '../jobs/queue';
import { sendOnCommit, type Announcement, type Audience } from '../live/hints';
import type { Services } from '../services';

/** One transaction, with what happens only if it commits. */
export interface Write extends Pick<Services, 'settings' | 'now'> {
  tx: Db;
  /** Tells these people's open apps what to fetch again. */
  hint(to: Audience[], ...hints: Hint[]): void;
  enqueue<Data extends object>(job: Job<Data>, data: Data): void;
}

/** `work` may run more than once, so whatever reaches outside the database belongs in a job. */
export async function runWrite<Result>(
  { database, jobs, settings, now }: Services,
  work: (w: Write) => Promise<Result>,
  deadline?: number,
) {
  const done = await database.transaction(async (tx) => {
    const announcements: Announcement[] = [];
    const orders: Order[] = [];
    const result = await work({
      tx,
      settings,
      now,
      hint: (to, ...hints) => void announcements.push({ to, hints }),
      enqueue: ({ name }, data) => void orders.push({ name, data }),
    });
    const hinted = announcements.flatMap(({ hints }) => hints);
    orders.push(...jobs.causedBy(hinted, settings));
    if (orders.length > 0) await jobs.add(tx, orders);
    if (announcements.length > 0) await sendOnCommit(tx, announcements);
    return { result, orders };
  }, deadline);
  for (const { name } of done.orders) jobs.wake(name);
  return done.result;
}
