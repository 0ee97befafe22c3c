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
