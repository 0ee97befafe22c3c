import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSearch } from '../../src/types/rules/desk';
import * as readers from '../../src/types/rules/readers';
import { readVatPercent } from '../../src/types/rules/till';
import { startWorld } from './support/world';

const world = await startWorld();

const MARKS = [
  ...'\u200e\u200f\u061c\u202a\u202b\u202c\u202d\u2066\u2067\u2068\u2069\u200b\u2060\ufeff\u00ad',
];

test('invisible marks around and inside a pasted value change nothing', () => {
  for (const [read, clean] of [
    [readers.readPhone, '+33 6 39 98 12 34'],
    [readers.readEmail, 'sam@example.test'],
    [readers.readCoordinates, '45.7640, 4.8357'],
    [readers.priceReader('EUR'), '79,90 €'],
    [readers.amountReader('EUR'), '12.50'],
    [readers.readClockTime, '19:30'],
    [readers.readSlotMinutes, '90 min'],
    [readers.readCurrency, 'EUR'],
    [readers.readTimeZone, 'Europe/Paris'],
    [readers.readShareCode, 'abcd2345'],
    [readers.readCode, '123456'],
    [readSearch, '+33 6 39 98'],
    [readVatPercent, '5,5 %'],
    [readers.readAddress, '12 rue du Stade'],
  ]) {
    assert.ok('value' in read(clean), clean);
    for (const mark of MARKS) {
      const pasted = mark + clean.slice(0, 2) + mark + clean.slice(2) + mark;
      assert.deepEqual(read(pasted), read(clean), `${clean} with ${escape(mark)}`);
    }
  }
});

test('a message with a pasted number is taken, and keeps the joiners that its words and emoji need', () => {
  assert.deepEqual(readers.readMessage('Ring \u202d06 39 98 12 34\u202c'), { value: 'Ring 06 39 98 12 34' });
  for (const value of ['👨\u200d👩\u200d👧', 'می\u200cروم', 'שלום!\u200f'])
    assert.deepEqual(readers.readMessage(value), { value });
});

test('coordinates are read with compass points, and in degrees, minutes and seconds', () => {
  for (const [typed, lat, lng] of [
    ['45.7640° N, 4.8357° E', 45.764, 4.8357],
    ['45,7640° N, 4,8357° E', 45.764, 4.8357],
    ['45.7640N 4.8357E', 45.764, 4.8357],
    ['45.7640°N,4.8357°E', 45.764, 4.8357],
    ['N 45.7640 E 4.8357', 45.764, 4.8357],
    ['4.8357° E, 45.7640° N', 45.764, 4.8357],
    ['34.6037° s, 58.3816° w', -34.6037, -58.3816],
    ['48,3904° N, 4,4861° O', 48.3904, undefined],
    [`45°45'50.4"N 4°50'08.5"E`, 45.764, 4.835694],
    ['45°45′50,4″ N, 4°50′08,5″ W', 45.764, -4.835694],
    ['45° 45’ 50.4” S 4° 50’ 8.5” E', -45.764, 4.835694],
    [`N 45° 45.840' E 4° 50.142'`, 45.764, 4.8357],
    [`-0°30'0", 4°30'`, -0.5, 4.5],
    ['45.7640°, −4.8357°', 45.764, -4.8357],
  ]) {
    const reading = readers.readCoordinates(typed);
    if (lng === undefined) assert.ok('problem' in reading, typed);
    else assert.deepEqual(reading, { value: { lat, lng } }, typed);
  }
  for (const typed of [
    '45.7° N, 4.8° N',
    '-45.7° S, 4.8° E',
    '91° N, 4° E',
    `45°61'N 4°50'E`,
    `45.5°30'N 4°50'E`,
    '45.7° N',
    '45.7, 4.8, 12',
  ])
    assert.ok('problem' in readers.readCoordinates(typed), typed);
});

test('an address with a curly apostrophe is the account of the straight one', async () => {
  const { id } = await world.signIn({ email: "pat.o'hara@example.test" });
  await world.nobody.post('/auth/code', { email: 'pat.o’hara@example.test' });
  assert.deepEqual(world.mailbox.mails.at(-1).to, ["pat.o'hara@example.test"]);
  const found = await world.admin.get(`/accounts?email=${encodeURIComponent('Pat.O’Hara@example.test')}`);
  assert.equal(found.userId, id);
});

test('an address that outgrows its limit once normalised or encoded is refused as bad input', async () => {
  const sent = world.mailbox.mails.length;
  for (const email of [
    `a@${'\ufdfa'.repeat(50)}.test`,
    'a@\ufdfa.test',
    `a@${'\ufdf2'.repeat(70)}.test`,
    `a@${'\ufb03'.repeat(30)}.test`,
    `${'李'.repeat(200)}@example.test`,
    `a@${'⑴'.repeat(3)}.test`,
    `a@½.test`,
  ])
    assert.equal(await world.nobody.outcome('POST', '/auth/code', { email }), '400 invalid_input', email);
  assert.equal(world.mailbox.mails.length, sent);
});
