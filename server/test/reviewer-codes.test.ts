import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../settings';
import { clientOf, signInAt, times } from './support/client';
import { START, startWorld } from './support/world';

const CODE = '804617293551';
const WRONG = '804617293552';
const [reusing, guessed, idle, busy] = ['reusing', 'guessed', 'idle', 'busy'].map(
  (name) => `${name}@example.test`,
);
const world = await startWorld({
  TRUST_PROXY: '127.0.0.1',
  REVIEWER_CODES: `Reusing@Example.test:${CODE}, ${guessed}:${CODE} ${idle}:${CODE} ${busy}:${CODE}`,
});

const from = (network) => clientOf(world.url, undefined, { 'x-forwarded-for': `203.0.113.${network}` });
const ask = (email, network = 1) => from(network).call('POST', '/auth/code', { email });
const verify = (email, code, network = 1) => from(network).call('POST', '/auth/verify', { email, code });

test('a named address signs in again and again with its code, which is not mailed, stored or logged', async () => {
  const mailed = world.mailbox.mails.length;
  const signIn = () => signInAt(world.url, () => CODE, { email: reusing });
  const [first, second] = await times(2, signIn);
  world.setNow(Date.parse(START) + 3_600_000);
  assert.deepEqual([second.id, (await signIn()).id, first.role], [first.id, first.id, 'player']);
  assert.equal((await ask(reusing)).headers.get('code-digits'), '12');
  assert.equal(world.mailbox.mails.length, mailed);
  assert.ok(!(world.logs.join() + (await world.dump())).includes(CODE));
});

test('the code opens no other address', async () => {
  for (const email of ['other@example.test', 'reusing+2@example.test', 'admin@example.com']) {
    await ask(email);
    assert.equal((await verify(email, CODE)).status, 401, email);
  }
});

test('guesses at the code, and requests for more tries, are limited as for any code', async () => {
  for (let round = 0; round < 5; round++) {
    assert.equal((await ask(guessed)).status, 204);
    await times(5, () => verify(guessed, WRONG));
    assert.match((await verify(guessed, CODE)).body.message, /too many wrong tries/);
  }
  assert.equal((await ask(guessed)).status, 429);
  await ask(guessed, 2);
  assert.equal((await verify(guessed, CODE, 2)).status, 200);
});

test('while tries are not counted, the right code is answered as a wrong one', async () => {
  await ask(idle);
  world.setNow(Date.parse(START) + 3_600_000);
  const [right, wrong] = await Promise.all([CODE, WRONG].map((code) => verify(idle, code)));
  assert.deepEqual([right.status, right.text], [401, wrong.text]);
});

test('asking again and again never locks a reviewer out, and hands out no more tries', async () => {
  for (const minutes of [0, 1, 2, 3, 4, 5, 20, 35]) {
    world.setNow(Date.parse(START) + minutes * 60_000);
    assert.deepEqual([(await ask(busy)).status, (await verify(busy, CODE)).status], [204, 200], `${minutes}`);
  }
  let guesses = 0;
  while (guesses <= 25 && (await ask(busy)).status === 204) {
    assert.match((await verify(busy, WRONG)).body.message, /it is wrong/);
    guesses++;
  }
  assert.equal(guesses, 25);
  assert.match((await verify(busy, CODE)).body.message, /too many wrong tries/);
});

test('the setting is off by default, and a bad one stops the start without showing a code', () => {
  assert.equal(readSettings({}).reviewerCodes.size, 0);
  const ADMIN_EMAILS = 'boss+desk@xn--bcher-kva.test';
  for (const [REVIEWER_CODES, problem] of [
    [`boss@bücher.test:${CODE}`, /admin/],
    [`Boss+review@ｂücher.test:${CODE}`, /admin/],
    ['a@example.test:804617', /12 random digits/],
    ['a@example.test:000000000000', /12 random digits/],
    ['a@example.test:123456789012', /12 random digits/],
    [`a@example.test ${CODE}`, /address:code/],
    [`nobody:${CODE}`, /address:code/],
    [`a@example.test:${CODE},A@example.test:${WRONG}`, /once/],
  ]) {
    assert.throws(
      () => readSettings({ ADMIN_EMAILS, REVIEWER_CODES }),
      ({ message }) =>
        message.startsWith('REVIEWER_CODES') && problem.test(message) && !/\d{6}/.test(message),
      REVIEWER_CODES,
    );
  }
  assert.throws(() => readSettings({ REVIEWER_CODES: `admin@example.com:${CODE}` }), /admin/);
});
