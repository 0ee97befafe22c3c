import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deskOf, moveBody, TUESDAY } from './support/desk';
import { startWorld } from './support/world';

const { admin, addCentre } = await startWorld();

const USUAL = { openTime: '09:00', closeTime: '23:00' };

async function openDesk() {
  const centre = await addCentre();
  const desk = deskOf(admin, centre);
  return {
    centre,
    desk,
    setTuesday: (hours) =>
      admin.put(`/centres/${centre.id}/hours`, { days: Array(7).fill(USUAL).with(1, hours) }),
    /** What each booking says of itself, which must be what the list says. */
    async clashesOf(...bookings) {
      const own = await Promise.all(bookings.map(desk.reread));
      assert.deepEqual(
        await desk.clashes(),
        own.filter(({ clash }) => clash),
      );
      return own.map(({ clash }) => clash);
    },
  };
}

test('a booking that overruns closing clashes while more of it is outside the hours than staff chose', async () => {
  const { desk, setTuesday, clashesOf } = await openDesk();
  const early = await desk.book({ localStart: '07:00' });
  const late = await desk.book({ localStart: '22:30' });
  assert.deepEqual(await clashesOf(early, late), [null, null]);
  await setTuesday(null);
  assert.deepEqual(await clashesOf(early, late), [null, 'outside_hours']);
  await setTuesday(USUAL);
  assert.deepEqual(await clashesOf(early, late), [null, null]);
  await setTuesday({ ...USUAL, closeTime: '22:45' });
  assert.deepEqual(await clashesOf(early, late), [null, 'outside_hours']);
  await admin.post(`/bookings/${late.id}/move`, moveBody(late, { localStart: '22:45' }));
  assert.deepEqual(await clashesOf(early, late), [null, null]);
});

test('a booking that a closure has grown over clashes, however far ahead', async () => {
  const { centre, desk, setTuesday, clashesOf } = await openDesk();
  const nights = [];
  for (const [date, localDate] of [
    [TUESDAY, '2027-01-13'],
    ['2027-11-02', '2027-11-03'],
  ]) {
    const closure = { fromDate: date, toDate: date, pitchIds: [centre.pitchId], reason: 'Repairs' };
    await admin.post(`/centres/${centre.id}/closures`, closure);
    nights.push(await desk.book({ localDate, localStart: '00:30' }));
  }
  const beside = await desk.book({
    localDate: '2027-01-13',
    localStart: '00:30',
    pitchIds: [centre.pitches[1].id],
  });
  await setTuesday({ ...USUAL, closeTime: '02:00' });
  assert.deepEqual(await clashesOf(...nights, beside), ['closure', 'closure', null]);
  await setTuesday(USUAL);
  assert.deepEqual(await clashesOf(...nights, beside), [null, null, null]);
});

test('the list and the booking look equally far ahead', async () => {
  const { desk, setTuesday, clashesOf } = await openDesk();
  const weeks = await desk.bookAll({ repeat: { everyWeeks: 1, until: '2027-03-09' } });
  await setTuesday(null);
  assert.deepEqual(await clashesOf(...weeks), [...Array(8).fill('outside_hours'), null]);
});
