import type {
  FastifyBaseLogger,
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
export const EVEN_SUSPENDED = { access: 'even-suspended' } as const;
export const STAFF = { access: 'staff' } as const;
export const ADMIN = { access: 'admin' } as const;

export const replyWith = <Reply extends z.ZodType>(reply: Reply) => ({ 200: reply, default: RefusalReply });
export const NO_REPLY = { 204: NoContent, default: RefusalReply };

/** The options of a route for staff, whose address has an `:id` unless `schema` says more. */
export const forStaff = <Schema extends object>(summary: string, schema: Schema) => ({
  config: STAFF,
  schema: { summary, params: IdParams, ...schema } as Omit<
    { summary: string; params: typeof IdParams },
    keyof Schema
  > &
    Schema,
});
