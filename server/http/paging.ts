import type { Page } from '../../src/types/api/common';

/** Expects up to one row more than a page, which shows whether another page follows. */
export function toPage<Row>(rows: Row[], size: number, cursorOf: (last: Row) => string): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), nextCursor: last ? cursorOf(last) : null };
}
