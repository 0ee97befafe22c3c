import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sealedBy } from '../db/sealed';
import { addMatch, clientOf, PARIS, times, unique } from './support/client';
import { arranged, requestFor, ROUTES, setScene } from './support/routes';
import { startWorld } from './support/world';

const world = await startWorld({ MIN_APP_VERSION: '0.10.0', TERMS_URL: 'https://example.com/terms' });
const { admin, signIn, addCentre, url } = world;

const withKey = ({ token }, key = unique()) => clientOf(url, token, { 'idempotency-key': key });

const signedInWrites = Object.entries(ROUTES).filter(
  ([route, { allowed }]) => !/^GET|DELETE \/me$|settle/.test(route) && !allowed.includes('nobody'),
);
for (const [route, { allowed, countsRepeats }] of signedInWrites) {
  test(`${route} with a key is done once, and its reply can be had again`, async () => {
    const scene = await arranged(route, await setScene(world), world);
    const caller = scene[allowed.find((role) => role in scene)] ?? admin;
    const key = unique();
    const send = () => withKey(caller, key).call(...requestFor(route, scene));
    const first = await send();
    assert.ok(first.status < 300, first.text);
    await world.jobsDone();
    const stored = await world.digest();

    const again = await send();
    assert.deepEqual([again.status, again.body], [first.status, first.body]);
    const { isDone, reply } = await caller.post('/writes/settle', { key });
    assert.deepEqual([isDone, reply], [true, first.body]);
    if (!countsRepeats) assert.equal(await world.digest(), stored);
  });
}

test('repeats that arrive together make one centre, and a key belongs to one user and one request', async () => {
  const [key, name] = [unique(), `Once ${unique()}`];
  const replies = await times(6, () => withKey(admin, key).post('/centres', { ...PARIS, name }));
  assert.equal(new Set(replies.map(({ id }) => id)).size, 1);
  assert.equal((await admin.get('/centres')).items.filter((centre) => centre.name === name).length, 1);
  assert.equal(await withKey(admin, key).outcome('POST', '/centres', PARIS), '422 key_reused');

  const other = await signIn();
  assert.equal((await withKey(other, key).patch('/me', { level: 'advanced' })).id, other.id);
  assert.equal(await withKey(other, 'é').outcome('PATCH', '/me', {}), '400 invalid_input');
});

test('a request that was settled as not done is refused when it arrives late', async () => {
  const [slot, player, key] = [await (await addCentre()).slot(), await signIn(), unique()];
  assert.deepEqual(await times(2, () => player.post('/writes/settle', { key })), [
    { isDone: false },
    { isDone: false },
  ]);
  assert.equal(await withKey(player, key).outcome('POST', '/bookings', slot), '409 withdrawn');
  assert.deepEqual((await player.get('/me/bookings')).items, []);
});

test('a request and its settling that race agree on what happened', async () => {
  const centre = await addCentre();
  for (let hour = 10; hour < 20; hour++) {
    const [slot, player, key] = [await centre.slot(`${hour}:00`), await signIn(), unique()];
    const booking = withKey(player, key).outcome('POST', '/bookings', slot);
    await times(hour % 3, () => player.get('/me/matches'));
    const { isDone } = await player.post('/writes/settle', { key });
    assert.deepEqual(
      [await booking, (await player.get('/me/bookings')).items.length],
      isDone ? ['ok', 1] : ['409 withdrawn', 0],
    );
  }
});

test('a refusal is not remembered, and a stored reply keeps no name readable', async () => {
  const [centre, organiser, player] = await Promise.all([
    addCentre(),
    signIn({ displayName: 'Unmistakable Name' }),
    signIn(),
  ]);
  const { id } = await addMatch(organiser, await centre.slot(), { isPublic: false });
  const keyed = withKey(player);
  assert.equal(await keyed.outcome('POST', `/matches/${id}/join`, {}), '403 not_member');
  await organiser.post(`/matches/${id}/publish`);
  assert.equal((await keyed.post(`/matches/${id}/join`, {})).players[0].displayName, 'Unmistakable Name');
  await organiser.delete('/me');
  assert.doesNotMatch(await world.dump(), /Unmistakable/);
});

test('an app older than MIN_APP_VERSION is told so, and a program that names no version is not', async () => {
  const as = (version) =>
    clientOf(url, admin.token, version && { 'app-version': version }).outcome('GET', '/me');
  assert.deepEqual(await Promise.all(['0.9.9', '0.10.0', '1.0.0', undefined].map(as)), [
    '426 app_too_old',
    'ok',
    'ok',
    'ok',
  ]);
});

test('a stored reply with a changed byte is not given out', async () => {
  const key = unique();
  await withKey(admin, key).post('/centres', { ...PARIS, name: `Sealed ${unique()}` });
  // A byte inside the id, so that the reply would still be well formed.
  await world.rows(`update receipts set sealed_reply = encode(set_byte(bytes, 24, get_byte(bytes, 24) # 1), 'base64')
    from (select key_hash as hash, decode(sealed_reply, 'base64') as bytes from receipts) stored
    where key_hash = hash and hash = '${sealedBy(`${admin.id} ${key}`).key}'`);
  assert.equal((await admin.call('POST', '/writes/settle', { key })).status, 500);
});
