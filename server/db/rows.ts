// Typed rows on their way into and out of one statement.
import { getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { placeholder } from './database';

type KeyOf<Table extends PgTable> = keyof Table['_']['columns'] & string;

const columnsOf = (table: PgTable, keys: readonly string[]) =>
  Object.entries(getTableColumns(table)).filter(([key]) => keys.includes(key));

/** A JSON list of rows as the table `given`, whose columns are named by their keys. */
function givenRows(table: PgTable, keys: readonly string[], json: unknown) {
  const fields = columnsOf(table, keys).map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  return sql`json_to_recordset(${json}::json) given (${sql.raw(fields.join())})`;
}

/** Inserts the rows of the placeholder `rows`, a JSON list, in their order. However many there are, it is one statement. */
export function insertOfRows<Table extends PgTable>(table: Table, keys: readonly KeyOf<Table>[]) {
  const names = columnsOf(table, keys).map(([, { name }]) => `"${name}"`);
  return sql`insert into ${sql.identifier(getTableName(table))} (${sql.raw(names.join())})
    select * from ${givenRows(table, keys, placeholder('rows'))}`;
}

/** Gives each row, found by its `id`, its own values for these keys in one statement. `more` is set on all. */
export function updateOfRows<Table extends PgTable>(table: Table, keys: readonly KeyOf<Table>[], more?: SQL) {
  const changes = columnsOf(table, keys).map(([key, { name }]) => `"${name}" = given."${key}"`);
  return (
    rows: { id: string }[],
  ) => sql`update ${table} set ${sql.raw(changes.join())}${more && sql`, ${more}`}
    from ${givenRows(table, ['id', ...keys], JSON.stringify(rows))} where ${table}.id = given.id`;
}

/** A subquery's rows as one column. `source` is the rest of it, from its `from` on. */
export function listOfRows<Row>(fields: Record<keyof Row & string, SQLWrapper>, source: SQL, orderBy?: SQL) {
  const pairs = Object.entries<SQLWrapper>(fields).map(([name, value]) => sql`'${sql.raw(name)}', ${value}`);
  const order = orderBy ? sql` order by ${orderBy}` : sql``;
  return sql<
    Row[]
  >`(select coalesce(json_agg(json_build_object(${sql.join(pairs, sql`, `)})${order}), '[]') ${source})`;
}

/** The right side of an `eq` that any of a list of keys satisfies. However long, the list is one value. */
export const anyOf = (keys: string[] | SQLWrapper) =>
  sql`any(${Array.isArray(keys) ? sql.param(keys) : keys}::text[])`;
