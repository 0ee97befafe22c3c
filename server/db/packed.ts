import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// No stored name, id or address has a control character, since the readers refuse them all.
const [NEXT_CELL, NEXT_ROW] = ['\x1f', '\x1e'];

/**
 * Aggregates many rows into one text, for the schedule's occupations. That costs the database and the driver
 * a fraction of what rows or JSON do. Each cell comes back as text, and a null as an empty one.
 * `source` is the rest of a subquery, from its `from` on.
 */
export function packed<Name extends string, Row>(
  cells: Record<Name, SQLWrapper>,
  source: SQL,
  toRow: (row: Record<Name, string>) => Row,
) {
  const names = Object.keys(cells) as Name[];
  const texts = names.map((name) => sql`coalesce((${cells[name]})::text, '')`);
  // A row that grew key by key would turn into a slow dictionary.
  const blank = Object.fromEntries(names.map((name) => [name, ''])) as Record<Name, string>;

  function unpack(text: string) {
    const row = { ...blank };
    const values = text.split(NEXT_CELL);
    names.forEach((name, index) => (row[name] = values[index] ?? ''));
    return toRow(row);
  }

  const joined = sql`concat_ws(chr(31), ${sql.join(texts, sql`, `)})`;
  return sql`(select coalesce(string_agg(${joined}, chr(30)), '') ${source})`.mapWith((text: string) =>
    text === '' ? [] : text.split(NEXT_ROW).map(unpack),
  );
}

export const epochMs = (instant: SQLWrapper) => sql`(date_part('epoch', ${instant}) * 1000)::bigint`;
