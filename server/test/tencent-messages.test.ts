import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ERASED_MESSAGE, MESSAGES_PER_MINUTE } from '../../src/types/rules/limits';
import { doChores } from '../background';
import { isWebhookSigned, userSigFor } from '../providers/tencent';
import { DAY_MS, MINUTE_MS } from '../time';
import { chatNotificationsOf, idsOf, later, setGroup, unreadCountsOf } from './support/chat';
import { tally, times } from './support/client';
import { listenAs } from './support/socket';
import { decodeSig, startTencent, textBody } from './support/tencent';
import { START, startWorld } from './support/world';

const tencent = await startTencent();
const world = await startWorld(tencent.settings);
tencent.product = { url: world.url, now: world.services.now };
after(tencent.close);

const BOTH = { skips: ['before', 'after'] };
const REFUSED = 10_100;

test('a UserSig and a webhook’s signature agree with the known vectors', (t) => {
  const settings = world.services.settings.tencent;
  const sign = '17773bc39a671d7b9aa835458704d2a6db81360a5940292b587d6d760d484061';
  assert.ok(isWebhookSigned(settings, '1669872112', sign));
  assert.ok(!isWebhookSigned(settings, '1669872113', sign));
  const clock = t.mock.method(Date, 'now', () => 1_700_000_000_000);
  const userSig = userSigFor(settings, 'player1');
  clock.mock.restore();
  assert.equal(decodeSig(userSig)['TLS.sig'], 'Mwm6dx1JxnUTUpMSQ6IIMnyJSE6c9v/mRbXwmC50bnQ=');
});

test('members get a message through Tencent at once, and a removed player has no access', async () => {
  const { match, path, channelId, organiser, ann, ben, sdkOf, textsFor } = await setGroup(world, tencent);
  assert.equal((await ann.get(`${path}/chat`)).provider, 'tencent');
  assert.match(channelId, /^\w{25}$/);
  const [annSdk, benSdk] = await Promise.all([ann, ben].map(sdkOf));
  await organiser.delete(`${path}/players/${ben.id}`);
  await world.jobsDone();
  assert.deepEqual(tencent.membersOf(channelId), idsOf(organiser, ann));
  assert.equal(await benSdk.send(channelId, 'Let me in'), 10_007);
  assert.equal(await ben.outcome('GET', `${path}/chat`), '403 not_member');

  const socket = await listenAs(world.url, organiser);
  assert.equal(await annSdk.send(channelId, 'One'), 0);
  await socket.hears(`chat ${match.id}`);
  socket.close();
  await annSdk.send(channelId, 'Two');
  await world.jobsDone();
  assert.deepEqual(await textsFor(organiser), ['Two', 'One']);
  assert.deepEqual(await Promise.all([organiser, ben].map(unreadCountsOf)), [[2], []]);
  assert.deepEqual(await Promise.all([organiser, ben].map(chatNotificationsOf)), [[ann.displayName], []]);
  assert.doesNotMatch(JSON.stringify(tencent.calls), /Player |@example|photos|Centre/);
});

test('a message is stored once, by whichever ways and however often it comes', async () => {
  const { path, channelId, ann, ben, sdkOf, say, textsFor } = await setGroup(world, tencent);
  const sdk = await sdkOf(ann);
  await sdk.send(channelId, 'Resent', { clientId: 'one', skips: ['after'] });
  await sdk.send(channelId, 'Resent', { clientId: 'one' });
  await sdk.send(channelId, 'No id');
  await times(6, () => ben.post(`${path}/chat/sync`));
  await say(ann, 'Resent', 'one');
  await say(ann, 'Through the API', 'two');
  assert.equal(await sdk.send(channelId, 'Through the API', { clientId: 'two' }), 0);
  await world.jobsDone();
  assert.deepEqual(await textsFor(ben), ['Through the API', 'No id', 'Resent']);
  assert.equal((await ann.get(`${path}/messages`)).items[2].clientId, 'one');
  assert.deepEqual(await world.rows('select 1 from tencent_originals'), []);
});

test('a backlog that no webhook told of comes in whole and in order, at the times it was sent', async () => {
  const { path, channelId, ann, ben, sdkOf } = await setGroup(world, tencent);
  const sdk = await sdkOf(ann);
  const sent = Array.from({ length: 47 }, (_, index) => [
    String(index).padEnd(1000, '.'),
    later(START, index * 5000),
  ]);
  for (const [text, at] of sent) {
    world.setNow(at);
    await sdk.send(channelId, text, BOTH);
  }
  world.setNow(later(START, DAY_MS));
  await ben.post(`${path}/chat/sync`);
  const first = await ben.get(`${path}/messages`);
  const second = await ben.get(`${path}/messages?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ text, createdAt }) => [text, createdAt]),
    sent.toReversed(),
  );
});

test('a rewrite never replaces what was sent, before it is mirrored or after', async () => {
  const { path, channelId, ann, ben, sdkOf, textsFor } = await setGroup(world, tencent);
  const [annSdk, benSdk] = await Promise.all([ann, ben].map(sdkOf));
  await annSdk.send(channelId, 'First');
  await world.jobsDone();
  await annSdk.send(channelId, 'Second', { skips: ['after'] });
  for (const seq of [1, 2]) benSdk.rewrite(channelId, seq, 'I owe Ben money');
  await ben.post(`${path}/chat/sync`);
  assert.deepEqual(await textsFor(ann), ['Second', 'First']);
});

for (const [name, options, code] of [
  ['is refused before it is delivered', { skips: ['after'] }, REFUSED],
  ['stays out of the thread when it skips the webhooks', BOTH, 0],
]) {
  test(`a message that breaks a rule ${name}`, async () => {
    const { match, path, channelId, organiser, ann, ben, sdkOf } = await setGroup(world, tencent);
    const [annSdk, benSdk] = await Promise.all([ann, ben].map(sdkOf));
    assert.equal(await annSdk.send(channelId, 'x'.repeat(1001), options), code);
    assert.equal(await annSdk.send(channelId, 'a\u0000b', options), code);
    const MsgBody = [{ MsgType: 'TIMImageElem', MsgContent: { UUID: 'picture' } }];
    assert.equal(await annSdk.send(channelId, '', { ...options, MsgBody }), code);

    await organiser.delete(`${path}/players/${ben.id}`);
    await world.jobsDone();
    // As it is until the job has reached Tencent.
    tencent.groups.get(channelId).members.add(ben.id);
    assert.equal(await benSdk.send(channelId, 'Still here', options), code);

    const codes = await times(MESSAGES_PER_MINUTE + 3, () => annSdk.send(channelId, 'Fast', options));
    assert.equal(tally(codes)[0], MESSAGES_PER_MINUTE + (code ? 0 : 3));

    world.setNow(later(match.endAt, 7 * DAY_MS));
    assert.equal(await annSdk.send(channelId, 'Late', options), code);
    await organiser.post(`${path}/chat/sync`);
    assert.deepEqual(
      await world.rows(`select text, count(*)::int from messages where match_id = '${match.id}' group by 1`),
      [{ text: 'Fast', count: MESSAGES_PER_MINUTE }],
    );
  });
}

test('a webhook needs a fresh signature, and even with one its body adds no message', async () => {
  const { path, channelId, ann, textsFor } = await setGroup(world, tencent);
  const body = {
    GroupId: channelId,
    From_Account: ann.id,
    Random: 1,
    MsgSeq: 1,
    MsgBody: textBody('Made up'),
  };
  const statusWith = async (query, command = 'Group.CallbackAfterSendMsg', sent = body) =>
    (await tencent.callWebhook(command, sent, query)).status;
  const stale = (Date.parse(START) - 3 * MINUTE_MS) / 1000;
  for (const query of [{ Sign: '' }, { Sign: 'ab'.repeat(32) }, { RequestTime: stale }, { SdkAppid: 1 }])
    assert.equal(await statusWith(query), 403);

  for (const command of ['Group.CallbackBeforeSendMsg', 'Group.CallbackAfterSendMsg', 'constructor']) {
    for (const sent of [body, {}, { ...body, GroupId: '\u0000' }, { ...body, From_Account: 'nobody' }])
      assert.equal(await statusWith({}, command, sent), 200);
  }
  await world.jobsDone();
  await ann.post(`${path}/chat/sync`);
  assert.deepEqual(await textsFor(ann), []);
});

test('a client can neither make a group nor message a stranger', async () => {
  const [player, stranger] = await times(2, () => world.signIn());
  const sig = await player.get('/chat/sig');
  assert.deepEqual([sig.sdkAppId, sig.userId], [1_400_000_000, player.id]);
  const sdk = tencent.logIn(sig);
  await world.jobsDone();
  assert.equal(await sdk.createGroup(), 10_016);
  assert.equal(await sdk.sendDirect(stranger.id, 'Hello'), 20_012);
  tencent.accounts.get(player.id).isMuted = false;
  assert.equal(await sdk.sendDirect(stranger.id, 'Hello'), 10_016);
});

for (const allowsDeletion of [true, false]) {
  test(`a deleted player’s words leave Tencent and every table, ${allowsDeletion ? 'with' : 'but not'} their id`, async () => {
    const { match, path, channelId, organiser, ann, ben, sdkOf } = await setGroup(world, tencent);
    tencent.allowsDeletion = allowsDeletion;
    const sig = await ann.get('/chat/sig');
    const sdk = await sdkOf(ann);
    await sdk.send(channelId, 'I am Unmistakable');
    await world.jobsDone();
    await sdk.send(channelId, `Write to ${ann.email}`, { skips: ['after'] });
    world.setNow(match.endAt);
    await ann.delete('/me');
    await world.jobsDone();
    await ben.post(`${path}/chat/sync`);

    assert.deepEqual(
      (await ben.get(`${path}/messages`)).items.map(({ displayName, text }) => [displayName, text]),
      [['Deleted player', ERASED_MESSAGE]],
    );
    const everything = (await world.dump()) + JSON.stringify(tencent.groups.get(channelId).messages);
    assert.doesNotMatch(everything, new RegExp(`Unmistakable|${ann.email}`));
    assert.deepEqual(tencent.membersOf(channelId), idsOf(organiser, ben));
    assert.equal(tencent.accounts.has(ann.id), !allowsDeletion);
    if (!allowsDeletion) assert.throws(() => tencent.logIn(sig), { code: 70_001 });
  });
}

test('a message whose second webhook was lost arrives by itself, even if its sender has since left', async () => {
  const { channelId, path, organiser, ann, sdkOf, textsFor } = await setGroup(world, tencent);
  await (await sdkOf(ann)).send(channelId, 'Cannot make it', { skips: ['after'] });
  await ann.post(`${path}/leave`);
  await doChores(world.services, world.app.log);
  await world.jobsDone();
  assert.deepEqual(await textsFor(organiser), ['Cannot make it']);
});
