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
    settings: [({ standIn }, provide) => provide(standIn.settings), { scope: 'worker' }],
  });
