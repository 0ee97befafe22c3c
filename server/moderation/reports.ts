import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Page } from '../../src/types/api/common';
import type { Report } from '../../src/types/api/moderation';
import type { Me } from '../../src/types/api/users';
import { DAILY_LIMITS } from '../../src/types/limits';
import { REPORT_DAYS_AFTER_DELETION } from '../../src/types/moderation-rules';
import { spendDaily } from '../auth/allowances';
import type { Db } from '../db/database';
import { newId } from '../db/ids';
import { reports, users } from '../db/schema';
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

interface Complaint {
  userId: string;
  reason: string;
  /** The reported player's own words. */
  quote?: string;
  messageId?: number;
}

/** The same complaint twice is one report. */
export async function fileReport(w: Write, user: Me, complaint: Complaint) {
  const { userId, reason, messageId = null } = complaint;
  if (userId === user.id) throw invalidField('userId', 'You cannot report yourself.');
  await lockWithOther(w.tx, user, userId);
  const earlier = await w.tx
    .select()
    .from(reports)
    .where(and(eq(reports.reporterId, user.id), eq(reports.userId, userId)));
  if (earlier.some((report) => report.reason === reason && report.messageId === messageId)) return;
  await spendDaily(w, `reports by ${user.id}`, DAILY_LIMITS.reports, 'reports');
  await w.tx
    .insert(reports)
    .values({ ...complaint, id: newId(w.now()), reporterId: user.id, createdAt: w.now() });
  hintModeration(w);
}

/** Oldest first. */
export async function listReports(db: Db, afterId = ''): Promise<Page<Report>> {
  const rows = await db
    .select({
      id: reports.id,
      userId: reports.userId,
      reason: reports.reason,
      quote: reports.quote,
      messageId: sql<string | null>`(
        select messages.id::text from messages where messages.id = reports.message_id and messages.text is not null)`,
      createdAt: reports.createdAt,
      keptUntil: reports.keptUntil,
      account: accountForAdmins,
      reporterName: sql<string>`(select ${shownName} from users where users.id = reports.reporter_id)`,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.userId))
    .where(gt(reports.id, afterId))
    .orderBy(reports.id)
    .limit(PAGE_SIZE + 1);
  const all = rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    keptUntil: row.keptUntil?.toISOString() ?? null,
  }));
  return toPage(all, PAGE_SIZE, ({ id }) => id);
}

export async function dismissReport(w: Write, id: string) {
  await w.tx.delete(reports).where(eq(reports.id, id));
  hintModeration(w);
}

/** What a player reported goes with them. What was reported of them stays a while, or deleting would be a way out. */
export async function eraseReports({ tx, now }: Write, { id, email }: Pick<Me, 'id' | 'email'>) {
  await tx.delete(reports).where(eq(reports.reporterId, id));
  await tx
    .update(reports)
    .set({
      mailbox: hashedMailboxOf(email),
      keptUntil: new Date(now().getTime() + REPORT_DAYS_AFTER_DELETION * DAY_MS),
    })
    .where(eq(reports.userId, id));
}

export const forgetOldReports = (services: Services) =>
  runWrite(services, async (w) => {
    const erased = await w.tx
      .delete(reports)
      .where(lte(reports.keptUntil, w.now()))
      .returning({ id: reports.id });
    if (erased.length > 0) hintModeration(w);
  });
