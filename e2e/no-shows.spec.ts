import { entry, reserve } from './support/desk';
import { expect } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import { test as base } from './support/time-travel';

const test = base.extend({
  look: [{}, { option: true }],
  /** At the start of a caller's 18:00, on which €30 is paid. They play again at 20:00. */
  async desk({ openPhone, product, travelTo, look }, provide) {
    const centre = await product.addCentre();
    const staff = await product.staffOf(centre);
    const customer = { phone: '06 39 98 00 01' };
    const booking = await reserve(staff, centre, 'Caller 1', { customer });
    await reserve(staff, centre, 'Caller 1', { customer, localStart: '20:00' });
    await staff.post(`/bookings/${booking.id}/payments`, { amountCents: 3000, method: 'cash' });
    const app = await openPhone(staff, look);
    await travelTo(Date.parse(booking.startAt) + 60_000, app);
    await app.tab('Centre');
    const tile = (says) => entry(app, 'Pitch A', '18:00', `Caller 1, ${says}$`);
    await provide({ app, booking, tile, staff });
  },
});

test('a no-show and a waiver leave the payments alone, and each comes off', async ({ desk }) => {
  const { app, booking, staff, tile } = desk;
  for (const [says, step] of [
    ['€50 still due', 'No-show'],
    ['No-show, €50 still due', 'Waive'],
    ['No-show, €30 paid, rest waived', 'Undo no-show'],
    ['€30 paid, rest waived', 'Undo waiver'],
    ['€50 still due', 'Payments'],
  ]) {
    await tile(says).click();
    await app.tap(step);
  }
  await expect(app.role('list', 'History').getByRole('listitem')).toHaveText([
    /Cash payment/,
    /Marked as a no-show/,
    /€50.00 waived/,
    /No-show undone/,
    /Waiver undone/,
  ]);
  expect((await staff.get(`/bookings/${booking.id}/ledger`)).entries).toMatchObject([{ amountCents: 3000 }]);
});

for (const name of ['light', 'dark']) {
  test.describe(name, () => {
    test.use({ look: LOOKS[name] });

    test('a colleague’s no-show shows in the open sheet, and beside the next booking', async ({ desk }) => {
      const { app, booking, staff, tile } = desk;
      const see = inspector(app, name);
      await tile('€50 still due').click();
      await staff.put(`/bookings/${booking.id}/settlement`, { state: 'no_show' });
      await see('no-show-sheet', app.button('Undo no-show'));
      await expect(app.text(`Marked by ${staff.displayName}`)).toBeVisible();
      await app.tap('Close');
      await see('no-show-diary', entry(app, 'Pitch A', '20:00', 'Caller 1, Unpaid, 1 no-show'));
    });
  });
}
