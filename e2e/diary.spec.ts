import { readFile } from 'node:fs/promises';
import { addMatch } from '../server/test/support/client';
import { addDays } from '../src/types/rules/dates';
import { formatDate } from '../src/types/wording/phrases';
import { DESK_SIZE, entry, openDesk, tapFreeTime } from './support/desk';
import { test as base, expect } from './support/fixtures';

const test = base.extend({
  size: [{}, { option: true }],
  desk: async ({ openPhone, product, size }, provide) =>
    provide(await openDesk({ openPhone, product }, size, { pitchCount: 8 })),
});

for (const [name, size] of Object.entries({ 'at a desk': DESK_SIZE, 'on a phone': {} })) {
  test.describe(name, () => {
    test.use({ size });

    test('a caller is booked in 2 taps and a name, and a party at its real length', async ({ desk }) => {
      const { app, bookingsOn, centre, date } = desk;
      await tapFreeTime(app, 'Pitch B', '19:30');
      await expect(app.field('Name')).toBeFocused();
      await app.page.keyboard.type('Caller 1');
      await app.tap('Book · €80');
      await expect(entry(app, 'Pitch B', '19:00', 'Caller 1, Unpaid')).toBeVisible();

      await tapFreeTime(app, 'Pitch A', '14:00');
      await app.field('Name').fill('Party');
      await app.field('Start').fill('14h30');
      await app.pick('Length', '1 h 30 min');
      await expect(app.field(/^Price/)).toHaveValue('120.00');
      await app.field(/^Price/).fill('99,50');
      await app.tap('Book · €99.50');
      const [hour, party] = [entry(app, 'Pitch B', '19:00'), entry(app, 'Pitch A', '14:30', 'Party')];
      expect((await party.boundingBox()).height - (await hour.boundingBox()).height).toBe(30);
      expect(await bookingsOn()).toMatchObject([
        { customer: { name: 'Party' }, localEnd: '16:00', priceCents: 9950 },
        { customer: { name: 'Caller 1' }, localEnd: '20:00', priceCents: 8000 },
      ]);
      const { slots } = (await centre.schedule(date)).pitches[0];
      expect(slots.flatMap((slot) => (slot.state === 'taken' ? slot.localStart : []))).toEqual([
        '14:00',
        '15:00',
      ]);
    });

    test('a league night of 4 pitches for 10 weeks takes one form, which names its clash', async ({
      desk,
    }) => {
      const { app, bookingsOn, book, date } = desk;
      const fifth = addDays(date, 28);
      await book('Caller 1', { localDate: fifth, localStart: '19:30', pitch: 1 });
      await tapFreeTime(app, 'Pitch A', '19:00');
      await app.field('Name').fill('League');
      await app.tap('Repeat, pitches, note');
      for (const letter of 'BCD') await app.role('checkbox', `Pitch ${letter}`).click();
      await app.role('radio', 'Weekly').click();
      await expect(app.page.getByLabel('Until')).toHaveValue(addDays(date, 63));
      await expect(app.text(`${formatDate(fifth)}: Pitch B (booked)`)).toBeVisible();
      const refused = app.page.waitForResponse((response) => response.status() === 409);
      await app.tap('Make 39 bookings · €3,120');
      await refused;
      await expect(app.page.getByRole('alert')).toHaveText(/^Not free/);
      expect(await bookingsOn()).toEqual([]);
      await app.role('checkbox', 'Skip these').click();
      await app.tap(/^Make 39 bookings/);
      await expect(app.button(/19:00–20:00, League, Unpaid, Weekly/)).toHaveCount(4);
      expect((await bookingsOn(addDays(date, 63))).length).toBe(4);
      expect(await bookingsOn(addDays(date, 70))).toEqual([]);
    });

    test('a day is cashed up, and its totals agree with the report and the CSV', async ({
      desk,
      product,
    }) => {
      const { app, book, centre, date, staff, bookingsOn } = desk;
      const prices = [8000, 7990, 12000, 5000, 6500];
      for (const [index, priceCents] of prices.entries())
        await book(`Caller ${index}`, { localStart: `${10 + index}:00`, priceCents });
      const cancelled = await book('Caller 9', { pitch: 1 });
      await staff.post(`/bookings/${cancelled.id}/cancel`, { reason: 'Called off' });
      await (await product.signIn()).post('/bookings', await centre.slot('20:00'));

      await app.role('radio', 'Takings').click();
      await app.tap(/^Paid cash: Caller 0/);
      await expect(app.heading('Not paid · 5')).toBeVisible();
      await app.tap(/^Caller 1/);
      await app.tap('Paid card');
      await app.tap(/^Caller 2/);
      await app.tap('Waive');
      await app.tap(/^Caller 4/);
      await app.tap('Paid cash');
      await expect(app.heading('Not paid · 2')).toBeVisible();
      const expectAll = async (totals) => {
        for (const total of totals) await expect(app.role('group', total)).toBeVisible();
      };
      const booked = ['Booked: €474.90', 'Paid: €224.90', 'Waived: €120.00', 'Not paid: €130.00'];
      const collected = ['Collected: €224.90', 'Cash: €145.00', 'Card: €79.90'];
      // The money counts on the day that it was taken, and the bookings on their own.
      await expectAll([...booked, 'Collected: €0.00']);
      await app.day(7).click();
      await expectAll([...collected, 'Booked: €0.00']);
      expect((await bookingsOn())[0].settlement).toMatchObject({ state: 'cash', byName: staff.displayName });

      await app.tap('Report');
      await app.page.getByLabel('To', { exact: true }).fill(date);
      await app.page.getByLabel('From', { exact: true }).fill(addDays(date, -3));
      await expect(app.role('group', 'Bookings: 6')).toBeVisible();
      await expectAll([...booked, ...collected]);

      const download = app.page.waitForEvent('download');
      await app.tap('Export bookings as CSV');
      const csv = await readFile(await (await download).path(), 'utf8');
      const [header, ...rows] = csv
        .trim()
        .split('\r\n')
        .map((line) => line.replaceAll('"', '').split(','));
      const sum = (column) =>
        rows.reduce((all, row) => all + Math.round(100 * Number(row[header.indexOf(column)])), 0);
      expect([sum('Price'), sum('Collected')]).toEqual([47490, 22490]);
    });
  });
}

test.describe('with a mouse and a keyboard', () => {
  test.use({ size: DESK_SIZE });

  test('8 pitches are in view, any date can be picked, and keys alone book', async ({ desk }) => {
    const { app, bookingsOn, date } = desk;
    for (const pitch of ['Pitch A', 'Pitch H']) await expect(app.text(pitch)).toBeInViewport({ ratio: 1 });
    await expect(app.button('More pitches')).toHaveCount(0);
    await app.button(/^Pitch C, .*free$/).hover({ position: { x: 30, y: 130 } });
    await expect(app.text('+ 11:00')).toBeVisible();

    const far = addDays(date, 200);
    await app.page.getByLabel('Go to a date').fill(far);
    await expect(app.text(`${formatDate(far)} ${far.slice(0, 4)}`)).toBeVisible();
    await app.button(/^Pitch H, .*free$/).press('Enter');
    await expect(app.field('Name')).toBeFocused();
    await app.page.keyboard.type('Caller 1');
    // A sheet hears Escape once it has faded in, which is when it gets its role.
    await app.page.getByRole('dialog').waitFor();
    await app.page.keyboard.press('Escape');
    await app.tap('Keep editing');
    await app.field('Name').press('Enter');
    await expect(entry(app, 'Pitch H', '09:00', 'Caller 1')).toBeVisible();
    expect((await bookingsOn(far)).length).toBe(1);
  });
});

test('the line at now is drawn, and a night runs past midnight', async ({ openPhone, product }) => {
  const centre = await product.addCentre({ openTime: '06:00', closeTime: '06:00' });
  const staff = await product.staffOf(centre);
  const { dates } = await centre.schedule();
  const app = await openPhone(staff);
  await app.tab('Centre');
  await expect(app.role('img', 'Now')).toBeInViewport();

  await app.day(7 + 3).click();
  await expect(app.role('img', 'Now')).toHaveCount(0);
  await tapFreeTime(app, 'Pitch A', '25:00', '06:00');
  await expect(app.text(`in the night of ${formatDate(dates[3])}`)).toBeVisible();
  await app.field('Name').fill('Night shift');
  await app.tap(/^Book/);
  await expect(entry(app, 'Pitch A', '01:00', 'Night shift')).toBeVisible();

  await app.day(7 + 4).click();
  await app.tap('Search bookings');
  await app.field('Name, phone or email').fill('night');
  await app.tap(new RegExp(`^Night shift ${formatDate(dates[4])}`));
  await app.tap('Show in diary');
  await expect(app.day(7 + 3)).toBeChecked();
  await expect(entry(app, 'Pitch A', '01:00', 'Night shift')).toBeVisible();
});

test('a known customer is suggested, found however it is typed, and erased', async ({ desk }) => {
  const { app, book, bookingsOn } = desk;
  await book('Équipe Été', { customer: { phone: '06 12 34 56 78' }, note: 'Bibs' });
  await tapFreeTime(app, 'Pitch B', '10:00');
  await app.field('Name').fill('equi');
  await app.tap(/^Known customer: Équipe Été/);
  await expect(app.field('Phone')).toHaveValue('06 12 34 56 78');
  await app.tap(/^Book/);

  await app.role('radio', 'List').click();
  await expect(app.role('group', '18:00')).toContainText(/Équipe Été.*Pitch A.*06 12 34 56 78.*Bibs/s);
  await app.tap('Search bookings');
  for (const [typed, count] of [
    [' EQUIPE  ete', 2],
    ['nobody', 0],
    ['0612345678', 2],
  ]) {
    await app.field('Name, phone or email').fill(typed);
    await expect(app.button(/^Équipe Été/)).toHaveCount(count);
  }
  await app
    .button(/^Équipe Été/)
    .first()
    .click();
  await app.tap('Erase customer');
  await app.tap('Erase details');
  await expect(app.heading('No bookings found')).toBeVisible();
  expect(JSON.stringify(await bookingsOn())).not.toMatch(/Équipe|56 78|Bibs/);
  await expect.poll(app.storage).not.toContain('Équipe');
});

test('a move keeps the match and the price, and is refused onto a booking', async ({ desk, product }) => {
  const { app, book, centre } = desk;
  const player = await product.signIn();
  const match = await addMatch(player, await centre.slot());
  await book('Caller 1', { pitch: 1 });
  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Move');
  await app.pick('Pitch', 'Pitch B');
  await app.tap('Move booking');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await app.field('Start').fill('19');
  await app.tap('Move booking');
  await expect(entry(app, 'Pitch B', '19:00', player.displayName)).toBeVisible();
  expect(await player.get(`/matches/${match.id}`)).toMatchObject({
    localStart: '19:00',
    pitchName: 'Pitch B',
  });
});

test('a regular is warned of, extended past a clash, edited and cancelled from a date on', async ({
  desk,
}) => {
  const { app, book, bookingsOn, date, staff } = desk;
  const week = (weeks) => addDays(date, 7 * weeks);
  await book('Regulars', { repeat: { everyWeeks: 1, until: week(1) } });
  await book('Caller 1', { localDate: week(3) });
  await app.tap('Review regulars');
  await app.tap('Extend: Regulars');
  await app.page.getByLabel('Until').fill(week(6));
  await app.tap('Extend series');
  await expect(app.text(`Not free: ${formatDate(week(3))}: Pitch A`)).toBeVisible();
  await app.role('checkbox', 'Skip these').click();
  await app.tap('Extend series');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await expect(app.button('Review regulars')).toHaveCount(0);

  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Edit');
  await app.field('Note').fill('Bibs');
  await app.role('checkbox', 'This and following').click();
  await app.tap('Save');
  await expect(entry(app, 'Pitch A', '18:00', 'Regulars.*Bibs')).toBeVisible();
  expect(await bookingsOn(week(6))).toMatchObject([{ note: 'Bibs' }]);

  await app.tap('Go to a date');
  await app.page.getByLabel('Date', { exact: true }).fill(week(4));
  await app.tap('Show day');
  await expect(app.text(`${formatDate(week(4))} 20`)).toBeVisible();
  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Cancel booking');
  await app.role('radio', 'This and following').click();
  await app.field('Reason').fill('Season over');
  await app.tap('Cancel this and following');
  await expect(app.text('0 bookings')).toBeVisible();
  expect([(await bookingsOn(week(2))).length, (await bookingsOn(week(6))).length]).toEqual([1, 0]);

  await app.tap('Activity');
  await expect(app.text(`Cancelled by ${staff.displayName}: Season over`)).toBeVisible();
  await expect(app.text('this and 2 more')).toBeVisible();
});

test('a closure is drawn, and New booking books several pitches that are out of view', async ({ desk }) => {
  const { app, centre, staff, date, bookingsOn } = desk;
  const closure = { fromDate: date, toDate: date, reason: 'New turf', pitchIds: [centre.pitchId] };
  await staff.post(`/centres/${centre.id}/closures`, closure);
  await expect(app.role('group', 'Pitch A').getByRole('button')).toHaveText([/Closed New turf/]);
  await app.tap('New booking');
  await app.field('Name').fill('Tournament');
  await app.tap('Book');
  await expect(app.text('Choose a pitch.')).toBeVisible();
  for (const letter of 'DE') await app.role('checkbox', `Pitch ${letter}`).click();
  await app.field('Start').fill('8');
  await expect(app.text('outside the opening hours')).toBeVisible();
  await app.tap('Make 2 bookings · €160');
  await app.tap('More pitches');
  await entry(app, 'Pitch E', '08:00', 'Tournament').waitFor();
  await expect(app.role('group', 'Pitch E')).toBeInViewport();
  expect(await bookingsOn()).toMatchObject([{ clash: null }, { clash: null }]);
});

test('Activity says that a desk booking stands after its account was deleted', async ({ desk, product }) => {
  const { app, book } = desk;
  const player = await product.signIn();
  await book('Captain', { customer: { email: player.email } });
  await player.delete('/me');
  await app.tap('Activity');
  await expect(app.text('Still booked, but the account was deleted or suspended')).toBeVisible();
  await expect(app.button(/^Captain .*Unpaid/)).toHaveCount(2);
});
