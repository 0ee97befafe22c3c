import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch, times } from './support/client';
import { waitFor } from './support/process';
import { startWorld } from './support/world';

const { admin, signIn, addCentre, mailbox, jobsDone, rows } = await startWorld();

async function mailsTo({ email }) {
  await jobsDone();
  return mailbox.mails
    .filter(({ to, raw }) => to.includes(email) && !raw.includes('code is'))
    .map(({ raw }) => raw);
}
const subjectsTo = async (user) => (await mailsTo(user)).map((raw) => /^Subject: (.*)/m.exec(raw)[1]);

test('a booking is confirmed by email once, with its price and deadline, also after an outage', async () => {
  const [centre, player] = await Promise.all([addCentre({ name: 'Arena' }), signIn()]);
  const slot = await centre.slot();
  mailbox.state.refusal = 451;
  const [{ id }] = await times(2, () => player.post('/bookings', slot));
  await waitFor(async () => (await rows(`select from pgboss.job where data ? 'tries'`)).length > 0);
  mailbox.state.refusal = undefined;
  assert.deepEqual(await subjectsTo(player), ['Booked: Thu 14 Jan, 18:00 at Arena']);
  const [mail] = await mailsTo(player);
  assert.match(mail, new RegExp(`Message-ID:\\s+<booking.${id}`));
  assert.match(
    mail,
    new RegExp(
      `text/plain[^]*Pitch A, Arena[^]*80\\.00[^]*cancel until Wed 13 Jan, 18:00[^]*/bookings/${id}`,
    ),
  );
});

test('a removal and a cancellation are emailed, a join is not, and the switch turns them off', async () => {
  const [centre, [organiser, removed, player, quiet]] = await Promise.all([
    addCentre(),
    times(4, () => signIn()),
  ]);
  const match = await addMatch(organiser, await centre.slot());
  await quiet.patch('/me', { notify: { email: false } });
  for (const user of [removed, player, quiet]) await user.post(`/matches/${match.id}/join`, {});
  await jobsDone();
  await organiser.delete(`/matches/${match.id}/players/${removed.id}`);
  await admin.post(`/bookings/${match.bookingId}/cancel`, { reason: 'Flood <b>\r\nBcc: other@example.com' });
  await quiet.post('/bookings', await centre.slot());

  assert.deepEqual((await subjectsTo(organiser)).slice(1), ['The centre cancelled your booking']);
  assert.deepEqual(await Promise.all([removed, player, quiet].map(subjectsTo)), [
    ['The organiser removed you from a match'],
    ['Your match is off: its booking was cancelled'],
    [],
  ]);
  assert.match(
    (await mailsTo(player))[0].replaceAll('=\r\n', ''),
    /Reason: Flood <b> Bcc: other@example.com/,
  );
  assert.ok(mailbox.mails.every(({ to }) => to.length === 1));
});

test('a move is emailed with both times, and so is a place that was waited for', async () => {
  const [centre, [organiser, leaver, waiter, late]] = await Promise.all([
    addCentre({ name: 'Arena' }),
    times(4, () => signIn()),
  ]);
  const match = await addMatch(organiser, await centre.slot(), { guests: 4 });
  await leaver.post(`/matches/${match.id}/join`, { guestCount: 4 });
  for (const user of [waiter, late]) await user.post(`/matches/${match.id}/waitlist`, { guestCount: 4 });
  await leaver.post(`/matches/${match.id}/leave`);
  assert.deepEqual(await subjectsTo(waiter), ['A place came free: you are in with 4 guests']);

  const to = { pitchId: centre.pitches[1].id, localDate: '2027-01-11', localStart: '12:00', minutes: 60 };
  await admin.post(`/bookings/${match.bookingId}/move`, to);
  assert.match(
    (await mailsTo(waiter))[1],
    /Subject: The centre moved the match[^]*Now Mon 11 Jan, 12:00[^]*Pitch B[^]*Was Thu 14 Jan, 18:00/,
  );
  await waiter.post(`/matches/${match.id}/leave`);
  assert.deepEqual(await subjectsTo(late), [
    'The centre moved the match',
    'A place came free: the first to join has it',
  ]);
  assert.deepEqual(await subjectsTo(leaver), []);
});
