import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch } from './support/client';
import { deskBody } from './support/desk';
import { startWorld } from './support/world';

const { admin, signIn, addCentre, rows } = await startWorld();

// A rollback leaves a sequence as it is, so this counts the inserts that were undone too.
await rows(`create sequence inserts`);
await rows(`create function count_insert() returns trigger language plpgsql
  as $$ begin perform nextval('inserts'); return new; end $$`);
for (const table of ['bookings', 'match_players', 'customers'])
  await rows(`create trigger counted before insert on ${table} for each row execute function count_insert()`);

async function assertNoInsert(request: () => Promise<string>, refusal: string) {
  const count = async () => Number((await rows(`select nextval('inserts')`))[0].nextval);
  const before = await count();
  assert.equal(await request(), refusal);
  assert.equal(await count(), before + 1);
}

test('a slot that a blackout reaches into is refused before any insert, and its neighbours are free', async () => {
  const [centre, player] = await Promise.all([addCentre({ pitchCount: 2 }), signIn()]);
  const slot = await centre.slot('18:00');
  const minutesIn = (minutes: number) => new Date(Date.parse(slot.startAt) + minutes * 60_000).toISOString();
  await admin.post(`/pitches/${slot.pitchId}/blocks`, {
    startAt: minutesIn(30),
    endAt: minutesIn(120),
    reason: 'Lights',
  });
  const book = (startAt: string, pitchId = slot.pitchId) =>
    player.outcome('POST', '/bookings', { pitchId, startAt });
  await assertNoInsert(() => book(minutesIn(0)), '409 slot_taken');
  await assertNoInsert(() => book(minutesIn(60)), '409 slot_taken');
  assert.equal(await book(minutesIn(-60)), 'ok');
  assert.equal(await book(minutesIn(120)), 'ok');
  assert.equal(await book(minutesIn(0), centre.pitches[1].id), 'ok');
});

test('a blocked player is refused before their place is inserted', async () => {
  const [centre, organiser, player] = await Promise.all([addCentre(), signIn(), signIn()]);
  const { id } = await addMatch(organiser, await centre.slot(), { isPublic: true });
  await organiser.put(`/me/blocked/${player.id}`);
  await assertNoInsert(() => player.outcome('POST', `/matches/${id}/join`, {}), '403 not_member');
});

test('a desk booking on another centre’s pitch is refused before its customer is inserted', async () => {
  const [centre, other] = await Promise.all([addCentre(), addCentre()]);
  const body = deskBody(other);
  await assertNoInsert(
    () => admin.outcome('POST', `/centres/${centre.id}/reservations`, body),
    '404 not_found',
  );
});
