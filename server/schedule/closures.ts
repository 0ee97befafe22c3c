import type { Closure } from '../../src/types/api/schedule';
import { statement, type Db } from '../db/database';
import { closures } from '../db/schema';
import type { Span } from '../time';
import { closuresInSpan, spanValues } from './occupancy';

type ClosureRow = typeof closures.$inferSelect;

const toClosure = (row: ClosureRow): Closure => ({
  ...row,
  startAt: row.startAt.toISOString(),
  endAt: row.endAt.toISOString(),
});

const selectClosures = statement('select_closures', (db) =>
  db.select().from(closures).where(closuresInSpan).orderBy(closures.startAt, closures.id),
);

export const readClosures = async (db: Db, centreId: string, span: Span) =>
  (await selectClosures(db, spanValues(centreId, span))).map(toClosure);
