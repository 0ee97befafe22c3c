import { hash } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { idempotencyKey } from '../../src/types/api/writes';
import type { Db } from '../db/database';
import { COMMIT_WITHIN_MS } from '../db/deadline';
import type { Api } from '../http/api';
import { invalidField, Refusal } from '../refusal';
import type { Services } from '../services';
import { metReceipt, receiptFor, type Receipt } from './receipts';
import { runWrite, type Write } from './write';

type Work<Result> = (w: Write) => Promise<Result>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Carries out a signed-in request's change: in time, and once for its `Idempotency-Key`. No result is a 204. */
    write<Result>(this: void, work: Work<Result>): Promise<Result>;
  }
}

const withdrawn = () => new Refusal('withdrawn', 'This request was withdrawn before it arrived. Try again.');

const replyIn = ({ reply }: Receipt): unknown => (reply === null ? undefined : JSON.parse(reply));

function hashOf({ method, url, body }: FastifyRequest) {
  const content = Buffer.isBuffer(body) ? hash('sha256', body) : JSON.stringify(body);
  return hash('sha256', `${method} ${url} ${content}`, 'base64url');
}

/** Expects a first time. A repeat is undone when it meets the receipt, or is refused by what the first did. */
async function writeOnce<Result>(services: Services, reply: FastifyReply, work: Work<Result>) {
  const { request } = reply;
  const deadline = performance.now() - reply.elapsedTime + COMMIT_WITHIN_MS;
  const options = { actor: request.user, deadline };
  const header = request.headers['idempotency-key'];
  if (header === undefined) return runWrite(services, work, options);

  const key = idempotencyKey.safeParse(header);
  if (!key.success)
    throw invalidField('Idempotency-Key', key.error.issues.map(({ message }) => message).join());
  const receipt = receiptFor(request.user.id, key.data);
  // With the key, so that the hash cannot confirm a guess at what was sent.
  const requestHash = hash('sha256', key.data + hashOf(request), 'base64url');

  function record(atCommit: Db, result: Result) {
    const text = result === undefined ? null : String(reply.serialize(result));
    return receipt.store(atCommit, { requestHash, reply: text }, services.now());
  }

  try {
    return await runWrite(services, work, { ...options, record });
  } catch (error) {
    const mayBeRepeat = error instanceof Refusal || metReceipt(error);
    const first = mayBeRepeat && (await receipt.read(services.database.db));
    if (!first) throw error;
    if (first.requestHash === null) throw withdrawn();
    if (first.requestHash !== requestHash)
      throw new Refusal('key_reused', 'This Idempotency-Key was used for another request. Send a new one.');
    // As it was sent, since an earlier release may have written it without today's fields.
    const { reply: text } = first;
    if (text !== null) reply.type('application/json; charset=utf-8').serializer(() => text);
    return replyIn(first) as Result;
  }
}

export function serveWrites(api: Api, services: Services) {
  api.decorateRequest('write');
  api.addHook('onRequest', (request, reply, done) => {
    request.write = async (work) => {
      const result = await writeOnce(services, reply, work);
      if (result === undefined) reply.code(204);
      return result;
    };
    done();
  });
}

/** Whether the request with this key was carried out. If it was not, it now never will be. */
export const findOutcome = ({ database, now }: Services, userId: string, key: string) =>
  database.transaction(async (tx) => {
    const receipt = receiptFor(userId, key);
    await receipt.withdraw(tx, now());
    const first = await receipt.read(tx);
    return first?.requestHash ? { isDone: true, reply: replyIn(first) } : { isDone: false };
  });
