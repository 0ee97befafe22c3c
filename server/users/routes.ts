import { setTimeout as sleep } from 'node:timers/promises';
import { Me, ProfileBody } from '../../src/types/api/users';
import { NO_REPLY, replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { updateProfile } from './accounts';
import { deleteAccount, removeAtFirebase } from './deletion';

const FIREBASE_PATIENCE_MS = 2000;

export function userRoutes(api: Api, services: Services) {
  api.get(
    '/me',
    { schema: { summary: 'The signed-in user', response: replyWith(Me) } },
    async ({ user }) => user,
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change the profile', body: ProfileBody, response: replyWith(Me) } },
    ({ user, body }) => updateProfile(services, user, body),
  );

  api.delete(
    '/me',
    { schema: { summary: 'Delete the account and its data', response: NO_REPLY } },
    async ({ user, log }, reply) => {
      const removal = removeAtFirebase(services, await deleteAccount(services, user)).catch((err: unknown) =>
        log.warn({ err }, 'Removal at Firebase failed and will be retried'),
      );
      await Promise.race([removal, sleep(FIREBASE_PATIENCE_MS, undefined, { ref: false })]);
      return reply.code(204).send();
    },
  );
}
