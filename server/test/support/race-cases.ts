import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCentre, addMatch, befriend, tally, times, unique } from './client';
import { addSquad } from './squad';

/** The same races run in one process on either database, and through two processes on PostgreSQL. */
export function raceCases({ admin, addUser }) {
  test('50 users book 18:00 at once: one wins', async () => {
    const slot = await (await addCentre(admin)).slot();
    const users = await times(50, () => addUser());
    const outcomes = await Promise.all(users.map((user) => user.outcome('POST', '/bookings', slot)));
    assert.deepEqual(tally(outcomes), { ok: 1, '409 slot_taken': 49 });
  });

  test('a user with 2 bookings books 5 more at once: one is confirmed', async () => {
    const centre = await addCentre(admin, { pitchCount: 5 });
    for (let round = 0; round < 5; round++) {
      const user = await addUser();
      for (const time of ['10:00', '11:00']) await user.post('/bookings', await centre.slot(time, 2 + round));
      const slots = await times(5, (pitch) => centre.slot('18:00', 2 + round, pitch));
      const outcomes = await Promise.all(slots.map((slot) => user.outcome('POST', '/bookings', slot)));
      assert.deepEqual(tally(outcomes), { ok: 1, '422 booking_limit': 4 });
    }
  });

  test('addresses that differ only by a +tag share the limit of 3, also when they book at once', async () => {
    const centre = await addCentre(admin, { pitchCount: 8 });
    const name = unique();
    const users = await times(8, (n) => addUser(`${name}${n ? `+${n}` : ''}@example.com`));
    const slots = await times(8, (pitch) => centre.slot('18:00', 3, pitch));
    const outcomes = await times(8, (n) => users[n].outcome('POST', '/bookings', slots[n]));
    assert.deepEqual(tally(outcomes), { ok: 3, '422 booking_limit': 5 });
  });

  test('two players ask each other at the same moment: friends, in one row', async () => {
    for (let round = 0; round < 8; round++) {
      const pair = await times(2, () => addUser());
      const replies = await times(4, (n) =>
        pair[n % 2].post('/friendships', { userId: pair[1 - (n % 2)].id }),
      );
      assert.equal(new Set(replies.map(({ id }) => id)).size, 1);
      for (const user of pair)
        assert.deepEqual(
          (await user.get('/friendships')).items.map(({ status }) => status),
          ['accepted'],
        );
    }
  });

  test('a request, an invite and a block or a deletion race: nothing is left between the two', async () => {
    const centre = await addCentre(admin);
    for (let round = 0; round < 10; round++) {
      const [host, asker, other] = await times(3, () => addUser());
      const { id } = await addMatch(host, await centre.slot(`${10 + round}:00`));
      await befriend(host, other);
      const parting = round % 2 ? ['/me'] : [host, asker].map((user) => `/me/blocked/${user.id}`);
      const outcomes = await Promise.all([
        host.outcome('POST', `/matches/${id}/invites`, { userId: other.id }),
        ...parting.map((path) => other.outcome(round % 2 ? 'DELETE' : 'PUT', path)),
        asker.outcome('POST', '/friendships', { userId: other.id }),
      ]);
      assert.deepEqual(
        outcomes.filter((outcome) => outcome.startsWith('5')),
        [],
      );
      const lists = [host.get(`/matches/${id}/invites`), host.get('/friendships'), asker.get('/friendships')];
      assert.deepEqual(
        (await Promise.all(lists)).flatMap(({ items }) => items),
        [],
      );
    }
  });

  test('five invited friends accept the last two places at once: two join', async () => {
    const [host, early, ...friends] = await times(7, () => addUser());
    const { id } = await addMatch(host, await (await addCentre(admin)).slot(), { guests: 4 });
    await early.post(`/matches/${id}/join`, { guestCount: 2 });
    await Promise.all(friends.map((friend) => befriend(host, friend)));
    const invites = await times(5, (n) => host.post(`/matches/${id}/invites`, { userId: friends[n].id }));
    const outcomes = await times(5, (n) => friends[n].outcome('POST', `/invites/${invites[n].id}/accept`));
    assert.deepEqual(tally(outcomes), { ok: 2, '422 match_full': 3 });
    const { items } = await host.get(`/matches/${id}/invites`);
    assert.deepEqual(tally(items.map(({ status }) => status)), { accepted: 2, sent: 3 });
  });

  test('two leave, one joins and a waiter withdraws, all at once: nobody passes a waiter who fits', async () => {
    const players = { addCentre: () => addCentre(admin), signIn: addUser };
    for (let round = 0; round < 6; round++) {
      const { members, others, path, wait, playerIds } = await addSquad(players, [4, 2, 0, 0], {
        outsiders: 4,
      });
      const [fickle, first, second, newcomer] = others;
      for (const waiter of [fickle, first, second]) await wait(waiter);
      const requests = [
        () => members[2].post(`${path}/leave`),
        () => members[3].post(`${path}/leave`),
        async () => assert.equal(await newcomer.outcome('POST', `${path}/join`, {}), '422 match_full'),
        () => fickle.delete(`${path}/waitlist`),
      ];
      await times(4, (n) => requests[(n + round) % 4]());
      const wasTooLate = (await fickle.get(path)).viewer === 'player';
      assert.deepEqual(
        (await playerIds()).sort(),
        [members[0], members[1], first, wasTooLate ? fickle : second].map(({ id }) => id).sort(),
      );
    }
  });

  test('Same again is sent many times at once, while a player blocks and another is deleted', async () => {
    const players = { addCentre: () => addCentre(admin), signIn: addUser };
    for (let round = 0; round < 4; round++) {
      const {
        organiser,
        members: [, stays, blocker, deleted],
        path,
      } = await addSquad(players, [0, 0, 0, 0], { outsiders: 0 });
      const [replies] = await Promise.all([
        times(4, () => organiser.post(`${path}/again`)),
        blocker.put(`/me/blocked/${organiser.id}`),
        deleted.delete('/me'),
      ]);
      assert.equal(new Set(replies.map(({ id }) => id)).size, 1);
      const { items } = await organiser.get(`/matches/${replies[0].id}/invites`);
      assert.deepEqual(
        items.map(({ to }) => to.id),
        [stays.id],
      );
    }
  });

  test('a booking races its owner’s suspension: none is left standing', async () => {
    const centre = await addCentre(admin);
    for (let hour = 10; hour < 18; hour++) {
      const [user, slot] = await Promise.all([addUser(), centre.slot(`${hour}:00`)]);
      await Promise.all([
        user.outcome('POST', '/bookings', slot),
        admin.post(`/users/${user.id}/suspend`, { reason: 'Rude' }),
      ]);
    }
    const day = (await centre.schedule()).dates[3];
    assert.deepEqual((await admin.get(`/centres/${centre.id}/reservations?date=${day}`)).items, []);
  });

  test('Confirm with a match is sent many times at once: one booking, one match', async () => {
    const slot = await (await addCentre(admin)).slot();
    const user = await addUser();
    const replies = await times(6, () => user.post('/bookings', { ...slot, match: { isPublic: true } }));
    assert.equal(new Set(replies.map(({ id, matchId }) => `${id} ${matchId}`)).size, 1);
    assert.deepEqual(
      (await user.get('/me/matches')).items.map(({ id }) => id),
      [replies[0].matchId],
    );
  });

  test('a booking and a block race for a slot: never both', async () => {
    const centre = await addCentre(admin);
    for (let hour = 10; hour < 22; hour++) {
      const [user, slot] = await Promise.all([addUser(), centre.slot(`${hour}:00`)]);
      const block = {
        startAt: slot.startAt,
        endAt: new Date(Date.parse(slot.startAt) + 3_600_000),
        reason: 'Repairs',
      };
      const outcomes = await Promise.all([
        user.outcome('POST', '/bookings', slot),
        admin.outcome('POST', `/pitches/${slot.pitchId}/blocks`, block),
      ]);
      assert.deepEqual(tally(outcomes), { ok: 1, '409 slot_taken': 1 });
    }
  });

  test('8 of 10 places are taken and two players each join with a guest at once', async () => {
    const centre = await addCentre(admin);
    for (let round = 0; round < 5; round++) {
      const [organiser, early, ...late] = await times(4, () => addUser());
      const { id } = await addMatch(organiser, await centre.slot('18:00', 2 + round), { guests: 4 });
      await early.post(`/matches/${id}/join`, { guestCount: 2 });
      const outcomes = await Promise.all(
        late.map((user) => user.outcome('POST', `/matches/${id}/join`, { guestCount: 1 })),
      );
      assert.deepEqual(tally(outcomes), { ok: 1, '422 match_full': 1 });
      assert.equal((await organiser.get(`/matches/${id}`)).occupied, 10);
      assert.deepEqual(
        (await organiser.get('/notifications')).items.map(({ payload }) => payload.guestCount),
        [1, 2],
      );
    }
  });
}
