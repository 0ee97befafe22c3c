import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

const byNumber = new Intl.Collator('en', { numeric: true });

/** Only the app names its version, so other programs are never refused. */
export function refuseOldApps(api: FastifyInstance, oldestVersion: string) {
  api.addHook('onRequest', ({ headers: { 'app-version': version } }, _reply, done) => {
    const isTooOld = typeof version === 'string' && byNumber.compare(version, oldestVersion) < 0;
    done(
      isTooOld
        ? new Refusal('app_too_old', 'This version of the app is too old. Update it to go on.')
        : undefined,
    );
  });
}
