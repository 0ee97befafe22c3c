import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { DayClose } from '../../src/types/api/till';
import { statement, type Db } from '../db/database';
import { dayCloses } from '../db/schema';
import { momentOf } from '../time';
import { nameOfUser } from '../users/names';

const { placeholder } = sql;
const isOfCentre = eq(dayCloses.centreId, placeholder('centreId'));

const selectClose = statement<{ centreId: string; date: string }>('select_day_close')((db) =>
  db
    .select({
      ...getTableColumns(dayCloses),
      byName: sql<string>`${nameOfUser(sql`day_closes.closed_by_id`)}`,
    })
    .from(dayCloses)
    .where(and(isOfCentre, eq(dayCloses.openingDay, placeholder('date')))),
);

export async function readClose(
  db: Db,
  { id, timezone }: { id: string; timezone: string },
  date: string,
): Promise<DayClose | undefined> {
  const [row] = await selectClose(db, { centreId: id, date });
  return (
    row && {
      ...row,
      ...momentOf(timezone, row.closedAt),
      date,
      expectedCashCents: row.countedCashCents - row.differenceCents,
    }
  );
}

const selectLast = statement<{ centreId: string }>('select_last_close')((db) =>
  db.select().from(dayCloses).where(isOfCentre).orderBy(desc(dayCloses.openingDay)).limit(1),
);

export const readLastClose = async (db: Db, centreId: string) => (await selectLast(db, { centreId }))[0];

/** Needs the till locked. */
export async function appendClose(tx: Db, close: typeof dayCloses.$inferInsert) {
  await tx.insert(dayCloses).values(close);
}
