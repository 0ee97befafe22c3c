// What the desk proposes to give back, and to whom.
import { addMatch } from '../server/test/support/client';
import { entry } from './support/desk';
import { expect, test } from './support/fixtures';

/** Two players of four have each paid their 20.00 by name, and the booker the rest in cash. */
async function paidByName(product) {
  const centre = await product.addCentre();
  const staff = await product.staffOf(centre);
  const match = await addMatch(await product.signIn(), await centre.slot(), { guests: 1 });
  const path = `/bookings/${match.bookingId}`;
  await staff.post(`${path}/payments`, { amountCents: 4000, method: 'cash' });
  for (const displayName of ['Player One', 'Player Two']) {
    const player = await product.signIn({ displayName });
    await player.post(`/matches/${match.id}/join`, {});
    await staff.post(`${path}/payments`, { amountCents: 2000, method: 'card', payerId: player.id });
  }
  return { staff, path };
}

test('a cancelled booking is refunded to its booker, and then to each who paid by name', async ({
  openPhone,
  product,
}) => {
  const { staff, path } = await paidByName(product);
  await staff.post(`${path}/cancel`, { reason: 'Roof leak' });
  const app = await openPhone(staff);
  await app.tab('Centre');
  await app.tap('Review refunds');
  for (const [name, amount, method] of [
    ['Nobody by name', '€40.00', 'Cash'],
    ['Player One', '€20.00', 'Card'],
    ['Player Two', '€20.00', 'Card'],
  ]) {
    await app.tap(/^Refund: /);
    await expect(app.button(`Refund to: ${name}`)).toBeVisible();
    await expect(app.role('radio', method)).toBeChecked();
    await app.tap(`Refund ${amount}`);
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(app.heading('Nothing to refund')).toBeVisible();
});

test('a refund waits until it is known who paid, and how', async ({ openPhone, product }) => {
  const { staff, path } = await paidByName(product);
  await staff.post(`${path}/cancel`, { reason: 'Roof leak' });
  const app = await openPhone(staff);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await app.page.route('**/ledger', (route) => released.then(() => route.continue()));
  await app.tab('Centre');
  await app.tap('Review refunds');
  await app.tap(/^Refund: /);
  await expect(app.button(/^Refund €/)).toBeDisabled();
  release();
  await expect(app.button('Refund €40.00')).toBeEnabled();
  await expect(app.role('radio', 'Cash')).toBeChecked();
});

test('after a price is lowered, a player is proposed what they paid over their share', async ({
  openPhone,
  product,
}) => {
  const { staff, path } = await paidByName(product);
  await staff.patch(path, { priceCents: 6000 });
  const app = await openPhone(staff);
  await app.openDiary();
  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Refund');
  await expect(app.button('Refund €20.00')).toBeVisible();
  await app.pick('Refund to', 'Player Two');
  await expect(app.button('Refund €5.00')).toBeVisible();

  await staff.patch(path, { priceCents: 3000 });
  await app.pick('Refund to', 'Nobody by name');
  await expect(app.button('Refund €40.00')).toBeVisible();
});
