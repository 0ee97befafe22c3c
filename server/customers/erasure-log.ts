// The log outlives the database, so a restore can erase again whoever was erased since its backup.
import type { Job } from '../jobs/queue';

/** No `LOG_LEVEL` drops this line. */
export const logErasure: Job<{ erasedCustomerIds: string[] }> = {
  name: 'log-erasure',
  run: async (_services, { erasedCustomerIds }, log) =>
    log.child({}, { level: 'info' }).info({ erasedCustomerIds }, 'Customers were erased'),
};

/** The ids in a line of the log, also where a collector has put a prefix before it or quoted it. */
export const erasedIdsIn = (line: string): string[] =>
  /erasedCustomerIds[\\"]+:\s*\[([^\]]*)/.exec(line)?.[1]?.match(/[\w-]+/g) ?? [];
