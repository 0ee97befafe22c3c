import { figure } from './support/books';
import { reserve } from './support/desk';
import { test } from './support/fixtures';
import { DESK_LOOKS, inspector, LOOKS } from './support/looks';
import { bookLeague, enterAmount, leaveToRefund, view } from './support/till';

for (const [look, options] of Object.entries({ ...LOOKS, ...DESK_LOOKS })) {
  test(`the till’s screens pass the scan: ${look}`, async ({ openPhone, product }) => {
    const centre = await product.addCentre({ name: 'Example Arena', vatPercent: 20 });
    const staff = await product.staffOf(centre);
    const pay = ({ id }, amountCents, method) =>
      staff.post(`/bookings/${id}/payments`, { amountCents, method });
    const book = (name, localStart) => reserve(staff, centre, name, { daysAhead: 0, localStart });
    await pay(await book('Lunch team', '12:00'), 8000, 'cash');
    await pay(await book('Birthday party of the under-tens', '16:00'), 3000, 'card');
    await book('Caller 1', '19:00');
    await pay(await bookLeague(staff, centre, 20), 8000, 'transfer');
    const { id } = await leaveToRefund(staff, centre, 'Evening league', {
      customer: { phone: '06 12 34 56 78' },
    });
    await staff.post(`/bookings/${id}/refunds`, { amountCents: 3000, method: 'cash' });

    const app = await openPhone(staff, options);
    const see = inspector(app, look);
    await app.tab('Centre');
    await view(app, 'Takings');
    await see('till', app.button('Close the day'));
    const refund = app.button(/-€30.00/);
    for (const next of [app.button(/^Paid card: Caller 1/), refund]) await next.scrollIntoViewIfNeeded();
    await see('till-entries', refund);
    await app.tap('Close the day');
    await app.field('Float').fill('50');
    await app.field('Counted cash').fill('175');
    await see('till-close', app.text('€5.00 short'));
    await app.tap('Close and freeze');
    await see('till-closed', app.text('Closed by'));

    await app.tap('Review refunds');
    await see('till-to-refund', app.button(/^Refund: /));
    await app.tap(/^Evening league/);
    await app.tap('Customer');
    await see('customer', figure(app, /^Owes now/));
    await app.tap('Take a payment');
    await enterAmount(app, '1000', 'Transfer');
    await see('customer-payment', app.text('Goes to 13 bookings'));
  });
}
