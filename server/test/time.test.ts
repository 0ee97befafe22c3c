import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { openingDay, openingDayAt } from '../time';

const ODD_ZONES = [
  'Europe/Paris',
  'Australia/Lord_Howe',
  'America/Santiago',
  'America/Havana',
  'Pacific/Chatham',
  'America/Nuuk',
  'Antarctica/Troll',
];

const clockTime = fc
  .tuple(
    fc.oneof(fc.integer({ min: 0, max: 3 }), fc.integer({ min: 0, max: 23 })),
    fc.constantFrom('00', '15', '30', '50'),
  )
  .map(([hour, minutes]) => `${String(hour).padStart(2, '0')}:${minutes}`);

const anyHours = fc.record({
  timezone: fc.oneof(fc.constantFrom(...ODD_ZONES), fc.constantFrom(...Intl.supportedValuesOf('timeZone'))),
  openTime: clockTime,
  closeTime: clockTime,
  slotMinutes: fc.constantFrom(30, 45, 60, 90, 240),
});

/** The centre's clock by another road than the code under test. */
function wallClockOf(timeZone) {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return (instant) => format.format(instant);
}

test('slots never overlap or leave the opening hours, whatever the zone, hours and date', () => {
  fc.assert(
    fc.property(
      anyHours,
      fc.integer({ min: 0, max: 1500 }),
      fc.boolean(),
      (hours, dayNumber, isAtClockChange) => {
        const someDay = Temporal.PlainDate.from('2027-01-01')
          .add({ days: dayNumber })
          .toZonedDateTime(hours.timezone);
        const middle = ((isAtClockChange && someDay.getTimeZoneTransition('next')) || someDay).toPlainDate();
        const wallClock = wallClockOf(hours.timezone);
        let previous;
        let lastEnd = -Infinity;

        for (const date of [-2, -1, 0, 1].map((days) => middle.add({ days }))) {
          const day = openingDay(hours, date.toString());
          const opens = `${date} ${hours.openTime}`;
          const closes = `${date.add({ days: hours.closeTime <= hours.openTime ? 1 : 0 })} ${hours.closeTime}`;
          if (previous) assert.equal(day.start, previous.end, 'opening days meet');
          previous = day;

          for (const { start, end, times } of day.slots) {
            assert.ok(start >= lastEnd, 'no overlap, within a day or between days');
            assert.equal(end - start, hours.slotMinutes * 60_000);
            assert.equal(`${times.localDate} ${times.localStart}`, wallClock(start));
            assert.ok(wallClock(end - 1) < closes, 'it ends by closing time');
            assert.equal(openingDayAt(hours, new Date(start)).date, day.date);
            lastEnd = end;
          }
          if (day.slots.length === 0) continue;
          const { start } = day.slots[0];
          assert.ok(
            wallClock(start) >= opens && wallClock(start - 1) < opens,
            'the first slot starts as the doors open',
          );
          assert.ok(day.open.end - lastEnd < hours.slotMinutes * 60_000, 'no whole slot is dropped');
        }
      },
    ),
    { seed: 20270328, numRuns: 400 },
  );
});

test('a night with a clock change has as many slots as it has real hours', () => {
  const hours = { timezone: 'Europe/Paris', openTime: '22:00', closeTime: '04:00', slotMinutes: 60 };
  const starts = (date) => openingDay(hours, date).slots.map(({ times }) => times.localStart);
  assert.deepEqual(starts('2027-03-27'), ['22:00', '23:00', '00:00', '01:00', '03:00']);
  assert.deepEqual(starts('2027-10-30'), ['22:00', '23:00', '00:00', '01:00', '02:00', '02:00', '03:00']);
});
