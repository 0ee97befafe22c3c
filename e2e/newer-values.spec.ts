import { addMatch } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import { rewriteReplies, setUp } from './support/scenes';

const withNewValues = (text) =>
  text
    .replace(/"(level|viewer|status|format)":"\w+"/g, '"$1":"novel"')
    .replaceAll('"state":"taken"', '"state":"novel"')
    .replaceAll('"clash":null', '"clash":"novel"');

test('values from a newer server get a plain fallback', async ({ openPhone, product }) => {
  const { centre, organiser } = await setUp(product);
  const staff = await product.staffOf(centre);
  await staff.patch('/me', { favouriteCentreId: centre.id });
  await addMatch(organiser, await centre.slot('18:00'));
  await staff.post('/bookings', await centre.slot('20:00'));
  const app = await openPhone();
  await rewriteReplies(app, /\/api\/(me|matches|bookings|centres)/, withNewValues);
  await app.page.goto('/');
  await app.signIn(staff.email);

  await app.tap(/20:00/);
  await expect(app.text('Update the app, or ask the centre')).toBeVisible();
  await app.tap('Back');
  await app.tab('Find');
  await app.tap(/Other level.*Not open/);
  await expect(app.text('This match is not open to join.')).toBeVisible();
  await app.tap('Back');
  await app.tab('Home');
  await app.tap(/^Your centre/);
  await app.day(3).click();
  await expect(app.role('img', 'Pitch A, 18:00, Closed')).toBeVisible();
  await app.tap('Back');
  await app.openDiary();
  await expect(app.button(/^Pitch A, .*Clashes with the schedule/)).toHaveCount(2);

  await app.tap('Manage centre');
  await app.tap(/^Pitch A/);
  await app.field('Name').fill('Court 1');
  await app.tap('Save');
  await expect(app.button(/^Court 1 novel/)).toBeVisible();
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
});
