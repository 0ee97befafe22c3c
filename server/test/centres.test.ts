import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PARIS, tally, times } from './support/client';
import { aPhoto } from './support/photos';
import { startWorld } from './support/world';

const { admin, signIn, addCentre, staffOf, setNow } = await startWorld();

test('a profile can be finished while the chain has no centre', async () => {
  assert.deepEqual(await admin.get('/centres'), { items: [] });
  const me = await admin.patch('/me', {
    displayName: 'First Admin',
    level: 'advanced',
    favouriteCentreId: null,
  });
  assert.deepEqual([me.displayName, me.level, me.role], ['First Admin', 'advanced', 'admin']);
});

test('names are kept as typed, and a blank one is refused with its field', async () => {
  const player = await signIn();
  for (const displayName of ["Zoë O'Neil", '李明', '<b>Al</b>', "'); drop table users; --"]) {
    await player.patch('/me', { displayName });
    assert.equal((await player.get('/me')).displayName, displayName);
  }
  const { status, body } = await player.call('PATCH', '/me', { displayName: '  ' });
  assert.deepEqual(
    [status, body.code, body.fields],
    [400, 'invalid_input', { displayName: 'Enter your name.' }],
  );
});

test('a profile cannot set its own role or email', async () => {
  const [player, centre] = await Promise.all([signIn(), addCentre()]);
  const me = await player.patch('/me', {
    role: 'admin',
    email: 'admin@example.com',
    staffCentreId: centre.id,
  });
  assert.deepEqual([me.role, me.email, me.staffCentreId], ['player', player.email, null]);
});

test('starring another centre replaces the favourite', async () => {
  const [player, first, second] = await Promise.all([signIn(), addCentre(), addCentre()]);
  for (const { id } of [first, second]) await player.patch('/me', { favouriteCentreId: id });
  assert.equal(await player.outcome('PATCH', '/me', { favouriteCentreId: 'nowhere' }), '400 invalid_input');
  assert.equal((await player.get('/me')).favouriteCentreId, second.id);
});

test('a centre is cleaned up as typed, and a change leaves its other fields alone', async () => {
  const centre = await admin.post('/centres', {
    ...PARIS,
    timezone: ' europe/paris',
    currency: 'eur',
    openTime: '9:00',
    slotMinutes: 90,
  });
  assert.deepEqual(centre, {
    ...PARIS,
    id: centre.id,
    slotMinutes: 90,
    phone: null,
    info: null,
    businessDetails: null,
    vatPercent: null,
    country: 'FR',
    hidden: false,
    isListed: false,
    days: Array(7).fill({ openTime: '09:00', closeTime: '23:00' }),
  });
  assert.deepEqual(await admin.patch(`/centres/${centre.id}`, { closeTime: '24:00' }), {
    ...centre,
    closeTime: '00:00',
    days: Array(7).fill({ openTime: '09:00', closeTime: '00:00' }),
  });
  for (const [field, value] of Object.entries({
    timezone: 'Europe/Atlantis',
    currency: 'ZZZ',
    lat: 91,
    openTime: '25:00',
    slotMinutes: 0,
  })) {
    const { body } = await admin.call('PATCH', `/centres/${centre.id}`, { [field]: value });
    assert.deepEqual(Object.keys(body.fields), [field]);
  }
});

test('centres and pitches come in the order that people expect', async () => {
  const centre = await addCentre({ name: 'Étoile', pitchCount: 0 });
  await Promise.all([addCentre({ name: 'Zenith' }), addCentre({ name: 'arena' })]);
  const names = (await admin.get('/centres')).items.map(({ name }) => name);
  assert.deepEqual(
    names.filter((name) => !name.includes('Centre')),
    ['arena', 'Étoile', 'Zenith'],
  );
  for (const name of ['Pitch 10', 'Pitch 2'])
    await admin.post(`/centres/${centre.id}/pitches`, { name, format: '6v6', pricePerSlotCents: 0 });
  assert.deepEqual(
    (await centre.schedule()).pitches.map(({ name, capacity }) => [name, capacity]),
    [
      ['Pitch 2', 12],
      ['Pitch 10', 12],
    ],
  );
});

test('staff are assigned by email, and lose access at once when removed', async () => {
  const [centre, person] = await Promise.all([addCentre(), signIn()]);
  const staffPath = `/centres/${centre.id}/staff`;
  await admin.post(staffPath, { email: ` ${person.email.toUpperCase()}` });
  const { thumbnailUrl } = await person.put('/me/photo', aPhoto);
  assert.deepEqual(
    (await admin.get(staffPath)).items.map(({ email, photoUrl }) => [email, photoUrl]),
    [[person.email, thumbnailUrl]],
  );
  assert.equal((await person.get('/me')).role, 'staff');
  assert.equal(await person.outcome('GET', `/centres/${centre.id}/reservations`), 'ok');
  await admin.delete(`${staffPath}/${person.id}`);
  assert.equal(await person.outcome('GET', `/centres/${centre.id}/reservations`), '403 forbidden');
});

test('the zone cannot change while there are future bookings', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const staff = await staffOf(centre);
  const { endAt } = await player.post('/bookings', await centre.slot());
  const move = (timezone) => staff.outcome('PATCH', `/centres/${centre.id}`, { timezone });
  assert.equal(await move('Europe/London'), '400 invalid_input');
  assert.equal(await move('europe/paris'), 'ok');
  setNow(endAt);
  assert.equal(await move('Europe/London'), 'ok');
});

test('players see a centre only while it has an open pitch and is not hidden', async () => {
  const [centre, player] = await Promise.all([addCentre({ pitchCount: 0 }), signIn()]);
  const staff = await staffOf(centre);
  const seenBy = () =>
    Promise.all(
      [player, staff].map(async (user) =>
        (await user.get('/centres')).items.some(({ id }) => id === centre.id),
      ),
    );
  assert.deepEqual(await seenBy(), [false, true]);
  const pitch = await staff.post(`/centres/${centre.id}/pitches`, {
    name: 'A',
    format: '5v5',
    pricePerSlotCents: 1,
  });
  assert.deepEqual(await seenBy(), [true, true]);
  const book = (startAt) => player.outcome('POST', '/bookings', { pitchId: pitch.id, startAt });
  assert.equal(await book('2027-01-14T17:00:00Z'), 'ok');

  assert.equal((await staff.patch(`/centres/${centre.id}`, { hidden: true })).isListed, false);
  assert.deepEqual(await seenBy(), [false, true]);
  assert.deepEqual(
    [await book('2027-01-14T18:00:00Z'), (await centre.schedule(undefined, player)).pitches],
    ['422 slot_unavailable', []],
  );
  assert.equal((await player.get('/me/bookings')).items.length, 1);
});

test('a centre’s phone and lines of information reach players, and can be cleared', async () => {
  const [{ id }, player] = await Promise.all([addCentre(), signIn()]);
  await admin.patch(`/centres/${id}`, {
    phone: ' +33 1 23‑45 67 89 ',
    info: 'Free parking. \r\n\r\nNo studs.',
  });
  const seen = () => player.get(`/centres/${id}`).then(({ phone, info }) => [phone, info]);
  assert.deepEqual(await seen(), ['+33 1 23-45 67 89', 'Free parking.\nNo studs.']);
  assert.equal(
    await admin.outcome('PATCH', `/centres/${id}`, { phone: 'javascript:1234' }),
    '400 invalid_input',
  );
  await admin.patch(`/centres/${id}`, { phone: ' ', info: null });
  assert.deepEqual(await seen(), [null, null]);
});

test('hours that leave no slot are refused', async () => {
  const { id } = await addCentre();
  const { body } = await admin.call('PATCH', `/centres/${id}`, { closeTime: '09:30' });
  assert.match(body.fields.closeTime, /no room for a slot of 60 minutes/);
  assert.equal(
    await admin.outcome('POST', '/centres', { ...PARIS, openTime: '23:30', closeTime: '00:15' }),
    '400 invalid_input',
  );
  assert.equal(await admin.outcome('PATCH', `/centres/${id}`, { closeTime: '09:30', slotMinutes: 30 }), 'ok');
});

test('a centre has at most 40 pitches', async () => {
  const { id } = await addCentre({ pitchCount: 0 });
  const outcomes = await times(42, (n) =>
    admin.outcome('POST', `/centres/${id}/pitches`, {
      name: `Pitch ${n}`,
      format: '5v5',
      pricePerSlotCents: 1,
    }),
  );
  assert.deepEqual(tally(outcomes), { ok: 40, '422 pitch_limit': 2 });
});
