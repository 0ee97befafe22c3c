import { addDays } from '../src/types/rules/dates';
import { reserve, tapFreeTime } from './support/desk';
import { expect, test } from './support/fixtures';

const SMALL = { viewport: { width: 360, height: 600 } };
const WHOLLY = { ratio: 1 };

test('a form brings its first marked field into view, each time that it is refused', async ({
  openPhone,
  product,
}) => {
  const app = await openPhone(await product.staffOf(await product.addCentre()), SMALL);
  await app.openCentreForm();
  await app.field('Currency').fill('?');
  await app.field('Name').scrollIntoViewIfNeeded();
  await app.tap('Save');
  const problems = app.page.getByRole('alert').filter({ hasNotText: 'Check the marked fields' });
  await expect(problems).toBeInViewport(WHOLLY);
  await expect(app.field('Currency')).toBeInViewport(WHOLLY);

  await app.field('Name').fill('');
  await app.field('Currency').scrollIntoViewIfNeeded();
  await expect(app.field('Name')).not.toBeInViewport();
  await app.tap('Save');
  await expect(app.field('Name')).toBeInViewport(WHOLLY);
  await expect(problems.first()).toBeInViewport(WHOLLY);
});

test('a dialog brings “Not free” and a marked field into view', async ({ openPhone, product }) => {
  const centre = await product.addCentre();
  const staff = await product.staffOf(centre);
  const localDate = addDays((await centre.schedule()).dates[3], 7);
  await reserve(staff, centre, 'Caller 1', { localDate });
  const app = await openPhone(staff, SMALL);
  await app.openDiary();
  await tapFreeTime(app, 'Pitch A', '18:00');
  await app.tap('Repeat, pitches, note');
  await app.role('radio', 'Weekly').evaluate((choice) => choice.scrollIntoView({ block: 'end' }));
  await app.role('radio', 'Weekly').click();
  await expect(app.text('Not free')).toBeInViewport(WHOLLY);
  await expect(app.page.getByRole('alert')).toContainText('Not free');

  await app.role('checkbox', 'Skip these').click();
  await app.tap(/^Make \d+ bookings/);
  await expect(app.field('Name')).toBeInViewport(WHOLLY);
});
