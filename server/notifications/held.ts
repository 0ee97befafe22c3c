import { and, eq, inArray, lte } from 'drizzle-orm';
import { together } from '../db/database';
import { heldNotifications, rations } from '../db/schema';
import type { Services } from '../services';
import { runWrite, type Write } from '../writes/write';
import { isStillTrue } from './relevance';
import { sendOrHold } from './store';

// Far more than a ration, and few enough for one transaction. The next round takes the rest.
const AT_ONCE = 100;

const isDue = (now: Date) => lte(heldNotifications.heldUntil, now);

/** They count against the new hour's ration, so some may be held again. */
async function release(w: Write, userId: string) {
  const oldest = w.tx
    .select({ id: heldNotifications.id })
    .from(heldNotifications)
    .where(and(eq(heldNotifications.userId, userId), isDue(w.now())))
    .orderBy(heldNotifications.id)
    .limit(AT_ONCE);
  const due = await w.tx.delete(heldNotifications).where(inArray(heldNotifications.id, oldest)).returning();
  due.sort((a, b) => a.id - b.id);
  const areTrue = await together(...due.map((held) => isStillTrue(w.tx, held, w.now())));
  await sendOrHold(
    w,
    due.filter((_held, index) => areTrue[index]),
  );
}

export async function releaseHeldNotifications(services: Services) {
  const { db } = services.database;
  const now = services.now();
  const readers = await db
    .selectDistinct({ userId: heldNotifications.userId })
    .from(heldNotifications)
    .where(isDue(now));
  for (const { userId } of readers) await runWrite(services, (w) => release(w, userId));
  await db.delete(rations).where(lte(rations.endsAt, now));
}
