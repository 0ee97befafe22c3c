import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FROM_BUILD, startServer } from '../../server/test/support/process';

/** A first start, with its migrations and samples, is made once. Each worker's server gets a copy of its data. */
export default async function prepareData() {
  const folder = mkdtempSync(join(tmpdir(), 'football-prepared-'));
  await (await startServer({ DATA_DIR: folder }, FROM_BUILD)).stop();
  process.env.PREPARED_DATA_DIR = folder;
  return () => rmSync(folder, { recursive: true });
}
