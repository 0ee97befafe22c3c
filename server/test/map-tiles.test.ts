import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapTilesOf } from '../providers/here';

const now = new Date('2031-03-04T12:00:00Z');

test('with neither a key nor a template there are no tiles', () => {
  assert.equal(mapTilesOf({ attribution: '© Example' }, now), null);
});

test('a key gives HERE’s day and night tiles, and this year’s attribution', () => {
  const tiles = 'https://maps.hereapi.com/v3/base/mc/{z}/{x}/{y}/png8';
  assert.deepEqual(mapTilesOf({ apiKey: 'a&b$&' }, now), {
    light: `${tiles}?style=explore.day&size=512&ppi=400&apiKey=a%26b%24%26`,
    dark: `${tiles}?style=explore.night&size=512&ppi=400&apiKey=a%26b%24%26`,
    attribution: '© 2031 HERE',
  });
});

test('a template replaces HERE’s, with or without a key', () => {
  const template = 'https://tiles.example.com/{z}/{x}/{y}.png';
  assert.deepEqual(mapTilesOf({ template, attribution: '© Example' }, now), {
    light: template,
    dark: template,
    attribution: '© Example',
  });
  assert.equal(
    mapTilesOf({ template: `${template}?s={style}&k={apiKey}`, apiKey: 'key' }, now)?.dark,
    `${template}?s=explore.night&k=key`,
  );
});
