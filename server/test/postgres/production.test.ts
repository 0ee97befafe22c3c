import assert from 'node:assert/strict';
import { once } from 'node:events';
import { closeSync, existsSync, openSync } from 'node:fs';
import { connect } from 'node:net';
import { test } from 'node:test';
import { addCentre, clientOf, newEmail, tally, times } from '../support/client';
import { newKeyPair, WITH_GOOGLE_STAND_IN } from '../support/google';
import { freePort } from '../support/ports';
import { createDatabase, query } from '../support/postgres-cluster';
import { serverFromSource, spawnServer, startServer, waitFor } from '../support/process';
import { startProduction } from '../support/production';

const { google, mailbox, servers, addServer, addUser, admin, rows } = await startProduction({
  processes: 4,
  CODES_PER_IP_HOUR: '3',
});
const [{ url }] = servers;

const askForCode = (server, forwardedFor, email = newEmail()) =>
  clientOf(server.url, undefined, { 'x-forwarded-for': forwardedFor }).outcome('POST', '/auth/code', {
    email,
  });

test('processes that start together migrate once, and add no sample data', async () => {
  const migrations = await rows('select hash from drizzle.__drizzle_migrations');
  assert.equal(new Set(migrations.map(({ hash }) => hash)).size, migrations.length);
  assert.deepEqual(await times(4, () => admin.get('/centres')), Array(4).fill({ items: [] }));
});

test('only a token that Google signed for this project, and that has not expired, gets in', async () => {
  const { id } = await addUser();
  const past = Math.floor(Date.now() / 1000) - 4000;
  const outcomeOf = (token) => clientOf(url, token).outcome('GET', '/me');
  assert.equal(await outcomeOf(google.idToken(id)), 'ok');
  const refused = {
    unsigned: google.idToken(id, {}, null),
    forged: google.idToken(id, {}, newKeyPair().privateKey),
    expired: google.idToken(id, { iat: past, exp: past + 3600 }),
    'wrong project': google.idToken(id, { aud: 'other', iss: 'https://securetoken.google.com/other' }),
    'posing as an outage': google.idToken(id, { aud: 'Error fetching public keys' }),
    'unknown user': google.idToken('nobody'),
  };
  for (const [kind, token] of Object.entries(refused))
    assert.equal(await outcomeOf(token), '401 unauthenticated', kind);
});

test('a remembered token stops working when it expires or its account is deleted', async () => {
  const user = await addUser();
  const exp = Math.floor(Date.now() / 1000) + 3;
  const brief = clientOf(url, google.idToken(user.id, { exp }));
  assert.equal(await brief.outcome('GET', '/me'), 'ok');
  await waitFor(() => Date.now() > exp * 1000 + 100);
  assert.equal(await brief.outcome('GET', '/me'), '401 unauthenticated');

  await times(4, () => user.get('/me'));
  await user.delete('/me');
  assert.deepEqual(tally(await times(4, () => user.outcome('GET', '/me'))), { '401 unauthenticated': 4 });
});

test('an outage of the key server is a 503, and passes', async () => {
  const client = clientOf((await addServer()).url, admin.token);
  google.state.areKeysDown = true;
  assert.equal(await client.outcome('GET', '/me'), '503 unavailable');
  google.state.areKeysDown = false;
  assert.equal(await client.outcome('GET', '/me'), 'ok');
});

test('a key server that never answers is a 503 before the app gives up, and passes', async () => {
  const server = await addServer();
  google.state.isSilent = true;
  const outcome = await clientOf(server.url, admin.token).outcome('GET', '/me');
  google.state.isSilent = false;
  assert.equal(outcome, '503 unavailable');
  await waitFor(() => server.printed.stdout.includes('Google did not answer in time'), 5000);
  assert.equal(await clientOf(server.url, admin.token).outcome('GET', '/me'), 'ok');
});

test('the start logs the version of the zone rules', async () => {
  await waitFor(() => servers[0].printed.stdout.includes(`"zoneRules":"${process.versions.tz}"`), 5000);
});

test('local mode adds no samples to a database that it was given', async () => {
  const DATABASE_URL = await createDatabase();
  await (await startServer({ DATABASE_URL })).stop();
  assert.deepEqual(await query(DATABASE_URL, 'select id from centres union all select id from users'), []);
});

test('rate limits are shared, and see the client behind a configured proxy only', async () => {
  const spoofed = await times(4, (index) => askForCode(servers[index], `203.0.113.${index}`));
  assert.deepEqual(tally(spoofed), { ok: 3, '429 rate_limited': 1 });

  const proxied = await addServer({ TRUST_PROXY: '127.0.0.1' });
  const oneClient = await times(4, (index) => askForCode(proxied, `198.51.100.${index}, 203.0.113.50`));
  assert.deepEqual(tally(oneClient), { ok: 3, '429 rate_limited': 1 });
  assert.equal(await askForCode(proxied, '203.0.113.51'), 'ok');
});

test('logs are JSON lines with no code, token or email', async () => {
  const server = await addServer({ TRUST_PROXY: '127.0.0.1' });
  const email = newEmail();
  await askForCode(server, '203.0.113.60', email);
  const code = mailbox.codeFor(email);
  const { customToken } = await clientOf(server.url).post('/auth/verify', { email, code });
  const client = clientOf(server.url, admin.token);
  await client.call('GET', `/match-links/secretcode?email=${email}`);
  await client.call('GET', `/${email}`);
  await rows('alter table users rename to users_away');
  assert.equal(await client.outcome('POST', '/centres/x/staff', { email }), '500 internal');
  await rows('alter table users_away rename to users');
  await server.stop();

  const entries = server.printed.stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.ok(entries.some(({ route, status }) => route === '/api/auth/verify' && status === 200));
  assert.ok(entries.some(({ err }) => err?.code === '42P01'));
  const all = server.printed.stdout + server.printed.stderr;
  assert.doesNotMatch(all, new RegExp(`example\\.com|\\b${code}\\b|secretcode`));
  assert.ok(!all.includes(customToken) && !all.includes(admin.token));
});

test('replies carry security and cache headers, and large ones are compressed', async () => {
  const { headers } = await admin.call('GET', `/centres/${(await addCentre(admin)).id}/schedule`);
  const names = [
    'content-encoding',
    'cache-control',
    'x-content-type-options',
    'access-control-allow-origin',
  ];
  assert.deepEqual(
    names.map((name) => headers.get(name)),
    ['gzip', 'no-store', 'nosniff', null],
  );
  assert.match(headers.get('strict-transport-security'), /max-age/);
});

test('SIGTERM lets an open request finish, then ends the process', async () => {
  const server = await addServer({ TRUST_PROXY: '127.0.0.1' });
  const email = newEmail();
  const hasStoppedListening = () =>
    fetch(`${server.url}/api/health`).then(
      () => false,
      () => true,
    );
  mailbox.state.beforeAccepting = () => waitFor(hasStoppedListening);
  const open = askForCode(server, '203.0.113.70', email);
  const code = await waitFor(() => mailbox.codeFor(email));
  assert.deepEqual(await Promise.all([server.stop('SIGTERM'), open]), [0, 'ok']);
  assert.equal(await clientOf(url).outcome('POST', '/auth/verify', { email, code }), 'ok');
});

test('SIGTERM does not wait for clients that say nothing, or stop half way', async () => {
  const server = await addServer();
  const halfRequests = [
    '',
    'GET /api/health HTTP/1.1\r\n',
    'POST /api/auth/code HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{',
  ];
  for (const text of halfRequests) {
    const socket = connect(Number(server.env.PORT), '127.0.0.1').on('error', () => undefined);
    await once(socket.resume(), 'connect');
    socket.write(text);
  }
  await server.ready();
  assert.equal(await server.stop('SIGTERM'), 0);
});

test(
  'with a full disk under the log, requests are answered and SIGTERM works',
  { skip: !existsSync('/dev/full') },
  async (t) => {
    const fullDisk = openSync('/dev/full', 'w');
    const [{ env }] = servers;
    const PORT = String(await freePort());
    const server = await spawnServer(
      { ...env, PORT },
      [...WITH_GOOGLE_STAND_IN, await serverFromSource()],
      fullDisk,
    );
    t.after(() => server.stop('SIGKILL').then(() => closeSync(fullDisk)));
    await server.ready();
    const client = clientOf(server.url, admin.token);
    assert.deepEqual(tally(await times(20, () => client.outcome('GET', '/me'))), { ok: 20 });
    assert.equal(await server.stop('SIGTERM'), 0);
  },
);
