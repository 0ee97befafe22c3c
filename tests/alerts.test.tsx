import { eventsOf } from '../server/test/support/alerts';
import { launch, launchAs, newRegular } from './support/app';
import { device } from './support/device';

const spyOnLinking = () => jest.spyOn(jest.requireActual('react-native').Linking, 'openURL');

test('a player says when they can play, and takes it back', async () => {
  const { centre, player } = await newRegular();
  const app = await launchAs(player);
  await app.tab('Settings');
  await app.tap(/^I can play/);
  await app.chooseDay(3);
  await app.tap('Tell me of a place');
  await app.see('Looking for a match on');
  const { items, dates } = await player.get('/me/availability');
  expect(items).toMatchObject([
    { localDate: dates[3], localStart: '18:00', localEnd: '22:00', centreIds: [centre.id] },
  ]);
  await app.tap(/^Remove /);
  await app.stopSeeing('Looking for a match on');
  expect((await player.get('/me/availability')).items).toEqual([]);
});

test('the system is handed an address that gives the booking’s event without a sign-in', async () => {
  const { centre, player } = await newRegular();
  const { id } = await player.post('/bookings', await centre.slot());
  device.launchUrl = `indoorfootball://bookings/${id}`;
  const app = launch();
  await app.signIn(player);
  const openURL = spyOnLinking().mockResolvedValue();
  await app.tap('Add to calendar');
  await app.screen.findByRole('button', { name: 'Apple, Outlook or other', disabled: false });
  await app.tap('Apple, Outlook or other');
  const file = await fetch(openURL.mock.calls[0][0]);
  expect(eventsOf(await file.text())).toMatchObject([{ UID: `${id}@indoor-football-booking` }]);
});

test('where no app subscribes to calendars, the address is copied', async () => {
  const { player } = await newRegular();
  const app = await launchAs(player);
  spyOnLinking().mockRejectedValue(new Error('No app handles webcal'));
  await app.tab('Settings');
  await app.tap(/^Calendar/);
  await app.tap('Subscribe');
  await app.see(/copied/);
});
