import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canonicalAddress } from '../auth/address';
import { signInAt, tally, times } from './support/client';
import { startWorld } from './support/world';

const world = await startWorld({ ADMIN_EMAILS: 'admin@example.com, boss@xn--bcher-kva.test' });

const spellings = (name) => ['bücher', 'xn--bcher-kva', 'ｂücher'].map((domain) => `${name}@${domain}.test`);
const signIn = (email) =>
  signInAt(world.url, () => world.mailbox.codeFor(world.mailbox.mails.at(-1).to[0]), { email });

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
