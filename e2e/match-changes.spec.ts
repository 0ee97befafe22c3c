// A match's dialogs and money, while someone else changes it.
import { addMatch } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import { setUp } from './support/scenes';

const dialogOf = (app) => app.page.getByRole('dialog');

async function openAsOrganiser({ openPhone, product }) {
  const { centre, organiser, player } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot(), { isPublic: false });
  const path = `/matches/${match.id}`;
  const join = (user) => user.post(`${path}/join`, { shareCode: match.shareCode });
  await join(player);
  const app = await openPhone(organiser);
  await app.page.goto(match.shareUrl);
  return { app, organiser, player, match, path, join };
}

test('Remove player asks again once the player brings guests', async ({ openPhone, product }) => {
  const { app, organiser, player, path } = await openAsOrganiser({ openPhone, product });
  await app.tap(`Remove ${player.displayName}`);
  await expect(dialogOf(app)).toContainText('1 place');
  await player.put(`${path}/guests`, { guestCount: 2 });
  await app.tap('Remove player');
  const alert = app.page.getByRole('alert');
  await expect(alert).toContainText('now brings 2 guests');
  await expect(dialogOf(app)).toContainText('3 places');
  expect((await organiser.get(path)).occupied).toBe(4);
  const [notice, button] = [await alert.boundingBox(), await app.button('Remove player').boundingBox()];
  expect(button.y - notice.y - notice.height).toBeCloseTo(8, 0);

  await app.tap('Remove player');
  await expect(app.heading('Players · 1 of 10')).toBeVisible();
});

test('Hand over stops offering a player who has left', async ({ openPhone, product }) => {
  const { app, player, path, join } = await openAsOrganiser({ openPhone, product });
  const other = await product.signIn();
  await join(other);
  await expect(app.heading('Players · 3 of 10')).toBeVisible();
  await app.tap('More');
  await app.tap(/^Hand over/);
  await expect(app.role('radio', player.displayName)).toBeChecked();
  await player.post(`${path}/leave`);
  await app.tap('Yes, hand over');
  await expect(app.page.getByRole('alert')).toContainText('not in the match');
  await expect(app.role('radio', player.displayName)).toHaveCount(0);
  await app.role('radio', other.displayName).click();
  await app.tap('Yes, hand over');
  await expect(app.text(`${other.displayName} now organises this match.`)).toBeVisible();
});

test('the booker’s cancelled match follows refunds under no name', async ({ openPhone, product }) => {
  const { app, organiser, match } = await openAsOrganiser({ openPhone, product });
  const booking = `/bookings/${match.bookingId}`;
  const enter = (kind, amountCents) =>
    product.admin.post(`${booking}/${kind}`, { amountCents, method: 'cash' });
  await enter('payments', 5000);
  await organiser.post(`${booking}/cancel`, {});
  await expect(app.text('The centre owes you €50.00.')).toBeVisible();
  await enter('refunds', 2000);
  await expect(app.text('The centre owes you €30.00.')).toBeVisible();
  await enter('refunds', 3000);
  await expect(app.text(/The centre owes you/)).toHaveCount(0);
});
