import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { everyDay } from '../../src/types/rules/hours';
import { instantAt, openingDay, openingDayAt, sameClockWeeksLater } from '../time';
import { anyWeek, clockTime, wallClockOf } from './support/weeks';

const ODD_ZONES = [
  'Europe/Paris',
  'Australia/Lord_Howe',
  'America/Santiago',
  'America/Havana',
  'Pacific/Chatham',
  'America/Nuuk',
  'Antarctica/Troll',
];

const anyHours = fc.record({
  timezone: fc.oneof(fc.constantFrom(...ODD_ZONES), fc.constantFrom(...Intl.supportedValuesOf('timeZone'))),
  days: fc.oneof(anyWeek, fc.record({ openTime: clockTime, closeTime: clockTime }).map(everyDay)),
  slotMinutes: fc.constantFrom(30, 45, 60, 90, 240),
});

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
          if (previous) assert.equal(day.start, previous.end, 'opening days meet');
          previous = day;
          const own = hours.days[date.dayOfWeek - 1];
          if (!own) {
            assert.deepEqual([day.slots, day.open.end - day.open.start], [[], 0]);
            continue;
          }
          const opens = `${date} ${own.openTime}`;
          const closes = `${date.add({ days: own.closeTime <= own.openTime ? 1 : 0 })} ${own.closeTime}`;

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
    { seed: 20270328, numRuns: 600 },
  );
});

test('a night with a clock change has as many slots as it has real hours', () => {
  const hours = {
    timezone: 'Europe/Paris',
    days: everyDay({ openTime: '22:00', closeTime: '04:00' }),
    slotMinutes: 60,
  };
  const starts = (date) => openingDay(hours, date).slots.map(({ times }) => times.localStart);
  assert.deepEqual(starts('2027-03-27'), ['22:00', '23:00', '00:00', '01:00', '03:00']);
  assert.deepEqual(starts('2027-10-30'), ['22:00', '23:00', '00:00', '01:00', '02:00', '02:00', '03:00']);
});

test('a time that a clock change skips has no instant, and one that it repeats has the first', () => {
  const utc = (instant) => instant && new Date(instant).toISOString().slice(0, 16);
  assert.equal(instantAt('Europe/Paris', '2027-03-28', '02:30'), undefined);
  assert.equal(utc(instantAt('Europe/Paris', '2027-10-31', '02:30')), '2027-10-31T00:30');
  assert.equal(
    utc(sameClockWeeksLater('Europe/Paris', Date.parse('2027-03-23T18:00Z'), 1)),
    '2027-03-30T17:00',
  );
});
