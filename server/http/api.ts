import type {
  FastifyBaseLogger,
  FastifyContextConfig,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { NoContent, RefusalReply } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const PUBLIC = { access: 'public' } as const;

export const replyWith = <Reply extends z.ZodType>(reply: Reply) => ({ 200: reply, default: RefusalReply });
export const NO_REPLY = { 204: NoContent, default: RefusalReply };

/** A route's options begin with who may call it. */
const forAccess =
  (access: FastifyContextConfig['access']) =>
  <Schema extends object>(summary: string, schema: Schema) => ({
    config: { access },
    schema: { summary, ...schema },
  });

export const forAnyone = forAccess('public');
export const forUsers = forAccess(undefined);
export const forSuspendedToo = forAccess('even-suspended');
export const forAdmins = forAccess('admin');

/** Its address has an `:id`, unless `schema` says more. */
export const forStaff = <Schema extends object>(summary: string, schema: Schema) => ({
  config: { access: 'staff' } as const,
  schema: { summary, params: IdParams, ...schema } as Omit<
    { summary: string; params: typeof IdParams },
    keyof Schema
  > &
    Schema,
});
