import { addMatch } from '../server/test/support/client';
import { startOneSignal } from '../server/test/support/onesignal';
import { expect } from './support/fixtures';
import { setUp } from './support/scenes';
import { testWith } from './support/services';

const test = testWith(startOneSignal);

test('check 6: a join with 2 guests makes 7, and the organiser gets a push and a notification', async ({
  openPhone,
  product,
  standIn: oneSignal,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot(), { guests: 3 });
  const [host, app] = await Promise.all([openPhone(organiser), openPhone(player)]);
  await app.tab('Find');
  await app.tap(/6 places free/);
  await app.tap('One guest more');
  await app.tap('One guest more');
  await app.tap('Join with 2 guests');
  await expect(app.heading('Players · 7 of 10')).toBeVisible();

  const me = await organiser.get('/me');
  const headline = `${player.displayName} joined with 2 guests`;
  await expect
    .poll(() => oneSignal.pushesTo(me))
    .toMatchObject([{ headings: { en: headline }, data: { type: 'player_joined', matchId: match.id } }]);
  await host.tap('Notifications, 1 unread');
  await expect(host.text(headline)).toBeVisible();
  // A browser has no push, so it is not offered there.
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});
