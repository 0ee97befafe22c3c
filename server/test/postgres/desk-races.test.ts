import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../time';
import { addCentre, tally, times } from '../support/client';
import { deskBody, deskOf, moveBody } from '../support/desk';
import { startProduction } from '../support/production';

const { admin, addUser, rows } = await startProduction({ processes: 2 });

async function openDesk() {
  const centre = await addCentre(admin);
  const localDate = (await centre.schedule()).dates[3];
  const weeks = (count) => ({ everyWeeks: 1, until: addDays(localDate, 7 * (count - 1)) });
  const reserve = (fields) =>
    admin.outcome('POST', `/centres/${centre.id}/reservations`, deskBody(centre, { localDate, ...fields }));
  return {
    centre,
    desk: deskOf(admin, centre),
    localDate,
    weeks,
    reserve,
    pitchIds: centre.pitches.map(({ id }) => id),
  };
}

const confirmedAt = (centre) =>
  rows(`select * from bookings where centre_id = $1 and status = 'confirmed'`, [centre.id]);

/** Starts them all at once, from a different one each round. */
async function race(round, runners) {
  const entries = Object.entries(runners);
  const turn = round % entries.length;
  const started = [...entries.slice(turn), ...entries.slice(0, turn)].map(async ([name, run]) => [
    name,
    await run(),
  ]);
  return Object.fromEntries(await Promise.all(started));
}

test('of a series, a move, a closure and a player’s booking for one slot, one has it', async () => {
  for (let round = 0; round < 24; round++) {
    const [{ centre, desk, localDate, weeks, reserve, pitchIds }, player] = await Promise.all([
      openDesk(),
      addUser(),
    ]);
    const { pitchId } = centre;
    const slot = await centre.slot('19:00', 3);
    const elsewhere = await desk.book({ pitchIds: [pitchIds[1]], localDate, localStart: '10:00' });
    const closure = { fromDate: localDate, toDate: localDate, pitchIds: [pitchId], reason: 'Repairs' };

    const outcomes = await race(round, {
      series: () => reserve({ pitchIds, repeat: weeks(10) }),
      move: () =>
        admin.outcome(
          'POST',
          `/bookings/${elsewhere.id}/move`,
          moveBody(elsewhere, { pitchId, localStart: '19:30' }),
        ),
      closure: () => admin.outcome('POST', `/centres/${centre.id}/closures`, closure),
      booking: () => player.outcome('POST', '/bookings', slot),
    });
    assert.deepEqual(tally(Object.values(outcomes)), { ok: 1, '409 slot_taken': 3 });

    const { items, closures } = await desk.day(localDate);
    const onPitch = items.filter((item) => item.pitchId === pitchId);
    assert.deepEqual([onPitch.length, closures.length], outcomes.closure === 'ok' ? [0, 1] : [1, 0]);
    const inSeries = (await confirmedAt(centre)).filter(({ series_id }) => series_id);
    assert.equal(inSeries.length, outcomes.series === 'ok' ? 20 : 0);
  }
});

test('a closure that cancels leaves nothing under it, and never takes a booking that has moved away', async () => {
  for (let round = 0; round < 12; round++) {
    const { centre, desk, localDate, weeks, reserve, pitchIds } = await openDesk();
    const leaving = await desk.book({ localDate, localStart: '10:00' });
    const closure = {
      fromDate: localDate,
      toDate: localDate,
      pitchIds: [centre.pitchId],
      reason: 'Repairs',
      cancelBookings: true,
    };
    const outcomes = await race(round, {
      closure: () => admin.outcome('POST', `/centres/${centre.id}/closures`, closure),
      move: () =>
        admin.outcome('POST', `/bookings/${leaving.id}/move`, moveBody(leaving, { pitchId: pitchIds[1] })),
      series: () => reserve({ repeat: weeks(5), skipClashes: true }),
    });
    assert.deepEqual([outcomes.closure, outcomes.series], ['ok', 'ok']);
    assert.match(outcomes.move, /ok|too_late/);
    assert.deepEqual(
      (await desk.day(localDate)).items.map(({ pitchId }) => pitchId),
      outcomes.move === 'ok' ? [pitchIds[1]] : [],
    );
  }
});

test('series that name their pitches in opposite orders, and bookings that swap pitches, do not deadlock', async () => {
  const { centre, desk, localDate, weeks, reserve, pitchIds } = await openDesk();
  const outcomes = await times(12, (index) =>
    reserve({ pitchIds: index % 2 ? pitchIds : [...pitchIds].reverse(), repeat: weeks(20) }),
  );
  assert.deepEqual(
    [tally(outcomes), (await confirmedAt(centre)).length],
    [{ ok: 1, '409 slot_taken': 11 }, 40],
  );

  const others = await times(8, (index) =>
    desk.book({ pitchIds: [pitchIds[index % 2]], localDate, localStart: `1${index}:00` }),
  );
  const moves = await times(8, (index) =>
    admin.outcome(
      'POST',
      `/bookings/${others[index].id}/move`,
      moveBody(others[index], { pitchId: pitchIds[(index + 1) % 2] }),
    ),
  );
  assert.deepEqual(tally(moves), { ok: 8 });
});

test('a series that two desks extend at once grows once', async () => {
  const { centre, desk, localDate, weeks } = await openDesk();
  const { series } = await desk.book({ localDate, repeat: weeks(2) });
  const outcomes = await times(6, () =>
    admin.outcome('POST', `/series/${series.id}/extend`, { until: weeks(10).until }),
  );
  assert.deepEqual([tally(outcomes), (await confirmedAt(centre)).length], [{ ok: 6 }, 10]);
});

test('a desk booking that races its account’s deletion stands, and belongs to no account', async () => {
  const { desk, localDate } = await openDesk();
  for (let round = 0; round < 12; round++) {
    const leaver = await addUser();
    const { booking } = await race(round, {
      booking: () =>
        desk.book({
          localDate,
          localStart: `${round}:00`,
          customer: { name: 'Caller 1', email: leaver.email },
        }),
      deletion: () => leaver.delete('/me'),
    });
    const { status, customer } = await desk.reread(booking);
    assert.deepEqual(
      [status, customer.name, customer.userId, customer.email],
      ['confirmed', 'Caller 1', null, booking.customer.userId ? null : leaver.email],
    );
  }
});
