import { addMatch } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import { setUp } from './support/scenes';

test('“Tell me of a place” keeps the search’s day and centre', async ({ openPhone, product }) => {
  const [{ centre: favourite, player }, searched] = await Promise.all([setUp(product), product.addCentre()]);
  const app = await openPhone(player);
  await app.tab('Find');
  await app.pick('Centre', searched.name);
  await app.day(4).click();
  const day = await app.day(4).getAttribute('aria-label');
  await app.tap('Tell me of a place');
  await expect(app.heading('I can play')).toBeVisible();
  await expect(app.role('radio', day)).toBeChecked();
  await expect(app.role('checkbox', searched.name)).toBeChecked();
  await expect(app.role('checkbox', favourite.name)).not.toBeChecked();
});

test('a reload keeps the diary’s day and view, and ignores ones that do not exist', async ({
  openPhone,
  product,
}) => {
  const app = await openPhone(await product.staffOf(await product.addCentre()));
  await app.openDiary();
  await app.role('radio', 'List').click();
  await app.tab('Home');
  await app.tab('Centre');
  await expect(app.page).toHaveURL(/desk/);
  await app.page.reload();
  await expect(app.day(7 + 3)).toBeChecked();
  await expect(app.role('radio', 'List')).toBeChecked();

  await app.day(7).click();
  await expect(app.page).not.toHaveURL(/date=/);
  await app.page.goto('/desk?date=2027-02-30&view=none');
  await expect(app.day(7)).toBeChecked();
  await expect(app.role('radio', 'Diary')).toBeChecked();
});

test('a link opens whatever a chat app has stuck to it', async ({ openPhone, product }) => {
  const { centre, organiser, player } = await setUp(product);
  const { shareUrl } = await addMatch(organiser, await centre.slot(), { isPublic: false });
  const app = await openPhone();
  await app.page.goto(`${shareUrl}%`);
  await expect(app.text('Sign in to open')).toBeVisible();
  await app.signIn(player.email);
  await expect(app.button('Join match')).toBeVisible();
  for (const stuck of ['%', '%E2%80', ').', '/%', '?from=%']) {
    await app.page.goto(shareUrl + stuck);
    await expect(app.button('Join match')).toBeVisible();
  }
  const booking = await player.post('/bookings', await centre.slot('20:00'));
  await app.page.goto(`/bookings/${booking.id}_.%`);
  await expect(app.button('Cancel booking')).toBeVisible();
});
