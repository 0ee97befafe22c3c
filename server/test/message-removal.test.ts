import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ERASED_MESSAGE } from '../../src/types/rules/limits';
import { resumeTencent } from '../chat/tencent-groups';
import { chatNotificationsOf, setGroup, setThread, unreadCountsOf } from './support/chat';
import { listenAs } from './support/socket';
import { startTencent } from './support/tencent';
import { startWorld } from './support/world';

const tencent = await startTencent();
const world = await startWorld(tencent.settings);
const { admin, services } = world;
tencent.product = { url: world.url, now: services.now };
after(tencent.close);

const remove = ({ id }) => admin.delete(`/messages/${id}`);
const textsAt = (channelId) =>
  tencent.groups.get(channelId).messages.map(({ MsgBody }) => MsgBody[0]?.MsgContent.Text);

async function newestIn({ organiser, path }) {
  await world.jobsDone();
  return (await organiser.get(`${path}/messages`)).items[0];
}

test('a reported message is removed for every member, and its report stays open', async () => {
  const { path, organiser, ann, ben, say, textsFor } = await setThread(world);
  await say(ann, 'Something rude');
  const message = await say(ann, 'Something rude', 'rude');
  await ben.post(`${path}/messages/${message.id}/report`, { reason: 'Abuse' });
  const report = async () => (await admin.get('/reports')).items.find(({ userId }) => userId === ann.id);
  assert.equal((await report()).messageId, message.id);

  const socket = await listenAs(world.url, ben);
  await remove(message);
  await socket.hears('chat');
  socket.close();
  await remove(message);
  await say(ann, 'Something rude', 'rude');
  for (const member of [organiser, ann, ben]) {
    assert.deepEqual(await textsFor(member), [ERASED_MESSAGE, 'Something rude']);
    assert.deepEqual((await member.get('/me/chats')).removedMessageIds, [message.id]);
  }
  const { messageId, quote } = await report();
  assert.deepEqual([messageId, quote], [null, 'Something rude']);
  assert.equal(await admin.outcome('DELETE', '/messages/999999'), '404 not_found');
});

test('a removed message is not unread, and its notification names the next sender or goes', async () => {
  const { organiser, ann, ben, say } = await setThread(world);
  const rude = await say(ann, 'Something rude');
  await say(ben, 'Hello');
  await remove(rude);
  assert.deepEqual(await Promise.all([organiser, ben].map(unreadCountsOf)), [[1], []]);
  assert.deepEqual(await Promise.all([organiser, ben].map(chatNotificationsOf)), [[ben.displayName], []]);
  await say(organiser, 'Kick-off is at six');
  assert.deepEqual(await chatNotificationsOf(ben), [organiser.displayName]);
});

test('Tencent recalls each copy of a removed message, a late one too, and no other message', async () => {
  const group = await setGroup(world, tencent);
  const { channelId, ann, sdkOf, textsFor } = group;
  const sdk = await sdkOf(ann);
  await sdk.send(channelId, 'Hello');
  await sdk.send(channelId, 'Rude', { clientId: 'rude' });
  await sdk.send(channelId, 'Rude', { clientId: 'rude', skips: ['before'] });
  await remove(await newestIn(group));
  await world.jobsDone();
  assert.deepEqual(textsAt(channelId), ['Hello', undefined, undefined]);

  await sdk.send(channelId, 'Rude', { clientId: 'rude', skips: ['before'] });
  await world.jobsDone();
  assert.deepEqual(textsAt(channelId), ['Hello', undefined, undefined, undefined]);
  assert.deepEqual(await textsFor(ann), [ERASED_MESSAGE, 'Hello']);
});

test('a message that was removed while Tencent was turned off is recalled at the next start', async () => {
  const group = await setGroup(world, tencent);
  await (await group.sdkOf(group.ann)).send(group.channelId, 'Rude');
  const message = await newestIn(group);
  const settings = services.settings.tencent;
  services.settings.tencent = undefined;
  await remove(message).finally(() => (services.settings.tencent = settings));
  await resumeTencent(services);
  await world.jobsDone();
  assert.deepEqual(textsAt(group.channelId), [undefined]);
});

test('a group that was made anew keeps the message that now has the removed one’s number', async () => {
  const group = await setGroup(world, tencent);
  const { channelId, path, ann, outsider, sdkOf } = group;
  const sdk = await sdkOf(ann);
  await sdk.send(channelId, 'Rude');
  const message = await newestIn(group);
  tencent.groups.delete(channelId);
  await outsider.post(`${path}/join`, {});
  await world.jobsDone();
  await sdk.send(channelId, 'Hello');
  await remove(message);
  await world.jobsDone();
  assert.deepEqual(textsAt(channelId), ['Hello']);
});

test('a message that 0.3 stored without its number is recalled by its sender, and the thread loses no other', async () => {
  const group = await setGroup(world, tencent);
  const { channelId, ann, ben, sdkOf, textsFor } = group;
  const [annSdk, benSdk] = await Promise.all([ann, ben].map(sdkOf));
  await benSdk.send(channelId, 'Hello');
  await annSdk.send(channelId, 'Rude');
  const message = await newestIn(group);
  await world.rows(`update messages set tencent_seqs = null where id = ${message.id}`);
  await annSdk.send(channelId, 'Sorry', { skips: ['after'] });
  await remove(message);
  await world.jobsDone();
  assert.deepEqual(textsAt(channelId), ['Hello', undefined, undefined]);
  assert.deepEqual(await textsFor(ben), ['Sorry', ERASED_MESSAGE, 'Hello']);
});
