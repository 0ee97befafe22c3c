// Runs the test files that it is given in one long-lived process a core, since loading and warming up
// the server costs more than most files' tests do. Each file still gets its own server and database.
import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';

/** These start first, so that the run does not end on one of them alone. */
const LONGEST =
  /\/(model|kill|local-mode|roles|bad-input|production|races|writes|push|failed-jobs|tencent-groups)\.test/;

const files = process.argv.slice(2).sort((one, other) => +LONGEST.test(other) - +LONGEST.test(one));
const taken = mkdtempSync(join(tmpdir(), 'football-tests-'));
process.once('exit', () => rmSync(taken, { recursive: true }));
process.env.TEST_PLAN = JSON.stringify({ files, taken });

// A worker makes much short-lived garbage, which a larger young generation collects less often.
process.execArgv.push('--max-semi-space-size=64');

const workers = Math.min(availableParallelism(), files.length, 8);
run({ files: Array(workers).fill(join(import.meta.dirname, 'worker.ts')), concurrency: workers })
  .on('test:fail', () => (process.exitCode = 1))
  .compose(new spec())
  .pipe(process.stdout);
