import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { assertNoBookingIsLost } from '../support/crash';
import { createDatabase } from '../support/postgres-cluster';

// The embedded case needs no PostgreSQL. It is here because its ten restarts are too slow for `npm test`.
describe('kill -9 amid a stream of bookings loses none that was confirmed', { concurrency: true }, () => {
  test('on PostgreSQL', async () => assertNoBookingIsLost({ DATABASE_URL: await createDatabase() }));

  test('on the embedded database', async (t) => {
    const folder = mkdtempSync(join(tmpdir(), 'football-kill-'));
    t.after(() => rmSync(folder, { recursive: true }));
    await assertNoBookingIsLost({ DATA_DIR: folder });
  });
});
