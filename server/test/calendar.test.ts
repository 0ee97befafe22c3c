import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventsOf } from './support/alerts';
import { addMatch, times } from './support/client';
import { startWorld } from './support/world';

const { admin, nobody, signIn, addCentre, setNow, logs, dump } = await startWorld();

const pathOf = ({ url }) => url.split('/api')[1];
const feedOf = async (user) => pathOf(await user.get('/me/calendar'));
const eventsAt = async (path) => eventsOf((await nobody.call('GET', path)).text);

test('the feed needs no sign-in, and has one event for each booking and match, with no names', async () => {
  const [centre, organiser, player] = await Promise.all([
    addCentre({ name: 'Zoë; "Z", \\ END:VEVENT' }),
    signIn(),
    signIn(),
  ]);
  const match = await addMatch(organiser, await centre.slot());
  await organiser.post('/bookings', await centre.slot('20:00'));
  await player.post(`/matches/${match.id}/join`, {});

  const { headers, text } = await nobody.call('GET', await feedOf(player));
  assert.equal(headers.get('content-type'), 'text/calendar; charset=utf-8');
  const [event, ...others] = eventsOf(text);
  assert.deepEqual(
    [event.DTSTART, event.DTEND, event.SUMMARY, others],
    ['20270114T170000Z', '20270114T180000Z', 'Football: Pitch A\\, Zoë\\; "Z"\\, \\\\ END:VEVENT', []],
  );
  assert.ok(event.URL.endsWith(`/matches/${match.id}`));
  for (const secret of [organiser.displayName, player.displayName, match.shareCode])
    assert.ok(!JSON.stringify(event).includes(secret));
  const own = await eventsAt(await feedOf(organiser));
  assert.deepEqual(
    own.map(({ DTSTART }) => DTSTART),
    ['20270114T170000Z', '20270114T190000Z'],
  );
});

test('an event keeps its UID through a match and a move, and the single file has the same', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const { id } = await player.post('/bookings', await centre.slot());
  await player.post('/bookings', await centre.slot('20:00', 5));
  const feed = await feedOf(player);
  const [before] = await eventsAt(feed);
  await player.post(`/bookings/${id}/match`, { isPublic: false });
  const to = { pitchId: centre.pitches[1].id, localDate: '2027-01-15', localStart: '19:30', minutes: 90 };
  await admin.post(`/bookings/${id}/move`, to);

  const [moved] = await eventsAt(feed);
  assert.deepEqual(
    [moved.UID, before.SEQUENCE, moved.SEQUENCE, moved.DTSTART, moved.DTEND],
    [before.UID, '0', '1', '20270115T183000Z', '20270115T200000Z'],
  );
  assert.match(moved.SUMMARY, /Pitch B/);
  assert.deepEqual(await eventsAt(`${feed}?bookingId=${id}`), [moved]);
  assert.equal(await nobody.outcome('GET', `${await feedOf(admin)}?bookingId=${id}`), '404 not_found');
});

test('a game leaves the feed with the place or the booking, and 90 days after it was played', async () => {
  const [centre, users] = await Promise.all([addCentre(), times(3, () => signIn())]);
  const [organiser, leaver, player] = users;
  const match = await addMatch(organiser, await centre.slot());
  for (const user of [leaver, player]) await user.post(`/matches/${match.id}/join`, {});
  const dropped = await leaver.post('/bookings', await centre.slot('20:00'));
  const feeds = await Promise.all(users.map(feedOf));
  const counts = () => Promise.all(feeds.map(async (feed) => (await eventsAt(feed)).length));
  assert.deepEqual(await counts(), [1, 2, 1]);
  await leaver.post(`/matches/${match.id}/leave`);
  await leaver.post(`/bookings/${dropped.id}/cancel`);
  assert.deepEqual(await counts(), [1, 0, 1]);
  await organiser.post(`/matches/${match.id}/cancel`);
  setNow('2027-04-14T17:59:00Z');
  assert.deepEqual(await counts(), [1, 0, 0]);
  setNow('2027-04-14T18:00:00Z');
  assert.deepEqual(await counts(), [0, 0, 0]);
});

test('the address stays until it is replaced, dies with the account, and is never logged', async () => {
  const player = await signIn();
  const [first, ...repeats] = await times(3, () => feedOf(player));
  assert.deepEqual(repeats, [first, first]);
  const second = pathOf(await player.post('/me/calendar'));
  const outcomes = () => Promise.all([first, second].map((feed) => nobody.outcome('GET', feed)));
  assert.deepEqual([await outcomes(), await feedOf(player)], [['404 not_found', 'ok'], second]);
  assert.equal(await nobody.outcome('GET', `${second}?bookingId=%20`), '400 invalid_input');

  await player.delete('/me');
  assert.deepEqual(await outcomes(), ['404 not_found', '404 not_found']);
  const kept = logs.join() + (await dump());
  for (const feed of [first, second]) assert.ok(!kept.includes(/(\w+)\.ics/.exec(feed)[1]));
});

test('a suspended player’s feed is closed', async () => {
  const player = await signIn();
  const feed = await feedOf(player);
  await admin.post(`/users/${player.id}/suspend`, { reason: 'Rude' });
  assert.equal(await nobody.outcome('GET', feed), '404 not_found');
});

test('every line ends in CRLF, and a feed with no games still has a component', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const feed = await feedOf(player);
  const componentsOf = async () => {
    const { text } = await nobody.call('GET', feed);
    assert.match(text, /^([^\r\n]+\r\n)+$/);
    return [...text.matchAll(/^BEGIN:(\w+)/gm)].map(([, name]) => name);
  };
  assert.deepEqual(await componentsOf(), ['VCALENDAR', 'VTIMEZONE', 'STANDARD']);
  await player.post('/bookings', await centre.slot());
  assert.deepEqual(await componentsOf(), ['VCALENDAR', 'VEVENT']);
});

test('SEQUENCE rises whenever the event changes, and only then', async () => {
  const [centre, organiser, player] = await Promise.all([addCentre(), signIn(), signIn()]);
  const match = await addMatch(organiser, await centre.slot());
  await player.post(`/matches/${match.id}/join`, {});
  const feed = await feedOf(player);
  const [first, second] = centre.pitches;
  const changes = {
    address: () => admin.patch(`/centres/${centre.id}`, { addressText: '2 New Street' }),
    name: () => admin.patch(`/centres/${centre.id}`, { name: `${centre.name} North` }),
    pitchName: () => admin.patch(`/pitches/${first.id}`, { name: 'Court 9' }),
    move: () =>
      admin.post(`/bookings/${match.bookingId}/move`, {
        pitchId: second.id,
        localDate: match.localDate,
        localStart: match.localStart,
        minutes: 60,
      }),
    async newMatch() {
      await organiser.post(`/matches/${match.id}/cancel`);
      const { id } = await organiser.post(`/bookings/${match.bookingId}/match`, { isPublic: true });
      await player.post(`/matches/${id}/join`, {});
    },
  };
  const sequence = async () => Number((await eventsAt(feed))[0].SEQUENCE);
  for (const [name, change] of Object.entries(changes)) {
    const before = await sequence();
    await change();
    assert.ok((await sequence()) > before, name);
  }
  const last = await sequence();
  await admin.patch(`/centres/${centre.id}`, { info: 'Bring trainers' });
  await admin.patch(`/pitches/${second.id}`, { pricePerSlotCents: 9000 });
  assert.equal(await sequence(), last);
});
