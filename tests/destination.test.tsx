import { addCentre, addMatch, newEmail } from '../server/test/support/client';
import { deskOf } from '../server/test/support/desk';
import { admin, launch, launchAs, newRegular, newUser } from './support/app';
import { device } from './support/device';

test('a link to a booking outlasts a wrong account, its sign-out and a restart', async () => {
  const { centre, player } = await newRegular();
  const booking = await player.post('/bookings', await centre.slot('18:00'));
  device.launchUrl = `https://play.example.com/bookings/${booking.id}_%`;
  const first = launch();
  await first.see('Sign in to open your link.');
  await first.signIn({ email: newEmail() });
  await first.tap('Not you? Sign out');
  await first.find('button', 'Send code');

  device.launchUrl = null;
  const app = launch();
  await app.signIn(player);
  expect(await app.see('18:00–19:00')).toBeTruthy();
});

test.each(['%', '_%', '%E2%80).', '/?from=chat#top'])(
  'a share link with %s stuck to it opens its match',
  async (stuck) => {
    const { centre, player } = await newRegular();
    const match = await addMatch(player, await centre.slot(), { isPublic: false });
    const app = await launchAs(await newUser());
    for (const listener of device.linkListeners) listener({ url: match.shareUrl + stuck });
    expect(await app.find('button', 'Join match')).toBeTruthy();
  },
);

test('a push about a customer opens their page for staff', async () => {
  const [centre, staff] = await Promise.all([addCentre(admin), newUser()]);
  await admin.post(`/centres/${centre.id}/staff`, { email: staff.email });
  const { customer } = await deskOf(admin, centre).book({ localDate: (await centre.schedule()).dates[3] });
  const app = await launchAs(staff);
  const { openPush } = jest.requireActual('../src/navigation/pushTaps');
  openPush({ type: 'customer_left', opens: { customerId: customer.id, centreId: centre.id } });
  expect(await app.screen.findByLabelText('Due on coming bookings: €80.00')).toBeTruthy();
});
