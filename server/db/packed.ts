import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// No stored name, id or address has a control character, since the readers refuse them all.
const [NEXT_CELL, NEXT_ROW, NEXT_PART] = ['\x1f', '\x1e', '\x1d'];

function joinCells<Name extends string, Row>(
  cells: Record<Name, SQLWrapper>,
  separator: string,
  toRow: (row: Record<Name, string>) => Row,
) {
  const names = Object.keys(cells) as Name[];
  const texts = names.map((name) => sql`coalesce((${cells[name]})::text, '')`);
  // A row that grew key by key would turn into a slow dictionary.
  const blank = Object.fromEntries(names.map((name) => [name, ''])) as Record<Name, string>;

  function unpack(text: string) {
    const row = { ...blank };
    const values = text.split(separator);
    names.forEach((name, index) => (row[name] = values[index] ?? ''));
    return toRow(row);
  }

  const code = sql.raw(String(separator.charCodeAt(0)));
  return { joined: sql`concat_ws(chr(${code}), ${sql.join(texts, sql`, `)})`, unpack };
}

/**
 * Aggregates many rows into one text, for the busiest lists. That costs the database and the driver
 * a fraction of what rows or JSON do. Each cell comes back as text, and a null as an empty one.
 * `source` is the rest of a subquery, from its `from` on.
 */
export function packed<Name extends string, Row>(
  cells: Record<Name, SQLWrapper>,
  source: SQL,
  toRow: (row: Record<Name, string>) => Row,
  orderBy?: SQL,
) {
  const { joined, unpack } = joinCells(cells, NEXT_CELL, toRow);
  const order = orderBy ? sql` order by ${orderBy}` : sql``;
  const unpackAll = (text: string) => (text === '' ? [] : text.split(NEXT_ROW).map(unpack));
  const list = sql`(select coalesce(string_agg(${joined}, chr(30)${order}), '') ${source})`;
  return Object.assign(list.mapWith(unpackAll), { unpack: unpackAll });
}

/** A wide row as one text, which spares Drizzle its work on each column. A cell may be a `packed` list. */
export function packedRow<Name extends string, Row>(
  cells: Record<Name, SQLWrapper>,
  toRow: (row: Record<Name, string>) => Row,
) {
  const { joined, unpack } = joinCells(cells, NEXT_PART, toRow);
  return joined.mapWith(unpack);
}

export const epochMs = (instant: SQLWrapper) => sql`(date_part('epoch', ${instant}) * 1000)::bigint`;
