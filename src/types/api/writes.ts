import { z } from 'zod';

export const idempotencyKey = z
  .string('Use 1 to 255 visible ASCII characters as the key.')
  .regex(/^[!-~]{1,255}$/);

export const OutcomeBody = z.object({ key: idempotencyKey });

export const WriteOutcome = z.object({
  isDone: z.boolean().describe('If false, the request was not carried out and now never will be'),
  reply: z.unknown().optional().describe('The reply that was lost, if it had a body'),
});
export type WriteOutcome = z.infer<typeof WriteOutcome>;
