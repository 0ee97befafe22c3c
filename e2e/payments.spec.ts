// Money on one booking, as the desk takes, corrects and refunds it.
import { addMatch } from '../server/test/support/client';
import { addDays } from '../src/types/rules/dates';
import { entry, openDesk } from './support/desk';
import { test as base, expect } from './support/fixtures';
import { DESK_LOOKS, inspector, LOOKS } from './support/looks';
import { lossyNetwork } from './support/lossy';
import { FINDING_OUT, NOT_DONE } from './support/lost-replies';
import { holdRequests, rewriteReplies } from './support/scenes';

const test = base.extend({
  look: [{}, { option: true }],
  async desk({ openPhone, product, look }, provide) {
    const desk = await openDesk({ openPhone, product }, look);
    const { app, staff } = desk;
    const tile = (says = '', time = '18:00') => entry(app, 'Pitch A', time, says && `[^,]*, ${says}$`);
    await provide({
      ...desk,
      tile,
      book: (fields) => desk.book('Caller 1', fields),
      pay: ({ id }, amountCents, method = 'cash', payerId = undefined) =>
        staff.post(`/bookings/${id}/payments`, { amountCents, method, payerId }),
      entriesOf: async ({ id }) =>
        (await staff.get(`/bookings/${id}/ledger`)).entries.map((it) => [it.amountCents, it.method]),
      async open(step, says = '', time = '18:00') {
        await tile(says, time).click();
        await app.tap(step);
      },
      async openCancelled(name) {
        await app.tap('Search bookings');
        await app.field('Name, phone or email').fill(name);
        await app.tap(new RegExp(`^${name}.*Cancelled`));
      },
    });
  },
});

const amountOf = (app) => app.field('Amount, in EUR');
const historyOf = (app) => app.role('list', 'History').getByRole('listitem');
const expectFigure = (app, figure) => expect(app.role('group', figure)).toBeVisible();

async function bookMatch(product, centre) {
  const organiser = await product.signIn({ displayName: 'Sample Organiser' });
  const player = await product.signIn({ displayName: 'Sample Player' });
  const match = await addMatch(organiser, await centre.slot(), { guests: 2 });
  await player.post(`/matches/${match.id}/join`, {});
  const [booking] = (await organiser.get('/me/bookings')).items;
  return { booking, player };
}

test('a deposit is typed as people write it, and one tap takes the rest', async ({ desk }) => {
  const { app, book, open, tile, staff, entriesOf } = desk;
  const booking = await book();
  await open('Payments');
  const refusals = {
    '': 'Enter an amount.',
    0: 'Enter an amount above 0.',
    '-5': 'An amount cannot be negative.',
    thirty: 'Enter an amount like 80 or 79.90.',
    81: 'Only €80.00 is due.',
  };
  for (const [typed, refusal] of Object.entries(refusals)) {
    await amountOf(app).fill(typed);
    await amountOf(app).press('Enter');
    await expect(app.page.getByRole('alert').filter({ hasText: refusal }).first()).toBeVisible();
  }
  await amountOf(app).fill(' €29,90 ');
  await app.role('radio', 'Transfer').click();
  await app.doubleTap('Take €29.90', app.button('Take €50.10'));
  await amountOf(app).press('Enter');
  await expect(historyOf(app)).toHaveText([new RegExp(`€29.90 · Transfer payment.*by ${staff.displayName}`)]);
  await app.page.keyboard.press('Escape');

  await open('Paid card', '€50.10 still due');
  await expect(tile('Paid')).toBeVisible();
  expect(await entriesOf(booking)).toEqual([
    [2990, 'transfer'],
    [5010, 'card'],
  ]);
});

test('one player pays their share, and gets it back by name', async ({ desk, product }) => {
  const { app, centre, staff, open, openCancelled } = desk;
  const { booking, player } = await bookMatch(product, centre);
  await open('Payments');
  await app.pick('Paid by', 'Sample Player');
  await app.role('radio', 'Card').click();
  await app.tap('Take €20.00');
  await expect(historyOf(app)).toHaveText([/Card payment.*From Sample Player/]);
  await expect(app.button('Paid by: Nobody by name')).toBeVisible();
  await app.tap('Take €60.00');
  await expectFigure(app, 'Due: €0.00');
  await app.tap('Close');

  await staff.post(`/bookings/${booking.id}/cancel`, { reason: 'Roof leak' });
  await openCancelled('Sample Organiser');
  await app.tap('Refund');
  await expect(app.text('€80.00 was paid (€20.00 card, €60.00 cash).')).toBeVisible();
  await app.pick('Refund to', 'Sample Player');
  await app.tap('Refund €20.00');
  await expect(app.button(/^Sample Organiser.*€60 to refund/)).toBeVisible();
  const { entries } = await staff.get(`/bookings/${booking.id}/ledger`);
  expect(entries.at(-1)).toMatchObject({ amountCents: -2000, method: 'card', payerId: player.id });
});

test('a wrong method is changed, and a mistaken payment is undone after a question', async ({ desk }) => {
  const { app, book, pay, open, tile, entriesOf } = desk;
  const booking = await book();
  await pay(booking, 8000);
  await open('Payments', 'Paid');
  await app.tap('Change to card');
  await app.tap('Undo: €80.00 · Card payment');
  await app.tap('Leave it');
  expect(await entriesOf(booking)).toHaveLength(3);
  await app.tap('Undo: €80.00 · Card payment');
  await app.tap('Undo payment');
  await expect(historyOf(app)).toHaveText([
    /^€80.00 · Cash payment · Undone/,
    /^-€80.00 · Cash correction/,
    /^€80.00 · Card payment · Undone/,
    /^-€80.00 · Card correction/,
  ]);
  await expect(app.button(/^Undo/)).toHaveCount(0);
  await app.tap('Close');
  await expect(tile('Unpaid')).toBeVisible();
});

test('a tap that a colleague’s payment overtakes is refused, and changes nothing', async ({ desk }) => {
  const { app, book, pay, open, entriesOf } = desk;
  const booking = await book();
  const release = await holdRequests(app, '**/payments');
  await open('Paid cash');
  await pay(booking, 8000, 'card');
  release();
  await expect(app.text('Nothing is due.')).toBeVisible();
  await expectFigure(app, 'Due: €0.00');
  expect(await entriesOf(booking)).toEqual([[8000, 'card']]);
});

test('a part whose request is lost is not taken, and one whose reply is lost is taken once', async ({
  desk,
}) => {
  const { app, book, open, entriesOf } = desk;
  const booking = await book();
  await open('Payments');
  await amountOf(app).fill('30');
  const network = await lossyNetwork(app.page);
  network.loseNext('request');
  await app.tap('Take €30.00');
  await expect(app.text(FINDING_OUT).first()).toBeVisible();
  network.mend();
  await expect(app.text(NOT_DONE).first()).toBeVisible();
  expect(await entriesOf(booking)).toEqual([]);

  network.loseNext('reply');
  await app.tap('Take €30.00');
  await expect(app.text(FINDING_OUT).first()).toBeVisible();
  await expect(app.button(/^Take/)).toBeDisabled();
  network.mend();
  await expect(app.button('Take €50.00')).toBeEnabled();
  expect([network.writes.length, await entriesOf(booking)]).toEqual([2, [[3000, 'cash']]]);

  await app.page.context().setOffline(true);
  for (const button of [/^Take/, /^Undo/, 'Receipt', 'Refund'])
    await expect(app.button(button)).toBeDisabled();
});

test('cancelling says what was paid, of which a part is refunded and the rest kept', async ({ desk }) => {
  const { app, book, pay, open, openCancelled, centre, staff } = desk;
  const date = (await centre.schedule()).dates[3];
  const booking = await book({ repeat: { everyWeeks: 1, until: addDays(date, 7) } });
  const { items } = await staff.get(`/centres/${centre.id}/reservations?date=${addDays(date, 7)}`);
  await pay(booking, 8000, 'card');
  await pay(items[0], 2500);
  await open('Cancel booking');
  await app.role('radio', 'This and following').click();
  await expect(app.text('€105.00 was paid. It goes under To refund')).toBeVisible();
  await app.role('radio', 'Only this one').click();
  await expect(app.text('€80.00 was paid. It goes under To refund')).toBeVisible();
  await app.field('Reason').fill('Called off');
  await app.tap('Yes, cancel booking');

  await openCancelled('Caller 1');
  await expectFigure(app, 'To refund: €80.00');
  await app.tap('Refund');
  await expect(app.role('radio', 'Card')).toBeChecked();
  await amountOf(app).fill('30');
  await app.tap('Refund €30.00');
  await app.tap(/€50 to refund/);
  await app.tap('Keep');
  await expect(app.heading('Keep €50.00 as a fee?')).toBeVisible();
  await app.tap('Keep as fee');
  await app.tap(/Cancelled.*€50 fee kept/);
  await expectFigure(app, 'Fee: €50.00');
  await expectFigure(app, 'Due: €0.00');
});

test('a paid booking from the app is repriced, and its history says by whom', async ({ desk, product }) => {
  const { app, centre, staff, pay, open } = desk;
  await pay(await (await product.signIn()).post('/bookings', await centre.slot()), 8000);
  await open('Edit', 'Paid');
  await app.field(/^Price/).fill('95');
  await expect(app.text('€15.00 will be due.')).toBeVisible();
  await app.field(/^Price/).fill('60');
  await expect(app.text('€20.00 will be to refund.')).toBeVisible();
  await app.tap('Save');
  await open('Payments', '€20 to refund');
  await expect(historyOf(app).last()).toHaveText(
    new RegExp(`Price changed from €80.00 to €60.00.*by ${staff.displayName}`),
  );
});

test('a new length proposes a price, which never replaces a typed one', async ({ desk }) => {
  const { app, book, pay, open, tile } = desk;
  const price = app.field(/^Price/);
  await pay(await book({ priceCents: 7000 }), 7000);
  await open('Move', 'Paid');
  await app.pick('Length', '1 h 30 min');
  await expect(price).toHaveValue('105.00');
  await app.pick('Length', '1 h');
  await expect(price).toHaveValue('70.00');
  await app.pick('Length', '2 h');
  await expect(app.text('€70.00 will be due.')).toBeVisible();
  await app.tap('Move booking');

  await open('Move', '€70 still due');
  await price.fill('100');
  const quoted = app.page.waitForResponse(/\/quote\?/);
  await app.pick('Length', '1 h 30 min');
  await quoted;
  await app.tap('Move booking');
  await expect(tile('€30 still due')).toHaveAccessibleName(/18:00–19:30/);

  await rewriteReplies(app, /\/quote\?/, (text) => text.replace('EUR', 'GBP'));
  await open('Move');
  const quotedInPounds = app.page.waitForResponse(/\/quote\?/);
  await app.pick('Length', '1 h');
  await quotedInPounds;
  await expect(price).toHaveValue('66.67');
  await app.tap('Move booking');
  await expect(tile('€3.33 to refund')).toHaveAccessibleName(/18:00–19:00/);
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('the receipt is printed by itself, under the site’s policy', async ({ desk }) => {
  const { app, book, pay, open } = desk;
  await pay(await book(), 7990);
  // The frame's own `beforeprint` shows that the browser took the call, and for which page.
  await app.page.evaluate(`document.addEventListener('load', ({ target }) => {
    target.contentWindow?.addEventListener('beforeprint', () => {
      const { body, styleSheets } = target.contentDocument;
      window.printed = { text: body.textContent, isStyled: styleSheets[0].cssRules.length > 0 };
    });
  }, true)`);
  await open('Payments');
  await app.tap('Receipt');
  await expect
    .poll(() => app.page.evaluate('window.printed'))
    .toEqual({ text: expect.stringMatching(/Caller 1[^]*79\.90/), isStyled: true });
});

test('the sheet leads to the customer’s page, unless they were erased', async ({ desk }) => {
  const { app, book, open, tile, staff } = desk;
  const { customer } = await book();
  await open('Customer');
  await expect(app.heading('Caller 1')).toBeVisible();
  await expect(app.page).toHaveURL(new RegExp(customer.id));
  await app.tap('Back');
  await tile().click();
  await expect(app.button('Customer')).toBeVisible();
  await staff.delete(`/customers/${customer.id}`);
  await expect(app.heading('Erased customer')).toBeVisible();
  await expect(app.button('Customer')).toHaveCount(0);
});

for (const [name, look] of Object.entries({ ...LOOKS, ...DESK_LOOKS })) {
  test.describe(name, () => {
    test.use({ look });

    test('the sheets of a booking’s money pass the scan', async ({ desk, product }) => {
      const { app, centre, staff, book, pay, open, openCancelled, tile } = desk;
      const see = inspector(app, name);
      const { booking, player } = await bookMatch(product, centre);
      await pay(booking, 2000, 'card', player.id);
      await staff.patch(`/bookings/${booking.id}`, { priceCents: 124_000 });
      await pay(await book({ localStart: '19:00' }), 3000);
      const paid = await book({ localStart: '20:00', customer: { phone: '06 12 34 56 78' } });
      await pay(paid, 8000);

      await tile('Paid.*', '20:00').scrollIntoViewIfNeeded();
      await see('money-diary', tile('Paid.*', '20:00'));
      await tile().click();
      await see('money-booking', app.button('Paid cash'));
      await app.tap('Payments');
      await see('money-payments', historyOf(app));
      await app.tap(/^Undo: /);
      await app.button('Undo payment').scrollIntoViewIfNeeded();
      await see('money-undo', app.button('Undo payment'));
      await app.tap('Close');
      await open('Payments', '', '20:00');
      await see('money-paid', app.button('Change to card'));
      await app.tap('Close');
      await open('Move', '', '20:00');
      await app.pick('Length', '2 h');
      await see('money-move', app.text('€80.00 will be due.'));
      await app.tap('Close');
      await open('Cancel booking', '', '20:00');
      await app.field('Reason').fill('Called off');
      await see('money-cancel', app.text('€80.00 was paid'));
      await app.tap('Yes, cancel booking');
      await app.role('radio', 'List').click();
      await see('money-list', app.text('€50 still due'));
      await openCancelled('Caller 1');
      await see('money-cancelled', app.button('Keep'));
      await app.tap('Refund');
      await see('money-refund', app.button('Refund €80.00'));
    });
  });
}
