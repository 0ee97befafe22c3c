import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { addMatch, clientOf, tally, times } from './support/client';
import { aPhoto, plainPicture } from './support/photos';
import { startWorld } from './support/world';

const { admin, signIn, addCentre, url, rows } = await startWorld();

const download = async (path) => Buffer.from(await (await fetch(url + path)).arrayBuffer());
const statusOf = async (path) => (await fetch(url + path)).status;

test('a portrait stored sideways, with GPS, comes back upright, small and with no metadata', async () => {
  // Red on the left of the stored pixels, which is the top once it is turned.
  const red = await plainPicture(2000, 3000, 'red').png().toBuffer();
  const sideways = await plainPicture(4000, 3000, 'blue')
    .composite([{ input: red, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(sideways).metadata()).exif);

  const { photoUrl, thumbnailUrl } = await (await signIn()).put('/me/photo', sideways);
  const [large, small] = await Promise.all([photoUrl, thumbnailUrl].map(download));
  const facts = async (bytes) => {
    const { format, width, height, exif, xmp, icc, orientation } = await sharp(bytes).metadata();
    return [format, width, height, exif ?? xmp ?? icc ?? orientation];
  };
  assert.deepEqual(
    [await facts(large), await facts(small)],
    [
      ['jpeg', 600, 800, undefined],
      ['jpeg', 128, 128, undefined],
    ],
  );
  const [r, , b] = await sharp(large).extract({ left: 590, top: 10, width: 1, height: 1 }).raw().toBuffer();
  assert.ok(r > 200 && b < 50, 'the top is red');
});

test('a PNG or a WebP is taken whatever its label, and a small picture is not enlarged', async () => {
  const { token } = await signIn();
  for (const [format, label] of [
    ['png', 'image/jpeg'],
    ['webp', 'application/octet-stream'],
  ]) {
    const picture = await plainPicture(300, 200).toFormat(format).toBuffer();
    const { photoUrl } = await clientOf(url, token, { 'content-type': label }).put('/me/photo', picture);
    const stored = await sharp(await download(photoUrl)).metadata();
    assert.deepEqual([stored.format, stored.width], ['jpeg', 300]);
  }
});

test('what is too large, not a picture, cut short or huge in pixels is refused, and the old photo stays', async () => {
  const player = await signIn();
  const { photoUrl } = await player.put('/me/photo', aPhoto);
  const noisy = await sharp({
    create: {
      width: 600,
      height: 600,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  })
    .jpeg()
    .toBuffer();
  const huge = await plainPicture(8, 8).png().toBuffer();
  for (const offset of [16, 20]) huge.writeUInt32BE(30_000, offset);
  huge.writeUInt32BE(crc32(huge.subarray(12, 29)), 29);

  const send = (bytes) =>
    clientOf(url, player.token, { 'content-type': 'image/jpeg' }).call('PUT', '/me/photo', bytes);
  const refusals = [
    [Buffer.alloc(5 * 1024 * 1024 + 1), 413, /at most 5 MB/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400, /not a whole JPEG/],
    [Buffer.from('hello'), 400, /not a whole JPEG/],
    [Buffer.alloc(0), 400, /not a whole JPEG/],
    [noisy.subarray(0, noisy.length / 2), 400, /not a whole JPEG/],
    [huge, 400, /million pixels/],
  ];
  for (const [bytes, status, message] of refusals) {
    const reply = await send(bytes);
    assert.equal(reply.status, status);
    assert.match(reply.body.message, message);
  }
  assert.deepEqual([(await player.get('/me')).photoUrl, await statusOf(photoUrl)], [photoUrl, 200]);
});

test('an address changes with the photo, and dies with it, however it goes', async () => {
  const player = await signIn();
  const endings = [
    () => player.put('/me/photo', aPhoto),
    () => player.delete('/me/photo'),
    () => admin.delete(`/users/${player.id}/photo`),
    () => player.delete('/me'),
  ];
  const before = await rows('select id from photos order by 1');
  for (const end of endings) {
    const { photoUrl, thumbnailUrl } = await player.put('/me/photo', aPhoto);
    assert.doesNotMatch(photoUrl, new RegExp(player.id));
    await end();
    assert.deepEqual([await statusOf(photoUrl), await statusOf(thumbnailUrl)], [404, 404]);
  }
  assert.deepEqual(await rows('select id from photos order by 1'), before);
});

test('a face shows in rosters, in Find, in notifications and on the profile', async () => {
  const [centre, organiser, player] = await Promise.all([addCentre(), signIn(), signIn()]);
  const { photoUrl, thumbnailUrl } = await player.put('/me/photo', aPhoto);
  const { id } = await addMatch(organiser, await centre.slot());
  const faces = [
    (await player.post(`/matches/${id}/join`, {})).players[1].photoUrl,
    (await organiser.get(`/matches?centreId=${centre.id}`)).items[0].players[1].photoUrl,
    (await organiser.get('/notifications')).items[0].payload.playerPhotoUrl,
    (await organiser.get(`/users/${player.id}`)).photoUrl,
  ];
  assert.deepEqual(faces, [thumbnailUrl, thumbnailUrl, thumbnailUrl, photoUrl]);
});

test('a user sends at most 30 photos an hour', async () => {
  const player = await signIn();
  const outcomes = await times(32, () => player.outcome('PUT', '/me/photo', aPhoto));
  assert.deepEqual(tally(outcomes), { ok: 30, '429 rate_limited': 2 });
});
