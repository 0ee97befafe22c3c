import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { addCentre, addMatch, times } from '../support/client';
import { waitFor } from '../support/process';
import { startProduction } from '../support/production';

const { admin, addUser, addServer, databaseUrl, rows, servers } = await startProduction();

test('reminders that fell due while no server ran are sent once by two, and none after kick-off', async () => {
  const centre = await addCentre(admin, { pitchCount: 1 });
  const member = await addUser();
  const [started, ...due] = await times(12, async (n) => {
    const match = await addMatch(await addUser(), await centre.slot(`${10 + n}:00`));
    await member.post(`/matches/${match.id}/join`, {});
    return match;
  });
  await servers[0].stop('SIGKILL');

  // These processes read the real clock, so it is the matches that come nearer.
  for (const [n, { id, bookingId }] of [started, ...due].entries()) {
    const span = `start_at = now() + interval '${n * 15 - 1} minutes', end_at = now() + interval '${n * 15 + 9} minutes'`;
    await rows(
      `update bookings set ${span} where id = '${bookingId}'; update matches set ${span} where id = '${id}'`,
    );
  }
  // Held until both have found the same matches due.
  const gate = new pg.Client(databaseUrl);
  await gate.connect();
  await gate.query('begin; select from matches for no key update');
  const both = await times(2, () => addServer());
  await gate.end();
  const marks = () => rows(`select match_id from sent_reminders`);
  await waitFor(async () => (await marks()).length >= due.length);
  await Promise.all(both.map((server) => server.stop()));

  const sent = await rows(`select match_id, user_id from notifications where type = 'reminder'`);
  const expected = due.flatMap(({ id, organiserId }) => [`${id} ${organiserId}`, `${id} ${member.id}`]);
  assert.deepEqual(sent.map((row) => `${row.match_id} ${row.user_id}`).sort(), expected.sort());
});
