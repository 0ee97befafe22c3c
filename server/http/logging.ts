import type { FastifyInstance } from 'fastify';

/** Logs the root cause alone: the errors around a failed query quote its values. */
export function describeError(error: Error) {
  let cause: NodeJS.ErrnoException = error;
  while (cause.cause instanceof Error) cause = cause.cause;
  const { name, code, message, stack = '' } = cause;
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  return {
    type: name,
    code,
    message: String(message).replace(/\S+@\S+/g, '[email]'),
    stack: frames.join('\n'),
  };
}

const MAX_UNWRITTEN_BYTES = 4 * 1024 * 1024;

/** Drops the lines that cannot be written. Pino's own output retries for ever when the disk is full. */
function lossyStdout() {
  const stdout = process.stdout.on('error', () => undefined);
  return {
    write(line: string) {
      if (stdout.writableLength < MAX_UNWRITTEN_BYTES) stdout.write(line);
    },
  };
}

export const loggerOptions = (level: string, stream = lossyStdout()) => ({
  level,
  stream,
  serializers: { err: describeError },
});

/** Logs the route's pattern and never the address, which may hold a share code or a calendar's secret. */
export function logRequests(app: FastifyInstance) {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'Request',
    );
    done();
  });
}
