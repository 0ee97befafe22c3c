// A restored backup brings back the callers whom staff have erased since. The server's log remembers their ids.
import { open } from 'node:fs/promises';
import { and, eq, isNotNull } from 'drizzle-orm';
import { erasedIdsIn } from '../customers/erasure-log';
import { isReachedBy } from '../customers/rows';
import type { Db } from '../db/database';
import { centres, customers } from '../db/schema';
import { StartupError } from '../startup-error';

async function readErasedIds(file: string) {
  const ids: string[] = [];
  try {
    for await (const line of (await open(file)).readLines()) ids.push(...erasedIdsIn(line));
  } catch (error) {
    throw new StartupError(`The log ${file} could not be read, so nothing was erased: ${String(error)}`);
  }
  return ids;
}

export async function findErasedCallers(db: Db, logFiles: string[]) {
  const loggedIds = (await Promise.all(logFiles.map(readErasedIds))).flat();
  const callers = await db
    .select({ id: customers.id, name: customers.name, centreName: centres.name })
    .from(customers)
    .innerJoin(centres, eq(centres.id, customers.centreId))
    .where(and(isReachedBy(loggedIds), isNotNull(customers.name)))
    .orderBy(centres.name, customers.name, customers.id);
  return { loggedCount: new Set(loggedIds).size, callers };
}
