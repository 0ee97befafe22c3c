// What players and organisers are told about money, and the pictures of it.
import { addMatch, times } from '../server/test/support/client';
import { reserve } from './support/desk';
import { expect } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import { setUp } from './support/scenes';
import { test } from './support/time-travel';

const tick = (organiser, match, player) =>
  organiser.put(`/matches/${match.id}/players/${player.id}/paid`, { isPaid: true });
const pay = (product, bookingId, amountCents, payerId?) =>
  product.admin.post(`/bookings/${bookingId}/payments`, { amountCents, method: 'cash', payerId });
const refund = (product, bookingId, amountCents) =>
  product.admin.post(`/bookings/${bookingId}/refunds`, { amountCents, method: 'cash' });
const reserveFor = (product, centre, { displayName, email }, rest = {}) =>
  reserve(product.admin, centre, displayName, { customer: { email }, ...rest });

/** A full match at 8.00 a head: the organiser, five players alone, and a party of four. */
async function fullMatch(product, nameOf = (_index) => ({})) {
  const { centre, organiser, player } = await setUp(product);
  const [partyHost, ...others] = await times(5, (index) => product.signIn(nameOf(index)));
  const match = await addMatch(organiser, await centre.slot());
  const players = [player, ...others];
  for (const each of players) await each.post(`/matches/${match.id}/join`, {});
  await partyHost.post(`/matches/${match.id}/join`, { guestCount: 3 });
  return { centre, organiser, player, players, partyHost, match };
}

/** The player is ticked at 8.00. Both have the match open. */
async function withPaidPlayer(product, openPhone) {
  const scene = await fullMatch(product);
  await tick(scene.organiser, scene.match, scene.player);
  const [host, app] = await Promise.all([openPhone(scene.organiser), openPhone(scene.player)]);
  await host.tap(/Your match/);
  await app.tap(/Joined/);
  return { ...scene, host, app };
}

async function giveBack(host, amount, player) {
  await host.tap(`Give back ${amount} to ${player.displayName}`);
  await host.tap('Yes, I gave it back');
  await expect(host.button(/^(Give back|Yes, I gave)/)).toHaveCount(0);
}

test('six are ticked at 8.00 and a party of four leaves, so nobody is paid up', async ({
  openPhone,
  product,
}) => {
  const { organiser, player, players, partyHost, match } = await fullMatch(product);
  await tick(organiser, match, organiser);
  const [host, app] = await Promise.all([openPhone(organiser), openPhone(player)]);
  await app.tap(/Joined/);
  await expect(app.text(`You owe ${organiser.displayName} €8.00.`)).toBeVisible();
  await host.tap(/Your match/);
  await host.tap('More');
  await host.tap('Who has paid');
  const summary = host.page.getByRole('dialog').getByRole('status');
  await expect(summary).toHaveText('0 of 6 paid · €72.00 to come');
  for (const { displayName } of players) await host.role('checkbox', `${displayName} has paid €8.00`).click();
  await expect(summary).toHaveText('5 of 6 paid · €32.00 to come');
  await expect(app.text(/^Paid$/)).toBeVisible();

  await partyHost.post(`/matches/${match.id}/leave`);
  await expect(summary).toHaveText('0 of 5 paid · €26.70 to come');
  await expect(host.text('Paid €8.00, owes €5.34')).toHaveCount(5);
  await expect(host.page.getByRole('dialog').getByText('€13.30')).toBeVisible();
  await expect(app.text(`You have paid €8.00. You owe ${organiser.displayName} €5.34.`)).toBeVisible();
  await expect(app.text(/^Paid$/)).toHaveCount(0);

  for (const { displayName } of players)
    await host.role('checkbox', `${displayName} has paid €13.34`).click();
  await expect(summary).toHaveText('Everyone has paid');
  await host.role('checkbox', `${player.displayName} has paid €13.34`).click();
  await expect(summary).toHaveText('4 of 5 paid · €5.34 to come');
});

test('a share that falls after it was paid leaves the rest to give back', async ({ openPhone, product }) => {
  const { centre, organiser, player } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot());
  await player.post(`/matches/${match.id}/join`, {});
  await tick(organiser, match, player);
  await organiser.put(`/matches/${match.id}/guests`, { guestCount: 2 });
  const [host, app] = await Promise.all([openPhone(organiser), openPhone(player)]);
  await app.tap(new RegExp(`^${organiser.displayName} owes you €20.00`));
  await expect(app.text(`You have paid €40.00. ${organiser.displayName} owes you €20.00.`)).toBeVisible();

  await host.tap(/^You owe players €20.00/);
  await host.tap(/^Who has paid Everyone has paid · €20.00 to give back/);
  await giveBack(host, '€20.00', player);
  await expect(host.role('checkbox', `${player.displayName} has paid €20.00`)).toBeChecked();
  await expect(app.text('owes you')).toHaveCount(0);
  await expect(app.text(/^Paid$/)).toBeVisible();
});

test('a paid player leaves, and is owed until the organiser gives it back', async ({
  openPhone,
  product,
}) => {
  const { organiser, player, host, app } = await withPaidPlayer(product, openPhone);
  await host.tap(`Remove ${player.displayName}`);
  await expect(host.text('They have paid €8.00, which you are to give back.')).toBeVisible();
  await host.tap('Keep player');
  await host.tap('More');
  await host.tap('Hand over');
  await expect(host.text(/You hold €8.00.*pass it on\./)).toBeVisible();
  await host.tap('Keep organising');

  await app.tap('More');
  await app.tap('Leave match');
  await expect(
    app.text(`You have paid €8.00, which ${organiser.displayName} is to give back.`),
  ).toBeVisible();
  await app.tap('Yes, leave');
  await expect(app.text(`${organiser.displayName} owes you €8.00`)).toBeVisible();

  await host.tap(/^Who has paid.*€8.00 to give back/);
  await expect(host.text('No longer in the match')).toBeVisible();
  await giveBack(host, '€8.00', player);
  await expect(app.heading('Money back')).toHaveCount(0);
});

test('a cancelled match says what goes back, from the organiser and from the centre', async ({
  openPhone,
  product,
}) => {
  const { organiser, player, players, match, host, app } = await withPaidPlayer(product, openPhone);
  await pay(product, match.bookingId, 800, players[1].id);
  await expect(host.text('with €72.00 left to pay at the centre')).toBeVisible();
  await host.tap('More');
  await host.tap('Cancel match');
  await expect(host.text('You are to give them back €16.00.')).toBeVisible();
  await host.role('checkbox', 'Release the pitch too').click();
  await expect(host.text(/give them back €8.00.*€8.00 has been paid, and the centre is to/)).toBeVisible();
  await host.tap('Yes, cancel match');

  await expect(app.text(`${organiser.displayName} owes you €8.00.`)).toBeVisible();
  await expect(app.button(/^Give back/)).toHaveCount(0);
  await expect(host.text(/^€8.00 to give back$/)).toBeVisible();
  await expect(host.text('The centre owes you')).toHaveCount(0);
  await expect(host.text(/Everyone has paid|to come/)).toHaveCount(0);
  await giveBack(host, '€8.00', player);
  await expect(app.heading('Money back')).toHaveCount(0);

  const payer = await openPhone(players[1]);
  await payer.tap(/^The centre owes you €8.00/);
  await expect(payer.text('This match was cancelled.')).toBeVisible();
  await expect(payer.text('The centre owes you €8.00.')).toBeVisible();
});

test('a booking is paid in parts, cancelled and refunded, all seen live', async ({ openPhone, product }) => {
  const { centre, player } = await setUp(product);
  const { id } = await player.post('/bookings', await centre.slot());
  const app = await openPhone(player);
  await pay(product, id, 3000);
  await app.tap(/€80.00 · €50.00 left to pay/);
  await expect(app.text('€30.00 paid of €80.00')).toBeVisible();
  await pay(product, id, 5000);
  await expect(app.text(/^Paid$/)).toBeVisible();
  await expect(app.text(/Pay at the centre|Left to pay/)).toHaveCount(0);

  await app.tap('Cancel booking');
  await expect(app.text('€80.00 has been paid, and the centre is to refund it.')).toBeVisible();
  await app.tap('Yes, cancel booking');
  await expect(app.text(/^The centre owes you$/)).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/^The centre owes you €80.00/)).toBeVisible();
  await refund(product, id, 3000);
  await app.tap(/^The centre owes you €50.00/);
  await refund(product, id, 5000);
  await expect(app.text('Nothing to pay or to refund')).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('Money back')).toHaveCount(0);
});

test('a booking says what the centre waived, and what it kept as a fee', async ({ openPhone, product }) => {
  const { centre, player } = await setUp(product);
  const { id } = await player.post('/bookings', await centre.slot());
  await pay(product, id, 3000);
  await product.admin.put(`/bookings/${id}/settlement`, { state: 'waived' });
  const app = await openPhone(player);
  await app.tap(/€80.00 · Nothing to pay/);
  await expect(app.text('Waived by the centre')).toBeVisible();
  await expect(app.text(/^€50.00$/)).toBeVisible();

  await player.post(`/bookings/${id}/cancel`, {});
  await product.admin.post(`/bookings/${id}/keep`);
  await expect(app.text('Kept by the centre as a fee')).toBeVisible();
  await expect(app.text(/^€30.00$/)).toBeVisible();
});

test('nobody is said to have paid for a match that the centre waived', async ({ openPhone, product }) => {
  const { organiser, player, match } = await fullMatch(product);
  await product.admin.put(`/bookings/${match.bookingId}/settlement`, { state: 'waived' });
  const [host, app] = await Promise.all([openPhone(organiser), openPhone(player)]);
  await app.tap(/Joined/);
  await expect(app.text('the centre has waived €80.00')).toBeVisible();
  await expect(app.text('You owe nothing.')).toBeVisible();
  await expect(app.text(/^Paid$/)).toHaveCount(0);
  await host.tap(/Your match/);
  await host.tap('More');
  await host.tap('Who has paid');
  await expect(host.text('Nothing to collect')).toBeVisible();
});

test('a share is shown as it is charged after part of the price is waived', async ({
  openPhone,
  product,
}) => {
  const { organiser, player, match } = await fullMatch(product);
  await pay(product, match.bookingId, 4000);
  await product.admin.put(`/bookings/${match.bookingId}/settlement`, { state: 'waived' });
  await tick(organiser, match, player);
  const app = await openPhone(player);
  await app.tap(/Joined/);
  for (const text of [/^€4.00$/, /^Paid$/]) await expect(app.text(text)).toBeVisible();
});

test('a booker who paid and handed over is owed it, and owes it back once the centre is to refund them', async ({
  openPhone,
  product,
}) => {
  const { organiser: booker, player: heir, players, match } = await fullMatch(product);
  await pay(product, match.bookingId, 8000);
  await tick(booker, match, players[1]);
  const [app, host] = await Promise.all([openPhone(booker), openPhone(heir)]);
  await app.page.goto(`/bookings/${match.bookingId}`);
  await app.tap('Cancel booking');
  await expect(app.text('You are to give them back €8.00.')).toBeVisible();
  await app.page.goto(`/matches/${match.id}`);
  await booker.put(`/matches/${match.id}/organiser`, { userId: heir.id });
  await expect(app.text(`You have paid €80.00. ${heir.displayName} owes you €72.00.`)).toBeVisible();

  await host.tap(/^You owe players €72.00/);
  await host.tap(/^Who has paid/);
  await giveBack(host, '€72.00', booker);
  await host.tap('Done');
  await app.page.goto(`/bookings/${match.bookingId}`);
  await app.tap('Cancel booking');
  await expect(app.text(`You will owe ${heir.displayName} the €72.00`)).toBeVisible();
  await app.tap('Yes, cancel booking');
  await expect(host.text(/^This match was cancelled\.$/)).toBeVisible();
  await app.page.goto(`/matches/${match.id}`);
  await expect(app.text(`You owe ${heir.displayName} €72.00.`)).toBeVisible();
  await expect(app.text('The centre owes you €80.00.')).toBeVisible();
  await host.tap(`Get back €72.00 from ${booker.displayName}`);
  await host.tap('Yes, I have it');
  await expect(app.text(`You owe ${heir.displayName}`)).toHaveCount(0);
});

test('the delete dialog says first what is to refund, and that desk bookings stand', async ({
  openPhone,
  product,
}) => {
  const { centre, player, organiser: heir } = await setUp(product);
  const [paid, cancelled] = await times(2, async (hour) =>
    player.post('/bookings', await centre.slot(`1${hour}:00`)),
  );
  await pay(product, paid.id, 8000);
  await pay(product, cancelled.id, 2500);
  await player.post(`/bookings/${cancelled.id}/cancel`, {});
  const atDesk = await reserveFor(product, centre, player);
  await pay(product, atDesk.id, 4000);
  const match = await player.post(`/bookings/${atDesk.id}/match`, { isPublic: true });
  await heir.post(`/matches/${match.id}/join`, {});

  const app = await openPhone(player);
  await app.tab('Settings');
  await app.tap('Delete my account and data');
  const inOrder = [
    '10:00 at [^:]*: €80.00 has been paid, and the centre is to refund it',
    '11:00 at [^:]*: The centre owes you €25.00',
    'are erased at once',
    'Your booking on [^:]*10:00 at [^:]* is cancelled',
    'Your match on [^:]*18:00 at [^:]* passes to another player',
    'The desk made 1 booking for you, which this does not cancel',
    'The name and phone that the desk typed stay',
  ];
  await expect(app.page.getByRole('dialog')).toHaveText(new RegExp(inOrder.join('.*')));
  await expect(app.text('€40.00')).toHaveCount(0);
  await app.tap('Delete for good');

  await expect(app.button('Send code')).toBeVisible();
  const atTheDesk = ({ id }) => product.admin.get(`/bookings/${id}/reservation`);
  expect(await atTheDesk(paid)).toMatchObject({ dueCents: -8000 });
  expect(await atTheDesk(atDesk)).toMatchObject({ status: 'confirmed' });
  expect(await heir.get(`/matches/${match.id}`)).toMatchObject({ viewer: 'organiser' });
});

test('the delete dialog names once what a booker who handed over has paid', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser: booker, player: heir } = await setUp(product);
  const match = await addMatch(booker, await centre.slot());
  await heir.post(`/matches/${match.id}/join`, {});
  await booker.put(`/matches/${match.id}/organiser`, { userId: heir.id });
  await pay(product, match.bookingId, 3000, booker.id);
  await tick(heir, match, booker);

  const app = await openPhone(booker);
  await app.tab('Settings');
  await app.tap('Delete my account and data');
  await expect(app.text('€30.00 has been paid, and the centre is to refund it')).toBeVisible();
  await expect(app.text(`You have paid €10.00, which ${heir.displayName} is to give back`)).toBeVisible();
});

for (const [look, options] of Object.entries(LOOKS)) {
  test(`a player’s money passes axe and fits: ${look}`, async ({ openPhone, product, travelTo }) => {
    test.setTimeout(300_000);
    const { centre, organiser, player, players, partyHost, match } = await fullMatch(product, (index) => ({
      displayName: index % 2 ? `Sample Player With Long Name ${index}` : `Sample Player ${index}`,
    }));
    for (const each of players.slice(0, 3)) await tick(organiser, match, each);
    await pay(product, match.bookingId, 2000, players[3].id);
    for (const leaver of [partyHost, players[2]]) await leaver.post(`/matches/${match.id}/leave`);
    const calledOff = await addMatch(organiser, await centre.slot('20:00', 5));
    await players[2].post(`/matches/${calledOff.id}/join`, {});
    await tick(organiser, calledOff, players[2]);
    await pay(product, calledOff.bookingId, 8000);
    await organiser.post(`/bookings/${calledOff.bookingId}/cancel`, {});
    const deposit = await reserveFor(product, centre, organiser, { daysAhead: 6 });
    await pay(product, deposit.id, 3000);

    const phone = { ...options, deviceScaleFactor: 2 };
    const [host, app] = await Promise.all([openPhone(organiser, phone), openPhone(player, phone)]);
    const see = inspector(host, look);
    await host.button(/left to pay/).scrollIntoViewIfNeeded();
    await see('home-money-back', host.heading('Money back'));
    await host.tap(/left to pay/);
    await see('booking-part-paid', host.text(/^Left to pay$/));
    await host.page.goto(`/bookings/${calledOff.bookingId}`);
    await see('booking-to-refund', host.text('The centre owes you'));
    await host.page.goto(`/matches/${calledOff.id}`);
    await see('match-cancelled-money', host.button(/^Give back/));
    await host.tap(/^Give back/);
    await see('match-giving-back', host.button('Not yet'));
    await host.page.goto(`/matches/${match.id}`);
    await see('match-money-ahead', host.button(/^Who has paid/));
    await host.tap(/^Who has paid/);
    await see('match-shares', host.button(/^Give back/));
    await host.page.goto('/');
    await host.tab('Settings');
    await host.tap('Delete my account and data');
    await see('delete-with-money', host.text('Settle this first'));
    await app.tap(/Joined/);
    await inspector(app, look)('match-owing', app.text('You owe'));

    await travelTo(match.endAt, app);
    await app.page.goto('/past-matches');
    await inspector(app, look)('past-matches-owing', app.button(/Your share: €16.00.*You owe .* €8.00/));
  });
}
