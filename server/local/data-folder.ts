import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import lockfile from 'proper-lockfile';
import type { Database } from '../db/database';
import { openEmbedded } from '../db/embedded';
import { StartupError } from '../startup-error';

async function isHolderRunning(pidFile: string) {
  try {
    const pid = Number(await readFile(pidFile, 'utf8'));
    return pid !== process.pid && process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** The embedded database has no lock of its own, and two processes on one folder lose commits. */
async function lock(folder: string) {
  const pidFile = join(folder, 'pid');
  // A killed holder's lock is taken over in seconds. A running one may be too busy to refresh it.
  const patience = (await isHolderRunning(pidFile))
    ? { stale: 60_000 }
    : { stale: 3000, retries: { retries: 20, factor: 1, minTimeout: 250 } };
  const release = await lockfile
    .lock(folder, { lockfilePath: join(folder, 'lock'), update: 1000, ...patience })
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ELOCKED') throw error;
      throw new StartupError(`Another server is using the data in ${folder}. Stop it, or set DATA_DIR.`);
    });
  await writeFile(pidFile, String(process.pid));
  return release;
}

/** Builds the database aside, so that a first start which is interrupted leaves no half-made one. */
async function create(dataDir: string) {
  const draft = `${dataDir}.new`;
  await rm(draft, { recursive: true, force: true });
  await (await openEmbedded({ dataDir: draft })).close();
  await rename(draft, dataDir);
}

export async function openDataFolder(path: string): Promise<Database> {
  const folder = resolve(path);
  await mkdir(folder, { recursive: true, mode: 0o700 }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot use ${folder} as DATA_DIR (${error.code}).`);
  });
  const unlock = await lock(folder);
  const dataDir = join(folder, 'postgres');
  if (!existsSync(dataDir)) await create(dataDir);
  const database = await openEmbedded({ dataDir });
  return {
    ...database,
    async close() {
      await database.close();
      await unlock();
    },
  };
}
