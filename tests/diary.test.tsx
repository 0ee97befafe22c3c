import { fireEvent } from '@testing-library/react-native/pure';
import { AccessibilityInfo } from 'react-native';
import { deskOf } from '../server/test/support/desk';
import { formatDate } from '../src/types/wording/phrases';
import { admin, launchAs, newRegular, newUser } from './support/app';
import { device } from './support/device';

test('a press books the slot under the finger, and the booking is then settled', async () => {
  const [{ centre }, staff] = await Promise.all([newRegular(), newUser()]);
  await admin.post(`/centres/${centre.id}/staff`, { email: staff.email });
  const app = await launchAs(staff);
  await app.tab('Centre');
  await app.chooseDay(7 + 3);
  const date = (await centre.schedule()).dates[3];
  await app.see(new RegExp(`^${formatDate(date)} .*0 bookings`));

  const free = await app.find('button', 'Pitch A, 09:00–23:00, free');
  const { height } = Object.assign({}, ...[free.props.style].flat(Infinity));
  fireEvent.press(free, { nativeEvent: { locationY: (height * 10.5) / 14 } });
  await app.type('Name', 'Caller 1');
  await app.tap('Book · €80');
  await app.tap('Pitch A, 19:00–20:00, Caller 1, Unpaid');
  await app.tap('Paid card');
  await app.find('button', 'Pitch A, 19:00–20:00, Caller 1, Paid');
});

test('a refused booking says once what is not free', async () => {
  const [{ centre }, staff] = await Promise.all([newRegular(), newUser()]);
  await admin.post(`/centres/${centre.id}/staff`, { email: staff.email });
  await deskOf(admin, centre).book({ localDate: (await centre.schedule()).dates[3] });
  const app = await launchAs(staff);
  await app.tab('Centre');
  await app.chooseDay(7 + 3);
  fireEvent.press(await app.find('button', 'Pitch A, 20:00–23:00, free'), { nativeEvent: { locationY: 1 } });
  await app.type('Name', 'Caller 2');
  const timesSpoken = () =>
    AccessibilityInfo.announceForAccessibility.mock.calls.filter(([words]) => /Not free/.test(words)).length;
  await app.type('Start', '19:00');
  await app.waitFor(() => expect(timesSpoken()).toBe(1));

  await app.tap('Book');
  await app.waitFor(() => expect(timesSpoken()).toBe(2));
  expect(app.screen.getAllByText(/not free/i)).toHaveLength(1);
});

test('a deposit is taken, and its receipt goes to the phone’s printing', async () => {
  const [{ centre }, staff] = await Promise.all([newRegular(), newUser()]);
  await admin.post(`/centres/${centre.id}/staff`, { email: staff.email });
  await deskOf(admin, centre).book({ localDate: (await centre.schedule()).dates[3] });
  const app = await launchAs(staff);
  await app.tab('Centre');
  await app.chooseDay(7 + 3);
  await app.tap('Pitch A, 19:00–20:00, Caller 1, Unpaid');
  await app.tap('Payments');
  await app.type('Amount, in EUR', '€29,90');
  await app.tap('Take €29.90');
  await app.screen.findByLabelText('Due: €50.10');

  const { printAsync } = jest.requireMock('expo-print');
  const tapReceipt = async () => {
    await app.screen.findByRole('button', { name: 'Receipt', disabled: false });
    await app.tap('Receipt');
  };
  device.unreachable = /\/receipt/;
  await tapReceipt();
  await app.see('The receipt could not be fetched. Try again.');
  expect(printAsync).not.toHaveBeenCalled();

  device.unreachable = undefined;
  // As iOS does when its print sheet is closed, which is no failure.
  printAsync.mockRejectedValueOnce(Object.assign(new Error('Closed'), { code: 'ERR_PRINT_INCOMPLETE' }));
  await tapReceipt();
  await app.waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1));
  expect(printAsync.mock.calls[0][0].html).toMatch(/Caller 1[^]*29\.90/);
  await app.screen.findByRole('button', { name: 'Receipt', disabled: false });
  expect(app.screen.UNSAFE_queryAllByProps({ tone: 'danger' })).toEqual([]);
});
