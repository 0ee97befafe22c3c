import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { REFUSAL_STATUS, type RefusalBody } from '../../src/types/protocol/refusals';
import type { Database } from '../db/database';
import { Refusal } from '../refusal';

export const MAX_BODY_KB = 64;

const UNREADABLE = 'The request could not be read. Send a JSON object to a valid address.';

function invalidInput(issues: NonNullable<FastifyError['validation']>): RefusalBody {
  const fields: Record<string, string> = {};
  for (const { instancePath, message = UNREADABLE } of issues) {
    const [, field] = instancePath.split('/');
    if (field) fields[field] ??= message;
  }
  return { code: 'invalid_input', message: Object.values(fields)[0] ?? UNREADABLE, fields };
}

function explain(error: FastifyError, database: Database, request: FastifyRequest): RefusalBody {
  if (error instanceof Refusal) return error.body;
  if (error.validation) return invalidInput(error.validation);
  if (error.statusCode === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    const most = kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`;
    return { code: 'too_large', message: `This can be at most ${most}. Send something smaller.` };
  }
  if (error.statusCode && error.statusCode < 500) return invalidInput([]);
  if (database.isOutage(error))
    return { code: 'unavailable', message: 'We cannot be reached right now. Try again in a moment.' };
  return { code: 'internal', message: 'Something went wrong on our side. Try again.' };
}

export const errorHandler =
  (database: Database) => (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const body = explain(error, database, request);
    const status = REFUSAL_STATUS[body.code];
    if (status >= 500) request.log.error({ err: error }, 'Request failed');
    void reply.code(status).send(body);
  };

export function refuseUnknownAddress(): never {
  throw new Refusal('not_found', 'There is nothing at this address.');
}
