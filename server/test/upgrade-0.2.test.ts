import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RELEASE_0_2 } from './support/releases';
import {
  startUpgraded,
  testKeptWhole,
  testKeyedWrites,
  testNewFeatures,
  testWaitingJobs,
} from './support/upgrade-cases';

const upgraded = await startUpgraded(RELEASE_0_2);
const { world, users } = upgraded;

testKeptWhole(upgraded);
testWaitingJobs(upgraded);
testKeyedWrites(upgraded);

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

test('a suspension of 0.2 gives a new account of its mailbox the reason, also once that is replaced', async () => {
  await assert.rejects(world.signIn({ email: 'player7+1@example.com' }), /suspended.*Abuse/s);
  const [{ account }] = (await world.admin.get('/suspensions')).items;
  await world.admin.post(`/users/${account.userId}/suspend`, { reason: 'Threats' });
  await assert.rejects(world.signIn({ email: 'player7+2@example.com' }), /suspended.*Threats/s);
});

testNewFeatures(upgraded);

test('a deletion erases what both releases stored of a player', async () => {
  await users['player1@example.com'].delete('/me');
  await world.jobsDone();
  assert.deepEqual((await world.dump()).match(/.{0,150}(李明|player1@|Roof leak).{0,50}/g), null);
});
