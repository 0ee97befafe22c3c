import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { anyWeek, clockTime, wallClockOf } from './support/weeks';
import { startWorld } from './support/world';

const { admin, signIn, addCentre, setNow } = await startWorld();

const DAY_MINUTES = 24 * 60;
const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const lengthOf = (from, to) => (minutesOf(to) - minutesOf(from) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;

/** The rules by another road than the code under test: a table of every minute that a band prices. */
const minutesPricedBy = ({ weekdays, from, to, pitches = [0, 1] }) =>
  weekdays.flatMap((weekday) =>
    pitches.flatMap((pitch) =>
      Array.from(
        { length: lengthOf(from, to) },
        (_, n) => `${weekday} ${pitch} ${(minutesOf(from) + n) % DAY_MINUTES}`,
      ),
    ),
  );

function modelOf({ timezone, days, slotMinutes }, priceByMinute) {
  const wallClock = wallClockOf(timezone);
  function priceAt(pitch, instant) {
    const [date, time] = wallClock(instant).split(' ');
    const calendarDay = Temporal.PlainDate.from(date);
    const eve = calendarDay.subtract({ days: 1 }).dayOfWeek;
    const night = days[eve - 1];
    const isLate = night && night.closeTime <= night.openTime && time < night.closeTime;
    return priceByMinute.get(`${isLate ? eve : calendarDay.dayOfWeek} ${pitch} ${minutesOf(time)}`) ?? 8000;
  }
  return function priceOf(pitch, { startAt, endAt }) {
    const [start, length] = [Date.parse(startAt), (Date.parse(endAt) - Date.parse(startAt)) / 60_000];
    let total = 0;
    for (let minute = 0; minute < length; minute += slotMinutes)
      total += priceAt(pitch, start + minute * 60_000) * Math.min(slotMinutes, length - minute);
    return Math.ceil(total / slotMinutes);
  };
}

const anyCentre = fc
  .record({
    timezone: fc.constantFrom('Europe/Paris', 'America/New_York', 'Asia/Kolkata'),
    slotMinutes: fc.constantFrom(45, 60, 90),
    days: anyWeek,
  })
  .map((centre) => ({
    ...centre,
    days: centre.days.map((day) =>
      day && lengthOf(day.openTime, day.closeTime) >= centre.slotMinutes ? day : null,
    ),
  }));

const anyBand = fc.record({
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1, maxLength: 4 }),
  from: clockTime,
  to: clockTime,
  pricePerSlotCents: fc.integer({ min: 0, max: 20_000 }),
  pitches: fc.constantFrom(undefined, [0], [1]),
});

const anySeries = fc.record({
  daysAhead: fc.integer({ min: 1, max: 7 }),
  localStart: clockTime.map((time) => time.replace(':50', ':45')),
  minutes: fc.integer({ min: 1, max: 16 }).map((steps) => steps * 15),
  everyWeeks: fc.constantFrom(1, 2),
});

/** Offers the bands one by one. Each is taken unless one of its minutes has a price already, or none starts a slot. */
async function addBands(centre, { days, slotMinutes }, candidates) {
  const priceByMinute = new Map();
  const bands = [];
  for (const candidate of candidates) {
    const band = { ...candidate, pitchIds: candidate.pitches?.map((index) => centre.pitches[index].id) };
    const minutes = minutesPricedBy(candidate);
    const overlaps = minutes.some((minute) => priceByMinute.has(minute));
    const applies = minutes.some((minute) => {
      const [weekday, , time] = minute.split(' ').map(Number);
      const day = days[weekday - 1];
      const sinceOpening = day && (time - minutesOf(day.openTime) + DAY_MINUTES) % DAY_MINUTES;
      return (
        day &&
        sinceOpening % slotMinutes === 0 &&
        sinceOpening + slotMinutes <= lengthOf(day.openTime, day.closeTime)
      );
    });
    const outcome = await admin.outcome('PUT', `/centres/${centre.id}/prices`, { bands: [...bands, band] });
    assert.equal(outcome, overlaps || !applies ? '400 invalid_input' : 'ok');
    if (outcome !== 'ok') continue;
    bands.push(band);
    for (const minute of minutes) priceByMinute.set(minute, band.pricePerSlotCents);
  }
  return priceByMinute;
}

test('the price shown is the price booked, whatever the weekday hours, bands and series', async () => {
  // The bookable days hold New York's clock change, and a series runs on through that of Paris.
  setNow('2027-03-08T12:00:00Z');
  const seen = { bandedBookings: 0, regulars: 0 };

  async function check(hours, candidates, { daysAhead, everyWeeks, ...when }, pick) {
    const player = await signIn();
    const centre = await addCentre({ timezone: hours.timezone, slotMinutes: hours.slotMinutes });
    await admin.put(`/centres/${centre.id}/hours`, { days: hours.days });
    const priceOf = modelOf(hours, await addBands(centre, hours, candidates));
    const pitchIds = centre.pitches.map(({ id }) => id);
    const { dates } = await centre.schedule();

    const schedules = await Promise.all(dates.slice(3, 10).map((date) => centre.schedule(date, player)));
    const slots = schedules.flatMap(({ pitches }) =>
      pitches.flatMap(({ id, slots }) => slots.map((slot) => ({ ...slot, pitchId: id }))),
    );
    for (const slot of slots) assert.equal(slot.priceCents, priceOf(pitchIds.indexOf(slot.pitchId), slot));

    const banded = slots.filter(({ priceCents }) => priceCents !== 8000);
    const slot = banded[pick % banded.length] ?? slots[pick % slots.length];
    const booking =
      slot && (await player.post('/bookings', { pitchId: slot.pitchId, startAt: slot.startAt }));
    assert.equal(booking?.priceCents, slot?.priceCents);
    if (banded.length > 0) seen.bandedBookings++;

    // A series may not start at a time that does not exist, so none starts on 14 March.
    const series = { ...when, localDate: dates[daysAhead === 6 ? 13 : daysAhead] };
    const repeat = { everyWeeks, until: '2027-04-11' };
    const query = new URLSearchParams({ pitchIds, ...series, ...repeat });
    const quote = await admin.get(`/centres/${centre.id}/quote?${query}`);
    const { items } = await admin.post(`/centres/${centre.id}/reservations`, {
      pitchIds,
      ...series,
      repeat,
      customer: { name: 'Regular' },
      skipClashes: true,
    });
    const terms = (list) =>
      list
        .map(({ pitchId, startAt, endAt, priceCents }) => [pitchId, startAt, endAt, priceCents].join())
        .sort();
    assert.deepEqual(terms(items), terms(quote.items));
    for (const item of items) {
      assert.equal(wallClockOf(hours.timezone)(Date.parse(item.startAt)).slice(11), when.localStart);
      assert.equal(item.priceCents, priceOf(pitchIds.indexOf(item.pitchId), item));
    }
    seen.regulars += items.length;
    if (booking) await player.post(`/bookings/${booking.id}/cancel`, {});
  }

  await fc.assert(
    fc.asyncProperty(
      anyCentre,
      fc.array(anyBand, { minLength: 3, maxLength: 6 }),
      anySeries,
      fc.nat(),
      check,
    ),
    { seed: 20270316, numRuns: 25, endOnFailure: true },
  );
  assert.ok(seen.bandedBookings >= 15 && seen.regulars >= 100, JSON.stringify(seen));
});
