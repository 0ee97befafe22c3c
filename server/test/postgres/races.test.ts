import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addCentre, addMatch, tally, times } from '../support/client';
import { startProduction } from '../support/production';
import { raceCases } from '../support/race-cases';

const production = await startProduction({ processes: 2 });
const { admin, addUser, rows } = production;

raceCases(production);

test('a change through one process shows at once through the other', async () => {
  const centre = await addCentre(admin);
  for (const pricePerSlotCents of [100, 200, 300]) {
    await times(2, () => centre.schedule());
    await admin.patch(`/pitches/${centre.pitchId}`, { pricePerSlotCents });
    const days = await times(2, () => centre.schedule());
    assert.deepEqual(
      days.map(({ pitches }) => pitches[0].pricePerSlotCents),
      [pricePerSlotCents, pricePerSlotCents],
    );
  }
});

const PLAYERS = 14;
const MATCHES = 3;
const AT_ONCE = 16;

const kinds = {
  join: 40,
  guests: 16,
  leave: 12,
  remove: 5,
  rename: 4,
  createMatch: 3,
  cancelMatch: 1,
  cancelBooking: 1,
  staffCancel: 1,
  deleteAccount: 2,
};
const move = fc.record({
  kind: fc.oneof(
    ...Object.entries(kinds).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight })),
  ),
  who: fc.nat(PLAYERS - 1),
  where: fc.nat(MATCHES - 1),
  guestCount: fc.nat(4),
});

test('a seeded storm of joins, guest changes, leaves, removals, cancellations and deletions keeps every rule', async () => {
  const seen = [];
  const storms = fc.sample(fc.array(move, { minLength: 120, maxLength: 120 }), {
    seed: 7,
    numRuns: 15,
    unbiased: true,
  });
  for (const moves of storms) {
    const [centre, players] = await Promise.all([
      addCentre(admin, { pitchCount: MATCHES }),
      times(PLAYERS, () => addUser()),
    ]);
    // Organisers play in each other's matches too, so that their locks cross.
    const matches = await times(MATCHES, async (index) =>
      addMatch(players[index], await centre.slot('18:00', 3, index)),
    );

    const play = ({ kind, who, where, guestCount }) => {
      const [player, organiser, { id, bookingId }] = [players[who], players[where], matches[where]];
      const [caller, ...request] = {
        join: [player, 'POST', `/matches/${id}/join`, { guestCount }],
        guests: [player, 'PUT', `/matches/${id}/guests`, { guestCount }],
        leave: [player, 'POST', `/matches/${id}/leave`],
        remove: [organiser, 'DELETE', `/matches/${id}/players/${player.id}`],
        createMatch: [organiser, 'POST', `/bookings/${bookingId}/match`, { isPublic: true }],
        cancelMatch: [organiser, 'POST', `/matches/${id}/cancel`],
        cancelBooking: [organiser, 'POST', `/bookings/${bookingId}/cancel`],
        staffCancel: [admin, 'POST', `/bookings/${bookingId}/cancel`, { reason: 'Storm' }],
        rename: [player, 'PATCH', '/me', { displayName: `Name ${guestCount}` }],
        deleteAccount: [player, 'DELETE', '/me'],
      }[kind];
      return caller.outcome(...request);
    };
    const outcomes = [];
    const queue = moves.entries();
    await times(AT_ONCE, async () => {
      for (const [index, next] of queue) outcomes[index] = await play(next);
    });
    assert.deepEqual(
      outcomes.filter((outcome) => outcome.startsWith('5')),
      [],
    );
    seen.push(...outcomes.map((outcome, index) => `${moves[index].kind} ${outcome}`));

    for (const [where, { id }] of matches.entries()) {
      const joins = moves.filter(
        (each, index) => each.kind === 'join' && each.where === where && outcomes[index] === 'ok',
      );
      const [{ told, isGone }] = await rows(
        `select (select count(*)::int from notifications where match_id = $1 and type = 'player_joined') as told,
          deleted_at is not null as "isGone" from users where id = $2`,
        [id, players[where].id],
      );
      assert.equal(told, isGone ? 0 : joins.length, 'one notification a join');
    }
  }

  const broken = await rows(`
    select m.id from matches m join bookings b on b.id = m.booking_id
    where m.occupied > m.capacity
      or m.occupied <> (select sum(1 + guest_count) from match_players where match_id = m.id and status = 'joined')
      or (m.cancelled_at is null and b.status <> 'confirmed')
      or (m.cancelled_at is null and exists (
        select from match_players p join users u on u.id = p.user_id
        where p.match_id = m.id and p.status = 'joined' and u.deleted_at is not null))`);
  assert.deepEqual(broken, []);
  const counts = tally(seen);
  for (const outcome of [
    ...Object.keys(kinds).map((kind) => `${kind} ok`),
    'join 422 match_full',
    'join 422 match_closed',
  ]) {
    assert.ok(counts[outcome] > 0, `the storm included ${outcome}`);
  }
});
