import assert from 'node:assert/strict';
import { test } from 'node:test';
import { networkOf } from '../auth/allowances';
import { doChores } from '../background';
import { clientOf, exchangeAtEmulator, newEmail, tally, times } from './support/client';
import { START, startWorld } from './support/world';

const world = await startWorld({ CODES_PER_IP_HOUR: '60' });
const { nobody, mailbox, setNow } = world;

const minutesLater = (minutes) => setNow(Date.parse(START) + minutes * 60_000);
const ask = (email) => nobody.outcome('POST', '/auth/code', { email });
const verify = (email, code) => nobody.outcome('POST', '/auth/verify', { email, code });
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function codeFor(email) {
  await nobody.post('/auth/code', { email });
  return mailbox.codeFor(email);
}

test('an address is one account however it is typed, and spaces in the code are ignored', async () => {
  const ids = [];
  for (const [asked, verified] of [
    [' Sam@Example.com', 'sam@example.com'],
    ['sam@example.com', 'SAM@EXAMPLE.COM '],
  ]) {
    await ask(asked);
    const code = mailbox.codeFor('sam@example.com').replace(/^(...)/, ' $1 ');
    const { customToken } = await nobody.post('/auth/verify', { email: verified, code });
    const {
      id,
      pushId: _,
      profileUrl,
      ...me
    } = await clientOf(world.url, (await exchangeAtEmulator(world.url, customToken)).idToken).get('/me');
    assert.deepEqual(me, {
      email: 'sam@example.com',
      displayName: null,
      level: null,
      favouriteCentreId: null,
      role: 'player',
      staffCentreId: null,
      photoUrl: null,
      thumbnailUrl: null,
      notify: { matches: true, friends: true, chat: true, email: true },
    });
    assert.equal(profileUrl, `http://127.0.0.1:3000/u/${id}`);
    ids.push(id);
  }
  assert.equal(ids[0], ids[1]);
  assert.match(ids[0], /^[a-z0-9]{1,32}$/i);
});

test('a code works once, also when it is sent twice at the same moment', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  assert.deepEqual(tally(await times(4, () => verify(email, code))), { ok: 1, '401 code_invalid': 3 });
});

test('a code lasts 10 minutes, and a new one replaces it', async () => {
  const [early, late] = [newEmail(), newEmail()];
  const replaced = await codeFor(early);
  const codes = [await codeFor(early), await codeFor(late)];
  minutesLater(9.9);
  if (replaced !== codes[0]) assert.equal(await verify(early, replaced), '401 code_invalid');
  assert.equal(await verify(early, codes[0]), 'ok');
  minutesLater(10);
  assert.equal(await verify(late, codes[1]), '401 code_invalid');
});

test('four wrong tries leave a code working, and five end it', async () => {
  for (const [tries, expected] of [
    [4, 'ok'],
    [5, '401 code_invalid'],
  ]) {
    const email = newEmail();
    const code = await codeFor(email);
    assert.deepEqual(tally(await times(tries, () => verify(email, wrong(code)))), {
      '401 code_invalid': tries,
    });
    assert.equal(await verify(email, code), expected);
  }
});

test('neither the code nor the address is stored before sign-in', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  assert.doesNotMatch(await world.dump(), new RegExp(`\\b${code}\\b|${email}`));
});

test('no reply reveals whether an address has an account', async () => {
  const { email } = await world.signIn({ email: newEmail() });
  const repliesFor = async (address) =>
    [
      await nobody.call('POST', '/auth/code', { email: address }),
      await nobody.call('POST', '/auth/verify', { email: address, code: wrong(mailbox.codeFor(address)) }),
    ].map(({ status, text }) => [status, text]);
  assert.deepEqual(await repliesFor(email), await repliesFor(newEmail()));
});

test('an address gets 5 codes in any hour', async () => {
  const email = newEmail();
  assert.deepEqual(tally(await times(8, () => ask(email))), { ok: 5, '429 rate_limited': 3 });
  minutesLater(59);
  assert.equal(await ask(email.toUpperCase()), '429 rate_limited');
  minutesLater(60);
  assert.equal(await ask(email), 'ok');
});

test('a mail outage is a 503 that uses up no codes, and a refused address is named', async () => {
  const email = newEmail();
  mailbox.state.refusal = 451;
  for (let tries = 0; tries < 6; tries++) assert.equal(await ask(email), '503 unavailable');
  mailbox.state.refusal = 550;
  assert.match((await nobody.call('POST', '/auth/code', { email })).body.fields.email, /cannot send/);
  mailbox.state.refusal = undefined;
  assert.equal(await ask(email), 'ok');
  assert.ok(!world.logs.join('').includes(email));
});

test('a code survives a Firebase failure', async (t) => {
  const email = newEmail();
  const code = await codeFor(email);
  t.mock.method(world.emulator.auth, 'createCustomToken', () => Promise.reject(new Error('down')), {
    times: 1,
  });
  assert.equal(await verify(email, code), '503 unavailable');
  assert.equal(await verify(email, code), 'ok');
});

test('Firebase has a user only once the custom token has been exchanged', async () => {
  const email = newEmail();
  const { customToken } = await nobody.post('/auth/verify', { email, code: await codeFor(email) });
  const authIds = (await world.rows(`select auth_id from users where email = '${email}'`)).map(
    (row) => row.auth_id,
  );
  assert.equal((await world.services.firebase.findMissing(authIds)).length, 1);
  await exchangeAtEmulator(world.url, customToken);
  assert.deepEqual(await world.services.firebase.findMissing(authIds), []);
});

test('an IP address gets CODES_PER_IP_HOUR codes, whatever it claims to forward', async () => {
  minutesLater(600);
  const outcomes = await times(63, (n) =>
    clientOf(world.url, undefined, { 'x-forwarded-for': `203.0.113.${n}` }).outcome('POST', '/auth/code', {
      email: newEmail(),
    }),
  );
  assert.deepEqual(tally(outcomes), { ok: 60, '429 rate_limited': 3 });
});

test('an IPv6 network counts as one client', () => {
  assert.equal(networkOf('2001:db8:1:2::1'), networkOf('2001:db8:1:2:ffff::9'));
  assert.notEqual(networkOf('2001:db8:1:2::1'), networkOf('2001:db8:1:3::1'));
  assert.equal(networkOf('::ffff:203.0.113.1'), networkOf('203.0.113.1'));
  assert.notEqual(networkOf('203.0.113.1'), networkOf('203.0.113.2'));
});

test('old codes and counts are cleared away', async () => {
  minutesLater(367 * 24 * 60);
  await doChores(world.services, world.app.log);
  assert.deepEqual(await world.rows('select 1 from sign_in_codes union all select 1 from attempts'), []);
});

test('a token that is missing or not a token gets 401', async () => {
  for (const token of [undefined, 'nonsense', 'a.b.c', world.admin.customToken]) {
    assert.equal(await clientOf(world.url, token).outcome('GET', '/me'), '401 unauthenticated');
  }
});
