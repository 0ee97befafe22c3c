import type { FastifyBaseLogger } from 'fastify';
import { forgetOldAttempts } from './auth/allowances';
import { announceMatch, announceToPlayer } from './availability/announce';
import { forgetOldAvailabilities } from './availability/availabilities';
import { emailConfirmation } from './bookings/confirmation';
import { importAtTencent, removeAtTencent } from './chat/tencent-accounts';
import { closeDueGroups, resumeTencent, syncGroup } from './chat/tencent-groups';
import { mirrorGroup, mirrorOverdue } from './chat/tencent-mirror';
import { forgetOldOriginals } from './chat/tencent-originals';
import { eraseDepartedCustomers } from './customers/departed';
import { logErasure } from './customers/erasure-log';
import type { Job } from './jobs/queue';
import { startWorker } from './jobs/worker';
import { forgetOldRemovals } from './matches/removals';
import { forgetOldComplaints } from './moderation/complaints';
import { emailNotification } from './notifications/email';
import { releaseHeldNotifications } from './notifications/held';
import { pushNotification, removeAtOneSignal } from './notifications/push';
import { forgetOldReminders, sendReminders } from './reminders/reminders';
import type { Services } from './services';
import { forgetOldCodes } from './sign-in/codes';
import { removeAtFirebase } from './users/erase';
import { forgetOldReceipts } from './writes/receipts';

/** Every kind of job. One that is missing here has no queue, and cannot be enqueued. */
export const JOBS: Job[] = [
  removeAtFirebase,
  removeAtOneSignal,
  pushNotification,
  emailNotification,
  emailConfirmation,
  announceMatch,
  announceToPlayer,
  syncGroup,
  mirrorGroup,
  importAtTencent,
  removeAtTencent,
  logErasure,
];

const CHORES = [
  sendReminders,
  releaseHeldNotifications,
  forgetOldReminders,
  forgetOldAvailabilities,
  forgetOldCodes,
  forgetOldAttempts,
  forgetOldReceipts,
  forgetOldOriginals,
  forgetOldRemovals,
  forgetOldComplaints,
  eraseDepartedCustomers,
  mirrorOverdue,
  closeDueGroups,
];
const CHORES_EVERY_MS = 60_000;

const attempt = (chore: (typeof CHORES)[number], services: Services, log: FastifyBaseLogger) =>
  chore(services).catch((err: unknown) =>
    log.warn({ err, chore: chore.name }, 'A chore failed and will be retried'),
  );

/** Every chore can safely run in several processes at once. */
export async function doChores(services: Services, log: FastifyBaseLogger) {
  for (const chore of CHORES) await attempt(chore, services, log);
}

/** Runs the jobs and the chores until the returned function is called. */
export async function startBackground(services: Services, log: FastifyBaseLogger) {
  await resumeTencent(services);
  const stopWorker = startWorker(services, log);
  // What fell due while no process ran does not wait for the first round.
  const catchingUp = attempt(sendReminders, services, log);
  const timer = setInterval(() => void doChores(services, log), CHORES_EVERY_MS).unref();
  return async () => {
    clearInterval(timer);
    await catchingUp;
    return stopWorker();
  };
}
