// In the scene of 0.2, player 0 has removed player 2 from a match, and player 5 has blocked player 2 and declined an invite.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RELEASE_0_2 } from './support/releases';
import { startUpgraded } from './support/upgrade-cases';

const { world, users, recorded } = await startUpgraded(RELEASE_0_2);
const [organiser, blocker] = [0, 5].map((n) => users[`player${n}@example.com`]);
const path = `/matches/${recorded.tables.match_players.find(({ status }) => status === 'removed').match_id}`;

test('a stored removal and a stored block hold for the mailbox', async () => {
  const twin = await world.signIn({ email: 'player2+3@example.com' });
  assert.deepEqual(
    [await twin.outcome('POST', `${path}/join`, {}), await twin.outcome('GET', `/users/${blocker.id}`)],
    ['403 not_member', '404 not_found'],
  );
});

test('a stored invite says how it ended', async () => {
  await organiser.post(`${path}/unpublish`);
  assert.match((await blocker.call('GET', path)).body.message, /^You declined the invite/);
});
