// The phone talks to one API process, and whoever changes things to another, on one PostgreSQL database.
import { addMatch, PARIS, unique } from '../server/test/support/client';
import { startLocalProduct } from '../server/test/support/local-product';
import { createDatabase, startCluster } from '../server/test/support/postgres-cluster';
import { FROM_BUILD } from '../server/test/support/process';
import { CLOSED_UNAUTHENTICATED, HEARTBEAT_MS } from '../src/types/protocol/live';
import { test as base, expect } from './support/fixtures';
import { cardAt } from './support/scenes';
import { tapSocket } from './support/socket';

// Sooner than polling could. On a quiet machine, LIVE_WITHIN_MS=2000 checks the product's promise.
const soon = expect.configure({ timeout: Number(process.env.LIVE_WITHIN_MS ?? 8000) });

const test = base.extend({
  processes: [
    async ({ browserName: _ }, provide) => {
      const cluster = await startCluster();
      const processes = [];
      try {
        const settings = { DATABASE_URL: await createDatabase(cluster.url) };
        while (processes.length < 2) processes.push(await startLocalProduct(FROM_BUILD, settings));
        await provide(processes);
      } finally {
        await Promise.all(processes.map((process) => process.remove()));
        cluster.remove();
      }
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  product: [({ processes }, provide) => provide(processes[0]), { scope: 'worker' }],

  async scene({ openPhone, processes: [near, far] }, provide) {
    const centre = await far.addCentre();
    const user = await near.signIn({ favouriteCentreId: centre.id });
    const app = await openPhone();
    const socket = await tapSocket(app.page);
    const employ = ({ id }) => far.admin.post(`/centres/${id}/staff`, { email: user.email });
    const open = (who = user) => app.openAs(who);
    await provide({
      near,
      far,
      admin: far.admin,
      centre,
      user,
      app,
      socket,
      open,
      employ,
      book: async (who = user, time = '18:00') => who.post('/bookings', await centre.slot(time)),
      cancel: ({ id }) => far.admin.post(`/bookings/${id}/cancel`, { reason: 'Roof leak' }),
      async openDesk() {
        await employ(centre);
        await open();
        await app.tab('Centre');
        await app.day(7 + 3).click();
      },
    });
  },
});

/** Each opens a screen, and returns a change and what that screen must then show. */
const CASES = {
  async 'Booking shows that staff cancelled it'({ app, open, book, cancel }) {
    const booking = await book();
    await open();
    await app.tap(/Booked/);
    await expect(app.text(/^Confirmed/)).toBeVisible();
    return [() => cancel(booking), () => soon(app.text('Cancelled by the centre: Roof leak')).toBeVisible()];
  },

  async 'Home drops a cancelled booking, and the bell counts it'({ app, open, book, cancel }) {
    const booking = await book();
    await open();
    await expect(app.button(/Booked/)).toBeVisible();
    return [
      () => cancel(booking),
      () =>
        Promise.all([
          soon(app.button(/Booked/)).toBeHidden(),
          soon(app.button('Notifications, 1 unread')).toBeVisible(),
        ]),
    ];
  },

  async 'Notifications lists a new one'({ app, open, book, cancel }) {
    const booking = await book();
    await open();
    await app.tap('Notifications');
    await expect(app.heading('Nothing yet')).toBeVisible();
    return [() => cancel(booking), () => soon(app.text('The centre cancelled your booking')).toBeVisible()];
  },

  async 'Find lists a new match'({ app, open, far, centre }) {
    const [host, slot] = await Promise.all([far.signIn(), centre.slot()]);
    await open();
    await app.tab('Find');
    await expect(app.heading('No open matches')).toBeVisible();
    return [() => addMatch(host, slot), () => soon(cardAt(app, centre)).toContainText('9 places free')];
  },

  async 'the schedule shows a slot as taken'({ app, open, far, book }) {
    const other = await far.signIn();
    await open();
    await app.tap(/^Your centre/);
    await app.day(3).click();
    await expect(app.button(/^Pitch A, 18:00, free/)).toBeVisible();
    return [() => book(other), () => soon(app.button(/^Pitch A, 18:00, free/)).toBeHidden()];
  },

  async 'a private match, seen through its link, shows new guests'({ app, open, far, centre }) {
    const host = await far.signIn();
    const match = await addMatch(host, await centre.slot(), { isPublic: false });
    await open();
    await app.page.goto(`/m/${match.shareCode}`);
    await expect(app.heading('Players · 1 of 10')).toBeVisible();
    return [
      () => host.put(`/matches/${match.id}/guests`, { guestCount: 2 }),
      () => soon(app.heading('Players · 3 of 10')).toBeVisible(),
    ];
  },

  async 'a removed player’s phone forgets the private roster'({ app, open, far, centre, user }) {
    const host = await far.signIn();
    const { id, shareCode } = await addMatch(host, await centre.slot(), { isPublic: false });
    await user.post(`/matches/${id}/join`, { shareCode });
    await open();
    await app.tap(/Joined/);
    await expect.poll(app.storage).toContain('[\\"match\\",');
    await app.tap('Back');
    await app.tab('Settings');
    return [
      () => host.delete(`/matches/${id}/players/${user.id}`),
      () => expect.poll(app.storage).not.toContain(host.displayName),
    ];
  },

  async 'the desk lists a new reservation'({ app, openDesk, far, book }) {
    const other = await far.signIn();
    await openDesk();
    await expect(app.text('0 bookings')).toBeVisible();
    return [() => book(other), () => soon(app.text(other.displayName)).toBeVisible()];
  },

  async 'the clash notice appears'({ app, openDesk, far, book, admin, centre }) {
    await book(await far.signIn(), '22:00');
    await openDesk();
    await expect(app.text('1 booking')).toBeVisible();
    return [
      () => admin.patch(`/centres/${centre.id}`, { closeTime: '21:00' }),
      () => soon(app.button('Review clashes')).toBeVisible(),
    ];
  },

  async 'a staff form shows a colleague’s change, and keeps what was typed'({
    app,
    openDesk,
    admin,
    centre,
  }) {
    await openDesk();
    await app.tap('Manage centre');
    await app.tap(/^Hours and details/);
    await app.field('Address').fill('2 Typed Street');
    return [
      () => admin.patch(`/centres/${centre.id}`, { closeTime: '21:00' }),
      async () => {
        await soon(app.field('Closes')).toHaveValue('21:00');
        await expect(app.field('Address')).toHaveValue('2 Typed Street');
      },
    ];
  },

  async 'an admin’s list of staff shows a new member'({ app, open, near, centre, user, employ }) {
    await open(await near.newAdmin());
    await app.page.goto(`/desk/${centre.id}/staff`);
    await expect(app.text('Nobody yet.')).toBeVisible();
    return [() => employ(centre), () => soon(app.text(user.email)).toBeVisible()];
  },

  async 'new staff get the Centre tab'({ app, open, employ, centre }) {
    await open();
    return [() => employ(centre), () => soon(app.role('tab', 'Centre')).toBeVisible()];
  },

  async 'removed staff lose the screens and the stored emails, and are told'(scene) {
    const { app, openDesk, far, book, admin, centre, user } = scene;
    const booker = await far.signIn();
    await book(booker);
    await openDesk();
    await expect.poll(app.storage).toContain(booker.email);
    await app.tap('Manage centre');
    return [
      () => admin.delete(`/centres/${centre.id}/staff/${user.id}`),
      async () => {
        await soon(app.text('You are no longer on a centre’s staff.')).toBeVisible();
        await expect(app.heading(`Hi, ${user.displayName}`)).toBeVisible();
        await expect(app.role('tab', 'Centre')).toBeHidden();
        await expect.poll(app.storage).not.toContain(booker.email);
      },
    ];
  },

  async 'moved staff leave the old centre’s screens and data'({ app, openDesk, far, book, admin, employ }) {
    const booker = await far.signIn();
    const next = await admin.post('/centres', { ...PARIS, name: `Next ${unique()}` });
    await book(booker);
    await openDesk();
    await expect.poll(app.storage).toContain(booker.email);
    await app.tap('Manage centre');
    return [
      () => employ(next),
      async () => {
        await soon(app.heading(next.name)).toBeVisible();
        await expect(app.text('You now work at another centre.')).toBeVisible();
        await expect.poll(app.storage).not.toContain(booker.email);
      },
    ];
  },
};

for (const [name, arrange] of Object.entries(CASES)) {
  test(`${name}, by a hint`, async ({ scene }) => {
    const [change, check] = await arrange(scene);
    await scene.socket.settled();
    await change();
    await check();
  });

  test(`${name}, when a cut socket comes back`, async ({ scene }) => {
    const [change, check] = await arrange(scene);
    await scene.socket.settled();
    await scene.socket.cut();
    await change();
    scene.socket.mend();
    await check();
  });
}

test('hints flow again on the socket that replaces a cut one, a link’s too', async ({ scene }) => {
  const [change, check] = await CASES['a private match, seen through its link, shows new guests'](scene);
  await scene.socket.settled();
  await scene.socket.cut();
  scene.socket.mend();
  await scene.socket.settled();
  await change();
  await check();
});

test('a socket whose token has expired is replaced with a new token, and nobody is signed out', async ({
  scene,
}) => {
  const [change, check] = await CASES['Booking shows that staff cancelled it'](scene);
  await scene.socket.settled();
  const newToken = scene.app.page.waitForRequest(/securetoken/);
  await scene.socket.cut(CLOSED_UNAUTHENTICATED);
  scene.socket.mend();
  await newToken;
  await scene.socket.settled();
  await change();
  await check();
});

test('a socket that misses its heartbeat is replaced', async ({ scene }) => {
  const { app, open, socket } = scene;
  await app.page.clock.install();
  await open();
  await socket.settled();
  const before = socket.connections();
  await app.page.clock.fastForward(2 * HEARTBEAT_MS);
  await expect.poll(socket.connections).toBe(before + 1);
});

test('with no socket at all, the app polls', async ({ scene }) => {
  await scene.socket.cut();
  const [change] = await CASES['Booking shows that staff cancelled it'](scene);
  await change();
  await expect(scene.app.text('Cancelled by the centre')).toBeVisible({ timeout: 25_000 });
});

test('a connected app asks for nothing while it is idle, nor for strangers’ changes', async ({ scene }) => {
  const { app, open, socket, book, far, centre } = scene;
  const stranger = await far.signIn();
  await book();
  await app.page.clock.install();
  await open();
  await socket.settled();
  const before = socket.requests();
  await addMatch(stranger, await centre.slot('20:00'));
  // Three times the polling interval, and less than the silence that ends a socket.
  await app.page.clock.runFor(30_000);
  await socket.settled();
  expect(socket.requests()).toBe(before);
});

test('a change made during a slow refetch is not lost', async ({ scene }) => {
  const { app, openDesk, socket, book, far } = scene;
  const [first, second] = await Promise.all([far.signIn(), far.signIn()]);
  await openDesk();
  await socket.settled();
  await app.page.route(
    /reservations\?date=/,
    async (route) => {
      const response = await route.fetch();
      const before = socket.messages();
      await book(second, '19:00');
      await expect.poll(socket.messages).toBeGreaterThan(before);
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await book(first);
  await soon(app.text('2 bookings')).toBeVisible();
});

test('data whose refresh fails says how old it is, until a refresh works', async ({ scene }) => {
  const { app, openDesk, socket, book, far } = scene;
  await openDesk();
  await socket.settled();
  await app.page.route(/\/reservations/, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Something went wrong.' } }),
  );
  await book(await far.signIn());
  await soon(app.text('could not be refreshed')).toBeVisible();
  await expect(app.text(/^Last updated (just now|1 min ago)/)).toBeVisible();

  await app.page.unroute(/\/reservations/);
  await expect(app.text('1 booking')).toBeVisible({ timeout: 25_000 });
  await expect(app.text('Last updated')).toBeHidden();
});

test('a booking is read again when its time to cancel runs out', async ({ scene }) => {
  const { app, open, socket, book } = scene;
  const { id } = await book();
  // The reply is made to end the right to cancel in a moment.
  const until = new Date(Date.now() + 10_000);
  await app.page.route(`**/api/bookings/${id}`, async (route) => {
    const booking = await (await route.fetch()).json();
    await route.fulfill({ json: { ...booking, cancellableUntil: until, canCancel: Date.now() < +until } });
  });
  await open();
  await app.tap(/Booked/);
  await socket.settled();
  await expect(app.button('Cancel booking')).toBeHidden({ timeout: 25_000 });
});

test('an account deleted on another device is signed out', async ({ scene }) => {
  const { app, open, socket, user } = scene;
  await open();
  await socket.settled();
  await user.delete('/me');
  await soon(app.button('Send code')).toBeVisible();
});
