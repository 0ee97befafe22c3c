import { launch, launchAs, admin, newRegular } from './support/app';
import { device, setAppState, setNetwork, storedText } from './support/device';

async function withBooking() {
  const { centre, player } = await newRegular();
  const booking = await player.post('/bookings', await centre.slot('18:00', 2));
  const app = await launchAs(player);
  await app.see('Booked');
  const cancel = () => admin.post(`/bookings/${booking.id}/cancel`, { reason: 'Roof leak' });
  return { app, booking, cancel };
}

test('a hint on the socket corrects the screen, with polling never started', async () => {
  const setTimer = globalThis.setInterval;
  jest
    .spyOn(globalThis, 'setInterval')
    .mockImplementation((run, ms) => setTimer(run, ms === 10_000 ? 1e9 : ms));
  const { app, cancel } = await withBooking();
  await app.waitFor(() => expect([...device.sockets].map(({ readyState }) => readyState)).toEqual([1]));
  await cancel();
  await app.see('No matches yet');
  await app.find('button', 'Notifications, 1 unread');
});

test('in the background there is no socket, and coming back shows what changed', async () => {
  const { app, cancel } = await withBooking();
  setAppState('background');
  await app.waitFor(() => expect(device.sockets.size).toBe(0));
  await cancel();
  setAppState('active');
  await app.see('No matches yet');
  await app.waitFor(() => expect(device.sockets.size).toBe(1));
});

test('opened offline three days later, Home lists nothing that has ended, and says how old it is', async () => {
  const { app, booking } = await withBooking();
  for (const text of [booking.id, 'my-matches'])
    await app.waitFor(() => expect(storedText()).toContain(text));
  setNetwork(false);
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 3.5 * 86_400_000);
  const later = launch();
  await later.see('No matches yet');
  expect(await later.see('Last updated 3 days ago.')).toBeTruthy();
});

test.each([
  ['reached the server', true, /^Your booking \(Pitch A, .+, 18:00\) went through\.$/],
  ['never arrived', false, /^Your booking \(Pitch A, .+, 18:00\) did not go through\.$/],
])('the app is killed with a booking that %s, and says so at its next start', async (_, arrives, news) => {
  const { player } = await newRegular();
  const app = await launchAs(player);
  await app.tap(/^Your centre/);
  await app.chooseDay(3);
  await app.tap(/^Pitch A, 18:00, free/);
  const left = new Promise((resolve) => {
    device.intercept = (request, send) => {
      if (request.method !== 'POST') return send(request);
      resolve(arrives && send(request));
      return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
    };
  });
  // Not awaited: a tap lasts as long as its write.
  void app.tap(/^Confirm booking/);
  await left;

  device.intercept = undefined;
  const restarted = launch();
  await restarted.see(news);
  await restarted.see(arrives ? 'Booked' : 'No matches yet');
  expect((await player.get('/me/bookings')).items).toHaveLength(arrives ? 1 : 0);
  await restarted.tap('Dismiss');
  await restarted.stopSeeing(news);
});
