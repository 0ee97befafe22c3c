import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { expo, installIfNeeded, root } from './tools.js';

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'scripts/build.js'];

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

function buildWeb(folder) {
  expo('export', '--platform', 'web', '--output-dir', folder);
  for (const file of filesIn(folder).filter((path) => /\.(js|css|html|ttf)$/.test(path))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
    );
  }
}

// The Auth emulator is a small part of firebase-tools, which installs 330 MB, so that part is built in.
// The server's own packages stay outside, and so does a native module that the emulator never calls.
const onlyTheEmulator = {
  name: 'only-the-emulator',
  setup(build) {
    build.onResolve({ filter: /^[^./]/ }, ({ path, importer, kind }) => {
      const isOurs = !relative(root, importer).startsWith('node_modules');
      const isBuiltIn =
        kind === 'entry-point' || (isOurs ? path.startsWith('firebase-tools/') : path !== 're2');
      return isBuiltIn ? undefined : { external: true };
    });
  },
};

async function buildServer(folder) {
  const esbuild = await import('esbuild');
  await esbuild.build({
    entryPoints: [join(root, 'server/main.ts')],
    outdir: folder,
    bundle: true,
    splitting: true,
    plugins: [onlyTheEmulator],
    // The emulator is CommonJS.
    banner: {
      js: "import nodeModule from 'node:module';\nconst require = nodeModule.createRequire(import.meta.url);",
    },
    platform: 'node',
    format: 'esm',
    target: 'node20',
  });
  cpSync(join(root, 'server/db/migrations'), join(folder, 'migrations'), { recursive: true });
}

export async function build() {
  installIfNeeded();
  await buildIfChanged('web', ['App.tsx', 'index.ts', 'app.config.ts', 'assets', 'public', 'src'], buildWeb);
  await buildIfChanged('server', ['server', 'src/types'], buildServer);
}
