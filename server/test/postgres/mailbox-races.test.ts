import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCentre, addMatch, befriend, tally, times } from '../support/client';
import { addHostedMatches, twinOf } from '../support/mailboxes';
import { startProduction } from '../support/production';

const production = await startProduction({ processes: 2 });
const { admin, addUser } = production;

test('the addresses of a mailbox with 11 places join, wait and accept at once: one gets in', async () => {
  const { matches } = await addHostedMatches(production, 14);
  for (let round = 0; round < 4; round++) {
    const player = await addUser();
    for (const { id } of matches.slice(3)) await player.post(`/matches/${id}/join`, {});
    const [joiner, waiter, invitee] = await times(3, () => addUser(twinOf(player)));
    const [{ host, id }] = matches;
    await befriend(host, invitee);
    const invite = await host.post(`/matches/${id}/invites`, { userId: invitee.id });
    const outcomes = await Promise.all([
      invitee.outcome('POST', `/invites/${invite.id}/accept`),
      joiner.outcome('POST', `/matches/${matches[1].id}/join`, {}),
      waiter.outcome('POST', `/matches/${matches[2].id}/waitlist`, {}),
    ]);
    assert.deepEqual(tally(outcomes), { ok: 1, '422 place_limit': 2 });
  }
});

test('a block races with a wait and a friend request from another address: neither is left', async () => {
  const centre = await addCentre(admin);
  for (let round = 0; round < 8; round++) {
    const [host, filler, rude] = await times(3, () => addUser());
    const [waiter, asker] = await times(2, () => addUser(twinOf(rude)));
    const { id } = await addMatch(host, await centre.slot(`${10 + round}:00`), { guests: 4 });
    await filler.post(`/matches/${id}/join`, { guestCount: 4 });
    await Promise.all([
      waiter.outcome('POST', `/matches/${id}/waitlist`, {}),
      host.put(`/me/blocked/${rude.id}`),
      asker.outcome('POST', '/friendships', { userId: host.id }),
    ]);
    assert.deepEqual(
      [(await host.get(`/matches/${id}`)).waitingCount, (await host.get('/friendships')).items],
      [0, []],
    );
  }
});
