import sharp from 'sharp';
import { addMatch, newEmail } from '../server/test/support/client';
import { aPhoto, plainPicture } from '../server/test/support/photos';
import { launchOptions } from './support/browser';
import { expect, test } from './support/fixtures';
import { setUp } from './support/scenes';

// Only the whole browser grants and refuses a camera.
test.use({ launchOptions });

/** A player in Edit profile, and the organiser looking at their row in the roster. */
async function openBoth({ openPhone, product }, options?) {
  const { centre, organiser, player } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot());
  await player.post(`/matches/${match.id}/join`, {});
  const [app, watching] = await Promise.all([openPhone(player, options), openPhone(organiser)]);
  await watching.tap(/Your match/);
  await app.tab('Settings');
  await app.tap('Edit profile');
  const face = watching.link(new RegExp(`^${player.displayName}`)).locator('img');
  async function expectSeen() {
    await app.button('Edit profile').waitFor();
    const { photoUrl, thumbnailUrl } = await player.get('/me');
    await expect(face).toHaveAttribute('src', new RegExp(`${thumbnailUrl}$`));
    await expect(face).not.toHaveJSProperty('naturalWidth', 0);
    return sharp(await (await app.page.request.get(photoUrl)).body());
  }
  return { app, player, face, expectSeen };
}

test('a photo goes from the library to another player’s screen, upright, and is replaced and removed', async ({
  openPhone,
  product,
}) => {
  const { app, face, expectSeen } = await openBoth({ openPhone, product });
  const sideways = await plainPicture(2400, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await app.addPhoto(sideways);
  const upload = app.page.waitForRequest('**/api/me/photo');
  await app.tap('Save');
  const sent = await sharp((await upload).postDataBuffer()).metadata();
  expect([sent.format, sent.width, sent.height, sent.exif]).toEqual(['jpeg', 400, 800, undefined]);
  expect(await (await expectSeen()).metadata()).toMatchObject({ width: 400, height: 800 });

  await app.tap('Edit profile');
  await app.addPhoto(aPhoto);
  await app.tap('Save');
  expect(await (await expectSeen()).metadata()).toMatchObject({ width: 40, height: 30 });

  await app.tap('Edit profile');
  await app.tap('Change photo');
  await app.tap('Remove photo');
  await app.tap('Save');
  await expect(face).toHaveCount(0);
});

test('a photo goes from the camera to another player’s screen', async ({ openPhone, product }) => {
  const { app, expectSeen } = await openBoth({ openPhone, product }, { permissions: ['camera'] });
  await app.tap('Add a photo');
  await app.tap('Continue to the camera');
  // As a person does, wait for the picture: a camera's first frame may be black.
  await expect
    .poll(() => app.page.evaluate('document.querySelector("video")?.currentTime ?? 0'))
    .toBeGreaterThan(0.3);
  await app.tap('Take photo');
  await app.button('Change photo').waitFor();
  await app.tap('Save');
  // Chromium's fake camera films a green field.
  const { r, g, b } = (await (await expectSeen()).stats()).dominant;
  expect(g).toBeGreaterThan(r + b + 50);
});

test('a refused camera offers the library, a file that is no photo is refused, and leaving asks first', async ({
  openPhone,
  product,
}) => {
  const app = await openPhone(await product.signIn(), { permissions: [] });
  await app.tab('Settings');
  await app.tap('Edit profile');
  await app.tap('Add a photo');
  await app.tap('Continue to the camera');
  await expect(app.text('The camera is not available.')).toBeVisible();
  await app.pickFile(Buffer.from('Only words'));
  await expect(app.text('That file could not be read as a photo.')).toBeVisible();
  await app.pickFile(aPhoto);
  await app.button('Change photo').waitFor();
  await app.tap('Back');
  await expect(app.heading('Discard your changes?')).toBeVisible();
});

test('setup takes a photo, and when its upload fails saves the profile without it and says so', async ({
  openPhone,
}) => {
  for (const isLost of [false, true]) {
    const app = await openPhone();
    if (isLost) await app.page.route('**/api/me/photo', (route) => route.abort());
    await app.page.goto('/');
    await app.signIn(newEmail());
    await app.addPhoto(aPhoto);
    await app.setUpProfile('Sample Player');
    await expect(app.heading('Hi, Sample Player')).toBeVisible();
    await expect(app.text('Your profile was saved without the photo')).toHaveCount(Number(isLost));
    await app.tab('Settings');
    await expect(app.link(/^Sample Player/).locator('img')).toHaveCount(Number(!isLost));
  }
});

test('the camera’s and the staff’s code is fetched when it is needed, also after a lost connection', async ({
  openPhone,
  product,
}) => {
  const [user, centre] = await Promise.all([product.signIn(), product.addCentre()]);
  const app = await openPhone(user);
  const fetched = () =>
    app.page.evaluate<string>('performance.getEntriesByType("resource").map(({ name }) => name).join()');
  await app.tab('Settings');
  await app.tap('Edit profile');
  expect(await fetched()).not.toMatch(/PhotoSources|deskScreens/);
  await app.tap('Back');

  await app.page.route('**/deskScreens*', (route) => route.abort());
  await product.admin.post(`/centres/${centre.id}/staff`, { email: user.email });
  await expect(app.role('tab', /^Centre$/)).toBeVisible();
  await app.page.context().setOffline(true);
  await app.page.unroute('**/deskScreens*');
  await app.tab('Centre');
  await expect(app.heading('Nothing saved here yet')).toBeVisible();
  await app.page.context().setOffline(false);
  await expect(app.button('Manage centre')).toBeVisible();
  expect(await fetched()).toMatch(/deskScreens/);
});
