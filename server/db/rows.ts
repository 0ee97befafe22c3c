// Typed rows on their way into and out of one statement.
import { getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/** Inserts the rows of the placeholder `rows`, a JSON list, in their order. However many there are, it is one statement. */
export function insertOfRows<Table extends PgTable>(
  table: Table,
  keys: readonly (keyof Table['_']['columns'] & string)[],
) {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => keys.includes(key));
  const names = columns.map(([, { name }]) => `"${name}"`);
  const fields = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  return sql`insert into ${sql.identifier(getTableName(table))} (${sql.raw(names.join())})
    select * from json_to_recordset(${sql.placeholder('rows')}::json) given (${sql.raw(fields.join())})`;
}

/** A subquery's rows as one column. `source` is the rest of it, from its `from` on. */
export function listOfRows<Row>(fields: Record<keyof Row & string, SQLWrapper>, source: SQL, orderBy?: SQL) {
  const pairs = Object.entries<SQLWrapper>(fields).map(([name, value]) => sql`'${sql.raw(name)}', ${value}`);
  const order = orderBy ? sql` order by ${orderBy}` : sql``;
  return sql<
    Row[]
  >`(select coalesce(json_agg(json_build_object(${sql.join(pairs, sql`, `)})${order}), '[]') ${source})`;
}
