import { z } from 'zod';
import { EmailBody, SignInConfig, VerifyBody, VerifyHeaders } from '../../src/types/api/sign-in';
import { CODE_DIGITS_HEADER } from '../../src/types/rules/limits';
import { forAnyone, NO_REPLY, replyWith, type Api } from '../http/api';
import { unavailable } from '../refusal';
import type { Services } from '../services';
import { sendCode } from '../sign-in/send';
import { exchangeCode } from '../sign-in/verify';

export function signInRoutes(api: Api, services: Services) {
  api.get(
    '/auth/config',
    forAnyone('What the Firebase SDK needs', { response: replyWith(SignInConfig) }),
    async () => {
      const { signInConfig } = services.firebase;
      if (!signInConfig)
        throw unavailable('Sign-in is not set up yet.', new Error('FIREBASE_API_KEY is not set'));
      return signInConfig;
    },
  );

  api.post(
    '/auth/code',
    forAnyone('Email a sign-in code', {
      description: `The ${CODE_DIGITS_HEADER} header of the reply is the length of the code.`,
      body: EmailBody,
      response: NO_REPLY,
    }),
    async ({ body, ip }, reply) => {
      const digits = await sendCode(services, body.email, ip);
      reply.header(CODE_DIGITS_HEADER, digits);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/verify',
    forAnyone('Exchange a code for a Firebase custom token', {
      headers: VerifyHeaders,
      body: VerifyBody,
      response: replyWith(z.object({ customToken: z.string() })),
    }),
    ({ body, ip, headers }) =>
      exchangeCode(services, { ...body, ip, idempotencyKey: headers['idempotency-key'] }),
  );
}
