import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CIPHER, sealedBy } from '../db/sealed';

const TEXT = '{"displayName":"Zoë ⚽"}';
const { seal, unseal } = sealedBy('one secret');
const bytes = Buffer.from(seal(TEXT), 'base64');
const open = (sealed) => unseal(sealed.toString('base64'), CIPHER);

test('a sealed text opens whole, with its own secret alone, and never looks the same twice', () => {
  assert.equal(open(bytes), TEXT);
  assert.ok(!bytes.includes('displayName'));
  assert.notEqual(seal(TEXT), seal(TEXT));
  assert.throws(() => sealedBy('another secret').unseal(seal(TEXT), CIPHER), /authenticate/);
});

test('a sealed text is refused with any byte changed, or cut short anywhere', () => {
  for (const [index, byte] of bytes.entries()) {
    assert.throws(() => open(Buffer.from(bytes).fill(byte ^ 1, index, index + 1)), /authenticate/);
    assert.throws(() => open(bytes.subarray(0, index)));
  }
});
