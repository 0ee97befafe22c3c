import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { exchangeAtEmulator } from '../../server/test/support/client';
import { expect } from './fixtures';
import { test as base } from './lost-replies';

const CLOCK_FILE = join(tmpdir(), `football-clock-${process.pid}`);
const NODE_OPTIONS = `--import ${pathToFileURL(resolve('e2e/support/shifted-clock.mjs'))}`;

/** Its server's clock can be moved, and goes back after each test. */
export const test = base.extend({
  settings: [{ CLOCK_FILE, NODE_OPTIONS }, { scope: 'worker' }],

  /** Takes the server and these phones to an instant, where each phone opens the app anew. */
  async travelTo({ product }, provide) {
    async function shiftBy(shift) {
      writeFileSync(CLOCK_FILE, String(shift));
      // Nothing but a new token shows the clock to a client.
      async function lead() {
        const { idToken } = await exchangeAtEmulator(product.url, product.admin.customToken);
        const { iat } = JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url'));
        return Math.abs(iat * 1000 - Date.now() - shift);
      }
      await expect.poll(lead).toBeLessThan(10_000);
    }
    await provide(async (instant, ...phones) => {
      await shiftBy(new Date(instant) - Date.now());
      for (const { page } of phones) {
        await page.clock.setSystemTime(instant);
        await page.goto('/');
      }
    });
    await shiftBy(0);
    rmSync(CLOCK_FILE);
  },
});
