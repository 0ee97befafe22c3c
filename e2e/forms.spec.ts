import { expect, test } from './support/fixtures';
import { setUp } from './support/scenes';

const nextPatch = async (app) =>
  (await app.page.waitForRequest((request) => request.method() === 'PATCH')).postDataJSON();

test('saving a new name leaves a favourite that was changed on another device', async ({
  openPhone,
  product,
}) => {
  const [{ player }, other] = await Promise.all([setUp(product), product.addCentre()]);
  const app = await openPhone(player);
  await app.tab('Settings');
  await app.tap('Edit profile');
  await app.field('Name').fill('New Name');
  await player.patch('/me', { favouriteCentreId: other.id });
  const [sent] = await Promise.all([nextPatch(app), app.tap('Save')]);
  expect(sent).toEqual({ displayName: 'New Name' });
  await expect(app.text(other.name)).toBeVisible();
});

test('an open form follows a colleague in the fields that were not edited, and Discard leaves it', async ({
  openPhone,
  product,
}) => {
  const centre = await product.addCentre();
  const desk = await openPhone(await product.staffOf(centre));
  await desk.openCentreForm();
  await desk.field('Name').fill('My name for it');
  await product.admin.patch(`/centres/${centre.id}`, { name: 'Their name for it', closeTime: '21:00' });
  await expect(desk.field('Closes')).toHaveValue('21:00');
  await expect(desk.field('Name')).toHaveValue('My name for it');
  await desk.tap('Back');
  await desk.tap('Discard');
  await expect(desk.heading('Manage centre')).toBeVisible();
});

test('staff paste coordinates, are refused hours with no slot, and hide their centre', async ({
  openPhone,
  product,
}) => {
  const { centre, player } = await setUp(product);
  const [desk, app] = await Promise.all([openPhone(await product.staffOf(centre)), openPhone(player)]);
  await app.tab('Find');
  await expect(app.button(`Centre: ${centre.name}`)).toBeVisible();

  await desk.openCentreForm();
  await desk.field('Closes').fill('09:30');
  await desk.tap('Save');
  await expect(desk.text('Check the marked fields.')).toBeVisible();
  await desk.field('Opens').fill('08:30');
  await expect(desk.page.getByRole('alert')).toHaveCount(0);
  await desk.field('Latitude and longitude').fill('45.7640, 4.8357');
  await desk.field('Phone').fill('+33 1 99 00 12 34');
  await desk.field('Information').fill('Free parking.\nNo studs.');
  await desk.role('checkbox', 'Hide this centre').click();
  await desk.tap('Save');
  await expect(desk.text('This centre is hidden')).toBeVisible();
  expect(await product.admin.get(`/centres/${centre.id}`)).toMatchObject({
    lat: 45.764,
    lng: 4.8357,
    phone: '+33 1 99 00 12 34',
    info: 'Free parking.\nNo studs.',
  });

  await expect(app.button(`Centre: ${centre.name}`)).toHaveCount(0);
  await desk.page.goto('/centres');
  await expect(desk.button(/^Book /).first()).toBeVisible();
  await expect(desk.button(`Book ${centre.name}`)).toHaveCount(0);
});

test('a centre is unlisted until it has a pitch, which may cost 1,200,000 VND', async ({
  openPhone,
  product,
}) => {
  const centre = await product.addCentre({ pitchCount: 0, currency: 'VND' });
  const desk = await openPhone(await product.staffOf(centre));
  await desk.tab('Centre');
  await desk.tap('Manage centre');
  await expect(desk.text('Players will see this centre once it has an open pitch.')).toBeVisible();
  await desk.tap('Add a pitch');
  await desk.field('Name').fill('Court 1');
  await desk.field('Price a slot, in VND').fill('1,200,000');
  await desk.tap('Save');
  await expect(desk.button(/^Court 1.*₫1,200,000 a slot/)).toBeVisible();
  await expect(desk.text('Players will see this centre')).toHaveCount(0);
  await desk.tap(/^Court 1/);
  await expect(desk.field('Price a slot, in VND')).toHaveValue('1200000');
});

test('a link to a pitch that the centre does not have offers no form', async ({ openPhone, product }) => {
  const [centre, other] = await Promise.all([product.addCentre(), product.addCentre()]);
  const desk = await openPhone(await product.staffOf(centre));
  await desk.page.goto(`/desk/${centre.id}/pitch?pitchId=${(await other.slot()).pitchId}`);
  await expect(desk.heading('Not available')).toBeVisible();
  await expect(desk.button('Save')).toHaveCount(0);
});

test('a name that looks blank, or like a deleted account, is refused', async ({ openPhone, product }) => {
  const app = await openPhone(await product.signIn());
  await app.page.goto('/settings/profile');
  for (const [name, problem] of [
    ['\uFE0F\uFE0F', 'Enter your name.'],
    ['Deleted player', 'marks deleted accounts'],
  ]) {
    await app.field('Name').fill(name);
    await app.tap('Save');
    await expect(app.text(problem)).toBeVisible();
  }
});
