import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CODE_LIFETIME_MINUTES, CODE_DIGITS, LONG_CODE_DIGITS } from '../../src/types/rules/limits';
import { GUESSING } from '../sign-in/guessing';
import { clientOf, exchangeAtEmulator, newEmail, tally, times } from './support/client';
import { START, startWorld } from './support/world';

const world = await startWorld({ TRUST_PROXY: '127.0.0.1' });
const { mailbox } = world;

const DAY = 24 * 60;
const minutesLater = (minutes) => world.setNow(Date.parse(START) + minutes * 60_000);
const wrong = (code) => code.slice(0, -1) + ((Number(code.at(-1)) + 1) % 10);

function network(number, headers = {}) {
  const client = clientOf(world.url, undefined, { 'x-forwarded-for': `203.0.113.${number}`, ...headers });
  return {
    ...client,
    ask: (email) => client.outcome('POST', '/auth/code', { email }),
    verify: (email, code) => client.outcome('POST', '/auth/verify', { email, code }),
    cause: async (email, code) => (await client.call('POST', '/auth/verify', { email, code })).body.message,
    async codeFor(email) {
      const { status, headers } = await client.call('POST', '/auth/code', { email });
      const code = mailbox.codeFor(email);
      assert.deepEqual([status, headers.get('code-digits')], [204, String(code.length)]);
      return code;
    },
  };
}
const [owner, cellular, stranger] = [network(1), network(2), network(3)];

test("a stranger's codes and guesses neither end the owner's code nor use up the owner's codes", async () => {
  const email = newEmail();
  const code = await owner.codeFor(email);
  for (let round = 0; round < 7; round++) {
    await stranger.ask(email);
    await times(6, () => stranger.verify(email, wrong(code)));
  }
  assert.equal(await stranger.ask(email), '429 rate_limited');
  assert.equal(await owner.verify(email, code), 'ok');
  for (let count = 0; count < 4; count++)
    assert.equal(await owner.verify(email, await owner.codeFor(email)), 'ok');
});

test('a phone may change network between asking and typing, whatever a stranger tried', async () => {
  const email = newEmail();
  const code = await owner.codeFor(email);
  await times(30, () => stranger.verify(email, wrong(code)));
  assert.equal(await cellular.verify(email, wrong(code)), '401 code_invalid');
  assert.equal(await cellular.verify(email, code), 'ok');
});

test('a network that is out of tries learns nothing by guessing right', async () => {
  const email = newEmail();
  const code = await owner.codeFor(email);
  await times(5, () => stranger.verify(email, wrong(code)));
  assert.match(await stranger.cause(email, code), /too many wrong tries/);
  assert.equal(await stranger.cause(email, code), await stranger.cause(email, wrong(code)));
});

test('many networks share a few tries at a short code, and leave it working where it was asked for', async () => {
  const email = newEmail();
  const code = await owner.codeFor(email);
  await times(GUESSING.triesElsewhere.short, (n) => network(100 + n).verify(email, wrong(code)));
  assert.equal(await network(99).verify(email, code), '401 code_invalid');
  assert.equal(await owner.verify(email, code), 'ok');
});

test('many networks cannot flood a mailbox, and at the limit its newest code signs the owner in', async () => {
  const email = newEmail();
  assert.deepEqual(tally(await times(25, (n) => network(100 + n).ask(email))), {
    ok: 10,
    '429 rate_limited': 15,
  });
  assert.equal(mailbox.mails.filter(({ to }) => to.includes(email)).length, 10);
  assert.equal(await owner.ask(email), '429 rate_limited');
  assert.equal(await owner.verify(email, mailbox.codeFor(email)), 'ok');
  minutesLater(10);
  assert.equal(await owner.ask(email), 'ok');
});

test('10 wrong tries in a year make the codes long, however often the owner signs in', async () => {
  const email = newEmail();
  for (let month = 0; month < 10; month++) {
    minutesLater(month * 30 * DAY);
    const code = await owner.codeFor(email);
    assert.equal(code.length, 6);
    await network(100 + month).verify(email, wrong(code));
    assert.equal(await owner.verify(email, code), 'ok');
  }
  for (const day of [300, 365]) {
    minutesLater(day * DAY);
    const code = await owner.codeFor(email);
    assert.equal(code.length, 12);
    assert.equal(await owner.verify(email, code.replace(/\d{4}/g, '$& ')), 'ok');
  }
  minutesLater(367 * DAY);
  assert.equal((await owner.codeFor(email)).length, 6);
});

test('the limits hold a year of guessing under one in a thousand', () => {
  const { recentCodes, triesPerNetwork, triesElsewhere, shortTriesPerYear } = GUESSING;
  const shortTries = recentCodes * (shortTriesPerYear + triesPerNetwork + triesElsewhere.short);
  const longCodes = (recentCodes * 366 * DAY) / CODE_LIFETIME_MINUTES;
  const longTries = longCodes * (triesPerNetwork + triesElsewhere.long);
  assert.ok(shortTries / 10 ** CODE_DIGITS + longTries / 10 ** LONG_CODE_DIGITS < 1 / 1000);
});

test('a code that is mailed late, after a 503, works even once a newer one is sent', async () => {
  const email = newEmail();
  mailbox.state.beforeAccepting = () => new Promise(() => undefined);
  assert.equal(await owner.ask(email), '503 unavailable');
  mailbox.state.beforeAccepting = undefined;
  const late = mailbox.codeFor(email);
  await owner.codeFor(email);
  assert.equal(await owner.verify(email, late), 'ok');
});

test('a refusal says whether the code is wrong, spent, replaced or expired', async () => {
  const email = newEmail();
  const [replaced, spent] = [await owner.codeFor(email), await owner.codeFor(email)];
  assert.match(await owner.cause(email, wrong(spent)), /^Code invalid: it is wrong/);
  assert.match(await owner.cause(email, replaced), /replaced/);
  assert.equal(await owner.verify(email, spent), 'ok');
  assert.match(await owner.cause(email, spent), /already been used/);
  // Or a stranger would learn that somebody has signed in.
  assert.equal(await stranger.cause(email, wrong(spent)), await stranger.cause(newEmail(), wrong(spent)));
  const expired = await owner.codeFor(email);
  minutesLater(10);
  assert.match(await owner.cause(email, expired), /expired/);
});

test('a repeat with the same Idempotency-Key and code signs in, and no other repeat does', async () => {
  const email = newEmail();
  const code = await owner.codeFor(email);
  const [first, retry] = [1, 2].map((number) => network(number, { 'idempotency-key': 'first' }));
  assert.deepEqual(await times(2, () => first.verify(email, code)), ['ok', 'ok']);
  const { customToken } = await retry.post('/auth/verify', { email, code });
  const { idToken } = await exchangeAtEmulator(world.url, customToken);
  assert.equal((await clientOf(world.url, idToken).get('/me')).email, email);

  assert.equal(await first.verify(email, wrong(code)), '401 code_invalid');
  assert.equal(await owner.verify(email, code), '401 code_invalid');
  assert.equal(await network(1, { 'idempotency-key': 'other' }).verify(email, code), '401 code_invalid');
  minutesLater(10);
  assert.equal(await first.verify(email, code), '401 code_invalid');
});

test('a token is minted outside any transaction', async (t) => {
  const email = newEmail();
  const code = await owner.codeFor(email);
  const { firebase } = world.services;
  const { createCustomToken } = firebase;
  t.mock.method(firebase, 'createCustomToken', async (authId) => {
    // This needs the address's lock, and the embedded database's only connection.
    assert.equal(await stranger.verify(email, wrong(code)), '401 code_invalid');
    return createCustomToken(authId);
  });
  assert.equal(await owner.verify(email, code), 'ok');
});
