// What the app says when a request fails, and for how long.
import { addMatch } from '../server/test/support/client';
import { formatKickOff } from '../src/types/wording/phrases';
import { expect } from './support/fixtures';
import { lossyNetwork } from './support/lossy';
import { FINDING_OUT, NOT_DONE, test } from './support/lost-replies';

const CONFIRM = /^Confirm booking/;

/** Loses a write and leaves its screen, so that its outcome is told above the next. */
async function loseAndLeave(app, network, button, part = 'request') {
  network.loseNext(part);
  await app.tap(button);
  await expect(app.text(FINDING_OUT)).toBeVisible();
  await app.tap('Back');
  network.mend();
}

test('a lost booking is named, outlasts another slot’s, and goes when its retry works', async ({ scene }) => {
  const { app, open, centre } = scene;
  const localDate = (await centre.schedule()).dates[3];
  const notice = app.text(
    `Your booking (Pitch A, ${formatKickOff({ localDate, localStart: '18:00' })}) did not go through.`,
  );
  await open();
  const network = await lossyNetwork(app.page);
  await app.openSlot();
  await loseAndLeave(app, network, CONFIRM);
  await expect(app.text(NOT_DONE)).toBeVisible();
  await expect.soft(notice).toBeVisible();

  await app.tap(/^Pitch A, 20:00, free/);
  await app.tap(CONFIRM);
  await expect(app.button(/20:00.*Booked/)).toBeVisible();
  await expect(app.text(NOT_DONE)).toBeVisible();

  await app.openSlot();
  await app.tap(CONFIRM);
  await expect(app.button(/18:00.*Booked/)).toBeVisible();
  await expect(app.text(NOT_DONE)).toHaveCount(0);
});

test('a request that is given up only after its retry has worked is not told', async ({ scene }) => {
  const { app, open } = scene;
  await open();
  await app.openSlot();
  const held = new Promise((resolve) => app.page.route('**/api/bookings', resolve, { times: 1 }));
  await app.tap(CONFIRM);
  const first = await held;
  await app.tap('Back');
  await app.tap(/^Pitch A, 18:00, free/);
  await app.tap(CONFIRM);
  await expect(app.button(/18:00.*Booked/)).toBeVisible();

  await Promise.all([app.page.waitForResponse('**/writes/settle'), first.abort()]);
  await expect(app.text(FINDING_OUT)).toHaveCount(0);
  await expect(app.text(NOT_DONE)).toHaveCount(0);
});

test('“went through” names its match, and goes once the player has left it', async ({ scene }) => {
  const { app, open, other, slot, socket } = scene;
  const match = await addMatch(other, slot);
  await socket.cut();
  await open(`/matches/${match.id}`);
  await loseAndLeave(app, await lossyNetwork(app.page), 'Join match', 'reply');
  await expect
    .soft(app.text(`Joining the match (Pitch A, ${formatKickOff(match)}) went through.`))
    .toBeVisible();
  await app.tap(/Joined/);
  await app.tap('More');
  await app.tap('Leave match');
  await app.tap('Yes, leave');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await expect(app.text(/went through/)).toHaveCount(0);
});

test('a write that an earlier release left unanswered is told, and overtaken', async ({ scene }) => {
  const { app, open } = scene;
  await open();
  await app.page.addInitScript(() => {
    const session = JSON.parse(localStorage.session);
    session.state.pendingWrites = [{ key: 'left-by-0-3', target: 'POST /bookings', what: 'Your booking' }];
    localStorage.session = JSON.stringify(session);
  });
  await app.page.reload();
  await expect(app.text('Your booking did not go through.')).toBeVisible();
  await app.openSlot();
  await app.tap(CONFIRM);
  await expect(app.button(/18:00.*Booked/)).toBeVisible();
  await expect(app.text(NOT_DONE)).toHaveCount(0);
});

const page = (status) => ({ status, contentType: 'text/html', body: '<h1>A page</h1>' });

test('a failed read and a failed write say what answered', async ({ scene }) => {
  const { app, open, centre } = scene;
  await open();
  await app.openSlot();
  const answers = [
    [page(500), 'The server has a problem'],
    [{ status: 500, json: { code: 'internal', message: 'Our fault.' } }, 'Our fault.'],
    [page(403), 'turned away before it reached the server (error 403)'],
    [page(200), 'Something else answered in the server’s place'],
  ];
  for (const [answer, words] of answers) {
    await app.page.route('**/api/bookings', (route) => route.fulfill(answer));
    await app.tap(CONFIRM);
    await expect.soft(app.page.getByRole('alert').filter({ hasText: NOT_DONE })).toContainText(words);
  }
  for (const [answer, words] of answers) {
    await app.page.route('**/api/bookings/*', (route) => route.fulfill(answer));
    await app.page.goto(`/bookings/${centre.id}`);
    await expect.soft(app.text(words)).toBeVisible();
  }
});

test('a server that answers only errors is not blamed on the user’s signal', async ({ scene }) => {
  const { app, open } = scene;
  await open();
  await app.openSlot();
  await app.page.route('**/api/**', (route) => route.fulfill(page(502)));
  await app.tap(CONFIRM);
  await expect(app.text('The server has a problem. Booking, joining and changes are off')).toBeVisible();
  await expect(app.text(/offline|No connection/)).toHaveCount(0);
  await app.page.context().setOffline(true);
  await app.page.unroute('**/api/**');
  await expect(app.text('You are offline.').first()).toBeVisible();
});
