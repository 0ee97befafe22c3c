import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrationsFolder } from '../db/database';

// Databases in use have run these, so an edit would never reach them. Add a migration instead.
const RELEASED = [
  [1799115665222, 'ef93238c649463079ce95ed352b7b222509051d2bcde3a7fe71d51bcdff2c37b'],
  [1799115666036, '8e619002f1d05eb58eb48b3d850d9dc74f961ab196b79732d798d99a3f5893a2'],
  [1799115666862, 'dbf63d905544bbf2e53e4622381f23f6554060723eb7b0efbbdf44c3df8a5b17'],
];

test('released migrations are unchanged, and later ones come after them', () => {
  const migrations = readMigrationFiles({ migrationsFolder }).map(({ folderMillis, hash }) => [
    folderMillis,
    hash,
  ]);
  assert.deepEqual(migrations.slice(0, RELEASED.length), RELEASED);
  // Drizzle skips a migration that is dated before the last one it ran.
  const dates = migrations.map(([date]) => date);
  assert.deepEqual(
    dates,
    dates.toSorted((a, b) => a - b),
  );
});
