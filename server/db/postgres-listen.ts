import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Listener } from './database';

const RECONNECT_MS = 500;
const CHECK_MS = 10_000;

/** Listens on a connection of its own, and makes a new one whenever that is lost. */
export async function listenOn(config: pg.ClientConfig, channel: string, listener: Listener) {
  const stopping = new AbortController();
  const pause = (ms: number, signal: AbortSignal) => sleep(ms, undefined, { signal, ref: false });

  async function listenUntilLost(onReady: () => void) {
    const client = new pg.Client(config);
    const lost = new AbortController();
    const lose = () => lost.abort();
    stopping.signal.addEventListener('abort', lose, { signal: lost.signal });
    client.on('error', lose).on('notification', ({ payload = '' }) => listener.onMessage(payload));
    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
      listener.onListening(true);
      onReady();
      // A connection that only waits would never notice that its peer has vanished.
      for (;;) await pause(CHECK_MS, lost.signal).then(() => client.query('select'));
    } catch {
      lose();
      listener.onListening(false);
      onReady();
      void client.end().catch(() => undefined);
    }
  }

  async function keepListening(onReady: () => void) {
    while (!stopping.signal.aborted) {
      await listenUntilLost(onReady);
      await pause(RECONNECT_MS, stopping.signal).catch(() => undefined);
    }
  }

  await new Promise<void>((resolve) => void keepListening(resolve));
  return async () => stopping.abort();
}
