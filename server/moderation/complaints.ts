import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Page } from '../../src/types/api/common';
import type { Complaint } from '../../src/types/api/moderation';
import type { Me } from '../../src/types/api/users';
import { DAILY_LIMITS } from '../../src/types/rules/limits';
import { COMPLAINT_DAYS_AFTER_DELETION } from '../../src/types/rules/moderation';
import { spendDaily } from '../auth/allowances';
import type { Db } from '../db/database';
import { newId } from '../db/ids';
import { complaints, users } from '../db/schema';
import { toPage } from '../http/paging';
import { ADMINS } from '../live/hints';
import { invalidField } from '../refusal';
import type { Services } from '../services';
import { DAY_MS } from '../time';
import { lockWithOther } from '../users/accounts';
import { shownName } from '../users/names';
import { hashedMailboxOf } from '../users/suspensions';
import { runWrite, type Write } from '../writes/write';
import { accountForAdmins, PAGE_SIZE } from './accounts';

export const hintModeration = ({ hint }: Write) => hint([ADMINS], { topic: 'moderation' });

interface NewComplaint {
  userId: string;
  reason: string;
  /** The reported player's own words. */
  quote?: string;
  messageId?: number;
}

/** The same complaint twice is stored once. */
export async function fileComplaint(w: Write, user: Me, complaint: NewComplaint) {
  const { userId, reason, messageId = null } = complaint;
  if (userId === user.id) throw invalidField('userId', 'You cannot report yourself.');
  await lockWithOther(w.tx, user, userId);
  const earlier = await w.tx
    .select()
    .from(complaints)
    .where(and(eq(complaints.complainantId, user.id), eq(complaints.userId, userId)));
  if (earlier.some((complaint) => complaint.reason === reason && complaint.messageId === messageId)) return;
  await spendDaily(w, `reports by ${user.id}`, DAILY_LIMITS.complaints, 'reports');
  await w.tx
    .insert(complaints)
    .values({ ...complaint, id: newId(w.now()), complainantId: user.id, createdAt: w.now() });
  hintModeration(w);
}

/** Oldest first. */
export async function listComplaints(db: Db, afterId = ''): Promise<Page<Complaint>> {
  const rows = await db
    .select({
      id: complaints.id,
      userId: complaints.userId,
      reason: complaints.reason,
      quote: complaints.quote,
      messageId: sql<string | null>`(
        select messages.id::text from messages where messages.id = reports.message_id and messages.text is not null)`,
      createdAt: complaints.createdAt,
      keptUntil: complaints.keptUntil,
      account: accountForAdmins,
      reporterName: sql<string>`(select ${shownName} from users where users.id = reports.reporter_id)`,
    })
    .from(complaints)
    .innerJoin(users, eq(users.id, complaints.userId))
    .where(gt(complaints.id, afterId))
    .orderBy(complaints.id)
    .limit(PAGE_SIZE + 1);
  const all = rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    keptUntil: row.keptUntil?.toISOString() ?? null,
  }));
  return toPage(all, PAGE_SIZE, ({ id }) => id);
}

export async function dismissComplaint(w: Write, id: string) {
  await w.tx.delete(complaints).where(eq(complaints.id, id));
  hintModeration(w);
}

/** What a player reported goes with them. What was reported of them stays a while, or deleting would be a way out. */
export async function eraseComplaints({ tx, now }: Write, { id, email }: Pick<Me, 'id' | 'email'>) {
  await tx.delete(complaints).where(eq(complaints.complainantId, id));
  await tx
    .update(complaints)
    .set({
      mailbox: hashedMailboxOf(email),
      keptUntil: new Date(now().getTime() + COMPLAINT_DAYS_AFTER_DELETION * DAY_MS),
    })
    .where(eq(complaints.userId, id));
}

export const forgetOldComplaints = (services: Services) =>
  runWrite(services, async (w) => {
    const erased = await w.tx
      .delete(complaints)
      .where(lte(complaints.keptUntil, w.now()))
      .returning({ id: complaints.id });
    if (erased.length > 0) hintModeration(w);
  });
