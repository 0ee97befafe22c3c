import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { DayClose } from '../../src/types/api/till';
import { only, placeholder, statement, type Db } from '../db/database';
import { dayCloses } from '../db/schema';
import { momentOf } from '../time';
import { nameOfUser } from '../users/names';
import type { Till } from './days';

const closeColumns = {
  ...getTableColumns(dayCloses),
  byName: sql<string>`${nameOfUser(sql`day_closes.closed_by_id`)}`,
};

const selectClose = statement<{ centreId: string; date: string }>('select_day_close')((db) =>
  db
    .select(closeColumns)
    .from(dayCloses)
    .where(
      and(eq(dayCloses.centreId, placeholder('centreId')), eq(dayCloses.openingDay, placeholder('date'))),
    ),
);

type CloseRow = typeof dayCloses.$inferSelect;

const toClose = (row: CloseRow & { byName: string }, timezone: string): DayClose => ({
  ...row,
  ...momentOf(timezone, row.closedAt),
  date: row.openingDay,
  expectedCashCents: row.countedCashCents - row.differenceCents,
});

export async function readClose(db: Db, { centre, lastClose }: Till, date: string) {
  if (!lastClose || lastClose.date < date) return undefined;
  const [row] = await selectClose(db, { centreId: centre.id, date });
  return row && toClose(row, centre.timezone);
}

/** Needs the till locked. */
export async function appendClose(tx: Db, { centre }: Till, close: CloseRow) {
  const row = only(await tx.insert(dayCloses).values(close).returning(closeColumns));
  return toClose(row, centre.timezone);
}
