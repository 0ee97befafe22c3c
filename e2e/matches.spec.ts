import { addMatch, newEmail, times } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import { rewriteReplies, setUp } from './support/scenes';

test('checks 5 and 6: a published search is found, and a join with guests reaches the organiser', async ({
  openPhone,
  product,
}) => {
  const { organiser, player } = await setUp(product);
  const [host, app] = await Promise.all([
    openPhone(organiser, { permissions: ['clipboard-read', 'clipboard-write'] }),
    openPhone(player),
  ]);
  await host.openSlot();
  await host.role('checkbox', 'Also create a match').click();
  await host.tap(/^Confirm booking/);
  for (const occupied of [2, 3, 4]) {
    await host.tap('One guest more');
    await expect(host.heading(`Players · ${occupied} of 10`)).toBeVisible();
  }
  await host.tap('Share link');
  await expect(host.text('Link copied')).toBeVisible();
  expect(await host.page.evaluate('navigator.clipboard.readText()')).toMatch(
    new RegExp(`^${product.url}/m/\\w{10}$`),
  );
  await host.tap('Publish search');
  await expect(host.button('Stop search')).toBeVisible();
  await host.tap('Back');
  await expect(host.button(/18:00/)).toHaveCount(1);

  await app.tab('Find');
  await app.tap(/6 places free.*€20.00 each now, €8.00 if full/);
  await app.tap('One guest more');
  await app.tap('One guest more');
  await app.tap('Join with 2 guests');
  await expect(app.heading('Players · 7 of 10')).toBeVisible();

  await host.button('Notifications, 1 unread').click({ timeout: 25_000 });
  await host.tap(new RegExp(`${player.displayName} joined with 2 guests.*New`));
  await expect(host.heading('Players · 7 of 10')).toBeVisible();
  await host.tap(`Remove ${player.displayName}`);
  await host.tap('Remove player');
  await expect(host.heading('Players · 4 of 10')).toBeVisible();
  await expect(app.text('The organiser removed you')).toBeVisible({ timeout: 25_000 });
  await host.tap('Back');
  await host.tap('Back');
  await expect(host.button('Notifications')).toBeVisible();
});

test('check 7: the last place has no room for a guest, takes a player, and ends the listing', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot(), { guests: 4 });
  await (await product.signIn()).post(`/matches/${match.id}/join`, { guestCount: 3 });
  const app = await openPhone(player);
  await app.tab('Find');
  await app.tap(/1 place free/);
  await app.tap('One guest more');
  await expect(app.text('Only 1 place is left.')).toBeVisible();
  await expect(app.button(/ with 1 guest$/)).toHaveText('Wait with 1 guest');
  await app.tap('One guest fewer');
  await app.tap('Join match');
  await expect(app.text(/^Full$/)).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('No open matches')).toBeVisible();

  await app.tab('Home');
  await app.tap(/Joined/);
  await app.tap('More');
  await app.tap('Leave match');
  await app.tap('Yes, leave');
  await expect(app.heading('No matches yet')).toBeVisible();
});

test('check 8: a private link survives sign-in, a restart and setup, and Back goes Home', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser } = await setUp(product);
  const { shareUrl } = await addMatch(organiser, await centre.slot(), { isPublic: false });
  const [app, email] = [await openPhone(), newEmail()];
  await app.page.goto(shareUrl);
  await expect(app.text('Sign in to open the match')).toBeVisible();
  await app.askForCode(email);
  await app.page.goto('/');
  await app.enterCode(email);
  await app.setUpProfile('李明');

  await app.tap('Join match');
  await expect(app.heading('Players · 2 of 10')).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('Hi, 李明')).toBeVisible();
  await expect(app.button(/18:00.*Joined/)).toBeVisible();
});

test('a signed-in player goes from the link to joined in 1 tap, and a dead link says why', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const [open, full, cancelled] = await times(3, async (hour) =>
    addMatch(organiser, await centre.slot(`1${hour}:00`), { isPublic: false, guests: 4 }),
  );
  await (
    await product.signIn()
  ).post(`/matches/${full.id}/join`, { guestCount: 4, shareCode: full.shareCode });
  await organiser.post(`/matches/${cancelled.id}/cancel`);
  const app = await openPhone(player);

  await app.page.goto(`${open.shareUrl}).`);
  await app.tap('Join match');
  await expect(app.text('You are in')).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('Coming up')).toBeVisible();

  await app.page.goto(full.shareUrl);
  await expect(app.text('This match is full.')).toBeVisible();
  await expect(app.button('Join waiting list')).toBeVisible();

  const reasons = [
    [cancelled.shareUrl, 'This match was cancelled.'],
    ['/m/aaaaaaaaaa', 'No match has this link.'],
    [`/matches/${full.id}`, 'This match is private.'],
  ];
  for (const [url, reason] of reasons) {
    await app.page.goto(url);
    await expect(app.text(reason)).toBeVisible();
    await app.tap('Find matches');
    await expect(app.heading('Find matches')).toBeVisible();
  }
});

test('a match is made from a booking, cancelled alone, then cancelled with its pitch', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser } = await setUp(product);
  await organiser.post('/bookings', await centre.slot());
  const app = await openPhone(organiser);
  for (const releasesPitch of [false, true]) {
    await app.tap(/Booked/);
    await app.tap('Create match');
    await app.role('radio', 'Beginner').click();
    await app.role('checkbox', 'Make match public').click();
    await app.tap('Create');
    await expect(app.button('Stop search')).toBeVisible();
    await app.tap('More');
    await app.tap('Cancel match');
    if (releasesPitch) await app.role('checkbox', 'Release the pitch too').click();
    await app.tap('Yes, cancel match');
    await expect(app.text('This match was cancelled.')).toBeVisible();
    await app.tap('Back');
  }
  await expect(app.heading('No matches yet')).toBeVisible();
});

test('Find matches shows the user’s level plus or minus one until it is cleared', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser } = await setUp(product);
  for (const [day, level] of ['beginner', 'intermediate', 'advanced'].entries())
    await addMatch(organiser, await centre.slot('18:00', 2 + day), { level });
  const app = await openPhone(await product.signIn({ level: 'beginner', favouriteCentreId: centre.id }));
  await app.tab('Find');
  await expect(app.button(/places free/)).toHaveText([/Beginner/, /Intermediate/]);
  await app.pick('Level', 'Any level');
  await expect(app.button(/places free/)).toHaveCount(3);
  await app.day(1 + 4).click();
  await expect(app.button(/places free/)).toHaveText([/Advanced/]);
});

test('a level is chosen when booking and changed later, and a new link keeps the players in', async ({
  openPhone,
  product,
}) => {
  const { organiser, player } = await setUp(product);
  const [host, app] = await Promise.all([
    openPhone(organiser),
    openPhone(player, { permissions: ['clipboard-read', 'clipboard-write'] }),
  ]);
  await host.openSlot();
  await host.role('checkbox', 'Also create a match').click();
  await host.role('radio', 'Advanced').click();
  await host.tap(/^Confirm booking/);
  await host.button('Share link').waitFor();
  const [{ level, shareUrl }] = (await organiser.get('/me/matches')).items;
  expect(level).toBe('advanced');
  await app.page.goto(shareUrl);
  await app.tap('Join match');
  await expect(app.text('You are in')).toBeVisible();

  await host.tap('More');
  await host.tap('Replace link');
  await host.tap('Yes, replace link');
  await host.tap('More');
  await host.tap('Change level');
  await host.role('radio', 'Beginner').click();
  await host.tap('Save level');
  await expect(app.text('Beginner')).toBeVisible();
  const [replaced] = (await organiser.get('/me/matches')).items;
  expect(replaced.shareUrl).not.toBe(shareUrl);
  await app.tap('More');
  await app.tap('Copy link');
  await expect(app.text('Link copied')).toBeVisible();
  expect(await app.page.evaluate('navigator.clipboard.readText()')).toBe(replaced.shareUrl);
});

test('a cancelled match says who cancelled it and why, and nothing of paying', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const [first, second] = await times(2, async (hour) =>
    addMatch(organiser, await centre.slot(`1${hour}:00`)),
  );
  for (const { id } of [first, second]) await player.post(`/matches/${id}/join`, {});
  await organiser.post(`/matches/${first.id}/cancel`);
  await product.admin.post(`/bookings/${second.bookingId}/cancel`, { reason: 'Roof leak' });
  const app = await openPhone(player);
  for (const [{ id }, cause] of [
    [first, 'The organiser called it off.'],
    [second, 'The centre cancelled it: Roof leak'],
  ]) {
    await app.page.goto(`/matches/${id}`);
    await expect(app.text(cause)).toBeVisible();
    await expect(app.text(/Public|The pitch costs|You owe|Money back/)).toHaveCount(0);
  }
});

test('joining warns of a match at the same hour, and "no room" goes when there is room', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const joined = await addMatch(organiser, await centre.slot('18:00', 3, 0));
  const other = await addMatch(organiser, await centre.slot('18:00', 3, 1), { guests: 4 });
  await player.post(`/matches/${joined.id}/join`, {});
  await (await product.signIn()).post(`/matches/${other.id}/join`, { guestCount: 3 });
  const app = await openPhone(player);
  await app.page.goto(`/matches/${other.id}`);
  await expect(app.text('You already have a match at this time: 18:00–19:00')).toBeVisible();
  await app.tap('One guest more');
  await expect(app.text('Only 1 place is left.')).toBeVisible();
  await organiser.put(`/matches/${other.id}/guests`, { guestCount: 0 });
  await expect(app.text('5 places free')).toBeVisible();
  await expect(app.text('Only 1 place is left.')).toHaveCount(0);
  await expect(app.button('Join with 1 guest')).toBeVisible();
});

test('Find drops a day that has passed from its filter', async ({ openPhone, product }) => {
  const { centre, organiser, player } = await setUp(product);
  await addMatch(organiser, await centre.slot());
  const app = await openPhone(player);
  await app.tab('Find');
  await app.day(1).click();
  await expect(app.heading('No open matches')).toBeVisible();
  await rewriteReplies(app, '**/api/matches?*', (text) => text.replace(/("dates":\[)"[\d-]+",/, '$1'));
  await app.pick('Level', 'Any level');
  await expect(app.role('radio', 'Any day')).toBeChecked();
  await expect(app.button(/places free/)).toHaveCount(1);
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
});
