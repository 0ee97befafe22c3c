import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCentre } from '../support/client';
import { eraseDeleted } from '../support/erase-deleted';
import { startProduction } from '../support/production';

const { google, servers, addUser, admin, rows } = await startProduction();

// The database as a backup has it, and Firebase as it is now.
const centre = await addCentre(admin);
const [stayer, leaver, nameless, unfinished] = [
  await addUser(),
  await addUser(),
  await addUser(),
  await addUser(),
];
await admin.post(`/centres/${centre.id}/staff`, { email: leaver.email });
const booking = await leaver.post('/bookings', await centre.slot());
await stayer.post('/reports', { userId: leaver.id, reason: 'Threats' });
await nameless.post('/bookings', await centre.slot('19:00'));
await rows('update users set display_name = null, level = null where id = any($1)', [
  [nameless.id, unfinished.id],
]);
const crowd = await rows(`insert into users (id, auth_id, email, display_name, created_at)
  select 'crowd' || n, 'crowd' || n, 'crowd' || n || '@example.com', 'Crowd', now() from generate_series(1, 250) n returning id`);
const atFirebase = [admin, stayer, ...crowd].map(({ id }) => id);
google.state.users = atFirebase;
await servers[0].stop();

const run = (args = [], settings = servers[0].env) => eraseDeleted(settings, args);
const confirmationIn = ({ stdout }) => /--confirm \w+/.exec(stdout)[0].split(' ');
const erasedIds = async () =>
  (await rows('select id from users where deleted_at is not null')).map(({ id }) => id).sort();

const listing = await run();

test('the list sets apart those who may never have finished signing in, and erases nobody', async () => {
  const [toErase, kept] = listing.stdout.split('Never used');
  assert.match(toErase, /lacks 3 of 255 accounts/);
  assert.ok(toErase.includes(`${leaver.email} (staff)`) && toErase.includes(nameless.email));
  assert.ok(kept.includes(unfinished.email));
  assert.deepEqual([listing.status, await erasedIds()], [0, []]);
});

test('an outage, a wrong project, a changed list or local mode erases nobody', async (t) => {
  t.after(() => (google.state.users = atFirebase));
  for (const [users, reason, settings] of [
    [undefined, /^Firebase could not be asked/],
    [[], /^Firebase has none of the accounts/],
    [atFirebase.filter((id) => id !== stayer.id), /^That is not the value for the present list/],
    [
      atFirebase,
      /^erase-deleted needs the production settings/,
      { DATABASE_URL: servers[0].env.DATABASE_URL },
    ],
  ]) {
    google.state.users = users;
    const { status, stderr } = await run(confirmationIn(listing), settings);
    assert.match(stderr, reason);
    assert.deepEqual([status, await erasedIds()], [1, []]);
  }
});

test('once confirmed, they are erased as a deletion erases them', async () => {
  assert.equal((await run(confirmationIn(listing))).status, 0);
  assert.deepEqual(await erasedIds(), [leaver.id, nameless.id].sort());
  assert.deepEqual(
    await rows(
      'select email, staff_centre_id, status from users join bookings on user_id = users.id where bookings.id = $1',
      [booking.id],
    ),
    [{ email: null, staff_centre_id: null, status: 'cancelled_by_user' }],
  );
  assert.deepEqual(await rows('select reason from reports where kept_until > now()'), [
    { reason: 'Threats' },
  ]);

  await run(['--include-unused', ...confirmationIn(await run(['--include-unused']))]);
  assert.deepEqual(await erasedIds(), [leaver.id, nameless.id, unfinished.id].sort());
  assert.equal((await run()).stdout, 'Firebase lacks 0 of 252 accounts.\n');
});
