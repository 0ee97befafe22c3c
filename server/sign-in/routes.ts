import { z } from 'zod';
import { EmailBody, SignInConfig, VerifyBody } from '../../src/types/api/sign-in';
import { NO_REPLY, PUBLIC, replyWith, type Api } from '../http/api';
import { unavailable } from '../refusal';
import type { Services } from '../services';
import { exchangeCode, sendCode } from './codes';

export function authRoutes(api: Api, services: Services) {
  api.get(
    '/auth/config',
    { config: PUBLIC, schema: { summary: 'What the Firebase SDK needs', response: replyWith(SignInConfig) } },
    async () => {
      const { signInConfig } = services.firebase;
      if (!signInConfig)
        throw unavailable('Sign-in is not set up yet.', new Error('FIREBASE_API_KEY is not set'));
      return signInConfig;
    },
  );

  api.post(
    '/auth/code',
    { config: PUBLIC, schema: { summary: 'Email a sign-in code', body: EmailBody, response: NO_REPLY } },
    async ({ body, ip }, reply) => {
      await sendCode(services, body.email, ip);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/verify',
    {
      config: PUBLIC,
      schema: {
        summary: 'Exchange a code for a Firebase custom token',
        body: VerifyBody,
        response: replyWith(z.object({ customToken: z.string() })),
      },
    },
    ({ body }) => exchangeCode(services, body.email, body.code),
  );
}
