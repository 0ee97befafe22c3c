import { readFile } from 'node:fs/promises';
import { countsOf, eventsOf } from '../server/test/support/alerts';
import { addMatch, befriend, times } from '../server/test/support/client';
import { expect } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import { losingBoth, test } from './support/lost-replies';
import { setUp } from './support/scenes';

/** A private match that a player has joined and left. */
async function withDropOut(organiser, leaver, slot) {
  const match = await addMatch(organiser, slot, { isPublic: false, guests: 4 });
  await leaver.post(`/matches/${match.id}/join`, { guestCount: 1, shareCode: match.shareCode });
  await leaver.post(`/matches/${match.id}/leave`);
  return match;
}

test('a drop-out’s notice publishes the search, and a player who can play then joins', async ({
  product,
  openPhone,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const [leaver, friend] = await times(2, () => product.signIn());
  await befriend(organiser, friend);
  const match = await withDropOut(organiser, leaver, await centre.slot('19:00'));
  const [organising, playing] = await Promise.all([openPhone(organiser), openPhone(player)]);

  await playing.tab('Settings');
  await playing.tap(/^I can play/);
  await playing.day(3).click();
  await playing.pick('From', '19:00');
  await playing.pick('Until', '20:00');
  await playing.tap('Tell me of a place');
  await expect(playing.button(/^Remove .*, 19:00–20:00$/)).toBeVisible();
  await playing.page.goto('/notifications');

  await organising.tap(/^Notifications/);
  await expect(organising.text('5 places free')).toBeVisible();
  await organising.tap('Publish search');
  await expect(organising.text('5 places free · Your search is published')).toBeVisible();
  await organising.tap('Invite');
  await expect(organising.text(friend.displayName)).toBeVisible();
  await organising.tap('Back');

  await playing.tap(/^A match has a place when you can play/);
  await playing.tap(/^Join/);
  await expect(organising.text('4 places free · Your search is published')).toBeVisible();
  await leaver.post(`/matches/${match.id}/join`, { guestCount: 3 });
  await expect(organising.button('Invite')).toHaveCount(0);
  expect(await countsOf([player, leaver], 'match_available')).toEqual([1, 0]);
});

test('a booking goes into a calendar as a file, or by Google’s address', async ({
  scene: { app, user, slot, centre, open },
}) => {
  const booking = await user.post('/bookings', slot);
  const start = booking.startAt.replace(/[-:]|\.000/g, '');
  await open(`/bookings/${booking.id}`);
  await app.tap('Add to calendar');
  const downloading = app.page.waitForEvent('download');
  await app.tap('Apple, Outlook or other');
  const file = await downloading;
  const [event] = eventsOf(await readFile(await file.path(), 'utf8'));
  expect([file.suggestedFilename(), event.DTSTART]).toEqual(['football.ics', start]);

  // Nothing is sent to Google.
  await app.page.evaluate('window.open = (url) => void (window.opened = url)');
  await app.tap('Add to calendar');
  await app.tap('Google Calendar');
  const { host, searchParams } = new URL(await app.page.evaluate('opened'));
  expect([host, searchParams.get('text'), searchParams.get('dates').split('/')[0]]).toEqual([
    'calendar.google.com',
    `Football: Pitch A, ${centre.name}`,
    start,
  ]);

  await app.tap('Add to calendar');
  await app.tap(/^Add all your games/);
  const { url } = await user.get('/me/calendar');
  await expect(app.text(url)).toBeVisible();
  await app.tap('Subscribe');
  expect(await app.page.evaluate('opened')).toBe(url.replace('http:', 'webcal:'));
  expect(await app.storage()).not.toContain(url);
});

const savedCount = async (user) => (await user.get('/me/availability')).items.length;

test(
  'a lost reply: saying when one can play',
  losingBoth(async ({ app, user, open }) => {
    await open('/can-play');
    await app.day(3).click();
    return { button: 'Tell me of a place', shows: app.button(/^Remove /), times: () => savedCount(user) };
  }),
);

test(
  'a lost reply: removing such a time',
  losingBoth(async ({ app, user, centre, open }) => {
    const { dates } = await centre.schedule();
    await times(2, (n) =>
      user.post('/me/availability', {
        localDate: dates[3],
        localStart: `${18 + n}:00`,
        localEnd: '22:00',
        centreIds: [centre.id],
      }),
    );
    await open('/can-play');
    return {
      button: /^Remove .*18:00/,
      shows: app.page.locator('body', { hasNotText: '18:00–22:00' }),
      times: async () => 2 - (await savedCount(user)),
    };
  }),
);

test(
  'a lost reply: replacing the calendar’s address',
  losingBoth(async ({ app, user, open }) => {
    const { url } = await user.get('/me/calendar');
    await open('/settings/calendar');
    await app.tap('Replace address');
    return {
      button: 'Replace',
      shows: app.text(/\.ics$/).filter({ hasNotText: url }),
      times: async () => Number((await user.get('/me/calendar')).url !== url),
    };
  }),
);

test(
  'a lost reply: publishing from a drop-out’s notice',
  losingBoth(async ({ app, user, other, slot, open }) => {
    const { id } = await withDropOut(user, other, slot);
    // Or marking them as read would be the write that is lost.
    await user.post('/notifications/read');
    await open('/notifications');
    return {
      button: 'Publish search',
      shows: app.text(/Your search is published/),
      times: async () => Number((await user.get(`/matches/${id}`)).searchPublished),
    };
  }),
);

for (const [look, options] of Object.entries(LOOKS)) {
  test(`the screens of alerts and the calendar, ${look}`, async ({ product, openPhone }) => {
    const { centre, organiser, player } = await setUp(product);
    const { dates } = await centre.schedule();
    const booking = await organiser.post('/bookings', await centre.slot('10:00'));
    const to = { pitchId: centre.pitches[1].id, localDate: dates[4], localStart: '11:30', minutes: 60 };
    await product.admin.post(`/bookings/${booking.id}/move`, to);
    await addMatch(player, await centre.slot('19:00', 2));
    await organiser.post('/me/availability', {
      localDate: dates[2],
      localStart: '18:00',
      localEnd: '22:00',
      centreIds: [centre.id],
    });
    await expect.poll(() => countsOf([organiser], 'match_available')).toEqual([1]);
    await withDropOut(organiser, player, await centre.slot());

    const app = await openPhone(organiser, options);
    const inspect = inspector(app, look);
    await app.page.goto('/notifications');
    await inspect('drop-out', app.button('Publish search'));
    await app.page.goto('/can-play');
    await inspect('can-play', app.button(/^Remove /));
    await app.page.goto(`/bookings/${booking.id}`);
    await app.tap('Add to calendar');
    await inspect('add-to-calendar', app.button('Google Calendar'));
    await app.tap(/^Add all your games/);
    await inspect('calendar', app.button('Subscribe'));
    await app.tap('Replace address');
    await inspect('calendar-replace', app.heading('Replace the address?'));
  });
}

test('a deletion says what becomes of a match that was handed over, for both players', async ({
  product,
  openPhone,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot());
  await player.post(`/matches/${match.id}/join`, {});
  await organiser.put(`/matches/${match.id}/organiser`, { userId: player.id });
  const [booker, heir] = await Promise.all([openPhone(organiser), openPhone(player)]);
  await heir.tap(/^Notifications/);
  await expect(heir.text('You are now the organiser')).toBeVisible();
  await heir.tap('Back');
  for (const app of [booker, heir]) {
    await app.tab('Settings');
    await app.tap('Delete my account and data');
  }
  await expect(booker.text(/^Your booking and match on .* are cancelled/)).toBeVisible();
  await expect(heir.text(/^Your match on .* passes to another player/)).toBeVisible();
});

test('a centre beyond the first few is added from a menu, and none at all cannot be saved', async ({
  scene,
}) => {
  const { app, product, user, centre, open } = scene;
  const far = await product.addCentre({ name: `Zone ${centre.name}` });
  await open('/can-play');
  await app.day(3).click();
  await app.role('checkbox', centre.name).click();
  await expect(app.button('Tell me of a place')).toBeDisabled();
  await app.pick('Another centre', far.name);
  await expect(app.role('checkbox', far.name)).toBeChecked();
  await app.pick('Until', '01:00');
  await app.tap('Tell me of a place');
  await expect(app.button(/^Remove .*, 18:00–01:00$/)).toBeVisible();
  expect((await user.get('/me/availability')).items).toMatchObject([{ centreIds: [far.id] }]);
});
