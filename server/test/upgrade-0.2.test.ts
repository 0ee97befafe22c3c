import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientOf } from './support/client';
import { RELEASE_0_2 } from './support/releases';
import { startUpgraded, testKeptWhole, testNewFeatures } from './support/upgrade-cases';

const upgraded = await startUpgraded(RELEASE_0_2);
const { world, users, recorded } = upgraded;

testKeptWhole(upgraded);

test('the jobs that 0.2 left waiting are done', async () => {
  await world.jobsDone();
  assert.deepEqual(await world.rows('select id from deletion_requests where completed_at is null'), []);
  const mailsTo = (email) =>
    world.mailbox.mails.flatMap(({ to, raw }) => (to.includes(email) ? raw : [])).join();
  assert.match(mailsTo('player4@example.com'), /No lights/);
  assert.match(mailsTo('player5@example.com'), /Booked/);
});

test('a write that 0.2 carried out is not done again, and gives the reply that it gave then', async () => {
  const before = await world.dump();
  for (const { email, key, request, reply } of recorded.keyed) {
    const repeat = await clientOf(world.url, users[email].token, { 'idempotency-key': key }).call(...request);
    assert.deepEqual([repeat.status, repeat.body], [200, reply], key);
  }
  assert.equal(await world.dump(), before);
});

test('the invites of 0.2 show as answered or not, and can still be accepted', async () => {
  const [{ id, match }] = (await users['player4@example.com'].get('/me/invites')).items;
  const answers = async () =>
    (await users['player0@example.com'].get(`/matches/${match.id}/invites`)).items
      .map(({ answer }) => answer)
      .sort();
  assert.deepEqual(await answers(), ['none', 'out']);
  await users['player4@example.com'].post(`/invites/${id}/accept`, {
    guestCount: 1,
    guestNames: ['Guest 1'],
  });
  assert.deepEqual(await answers(), ['in', 'out']);
});

testNewFeatures(upgraded);

test('a deletion erases what both releases stored of a player', async () => {
  await users['player1@example.com'].delete('/me');
  await world.jobsDone();
  assert.deepEqual((await world.dump()).match(/.{0,150}(李明|player1@|Roof leak).{0,50}/g), null);
});
