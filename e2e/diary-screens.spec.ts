import { addDays } from '../src/types/rules/dates';
import { entry, reserve, tapFreeTime } from './support/desk';
import { test } from './support/fixtures';
import { DESK_LOOKS, inspector, LOOKS } from './support/looks';

for (const [look, options] of Object.entries({ ...LOOKS, ...DESK_LOOKS })) {
  test(`the diary’s screens pass the scan: ${look}`, async ({ openPhone, product }) => {
    const centre = await product.addCentre({ pitchCount: 8, name: 'Example Arena' });
    const staff = await product.staffOf(centre);
    const date = (await centre.schedule()).dates[3];
    const book = (name, fields) => reserve(staff, centre, name, fields);
    await book('Tuesday league', {
      pitchIds: centre.pitches.slice(4).map(({ id }) => id),
      localStart: '19:00',
      minutes: 120,
      repeat: { everyWeeks: 1, until: addDays(date, 7) },
    });
    const customer = { phone: '06 12 34 56 78', email: 'party@example.com' };
    await book('Birthday party of the under-tens', {
      localStart: '16:30',
      minutes: 90,
      customer,
      note: 'Cake at six',
    });
    await book('Warm-up', { localStart: '17:45', minutes: 15, pitch: 1 });
    for (const [index, state] of ['cash', 'card', 'waived', 'unpaid'].entries()) {
      const { id } = await book(`Caller ${index + 1}`, { pitch: index });
      await staff.put(`/bookings/${id}/settlement`, { state });
    }
    const { id } = await book('Caller 5', { localStart: '20:00' });
    await staff.post(`/bookings/${id}/cancel`, { reason: 'Not enough players' });
    await (await product.signIn()).post('/bookings', await centre.slot('19:00', 3, 1));
    const { pitchId, startAt } = await centre.slot('20:00', 3, 2);
    const endAt = new Date(Date.parse(startAt) + 7_200_000);
    await staff.post(`/pitches/${pitchId}/blocks`, { startAt, endAt, reason: 'Goal repair' });

    const app = await openPhone(staff, options);
    const see = inspector(app, look);
    await app.openDiary();
    await see('diary', entry(app, 'Pitch A', '16:30'));
    await tapFreeTime(app, 'Pitch A', '19:00', '19:00');
    await app.field('Name').fill('Call');
    await see('diary-book', app.button(/^Known customer/));
    await app.tap('Repeat, pitches, note');
    await app.role('checkbox', 'Pitch E').click();
    await app.role('radio', 'Weekly').click();
    await app.role('checkbox', 'Skip these').click();
    await see('diary-series', app.text('Not free'));
    await app.tap('Close');
    await app.tap('Discard');

    const steps = { Move: 'Move booking', Edit: 'Save', 'Cancel booking': 'Yes, cancel booking' };
    for (const [step, button] of Object.entries(steps)) {
      await entry(app, 'Pitch A', '16:30').click();
      if (step === 'Move') await see('diary-booking', app.button('Paid cash'));
      await app.tap(step);
      await see(`diary-${step.toLowerCase().replace(' ', '-')}`, app.button(button));
      await app.tap(/^(Close|Keep booking)$/);
    }
    await app.tap('Review regulars');
    await see('diary-ending', app.button(/^Extend: /));
    await app.tap(/^Extend: /);
    await see('diary-extend', app.button('Extend series'));
    await app.tap('Close');

    await app.role('radio', 'List').click();
    await see('diary-list', app.heading('16:30'));
    await app.role('radio', 'Takings').click();
    await see('diary-takings', app.button(/^Paid cash: /));
    await app.tap('Activity');
    await see('diary-feed', app.text('Not enough players'));
    await app.tap('Back');
    await app.tap('Search bookings');
    await app.field('Name, phone or email').fill('caller');
    await see('diary-search', app.button(/^Caller 1/));
  });
}
