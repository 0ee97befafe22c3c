import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nameKickOff } from '../../src/types/wording/phrases';
import { timesOf } from '../time';

for (const [zone, now, startAt, expected] of [
  ['Europe/Paris', '2027-01-11T09:00Z', '2027-01-11T18:00Z', 'Tonight, 19:00'],
  ['Europe/Paris', '2027-01-11T09:00Z', '2027-01-11T11:00Z', 'Today, 12:00'],
  ['Europe/Paris', '2027-01-11T20:00Z', '2027-01-11T23:30Z', 'Tonight, 00:30'],
  ['Europe/Paris', '2027-01-11T23:10Z', '2027-01-11T23:30Z', 'Tonight, 00:30'],
  ['Europe/Paris', '2027-01-11T23:10Z', '2027-01-12T23:30Z', 'Tomorrow, 00:30'],
  ['Europe/Paris', '2027-01-11T22:59Z', '2027-01-12T18:00Z', 'Tomorrow, 19:00'],
  ['Europe/Paris', '2027-01-11T23:00Z', '2027-01-12T18:00Z', 'Tonight, 19:00'],
  ['Europe/Paris', '2027-01-11T09:00Z', '2027-01-13T18:00Z', 'Wed 13 Jan, 19:00'],
  ['America/Los_Angeles', '2027-01-11T20:00Z', '2027-01-12T03:00Z', 'Tonight, 19:00'],
  ['Pacific/Auckland', '2027-01-11T20:00Z', '2027-01-13T06:00Z', 'Tomorrow, 19:00'],
]) {
  test(`at ${now}, ${startAt} in ${zone} is "${expected}"`, () => {
    const times = timesOf(zone, new Date(startAt), new Date(Date.parse(startAt) + 3_600_000));
    assert.equal(nameKickOff(times, Date.parse(now)), expected);
  });
}
