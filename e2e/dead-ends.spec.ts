import { addMatch, befriend, times } from '../server/test/support/client';
import { addHostedMatches } from '../server/test/support/mailboxes';
import { expect, test } from './support/fixtures';
import { setUp } from './support/scenes';

const picture = (app, name) => app.page.screenshot({ path: `test-results/screens/${name}.png` });

test('a 13th place is refused with what to do, and can be had after leaving one', async ({
  product,
  openPhone,
}) => {
  const { matches } = await addHostedMatches({ admin: product.admin, addUser: () => product.signIn() }, 13);
  const player = await product.signIn();
  for (const { id } of matches.slice(1)) await player.post(`/matches/${id}/join`, {});
  const app = await openPhone(player);
  await app.page.goto(`/matches/${matches[0].id}`);
  await app.tap('Join match');
  await expect(app.text(/at most 12 upcoming matches .* Leave one or stop waiting/)).toBeVisible();
  await picture(app, 'place-limit');
  await player.post(`/matches/${matches[1].id}/leave`);
  await app.tap('Join match');
  await expect(app.text('You are in')).toBeVisible();
  for (const { host, id } of matches) await host.post(`/matches/${id}/cancel`);
});

test('a suspended or removed friend is not offered an invite, from the match or from Friends', async ({
  product,
  openPhone,
}) => {
  const { centre, organiser, player: removed } = await setUp(product);
  const [suspended, welcome] = await times(2, () => product.signIn());
  for (const friend of [removed, suspended, welcome]) await befriend(organiser, friend);
  const [match] = await times(2, async (n) =>
    addMatch(organiser, await centre.slot(`${18 + n}:00`), { isPublic: false }),
  );
  await removed.post(`/matches/${match.id}/join`, { shareCode: match.shareCode });
  await organiser.delete(`/matches/${match.id}/players/${removed.id}`);
  await product.admin.post(`/users/${suspended.id}/suspend`, { reason: 'Abuse' });

  const app = await openPhone(organiser);
  await app.page.goto(`/matches/${match.id}`);
  await app.tap('Invite friends');
  await expect(app.text('Cannot be invited')).toHaveCount(2);
  await expect(app.page.getByRole('checkbox')).toHaveAccessibleName(welcome.displayName);
  await picture(app, 'uninvitable');

  await app.page.goto(`/u/${removed.id}`);
  await app.tap(/^Invite to next match/);
  await expect(app.role('radiogroup', 'Match').getByRole('radio')).toHaveAccessibleName(/19:00/);
  await app.page.goto(`/u/${suspended.id}`);
  await app.tap(/^Invite to next match/);
  await expect(app.text(/cannot be invited to the matches that you have coming up/)).toBeVisible();
  await expect(app.button('Send invite')).toHaveCount(0);
});

test('same again says that the limit of 3 is reached, and is offered once a booking goes', async ({
  product,
  openPhone,
}) => {
  const { centre, organiser } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot(), { isPublic: false });
  const others = await times(2, async (n) => organiser.post('/bookings', await centre.slot(`1${n}:00`)));
  const app = await openPhone(organiser);
  await app.page.goto(`/matches/${match.id}`);
  await app.tap(/^Same again/);
  await expect(app.text(/at most 3 upcoming bookings\. Play or cancel one/)).toBeVisible();
  await expect(app.button(/^Confirm booking/)).toHaveCount(0);
  await picture(app, 'same-again-at-limit');
  await organiser.post(`/bookings/${others[0].id}/cancel`, {});
  await expect(app.button(/^Confirm booking · /)).toBeEnabled();
});

test('the notification of a declined invite says so', async ({ product, openPhone }) => {
  const { centre, organiser, player } = await setUp(product);
  await befriend(organiser, player);
  const match = await addMatch(organiser, await centre.slot(), { isPublic: false });
  const invite = await organiser.post(`/matches/${match.id}/invites`, { userId: player.id });
  await player.post(`/invites/${invite.id}/decline`);
  const app = await openPhone(player);
  await app.tap(/^Notifications/);
  await app.tap(/invited you to a match/);
  await expect(app.text(/^You declined the invite to this match\./)).toBeVisible();
  await picture(app, 'dead-invite');
});

test('12 players on a pitch for 10 are told that leaving frees no place', async ({ product, openPhone }) => {
  const { centre, organiser, player } = await setUp(product);
  const setFormat = (format) => product.admin.patch(`/pitches/${centre.pitchId}`, { format });
  await setFormat('6v6');
  const { id, shareCode } = await addMatch(organiser, await centre.slot(), { isPublic: false, guests: 4 });
  await (await product.signIn()).post(`/matches/${id}/join`, { guestCount: 4, shareCode });
  await player.post(`/matches/${id}/join`, { guestCount: 1, shareCode });
  await setFormat('5v5');

  const app = await openPhone(player);
  await app.page.goto(`/matches/${id}`);
  const excess = app.text(/^This pitch is for 10\. .* nobody can join until fewer than 10 are in/);
  await expect(excess).toBeVisible();
  await picture(app, 'over-capacity');
  await app.tap('More');
  await app.tap(/^Leave/);
  await expect(app.text(/^This frees no place/)).toBeVisible();
  await app.tap('Stay in');
  await organiser.put(`/matches/${id}/guests`, { guestCount: 2 });
  await expect(excess).toHaveCount(0);
});
