import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canonicalAddress } from '../auth/address';
import { respellStoredAddresses } from '../users/addresses';
import { signInAt, tally, times } from './support/client';
import { startWorld } from './support/world';

const world = await startWorld({ ADMIN_EMAILS: 'admin@example.com, boss@xn--bcher-kva.test' });

const spellings = (name) => ['bücher', 'xn--bcher-kva', 'ｂücher'].map((domain) => `${name}@${domain}.test`);
const signIn = (email) =>
  signInAt(world.url, () => world.mailbox.codeFor(world.mailbox.mails.at(-1).to[0]), { email });
const storeAsBefore = (id, email) =>
  world.rows(
    `insert into users (id, auth_id, email, created_at) values ('${id}', '${id}', '${email}', now())`,
  );

test('only the spellings of one domain are brought together', () => {
  assert.equal(canonicalAddress('kim@ｅxample.com'), 'kim@example.com');
  for (const email of ['kim@straße.test', 'zoë@example.com', 'kim@0x7f.1', 'kim@xn--a.test'])
    assert.equal(canonicalAddress(email), email);
});

test('every spelling of a mailbox is one account, one admin and one member of staff', async () => {
  const centre = await world.addCentre();
  const ids = new Set();
  for (const email of spellings('kim')) {
    const kim = await signIn(email);
    assert.equal(kim.email, 'kim@bücher.test');
    ids.add(kim.id).add((await world.admin.post(`/centres/${centre.id}/staff`, { email })).userId);
  }
  assert.equal(ids.size, 1);
  assert.equal((await signIn('boss@bücher.test')).role, 'admin');
});

test('the spellings share one allowance of codes', async () => {
  const outcomes = await times(9, (n) =>
    world.nobody.outcome('POST', '/auth/code', { email: spellings('lee')[n % 3] }),
  );
  assert.deepEqual(tally(outcomes), { ok: 5, '429 rate_limited': 4 });
});

test('an account that 0.1 stored under another spelling is reached by each', async () => {
  await storeAsBefore('old', 'ana@xn--bcher-kva.test');
  await respellStoredAddresses(world.services.database);
  for (const email of spellings('ana')) assert.equal((await signIn(email)).id, 'old');
});

test('where 0.1 made several accounts for a mailbox, each is still reached by its own spelling', async () => {
  const emails = spellings('max').reverse();
  for (const [index, email] of emails.entries()) await storeAsBefore(`twin${index}`, email);
  await respellStoredAddresses(world.services.database);
  for (const [index, email] of emails.entries()) assert.equal((await signIn(email)).id, `twin${index}`);
});
