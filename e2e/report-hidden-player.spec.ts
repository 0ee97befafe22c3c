// Blocking someone is no way out of their report.
import { randomUUID } from 'node:crypto';
import { times } from '../server/test/support/client';
import { expect, test } from './support/fixtures';

async function reportedWith({ admin }, reason) {
  const { items } = await admin.get('/reports');
  const filed = items.filter((report) => report.reason === reason);
  for (const { id } of filed) await admin.post(`/reports/${id}/dismiss`);
  return filed.map(({ userId }) => userId);
}

test('a player who is not found can be reported, alike whether they blocked or are gone', async ({
  openPhone,
  product,
}) => {
  const [reporter, blocker, gone] = await times(3, () => product.signIn());
  await blocker.put(`/me/blocked/${reporter.id}`);
  await gone.delete('/me');
  const app = await openPhone(reporter);
  const reason = randomUUID();
  for (const { id } of [blocker, gone]) {
    await app.page.goto(`/u/${id}`);
    await expect(app.heading('Player not found')).toBeVisible();
    await app.tap('Report player');
    await app.field('Reason').fill(reason);
    await app.tap('Send report');
    await expect(app.text('If the player still has an account, an admin reads your report.')).toBeVisible();
  }
  expect(await reportedWith(product, reason)).toEqual([blocker.id]);
});

test('a report that is being typed outlasts a block', async ({ openPhone, product }) => {
  const [reporter, blocker] = await times(2, () => product.signIn());
  const app = await openPhone(reporter);
  const reason = randomUUID();
  await app.page.goto(`/u/${blocker.id}`);
  await app.tap('Report player');
  await app.field('Reason').fill(reason);
  await blocker.put(`/me/blocked/${reporter.id}`);
  await expect(app.page.getByText('Player not found')).toBeAttached();
  await expect(app.field('Reason')).toHaveValue(reason);
  await app.tap('Send report');
  await expect(app.text('Your report was sent.')).toBeVisible();
  expect(await reportedWith(product, reason)).toEqual([blocker.id]);
});
