// What takes seconds to make is kept between runs, under a name that changes with its inputs.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';

export async function filesUnder(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() ? join(entry.parentPath, entry.name) : [])).sort();
}

export async function digestOf(files: string[], more = '') {
  const hash = createHash('sha256').update(more);
  for (const file of [...files, 'package-lock.json']) hash.update(file).update(await readFile(file));
  return hash.digest('hex').slice(0, 16);
}

/** Gives the path of what `make` wrote. Of processes that start together, one makes it. */
export async function madeOnce(kind: string, digest: string, make: (path: string) => Promise<void>) {
  const folder = join('node_modules/.cache', kind);
  const path = join(folder, digest);
  if (existsSync(path)) return path;
  await mkdir(folder, { recursive: true });
  const unlock = await lock(folder, {
    stale: 120_000,
    retries: { retries: 2400, factor: 1, minTimeout: 100 },
  });
  try {
    if (existsSync(path)) return path;
    for (const old of await readdir(folder)) await rm(join(folder, old), { recursive: true });
    // Renaming keeps a half-made one from being used.
    await make(`${path}.new`);
    await rename(`${path}.new`, path);
    return path;
  } finally {
    await unlock();
  }
}
