import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { digestOf, filesUnder, madeOnce } from './made-once';
import { freePort } from './ports';

export const FROM_BUILD = ['dist/server/main.js'];

export type Environment = Record<string, string | undefined>;

export async function waitFor<Found>(look: () => Found | Promise<Found>, limitMs = 90_000) {
  const startedAt = Date.now();
  const waitedMs = () => Date.now() - startedAt;
  // Most waits are over at once, and a long one must not take the processor from what it waits for.
  for (; waitedMs() < limitMs; await sleep(Math.min(10 + waitedMs() / 20, 100))) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(`Gave up waiting for ${look.toString()}`);
}

/** The server as its source now stands, without the web app. It is bundled, since loading the source costs each start seconds. */
export async function serverFromSource() {
  const source = [...(await filesUnder('server')), ...(await filesUnder('src/types'))];
  const digest = await digestOf([
    ...source.filter((file) => !file.startsWith(join('server', 'test'))),
    'package.json',
    'scripts/build.js',
  ]);
  const { buildServer } = await import(new URL('../../../scripts/build.js', import.meta.url).href);
  return join(await madeOnce('test-server', digest, buildServer), 'main.js');
}

/** Runs the product as a process of its own, with only the given settings. */
export async function spawnServer(settings: Environment, args?: string[], output: 'pipe' | number = 'pipe') {
  const env = {
    PATH: process.env.PATH,
    PORT: String(await freePort()),
    AUTH_EMULATOR_PORT: String(await freePort()),
    ...settings,
  };
  const child = spawn(process.execPath, args ?? [await serverFromSource()], {
    env,
    stdio: ['ignore', output, 'pipe'],
  });
  const killAtExit = () => child.kill('SIGKILL');
  process.once('exit', killAtExit);
  const printed = { stdout: '', stderr: '' };
  const LAST_MEGABYTE = -1_000_000;
  child.stdout?.setEncoding('utf8').on('data', (text: string) => {
    printed.stdout += text;
    if (printed.stdout.length > -2 * LAST_MEGABYTE) printed.stdout = printed.stdout.slice(LAST_MEGABYTE);
  });
  child.stderr?.setEncoding('utf8').on('data', (text: string) => (printed.stderr += text));
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', killAtExit);
    return code as number | null;
  });
  const url = `http://127.0.0.1:${env.PORT}`;

  return {
    url,
    env,
    printed,
    exited,
    pid: Number(child.pid),
    ready: () =>
      waitFor(() => {
        if (child.exitCode !== null) throw new Error(`The server ended: ${printed.stderr}`);
        return fetch(`${url}/api/health`).then(
          (response) => response.ok,
          () => false,
        );
      }),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

export async function startServer(settings: Environment, args?: string[]) {
  const server = await spawnServer(settings, args);
  await server.ready();
  return server;
}
