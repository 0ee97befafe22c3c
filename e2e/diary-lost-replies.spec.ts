// The desk's writes, over a network that loses first the request and then the reply.
import { addDays } from '../src/types/rules/dates';
import { entry, openDiary, reserve, tapFreeTime } from './support/desk';
import { expect } from './support/fixtures';
import { count, losingBoth, test } from './support/lost-replies';

/** Opens the diary on a caller's booking, and gives a count of the day's bookings that pass a test. */
async function withCaller(scene, weeks = 0) {
  const { product, centre, deskDay } = scene;
  const repeat = weeks ? { everyWeeks: 1, until: addDays((await deskDay()).date, 7 * weeks) } : undefined;
  await reserve(product.admin, centre, 'Caller 1', { repeat });
  await openDiary(scene);
  return (passes) => async () => count((await deskDay()).items, passes);
}

const WRITES = {
  async 'book a caller'(scene) {
    const { app, deskDay } = scene;
    await openDiary(scene);
    await tapFreeTime(app, 'Pitch A', '18:00');
    await app.field('Name').fill('Caller 1');
    const times = async () => count((await deskDay()).items);
    return { button: /^Book( ·|$)/, shows: entry(app, 'Pitch A', '18:00', 'Caller 1'), times };
  },

  async 'move a booking'(scene) {
    const { app } = scene;
    const where = await withCaller(scene);
    await entry(app, 'Pitch A', '18:00').click();
    await app.tap('Move');
    await app.field('Start').fill('19:00');
    const times = where(({ localStart }) => localStart === '19:00');
    return { button: 'Move booking', shows: entry(app, 'Pitch A', '19:00', 'Caller 1'), times };
  },

  async 'edit a booking'(scene) {
    const { app } = scene;
    const where = await withCaller(scene);
    await entry(app, 'Pitch A', '18:00').click();
    await app.tap('Edit');
    await app.field('Note').fill('Bibs');
    return { button: 'Save', shows: app.button(/Bibs/), times: where(({ note }) => note === 'Bibs') };
  },

  async 'settle a booking'(scene) {
    const { app } = scene;
    const where = await withCaller(scene);
    await entry(app, 'Pitch A', '18:00').click();
    const times = where(({ settlement }) => settlement.state === 'cash');
    return { button: 'Paid cash', shows: entry(app, 'Pitch A', '18:00', 'Caller 1, Paid$'), times };
  },

  async 'refund a booking that was made cheaper'(scene) {
    const { app, product, deskDay } = scene;
    const where = await withCaller(scene);
    const [{ id }] = (await deskDay()).items;
    await product.admin.put(`/bookings/${id}/settlement`, { state: 'cash' });
    await product.admin.patch(`/bookings/${id}`, { priceCents: 6000 });
    await entry(app, 'Pitch A', '18:00').click();
    await app.tap('Refund');
    await expect(app.role('radio', 'Cash')).toBeChecked();
    const times = where(({ paidCents }) => paidCents === 6000);
    return { button: 'Refund €20.00', shows: entry(app, 'Pitch A', '18:00', 'Caller 1, Paid$'), times };
  },

  async 'erase a customer'(scene) {
    const { app } = scene;
    const where = await withCaller(scene);
    await entry(app, 'Pitch A', '18:00').click();
    await app.tap('Erase customer');
    const times = where(({ customer }) => !customer.isErasable);
    return { button: 'Erase details', shows: entry(app, 'Pitch A', '18:00', 'Erased customer'), times };
  },

  async 'extend a series'(scene) {
    const { app } = scene;
    const where = await withCaller(scene, 1);
    await app.tap('Review regulars');
    await app.tap('Extend: Caller 1');
    const times = where(({ series, localDate }) => series.until > addDays(localDate, 7));
    return { button: 'Extend series', shows: app.text('Booked Caller 1: 10 bookings'), times };
  },

  async 'let a series end'(scene) {
    const { app, product, centre } = scene;
    await withCaller(scene, 1);
    await app.tap('Review regulars');
    const times = async () =>
      1 - count((await product.admin.get(`/centres/${centre.id}/ending-series`)).items);
    return {
      button: 'Let it end: Caller 1',
      shows: app.text(/Letting the series end \(Caller 1.*\) went through/),
      times,
    };
  },
};

for (const [name, arrange] of Object.entries(WRITES))
  test(`${name}: a lost request is not done, and a lost reply is done once`, losingBoth(arrange));
