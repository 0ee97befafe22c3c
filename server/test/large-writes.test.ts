import assert from 'node:assert/strict';
import { AsyncLocalStorage } from 'node:async_hooks';
import { after, test } from 'node:test';
import { unique } from './support/client';
import { crowdSql, PARTS } from './support/crowd';
import { deskOf } from './support/desk';
import { startOneSignal } from './support/onesignal';
import { listenAs } from './support/socket';
import { startWorld } from './support/world';

const oneSignal = await startOneSignal();
const { admin, signIn, addCentre, staffOf, rows, services, url } = await startWorld(oneSignal.settings);
const { database } = services;
after(oneSignal.close);

// The jobs are stored but not run, so that every transaction counted is the request's own.
await database.runSql(
  database.db,
  `create function hold() returns trigger language plpgsql as 'begin new.start_after = ''infinity''; return new; end';
  create trigger hold before insert on pgboss.job for each row execute function hold()`,
);

const counter = new AsyncLocalStorage<{ statements: number }>();
const watched = new WeakSet();
let lastCount;
const { transaction } = database;
database.transaction = (work, deadline) =>
  transaction((tx, atCommit) => {
    const client = tx.$client;
    const query = client.query.bind(client);
    if (!watched.has(client)) {
      client.query = (...args) => {
        const count = counter.getStore();
        if (count) count.statements++;
        return query(...args);
      };
    }
    watched.add(client);
    return counter.run((lastCount = { statements: 0 }), () => work(tx, atCommit));
  }, deadline);

/** A hero with a weekly series and a part in `rounds` matches of each kind, whose mailbox has as many more accounts. */
async function crowdOf(rounds) {
  const name = `hero-${unique()}`;
  const [centre, hero] = await Promise.all([
    addCentre({ pitchCount: 8 }),
    signIn({ email: `${name}@example.com` }),
  ]);
  await staffOf(centre);
  await deskOf(admin, centre).bookAll({
    localStart: '22:00',
    customer: { name: 'Regular', email: hero.email },
    repeat: { everyWeeks: 1, until: new Date(Date.UTC(2027, 0, 12 + 7 * rounds)).toISOString().slice(0, 10) },
  });
  const crowd = {
    centreId: centre.id,
    heroId: hero.id,
    count: rounds * PARTS.length,
    fromDate: '2027-01-13',
  };
  await database.runSql(
    database.db,
    `${crowdSql(crowd)}
    insert into users (id, auth_id, email, created_at)
      select '${name}' || n, '${name}' || n, '${name}+' || n || '@example.com', now() from generate_series(1, ${rounds}) n`,
  );
  return { centre, hero };
}

async function assertSameAtAnySize(act) {
  const counts = [];
  for (const rounds of [2, 12]) {
    await act(await crowdOf(rounds));
    counts.push(lastCount.statements);
  }
  assert.ok(counts[0] > 5);
  assert.equal(counts[1], counts[0]);
}

const close = ({ centre }) =>
  admin.post(`/centres/${centre.id}/closures`, {
    fromDate: '2027-01-12',
    toDate: '2027-05-01',
    reason: 'Flood',
    cancelBookings: true,
  });
const suspend = ({ hero }) => admin.post(`/users/${hero.id}/suspend`, { reason: 'Abuse' });
const erase = ({ hero }) => hero.delete('/me');

test('a closure takes as many statements at any size', () => assertSameAtAnySize(close));
test('a suspension takes as many statements at any size', () => assertSameAtAnySize(suspend));
test('a deletion takes as many statements at any size', () => assertSameAtAnySize(erase));
test('a pitch’s new format takes as many statements at any size', () =>
  assertSameAtAnySize(({ centre }) => admin.patch(`/pitches/${centre.pitchId}`, { format: '6v6' })));

test('a suspension leaves every match as a single leave would', async () => {
  const { centre, hero } = await crowdOf(2);
  await suspend({ hero });
  const outcomes = await rows(`
    select cancelled_by, organiser_id = bookings.user_id as is_bookers, occupied,
      (select count(*)::int from match_players where match_id = matches.id and status = 'joined') as players,
      (select count(*)::int from match_waiters where match_id = matches.id) as waiters,
      (select string_agg(distinct type, ' ') from notifications where match_id = matches.id) as told
    from matches join bookings on bookings.id = booking_id
    where matches.id in (${[0, 1, 2, 3, 4].map((n) => `'${centre.id}b${n}'`)}) order by matches.id`);
  assert.deepEqual(outcomes.map(Object.values), [
    [null, true, 10, 10, 1, 'player_joined player_left waitlist_joined'],
    [null, true, 10, 10, 1, null],
    [null, true, 10, 10, 1, 'organiser_changed player_joined player_left waitlist_joined'],
    ['organiser', false, 1, 1, 0, 'invite_cancelled match_cancelled'],
    ['centre', true, 10, 10, 2, 'booking_cancelled invite_cancelled'],
  ]);
});

test('a closure hints at all matches at once, and tells each player of each booking', async () => {
  const { centre, hero } = await crowdOf(12);
  const socket = await listenAs(url, hero);
  await close({ centre });
  await socket.hears('notifications');
  await socket.hears('match');
  assert.deepEqual(
    socket.heard.filter((hint) => hint.startsWith('match ')),
    [],
  );
  const told = await rows(`select following_count from notifications
    where user_id = '${hero.id}' and type = 'booking_cancelled' order by following_count`);
  assert.deepEqual([told.length, told[0].following_count], [12 * PARTS.length + 1, 12]);
});
