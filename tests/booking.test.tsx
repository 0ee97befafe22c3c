import { admin, launchAs, newRegular, newUser } from './support/app';
import { device } from './support/device';

test('a player books a slot, sees it on Home, and cancels it', async () => {
  const { player } = await newRegular();
  const app = await launchAs(player);
  await app.tap(/Your centre/);
  await app.chooseDay(3);
  await app.tap('Pitch A, 18:00, free, €80');
  await app.see('18:00–19:00');
  await app.tap(/^Confirm booking/);
  await app.see('Coming up');
  expect((await player.get('/me/bookings')).items).toMatchObject([{ localStart: '18:00', priceCents: 8000 }]);

  await app.tap(/^Booked$/);
  await app.tap('Cancel booking');
  await app.tap('Yes, cancel booking');
  await app.see('This booking was cancelled.');
  expect((await player.get('/me/bookings')).items).toEqual([]);
});

test('a slot that goes while Confirm is open is refused, and the grid refreshes', async () => {
  const { centre, player } = await newRegular();
  const app = await launchAs(player);
  await app.tap(/Your centre/);
  await app.chooseDay(3);
  await app.tap(/^Pitch A, 18:00, free/);
  await app.find('button', /^Confirm booking/);
  await (await newUser()).post('/bookings', await centre.slot('18:00'));
  await app.tap(/^Confirm booking|Pick another slot/);
  await app.see(/Slot just taken/);
  await app.tap('Pick another slot');
  expect(await app.screen.findByLabelText('Pitch A, 18:00, Taken')).toBeTruthy();
});

test('centres sort by distance once location is allowed', async () => {
  const app = await launchAs(await newUser());
  device.position = { latitude: 45.75, longitude: 4.85 };
  await app.tab('Centres');
  await app.tap('Continue with location');
  await app.see(/^1\.4 km · \w/);
  expect(app.screen.getAllByRole('button', { name: /^Book / })[0].props.accessibilityLabel).toBe(
    'Book Sample Warehouse',
  );
});

test('staff see a reservation with its email, and type a price with a comma', async () => {
  const [{ centre, player }, staff] = await Promise.all([newRegular(), newUser()]);
  await admin.post(`/centres/${centre.id}/staff`, { email: staff.email });
  await player.post('/bookings', await centre.slot());
  const app = await launchAs(staff);
  await app.tab('Centre');
  await app.chooseDay(7 + 3);
  await app.tap('List', 'radio');
  await app.see(new RegExp(player.email));

  await app.tap('Manage centre');
  await app.tap('Pitch A');
  await app.type(/^Price/, '1,234');
  await app.tap('Save');
  await app.see(/thousands or decimals/);
  await app.type(/^Price/, '79,90');
  await app.tap('Save');
  await app.see(/€79.90 a slot/);
  expect((await centre.schedule()).pitches[0].pricePerSlotCents).toBe(7990);
});
