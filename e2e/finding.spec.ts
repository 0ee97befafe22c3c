import { addMatch, times } from '../server/test/support/client';
import { aPhoto } from '../server/test/support/photos';
import { formatDate } from '../src/types/wording/phrases';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import { setUp } from './support/scenes';

/** A quiet centre and two with a match, on a line of longitude that no other test uses. */
async function setUpTown(product, lng) {
  const [{ centre, organiser, player }, near, far] = await Promise.all([
    setUp(product, { lat: -40, lng }),
    product.addCentre({ lat: -40.02, lng }),
    product.addCentre({ lat: -40.2, lng }),
  ]);
  await organiser.put('/me/photo', aPhoto);
  await addMatch(organiser, await far.slot('10:00', 1));
  const match = await addMatch(organiser, await near.slot('19:00', 2), { guests: 2 });
  await times(3, async () => (await product.signIn()).post(`/matches/${match.id}/join`, {}));
  return { centre, near, far, organiser, player, match };
}

for (const [index, [look, options]] of Object.entries(LOOKS).entries()) {
  test(`a newcomer finds a match at the next centre, and Home then leads with it, ${look}`, async ({
    openPhone,
    product,
  }) => {
    const lng = 10 * index;
    const { centre, near, far, player } = await setUpTown(product, lng);
    const here = { geolocation: { latitude: -40.01, longitude: lng }, permissions: ['geolocation'] };
    const app = await openPhone(undefined, { ...options, ...here });
    const see = inspector(app, look);
    const cards = app.button(/places free/);
    async function seeNearestFirst() {
      await expect(cards.nth(0)).toContainText(new RegExp(`${near.name}.*2\\.2 km from ${centre.name}`));
      await expect(cards.nth(1)).toContainText(new RegExp(`${far.name}.*22 km from`));
    }
    await app.page.goto('/');
    await see('welcome', app.field('Email'));
    await app.signIn(player.email);
    await seeNearestFirst();
    await see('home-newcomer', app.heading('Open matches'));

    await app.tab('Centres');
    await see('centres-offers', app.text(/^Next free: (Today|Tonight|Tomorrow), \d\d:00$/));
    await expect(app.text('From €80').first()).toBeVisible();

    await app.tab('Find');
    await expect(app.button(`Centre: ${centre.name}`)).toBeVisible();
    await seeNearestFirst();
    await see('find-elsewhere', app.heading('No open matches'));
    await app.pick('Centre', 'All centres');
    await app.role('radio', formatDate((await far.schedule()).dates[1])).click();
    await see('find-all', app.heading('Tomorrow'));
    await app.tap(new RegExp(`^10:00.*${far.name}.* 21 km`));
    await app.tap('Join match');
    await expect(app.text('You are in')).toBeVisible();
    await app.tap('Back');
    await app.tab('Home');
    await see('home-next', app.button(/^Tomorrow, 10:00.*Joined/));
    await expect(app.heading('Open matches')).toHaveCount(0);
  });

  test(`the grid says a price once, marks dearer hours, and explains a closed day, ${look}`, async ({
    openPhone,
    product,
  }) => {
    const { centre, organiser, player } = await setUp(product, { pitchCount: 4 });
    const { dates } = await centre.schedule();
    const base = `/centres/${centre.id}`;
    const closedDay = (new Date(dates[2]).getUTCDay() + 6) % 7;
    const days = await times(7, (day) =>
      day === closedDay ? null : { openTime: '14:00', closeTime: '23:00' },
    );
    await product.admin.put(`${base}/hours`, { days });
    const evenings = { weekdays: [1, 2, 3, 4, 5, 6, 7], from: '18:00', to: '21:00', pricePerSlotCents: 9500 };
    await product.admin.put(`${base}/prices`, { bands: [evenings] });
    await product.admin.post(`${base}/closures`, { fromDate: dates[1], toDate: dates[1], reason: 'Holiday' });
    await organiser.post('/bookings', await centre.slot('19:00'));
    await player.post('/bookings', await centre.slot('17:00', 3, 1));
    const { startAt } = await centre.slot('15:00');
    const endAt = new Date(Date.parse(startAt) + 3_600_000).toISOString();
    await product.admin.post(`/pitches/${centre.pitchId}/blocks`, { startAt, endAt, reason: 'Repairs' });

    const app = await openPhone(player, options);
    const see = inspector(app, look);
    await app.tap(/^Your centre/);
    await app.day(3).click();
    await see('grid-bands', app.role('img', 'Pitch A, 15:00, Closed'));
    await expect(app.text('from €80')).toHaveCount(4);
    await expect(app.button('Pitch A, 14:00, free, €80')).toHaveText('+');
    await expect(app.button('Pitch A, 18:00, free, €95')).toHaveText('€95');
    await app.day(2).click();
    await expect(app.day(2)).toHaveAccessibleName(/, closed$/);
    await see('grid-closed', app.heading(/^Closed on \w+days$/));
    await app.day(1).click();
    await expect(app.heading('Closed on this day')).toBeVisible();
    await expect(app.text(/Holiday|Repairs/)).toHaveCount(0);
  });
}

test('Home shows a place on a waiting list, then the match, and leads to past matches', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const { id } = await addMatch(organiser, await centre.slot(), { guests: 4 });
  await (await product.signIn()).post(`/matches/${id}/join`, { guestCount: 4 });
  await player.post(`/matches/${id}/waitlist`, { guestCount: 0 });
  const app = await openPhone(player);
  await expect(app.button(/^18:00.*Waiting, no\. 1/)).toBeVisible();
  await organiser.put(`/matches/${id}/guests`, { guestCount: 3 });
  await expect(app.button(/18:00.*Joined/)).toBeVisible();
  await expect(app.heading('Waiting for a place')).toHaveCount(0);
  await app.tap(/^Past matches/);
  await expect(app.heading('Past matches')).toBeVisible();
});

test('today’s grid leaves out the hours that have passed', async ({ openPhone, product }) => {
  const { centre, player } = await setUp(product, { openTime: '00:00', closeTime: '00:00' });
  const app = await openPhone(player);
  await app.page.goto(`/centres/${centre.id}?date=${(await centre.schedule()).date}`);
  await expect(app.button(/^Pitch A, 23:00, free/).or(app.heading('No more slots today'))).toBeVisible();
  await expect(app.role('img', /Past$/)).toHaveCount(0);
});
