import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch, befriend, tally, times } from './support/client';
import { startWorld } from './support/world';

const { signIn, addCentre, setNow, rows } = await startWorld();

/** A member who is not the organiser has invited a friend to a private match. */
async function setUp() {
  const [centre, [organiser, sender, friend]] = await Promise.all([addCentre(), times(3, () => signIn())]);
  const match = await addMatch(organiser, await centre.slot(), { isPublic: false, guests: 4 });
  const path = `/matches/${match.id}`;
  await sender.post(`${path}/join`, { shareCode: match.shareCode });
  const friendship = await befriend(sender, friend);
  const send = () => sender.post(`${path}/invites`, { userId: friend.id });
  const answers = async () =>
    (await sender.get(`${path}/invites`)).items.map(({ to, status }) => [to.id, status]);
  return { organiser, sender, friend, match, path, friendship, send, answers, invite: await send() };
}

const invitesTo = async (user) =>
  (await user.get('/notifications')).items.filter(({ type }) => type === 'invite').length;

test('an invite holds no place, opens the match without its link, and accepting is a join', async () => {
  const { organiser, sender, friend, match, path, invite, send, answers } = await setUp();
  assert.deepEqual(
    [await send(), await invitesTo(friend)],
    [{ id: invite.id, matchId: match.id, fromUserId: sender.id, toUserId: friend.id, status: 'sent' }, 1],
  );
  const seen = await friend.get(path);
  assert.deepEqual([seen.occupied, seen.inviteId, seen.shareCode], [6, invite.id, undefined]);
  assert.deepEqual(
    (await friend.get('/me/invites')).items.map((each) => [each.from.id, each.match]),
    [[sender.id, seen]],
  );

  const accept = (guestCount) => friend.outcome('POST', `/invites/${invite.id}/accept`, { guestCount });
  assert.deepEqual([await accept(4), await answers()], ['422 match_full', [[friend.id, 'sent']]]);
  assert.deepEqual(
    [await accept(2), await accept(2), await answers()],
    ['ok', 'ok', [[friend.id, 'accepted']]],
  );
  assert.deepEqual([(await friend.get(path)).occupied, (await friend.get('/me/invites')).items], [9, []]);
  assert.equal((await organiser.get('/notifications')).items[0].payload.playerId, friend.id);
  assert.equal(await sender.outcome('POST', `${path}/invites`, { userId: friend.id }), '409 already_member');

  await friend.post(`${path}/leave`);
  assert.deepEqual([await friend.outcome('GET', path), await accept(0)], ['403 not_member', '404 not_found']);
  assert.deepEqual([(await send()).status, await accept(0)], ['sent', 'ok']);
});

test('a decline is seen by the sender, closes the match again, and is not asked twice', async () => {
  const { friend, path, invite, send, answers } = await setUp();
  await times(2, () => friend.post(`/invites/${invite.id}/decline`));
  assert.deepEqual(
    [(await send()).status, await answers(), await invitesTo(friend)],
    ['declined', [[friend.id, 'declined']], 1],
  );
  assert.equal(await friend.outcome('GET', path), '403 not_member');
});

test('only a friend can be invited, and not one whom the organiser removed or blocked', async () => {
  const { organiser, sender, friend, path, invite } = await setUp();
  const [asked, blocked] = await times(2, () => signIn());
  await sender.post('/friendships', { userId: asked.id });
  await befriend(sender, blocked);
  await organiser.put(`/me/blocked/${blocked.id}`);
  await friend.post(`/invites/${invite.id}/accept`);
  await organiser.delete(`${path}/players/${friend.id}`);
  const outcomes = [];
  for (const { id } of [asked, sender, blocked, friend])
    outcomes.push(await sender.outcome('POST', `${path}/invites`, { userId: id }));
  assert.deepEqual(outcomes, ['403 not_friends', '403 not_friends', '403 forbidden', '403 forbidden']);
});

const ENDINGS = {
  'the match is cancelled': ({ organiser, path }) => organiser.post(`${path}/cancel`),
  'the match kicks off': ({ match }) => setNow(match.startAt),
  'the friendship ends': ({ sender, friendship }) => sender.delete(`/friendships/${friendship.id}`),
  'its sender leaves, even to come back': async ({ sender, path, match }) => {
    await sender.post(`${path}/leave`);
    await sender.post(`${path}/join`, { shareCode: match.shareCode });
  },
  'its sender is removed': ({ organiser, sender, path }) => organiser.delete(`${path}/players/${sender.id}`),
  'its sender is deleted': ({ sender }) => sender.delete('/me'),
  'its receiver blocks the organiser': ({ friend, organiser }) => friend.put(`/me/blocked/${organiser.id}`),
};
for (const [when, end] of Object.entries(ENDINGS)) {
  test(`an invite ends when ${when}`, async () => {
    const scene = await setUp();
    const { friend, path, invite } = scene;
    await end(scene);
    assert.deepEqual(
      [(await friend.get('/me/invites')).items, await friend.outcome('GET', path)],
      [[], '403 not_member'],
    );
    if (!when.startsWith('the match')) assert.equal(await invitesTo(friend), 0);
    assert.match(
      await friend.outcome('POST', `/invites/${invite.id}/accept`),
      /404 not_found|422 match_closed/,
    );
  });
}

test('a user sends 100 invites a day', async () => {
  const { sender, path } = await setUp();
  await rows(
    `insert into users (id, email, created_at) select 'many' || n, n || '@many.example.com', now() from generate_series(1, 101) n`,
  );
  await rows(
    `insert into friendships select id, id, '${sender.id}', 'accepted', now() from users where id like 'many%'`,
  );
  const outcomes = [];
  for (let n = 1; n <= 101; n++)
    outcomes.push(await sender.outcome('POST', `${path}/invites`, { userId: `many${n}` }));
  assert.deepEqual(tally(outcomes), { ok: 99, '429 rate_limited': 2 });
});
