import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export async function listen(server: Server, port = 0) {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Below the range that outgoing connections draw from, so that it stays free until it is used. */
export async function freePort(): Promise<number> {
  const server = createServer();
  const port = await listen(server, randomInt(12_000, 30_000)).catch(() => undefined);
  if (!port) return freePort();
  await once(server.close(), 'close');
  return port;
}
