import assert from 'node:assert/strict';
import { addCentre, signInAt, times } from './client';
import { startMailbox } from './mailbox';
import { startServer } from './process';

const KILLS = 10;
const STREAMS = 6;

/** Kills the server ten times amid a stream of bookings, and checks every booking that was confirmed. */
export async function assertNoBookingIsLost(storage) {
  const mailbox = await startMailbox();
  let server = await startServer({ ...storage, SMTP_URL: mailbox.url, CODES_PER_IP_HOUR: '1000' });
  try {
    const signIn = (profile?) => signInAt(server.url, mailbox.codeFor, profile);
    const admin = await signIn({ email: 'admin@example.com' });
    const centre = await addCentre(admin, { pitchCount: 8 });
    const { dates } = await centre.schedule();
    const days = await Promise.all(dates.slice(2, 8).map((date) => centre.schedule(date)));
    const slots = days.flatMap((day) =>
      day.pitches.flatMap(({ id, slots }) => slots.map(({ startAt }) => ({ pitchId: id, startAt }))),
    );

    const confirmed = [];
    for (let kill = 0; kill < KILLS; kill++) {
      const players = await times(STREAMS, () => signIn());
      const killAfter = confirmed.length + 2 + kill;
      const outcomes = await Promise.allSettled(
        players.map(async (player) => {
          for (let held = 0; held < 3; held++) {
            confirmed.push(await player.post('/bookings', { ...slots.pop(), match: { isPublic: true } }));
            if (confirmed.length === killAfter) void server.stop('SIGKILL');
          }
        }),
      );
      assert.ok(
        outcomes.some(({ status }) => status === 'rejected'),
        'the kill came while requests were under way',
      );
      await server.exited;

      server = await startServer(server.env);
      for (const { id, matchId } of confirmed) {
        const stored = await admin.get(`/bookings/${id}`);
        assert.deepEqual([stored.status, stored.matchId], ['confirmed', matchId]);
      }
    }
    assert.ok(confirmed.length >= 65);
  } finally {
    await server.stop('SIGKILL');
    await mailbox.close();
  }
}
