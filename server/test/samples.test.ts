import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addSampleData } from '../local/sample-data';
import { startWorld } from './support/world';

const world = await startWorld();

// The samples follow the day of the first start: here late on a weekday, and the night of a clock change.
for (const now of ['2027-01-13T22:30Z', '2027-03-28T00:30Z']) {
  test(`samples made at ${now} have a cashed-up week, regulars and free slots`, async () => {
    world.setNow(now);
    await world.jobsDone();
    // The ledger refuses to be emptied, unless its triggers are off.
    await world.rows(`do $$ begin set local session_replication_role = replica;
      truncate centres, users, customer_terms cascade; end $$`);
    await addSampleData(world.services);

    const staff = await world.signInAgain('staff2@example.com');
    const at = `/centres/${staff.staffCentreId}`;
    const report = await staff.get(`${at}/report`);
    assert.ok(report.noShows > 0 && report.collectedCents > report.bookedCents / 2);
    assert.equal((await staff.get(`${at}/ending-series`)).items.length, 1);
    assert.equal((await staff.get(`${at}/feed`)).items.filter(({ kind }) => kind === 'cancelled').length, 1);
    for (const date of (await staff.get(`${at}/schedule`)).dates.slice(1, 8)) {
      assert.ok((await staff.get(`${at}/reservations?date=${date}`)).items.length >= 5, date);
      const evening = (await staff.get(`${at}/schedule?date=${date}`)).pitches.flatMap(({ slots }) =>
        slots.filter(({ localStart }) => localStart === '20:00'),
      );
      assert.ok(
        evening.some(({ state }) => state === 'free'),
        date,
      );
    }
  });
}
