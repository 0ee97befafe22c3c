import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addCentre, addMatch, befriend, times } from '../support/client';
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
const HANDED_OVER = 2;

const kinds = {
  join: 36,
  wait: 24,
  stopWaiting: 5,
  invite: 12,
  answer: 10,
  handOver: 4,
  block: 2,
  guests: 14,
  leave: 20,
  remove: 5,
  rename: 4,
  createMatch: 3,
  cancelMatch: 1,
  cancelBooking: 1,
  staffCancel: 1,
  deleteAccount: 2,
};
const STORMS = 15;
const OUTCOMES = [
  ...Object.keys(kinds).map((kind) => `${kind} ok`),
  'join 422 match_full',
  'answer 422 match_full',
  'join 422 match_closed',
];
const move = fc.record({
  kind: fc.oneof(
    ...Object.entries(kinds).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight })),
  ),
  who: fc.nat(PLAYERS - 1),
  where: fc.nat(MATCHES - 1),
  guestCount: fc.nat(4),
});

// One statement sees one moment, so this holds in the middle of a storm too.
const BROKEN_RULES = `
  select m.id, rule from matches m join bookings b on b.id = m.booking_id,
  lateral (select array(select user_id from match_players where match_id = m.id and status = 'joined') as members,
    array(select user_id from match_players where match_id = m.id and status = 'removed') as removed,
    array(select user_id from match_waiters where match_id = m.id) as waiters,
    array(select to_user_id from invites where match_id = m.id and status = 'sent') as invited) people,
  lateral (values
    ('within capacity', m.occupied <= m.capacity),
    ('places counted', m.occupied = (select sum(1 + guest_count) from match_players where match_id = m.id and status = 'joined')),
    ('in one list', not (waiters || invited) && (members || removed)),
    ('nobody apart', not exists (select from blocked_players
      where blocked_id = m.organiser_id and user_id = any(waiters || invited))),
    ('nobody deleted waits', not exists (select from users where deleted_at is not null and id = any(waiters || invited))),
    ('booked', m.cancelled_at is not null or b.status = 'confirmed'),
    ('organised', m.organiser_id = any(members)),
    ('nobody deleted plays', m.cancelled_at is not null or not exists (select from users where deleted_at is not null and id = any(members))),
    ('no waiter fits', not exists (select from match_waiters where match_id = m.id and m.occupied + 1 + guest_count <= m.capacity))
  ) rules (rule, holds)
  where m.centre_id = $1 and not holds`;

// The organiser was told of one join more than of leaves for a member, and of as many for someone who left.
const MISCOUNTED = `
  select p.user_id from match_players p join matches m on m.id = p.match_id join users o on o.id = m.organiser_id
  where m.id = any($1) and o.deleted_at is null and p.user_id <> o.id and p.status <> 'removed'
    and (p.status = 'joined')::int <> (
      select count(*) filter (where type = 'player_joined') - count(*) filter (where type = 'player_left')
      from notifications where match_id = m.id and player_id = p.user_id)`;

test('a seeded storm of joins, waits, invites, leaves, hand-overs, blocks, cancellations and deletions keeps every rule', async () => {
  const seen = [];
  const storms = fc.sample(fc.array(move, { minLength: 120, maxLength: 120 }), {
    seed: 7,
    numRuns: 4 * STORMS,
    unbiased: true,
  });
  const missing = () => OUTCOMES.filter((outcome) => !seen.includes(outcome));
  for (const [played, moves] of storms.entries()) {
    // Which request wins is up to the clock, so a rare outcome can take a few storms more.
    if (played >= STORMS && missing().length === 0) break;
    const [centre, players] = await Promise.all([
      addCentre(admin, { pitchCount: MATCHES }),
      times(PLAYERS, () => addUser()),
    ]);
    // Organisers play in each other's matches too, so that their locks cross.
    const matches = await times(MATCHES, async (index) =>
      addMatch(players[index], await centre.slot('18:00', 3, index)),
    );

    await times(PLAYERS - MATCHES, (n) => befriend(players[n % MATCHES], players[MATCHES + n]));

    const play = async ({ kind, who, where: anywhere, guestCount }) => {
      const where = { invite: who % MATCHES, handOver: HANDED_OVER }[kind] ?? anywhere;
      const [held] =
        kind === 'answer'
          ? await rows(`select id from invites where to_user_id = $1`, [players[who].id])
          : [];
      const [player, organiser, { id, bookingId }] = [players[who], players[where], matches[where]];
      const [caller, ...request] = {
        join: [player, 'POST', `/matches/${id}/join`, { guestCount }],
        wait: [player, 'POST', `/matches/${id}/waitlist`, { guestCount }],
        stopWaiting: [player, 'DELETE', `/matches/${id}/waitlist`],
        invite: [organiser, 'POST', `/matches/${id}/invites`, { userId: player.id }],
        answer: [player, 'POST', `/invites/${held?.id}/${guestCount < 4 ? 'accept' : 'decline'}`],
        handOver: [organiser, 'PUT', `/matches/${id}/organiser`, { userId: player.id }],
        block: [player, 'PUT', `/me/blocked/${organiser.id}`],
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
      for (const [index, next] of queue) {
        outcomes[index] = await play(next);
        assert.deepEqual(await rows(BROKEN_RULES, [centre.id]), []);
      }
    });
    assert.deepEqual(
      outcomes.filter((outcome) => outcome.startsWith('5')),
      [],
    );
    seen.push(...outcomes.map((outcome, index) => `${moves[index].kind} ${outcome}`));

    const kept = matches.filter((_, where) => where !== HANDED_OVER).map(({ id }) => id);
    assert.deepEqual(await rows(MISCOUNTED, [kept]), [], 'one notification a join');
  }

  const [{ admitted }] = await rows(
    `select count(*)::int as admitted from notifications where type = 'waitlist_joined'`,
  );
  assert.ok(admitted > 0, 'the storm let waiters in');
  assert.deepEqual(missing(), [], 'outcomes that no storm included');
});
