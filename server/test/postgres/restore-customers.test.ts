import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { addCentre } from '../support/client';
import { deskOf } from '../support/desk';
import { eraseDeleted } from '../support/erase-deleted';
import { createDatabase, query } from '../support/postgres-cluster';
import { waitFor } from '../support/process';
import { startProduction } from '../support/production';

const { google, servers, addServer, databaseUrl, admin } = await startProduction({ LOG_LEVEL: 'error' });
google.state.users = [admin.id];
const centre = await addCentre(admin);
const localDate = (await centre.schedule()).dates[3];
const ids = {};
for (const [hour, name] of ['Erased', 'Kept', 'Merged early', 'Merged late', 'Stays'].entries())
  ids[name] = (
    await deskOf(admin, centre).book({ localDate, localStart: `1${hour}:00`, customer: { name } })
  ).customer.id;
const merge = (name) => admin.post(`/customers/${ids.Kept}/merge`, { otherId: ids[name] });
await merge('Merged early');

await servers.pop().stop();
const backupUrl = await createDatabase(undefined, new URL(databaseUrl).pathname.slice(1));
const server = await addServer();

await merge('Merged late');
for (const name of ['Erased', 'Kept']) await admin.delete(`/customers/${ids[name]}`);
const erasures = () => server.printed.stdout.split('\n').filter((line) => line.includes('erasedCustomerIds'));
await waitFor(() => erasures().length === 2);

// One file as it was printed, and one as Docker wraps it.
const folder = mkdtempSync(join(tmpdir(), 'football-logs-'));
after(() => rmSync(folder, { recursive: true }));
const logs = [`Not JSON\n${erasures()[0]}\n`, JSON.stringify({ log: erasures()[1] })].flatMap(
  (text, index) => {
    writeFileSync(join(folder, `${index}.log`), text);
    return ['--log', join(folder, `${index}.log`)];
  },
);

const run = (...args) => eraseDeleted({ ...server.env, DATABASE_URL: backupUrl }, args);
const namesInBackup = async () =>
  (await query(backupUrl, 'select name from customers where name is not null order by name')).map(
    ({ name }) => name,
  );

test('a restore erases again whoever the log names, under each id that they had', async () => {
  const { stdout } = await run(...logs);
  assert.match(
    stdout,
    /Callers to erase again:\n {2}Erased .*\n {2}Kept .*\n {2}Merged late .*\nNothing has/,
  );
  const confirmation = /--confirm \w+/.exec(stdout)[0].split(' ');
  assert.match((await run(...confirmation)).stderr, /^That is not the value/);
  assert.match(
    (await run('--log', join(folder, 'missing.log'), ...confirmation)).stderr,
    /^The log .* could not be read/,
  );
  assert.equal((await namesInBackup()).length, 4);

  assert.equal((await run(...logs, ...confirmation)).status, 0);
  assert.deepEqual(await namesInBackup(), ['Stays']);
});
