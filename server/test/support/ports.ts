import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export async function listen(server: Server, port = 0) {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/**
 * Stays free until it is used: it is below the range that outgoing connections draw from,
 * and this process keeps the UDP port of the same number, so that no other test picks it.
 */
export async function freePort(): Promise<number> {
  const port = randomInt(12_000, 30_000);
  const [claim, server] = [createSocket('udp4').unref(), createServer()];
  try {
    await once(claim.bind(port, '127.0.0.1'), 'listening');
    await listen(server, port);
  } catch {
    claim.close();
    return freePort();
  }
  await once(server.close(), 'close');
  return port;
}
