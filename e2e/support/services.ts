import { startLocalProduct } from '../../server/test/support/local-product';
import { FROM_BUILD } from '../../server/test/support/process';
import { test } from './fixtures';

/** Tests whose product is set to use an outside service's stand-in, which they get as `standIn`. */
export const testWith = (startStandIn) =>
  test.extend({
    standIn: [
      async ({ browserName: _ }, provide) => {
        const standIn = await startStandIn();
        await provide(standIn);
        standIn.close();
      },
      { scope: 'worker' },
    ],
    product: [
      async ({ standIn }, provide) => {
        const product = await startLocalProduct(FROM_BUILD, standIn.settings);
        await provide(product);
        await product.remove();
      },
      { scope: 'worker', timeout: 120_000 },
    ],
  });
