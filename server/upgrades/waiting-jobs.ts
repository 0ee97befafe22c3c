import { isNull } from 'drizzle-orm';
import { deletionRequests } from '../db/schema';
import { removeAtFirebase } from '../users/erase';
import type { Write } from '../writes/write';

/** 0.1 left its unfinished removals without a job. A second job for one does nothing. */
export async function resumeRemovals({ tx, enqueue }: Write) {
  const open = await tx.select().from(deletionRequests).where(isNull(deletionRequests.completedAt));
  for (const { id } of open) enqueue(removeAtFirebase, { requestId: id });
}
