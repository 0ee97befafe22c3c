import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as readers from '../../src/types/rules/readers';

function assertReads(read, cases) {
  for (const [typed, expected] of cases) {
    const reading = read(typed);
    if (expected instanceof RegExp) assert.match(reading.problem ?? 'was accepted', expected, typed);
    else assert.deepEqual(reading, { value: expected }, typed);
  }
}

test('prices are read as people type them', () =>
  assertReads(readers.priceReader('EUR'), [
    ['79,90', 7990],
    ['19.99', 1999],
    [' 80 ', 8000],
    ['80,5', 8050],
    ['0', 0],
    ['80 €', 8000],
    ['£7.05', 705],
    ['80 EUR', 8000],
    ['eur 80', 8000],
    ['EUR79,90', 7990],
    ['80€50', 8050],
    ['80 € 05', 8005],
    ['1.234€50', 123450],
    ['80€5', /amount like/],
    ['79.90€50', /amount like/],
    ['80 GBP', /amount like/],
    ['EUR -5', /negative/],
    ['EUR', /Enter a price/],
    ['1.234,50', 123450],
    ['1,234.50', 123450],
    ['1\u202f234', 123400],
    ['1,234', /thousands or decimals/],
    ['1.234', /thousands or decimals/],
    ['-5', /negative/],
    ['', /Enter a price/],
    ['1,234,50', /amount like/],
    ['8 0', /amount like/],
    ['1e3', /amount like/],
    ['1000000001', /at most/],
  ]));

test('any price survives being typed with a point or a comma', () =>
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000_000 }), fc.constantFrom('.', ','), (cents, mark) =>
      assert.deepEqual(readers.priceReader('EUR')((cents / 100).toFixed(2).replace('.', mark)), {
        value: cents,
      }),
    ),
    { seed: 1, numRuns: 1000 },
  ));

test('times are read as people type them', () =>
  assertReads(readers.readClockTime, [
    ['9:00', '09:00'],
    [' 9 ', '09:00'],
    ['9h30', '09:30'],
    ['9.30', '09:30'],
    ['0930', '09:30'],
    ['930', '09:30'],
    ['24:00', '00:00'],
    ['9 PM', '21:00'],
    ['12am', '00:00'],
    ['24:30', /time like/],
    ['25', /time like/],
    ['9:60', /time like/],
    ['9.5', /time like/],
    ['13pm', /time like/],
    ['', /time like/],
  ]));

test('names are kept as typed, and counted in characters', () =>
  assertReads(readers.readDisplayName, [
    ["Zoë O'Neil", "Zoë O'Neil"],
    ['Zoe\u0308', 'Zoë'],
    ['李明', '李明'],
    ['<b>Al</b>', '<b>Al</b>'],
    ['  Al \n Bo ', 'Al Bo'],
    ['⚽'.repeat(30), '⚽'.repeat(30)],
    ['  ', /Enter your name/],
    ['\u200b\u3164', /Enter your name/],
    ['A', /2 to 30/],
    ['😀', /2 to 30/],
    ['a'.repeat(31), /2 to 30/],
    ['Al\u0000', /hidden/],
    ['Al\ud800', /hidden/],
    ['Al\u202e', /hidden/],
  ]));

test('an email can never become a second recipient or a header', () =>
  assertReads(readers.readEmail, [
    [' Sam@Example.com ', 'sam@example.com'],
    ["o'neil+five@example.com", "o'neil+five@example.com"],
    ['a@example.com,b@example.com', /address like/],
    ['a@example.com\r\nBcc: b@example.com', /address like/],
    ['A <a@example.com>', /address like/],
    ['a@example', /address like/],
    ['', /Enter your email/],
  ]));

test('codes, degrees, zones and minutes forgive spaces, case and commas', () => {
  assertReads(readers.readCode, [
    [' 123 456\n', '123456'],
    ['１２３-４５６', '123456'],
    ['1234 5678 9012', '123456789012'],
    ['12345', /6 digits/],
    ['1234567', /code from the email/],
  ]);
  assertReads(readers.readLatitude, [
    ['48,85', 48.85],
    ['−3.5°', -3.5],
    ['91', /-90 to 90/],
    ['', /decimal degrees/],
  ]);
  assertReads(readers.readTimeZone, [
    [' America / New York ', 'America/New_York'],
    ['+01:00', /time zone like/],
  ]);
  assertReads(readers.readSlotMinutes, [
    [' 90 min', 90],
    ['1.5', /whole minutes/],
    ['5', /15 to 240/],
  ]);
});

test('a name cannot look blank or pose as a deleted account', () =>
  assertReads(readers.readDisplayName, [
    ['\ufe0f\ufe0f', /Enter your name/],
    ['\u034f\u0301\u{e0100}', /Enter your name/],
    ['A\ufe0f', /2 to 30/],
    ['⚽\ufe0f⚽\ufe0f', '⚽\ufe0f⚽\ufe0f'],
    ['Deleted player', /deleted accounts/],
    [' DELETED\u200b  Ｐlayer.', /deleted accounts/],
  ]));

test('a price in a currency with no decimals may have a thousands mark, and no fraction', () => {
  assertReads(readers.priceReader('JPY'), [
    ['12,345', 1_234_500],
    ['¥12345', 1_234_500],
    ['12.50', /no decimals/],
    ['12,345 jpy', 1_234_500],
    ['12¥50', /no decimals/],
  ]);
  assertReads(readers.priceReader('VND'), [['1.200.000 ₫', 120_000_000]]);
});

test('coordinates are read as a map gives them', () => {
  const lyon = { lat: 45.764, lng: 4.8357 };
  assertReads(readers.readCoordinates, [
    ...['45.7640, 4.8357', '45.7640,4.8357', '(45.7640 4.8357)', '45,7640; 4,8357', '45,7640, 4,8357'].map(
      (typed) => [typed, lyon],
    ),
    ['45,7640', /then the longitude/],
    ['145.7, 4.8', /Latitude: .*-90 to 90/],
  ]);
});
