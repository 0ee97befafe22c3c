import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrationsFolder } from '../db/database';

// Databases in use have run these, so an edit would never reach them. Add a migration instead.
const RELEASED = [
  [1799115665222, 'ef93238c649463079ce95ed352b7b222509051d2bcde3a7fe71d51bcdff2c37b'],
  [1799115666036, '8e619002f1d05eb58eb48b3d850d9dc74f961ab196b79732d798d99a3f5893a2'],
  [1799115666862, 'dbf63d905544bbf2e53e4622381f23f6554060723eb7b0efbbdf44c3df8a5b17'],
  [1799127480865, '9dcdac189ef5479118de8fe2946c34a469a8b8c4412addba60e1b833587bcfc2'],
  [1799127941880, '33902777a735893d110f92698063f5569f22bbd15eab227d6448a44e6883eec7'],
  [1799128251249, '172de9e3dee2c5cef020e22298707408fc9689c5f4ace356d3d702b203560c93'],
  [1799128277344, '802187847e2f225a714d5d09cdf533bb1f2e922ab2522fcfd333ebeddaca4b87'],
  [1799129250159, '62edb3b7f2106ba423b279531bfbae2e0dcf89c6dd41f4a399fa07033a04bf04'],
  [1799129927180, '91c881680d0ae62871d988508095e324f71523fc454cb640f6f53deacaa0c599'],
  [1799131312666, 'e376ebc844fa81ef08778abc1c180a8cfabdd11089e6dd738484e2c5d4895625'],
  [1799141796521, '9b4d418b521a6c5370d9d01a5c8cc9beaaf9c9e241138e533c707900bff37534'],
  [1799141799594, '1d22b26529749108f8d84ba0e3e4a7bcb598ada2bb0eb38efcc316ac22d74965'],
  [1799153723164, 'e7454a1a3f1035e2073e03b658efef7653d5b67404c087a0eec25190d3a179cc'],
  [1799169107540, '867541615d8fd0c646c8630c089dba68e18d1c44e05f5b9a29a8e5aa2df7620d'],
  [1799178585549, '3658627a5b0b977176a4b748d47862af7f4c3dc2447d0c447acc44a8be14b070'],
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
