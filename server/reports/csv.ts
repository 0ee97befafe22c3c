import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Centre } from '../../src/types/api/centres';
import type { Separator } from '../../src/types/api/report';
import type { DateRange } from '../../src/types/rules/reports';
import type { Db } from '../db/database';
import { periodOf, type Period } from './range';
import { toLines } from './spreadsheet';

export const ROWS_PER_PAGE = 500;

/** One kind of file. */
export interface Sheet<Row> {
  nameOf(range: DateRange): string;
  headings: string[];
  /** Up to `ROWS_PER_PAGE` rows, from the start or after the last of the page before. */
  readPage(db: Db, period: Period, after?: Row): Promise<Row[]>;
  cellsOf(period: Period, row: Row, separator: Separator): unknown[];
}

/** An instant's date and time on the centre's clock. */
export function clockCells({ onClock }: Period, at: Date) {
  const clock = new Date(onClock(at.getTime())).toISOString();
  return [clock.slice(0, 10), clock.slice(11, 16)] as const;
}

async function* linesOf<Row>(db: Db, sheet: Sheet<Row>, periods: Period[], separator: Separator) {
  yield toLines([sheet.headings], separator, { isStart: true });
  for (const period of periods) {
    let last: Row | undefined;
    do {
      const rows = await sheet.readPage(db, period, last);
      yield toLines(
        rows.map((row) => sheet.cellsOf(period, row, separator)),
        separator,
      );
      last = rows[ROWS_PER_PAGE - 1];
      // The embedded database answers without a turn of the event loop.
      await letOthersRun();
    } while (last);
  }
}

/** Read a page at a time, and only as fast as the client takes them. */
export function csvOf<Row>(
  db: Db,
  sheet: Sheet<Row>,
  centres: Centre[],
  range: DateRange,
  separator: Separator,
) {
  const periods = centres.map((centre) => periodOf(centre, range));
  return Readable.from(linesOf(db, sheet, periods, separator), { objectMode: false });
}
