import { fireEvent } from '@testing-library/react-native/pure';
import { addCentre } from '../server/test/support/client';
import { deskOf } from '../server/test/support/desk';
import { admin, launchAs, newUser } from './support/app';
import { device } from './support/device';

const isIos = process.env.EXPO_OS === 'ios';

/** Answers the platform's own calendar, as its native side does. */
async function pickDate(app, label, date) {
  const noon = new Date(`${date}T12:00:00`);
  if (!isIos) {
    const { open } = jest.requireMock(
      '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
    );
    open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: noon.getTime() });
    return app.tap(new RegExp(`^${label}: `));
  }
  await app.tap(new RegExp(`^${label}: `));
  const calendar = await app.waitFor(() => app.screen.UNSAFE_getByProps({ displayIOS: 'inline' }));
  fireEvent(calendar, 'change', { nativeEvent: { timestamp: noon.getTime() } });
  await app.tap('Done');
}

test('the diary and the report show a booking, and its CSV is shared and leaves the phone at sign-out', async () => {
  const [centre, staff] = await Promise.all([addCentre(admin), newUser()]);
  await admin.post(`/centres/${centre.id}/staff`, { email: staff.email });
  const [today, tomorrow] = (await centre.schedule()).dates;
  await deskOf(admin, centre).settle(
    await deskOf(admin, centre).book({
      localDate: today,
      localStart: '12:00',
      customer: { name: 'Lunch team' },
    }),
    'cash',
  );
  await deskOf(admin, centre).book({ localDate: tomorrow, localStart: '12:00', customer: { name: '=1+1' } });

  const app = await launchAs(staff);
  await app.tab('Centre');
  await app.find('button', /Lunch team/);
  await app.tap('Takings', 'radio');
  await app.tap('Report');
  await app.screen.findByLabelText('Collected: €80.00');
  await pickDate(app, 'To', tomorrow);
  await app.screen.findByLabelText('Booked: €160.00');
  expect(await app.screen.findAllByLabelText(/12:00, \d\d% sold$/)).toHaveLength(2);

  const { shareAsync } = jest.requireMock('expo-sharing');
  await app.tap('Export bookings as CSV');
  await app.waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([uri.endsWith(`-to-${tomorrow}.csv`), mimeType]).toEqual([true, 'text/csv']);
  expect(device.files.get(uri)).toMatch(/Lunch team.*Cash[^]*\u200b=1\+1/);

  await app.tap('Export payments as CSV');
  await app.waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  const [paymentsUri] = shareAsync.mock.calls[1];
  expect(paymentsUri).toMatch(new RegExp(`/payments-.*-to-${tomorrow}\\.csv$`));
  expect(device.files.get(paymentsUri)).toMatch(/Payment,Cash,.*80\.00,EUR,.*Lunch team/);

  await app.tap('Back');
  await app.tab('Settings');
  await app.tap('Sign out');
  await app.waitFor(() => expect(device.files.size).toBe(0));
});

test('a payment is taken in one tap, and the day is closed a little short', async () => {
  const [centre, staff] = await Promise.all([addCentre(admin), newUser()]);
  await admin.post(`/centres/${centre.id}/staff`, { email: staff.email });
  const [today] = (await centre.schedule()).dates;
  await deskOf(admin, centre).book({ localDate: today, localStart: '12:00' });

  const app = await launchAs(staff);
  await app.tab('Centre');
  await app.tap('Takings', 'radio');
  await app.tap(/^Paid cash: Caller 1/);
  await app.screen.findByLabelText('Cash: €80.00');
  await app.tap('Close the day');
  await app.type('Float', '50');
  await app.type('Counted cash', '125,50');
  await app.see('€4.50 short');
  await app.tap('Close and freeze');
  await app.see(new RegExp(`^Closed by ${staff.displayName}`));
  expect((await admin.get(`/centres/${centre.id}/takings`)).close.differenceCents).toBe(-450);
});
