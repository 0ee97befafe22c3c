import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { expo, installIfNeeded, root } from './tools.js';

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'scripts/build.js'];
const WEB_INPUTS = [
  'App.tsx',
  'index.ts',
  'app.config.ts',
  'metro.config.cjs',
  'scripts/dropdown-lodash.js',
  'assets',
  'public',
  'src',
];

const filesIn = (path) =>
  statSync(path).isFile()
    ? [path]
    : readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)));

/** Builds dist/`name` unless its inputs are as they were the last time. */
async function buildIfChanged(name, inputs, build) {
  const hash = createHash('sha256');
  for (const file of [...SHARED_INPUTS, ...inputs].flatMap((input) => filesIn(join(root, input)))) {
    hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const folder = join(root, 'dist', name);
  const stamp = `${folder}.stamp`;
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  console.error(`Building the ${name === 'web' ? 'app for the web' : name}…`);
  for (const old of [stamp, folder]) rmSync(old, { recursive: true, force: true });
  await build(folder);
  writeFileSync(stamp, digest);
}

async function compress(file) {
  const content = readFileSync(file);
  writeFileSync(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(content, { params }));
}

async function buildWeb(folder) {
  expo('export', '--platform', 'web', '--output-dir', folder);
  const compressible = filesIn(folder).filter((path) => /\.(js|css|html|ttf)$/.test(path));
  await Promise.all(compressible.map(compress));
}

const EMULATOR_SOURCE = 'firebase-tools/lib/emulator/auth/server.js';
const EMULATOR_BUILD = './auth-emulator.cjs';

export async function buildServer(folder) {
  const esbuild = await import('esbuild');
  const forNode = { bundle: true, platform: 'node', target: 'node20' };
  // firebase-tools installs 330 MB, so the package carries only its Auth emulator.
  await esbuild.build({
    ...forNode,
    stdin: { contents: `export { createApp } from '${EMULATOR_SOURCE}';`, resolveDir: root },
    outfile: join(folder, EMULATOR_BUILD),
    format: 'cjs',
    // A native module that is optional there.
    external: ['re2'],
  });
  await esbuild.build({
    ...forNode,
    entryPoints: [join(root, 'server/main.ts')],
    outdir: folder,
    format: 'esm',
    splitting: true,
    packages: 'external',
    alias: { [EMULATOR_SOURCE]: EMULATOR_BUILD },
    external: [EMULATOR_BUILD],
  });
  cpSync(join(root, 'server/db/migrations'), join(folder, 'migrations'), { recursive: true });
}

export async function build() {
  installIfNeeded();
  await Promise.all([
    buildIfChanged('web', WEB_INPUTS, buildWeb),
    buildIfChanged('server', ['server', 'src/types'], buildServer),
  ]);
}
