import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTableName, isTable } from 'drizzle-orm';
import { Linter } from 'eslint';
import { sqlNameOf, TABLES_BY_WRITER, writesForbiddenTo } from '../../scripts/table-writers.js';
import * as schema from '../db/schema';

const problemsIn = (folder, code) =>
  new Linter()
    .verify(code, { rules: { 'no-restricted-syntax': ['error', ...writesForbiddenTo(folder)] } })
    .map(({ message }) => message);

test('every table has one folder that writes it', () => {
  const listed = Object.values(TABLES_BY_WRITER).flatMap((tables) =>
    tables.map((table) => [table, sqlNameOf(table)]),
  );
  const stored = Object.entries(schema).flatMap(([name, table]) =>
    isTable(table) ? [[name, getTableName(table)]] : [],
  );
  assert.deepEqual(listed.sort(), stored.sort());
});

test('the linter refuses a write from another folder, however it is made', () => {
  for (const write of [
    'tx.insert(matchPlayers)',
    'tx.update(matches)',
    'tx.delete(matchWaiters)',
    'updateOfRows(matches, [])',
    'sql`with gone as (delete from\n match_waiters) select`',
    'sql`update matches set listed = false`',
  ]) {
    assert.deepEqual(problemsIn('matches', write), []);
    assert.match(problemsIn('users', write).join(), /^Only server\/matches writes/, write);
  }
  assert.match(problemsIn('users', 'sql`update ${matches} set listed = false`').join(), /^Write out/);
  assert.deepEqual(problemsIn('users', 'tx.select().from(matches).for("update")'), []);
});
