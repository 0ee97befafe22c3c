// One of the processes of `run.ts`. It runs each file that no other has taken, as a suite that scopes its hooks.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';
import { reuseCopies } from './prepared-database';
import { shareEmulator } from './world';

const { files, taken } = JSON.parse(process.env.TEST_PLAN);
const closeCopies = reuseCopies();
const emulator = await shareEmulator();

for (const [index, file] of files.entries()) {
  // It gives a path only to the process that made the folder.
  const isMine = mkdirSync(join(taken, String(index)), { recursive: true });
  if (isMine) await describe(file, () => import(pathToFileURL(file).href));
}

await Promise.all([emulator.close(), closeCopies()]);
// A file whose set-up failed may have left a server listening.
setTimeout(() => process.exit(), 10_000).unref();
