import { test as base, expect } from '@playwright/test';
import { startLocalProduct } from '../../server/test/support/local-product';
import { FROM_BUILD } from '../../server/test/support/process';
import { phone } from './browser';
import { Phone } from './Phone';

export { expect };

export const test = base.extend({
  /** A spec that sets these gets a server of its own. */
  settings: [{}, { scope: 'worker', option: true }],

  product: [
    async ({ settings }, provide) => {
      const product = await startLocalProduct(FROM_BUILD, settings, process.env.PREPARED_DATA_DIR);
      await provide(product);
      await product.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Opens a phone of its own for each call, signed in if given a user. Any page error fails the test. */
  async openPhone({ browser, product }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async (user, options = {}) => {
      const context = await browser.newContext({ ...phone, baseURL: product.url, ...options });
      contexts.push(context);
      // The headless shell tells this of no change. Without it the app hears `offline`, as it does in Safari.
      await context.addInitScript('delete Navigator.prototype.connection');
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.message));
      page.on(
        'console',
        (message) => message.text().includes('Content Security Policy') && errors.push(message.text()),
      );
      const opened = new Phone(page, product.mailbox.codeFor);
      if (user) await opened.openAs(user);
      return opened;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
