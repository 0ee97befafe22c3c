// The part of an upgrade that SQL cannot do. Its migration asks for it with a row in `pending_upgrades`.
import { eq } from 'drizzle-orm';
import { pendingUpgrades } from '../db/schema';
import type { Services } from '../services';
import { runWrite, type Write } from '../writes/write';
import { indexBookers } from './index-bookers';
import { respellAddresses } from './respell-addresses';
import { sortOutCustomers } from './sort-out-customers';
import { resumeRemovals } from './waiting-jobs';

async function upgrade(w: Write) {
  const { tx } = w;
  // Another process waits here for the row, and finds it gone unless this one fails or is killed.
  const taken = await tx.delete(pendingUpgrades).where(eq(pendingUpgrades.release, '0.4')).returning();
  if (taken.length === 0) return;
  await respellAddresses(tx);
  await indexBookers(tx);
  await sortOutCustomers(tx);
  await resumeRemovals(w);
}

export const finishUpgrade = (services: Services) => runWrite(services, upgrade, { deadline: Infinity });
