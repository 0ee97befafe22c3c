import { addMatch } from '../../server/test/support/client';
import { test as base, expect } from './fixtures';
import { lossyNetwork } from './lossy';
import { tapSocket } from './socket';

export const FINDING_OUT = /may have gone through/;
export const NOT_DONE = /did not go through/;

export const test = base.extend({
  async scene({ openPhone, product }, provide) {
    const centre = await product.addCentre();
    const user = await product.signIn({ favouriteCentreId: centre.id });
    const app = await openPhone();
    const socket = await tapSocket(app.page);
    const open = (address = '/', who = user) => app.openAs(who, address);
    const slot = await centre.slot();
    const { dates } = await centre.schedule();
    await provide({
      product,
      centre,
      slot,
      user,
      app,
      socket,
      open,
      openAsStaff: async (address) => open(address, await product.staffOf(centre)),
      openAsAdmin: async (address) => open(address, await product.newAdmin()),
      deskDay: () => product.admin.get(`/centres/${centre.id}/reservations?date=${dates[3]}`),
      other: await product.signIn(),
      async openOwnMatch(options) {
        const match = await addMatch(user, slot, options);
        await open(`/matches/${match.id}`);
        return { match, read: () => user.get(`/matches/${match.id}`) };
      },
    });
  },
});

export const count = (items, test = (_item) => true) => items.filter(test).length;

/**
 * `arrange` leads up to a write. It returns the `button` that sends it, what the screen `shows` once it is done,
 * and how many `times` the server has done it.
 */
export async function loseAndRecover(scene, arrange) {
  const { app } = scene;
  const { button, role = 'button', shows, times, signsOut } = await arrange(scene);
  const send = () => app.role(role, button).click();
  const network = await lossyNetwork(app.page);

  network.loseNext('request');
  await send();
  await expect(app.text(FINDING_OUT).first()).toBeVisible();
  network.mend();
  await expect(app.text(NOT_DONE).first()).toBeVisible();
  expect((await network.deliverLate(network.writes[0])).ok()).toBe(false);
  expect(await times()).toBe(0);

  network.loseNext('reply');
  await send();
  await expect.poll(times).toBe(1);
  if (!signsOut) await expect(app.text(FINDING_OUT).first()).toBeVisible();
  network.mend();
  await expect(shows).toBeVisible();
  await expect(app.text(FINDING_OUT)).toHaveCount(0);
  await expect(app.text(NOT_DONE)).toHaveCount(0);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  expect([network.writes.length, await times()]).toEqual([2, 1]);
}

export const losingBoth =
  (arrange) =>
  async ({ scene }) => {
    await scene.socket.cut();
    await loseAndRecover(scene, arrange);
  };
