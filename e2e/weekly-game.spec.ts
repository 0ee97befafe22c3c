import { addMatch, times } from '../server/test/support/client';
import { formatKickOff } from '../src/types/wording/phrases';
import { expect } from './support/fixtures';
import { loseAndRecover } from './support/lost-replies';
import { setUp } from './support/scenes';
import { test } from './support/time-travel';

const HOUR_MS = 3_600_000;

const join = (player, { id, shareCode }, party = {}) =>
  player.post(`/matches/${id}/join`, { shareCode, ...party });

/** A private match that the organiser and one other player fill with their guests. */
async function fullMatch(product) {
  const scene = await setUp(product);
  const match = await addMatch(scene.organiser, await scene.centre.slot(), { isPublic: false, guests: 4 });
  const member = await product.signIn();
  await join(member, match, { guestCount: 4 });
  return { ...scene, match, member };
}

test('an organiser runs two weeks: a refill untouched, who paid, and same again in 2 taps', async ({
  openPhone,
  product,
  travelTo,
}) => {
  const { organiser, player: reserve } = await setUp(product);
  const [regulars, secondReserve] = await Promise.all([times(7, () => product.signIn()), product.signIn()]);
  const [host, app] = await Promise.all([openPhone(organiser), openPhone(reserve)]);
  await host.openSlot('19:00');
  await host.role('checkbox', 'Also create a match').click();
  await host.tap(/^Confirm booking/);
  await host.button('Share link').waitFor();
  const [match] = (await organiser.get('/me/matches')).items;
  await expect(host.heading(formatKickOff(match))).toBeVisible();

  for (const regular of regulars) await join(regular, match);
  await expect(host.text('€10.00 each now, €8.00 if full')).toBeVisible();
  await regulars[0].put(`/matches/${match.id}/guests`, { guestCount: 2 });
  await expect(host.heading('Players · 10 of 10')).toBeVisible();

  await app.page.goto(match.shareUrl);
  await app.tap('Join waiting list');
  await expect(app.text('You are number 1 on the waiting list.')).toBeVisible();
  await expect(app.button(/^Chat/)).toHaveCount(0);
  await secondReserve.post(`/matches/${match.id}/waitlist`, { shareCode: match.shareCode });
  await expect(host.text('Full · 2 waiting')).toBeVisible();

  for (const leaver of regulars.slice(5)) await leaver.post(`/matches/${match.id}/leave`);
  await expect(host.text(/^Full$/)).toBeVisible();
  for (const { displayName } of [reserve, secondReserve])
    await expect(host.link(new RegExp(`^${displayName}`))).toBeVisible();
  await expect(app.text(/^You are in$/)).toBeVisible();

  await travelTo(Date.parse(match.endAt) + HOUR_MS, host, app);
  await host.tap(/^Past matches/);
  await host.tap(/0 of 7 paid · €72.00 to come/);
  await expect(host.text(/^Played$/)).toBeVisible();
  await host.role('checkbox', `${regulars[0].displayName} has paid €24.00`).click();
  await host.role('checkbox', `${reserve.displayName} has paid €8.00`).click();
  await expect(host.text('2 of 7 paid · €40.00 to come')).toBeVisible();
  await app.page.goto(match.shareUrl);
  await expect(app.text(/^Paid$/)).toBeVisible();
  await expect(app.text('€24.00')).toHaveCount(0);

  await host.tap('Same again');
  await host.tap('Confirm booking · €80.00');
  await expect(host.heading('Players · 1 of 10')).toBeVisible();
  const nextWeek = new Date(Date.parse(match.localDate) + 7 * 24 * HOUR_MS).toISOString().slice(0, 10);
  await expect(host.heading(formatKickOff({ ...match, localDate: nextWeek }))).toBeVisible();
  await expect(host.link(new RegExp(`^${regulars[1].displayName}`))).toBeVisible();
  await expect(host.text(/^No answer$/)).toHaveCount(7);

  await app.tap('Open next match');
  await app.tap('Accept invite');
  await expect(host.text('1 in · 6 no answer')).toBeVisible();
  await host.tap('Back');
  await expect(host.button('Open next match')).toBeVisible();
});

test('near kick-off a waiter is not put in, and takes the free place with a tap', async ({
  openPhone,
  product,
  travelTo,
}) => {
  const { match, member, player } = await fullMatch(product);
  await player.post(`/matches/${match.id}/waitlist`, { shareCode: match.shareCode, guestCount: 1 });
  const [app, leaving] = await Promise.all([openPhone(player), openPhone(member)]);
  await travelTo(Date.parse(match.startAt) - 2 * HOUR_MS, app, leaving);
  await app.tap(/18:00.*Waiting/);
  await expect(app.text('you are only told when 2 places are free')).toBeVisible();

  await leaving.tap(/18:00/);
  await leaving.tap('More');
  await leaving.tap('Leave match');
  await leaving.tap('Yes, leave');
  await expect(app.text('There is room for you now')).toBeVisible();
  await app.tap('Join with 1 guest');
  await expect(app.heading('Players · 7 of 10')).toBeVisible();
  await expect(app.text('waiting list')).toHaveCount(0);
});

test('a waiting party shrinks and keeps its position, then stops waiting', async ({ openPhone, product }) => {
  const { match, organiser, player } = await fullMatch(product);
  const app = await openPhone(player);
  await app.page.goto(match.shareUrl);
  await app.tap('One guest more');
  await app.tap('Wait with 1 guest');
  await expect(app.text('when 2 places are free')).toBeVisible();
  await (await product.signIn()).post(`/matches/${match.id}/waitlist`, { shareCode: match.shareCode });
  await organiser.post(`/matches/${match.id}/link`);

  await app.tap('One guest fewer');
  await app.tap('Wait alone');
  await expect(app.text(/number 1 on the waiting list.*when a place is free/)).toBeVisible();
  await app.tap('Stop waiting');
  await app.tap('Yes, stop waiting');
  await expect(app.heading(`Hi, ${player.displayName}`)).toBeVisible();
  expect((await organiser.get(`/matches/${match.id}`)).waitingCount).toBe(1);
  await expect.poll(app.storage).not.toContain(organiser.displayName);
});

test('same again offers another pitch for a taken one, and asks again at a new price', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot());
  const app = await openPhone(organiser);
  await app.page.goto(`/matches/${match.id}`);
  await app.tap(/^Same again/);
  await expect(app.button('Confirm booking · €80.00')).toBeVisible();
  await player.post('/bookings', await centre.slot('18:00', 10));
  await expect(app.text('Pitch A is not free then.')).toBeVisible();
  await expect(app.button('Confirm booking')).toBeDisabled();

  await app.role('radio', 'Pitch B · €80.00').click();
  await product.admin.patch(`/pitches/${centre.pitches[1].id}`, { pricePerSlotCents: 9500 });
  await app.tap('Confirm booking · €80.00');
  await expect(app.text('The price has changed to €95.00.')).toBeVisible();
  await app.tap('Confirm booking · €95.00');
  await expect(app.text('The pitch costs €95.00')).toBeVisible();
  expect((await organiser.get('/me/bookings')).items).toMatchObject([{}, { pitchName: 'Pitch B' }]);
});

test('same again uses a booking that the organiser holds, and says when no pitch is free', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser, player } = await setUp(product, { pitchCount: 1 });
  const match = await addMatch(organiser, await centre.slot());
  const slot = await centre.slot('18:00', 10);
  const taken = await player.post('/bookings', slot);
  const app = await openPhone(organiser);
  await app.page.goto(`/matches/${match.id}`);
  await app.tap(/^Same again/);
  await expect(app.text((await organiser.get(`/matches/${match.id}/again`)).problem)).toBeVisible();
  await expect(app.button(/^Confirm booking/)).toHaveCount(0);
  await app.tap('Not now');

  await player.post(`/bookings/${taken.id}/cancel`, {});
  const held = await organiser.post('/bookings', slot);
  await app.tap(/^Same again/);
  await app.tap('Use this booking');
  await expect(app.heading(formatKickOff(held))).toBeVisible();
  expect((await organiser.get('/me/matches')).items).toMatchObject([{}, { bookingId: held.id }]);
});

test('guests get names, and their host owes their shares', async ({ openPhone, product }) => {
  const { centre, organiser, player } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot(), { guests: 3 });
  await join(player, match, { guestCount: 2 });
  const app = await openPhone(player);
  await app.tap(/Joined/);
  await expect(app.text('€11.43 each now, €8.00 if full')).toBeVisible();
  await expect(app.text(/^€34.29$/)).toBeVisible();

  await app.page
    .getByRole('img', { name: '2 players, 5 guests, 3 free' })
    .locator('[tabindex="-1"]')
    .first()
    .click();
  await expect(app.heading(organiser.displayName)).toBeVisible();
  await app.tap('Back');

  await app.tap('Name your guests');
  await app.field('Guest 2').fill('x'.repeat(31));
  await app.tap('Save names');
  await expect(app.text('Use 1 to 30 characters.')).toBeVisible();
  await app.field('Guest 2').fill('  <b>Keeper</b> ');
  await app.tap('Save names');
  await expect(app.text('With <b>Keeper</b> and 1 more guest')).toBeVisible();
  await app.tap('Name your guests');
  await app.field('Guest 1').fill('');
  await app.tap('Save names');
  await expect(app.text('+2 guests')).toBeVisible();
});

test('a match and its booking each offer Add to calendar', async ({ openPhone, product }) => {
  const { centre, organiser } = await setUp(product);
  const { id, bookingId } = await addMatch(organiser, await centre.slot());
  const app = await openPhone(organiser);
  await app.page.goto(`/matches/${id}`);
  await app.tap('More');
  await app.tap('Add to calendar');
  await expect(app.button('Google Calendar')).toBeVisible();
  await app.page.goto(`/bookings/${bookingId}`);
  await app.tap('Add to calendar');
  await expect(app.button('Google Calendar')).toBeVisible();
});

test('a match is handed over, and its booking stays behind', async ({ openPhone, product }) => {
  const { centre, organiser, player } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot());
  for (const member of [await product.signIn(), player]) await join(member, match);
  const [host, app] = await Promise.all([openPhone(organiser), openPhone(player)]);
  await app.tap(/Joined/);
  await host.tap(/Your match/);
  await host.tap('More');
  await host.tap('Hand over');
  await host.role('radio', player.displayName).click();
  await host.tap('Yes, hand over');
  await expect(host.text(/^You are in$/)).toBeVisible();
  await host.tap('More');
  await host.tap('Your booking');
  await expect(host.button('Cancel booking')).toBeVisible();

  await expect(app.text(/^Your match$/)).toBeVisible();
  await expect(app.button(/^Remove /)).toHaveCount(1);
  await app.tap('More');
  await expect(app.button('Your booking')).toHaveCount(0);
  await app.tap('Cancel match');
  await expect(app.text('Whoever booked the pitch keeps it.')).toBeVisible();
  await expect(app.role('checkbox', 'Release the pitch too')).toHaveCount(0);
});

test('a lost request and a lost reply: tick who has paid', async ({ scene, travelTo }) => {
  await scene.socket.cut();
  await loseAndRecover(scene, async ({ app, product, user: { email, displayName }, other, openOwnMatch }) => {
    const { match } = await openOwnMatch();
    await join(other, match);
    await travelTo(match.endAt, app);
    await app.page.goto(`/matches/${match.id}`);
    const later = await product.signIn({ email, displayName });
    const times = async () => Number((await later.get(`/matches/${match.id}`)).players[1].isPaid);
    return { role: 'checkbox', button: /has paid/, shows: app.text('Everyone has paid'), times };
  });
});
