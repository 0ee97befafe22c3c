import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { clientOf, signInAt } from './support/client';
import { spawnServer, startServer, waitFor } from './support/process';

const folder = mkdtempSync(join(tmpdir(), 'football-local-'));
let server = await startServer({ DATA_DIR: join(folder, 'first') });
after(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

const printedCode = (email) =>
  waitFor(() => new RegExp(`code for ${email}: (\\d{6})`).exec(server.printed.stdout)?.[1]);
const player = await signInAt(server.url, printedCode);

test('the first start says how to sign in, and has sample centres and open matches', async () => {
  assert.match(server.printed.stdout, new RegExp(`ready at ${server.url}[^]*admin@example.com`));
  assert.deepEqual(
    (await player.get('/centres')).items.map(({ name }) => name),
    ['Sample Arena', 'Sample Dome', 'Sample Warehouse'],
  );
  assert.ok((await player.get('/matches')).items.length >= 6);
});

test('a sample player accepts a friend request, and a booking’s email is printed', async () => {
  const [{ organiserId, centreId }] = (await player.get('/matches')).items;
  await player.post('/friendships', { userId: organiserId });
  await waitFor(async () => (await player.get(`/users/${organiserId}`)).friendship === 'friends');

  const { dates } = await player.get(`/centres/${centreId}/schedule`);
  const [pitch] = (await player.get(`/centres/${centreId}/schedule?date=${dates[9]}`)).pitches;
  await player.post('/bookings', { pitchId: pitch.id, startAt: pitch.slots[0].startAt });
  assert.ok(await waitFor(() => server.printed.stdout.includes(`Email to ${player.email}:\n  Booked:`)));
});

test('a second start on the same data or port gets a one-line reason', async () => {
  const DATA_DIR = join(folder, 'second');
  const cases = [
    [{ DATA_DIR: server.env.DATA_DIR }, /^Another server is using the data in .*\n$/],
    [{ DATA_DIR, PORT: server.env.PORT }, /^Port \d+ is in use. Set PORT .*\n$/],
    [
      { DATA_DIR, AUTH_EMULATOR_PORT: server.env.AUTH_EMULATOR_PORT },
      /^Port \d+ is in use. Set AUTH_EMULATOR_PORT .*\n$/,
    ],
  ];
  for (const [settings, reason] of cases) {
    const second = await spawnServer(settings);
    assert.equal(await second.exited, 1);
    assert.match(second.printed.stderr, reason);
  }
});

test('after Ctrl-C the data is there, once, and the user is still signed in', async () => {
  assert.equal(await server.stop('SIGINT'), 0);
  server = await startServer(server.env);
  const refreshed = await fetch(
    `http://127.0.0.1:${server.env.AUTH_EMULATOR_PORT}/securetoken.googleapis.com/v1/token?key=local`,
    {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'refresh_token', refresh_token: player.refreshToken }),
    },
  );
  const again = clientOf(server.url, (await refreshed.json()).id_token);
  assert.equal((await again.get('/me')).displayName, player.displayName);
  assert.equal((await again.get('/centres')).items.length, 3);
});
