import { and, eq, gt, inArray, or, sql } from 'drizzle-orm';
import type { Page } from '../../src/types/api/common';
import type { Report } from '../../src/types/api/moderation';
import type { Me } from '../../src/types/api/users';
import { DAILY_LIMITS } from '../../src/types/limits';
import { spendDaily } from '../auth/allowances';
import type { Db } from '../db/database';
import { newId } from '../db/ids';
import { reports, users } from '../db/schema';
import { toPage } from '../http/paging';
import { ADMINS } from '../live/hints';
import { invalidField } from '../refusal';
import { lockWithOther } from '../users/accounts';
import { shownName } from '../users/names';
import type { Write } from '../writes/write';
import { accountForAdmins, PAGE_SIZE } from './accounts';

export const hintModeration = ({ hint }: Write) => hint([ADMINS], { topic: 'moderation' });

interface Complaint {
  userId: string;
  reason: string;
  /** The reported player's own words. */
  quote?: string;
}

/** The same complaint twice is one report. */
export async function fileReport(w: Write, user: Me, { userId, reason, quote }: Complaint) {
  if (userId === user.id) throw invalidField('userId', 'You cannot report yourself.');
  await lockWithOther(w.tx, user, userId);
  const earlier = await w.tx
    .select()
    .from(reports)
    .where(and(eq(reports.reporterId, user.id), eq(reports.userId, userId)));
  if (earlier.some((report) => report.reason === reason && report.quote === (quote ?? null))) return;
  await spendDaily(w, `reports by ${user.id}`, DAILY_LIMITS.reports, 'reports');
  await w.tx
    .insert(reports)
    .values({ id: newId(w.now()), reporterId: user.id, userId, reason, quote, createdAt: w.now() });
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
      createdAt: reports.createdAt,
      account: accountForAdmins,
      reporterName: sql<string>`(select ${shownName} from users where users.id = reports.reporter_id)`,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.userId))
    .where(gt(reports.id, afterId))
    .orderBy(reports.id)
    .limit(PAGE_SIZE + 1);
  const all = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return toPage(all, PAGE_SIZE, ({ id }) => id);
}

export async function dismissReport(w: Write, id: string) {
  await w.tx.delete(reports).where(eq(reports.id, id));
  hintModeration(w);
}

export async function closeReportsAbout(w: Write, userIds: string[]) {
  await w.tx.delete(reports).where(inArray(reports.userId, userIds));
  hintModeration(w);
}

/** A reason may name either of the two, and a quote is the reported player's own text. */
export async function eraseReports(w: Write, { id }: { id: string }) {
  await w.tx.delete(reports).where(or(eq(reports.userId, id), eq(reports.reporterId, id)));
}
