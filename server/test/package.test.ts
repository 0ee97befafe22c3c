import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { test } from 'node:test';
import { build } from 'esbuild';
import manifest from '../../package.json';

test('the package brings what the server imports and nothing else, at the locked versions', async () => {
  const { metafile } = await build({
    entryPoints: ['server/main.ts'],
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    metafile: true,
    write: false,
  });
  const imported = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.filter(({ path }) => !isBuiltin(path)))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);
  // The build puts the emulator from firebase-tools into the server itself.
  assert.deepEqual(new Set(imported), new Set([...Object.keys(manifest.dependencies), 'firebase-tools']));
  assert.ok(manifest.bundleDependencies);
});

test('the lockfile names no registry', () => {
  assert.doesNotMatch(readFileSync('package-lock.json', 'utf8'), /"resolved":/);
});
