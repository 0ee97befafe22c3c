import { z } from 'zod';
import { readCode, readEmail } from '../rules/readers';
import { text } from './common';
import { typed } from './inputs';

/** What the app needs to start the Firebase SDK. None of it is secret. */
export const SignInConfig = z.object({ apiKey: text, projectId: text, emulatorUrl: text.nullable() });
export type SignInConfig = z.infer<typeof SignInConfig>;

export const EmailBody = z.object({ email: typed(readEmail) });
export const VerifyBody = EmailBody.extend({ code: typed(readCode) });
export const VerifyHeaders = z.looseObject({
  'idempotency-key': z.string('Use an Idempotency-Key of 1 to 255 characters.').min(1).max(255).optional(),
});
