import { z } from 'zod';
import { text } from './common';

/** What the operator has turned on. None of it is secret, and each part is null until it is set. */
export const AppConfig = z.object({
  termsUrl: text.nullable(),
  privacyUrl: text.nullable(),
  supportEmail: text.nullable(),
  oneSignalAppId: text.nullable(),
  mapTiles: z
    .object({ light: text, dark: text, attribution: text })
    .nullable()
    .describe('Address templates with {z}, {x} and {y}'),
});
export type AppConfig = z.infer<typeof AppConfig>;
