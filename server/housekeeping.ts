import type { FastifyBaseLogger } from 'fastify';
import { forgetOldAttempts } from './auth/allowances';
import type { Services } from './services';
import { forgetOldCodes } from './sign-in/codes';
import { retryRemovalsAtFirebase } from './users/deletion';

const INTERVAL_MS = 60_000;

/** Every chore can safely run in several processes at once. */
export async function doChores(services: Services, log: FastifyBaseLogger) {
  for (const chore of [forgetOldCodes, forgetOldAttempts, retryRemovalsAtFirebase]) {
    await chore(services).catch((err: unknown) =>
      log.warn({ err, chore: chore.name }, 'A chore failed and will be retried'),
    );
  }
}

export function startHousekeeping(services: Services, log: FastifyBaseLogger) {
  const timer = setTimeout(
    () => void doChores(services, log).then(() => timer.refresh()),
    INTERVAL_MS,
  ).unref();
}
